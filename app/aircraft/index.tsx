import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { goBack, Page } from "@/components/common/Page";
import { ListRow } from "@/components/ui/ListRow";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import { EXAMPLE_AIRCRAFT } from "@/engine/performance/exampleAircraft";
import { useAircraftProfiles } from "@/hooks/trips/useAircraft";
import { changeRoute, useRoute } from "@/hooks/trips/useRoutes";
import { aircraftFiguresText } from "@/utils/trips/aircraftText";

/** With `?route=`, a press chooses that route's aircraft instead of opening the profile. */
export default function AircraftListScreen(): ReactElement {
  const route = useRoute(useLocalSearchParams<{ route?: string }>().route);
  const profiles = useAircraftProfiles();
  const create = (example?: number): void =>
    router.push({ pathname: "/aircraft/new", params: { route: route?.id, example } });

  function choose(aircraftId: string | null): void {
    if (!route) return router.push(`/aircraft/${aircraftId}/balance`);
    changeRoute(route.id, (latest) => ({ ...latest, aircraftId }));
    goBack();
  }

  return (
    <Page title={route ? "Choose an Aircraft" : "Aircraft"}>
      {profiles.map((profile) => (
        <TextAction
          key={profile.id}
          title={profile.tailNumber}
          detail={aircraftFiguresText(profile)}
          selected={profile.id === route?.aircraftId}
          onPress={() => choose(profile.id)}
        />
      ))}
      {route?.aircraftId ? <TextAction title="None" onPress={() => choose(null)} /> : null}
      <TextAction title="Add an Aircraft" onPress={() => create()} />
      {profiles.length === 0 ? (
        <Note text="With a profile, every trip is checked for fuel, weight and balance." />
      ) : null}
      <Section caption="Start from an Example">
        {EXAMPLE_AIRCRAFT.map(({ title, profile }, index) => (
          <ListRow
            key={title}
            title={title}
            readings={[aircraftFiguresText(profile)]}
            onPress={() => create(index)}
          />
        ))}
      </Section>
    </Page>
  );
}
