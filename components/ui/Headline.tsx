import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/theme/palettes";
import { SPACE, type TypeSize } from "@/theme/sizes";
import { spoken } from "@/utils/speech";
import { Type } from "./Type";

interface HeadlineProps {
  value: string;
  tone?: Tone;
  size?: Extract<TypeSize, "headline" | "figure">;
  icon?: ReactNode;
  lines?: (string | null | undefined | false)[];
}

/** The page's one large reading, centred, with a line or two under it. */
export function Headline({ value, tone, size = "headline", icon, lines = [] }: HeadlineProps): ReactElement {
  const shown = lines.filter((line): line is string => Boolean(line));
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={spoken([value, ...shown].join(". "))}
      style={styles.headline}
    >
      <View style={styles.reading}>
        {icon}
        <Type size={size} tone={tone} centered>
          {value}
        </Type>
      </View>
      {shown.map((line) => (
        <Type key={line} centered>
          {line}
        </Type>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: "center", gap: SPACE.hair, paddingBottom: SPACE.small },
  reading: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    alignItems: "center",
    gap: SPACE.tight,
    maxWidth: "100%",
  },
});
