import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Rect, Text as SvgText } from "react-native-svg";
import type { FieldPoint, RunwayOutline } from "@/engine/airports/runwayLayout";
import type { RunwayEnd } from "@/engine/core/airports";
import { RADIANS_PER_DEGREE } from "@/engine/core/angles";
import { FONT_FAMILY, RULE_WIDTH, TYPE_SIZES } from "@/theme/sizes";
import { usePalette } from "@/theme/usePalette";

const HALF_SIDE = 165;
/** The runways stay inside this circle. Their numbers and the wind arrow take the ring outside it. */
const FIELD_RADIUS = 112;
const LABEL_GAP = 14;
const LABEL_SIZE = { width: 26, height: 13 };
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

interface StripProps extends Marks {
  ends: RunwayEnd[];
  from: Point;
  to: Point;
}

function Strip({ ends, from, to, width, favored, closedEnds }: StripProps & { width: number }): ReactElement {
  const { ink, good, bad } = usePalette();
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const angleDeg = Math.atan2(to.y - from.y, to.x - from.x) / RADIANS_PER_DEGREE;
  const isFavored = favored !== null && ends.includes(favored);
  const color = ends.every((end) => closedEnds.includes(end)) ? bad : isFavored ? good : ink;
  return (
    <G transform={`translate(${from.x} ${from.y}) rotate(${angleDeg})`} stroke={color}>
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
            stroke={bad}
            strokeWidth={2}
            transform={`translate(${length * (index ? 0.8 : 0.2)} 0)`}
          />
        ) : null,
      )}
    </G>
  );
}

/** Each number lies beyond its threshold, and further out where a parallel runway's is in the way. */
function placeNumbers(strips: StripProps[]): (Point & { end: RunwayEnd })[] {
  const placed: (Point & { end: RunwayEnd })[] = [];
  const isTaken = ({ x, y }: Point): boolean =>
    placed.some(
      (other) => Math.abs(other.x - x) < LABEL_SIZE.width && Math.abs(other.y - y) < LABEL_SIZE.height,
    );
  for (const { ends, from, to } of strips) {
    ends.forEach((end, index) => {
      const spots = [1, 2, 3].map((gaps) => {
        const beyond = (gaps * LABEL_GAP) / Math.hypot(to.x - from.x, to.y - from.y);
        const share = index ? 1 + beyond : -beyond;
        return { end, x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
      });
      placed.push(spots.find((spot) => !isTaken(spot)) ?? spots[0]!);
    });
  }
  return placed;
}

/** Each on a patch of background, since it may fall on another runway. */
function EndNumbers({ strips, favored, closedEnds }: Marks & { strips: StripProps[] }): ReactElement[] {
  const { ink, good, bad, background } = usePalette();
  return placeNumbers(strips).map(({ end, x, y }, index) => (
    <G key={index} transform={`translate(${x} ${y})`}>
      <Circle r={LETTERING.fontSize * 0.55} fill={background} />
      <SvgText
        {...LETTERING}
        y={LETTERING.fontSize / 3}
        fill={closedEnds.includes(end) ? bad : end === favored ? good : ink}
        textDecoration={end === favored ? "underline" : "none"}
      >
        {end.id}
      </SvgText>
    </G>
  ));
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
  const strips = outlines.map(({ runway, thresholds }) => ({
    ...marks,
    ends: runway.ends,
    from: place(thresholds[0]),
    to: place(thresholds[1]),
  }));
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
        {strips.map((strip, index) => (
          <Strip key={index} {...strip} width={strips.length > 3 ? 4 : 8} />
        ))}
        <EndNumbers strips={strips} {...marks} />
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
