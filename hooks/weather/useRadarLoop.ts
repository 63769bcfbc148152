import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import type { IsoTime } from "@/engine/core/time";

const FRAME_MS = 450;
/** The loop rests on the newest frame, so that it reads as "now". */
const NEWEST_FRAME_MS = 1_800;

export interface RadarLoop {
  /** Undefined without frames. */
  time: IsoTime | undefined;
  playing: boolean;
  setPlaying(playing: boolean): void;
  /** Pauses, and moves by so many frames. */
  step(count: number): void;
}

/** Starts on the newest frame, and plays by itself unless motion is reduced. It waits while `loading`. */
export function useRadarLoop(frames: readonly IsoTime[], loading: boolean): RadarLoop {
  const focused = useIsFocused();
  const [playing, setPlaying] = useState(false);
  // Null follows the newest frame, also when a newer one arrives during a pause.
  const [chosen, setChosen] = useState<IsoTime | null>(null);
  const index = chosen && frames.includes(chosen) ? frames.indexOf(chosen) : frames.length - 1;
  const frameAfter = (count: number): IsoTime | null =>
    frames.slice(0, -1)[(index + count + frames.length) % frames.length] ?? null;
  const next = frameAfter(1);
  const holdMs = index === frames.length - 1 ? NEWEST_FRAME_MS : FRAME_MS;

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => setPlaying(!reduced));
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", (reduced) => {
      if (reduced) setPlaying(false);
    });
    return () => subscription?.remove();
  }, []);

  useEffect(() => {
    if (!playing || loading || !focused) return;
    const timer = setTimeout(() => setChosen(next), holdMs);
    return () => clearTimeout(timer);
  }, [focused, holdMs, loading, next, playing]);

  return {
    time: frames[index],
    playing,
    setPlaying,
    step(count) {
      setPlaying(false);
      setChosen(frameAfter(count));
    },
  };
}
