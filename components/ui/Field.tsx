import type { ReactElement, ReactNode } from "react";
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { FONT_FAMILY, MIN_TARGET, RULE_WIDTH, SPACE } from "@/theme/sizes";
import { TYPE_STYLES } from "@/theme/typeStyles";
import { usePalette, usePaletteName } from "@/theme/usePalette";
import { spoken } from "@/utils/speech";
import { Type } from "./Type";

const PUNCTUATED: TextInputProps = Platform.OS === "ios" ? { keyboardType: "numbers-and-punctuation" } : {};

const KEYPADS = {
  text: { autoCapitalize: "sentences" },
  plain: {},
  code: { autoCapitalize: "characters" },
  number: { inputMode: "decimal" },
  /** With a minus sign, colon or slash, which the number pads lack. */
  figures: PUNCTUATED,
  url: { inputMode: "url" },
  secret: { secureTextEntry: true },
} satisfies Record<string, TextInputProps>;

interface FieldProps extends Pick<
  TextInputProps,
  "placeholder" | "multiline" | "autoFocus" | "maxLength" | "returnKeyType"
> {
  caption: string;
  /** For a search field, whose placeholder says it all. */
  captionHidden?: boolean;
  value: string;
  keypad?: keyof typeof KEYPADS;
  unit?: string;
  hint?: string;
  error?: string | null;
  /** At the right end of the rule, such as a clear button. */
  trailing?: ReactNode;
  onChange(text: string): void;
  onLeave?(): void;
  onSubmit?(): void;
}

export function Field(props: FieldProps): ReactElement {
  const {
    caption,
    captionHidden,
    keypad = "plain",
    unit,
    hint,
    error,
    trailing,
    onChange,
    onLeave,
    onSubmit,
    ...input
  } = props;
  const palette = usePalette();
  const keyboardAppearance = usePaletteName() === "light" ? "light" : "dark";
  return (
    <View style={styles.field}>
      {captionHidden ? null : <Type size="caption">{caption}</Type>}
      <View style={[styles.rule, { borderColor: error ? palette.bad : palette.ink }]}>
        <TextInput
          aria-label={spoken(unit ? `${caption}, ${unit}` : caption)}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          maxLength={input.multiline ? 4000 : 200}
          {...KEYPADS[keypad]}
          {...input}
          keyboardAppearance={keyboardAppearance}
          placeholderTextColor={palette.muted}
          selectionColor={palette.muted}
          cursorColor={palette.ink}
          onChangeText={onChange}
          onBlur={onLeave}
          onSubmitEditing={onSubmit}
          style={[styles.input, { color: palette.ink }]}
        />
        {unit ? (
          <Type tone="muted" style={styles.unit}>
            {unit}
          </Type>
        ) : null}
        {trailing}
      </View>
      {error ? (
        <Type size="caption" tone="bad" role="alert">
          {error}
        </Type>
      ) : null}
      {hint && !error ? (
        <Type size="caption" tone="muted">
          {hint}
        </Type>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: SPACE.small },
  rule: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.small,
    borderBottomWidth: RULE_WIDTH,
    marginBottom: SPACE.tight,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET,
    padding: 0,
    fontFamily: FONT_FAMILY,
    fontSize: TYPE_STYLES.entry.fontSize,
  },
  unit: { flexShrink: 0 },
});
