import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Polygon, Text as SvgText } from "react-native-svg";
import { Note } from "@/components/ui/Message";
import type { AircraftProfile } from "@/engine/core/aircraft";
import { numberText } from "@/engine/core/wording";
import type { Balance } from "@/engine/performance/balance";
import { FONT_FAMILY, RULE_WIDTH, SPACE, TYPE_SIZES } from "@/theme/sizes";
import { usePalette } from "@/theme/usePalette";
import { balancePointText } from "@/utils/trips/aircraftText";
import { spoken } from "@/utils/speech";

const HEIGHT = 220;
const INSET = { left: 46, right: 16, top: 22, bottom: 40 };
const DOT_RADIUS = 5;

interface EnvelopeChartProps {
  aircraft: AircraftProfile;
  takeoff: Balance;
  landing: Balance;
}

function scale(values: number[], from: number, to: number): (value: number) => number {
  const low = Math.min(...values);
  const span = Math.max(...values) - low || 1;
  return (value) => from + ((value - low) / span) * (to - from);
}

function summaryOf(name: string, point: Balance): string {
  const inside = point.limits && !point.problems.some(({ kind }) => kind !== "station");
  return `${name}, ${balancePointText(point)}, is ${inside ? "inside" : "outside"} the envelope.`;
}

/** Weight over CG. The profile must have an envelope. */
export function EnvelopeChart({ aircraft, takeoff, landing }: EnvelopeChartProps): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(330);
  const lines = [...aircraft.envelope].sort((a, b) => a.weightLb - b.weightLb);
  const [lightest, heaviest] = [lines[0]!, lines.at(-1)!];
  // The lightest line's limits hold below it too.
  const floorLb = Math.min(lightest.weightLb, aircraft.emptyWeightLb ?? Infinity);
  const outline = [{ ...lightest, weightLb: floorLb }, ...lines];
  const topLb = Math.min(heaviest.weightLb, aircraft.maxGrossLb ?? Infinity);
  const arms = outline.flatMap(({ fwdCgIn, aftCgIn }) => [fwdCgIn, aftCgIn]);
  const x = scale([...arms, takeoff.cgIn, landing.cgIn], INSET.left + SPACE.small, width - INSET.right);
  const y = scale([floorLb, heaviest.weightLb, takeoff.weightLb], HEIGHT - INSET.bottom, INSET.top);
  const corners = [
    ...outline.map((line) => `${x(line.fwdCgIn)},${y(line.weightLb)}`),
    ...outline.map((line) => `${x(line.aftCgIn)},${y(line.weightLb)}`).reverse(),
  ];
  const summary = `${summaryOf("Takeoff", takeoff)} ${summaryOf("Landing", landing)}`;

  const label = (
    text: string,
    atX: number,
    atY: number,
    anchor: "start" | "middle" | "end",
    fill = palette.muted,
  ): ReactElement => (
    <SvgText
      x={atX}
      y={atY}
      textAnchor={anchor}
      fill={fill}
      fontFamily={FONT_FAMILY}
      fontSize={TYPE_SIZES.caption.fontSize}
    >
      {text}
    </SvgText>
  );

  function mark(name: string, point: Balance, labelDrop: number): ReactElement {
    const color = point.withinLimits ? palette.ink : palette.bad;
    const [atX, atY] = [x(point.cgIn), y(point.weightLb)];
    const onLeft = atX > width * 0.7;
    const fill = point === takeoff ? color : palette.background;
    return (
      <>
        <Circle
          testID={`${name} point`}
          cx={atX}
          cy={atY}
          r={DOT_RADIUS}
          fill={fill}
          stroke={color}
          strokeWidth={2}
        />
        {label(name, atX + (onLeft ? -12 : 12), atY + labelDrop, onLeft ? "end" : "start", color)}
      </>
    );
  }

  return (
    <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View accessible role="img" aria-label={spoken(`Envelope chart. ${summary}`)}>
        <Svg width="100%" height={HEIGHT}>
          <Polygon points={corners.join(" ")} fill="none" stroke={palette.ink} strokeWidth={RULE_WIDTH} />
          <Line
            x1={INSET.left}
            x2={width - INSET.right}
            y1={y(topLb)}
            y2={y(topLb)}
            stroke={palette.muted}
            strokeDasharray="2 4"
          />
          {label(numberText(topLb), INSET.left - SPACE.tight, y(topLb) + SPACE.tight, "end")}
          {label(numberText(floorLb), INSET.left - SPACE.tight, y(floorLb) + SPACE.tight, "end")}
          {label(numberText(lightest.fwdCgIn, 1), x(lightest.fwdCgIn), y(floorLb) + 18, "middle")}
          {label(numberText(lightest.aftCgIn, 1), x(lightest.aftCgIn), y(floorLb) + 18, "middle")}
          {label("Weight (lb) over CG (in)", (INSET.left + width) / 2, HEIGHT - SPACE.tight, "middle")}
          <Line
            x1={x(takeoff.cgIn)}
            y1={y(takeoff.weightLb)}
            x2={x(landing.cgIn)}
            y2={y(landing.weightLb)}
            stroke={palette.muted}
          />
          {mark("Landing", landing, 14)}
          {mark("Takeoff", takeoff, -4)}
        </Svg>
      </View>
      <Note text={summary} />
    </View>
  );
}

const styles = StyleSheet.create({ chart: { paddingTop: SPACE.small } });
