import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "./Icon";

interface ReorderButtonsProps {
  /** What is being moved, for the screen reader. */
  name: string;
  index: number;
  count: number;
  onMove(toIndex: number): void;
}

export function ReorderButtons({ name, index, count, onMove }: ReorderButtonsProps): ReactElement {
  return (
    <View style={styles.pair}>
      <IconButton
        name="keyboard-arrow-down"
        size="row"
        label={`Move ${name} down`}
        disabled={index === count - 1}
        onPress={() => onMove(index + 1)}
      />
      <IconButton
        name="keyboard-arrow-up"
        size="row"
        label={`Move ${name} up`}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: "row" } });
