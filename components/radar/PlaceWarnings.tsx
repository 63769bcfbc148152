import type { ReactElement } from "react";
import { FeedState, SampleOffer } from "@/components/common/FeedState";
import { ListRow } from "@/components/ui/ListRow";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { Type } from "@/components/ui/Type";
import { placeTitle, type Place } from "@/engine/airports/places";
import { countText } from "@/engine/core/wording";
import { useNow } from "@/hooks/useNow";
import { useWarnings } from "@/hooks/weather/useWarnings";
import { isOldCopy } from "@/utils/feedText";
import { inForceText } from "@/utils/weather/stormText";
import { openAdvisory, OVERLAYS } from "./overlays";

export function PlaceWarnings({
  place,
  offersSample,
}: {
  place: Place;
  offersSample: boolean;
}): ReactElement {
  const feed = useWarnings(place);
  const nowMs = useNow();
  return (
    <Section caption={placeTitle(place)}>
      <FeedState feed={feed} what="warnings">
        {({ alerts, unreadCount }) => (
          <>
            {alerts.map((alert) => (
              <ListRow
                key={alert.id}
                title={alert.title}
                tone={OVERLAYS[alert.kind].tone}
                readings={[
                  inForceText(alert, nowMs),
                  !alert.certain && "May apply here: its outline is missing. Open it to see its areas.",
                ]}
                onPress={() => openAdvisory(alert.id)}
              />
            ))}
            {unreadCount > 0 ? (
              <Note
                tone="caution"
                text={`${countText(unreadCount, "alert")} could not be read, and may apply here.`}
              />
            ) : alerts.length === 0 ? (
              <Type size="row">{isOldCopy(feed, nowMs) ? "Not known now" : "No warnings or watches"}</Type>
            ) : null}
          </>
        )}
      </FeedState>
      {offersSample ? <SampleOffer feed={feed} /> : null}
    </Section>
  );
}
