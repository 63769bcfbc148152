import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Headline } from "@/components/ui/Headline";
import { DASH } from "@/engine/core/wording";
import type { Tone } from "@/theme/palettes";
import { SPACE, TYPE_SIZES } from "@/theme/sizes";

export interface AnswerText {
  value: string;
  tone?: Tone;
  lines: (string | null | undefined | false)[];
}

const LONGEST_HEADLINE = 9;

/** It stands above the fields, clear of the keyboard, and keeps its height so that they stay put while typing. */
export function Answer({ answer, prompt }: { answer: AnswerText | null; prompt: string }): ReactElement {
  const shown = answer ?? { value: DASH, tone: "muted", lines: [prompt] };
  return (
    <View style={styles.answer}>
      <Headline {...shown} size={shown.value.length > LONGEST_HEADLINE ? "figure" : "headline"} />
    </View>
  );
}

const styles = StyleSheet.create({
  answer: {
    minHeight: TYPE_SIZES.headline.lineHeight + 3 * (TYPE_SIZES.body.lineHeight + SPACE.hair) + SPACE.small,
    justifyContent: "center",
  },
});
