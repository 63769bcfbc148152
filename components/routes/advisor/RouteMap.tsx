import { useMemo, type ReactElement } from "react";
import { MapView } from "@/components/map/MapView";
import type { MapArea, MapLine, MapMarker } from "@/components/map/shapes";
import { Section } from "@/components/ui/Section";
import type { Assessment, TripQuestion } from "@/engine/core/assessment";
import { FLIGHT_CATEGORIES, type FlightCategory } from "@/engine/core/reports";
import { countText } from "@/engine/core/wording";
import { hazardsAround } from "@/engine/decision/briefing/hazardsAround";
import { tripTitle } from "@/utils/trips/tripText";
import { verdictTone } from "@/utils/trips/verdictText";

interface RouteMapProps {
  question: TripQuestion;
  assessment: Assessment;
  height?: number;
}

const wordUnlessVfr = (category?: FlightCategory | null): string | undefined =>
  category && category !== "VFR" ? category : undefined;

function mapContent({ question, assessment }: RouteMapProps): {
  lines: MapLine[];
  areas: MapArea[];
  markers: MapMarker[];
  summary: string;
} {
  const { waypoints } = question.trip;
  const stations = [
    ...new Map(
      assessment.legs.flatMap((leg) => leg.stations).map((station) => [station.stationId, station]),
    ).values(),
  ];
  const { hazards, uncheckedSources } = hazardsAround(question, assessment);
  const tally = [...FLIGHT_CATEGORIES, null].flatMap((category) => {
    const count = stations.filter((station) => station.category === category).length;
    return count > 0 ? [`${count} ${category ?? "unknown"}`] : [];
  });
  const titles = [...new Set(hazards.map(({ title }) => title))];

  return {
    lines: assessment.legs.map((leg, index) => ({
      id: String(index),
      points: waypoints.slice(index, index + 2),
      tone: leg.verdict === "go" ? "ink" : verdictTone(leg),
      dashed: leg.verdict === "no-go",
    })),
    areas: hazards.map(({ id, polygon, severe }) => ({
      id,
      polygon,
      tone: severe ? "bad" : "caution",
      dashed: !severe,
    })),
    markers: [
      ...[...new Map(waypoints.map((point) => [point.ident, point])).values()].map(
        ({ ident, lat, lon }): MapMarker => {
          const category = stations.find(({ stationId }) => stationId === ident)?.category;
          return {
            id: ident,
            lat,
            lon,
            tone: category ?? "ink",
            label: [ident, wordUnlessVfr(category)].join(" ").trim(),
          };
        },
      ),
      ...stations
        .filter(({ stationId }) => !waypoints.some(({ ident }) => ident === stationId))
        .map(({ stationId, lat, lon, category }): MapMarker => ({
          id: stationId,
          lat,
          lon,
          tone: category ?? "muted",
          label: wordUnlessVfr(category),
        })),
    ],
    summary: [
      `${tripTitle(question.trip)}.`,
      stations.length > 0
        ? `${countText(stations.length, "station")} along the way, when passed: ${tally.join(", ")}.`
        : "No station reports along the way.",
      titles.length > 0 && `Within 50 NM, at any height: ${titles.join(", ")}.`,
      uncheckedSources.length > 0 && `Could not check ${uncheckedSources.join(", ")}.`,
      titles.length + uncheckedSources.length === 0 && "No advisory or TFR issued so far lies within 50 NM.",
    ]
      .filter(Boolean)
      .join(" "),
  };
}

export function RouteMap({ question, assessment, height }: RouteMapProps): ReactElement {
  const content = useMemo(() => mapContent({ question, assessment }), [question, assessment]);
  return (
    <Section caption="Map">
      <MapView fit={question.trip.waypoints} height={height} {...content} />
    </Section>
  );
}
