import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Note } from "@/components/ui/Message";
import { Type } from "@/components/ui/Type";
import { RULE_WIDTH, SPACE } from "@/theme/sizes";
import { usePalette } from "@/theme/usePalette";

interface LineChartProps {
  /** What the chart shows, in words. It is printed under the chart, and is all that a screen reader gets. */
  summary: string;
  /** In order of `x`. A null `y` leaves a gap. `barShare`, from 0 to 1, stands a bar on the axis. */
  points: { x: number; y: number | null; barShare?: number | null }[];
  /** The least span of the vertical axis, so that a small change does not look like a large one. */
  leastSpan: number;
  yText(y: number): string;
  /** Spread evenly from the first point to the last. */
  xLabels: string[];
}

const HEIGHT = 96;
const WIDTH = 1000;
const MARGIN = 9;
const BAR_HEIGHT = HEIGHT / 3;

export function LineChart({ summary, points, leastSpan, yText, xLabels }: LineChartProps): ReactElement {
  const { ink, background } = usePalette();
  const values = points.flatMap(({ y }) => y ?? []);
  if (values.length < 2) return <Note text={summary} />;

  const spare = Math.max(0, leastSpan - (Math.max(...values) - Math.min(...values))) / 2;
  const [low, high] = [Math.min(...values) - spare, Math.max(...values) + spare];
  const across = (x: number): number => (WIDTH * (x - points[0]!.x)) / (points.at(-1)!.x - points[0]!.x);
  const down = (y: number | null): number =>
    y === null ? HEIGHT : MARGIN + ((HEIGHT - 2 * MARGIN) * (high - y)) / (high - low);
  const corners = points.map(({ x, y }) => `${across(x).toFixed(1)} ${down(y).toFixed(1)}`);
  const line = points.map(({ y }, index) =>
    y === null ? "" : `${typeof points[index - 1]?.y === "number" ? "L" : "M"}${corners[index]}`,
  );
  const bars = points.map(({ x, barShare }) =>
    barShare ? `M${across(x)} ${HEIGHT}v${-barShare * BAR_HEIGHT}` : "",
  );
  const stroke = { fill: "none", stroke: ink, vectorEffect: "non-scaling-stroke" } as const;

  return (
    <View>
      <View aria-hidden style={styles.chart}>
        <View style={styles.yAxis}>
          <Type size="caption">{yText(high)}</Type>
          <Type size="caption">{yText(low)}</Type>
        </View>
        <View style={styles.plot}>
          <LinearGradient colors={[`${ink}30`, `${ink}00`]} style={[styles.area, { borderColor: ink }]}>
            <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
              {/* Covers the gradient above the line. */}
              <Path d={`M0 0L${corners.join("L")}L${WIDTH} 0Z`} fill={background} />
              <Path d={line.join("")} {...stroke} strokeWidth={1.5} strokeLinejoin="round" />
              <Path d={`M0 0${bars.join("")}`} {...stroke} strokeWidth={3} />
            </Svg>
          </LinearGradient>
          <View style={styles.xAxis}>
            {xLabels.map((label, index) => (
              <Type key={index} size="caption" tabular>
                {label}
              </Type>
            ))}
          </View>
        </View>
      </View>
      <Note text={summary} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: SPACE.small, paddingTop: SPACE.small },
  yAxis: { minHeight: HEIGHT, alignSelf: "flex-start", justifyContent: "space-between" },
  plot: { flex: 1 },
  area: { borderBottomWidth: RULE_WIDTH },
  xAxis: { flexDirection: "row", justifyContent: "space-between", paddingTop: SPACE.tight },
});
