import type { ReactElement } from "react";
import { View } from "react-native";
import type { TypeSize } from "@/theme/sizes";
import { Row } from "./Row";
import { TextAction } from "./TextAction";
import { Type } from "./Type";

export interface Choice<Value> {
  value: Value;
  title: string;
}

interface ChoicesProps<Value> {
  /** Shown over the options, unless they are tabs. */
  caption: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  tabs?: boolean;
  size?: TypeSize;
}

/** A few options or in-page tabs in a line, with the current one underlined. */
export function Choices<Value>({
  caption,
  options,
  value,
  onChange,
  tabs,
  size = "row",
}: ChoicesProps<Value>): ReactElement {
  return (
    <View>
      {tabs ? null : <Type size="caption">{caption}</Type>}
      <Row role={tabs ? "tablist" : "radiogroup"} aria-label={caption}>
        {options.map((option) => (
          <TextAction
            key={option.title}
            role={tabs ? "tab" : "radio"}
            title={option.title}
            size={size}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </View>
  );
}
