import { router } from "expo-router";
import type { MapArea, MapLine } from "@/components/map/shapes";
import { positionAlong } from "@/engine/core/geometry";
import type { StormMotion } from "@/engine/core/storms";
import type { RadarItem, RadarOverlay } from "@/hooks/weather/useRadar";
import type { Tone } from "@/theme/palettes";

/** The weather service's alerts are solid lines, and the aviation and forecast products are dashed. */
export const OVERLAYS: Record<RadarOverlay, { title: string; tone: Tone; dashed: boolean }> = {
  warning: { title: "Warnings", tone: "bad", dashed: false },
  watch: { title: "Watches", tone: "caution", dashed: false },
  SIGMET: { title: "SIGMETs", tone: "bad", dashed: true },
  AIRMET: { title: "AIRMETs", tone: "caution", dashed: true },
  MCD: { title: "Discussions", tone: "ink", dashed: true },
  outlook: { title: "Outlooks", tone: "muted", dashed: true },
};

export function openAdvisory(id: string): void {
  router.push({ pathname: "/weather/advisory/[id]", params: { id } });
}

/** In drawing order, so that the most urgent lie on top. */
export function toAreas(items: readonly RadarItem[]): MapArea[] {
  return [...items].reverse().flatMap(({ id, kind, rings, roughRings }) =>
    [...rings, ...roughRings].map((polygon, index) => ({
      id: `${id} ${index}`,
      polygon,
      tone: OVERLAYS[kind].tone,
      dashed: OVERLAYS[kind].dashed || index >= rings.length,
      urgent: kind === "warning",
      onPress: () => openAdvisory(id),
    })),
  );
}

export function toArrows(motions: readonly StormMotion[]): MapLine[] {
  return motions.flatMap((storm, index) =>
    storm.towardDeg === null || !storm.speedKt
      ? []
      : {
          id: String(index),
          points: [storm, positionAlong(storm, storm.towardDeg, storm.speedKt)],
          tone: "ink",
          arrow: true,
        },
  );
}
