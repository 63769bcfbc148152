import { createStandIn, standInBackend } from "@/server/standin/standIn";
import { SAMPLE_NOON } from "./sampleTime";

/** A backend on the stand-in, with no sockets and a clock that the test moves. `intercept` may answer first. */
export function backendOnStandIn(scenario = {}, options = {}) {
  const rig = { nowMs: Date.parse(SAMPLE_NOON), asked: [], logged: [], intercept: () => undefined };
  const stage = { scenario, nowMs: () => rig.nowMs };
  const standIn = createStandIn(stage);
  rig.backend = standInBackend(stage, {
    log: (line) => rig.logged.push(line),
    async fetch(url, init) {
      rig.asked.push(url);
      const usual = () => standIn.request(url, init);
      return (await rig.intercept(url, usual, init)) ?? usual();
    },
    ...options,
  });
  return rig;
}
