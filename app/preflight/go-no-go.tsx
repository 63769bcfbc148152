import { router } from "expo-router";
import type { ReactElement } from "react";
import { DepartureTime } from "@/components/common/DepartureTime";
import { Page } from "@/components/common/Page";
import { Concerns, FindingSection, NotChecked } from "@/components/common/verdict/FindingSections";
import { PilotReadings } from "@/components/common/verdict/PilotReadings";
import { VerdictHeadline } from "@/components/common/verdict/VerdictHeadline";
import { IconButton } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Note } from "@/components/ui/Message";
import { Reading } from "@/components/ui/Reading";
import { Column, Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import { Type } from "@/components/ui/Type";
import type { Saved } from "@/engine/core/records";
import type { Route } from "@/engine/core/trips";
import { durationText, numberText } from "@/engine/core/wording";
import {
  changeDeparture,
  changeDestination,
  makeLocalFlight,
  saveGoNoGoTrip,
  startNewTrip,
  useGoNoGoTrip,
} from "@/hooks/trips/useGoNoGoTrip";
import { useJudgement } from "@/hooks/trips/useJudgement";
import { useRememberAsLastTrip } from "@/hooks/trips/useLastTrip";
import { useNow } from "@/hooks/useNow";
import { saveRoute } from "@/hooks/trips/useRoutes";
import { localAndZuluText } from "@/utils/localTime";
import { joinReadings } from "@/utils/unitText";

export default function GoNoGoScreen(): ReactElement {
  const route = useGoNoGoTrip();
  const newTrip = (): void => void startNewTrip(route);
  return (
    <Page
      title="Go/No-Go"
      action={route && <IconButton name="add" size="row" label="New Trip" onPress={newTrip} />}
    >
      {route ? (
        <JudgedTrip route={route} />
      ) : (
        <>
          <Type>
            Choose where you are flying. The weather is then judged against your own minimums, with the reason
            for every line.
          </Type>
          <Section>
            <TextAction title="New Trip" onPress={newTrip} />
            <PilotReadings />
          </Section>
        </>
      )}
    </Page>
  );
}

function JudgedTrip({ route }: { route: Saved<Route> }): ReactElement {
  const nowMs = useNow();
  const judgement = useJudgement(route);
  const { assessment } = judgement;
  useRememberAsLastTrip(route.id);
  const [from, ...onward] = route.waypoints;
  const to = onward.at(-1);
  const landing = assessment?.movements.findLast(({ kind }) => kind === "landing");
  const leg = assessment?.legs[0];

  return (
    <>
      <VerdictHeadline judgement={judgement} />
      <Row>
        <Column>
          <Reading
            caption="From"
            value={from?.ident ?? "Choose"}
            detail={from?.name}
            onPress={() => void changeDeparture(route)}
          />
        </Column>
        <Column>
          <Reading
            caption="To"
            value={to?.ident ?? "Local"}
            detail={to ? to.name : durationText(route.durationMin ?? null)}
            onPress={() => void changeDestination(route)}
          />
        </Column>
      </Row>
      <DepartureTime route={route} onChange={saveGoNoGoTrip} />
      {assessment ? <Concerns assessment={assessment} route={route} /> : null}
      <Section>
        <PilotReadings />
        {landing ? (
          <Reading
            caption="Land"
            size="row"
            value={localAndZuluText(Date.parse(landing.time), landing.timeZone, nowMs)}
            detail={
              leg &&
              joinReadings(
                `${numberText(leg.distanceNm)} NM`,
                durationText(leg.eteMin),
                `${leg.rules} at ${numberText(leg.cruiseAltFt)} ft`,
              )
            }
          />
        ) : null}
      </Section>
      {assessment ? (
        <>
          <Section caption={assessment.assumptions.length > 0 ? "Assumed" : undefined}>
            {assessment.assumptions.map((line) => (
              <Note key={line} tone="ink" text={line} />
            ))}
            <ListRow
              title="Change the Flight"
              readings={[to ? "Rules, speed and altitude" : "Rules and duration"]}
              onPress={() => router.push("/preflight/flight")}
            />
            {to ? <ListRow title="Make It a Local Flight" onPress={() => makeLocalFlight(route)} /> : null}
            {to ? (
              <ListRow
                title="Open in the Advisor"
                readings={["When to leave instead, fuel, stops and a briefing"]}
                onPress={() => router.push(`/routes/${saveRoute(route)}`)}
              />
            ) : null}
          </Section>
          <FindingSection status="pass" assessment={assessment} route={route} firstShown={6} />
          <NotChecked assessment={assessment} route={route} />
        </>
      ) : null}
    </>
  );
}
