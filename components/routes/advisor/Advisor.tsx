import { router } from "expo-router";
import { useDeferredValue, useMemo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Concerns, NotChecked } from "@/components/common/verdict/FindingSections";
import { PilotReadings } from "@/components/common/verdict/PilotReadings";
import { VerdictHeadline } from "@/components/common/verdict/VerdictHeadline";
import { Note } from "@/components/ui/Message";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import { Type } from "@/components/ui/Type";
import type { Saved } from "@/engine/core/records";
import type { Route } from "@/engine/core/trips";
import { useJudgement } from "@/hooks/trips/useJudgement";
import { useRememberAsLastTrip } from "@/hooks/trips/useLastTrip";
import { useReplanning } from "@/hooks/trips/useReplanning";
import { SPACE, TWO_COLUMN_WIDTH } from "@/theme/sizes";
import { totalsText } from "@/utils/trips/tripText";
import { Altitudes } from "./Altitudes";
import { Changes } from "./Changes";
import { DepartureHours } from "./DepartureHours";
import { FixList } from "./FixList";
import { PlanReadings } from "./PlanReadings";
import { RouteMap } from "./RouteMap";
import { Timeline } from "./Timeline";

const PAGES = { "nav-log": "Nav Log", fuel: "Fuel", alternates: "Alternates", briefing: "Briefing" };

export function Advisor({ route, onReplanned }: { route: Saved<Route>; onReplanned(): void }): ReactElement {
  const wide = useWindowDimensions().width >= TWO_COLUMN_WIDTH;
  const judgement = useJudgement(route);
  const { question, assessment } = judgement;
  const { replan, leaveAt, undo } = useReplanning(route.id, onReplanned);
  useRememberAsLastTrip(route.id);

  // The verdict is drawn first; the long parts under it follow a moment later, without holding up a press.
  const judged = useMemo(() => question && assessment && { question, assessment }, [question, assessment]);
  const later = useDeferredValue(judged, null);
  const details = useMemo(
    () =>
      later && {
        timeline: <Timeline assessment={later.assessment} />,
        map: <RouteMap {...later} height={wide ? 420 : undefined} />,
        hours: <DepartureHours {...later} onChoose={leaveAt} />,
        altitudes: <Altitudes {...later} onReplan={(trip) => replan(trip, later.question.trip)} />,
      },
    [later, wide, leaveAt, replan],
  );
  const shown = judged && details;

  return (
    <View style={wide && styles.columns}>
      <View style={wide && styles.column}>
        <VerdictHeadline judgement={judgement} />
        {assessment ? (
          <Type size="caption" tone="muted" centered>
            {totalsText(assessment)}
          </Type>
        ) : null}
        <PlanReadings route={route} assessment={assessment} />
        <Row style={styles.pages}>
          {Object.entries(PAGES).map(([page, title]) => (
            <TextAction
              key={page}
              size="body"
              title={title}
              onPress={() => router.push(`/routes/${route.id}/${page}`)}
            />
          ))}
        </Row>
        {undo ? <TextAction size="row" title="Undo the Change" onPress={undo} /> : null}
        {judged ? (
          <>
            <Changes route={route} assessment={judged.assessment} />
            <FixList {...judged} onReplan={(trip) => replan(trip, judged.question.trip)} />
            <Concerns assessment={judged.assessment} route={route} firstShown={3} />
          </>
        ) : null}
        {wide ? null : shown?.hours}
        {shown?.timeline}
      </View>
      <View style={wide && styles.column}>
        {shown?.map}
        {wide ? shown?.hours : null}
        {shown?.altitudes}
        <Section>
          <PilotReadings />
        </Section>
        {assessment?.assumptions.length ? (
          <Section caption="Assumed">
            {assessment.assumptions.map((line) => (
              <Note key={line} tone="ink" text={line} />
            ))}
          </Section>
        ) : null}
        {assessment ? <NotChecked assessment={assessment} route={route} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: 2 * SPACE.gutter },
  pages: { justifyContent: "space-between", columnGap: SPACE.small },
  column: { flex: 1 },
});
