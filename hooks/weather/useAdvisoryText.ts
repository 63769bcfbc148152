import { useStore } from "zustand";
import { AVIATION_KINDS, type AdvisoryList } from "@/engine/core/advisories";
import type { Feed } from "@/engine/core/feed";
import type { PushMessage } from "@/engine/core/storms";
import type { FeedQuery } from "@/services/backend/request";
import { getAlertText } from "@/services/backend/storms";
import { getAdvisories } from "@/services/backend/weather";
import { LOCAL_WARNING_ID, openedPush } from "@/stores/openedPush";
import { useFeeds } from "@/hooks/useFeed";

/** The storm feeds start their ids with their source. */
function queriesFor(id: string): FeedQuery<AdvisoryList>[] {
  if (id === LOCAL_WARNING_ID) return [];
  if (id.startsWith("nws-")) return [getAlertText(id)];
  if (id.startsWith("mcd-")) return [getAdvisories("MCD")];
  if (id.startsWith("outlook-")) return [getAdvisories("outlook")];
  return AVIATION_KINDS.map(getAdvisories);
}

/**
 * The advisory with this id, or the updates that replaced it. The list is empty only when every feed
 * that could hold it has just answered in full. `push` is the notification that led here, if one did.
 */
export function useAdvisoryText(id: string): {
  feed: Feed<AdvisoryList["advisories"]> | null;
  push: PushMessage | null;
} {
  const feeds = useFeeds(queriesFor(id));
  const push = useStore(openedPush, ({ message }) => (message?.id === id ? message : null));
  for (const feed of feeds) {
    const found =
      feed.data?.advisories.filter((advisory) => advisory.id === id || id.startsWith("nws-")) ?? [];
    if (found.length > 0) return { feed: { ...feed, data: found }, push };
  }
  const unsure = feeds.find(({ data, failure }) => !data || failure || data.unreadCount > 0);
  if (unsure)
    return {
      feed: { data: null, fetchedAt: null, failure: unsure.failure ?? (unsure.data && "unavailable") },
      push,
    };
  return { feed: feeds[0] ? { ...feeds[0], data: [] } : null, push };
}
