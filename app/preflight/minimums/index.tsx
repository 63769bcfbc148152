import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Page } from "@/components/common/Page";
import { IconButton } from "@/components/ui/Icon";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import { Type } from "@/components/ui/Type";
import { activateMinimums, useActiveMinimums, useMinimumsSets } from "@/hooks/pilot/useMinimums";
import { STARTING_POINTS } from "@/schemas/forms/minimums";
import { minimumsText } from "@/utils/trips/minimumsText";

export default function MinimumsListScreen(): ReactElement {
  const sets = useMinimumsSets();
  const activeId = useActiveMinimums()?.id;
  // The first set is made on the way to a verdict, so its Save returns there.
  const openNew = sets.length === 0 ? router.replace : router.push;

  return (
    <Page title="Minimums">
      {sets.length === 0 ? (
        <Type>Set the worst conditions that you will fly in. Every trip is judged against them.</Type>
      ) : (
        <View>
          {activeId ? null : <Note tone="caution" text="No set is active. Press the one to fly by." />}
          {[...sets]
            .sort((a, b) => (a.name < b.name ? -1 : 1))
            .map((set) => (
              <View key={set.id} style={styles.set}>
                <TextAction
                  role="radio"
                  title={set.name}
                  detail={minimumsText(set)}
                  selected={set.id === activeId}
                  onPress={() => activateMinimums(set.id)}
                  style={styles.name}
                />
                <IconButton
                  name="edit"
                  label={`Edit ${set.name}`}
                  onPress={() => router.push(`/preflight/minimums/${set.id}`)}
                />
              </View>
            ))}
        </View>
      )}
      <Section caption="Start a New Set From">
        {STARTING_POINTS.map((start) => (
          <TextAction
            key={start.name}
            title={start.name}
            detail={minimumsText(start)}
            onPress={() => openNew({ pathname: "/preflight/minimums/new", params: { start: start.name } })}
          />
        ))}
        <TextAction title="Blank" onPress={() => openNew("/preflight/minimums/new")} />
        <Note text="These are starting points, not advice. Change them to what you have flown comfortably this year." />
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  set: { flexDirection: "row", alignItems: "center" },
  name: { flex: 1 },
});
