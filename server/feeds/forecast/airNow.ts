import type { AirQuality } from "@/engine/core/forecast";
import { distanceNm, type Position } from "@/engine/core/geometry";
import { HOUR_MS, MINUTE_MS } from "@/engine/core/time";
import { FeedError, type Backend } from "@/server/backend";
import { sharedFeed, type SharedFeed } from "@/server/cache/sharedFeed";

const FARTHEST_AREA_NM = 45;
/** The file's zone abbreviations are ambiguous, so a reading's age is judged by the sun, to about 2 hours. */
const OLDEST_READING_MS = 6 * HOUR_MS;

export interface ReportingArea extends Position {
  reading: AirQuality;
}

function readArea(line: string, nowMs: number): ReportingArea[] {
  const [
    ,
    date = "",
    time,
    zone,
    ,
    type,
    primary,
    area = "",
    ,
    lat,
    lon,
    pollutant = "",
    aqi = "",
    category = "",
    ,
    ,
    agency = "",
  ] = line.split("|");
  if (type !== "O" || primary !== "Y" || !/^\d+$/.test(aqi)) return [];
  const observedAtMs = Date.parse(`${date} ${time} UTC`) - (Number(lon) / 15) * HOUR_MS;
  if (!(Math.abs(nowMs - observedAtMs) <= OLDEST_READING_MS)) return [];
  const reading = {
    aqi: Number(aqi),
    category,
    pollutant,
    area,
    agency: agency.trim(),
    localTime: `${time} ${zone}`,
  };
  // A copy, because a slice of the file would keep all of it in memory.
  return [structuredClone({ lat: Number(lat), lon: Number(lon), reading })];
}

/** Each area's current index. Throws unless the file is whole and has a recent reading. */
export function readReportingAreas(text: string, nowMs: number): ReportingArea[] {
  const areas = text.split("\n").flatMap((line) => readArea(line, nowMs));
  if (areas.length === 0 || !text.endsWith("\n"))
    throw new FeedError("unavailable", "no whole, current file");
  return areas;
}

export function nearestAirQuality(areas: ReportingArea[], position: Position): AirQuality | null {
  const near = areas.filter((area) => distanceNm(position, area) <= FARTHEST_AREA_NM);
  return near.sort((a, b) => distanceNm(position, a) - distanceNm(position, b))[0]?.reading ?? null;
}

export function airNowFeed(backend: Backend): SharedFeed<ReportingArea[]> {
  return sharedFeed(backend, {
    name: "AirNow",
    refreshMs: 20 * MINUTE_MS,
    async load() {
      const file = await backend.ask("airnow", "/airnow/today/reportingarea.dat");
      return readReportingAreas(file.toString(), backend.nowMs());
    },
  });
}
