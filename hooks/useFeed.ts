import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { Feed } from "@/engine/core/feed";
import { connection, sourceName } from "@/services/backend/connection";
import type { FeedQuery } from "@/services/backend/request";
import { heldFeeds, PENDING_FEED, refreshIfDue } from "@/stores/feeds";

const CHECK_EVERY_MS = 2_000;

/** The cached copies at once, then fresh ones for as long as the screen is in view. */
export function useFeeds<T>(queries: FeedQuery<T>[]): Feed<T>[] {
  const paths = queries.map(({ path }) => path).join();
  const source = useStore(connection, (state) => sourceName(state) + state.address);
  const navigation = useNavigation();
  const refreshThoseDue = useEffectEvent(() => {
    if (navigation.isFocused() && AppState.currentState !== "background") queries.forEach(refreshIfDue);
  });

  // Focus is listened for and not rendered, so that leaving a screen does not draw it again.
  useEffect(() => {
    if (!paths) return;
    refreshThoseDue();
    const timer = setInterval(refreshThoseDue, CHECK_EVERY_MS);
    const stopListening = navigation.addListener("focus", () => refreshThoseDue());
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [navigation, paths, source]);

  return useStore(
    heldFeeds,
    useShallow((feeds) => queries.map(({ path }) => (feeds.get(path) ?? PENDING_FEED) as Feed<T>)),
  );
}

/** With no query, the feed stays pending. */
export function useFeed<T>(query: FeedQuery<T> | null): Feed<T> {
  return useFeeds(query ? [query] : [])[0] ?? PENDING_FEED;
}
