import { CELL_DEG, cellCorner, type CellId } from "@/engine/core/cells";
import type { Position } from "@/engine/core/geometry";
import { HOUR_MS, toIso } from "@/engine/core/time";
import { intervalOf, nodeName, packNode, type NodeForecast, type WindGrid } from "@/engine/weather/windGrid";
import type { GfsRun, GfsStep } from "./gfs";
import { nodeIndex, nodesOf, regionOf } from "./gfsRegions";

/** Closest together where light aircraft cruise. */
const ALTITUDES_FT = [0, 3000, 6000, 9000, 12_000, 18_000, 30_000];
const REACH_MS = 54 * HOUR_MS;

/** The whole degrees inside the cells and on their edges. */
export function nodesOfCells(cells: readonly CellId[]): Position[] {
  const nodes = cells
    .map(cellCorner)
    .flatMap(({ lat, lon }) =>
      nodesOf({ south: lat, north: lat + CELL_DEG, west: lon, east: lon + CELL_DEG }),
    );
  return [...new Map(nodes.map((node) => [nodeName(node.lat, node.lon), node])).values()];
}

/** From pressure levels to fixed altitudes. Under the lowest level, that level's values hold. */
function forecastAtNode(steps: GfsStep[], node: number): NodeForecast {
  const altitudes: NodeForecast["altitudes"] = ALTITUDES_FT.map(() => ({
    eastKt: [],
    northKt: [],
    tempC: [],
  }));
  for (const { levels } of steps) {
    const heightsFt = levels.map(({ heightFt }) => heightFt[node]!);
    altitudes.forEach(({ eastKt, northKt, tempC }, index) => {
      const altitudeFt = Math.max(ALTITUDES_FT[index]!, heightsFt[0]!);
      const level = intervalOf(heightsFt, altitudeFt);
      const [below, above] = [levels[Math.max(0, level)]!, levels[level + 1]!];
      const upper = (altitudeFt - heightsFt[level]!) / (heightsFt[level + 1]! - heightsFt[level]!);
      eastKt.push((1 - upper) * below.eastKt[node]! + upper * above.eastKt[node]!);
      northKt.push((1 - upper) * below.northKt[node]! + upper * above.northKt[node]!);
      tempC.push((1 - upper) * below.tempC[node]! + upper * above.tempC[node]!);
    });
  }
  return { freezingLevelFt: steps.map(({ freezingLevelFt }) => freezingLevelFt[node]!), altitudes };
}

/** The times that all the runs have, from just before now to just past our reach. */
function sharedTimesMs(runs: GfsRun[], nowMs: number): number[] {
  return runs[0]!.steps
    .map(({ timeMs }) => timeMs)
    .filter((timeMs) => runs.every(({ steps }) => steps.some((step) => step.timeMs === timeMs)))
    .filter(
      (_, index, timesMs) =>
        (timesMs[index + 1] ?? Infinity) > nowMs - HOUR_MS && (timesMs[index - 1] ?? 0) < nowMs + REACH_MS,
    );
}

const packedNodes = new WeakMap<GfsRun, Map<string, string[]>>();

/** By node index. A node is packed once for all users, until the times wanted move on. */
function packedNodesOf(run: GfsRun, timesMs: number[]): string[] {
  const byTimes = packedNodes.get(run) ?? new Map<string, string[]>();
  const texts = byTimes.get(timesMs.join()) ?? [];
  packedNodes.set(run, byTimes.set(timesMs.join(), texts));
  return texts;
}

/** Regions can be on different runs for a while; the grid then carries the older one's time. */
export function packWinds(runs: GfsRun[], nodes: Position[], nowMs: number): WindGrid | null {
  const timesMs = sharedTimesMs(runs, nowMs);
  if (timesMs.length < 2) return null;
  const runAtMs = Math.min(...runs.map((run) => run.runAtMs));
  const packed = runs.flatMap((run) => {
    const { region, steps } = run;
    const wanted = steps.filter(({ timeMs }) => timesMs.includes(timeMs));
    const texts = packedNodesOf(run, timesMs);
    return nodes
      .filter((node) => regionOf(node) === region)
      .map((node) => {
        const index = nodeIndex(region, node);
        return [nodeName(node.lat, node.lon), (texts[index] ??= packNode(forecastAtNode(wanted, index)))];
      });
  });
  return {
    runAt: toIso(runAtMs),
    hours: timesMs.map((timeMs) => (timeMs - runAtMs) / HOUR_MS),
    altitudesFt: ALTITUDES_FT,
    nodes: Object.fromEntries(packed) as WindGrid["nodes"],
  };
}
