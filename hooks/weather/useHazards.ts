import { useMemo } from "react";
import { AVIATION_KINDS, type AdvisoryList } from "@/engine/core/advisories";
import { mapFeed, type Feed } from "@/engine/core/feed";
import type { Position } from "@/engine/core/geometry";
import type { Pirep } from "@/engine/core/reports";
import { courseBetween } from "@/engine/decision/route/course";
import { staysInLower48 } from "@/engine/decision/route/coverage";
import {
  advisoriesByDistance,
  NEARBY_ADVISORY_NM,
  withinRadius,
  type Near,
  type NearAdvisory,
} from "@/engine/weather/nearby";
import { getAdvisories, getPireps } from "@/services/backend/weather";
import { useFeed, useFeeds } from "@/hooks/useFeed";
import { useNow } from "@/hooks/useNow";

export const PIREP_RADIUS_NM = 150;
const ADVISORY_QUERIES = AVIATION_KINDS.map(getAdvisories);

export interface NearbyAdvisories {
  /** Within 100 NM of the polygon's edge, nearest first. Its length is the count to show. */
  nearby: NearAdvisory[];
  farther: NearAdvisory[];
  /** What the lists cannot vouch for, as sentences. With any, the count is "at least". */
  gaps: string[];
}

function gapsIn(lists: AdvisoryList[], place: Position, nowMs: number): string[] {
  const covered = staysInLower48({ course: courseBetween(place, place), fromStop: null, toStop: null });
  return [
    !covered && "Outside the lower 48 states, some advisories are not in this app.",
    lists.some(({ unreadCount }) => unreadCount > 0) && "Some advisories could not be read.",
    lists.some(({ coveredUntil }) => coveredUntil !== null && Date.parse(coveredUntil) < nowMs) &&
      "The AIRMETs held do not reach the present time.",
  ].filter((gap) => gap !== false);
}

/** Nearest first. With no place, the feed stays pending. */
export function useNearbyPireps(place: Position | null | undefined): Feed<Near<Pirep>[]> {
  const feed = useFeed(place ? getPireps(place.lat, place.lon, PIREP_RADIUS_NM) : null);
  return useMemo(
    () => mapFeed(feed, (pireps) => (place ? withinRadius(pireps, place, PIREP_RADIUS_NM) : [])),
    [feed, place],
  );
}

/** SIGMETs, CWAs and G-AIRMETs as one feed, which is as old as its oldest part. */
export function useNearbyAdvisories(place: Position | null | undefined): Feed<NearbyAdvisories> {
  const feeds = useFeeds(place ? ADVISORY_QUERIES : []);
  const nowMs = useNow();
  return useMemo(() => {
    const failure = feeds.find((feed) => feed.failure)?.failure ?? null;
    const lists = feeds.flatMap(({ data }) => data ?? []);
    if (!place || lists.length < ADVISORY_QUERIES.length) return { data: null, fetchedAt: null, failure };
    const all = advisoriesByDistance(
      lists.flatMap(({ advisories }) => advisories),
      place,
      nowMs,
    );
    return {
      data: {
        nearby: all.filter(({ distanceNm }) => distanceNm <= NEARBY_ADVISORY_NM),
        farther: all.filter(({ distanceNm }) => distanceNm > NEARBY_ADVISORY_NM),
        gaps: gapsIn(lists, place, nowMs),
      },
      fetchedAt: feeds.map(({ fetchedAt }) => fetchedAt!).sort()[0]!,
      failure,
    };
  }, [feeds, place, nowMs]);
}
