import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Choices } from "@/components/ui/Choices";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { chooseOutlookDay, showOnRadar, useRadarChoices, type RadarOverlay } from "@/hooks/weather/useRadar";
import { OVERLAYS } from "./overlays";

const SWITCHES = [
  ...Object.entries(OVERLAYS).map(([overlay, { title }]) => ({ overlay: overlay as RadarOverlay, title })),
  { overlay: "motion", title: "Storm Motion" } as const,
];
const OUTLOOK_DAYS = [1, 2, 3].map((day) => ({ value: day, title: `Day ${day}` }));

export function RadarSwitches(): ReactElement {
  const { shown, outlookDay } = useRadarChoices();
  return (
    <Section caption="Show">
      <View style={styles.switches}>
        {SWITCHES.map(({ overlay, title }) => (
          <View key={overlay} style={styles.half}>
            <SwitchRow
              size="body"
              title={title}
              on={shown[overlay]}
              onChange={(on) => showOnRadar(overlay, on)}
            />
          </View>
        ))}
      </View>
      {shown.outlook ? (
        <Choices
          caption="Outlook For"
          size="body"
          options={OUTLOOK_DAYS}
          value={outlookDay}
          onChange={chooseOutlookDay}
        />
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  switches: { flexDirection: "row", flexWrap: "wrap" },
  half: { minWidth: "50%" },
});
