import type { ReactElement, ReactNode } from "react";
import { Message, Note } from "@/components/ui/Message";
import { TextAction } from "@/components/ui/TextAction";
import type { Feed } from "@/engine/core/feed";
import { useNow } from "@/hooks/useNow";
import { chooseSampleWeather, useWeatherSource } from "@/hooks/shell/useSettings";
import { feedAgeText, feedProblemText, isOldCopy } from "@/utils/feedText";

interface FeedStateProps<T> {
  feed: Feed<T>;
  /** As in "Could not check NOTAMs" or "Could not check the forecast". */
  what: string;
  children(data: T): ReactNode;
}

/** Draws a feed: loading, failed, or its data with its age. A failure never looks like an empty list. */
export function FeedState<T>({ feed, what, children }: FeedStateProps<T>): ReactElement {
  const nowMs = useNow();
  if (feed.data === null)
    return <Message text={feedProblemText(feed, what)} tone={feed.failure ? "caution" : "ink"} />;
  const oldCopy = isOldCopy(feed, nowMs);
  return (
    <>
      {oldCopy ? <Note tone="caution" text={feedAgeText(feed, nowMs)} /> : null}
      {children(feed.data)}
      {oldCopy ? null : <Note text={feedAgeText(feed, nowMs)} />}
    </>
  );
}

/** Put it once on a page, with the page's main feed. It shows when the live feeds cannot be reached. */
export function SampleOffer({ feed }: { feed: Feed<unknown> }): ReactElement | null {
  const { sample } = useWeatherSource();
  if (sample || feed.data !== null || (feed.failure !== "unavailable" && feed.failure !== "timeout"))
    return null;
  return (
    <TextAction
      size="row"
      title="Use Sample Weather"
      detail="Live weather cannot be reached. The sample is invented, for trying the app."
      onPress={() => chooseSampleWeather(true)}
    />
  );
}
