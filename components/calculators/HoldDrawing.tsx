import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Text as SvgText } from "react-native-svg";
import type { Hold, HoldEntry } from "@/engine/navigation/holding";
import { FONT_FAMILY, TYPE_SIZES } from "@/theme/sizes";
import { usePalette } from "@/theme/usePalette";

// Drawn for right turns and an inbound course of 360°, with the fix at the origin, then mirrored and turned.
const RACETRACK = "M0 84V0a27 27 0 0 1 54 0V84a27 27 0 0 1 -54 0";
const INBOUND_ARROW = "M-5 50L0 40L5 50";
const SECTOR_LINES = "M0 0V-120M-113 -41L113 41";
const ENTRIES: Record<HoldEntry, { path: string; arrow: string }> = {
  direct: { path: "M0 0a27 27 0 0 1 54 0V84a27 27 0 0 1 -54 0V0", arrow: "translate(54 50) rotate(180)" },
  teardrop: { path: "M0 0L42 73A22.5 22.5 0 1 1 0 84V0", arrow: "translate(25 43) rotate(150)" },
  parallel: { path: "M0 0Q-9 8 -9 24V72A25 25 0 1 0 38 60L0 0", arrow: "translate(-9 64) rotate(180)" },
};
const ARROWHEAD = "M-6 11L0 0L6 11";

interface HoldDrawingProps {
  hold: Hold;
  headingDeg: number;
  entry: HoldEntry;
  summary: string;
}

/** North is up. The hold is a thin line, and the arrival and the entry a heavy one. */
export function HoldDrawing({ hold, headingDeg, entry, summary }: HoldDrawingProps): ReactElement {
  const { ink, muted } = usePalette();
  return (
    <View accessible role="img" aria-label={summary} style={styles.drawing}>
      <Svg width="100%" height="100%" viewBox="-145 -145 290 290">
        <SvgText
          y={-130}
          fill={muted}
          textAnchor="middle"
          fontFamily={FONT_FAMILY}
          fontSize={TYPE_SIZES.caption.fontSize}
        >
          N
        </SvgText>
        <G fill="none" stroke={ink} strokeWidth={2.5}>
          <G transform={`rotate(${hold.inboundCourseDeg}) scale(${hold.turns === "right" ? 1 : -1} 1)`}>
            <Path d={SECTOR_LINES} stroke={muted} strokeWidth={1} strokeDasharray="2 5" />
            <Path d={RACETRACK + INBOUND_ARROW} stroke={muted} strokeWidth={1} />
            <Path d={ENTRIES[entry].path} />
            <Path d={ARROWHEAD} transform={ENTRIES[entry].arrow} />
          </G>
          <G transform={`rotate(${headingDeg})`}>
            <Path d="M0 125V0" strokeDasharray="7 5" />
            <Path d={ARROWHEAD} transform="translate(0 105)" />
          </G>
        </G>
        <Circle r={5} fill={ink} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { width: "100%", maxWidth: 290, aspectRatio: 1, alignSelf: "center" },
});
