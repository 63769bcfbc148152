import { HOUR_MS, toIso } from "@/engine/core/time";
import { fahrenheitToCelsius } from "@/engine/core/units";
import { NO_CEILING, packStation, type GuidancePack } from "@/engine/weather/guidance";
import type { NbmBulletin, NbmStep } from "./nbmText";

/** The hourly product has thunder in T01 and the three-hourly one in T03. */
export const GUIDANCE_ROWS = ["CIG", "VIS", "WDR", "WSP", "GST", "TMP", "DPT", "T01", "T03"] as const;
type Row = (typeof GUIDANCE_ROWS)[number];

const UNLIMITED_CEILINGS = [-88, 888];
const NORTH_TENS_DEG = 36;
const HOURLY_FOR_MS = 8 * HOUR_MS;
/** A large area gives up the third day, so that its weather still fits one small reply. */
const LARGE_AREA = { stations: 300, reachMs: 57 * HOUR_MS };
/** Finer than this is noise, and costly to send. */
const THUNDER_STEP_PERCENT = 5;

/** Each later bulletin only carries on from where the one before it ends. */
export function joinedSteps<Label extends string>(
  bulletins: NbmBulletin<Label>[],
  stationId: string,
): NbmStep<Label>[] {
  return bulletins.reduce<NbmStep<Label>[]>((steps, bulletin) => {
    const endMs = steps.at(-1)?.timeMs ?? 0;
    return [...steps, ...bulletin.stepsOf(stationId).filter(({ timeMs }) => timeMs > endMs)];
  }, []);
}

function packSteps(steps: NbmStep<Row>[], timesMs: number[]): string {
  const byTime = new Map(steps.map((step) => [step.timeMs, step]));
  const inOrder = timesMs.map((timeMs) => byTime.get(timeMs));
  const series = (read: (step: NbmStep<Row>) => number): number[] =>
    inOrder.map((step) => (step ? read(step) : NaN));
  return packStation({
    ceilingHundredsFt: series(({ CIG }) =>
      UNLIMITED_CEILINGS.includes(CIG) ? NO_CEILING : CIG < 0 ? NaN : CIG,
    ),
    visibilityTenthsSm: series(({ VIS }) => VIS),
    windDirTensDeg: series(({ WDR }) => (WDR === 0 ? NORTH_TENS_DEG : WDR)),
    windKt: series(({ WSP }) => WSP),
    gustKt: series(({ GST }) => GST),
    tempC: series(({ TMP }) => fahrenheitToCelsius(TMP)),
    dewpointC: series(({ DPT }) => fahrenheitToCelsius(DPT)),
    thunderPercent: series(
      ({ T01, T03 }) =>
        THUNDER_STEP_PERCENT * Math.floor((Number.isNaN(T03) ? T01 : T03) / THUNDER_STEP_PERCENT),
    ),
  });
}

/** Hourly for as long as guidance can pass a flight, and then three-hourly, which is a third of the size. */
function stepsToSend(bulletins: NbmBulletin<Row>[], stationId: string, nowMs: number): NbmStep<Row>[] {
  const coarse = new Map(bulletins[1]?.stepsOf(stationId).map((step) => [step.timeMs, step]));
  return joinedSteps(bulletins, stationId).flatMap((step) => {
    if (step.timeMs <= nowMs - 2 * HOUR_MS) return [];
    if (step.timeMs <= nowMs + HOURLY_FOR_MS) return [step];
    if (step.timeMs % (3 * HOUR_MS) !== 0) return [];
    return [{ ...step, T03: coarse.get(step.timeMs)?.T03 ?? step.T03 }];
  });
}

/** `bulletins` come finest first. The pack carries the time of the oldest. */
export function packGuidance(
  bulletins: NbmBulletin<Row>[],
  stationIds: readonly string[],
  nowMs: number,
): GuidancePack {
  const runAtMs = Math.min(...bulletins.map((bulletin) => bulletin.runAtMs));
  const untilMs = stationIds.length > LARGE_AREA.stations ? nowMs + LARGE_AREA.reachMs : Infinity;
  const stations = [...new Set(stationIds)]
    .map((id) => ({ id, steps: stepsToSend(bulletins, id, nowMs).filter(({ timeMs }) => timeMs <= untilMs) }))
    .filter(({ steps }) => steps.length > 0);
  const timesMs = [...new Set(stations.flatMap(({ steps }) => steps.map(({ timeMs }) => timeMs)))].sort(
    (a, b) => a - b,
  );
  return {
    runAt: toIso(runAtMs),
    hours: timesMs.map((timeMs) => (timeMs - runAtMs) / HOUR_MS),
    stations: Object.fromEntries(stations.map(({ id, steps }) => [id, packSteps(steps, timesMs)])),
  };
}
