import { useMemo } from "react";
import { create } from "zustand";
import type { Advisory, AdvisoryKind } from "@/engine/core/advisories";
import type { Feed } from "@/engine/core/feed";
import type { LonLat, Position } from "@/engine/core/geometry";
import type { RadarRegion, StormMotion } from "@/engine/core/storms";
import type { IsoTime } from "@/engine/core/time";
import { joinSnapshots } from "@/engine/weather/nearby";
import { currentMotions } from "@/engine/weather/radar";
import { getMapAlerts, getRadarFrames, getStormTracks, getWarnedMotions } from "@/services/backend/storms";
import { getAdvisories } from "@/services/backend/weather";
import { feedAgeText, feedProblemText, isOldCopy } from "@/utils/feedText";
import { useFeed, useFeeds } from "@/hooks/useFeed";
import { useNow } from "@/hooks/useNow";

export { radarTileUrl } from "@/services/backend/storms";

export type RadarOverlay = Exclude<AdvisoryKind, "CWA">;

/** Anything with an outline on the radar. */
export interface RadarItem extends Pick<Advisory, "id" | "title" | "validFrom" | "validTo"> {
  kind: RadarOverlay;
  rings: LonLat[][];
  /** Boxes around its counties, in place of outlines that are missing. */
  roughRings: LonLat[][];
}

interface RadarChoices {
  shown: Record<RadarOverlay | "motion", boolean>;
  outlookDay: number;
}

const ADVISORY_NAMES = {
  SIGMET: "SIGMETs",
  MCD: "mesoscale discussions",
  AIRMET: "AIRMETs",
  outlook: "outlooks",
};
const ADVISORY_OVERLAYS = Object.keys(ADVISORY_NAMES) as (keyof typeof ADVISORY_NAMES)[];

/** Lasts until the app is closed, so that warnings are back on at every launch. */
export const useRadarChoices = create<RadarChoices>(() => ({
  shown: { warning: true, watch: true, SIGMET: true, MCD: true, AIRMET: false, outlook: false, motion: true },
  outlookDay: 1,
}));

export function showOnRadar(overlay: keyof RadarChoices["shown"], on: boolean): void {
  useRadarChoices.setState(({ shown }) => ({ shown: { ...shown, [overlay]: on } }));
}

export function chooseOutlookDay(outlookDay: number): void {
  useRadarChoices.setState({ outlookDay });
}

export function useRadarFrames(region: RadarRegion): Feed<IsoTime[]> {
  return useFeed(getRadarFrames(region));
}

/** Why what is drawn from this feed may not be all there is. */
function gapsOf(feed: Feed<object>, what: string, nowMs: number): string[] {
  if (feed.data === null) return [feedProblemText(feed, what)];
  if (isOldCopy(feed, nowMs)) return [`For ${what}: ${feedAgeText(feed, nowMs)}.`];
  return "unreadCount" in feed.data && feed.data.unreadCount
    ? [`Some ${what} could not be read or drawn.`]
    : [];
}

/** What is switched on and in force, most urgent kind first. With any gap, an empty list proves nothing. */
export function useRadarItems(): { items: RadarItem[]; gaps: string[] } {
  const { shown, outlookDay } = useRadarChoices();
  const nowMs = useNow();
  const kinds = useMemo(() => ADVISORY_OVERLAYS.filter((kind) => shown[kind]), [shown]);
  const advisoryFeeds = useFeeds(kinds.map(getAdvisories));
  const alertFeed = useFeed(shown.warning || shown.watch ? getMapAlerts() : null);

  return useMemo(() => {
    const alerts = (["warning", "watch"] as const).flatMap(
      (kind) => alertFeed.data?.alerts.filter((alert) => alert.kind === kind && shown[kind]) ?? [],
    );
    const advisories = kinds.flatMap((kind, index) => {
      const inForce = (advisoryFeeds[index]?.data?.advisories ?? []).filter(
        ({ id, hazard, validFrom, validTo }) => {
          if (Date.parse(validTo) <= nowMs) return false;
          if (kind === "outlook") return id.startsWith(`outlook-${outlookDay}-`);
          return hazard !== "freezing-level" && (kind !== "AIRMET" || Date.parse(validFrom) <= nowMs);
        },
      );
      return joinSnapshots(inForce.map((advisory) => ({ advisory }))).map(({ advisory, outlines }) => ({
        ...advisory,
        kind,
        rings: outlines,
        roughRings: [],
      }));
    });
    return {
      items: [...alerts.filter(({ validTo }) => Date.parse(validTo) > nowMs), ...advisories],
      gaps: [
        ...(shown.warning || shown.watch ? gapsOf(alertFeed, "warnings and watches", nowMs) : []),
        ...advisoryFeeds.flatMap((feed, index) => gapsOf(feed, ADVISORY_NAMES[kinds[index]!], nowMs)),
      ],
    };
  }, [advisoryFeeds, alertFeed, kinds, nowMs, outlookDay, shown]);
}

/** The cells that the radar near `middle` tracks, and every storm that has a warning. */
export function useStormMotions(middle: Position | null): { motions: StormMotion[]; gaps: string[] } {
  const wanted = useRadarChoices(({ shown }) => shown.motion);
  const nowMs = useNow();
  const tracked = useFeed(wanted && middle ? getStormTracks(middle) : null);
  const warned = useFeed(wanted ? getWarnedMotions() : null);
  return useMemo(
    () => ({
      motions: currentMotions(tracked.data ?? [], warned.data ?? [], nowMs),
      gaps: wanted && tracked.failure ? gapsOf(tracked, "storm motion", nowMs) : [],
    }),
    [nowMs, tracked, wanted, warned],
  );
}
