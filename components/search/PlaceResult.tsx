import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { airportPlace, type Place } from "@/engine/airports/places";
import type { SearchMatch } from "@/engine/airports/search";
import type { Airport } from "@/engine/core/airports";
import { numberText } from "@/engine/core/wording";
import { joinReadings } from "@/utils/unitText";

const KIND_WORDS: Partial<Record<Airport["kind"], string>> = {
  heliport: "Heliport",
  seaplane: "Seaplane base",
};

interface PlaceResultProps {
  match: SearchMatch;
  distanceNm?: number;
  onChoose(place: Place): void;
}

export function PlaceResult({ match, distanceNm, onChoose }: PlaceResultProps): ReactElement {
  if (!("ident" in match))
    return match.icao ? (
      <ListRow title={match.icao} readings={[match.name]} onPress={() => onChoose(match)} />
    ) : (
      <ListRow title={match.name} onPress={() => onChoose(match)} />
    );
  const { ident, name, city, region, country, kind, publicUse } = match;
  const readings = joinReadings(
    distanceNm !== undefined && `${numberText(distanceNm)} NM`,
    [city, region || country].filter(Boolean).join(", "),
    KIND_WORDS[kind],
    country === "US" && !publicUse && "Private",
  );
  return (
    <ListRow title={`${ident} ${name}`} readings={[readings]} onPress={() => onChoose(airportPlace(match))} />
  );
}
