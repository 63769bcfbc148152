import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Tone } from "@/theme/palettes";
import { SPACE } from "@/theme/sizes";
import { Type } from "./Type";

interface MessageProps {
  text: string;
  tone?: Tone;
}

/** An empty, loading or failed state: one sentence, which names the remedy where there is one. */
export function Message({ text, tone }: MessageProps): ReactElement {
  return (
    <Type centered tone={tone} role="status" style={styles.message}>
      {text}
    </Type>
  );
}

/** Small print under a section. */
export function Note({ text, tone = "muted" }: MessageProps): ReactElement {
  return (
    <Type size="caption" tone={tone} style={styles.note}>
      {text}
    </Type>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: SPACE.medium },
  note: { paddingVertical: SPACE.tight },
});
