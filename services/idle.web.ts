const LAUNCH_MS = 1_000;
const LONGEST_WAIT_MS = 200;

export function whenIdle(): Promise<void> {
  return new Promise((resume) => {
    // Safari has no idle callback.
    if (typeof requestIdleCallback === "undefined") setTimeout(resume);
    else requestIdleCallback(() => resume(), { timeout: LONGEST_WAIT_MS });
  });
}

// A link to any other screen fetches the second chunk at once, and that screen may rely on the background work.
const launched =
  location.pathname === "/"
    ? new Promise((resume) => setTimeout(resume, LAUNCH_MS)).then(whenIdle)
    : Promise.resolve();

/** Waits until the board has had the network and the CPU to itself. */
export function afterLaunch(): Promise<void> {
  return launched;
}

export function afterNextFrame(): Promise<void> {
  return new Promise(requestAnimationFrame).then(whenIdle);
}
