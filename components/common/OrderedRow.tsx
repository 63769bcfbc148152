import type { ComponentProps, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ReorderButtons } from "@/components/ui/ReorderButtons";

interface OrderedRowProps extends ComponentProps<typeof ReorderButtons> {
  trailing?: ReactNode;
  children: ReactNode;
}

/** A row with the chevrons that move it. */
export function OrderedRow({ children, trailing, ...buttons }: OrderedRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      <ReorderButtons {...buttons} />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: { flex: 1 },
});
