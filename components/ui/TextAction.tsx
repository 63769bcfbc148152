import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Tone } from "@/theme/palettes";
import { SPACE, type TypeSize } from "@/theme/sizes";
import { Press, type PressProps } from "./Press";
import { Type } from "./Type";

interface TextActionProps extends Omit<PressProps, "children" | "label"> {
  title: string;
  /** A small line under the title. */
  detail?: string;
  label?: string;
  size?: TypeSize;
  tone?: Tone;
}

/** A button is a large line of plain text, underlined when it is the one chosen. */
export function TextAction({
  title,
  detail,
  label,
  size = "action",
  tone,
  style,
  ...press
}: TextActionProps): ReactElement {
  return (
    <Press
      {...press}
      label={label ?? (detail ? `${title}, ${detail}` : title)}
      style={[styles.action, style]}
    >
      <Type size={size} tone={press.disabled ? "muted" : tone} underlined={press.selected}>
        {title}
      </Type>
      {detail ? (
        <Type size="caption" tone={press.disabled ? "muted" : "ink"}>
          {detail}
        </Type>
      ) : null}
    </Press>
  );
}

const styles = StyleSheet.create({ action: { paddingVertical: SPACE.small } });
