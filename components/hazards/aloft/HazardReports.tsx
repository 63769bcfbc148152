import type { ReactElement } from "react";
import { FeedState, SampleOffer } from "@/components/common/FeedState";
import { AdvisoryRow } from "@/components/hazards/AdvisoryRow";
import { PirepList } from "@/components/hazards/PirepList";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { Type } from "@/components/ui/Type";
import type { Hazard } from "@/engine/core/advisories";
import type { Position } from "@/engine/core/geometry";
import type { ModelHazard } from "@/engine/core/models";
import { NEARBY_ADVISORY_NM } from "@/engine/weather/nearby";
import { PIREP_RADIUS_NM, useNearbyAdvisories, useNearbyPireps } from "@/hooks/weather/useHazards";

const PIREPS_AT_FIRST = 8;
/** A thunderstorm implies both severe icing and severe turbulence. */
const ADVISED: Record<ModelHazard, Hazard[]> = {
  icing: ["icing", "convective"],
  turbulence: ["turbulence", "wind-shear", "convective"],
};

interface HazardReportsProps {
  hazard: ModelHazard;
  place: Position;
}

export function HazardAdvisories({ hazard, place }: HazardReportsProps): ReactElement {
  const feed = useNearbyAdvisories(place);
  return (
    <Section caption={`Advisories Within ${NEARBY_ADVISORY_NM} NM`}>
      <FeedState feed={feed} what="advisories">
        {({ nearby, gaps }) => {
          const found = nearby.filter(({ advisory }) => ADVISED[hazard].includes(advisory.hazard));
          return (
            <>
              {gaps.map((gap) => (
                <Note key={gap} tone="caution" text={gap} />
              ))}
              {found.map((near) => (
                <AdvisoryRow key={near.advisory.id} {...near} />
              ))}
              {found.length + gaps.length === 0 ? (
                <Type>No G-AIRMET, SIGMET or CWA for {hazard}.</Type>
              ) : null}
            </>
          );
        }}
      </FeedState>
      <SampleOffer feed={feed} />
    </Section>
  );
}

export function HazardPireps({ hazard, place }: HazardReportsProps): ReactElement {
  const feed = useNearbyPireps(place);
  return (
    <Section caption={`PIREPs Within ${PIREP_RADIUS_NM} NM`}>
      <FeedState feed={feed} what="PIREPs">
        {(pireps) => {
          const found = pireps.filter((pirep) => pirep[hazard] !== null);
          if (found.length === 0)
            return <Type>No pilot has reported on {hazard} here lately. There may still be some.</Type>;
          return <PirepList pireps={found} shownAtFirst={PIREPS_AT_FIRST} />;
        }}
      </FeedState>
    </Section>
  );
}
