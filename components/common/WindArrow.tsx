import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";

interface WindArrowProps extends Omit<ComponentProps<typeof Icon>, "name"> {
  /** Where the wind comes from. Null, for calm or variable, draws nothing. */
  fromDeg: number | null;
}

/** Points the way the wind blows, with north up. */
export function WindArrow({ fromDeg, ...icon }: WindArrowProps): ReactElement | null {
  if (fromDeg === null) return null;
  return (
    <View style={[styles.arrow, { transform: [{ rotate: `${fromDeg}deg` }] }]}>
      <Icon name="south" {...icon} />
    </View>
  );
}

const styles = StyleSheet.create({ arrow: { alignSelf: "center" } });
