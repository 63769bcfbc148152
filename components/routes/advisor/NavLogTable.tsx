import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Type } from "@/components/ui/Type";
import type { Leg } from "@/engine/core/assessment";
import { SPACE } from "@/theme/sizes";
import { NAV_LOG_COLUMNS, navLogRows } from "@/utils/trips/navLogTable";
import { spoken } from "@/utils/speech";

export function NavLogTable({ legs }: { legs: readonly Leg[] }): ReactElement {
  return (
    <View>
      {navLogRows(legs).map(({ title, detail, cells }, rowIndex) => {
        const said = cells.flatMap((cell, index) =>
          cell ? [`${NAV_LOG_COLUMNS[index]!.name} ${cell}`] : [],
        );
        return (
          <View
            key={rowIndex}
            accessible
            role="group"
            aria-label={spoken([title, ...said, detail].join(". "))}
            style={styles.leg}
          >
            <Type size="row">{title}</Type>
            <View style={styles.cells}>
              {cells.map((cell, index) => (
                <View key={index} style={styles.cell}>
                  <Type size="caption" tone="muted">
                    {cell && NAV_LOG_COLUMNS[index]!.code}
                  </Type>
                  <Type>{cell}</Type>
                </View>
              ))}
            </View>
            <Type size="caption">{detail}</Type>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  leg: { paddingVertical: SPACE.small, gap: SPACE.hair },
  cells: { flexDirection: "row", flexWrap: "wrap" },
  cell: { minWidth: "14.2%", paddingRight: SPACE.tight },
});
