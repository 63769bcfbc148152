import { PIREP_INTENSITIES, type Pirep, type PirepIntensity } from "@/engine/core/reports";
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso, type IsoTime } from "@/engine/core/time";

/** What the text says. The provider works out the position. */
export type DecodedPirep = Omit<Pirep, "id" | "lat" | "lon" | "userSubmitted" | "observedAt"> & {
  observedAt: IsoTime | null;
};

const FIELD_START = /\/ ?(OV|TM|FL|TP|SK|WX|TA|WV|TB|IC|RM)(?=[^A-Z]|$|UNK|DUR|SFC|NEG|TRACE|LGT|MOD|SEV)/;
/** Some reports give a hazard only in their remarks. */
const remarked = (hazard: string): RegExp =>
  new RegExp(String.raw`(?<!\b(?:NO|NEG|NOT) )\b(?:LGT|MOD|MDT|SEV|SVR|EXTRM)\w*(?= (?:${hazard}))`, "g");
const REMARKED_TURBULENCE = remarked("TURB|CHOP|TB");
const REMARKED_ICING = remarked("ICE|ICING|ICG|RIME");
const INTENSITY_WORDS: Record<PirepIntensity, RegExp> = {
  NEG: /\b(?:NEG|NIL|NONE|NO|SMTH|SMOOTH)/,
  TRACE: /\b(?:TRACE|TRC)/,
  LGT: /\b(?:S?LGH?T|S?LIGHT\b|LT\b|LIT\b)/,
  MOD: /\b(?:MOD|MDT)/,
  SEV: /\b(?:SEV|SVR|HVY|HEAVY)/,
  EXTRM: /\b(?:EXTRM|EXTREME|EXTM|XTRM)/,
};
/** A report's time has no day. It may be a little ahead of the reference; otherwise it is in the past. */
const MOST_AHEAD_MS = 10 * MINUTE_MS;

function fieldsOf(text: string): Map<string, string> {
  const parts = text.split(FIELD_START);
  const fields = new Map([["", parts[0]!]]);
  for (let index = 1; index < parts.length; index += 2) {
    const name = parts[index]!;
    fields.set(name, `${fields.get(name) ?? ""} ${parts[index + 1]}`.trim());
  }
  return fields;
}

export function intensityRank(intensity: PirepIntensity | null): number {
  return intensity === null ? -1 : PIREP_INTENSITIES.indexOf(intensity);
}

/** A range, or "light occasional moderate", counts as its upper end. */
function strongestIntensity(field: string): PirepIntensity | null {
  return PIREP_INTENSITIES.findLast((intensity) => INTENSITY_WORDS[intensity].test(field)) ?? null;
}

function timeOf(field: string | undefined, referenceMs: number): IsoTime | null {
  const match = /^([01]\d|2[0-3])([0-5]\d)(?!\d)/.exec(field ?? "");
  if (!match || Number.isNaN(new Date(referenceMs).getTime())) return null;
  const ofDayMs = Number(match[1]) * HOUR_MS + Number(match[2]) * MINUTE_MS;
  return toIso(Math.floor((referenceMs + MOST_AHEAD_MS - ofDayMs) / DAY_MS) * DAY_MS + ofDayMs);
}

/** From the lowest to the highest that the turbulence and icing fields name, such as 030-050 or BLO 040. */
export function hazardLayerFt(raw: string): { baseFt: number; topFt: number } | null {
  const fields = fieldsOf(raw.toUpperCase());
  const text = `${fields.get("TB") ?? ""} ${fields.get("IC") ?? ""}`;
  const levelsFt = (text.match(/(?<!\d)\d{3}(?!\d| ?(?:FT|KT))/g) ?? []).map((level) => Number(level) * 100);
  if (levelsFt.length === 0) return null;
  return { baseFt: /\b(?:SFC|BLO|BLW)/.test(text) ? 0 : Math.min(...levelsFt), topFt: Math.max(...levelsFt) };
}

/** Never throws. The report is dated to the latest time of its hour and minute before `referenceMs`. */
export function decodePirep(raw: string, referenceMs: number): DecodedPirep {
  const fields = fieldsOf(raw.toUpperCase().replace(/\s+/g, " "));
  const remarks = fields.get("RM") ?? "";
  const turbulence = strongestIntensity(
    `${fields.get("TB") ?? ""} ${remarks.match(REMARKED_TURBULENCE) ?? ""}`,
  );
  const icing = strongestIntensity(`${fields.get("IC") ?? ""} ${remarks.match(REMARKED_ICING) ?? ""}`);
  const namesTurbulence = turbulence !== null || fields.has("TB");
  const icingLeads =
    intensityRank(icing) > intensityRank(turbulence) || (fields.has("IC") && !namesTurbulence);
  const level = /^\d{1,3}(?!\d)/.exec(fields.get("FL") ?? "");
  return {
    raw,
    urgent: /\bUUA\b/.test(fields.get("")!),
    observedAt: timeOf(fields.get("TM"), referenceMs),
    altitudeFt: level ? Number(level[0]) * 100 : null,
    aircraftType: fields.get("TP")?.replace(/^UNKN?$/, "") || null,
    type: icingLeads ? "icing" : namesTurbulence ? "turbulence" : "other",
    intensity: icingLeads ? icing : turbulence,
    turbulence,
    icing,
  };
}
