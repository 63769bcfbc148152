import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Note } from "@/components/ui/Message";
import { Type } from "@/components/ui/Type";
import { ECHO_LEVELS } from "@/engine/weather/radar";
import { SPACE } from "@/theme/sizes";
import { usePaletteName } from "@/theme/usePalette";

export function RadarLegend(): ReactElement {
  const night = usePaletteName() === "night";
  return (
    <View>
      <View style={styles.levels}>
        {ECHO_LEVELS.map(({ name, day, nightRed }) => (
          <View key={name} style={styles.level}>
            <View style={[styles.swatch, { backgroundColor: `rgb(${night ? [nightRed, 0, 0] : day})` }]} />
            <Type size="caption">{name}</Type>
          </View>
        ))}
      </View>
      <Note text="Hatching means no radar picture, not clear sky. Arrows show an hour's travel. Frames are minutes old: never use them to pick a way between storms." />
    </View>
  );
}

const styles = StyleSheet.create({
  levels: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.hair, paddingTop: SPACE.small },
  level: { flexGrow: 1, minWidth: "19%", gap: SPACE.hair },
  swatch: { height: SPACE.small },
});
