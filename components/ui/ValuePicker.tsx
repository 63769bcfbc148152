import { Picker } from "@react-native-picker/picker";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { FONT_FAMILY, MIN_TARGET, SPACE } from "@/theme/sizes";
import { TYPE_STYLES } from "@/theme/typeStyles";
import { usePalette } from "@/theme/usePalette";
import { Choices, type Choice } from "./Choices";
import { Type } from "./Type";

interface ValuePickerProps<Value> {
  caption: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** The platform's own picker, in the app's colors. */
export function ValuePicker<Value extends string | number>({
  caption,
  options,
  value,
  onChange,
}: ValuePickerProps<Value>): ReactElement {
  const { ink, background } = usePalette();
  const colors = { color: ink, backgroundColor: background };
  if (Platform.isTV) return <Choices caption={caption} options={options} value={value} onChange={onChange} />;
  return (
    <View style={styles.block}>
      <Type size="caption">{caption}</Type>
      <Picker
        aria-label={caption}
        accessibilityLabel={caption}
        mode="dropdown"
        selectedValue={value}
        // On the web the value comes back as text, so the index is what is trusted.
        onValueChange={(_, index) => onChange(options[index]!.value)}
        dropdownIconColor={ink}
        style={[styles.picker, colors]}
        itemStyle={[styles.picker, colors]}
      >
        {options.map((option) => (
          <Picker.Item
            key={option.value}
            label={option.title}
            value={option.value}
            color={ink}
            style={colors}
          />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: SPACE.small },
  picker: {
    minHeight: MIN_TARGET,
    borderWidth: 0,
    fontFamily: FONT_FAMILY,
    fontSize: TYPE_STYLES.action.fontSize,
  },
});
