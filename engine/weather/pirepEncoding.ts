import type { Pirep, PirepIntensity } from "@/engine/core/reports";
import { minutesSince, type IsoTime } from "@/engine/core/time";
import { twoDigits, zuluText } from "@/engine/core/wording";

export const PIREP_TYPES = ["turbulence", "icing", "other"] as const;
export const SKY_COVERS = ["SKC", "FEW", "SCT", "BKN", "OVC"] as const;
export const INTENSITIES_OF: Record<Pirep["type"], readonly PirepIntensity[]> = {
  turbulence: ["NEG", "LGT", "MOD", "SEV", "EXTRM"],
  icing: ["NEG", "TRACE", "LGT", "MOD", "SEV"],
  other: [],
};

/** Flight Service keeps a report for an hour, so an older one would reach nobody. */
export const OLDEST_FILED_MIN = 60;

export const FILING_OUTCOMES = [
  "submitted",
  /** The backend has no Flight Service account. */
  "no-account",
  "too-old",
  "refused",
  /** It was sent and no clear answer came. Sending it again could file it twice. */
  "unconfirmed",
] as const;
export type FilingOutcome = (typeof FILING_OUTCOMES)[number];

/** What a pilot reports. Heights are above sea level. */
export interface PirepContent {
  /** An id, an id with a radial and distance, or a latitude and longitude. */
  location: string;
  altitudeFt: number;
  aircraftType: string;
  type: Pirep["type"];
  intensity?: PirepIntensity;
  skyCover?: (typeof SKY_COVERS)[number];
  cloudBaseFt?: number;
  visibilitySm?: number;
  tempC?: number;
  remarks?: string;
}

export interface PirepFiling {
  /** Made on the device. The backend files each id once. */
  id: string;
  observedAt: IsoTime;
  /** Made while sample weather was on show, so only the stand-in may take it. */
  sample: boolean;
  content: PirepContent;
}

/** A report as its device keeps it. It is queued while it has no outcome. */
export interface OwnPirep extends Omit<PirepFiling, "id"> {
  outcome: FilingOutcome | null;
}

const URGENT_REMARK = /\b(?:LLWS|TORNADO|FUNNEL|WATERSPOUT|HAIL|ASH|GR|FC|VA)\b/;

const hundredsOfFeet = (heightFt: number): string => String(Math.round(heightFt / 100)).padStart(3, "0");

export function isTooOldToFile(observedAt: IsoTime, nowMs: number): boolean {
  return minutesSince(observedAt, nowMs) > OLDEST_FILED_MIN;
}

type FieldName = "OV" | "TM" | "FL" | "TP" | "SK" | "WX" | "TA" | "TB" | "IC" | "RM";

/** In the order in which they are written. */
export function pirepFields(
  content: PirepContent,
  observedAt: IsoTime,
): Record<FieldName, string | undefined> {
  const { type, intensity, skyCover, cloudBaseFt, visibilitySm, tempC } = content;
  const base = skyCover === "SKC" ? "" : cloudBaseFt === undefined ? "UNKN" : hundredsOfFeet(cloudBaseFt);
  const wholeC = tempC === undefined ? undefined : Math.round(tempC);
  return {
    OV: content.location,
    TM: zuluText(Date.parse(observedAt)).replace(/\D/g, ""),
    FL: hundredsOfFeet(content.altitudeFt),
    TP: content.aircraftType,
    SK: skyCover && skyCover + base,
    WX: visibilitySm === undefined ? undefined : `FV${twoDigits(Math.floor(visibilitySm))}SM`,
    TA: wholeC === undefined ? undefined : `${wholeC < 0 ? "M" : ""}${twoDigits(Math.abs(wholeC))}`,
    TB: type === "turbulence" ? intensity : undefined,
    IC: type === "icing" ? intensity : undefined,
    RM: content.remarks || undefined,
  };
}

/** The report as it will be broadcast, less the nearest station, which Flight Service adds. */
export function encodePirep(content: PirepContent, observedAt: IsoTime): string {
  const { intensity, remarks = "" } = content;
  const urgent = intensity === "SEV" || intensity === "EXTRM" || URGENT_REMARK.test(remarks);
  const fields = Object.entries(pirepFields(content, observedAt)).flatMap(([name, value]) =>
    value === undefined ? [] : `/${name}${name === "FL" ? "" : " "}${value}`,
  );
  return `${urgent ? "UUA" : "UA"} ${fields.join("")}`;
}
