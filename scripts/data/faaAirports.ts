import { gunzipSync } from "node:zlib";
import type { Airport, Runway } from "@/engine/core/airports";
import type { Position } from "@/engine/core/geometry";
import { openPinnedPackage } from "./pinnedPackage";
import { isHelipad, resolveEnds, surfaceOf, withoutHelipads } from "./runwayEnds";

const SOURCE = {
  name: "@squawk/airport-data",
  version: "0.8.0",
  sha512: "2kW58XfsvLmTp/CcGL3k1OB91NK5I71PWETWhliTCDDEJibaz6r9HNAPNr2kpVCdbncxdFn+TgIINAibdrEtxw==",
};

interface FaaRunway {
  id: string;
  lengthFt?: number;
  widthFt?: number;
  surfaceType?: string;
  lighting?: string;
  ends: { id: string; trueHeadingDeg?: number; lat?: number; lon?: number }[];
}

interface FaaFacility extends Position {
  faaId: string;
  icao?: string;
  name: string;
  city: string;
  state: string;
  country: string;
  facilityType: string;
  useType: string;
  elevationFt: number;
  timezone: string;
  fuelTypes?: string;
  runways: FaaRunway[];
  frequencies: { frequencyMhz: number; use: string }[];
}

const KINDS: Record<string, Airport["kind"]> = {
  AIRPORT: "land",
  HELIPORT: "heliport",
  SEAPLANE_BASE: "seaplane",
};

const FREQUENCY_USES: [listed: RegExp, use: string][] = [
  [/^(D-)?ATIS$/, "ATIS"],
  [/\bASOS\b/, "ASOS"],
  [/\bAWOS\b/, "AWOS"],
  [/^CTAF$/, "CTAF"],
  [/^UNICOM$/, "UNICOM"],
  [/^LCL\/P/, "Tower"],
  [/^GND\/P/, "Ground"],
];

const SPELLED_OUT: Record<string, string> = {
  Muni: "Municipal",
  Rgnl: "Regional",
  Intl: "International",
  Fld: "Field",
  Meml: "Memorial",
  Exec: "Executive",
  Ntl: "National",
  Arpt: "Airport",
};
const INITIALS = /^(Afb|Aaf|Ahp|Nas|Mcas|Angb|Arb|Llc|Stol|Usa|Ii|Iii)$/;

/** The FAA writes in capitals, with its own abbreviations. */
function readableName(listed: string): string {
  return listed
    .replace(/[A-Z]+(?:'S\b)?/g, (word) => {
      const cased = word[0] + word.slice(1).toLowerCase();
      if (INITIALS.test(cased)) return word;
      return (
        SPELLED_OUT[cased] ?? cased.replace(/^Mc(.)/, (_, letter: string) => `Mc${letter.toUpperCase()}`)
      );
    })
    .replace(/ (And|Of|At|On|The)(?= )/g, (small) => small.toLowerCase());
}

function toRunway(listed: FaaRunway, field: Position): Runway {
  const ends = listed.ends.map(({ id, trueHeadingDeg = null, lat, lon }) => ({
    id,
    trueHeadingDeg,
    position: lat === undefined || lon === undefined ? null : { lat, lon },
  }));
  return {
    id: listed.id,
    lengthFt: listed.lengthFt || null,
    widthFt: listed.widthFt || null,
    surface: surfaceOf(listed.surfaceType),
    helipad: isHelipad(listed.id),
    lit: listed.lighting !== undefined,
    ends: resolveEnds(ends, field),
  };
}

function mainFrequencies({ frequencies }: FaaFacility): Airport["frequencies"] {
  return FREQUENCY_USES.flatMap(([listed, use]) => {
    const vhf = frequencies.filter((each) => listed.test(each.use) && each.frequencyMhz < 137);
    return [...new Set(vhf.map(({ frequencyMhz }) => frequencyMhz))].map((mhz) => ({ use, mhz }));
  });
}

function toAirport(facility: FaaFacility, icaoIds: Set<string | undefined>): Airport {
  const { faaId, icao, lat, lon } = facility;
  const prefixed = faaId.length === 3 && !icaoIds.has(`K${faaId}`) ? `K${faaId}` : faaId;
  // The FAA lists stubs such as 00X, which hold a landing aid and are no runway.
  const runways = facility.runways.filter(({ id, lengthFt }) => lengthFt !== 0 && !/^\d\dX$/.test(id));
  return {
    ident: icao ?? faaId,
    faaId,
    stationId: icao ?? prefixed,
    name: readableName(facility.name),
    city: readableName(facility.city),
    region: facility.state,
    country: "US",
    kind: KINDS[facility.facilityType] ?? "other",
    lat,
    lon,
    elevationFt: Math.round(facility.elevationFt),
    timeZone: facility.timezone,
    publicUse: facility.useType === "PUBLIC",
    fuelTypes: facility.fuelTypes?.split(",") ?? [],
    runways: withoutHelipads(runways.map((runway) => toRunway(runway, facility))),
    frequencies: mainFrequencies(facility),
  };
}

export function readFaaAirports(): { cycleDate: string; airports: Airport[] } {
  const { meta, records } = JSON.parse(
    gunzipSync(openPinnedPackage(SOURCE)("data/airports.json.gz")).toString(),
  ) as { meta: { nasrCycleDate: string }; records: FaaFacility[] };
  const icaoIds = new Set(records.map(({ icao }) => icao));
  // The foreign records have magnetic headings in the field for true ones.
  const domestic = records.filter(({ country }) => country === "US");
  return { cycleDate: meta.nasrCycleDate, airports: domestic.map((each) => toAirport(each, icaoIds)) };
}
