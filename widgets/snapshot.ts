import type { Units } from "@/engine/core/records";
import type { Metar } from "@/engine/core/reports";
import { MINUTE_MS } from "@/engine/core/time";
import { DASH, zuluText } from "@/engine/core/wording";
import { isStale, STALE_AFTER_MIN } from "@/engine/weather/staleness";
import { PALETTES, type Palette, type Tone } from "@/theme/palettes";
import { ceilingText, metarLabel, summaryText, visibilityText, windText } from "@/utils/weather/reportText";
import { spoken } from "@/utils/speech";
import { joinReadings } from "@/utils/unitText";

const VERDICT_LIFE_MS = 30 * MINUTE_MS;
const LINK_PREFIX = "gaweather://";

/** One large word with its lines. Apple's stores cannot hold null, so what is absent is empty text. */
export interface Panel {
  title: string;
  word: string;
  color: string;
  /** The wind, or a verdict's reason. */
  detail: string;
  /** For the large sizes. */
  more: string;
  time: string;
  url: string;
}

/** All that a widget or the watch draws, from `fromMs` on the device's clock until the next frame. */
export interface Frame {
  fromMs: number;
  station: Panel;
  trip: Panel;
  sampleLabel: string;
  spoken: string;
  ink: string;
  background: string;
}

/** In order of time. The last frame has no category or verdict, so it is safe for ever. */
export type Snapshot = Frame[];

export interface SnapshotInput {
  ident: string | null;
  metar: Metar | null;
  trip: { name: string; word: string; tone: Tone; reason: string; path: string; judgedAtMs: number } | null;
  nowMs: number;
  /** How far the sample weather's clock is ahead of the device's. */
  weatherClockOffsetMs: number;
  sample: boolean;
  nightMode: boolean;
  windUnit: Units["reportWind"];
}

const BLANK = { word: DASH, detail: "", more: "", time: "", url: LINK_PREFIX };

function stationPanel(input: SnapshotInput, palette: Palette, timeMs: number): Panel {
  const { ident, metar, windUnit } = input;
  if (!ident) return { ...BLANK, title: "GA Weather", color: palette.ink, detail: "Add an airport" };
  const place = { ...BLANK, title: ident, url: `${LINK_PREFIX}station/${encodeURIComponent(ident)}` };
  if (!metar) return { ...place, color: palette.ink, detail: "No report" };
  const weatherMs = timeMs + input.weatherClockOffsetMs;
  const { word, tone } = metarLabel(metar, weatherMs);
  const label = { ...place, word, color: palette[tone] };
  if (isStale(metar, weatherMs)) return { ...label, detail: "Open the app" };
  return {
    ...label,
    detail: windText(metar, windUnit),
    more: joinReadings(summaryText(metar), `Ceiling ${ceilingText(metar)}`, visibilityText(metar)),
    time: zuluText(Date.parse(metar.observedAt!)),
  };
}

function tripPanel({ trip, weatherClockOffsetMs }: SnapshotInput, palette: Palette, timeMs: number): Panel {
  if (!trip) return { ...BLANK, title: "Go/No-Go", color: palette.ink, detail: "Check a trip in the app" };
  const named = { ...BLANK, title: trip.name, url: LINK_PREFIX + trip.path.slice(1) };
  const expiresMs = trip.judgedAtMs + VERDICT_LIFE_MS;
  if (timeMs < trip.judgedAtMs || timeMs >= expiresMs)
    return { ...named, word: "Stale", color: palette.caution, detail: "Open the app" };
  const time = `As of ${zuluText(trip.judgedAtMs + weatherClockOffsetMs)}`;
  return { ...named, word: trip.word, color: palette[trip.tone], detail: trip.reason, time };
}

export function makeSnapshot(input: SnapshotInput): Snapshot {
  const { metar, trip, nowMs, weatherClockOffsetMs } = input;
  const palette = input.nightMode ? PALETTES.night : PALETTES.dark;
  const sampleLabel = input.sample ? "Sample, not for flight" : "";
  const expiriesMs = [
    Date.parse(metar?.observedAt ?? "") - weatherClockOffsetMs + STALE_AFTER_MIN * MINUTE_MS + 1,
    trip ? trip.judgedAtMs + VERDICT_LIFE_MS : NaN,
  ];
  const changesMs = expiriesMs.filter((timeMs) => timeMs > nowMs).sort((a, b) => a - b);
  return [nowMs, ...changesMs].map((fromMs) => {
    const station = stationPanel(input, palette, fromMs);
    return {
      fromMs,
      station,
      trip: tripPanel(input, palette, fromMs),
      sampleLabel,
      spoken: spoken(joinReadings(sampleLabel, station.title, station.word, station.detail, station.time)),
      ink: palette.ink,
      background: palette.background,
    };
  });
}

export function frameAt(snapshot: Snapshot, timeMs: number): Frame {
  return snapshot.filter(({ fromMs }) => fromMs <= timeMs).at(-1) ?? snapshot.at(-1)!;
}
