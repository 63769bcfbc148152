import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TextAction } from "@/components/ui/TextAction";
import { Type } from "@/components/ui/Type";
import { countText } from "@/engine/core/wording";
import { useWeatherSource } from "@/hooks/shell/useSettings";
import { dismissReadProblems, retrySaving, useStorageHealth } from "@/hooks/shell/useStorageHealth";
import { READABLE_WIDTH, SPACE } from "@/theme/sizes";
import { SAMPLE_LABEL } from "@/utils/feedText";

/** What no screen may leave out: that the weather is not real, and that records are at risk. */
export function PageAlerts(): ReactElement {
  const { sample } = useWeatherSource();
  const { unsavedCount, damaged, newer, unreadable } = useStorageHealth();
  const readProblems = [
    damaged.length > 0 &&
      `${countText(damaged.length, "damaged record")} set aside (${[...new Set(damaged)].join(", ")}). The rest are intact.`,
    newer.length > 0 && `Update the app to open or change ${countText(newer.length, "newer record")}.`,
    unreadable.length > 0 && `This device could not read: ${unreadable.join(", ")}. Restart the app.`,
  ].filter(Boolean);

  return (
    <View style={styles.alerts}>
      {sample ? (
        <Type size="caption" tone="caution" centered>
          {SAMPLE_LABEL}
        </Type>
      ) : null}
      {unsavedCount > 0 ? (
        <TextAction
          size="body"
          tone="bad"
          title={`${countText(unsavedCount, "change")} not saved: this device's storage is full or failing.`}
          detail="Free some space, then press here to try again"
          onPress={retrySaving}
        />
      ) : null}
      {readProblems.length > 0 ? (
        <TextAction
          size="body"
          tone="caution"
          title={readProblems.join(" ")}
          detail="Press to dismiss"
          onPress={dismissReadProblems}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  alerts: {
    width: "100%",
    maxWidth: READABLE_WIDTH,
    alignSelf: "center",
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.tight,
  },
});
