import { endsNamed } from "@/engine/airports/runwayLayout";
import type { Airport, Runway, RunwayEnd } from "@/engine/core/airports";
import { wrap180 } from "@/engine/core/angles";
import type { Receipt } from "@/engine/core/assessment";
import type { Minimums } from "@/engine/core/pilot";
import { numberText } from "@/engine/core/wording";
import type { Check } from "@/engine/decision/check";
import type { PlaceWeather } from "@/engine/decision/evidence/placeWeather";
import { againstMinimum } from "@/engine/decision/limits";
import { oncePer } from "@/engine/decision/memo";
import { notamReceipt, type Closures } from "./notams";
import { worstCrosswind } from "./wind";

export interface RunwayChoice {
  /** On land and not closed. */
  open: Runway[];
  /** Of those, the ones within the pilot's limits, and at night the lit ones if there are any. */
  usable: Runway[];
  ends: readonly RunwayEnd[];
  /** The data does not show that they meet the limits. */
  unverified: boolean;
}

const NO_ENDS: RunwayEnd[] = [];
const endListsOf = oncePer((_airport: Airport) => new Map<string, RunwayEnd[]>());

/** Runways are renumbered as the magnetic pole drifts, and the airport data may lag behind the notices. */
function mayBeRenumbered(closedEnd: string, airport: Airport, usable: readonly RunwayEnd[]): boolean {
  const listed = endsNamed(airport, [closedEnd]).length > 0;
  const isAlike = ({ id }: RunwayEnd): boolean =>
    Math.abs(wrap180((parseInt(id, 10) - parseInt(closedEnd, 10)) * 10)) <= 10;
  return !listed && usable.some(isAlike);
}

/** The same list for the same ends, so that the wind on them is worked out once. */
function openEnds(airport: Airport, runways: Runway[], closed: string[]): RunwayEnd[] {
  const lists = endListsOf(airport);
  let key = closed.join();
  for (const runway of runways) key += `|${airport.runways.indexOf(runway)}`;
  let ends = lists.get(key);
  if (!ends) {
    const closedEnds = endsNamed(airport, closed);
    ends = runways.flatMap((runway) => runway.ends).filter((end) => !closedEnds.includes(end));
    lists.set(key, ends);
  }
  return ends;
}

export function chooseRunways(
  airport: Airport | null,
  { minRunwayFt, pavedOnly }: Minimums,
  at: { closures: Closures; night: boolean },
): RunwayChoice {
  if (!airport) return { open: [], usable: [], ends: NO_ENDS, unverified: true };
  const closed = at.closures.ends;
  const closedEnds = closed.length > 0 ? endsNamed(airport, closed) : NO_ENDS;
  const open = airport.runways.filter(
    ({ surface, helipad, ends }) =>
      surface !== "water" &&
      !helipad &&
      !(closedEnds.length > 0 && ends.length > 0 && ends.every((end) => closedEnds.includes(end))),
  );
  const possible = open.filter(
    ({ lengthFt, surface }) =>
      (lengthFt ?? Infinity) >= (minRunwayFt ?? 0) && !(pavedOnly && surface === "unpaved"),
  );
  const verified = possible.filter(
    ({ lengthFt, surface }) => !(minRunwayFt && lengthFt === null) && !(pavedOnly && surface !== "paved"),
  );
  const suitable = verified.length > 0 ? verified : possible;
  const lit = at.night ? suitable.filter((runway) => runway.lit) : [];
  const usable = lit.length > 0 ? lit : suitable;
  // With none left the runway fails, and the wind is still told for what is there.
  const ends = openEnds(airport, usable.length > 0 ? usable : open, closed);
  return { open, usable, ends, unverified: verified.length === 0 };
}

function runwayText({ id, lengthFt, surface, lit, helipad }: Runway): string {
  const length = lengthFt === null ? "length not known" : `${numberText(lengthFt)} ft`;
  return `${id}: ${length}, ${helipad ? "helipad" : surface === "unknown" ? "surface not known" : surface}${lit ? ", lit" : ""}`;
}

function longestOf(runways: Runway[]): Runway | undefined {
  let longest = runways[0];
  for (const runway of runways) if ((runway.lengthFt ?? 0) > (longest!.lengthFt ?? 0)) longest = runway;
  return longest;
}

interface Field {
  airport: Airport | null;
  minimums: Minimums;
  closures: Closures;
  choice: RunwayChoice;
  night: boolean;
  weather: PlaceWeather;
}

/** The longest usable runway, unless only a marginal one has the crosswind within limits. */
function runwayToJudge({ airport, minimums, closures, choice, weather }: Field): Runway {
  const { minRunwayFt = 0, maxCrosswindKt } = minimums;
  const roomy = choice.usable.filter(
    ({ lengthFt }) => againstMinimum(lengthFt ?? Infinity, minRunwayFt) === "pass",
  );
  if (roomy.length === 0 || roomy.length === choice.usable.length) return longestOf(choice.usable)!;
  const onRoomy = worstCrosswind(weather, openEnds(airport!, roomy, closures.ends), maxCrosswindKt);
  const favored = worstCrosswind(weather, choice.ends, maxCrosswindKt)?.rating.winds.favored?.end;
  const needed =
    onRoomy?.status !== "pass" && favored && choice.usable.find(({ ends }) => ends.includes(favored));
  return needed || longestOf(roomy)!;
}

function noRunwayReason({ airport, minimums, closures, choice }: Field): string {
  if (closures.airport) return "the airport is closed";
  if (choice.open.length === 0) {
    const hasLand = airport!.runways.some(({ surface, helipad }) => surface !== "water" && !helipad);
    return hasLand ? "all are closed by NOTAM" : "only water or a helipad";
  }
  const longest = longestOf(
    choice.open.filter(({ surface }) => !(minimums.pavedOnly && surface === "unpaved")),
  );
  if (!longest) return "none that is open is paved";
  const which = `${closures.ends.length > 0 ? "open " : ""}${minimums.pavedOnly ? "paved " : ""}`;
  return `the longest ${which}one is ${numberText(longest.lengthFt)} ft, your limit is ${numberText(minimums.minRunwayFt)}`;
}

export function runwayChecks(field: Field): Check[] {
  const { airport, minimums, closures, choice } = field;
  const limit = minimums.minRunwayFt;
  const receipt = (): Receipt => {
    const listed = airport?.runways.map(runwayText).join("; ") || "No runway is listed.";
    const notices = closures.airport ? [closures.airport] : closures.ofRunways;
    return notices.length > 0 ? notamReceipt(notices, listed) : { source: "Airport data", note: listed };
  };
  const check = (status: Check["status"], text: () => string, value?: number | null): Check => ({
    item: "runway",
    status,
    value,
    limit,
    unit: "ft",
    text,
    receipt,
  });

  if (!airport)
    return [check("unknown", () => "This stop is not a known airport, so its runway is not known")];
  const unlisted = airport.runways.length === 0 && airport.kind !== "heliport" && airport.kind !== "seaplane";
  if (closures.airport || (choice.usable.length === 0 && !unlisted)) {
    return [
      check("fail", () => `No usable runway: ${noRunwayReason(field)}`, longestOf(choice.open)?.lengthFt),
    ];
  }

  const checks: Check[] = [];
  const unmatched = closures.ends.find((end) => mayBeRenumbered(end, airport, choice.ends));
  if (unmatched) {
    checks.push(
      check(
        "caution",
        () => `Runway ${unmatched} is closed by NOTAM, and may be one that is listed under another number`,
      ),
    );
  }
  if (choice.unverified && (limit || minimums.pavedOnly)) {
    checks.push(check("unknown", () => "The runway's length or surface is not in the airport data"));
  } else if (unlisted && closures.ends.length > 0) {
    checks.push(check("caution", () => "A runway is closed by NOTAM, and no other is listed"));
  } else if (!unlisted) {
    const { id, lengthFt } = runwayToJudge(field);
    const status = limit && lengthFt !== null ? againstMinimum(lengthFt, limit) : "pass";
    const text = (): string =>
      `Runway ${id}${lengthFt === null ? " is listed" : ` is ${numberText(lengthFt)} ft`}${limit ? `, your limit is ${numberText(limit)}` : ""}`;
    checks.push(check(status, text, lengthFt));
  }
  if (!field.night || choice.usable.some(({ lit }) => lit)) return checks;
  const unlit = check("caution", () => "No usable runway is known to be lit");
  return [unlit].concat(checks.filter(({ status }) => status !== "pass"));
}
