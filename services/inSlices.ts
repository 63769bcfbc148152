const SLICE_MS = 12;

export function letTouchesThrough(): Promise<void> {
  return new Promise((resume) => setTimeout(resume));
}

/** Runs long work a frame's worth at a time, so that touches and drawing go on. Short work never waits. */
export async function inSlices<Result>(work: Generator<void, Result>): Promise<Result> {
  for (let sliceStartMs = Date.now(); ;) {
    const step = work.next();
    if (step.done) return step.value;
    if (Date.now() - sliceStartMs < SLICE_MS) continue;
    await letTouchesThrough();
    sliceStartMs = Date.now();
  }
}
