import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path, Rect, Text as SvgText } from "react-native-svg";
import type { FieldPoint, RunwayOutline } from "@/engine/airports/runwayLayout";
import type { RunwayEnd } from "@/engine/core/airports";
import { RADIANS_PER_DEGREE } from "@/engine/core/angles";
import { FONT_FAMILY, RULE_WIDTH, TYPE_SIZES } from "@/theme/sizes";
import { usePalette } from "@/theme/usePalette";

const HALF_SIDE = 165;
/** The runways stay inside this circle. Their numbers and the wind arrow take the ring outside it. */
const FIELD_RADIUS = 112;
const LABEL_GAP = 14;
const CLOSED_MARK = "M-7 -7L7 7M7 -7L-7 7";
const WIND_ARROW = `M0 ${-HALF_SIDE + 2}v26m-7 -9l7 9l7 -9`;
const NORTH_MARK = `M${-HALF_SIDE + 8} ${-HALF_SIDE + 20}v-18m-4 6l4 -6l4 6`;
const LETTERING = {
  fontFamily: FONT_FAMILY,
  fontSize: TYPE_SIZES.caption.fontSize,
  textAnchor: "middle",
} as const;

type Point = { x: number; y: number };

function fitted(outlines: RunwayOutline[]): (point: FieldPoint) => Point {
  const points = outlines.flatMap(({ thresholds }) => thresholds);
  const middleOf = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  const eastFt = middleOf(points.map((point) => point.eastFt));
  const northFt = middleOf(points.map((point) => point.northFt));
  const scale =
    FIELD_RADIUS /
    Math.max(...points.map((each) => Math.hypot(each.eastFt - eastFt, each.northFt - northFt)));
  return (point) => ({ x: (point.eastFt - eastFt) * scale, y: (northFt - point.northFt) * scale });
}

interface Marks {
  favored: RunwayEnd | null;
  closedEnds: RunwayEnd[];
}

function Strip({
  ends,
  from,
  to,
  width,
  favored,
  closedEnds,
}: Marks & { ends: RunwayEnd[]; from: Point; to: Point; width: number }): ReactElement {
  const palette = usePalette();
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const angle = Math.atan2(to.y - from.y, to.x - from.x);
  const colorOf = (end: RunwayEnd): string =>
    palette[closedEnds.includes(end) ? "bad" : end === favored ? "good" : "ink"];
  const isFavored = favored !== null && ends.includes(favored);
  const color = ends.every((end) => closedEnds.includes(end))
    ? palette.bad
    : isFavored
      ? palette.good
      : palette.ink;
  return (
    <>
      <G transform={`translate(${from.x} ${from.y}) rotate(${angle / RADIANS_PER_DEGREE})`} stroke={color}>
        <Rect
          y={-width / 2}
          width={length}
          height={width}
          fill={isFavored ? color : "none"}
          strokeWidth={RULE_WIDTH}
        />
        {ends.map((end, index) =>
          closedEnds.includes(end) ? (
            <Path
              key={end.id}
              d={CLOSED_MARK}
              stroke={palette.bad}
              strokeWidth={2}
              transform={`translate(${length * (index ? 0.85 : 0.15)} 0)`}
            />
          ) : null,
        )}
      </G>
      {ends.map((end, index) => {
        const along = index ? length + LABEL_GAP : -LABEL_GAP;
        return (
          <SvgText
            key={end.id}
            {...LETTERING}
            x={from.x + Math.cos(angle) * along}
            y={from.y + Math.sin(angle) * along + LETTERING.fontSize / 3}
            fill={colorOf(end)}
            textDecoration={end === favored ? "underline" : "none"}
          >
            {end.id}
          </SvgText>
        );
      })}
    </>
  );
}

interface RunwayDrawingProps extends Marks {
  outlines: RunwayOutline[];
  windFromDeg: number | null;
  summary: string;
}

/** True north is up. The favored runway is filled, a closed end is crossed, and the arrow flies with the wind. */
export function RunwayDrawing({
  outlines,
  windFromDeg,
  summary,
  ...marks
}: RunwayDrawingProps): ReactElement {
  const { ink, muted } = usePalette();
  const place = fitted(outlines);
  return (
    <View accessible role="img" aria-label={summary} style={styles.square}>
      <Svg
        width="100%"
        height="100%"
        viewBox={[-HALF_SIDE, -HALF_SIDE, 2 * HALF_SIDE, 2 * HALF_SIDE].join(" ")}
      >
        <Path d={NORTH_MARK} stroke={muted} fill="none" />
        <SvgText {...LETTERING} x={-HALF_SIDE + 8} y={-HALF_SIDE + 35} fill={muted}>
          N
        </SvgText>
        {outlines.map(({ runway, thresholds }) => (
          <Strip
            key={runway.id}
            {...marks}
            ends={runway.ends}
            from={place(thresholds[0])}
            to={place(thresholds[1])}
            width={outlines.length > 3 ? 4 : 8}
          />
        ))}
        {windFromDeg === null ? null : (
          <Path
            d={WIND_ARROW}
            transform={`rotate(${windFromDeg})`}
            stroke={ink}
            strokeWidth={2.5}
            fill="none"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: "100%", maxWidth: 440, aspectRatio: 1, alignSelf: "center" },
});
