import * as v from "valibot";
import { FEED_FAILURES, type Feed } from "@/engine/core/feed";
import { isoTime } from "@/schemas/common";

export function feedOf<T>(data: v.GenericSchema<unknown, T>): v.GenericSchema<unknown, Feed<T>> {
  return v.pipe(
    v.object({
      data: v.nullable(data),
      fetchedAt: v.nullable(isoTime),
      failure: v.nullable(v.picklist(FEED_FAILURES)),
    }),
    v.check((feed) => (feed.data === null ? feed.failure : feed.fetchedAt) !== null),
  );
}
