import { fork } from "node:child_process";
import { once } from "node:events";

/** A backend in its own process that takes the stand-in for live weather, so that the app uses real push. */
export async function startLiveBackend(scenario, settings) {
  const child = fork(require.resolve("./liveBackendProcess.ts"), [JSON.stringify({ scenario, settings })], {
    execArgv: ["-r", "tsx/cjs"],
    stdio: ["ignore", "ignore", "ignore", "ipc"],
  });
  const exited = once(child, "exit");
  const [origin] = await Promise.race([
    once(child, "message"),
    exited.then(() => Promise.reject(new Error("The backend did not start."))),
  ]);
  return {
    origin,
    kill() {
      child.kill("SIGKILL");
      return exited;
    },
  };
}
