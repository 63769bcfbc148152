import { meaningOf, TEN_KILOMETERS } from "./groupShapes";
import { isCeiling, nothingStated, type Stated } from "./stated";

const WHOLE_MILES = /^[MP]?\d$/;
const MILE_FRACTION = /^\d\/\d{1,2}SM$/;
const NOT_OBSERVED = /^(?:\/+|MM?)$|^(?:\d{3}|VRB)?\/+(?:KT|MPS|SM)$/;
/** Where hand-typed groups run together, as in 7000-TSRA, -TSRA/RA or 03008KT330V030. */
const SEAM = /\/(?=[-+A-Z])|(?<=\d)(?=[-+])|(?<=KT)|(?=FEW|SCT|BKN|OVC)|(?<=^\d{4})(?=[A-Z]{2})/;
const LIKE_CEILING = /BK|BNK|[O0]VC|OCV|^VV|^(?:BN|KN|[O0]V|OC|VC).?\d{3}/;
const LIKE_WIND = /[\d/](?:KT|MPS)|^\d{5}G|^VRB/;
const LIKE_VISIBILITY = /[\d/]SM|^\d\/\d|^\d{3,5}$|^\/{4}$/;

/** The first wind and the first visibility stand. */
function readGroup(stated: Stated, group: string, knotsAssumed: boolean): boolean {
  const meaning = meaningOf(group);
  switch (meaning.shape) {
    case "wind":
      if (stated.wind || (meaning.unitless && !knotsAssumed)) return false;
      stated.wind = meaning.wind;
      return true;
    case "wind-range":
      stated.wind &&= { ...stated.wind, rangeDeg: meaning.rangeDeg };
      return true;
    case "wind-shear":
      stated.windShear = true;
      stated.windShearFt ??= meaning.heightFt;
      return true;
    case "miles":
    case "meters":
      // In meters, a second figure is the lowest in any direction.
      if (stated.visibility) return meaning.shape === "meters";
      stated.visibility = meaning.visibility;
      return true;
    case "layer":
      stated.ceilingUnsure ||= meaning.layer.baseFt === null && isCeiling(meaning.layer);
      (stated.clouds ??= []).push(meaning.layer);
      return true;
    case "unmeasured-layer":
      // With a height it may be the ceiling. Without, it is a radar echo, which says nothing of the sky.
      stated.ceilingUnsure ||= meaning.layer.baseFt !== null;
      if (meaning.layer.type) stated.unmeasuredCloud = meaning.layer;
      return true;
    case "clear":
      stated.clouds ??= [];
      return true;
    case "cavok":
      stated.visibility ??= TEN_KILOMETERS;
      stated.clouds ??= [];
      stated.weather ??= [];
      return true;
    case "weather":
      (stated.weather ??= []).push(group);
      return true;
    case "no-weather":
      stated.weather ??= [];
      return true;
    case "other":
      return false;
  }
}

/**
 * Reads the wind, visibility, weather or sky group at `index` into `stated`, by its shape and not
 * its place. Returns the number of groups taken: none when it is of some other kind.
 */
export function readConditionGroup(
  stated: Stated,
  groups: string[],
  index: number,
  knotsAssumed: boolean,
): number {
  const group = groups[index]!;
  if (group.length <= 2 && WHOLE_MILES.test(group) && MILE_FRACTION.test(groups[index + 1] ?? ""))
    return readGroup(stated, group + groups[index + 1], knotsAssumed) ? 2 : 0;
  return readGroup(stated, group, knotsAssumed) ? 1 : 0;
}

/**
 * The last resort for a group of no known shape, which is true when it can be understood after all.
 * Otherwise the element that it resembles becomes unknown, so that nothing better stands in for it.
 */
export function readOddGroup(stated: Stated, group: string): boolean {
  const pieces = group.split(SEAM);
  const trial = nothingStated();
  if (pieces.length > 1 && pieces.every((piece) => readGroup(trial, piece, false)))
    return pieces.map((piece) => readGroup(stated, piece, false)).every(Boolean);

  if (LIKE_CEILING.test(group)) stated.ceilingUnsure = true;
  if (LIKE_WIND.test(group)) stated.wind ??= null;
  else if (LIKE_VISIBILITY.test(group)) stated.visibility ??= null;
  return NOT_OBSERVED.test(group);
}
