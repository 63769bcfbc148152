import { router } from "expo-router";
import type { ReactElement } from "react";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import type { Airport } from "@/engine/core/airports";

export function StationLinks({ airport: { ident } }: { airport: Airport }): ReactElement {
  const links = {
    "Airport Diagram": `/station/${ident}/diagram`,
    NOTAMs: `/station/${ident}/notams`,
    PIREPs: `/hazards/pireps?ident=${ident}`,
    "Nearby Stations": `/weather/nearby?ident=${ident}`,
    Forecast: `/weather/forecast?ident=${ident}`,
  };
  return (
    <Section>
      {Object.entries(links).map(([title, href]) => (
        <TextAction key={title} title={title} onPress={() => router.push(href)} />
      ))}
    </Section>
  );
}
