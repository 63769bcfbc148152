import { gzipSync } from "node:zlib";
import fc from "fast-check";
import { HOUR_MS } from "@/engine/core/time";
import { packNode } from "@/engine/weather/windGrid";
import { backendOnStandIn } from "@/tests/support/modelsBackend";
import { createModelFeeds } from "./feeds";
import { packGuidance } from "./packGuidance";

/** The sample is smoother than real weather, so the sizes are taken on series that wander at random. */
const dice = fc.sample(fc.noBias(fc.integer({ min: -1000, max: 1000 })), { seed: 5, numRuns: 400_000 });
const roll = () => dice.pop() / 1000;
const wander = (count, start, spread) =>
  Array.from({ length: count }, () => (start += spread * (roll() + roll()) * 1.22));
const kilobytes = (reply) => gzipSync(JSON.stringify(reply)).length / 1000;

test("winds for 25 cells take about 25 kB", async () => {
  const cells = Array.from(
    { length: 25 },
    (_, cell) => `${38 + 2 * (cell % 3)}_${-106 + 2 * Math.floor(cell / 3)}`,
  );
  const grid = (await createModelFeeds(backendOnStandIn().backend).winds(cells)).data;
  const count = grid.hours.length;
  for (const name of Object.keys(grid.nodes)) {
    grid.nodes[name] = packNode({
      freezingLevelFt: wander(count, 8000, 500),
      altitudes: grid.altitudesFt.map((altitudeFt) => ({
        eastKt: wander(count, 10 + altitudeFt / 600, 3 + altitudeFt / 8000),
        northKt: wander(count, 0, 3 + altitudeFt / 8000),
        tempC: wander(count, 15 - altitudeFt / 500, 1),
      })),
    });
  }
  expect(kilobytes(grid)).toBeLessThan(27);
});

test("guidance for 400 stations takes about 35 kB", () => {
  const hours = Array.from({ length: 41 }, (_, step) => (step < 25 ? step + 1 : 3 * step - 48));
  function stepsOf() {
    const [CIG, VIS, WDR, WSP, GST, TMP, DPT, T01] = [
      [0, 15],
      [150, 12],
      [20, 1.5],
      [8, 1],
      [14, 1.5],
      [60, 3],
      [45, 1],
      [0, 0.8],
    ].map(([start, spread]) => wander(hours.length, start, spread).map(Math.round));
    return hours.map((hour, at) => ({
      timeMs: hour * HOUR_MS,
      CIG: CIG[at] > 0 ? CIG[at] : -88,
      VIS: Math.min(100, 10 * Math.round(Math.abs(VIS[at]) / 10)),
      WDR: Math.abs(WDR[at]) % 36,
      WSP: Math.abs(WSP[at]),
      GST: Math.abs(GST[at]),
      TMP: TMP[at],
      DPT: DPT[at],
      T01: Math.max(0, T01[at]),
    }));
  }
  const ids = Array.from({ length: 400 }, (_, station) => `K${(1296 + 97 * station).toString(36)}`);
  const pack = packGuidance([{ runAtMs: 0, stepsOf }], ids, HOUR_MS);
  expect(kilobytes(pack)).toBeLessThan(36);
});
