import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Page } from "@/components/common/Page";
import { PlaceRow } from "@/components/common/PlaceRow";
import { Clocks } from "@/components/flight/Clocks";
import { DestinationWeather } from "@/components/flight/DestinationWeather";
import { NextLeg } from "@/components/flight/NextLeg";
import { TimerActions } from "@/components/flight/TimerActions";
import { Note } from "@/components/ui/Message";
import { Column, Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import { stopsAround } from "@/engine/navigation/timedFlight";
import { useAircraft } from "@/hooks/trips/useAircraft";
import { useAirport } from "@/hooks/places/useAirports";
import { useFlightTimer } from "@/hooks/pilot/useFlightTimer";
import { useFocusAirport } from "@/hooks/places/useFocusPlace";
import { useLastTrip } from "@/hooks/trips/useLastTrip";
import { useScreenAwake } from "@/hooks/shell/useScreenAwake";
import type { FlightTimer } from "@/schemas/records/logbook";

function Dashboard({ timer }: { timer: FlightTimer }): ReactElement {
  const trip = useLastTrip();
  const waypoints = trip?.route.waypoints ?? [];
  const legs = trip?.assessment?.legs ?? [];
  const legIndex = Math.max(0, Math.min(timer.legIndex, waypoints.length - 2));
  const { from } = stopsAround(waypoints, Math.min(timer.startLegIndex, legIndex));
  const { to } = stopsAround(waypoints, legIndex);
  const plannedAirport = useAirport(to?.ident);
  const focusAirport = useFocusAirport();
  const destination = to ? plannedAirport : focusAirport;
  const aircraftId = useAircraft(trip?.route.aircraftId)?.tailNumber ?? "";
  const flown = { aircraftId, from: from?.ident ?? "", to: to?.ident ?? destination?.ident ?? "" };

  return (
    <Row>
      <Column style={styles.half}>
        <Clocks timer={timer} />
        <TimerActions timer={timer} flown={flown} landingAt={to ?? destination} />
      </Column>
      <Column style={styles.half}>
        <Section caption="Destination">
          {destination ? <DestinationWeather airport={destination} /> : null}
          {to && destination === null ? (
            <Note text={`${to.ident} is not an airport, so it has no report.`} />
          ) : null}
          {to ? null : <PlaceRow airportsOnly />}
        </Section>
        <Section caption={legs.length > 1 ? `Next Leg, ${legIndex + 1} of ${legs.length}` : "Next Leg"}>
          {legs[legIndex] ? (
            <NextLeg legs={legs} index={legIndex} />
          ) : (
            <TextAction
              title={trip ? "Open the Trip" : "Plan a Trip"}
              detail={
                trip?.needsMinimums
                  ? "Set your minimums there to see its legs"
                  : "The legs of your last trip show here"
              }
              onPress={() => router.push(trip?.href ?? "/routes")}
            />
          )}
        </Section>
      </Column>
    </Row>
  );
}

export default function InFlightScreen(): ReactElement {
  const timer = useFlightTimer();
  const awake = useScreenAwake();
  return (
    <Page wide title="In Flight">
      {timer ? <Dashboard timer={timer} /> : null}
      {awake ? null : (
        <Note
          tone="caution"
          text="This device would not keep the screen on. Turn off its auto-lock for the flight."
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ half: { flexBasis: 330, flexShrink: 1 } });
