import { router, useLocalSearchParams } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { JudgedPage, type JudgedRoute } from "@/components/routes/advisor/JudgedPage";
import { Choices } from "@/components/ui/Choices";
import { IconButton } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Message, Note } from "@/components/ui/Message";
import { Reading } from "@/components/ui/Reading";
import { Section } from "@/components/ui/Section";
import { directionText, durationText, numberText } from "@/engine/core/wording";
import { findAlternates, FURTHEST_ALTERNATE_NM } from "@/engine/decision/advice/alternates";
import { saveRoute } from "@/hooks/trips/useRoutes";
import { joinReadings } from "@/utils/unitText";
import { verdictTone } from "@/utils/trips/verdictText";

/** Never "Go": a field's NOTAMs are read only once it is named. */
const STANDING = { go: "Within minimums", caution: "Caution", "no-go": "Outside minimums" };

function Alternates({ route, question, assessment }: JudgedRoute): ReactElement {
  const landings = assessment.movements.filter(({ kind }) => kind === "landing");
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const linkedIndex = Number(useLocalSearchParams<{ index?: string }>().index);
  const index = chosenIndex ?? (route.waypoints[linkedIndex] ? linkedIndex : route.waypoints.length - 1);
  const { rangeNm, alternates } = useMemo(
    () => findAlternates(question, assessment, index),
    [question, assessment, index],
  );
  const named = route.waypoints[index]?.alternateIdent;

  function name(alternateIdent: string | undefined): void {
    saveRoute(
      {
        ...route,
        waypoints: route.waypoints.map((point, at) => (at === index ? { ...point, alternateIdent } : point)),
      },
      route.id,
    );
  }

  return (
    <>
      {landings.length > 1 ? (
        <Choices
          caption="Instead of Landing At"
          options={landings.map(({ at, waypointIndex }, order) => ({
            value: waypointIndex,
            title: `${order + 1} ${at}`,
          }))}
          value={index}
          onChange={setChosenIndex}
        />
      ) : null}
      <Reading
        caption={`Range From ${route.waypoints[index]?.ident}, Keeping the Reserve`}
        value={rangeNm === null ? "Unknown" : `${numberText(Math.floor(rangeNm))} NM`}
        tone={rangeNm === null ? "caution" : "ink"}
        detail={
          rangeNm === null
            ? "Enter the aircraft and its fuel. These fields may be out of reach."
            : "On the fuel left there"
        }
        onPress={() => router.push(`/routes/${route.id}/plan`)}
      />
      <Section caption="Best Forecast at Arrival First">
        {alternates.length === 0 ? (
          <Message tone="caution" text="No public field is within reach. Carry more fuel or add a stop." />
        ) : null}
        {alternates.map((alternate) => {
          const { ident, category } = alternate;
          return (
            <View key={ident} style={styles.alternate}>
              <View style={styles.row}>
                <ListRow
                  title={`${ident} ${alternate.name}`}
                  status={[
                    category
                      ? { word: category, tone: category }
                      : { word: "Category unknown", tone: "caution" },
                    { word: STANDING[alternate.verdict], tone: verdictTone(alternate) },
                  ]}
                  readings={[
                    joinReadings(
                      `${numberText(alternate.distanceNm)} NM`,
                      directionText(alternate.trueCourseDeg),
                      durationText(alternate.eteMin),
                      question.aircraft && `${numberText(alternate.fuelGal, 1)} gal`,
                    ),
                    alternate.reason,
                  ]}
                  onPress={() => router.push(`/station/${ident}`)}
                />
              </View>
              <IconButton
                role="checkbox"
                name={ident === named ? "flag" : "outlined-flag"}
                label={`Make ${ident} the alternate`}
                selected={ident === named}
                onPress={() => name(ident === named ? undefined : ident)}
              />
            </View>
          );
        })}
        <Note
          text={`Public fields within ${FURTHEST_ALTERNATE_NM} NM, against your minimums. The flag names one in your plan, and its NOTAMs are then read. The app has no approach data, so check that an IFR alternate qualifies.`}
        />
      </Section>
    </>
  );
}

export default function AlternatesScreen(): ReactElement {
  return (
    <JudgedPage title="Alternates" aroundStopsNm={FURTHEST_ALTERNATE_NM}>
      {(judged) => <Alternates {...judged} />}
    </JudgedPage>
  );
}

const styles = StyleSheet.create({
  alternate: { flexDirection: "row", alignItems: "flex-start" },
  row: { flex: 1 },
});
