import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { positionAt, type MapWindow } from "@/components/map/camera";
import { MapView } from "@/components/map/MapView";
import type { MapContent } from "@/components/map/shapes";
import { IconButton } from "@/components/ui/Icon";
import { Note } from "@/components/ui/Message";
import { Type } from "@/components/ui/Type";
import { minutesSince } from "@/engine/core/time";
import { ageText, zuluText } from "@/engine/core/wording";
import { hasRadarCoverage, nearestRadarRegion } from "@/engine/weather/radar";
import { useNow } from "@/hooks/useNow";
import { useRadarFrames } from "@/hooks/weather/useRadar";
import { useRadarLoop } from "@/hooks/weather/useRadarLoop";
import { SPACE } from "@/theme/sizes";
import { feedProblemText } from "@/utils/feedText";
import { RadarLayer, type LoopState } from "./RadarLayer";

const NO_FRAMES: readonly string[] = [];
const OLD_LOOP_MIN = 15;
const HEIGHT_SHARE = 0.48;

interface RadarMapProps extends Omit<MapContent, "underlay" | "interactive"> {
  view: MapWindow | null;
  summary: string;
}

/** The map with its loop. Only this part is drawn again on each frame. */
export function RadarMap({ view, ...map }: RadarMapProps): ReactElement {
  const nowMs = useNow();
  const height = Math.max(240, Math.round(useWindowDimensions().height * HEIGHT_SHARE));
  const middle = view ? positionAt(view) : map.fit[0];
  const region = middle ? nearestRadarRegion(middle) : "conus";
  const feed = useRadarFrames(region);
  const frames = feed.data ?? NO_FRAMES;
  const [{ loading, shownFrame }, setLoopState] = useState<LoopState>({
    loading: true,
    shownFrame: "loading",
  });
  const { time, playing, setPlaying, step } = useRadarLoop(frames, loading);
  const newest = frames.at(-1);

  const problems = [
    feed.data === null && feed.failure && feedProblemText(feed, "the radar"),
    newest &&
      minutesSince(newest, nowMs) > OLD_LOOP_MIN &&
      `The radar is not updating. Its newest frame is from ${ageText(Date.parse(newest), nowMs)}.`,
    view && middle && !hasRadarCoverage(middle) && "There is no radar coverage here.",
  ];
  const frameState = { loading: "loading", failed: "failed to load", whole: null }[shownFrame];

  return (
    <View>
      {problems.map((problem) => (problem ? <Note key={problem} tone="caution" text={problem} /> : null))}
      <View style={styles.controls}>
        <View style={styles.time}>
          <Type size="row" tabular testID="radar-time">
            {time ? zuluText(Date.parse(time)) : feed.failure ? "No Radar" : "Loading…"}
          </Type>
          <Type size="caption" tabular tone={shownFrame === "failed" ? "caution" : "ink"}>
            {time ? (frameState ? `Frame ${frameState}` : ageText(Date.parse(time), nowMs)) : " "}
          </Type>
        </View>
        <IconButton
          name="skip-previous"
          size="row"
          label="Earlier Frame"
          disabled={!time}
          onPress={() => step(-1)}
        />
        <IconButton
          name={playing ? "pause" : "play-arrow"}
          size="row"
          label={playing ? "Pause" : "Play"}
          disabled={!time}
          onPress={() => setPlaying(!playing)}
        />
        <IconButton
          name="skip-next"
          size="row"
          label="Later Frame"
          disabled={!time}
          onPress={() => step(1)}
        />
      </View>
      <MapView
        {...map}
        interactive
        height={height}
        underlay={(window) => (
          <RadarLayer window={window} region={region} frames={frames} time={time} onState={setLoopState} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center", paddingBottom: SPACE.tight },
  time: { flex: 1 },
});
