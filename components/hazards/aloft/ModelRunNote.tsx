import type { ReactElement } from "react";
import { Note } from "@/components/ui/Message";
import { minutesSince, type IsoTime } from "@/engine/core/time";
import { useNow } from "@/hooks/useNow";
import { zuluDayText } from "@/utils/weather/hazardText";

const OLD_RUN_MIN = 12 * 60;

export function ModelRunNote({
  model,
  runAt,
  text,
}: {
  model: string;
  runAt: IsoTime;
  text: string;
}): ReactElement {
  const nowMs = useNow();
  const old = minutesSince(runAt, nowMs) > OLD_RUN_MIN;
  const run = `${model} model, run of ${zuluDayText(runAt, nowMs)}${old ? ", now out of date" : ""}.`;
  return <Note tone={old ? "caution" : "muted"} text={`${run} ${text}`} />;
}
