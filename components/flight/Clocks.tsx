import type { ReactElement } from "react";
import { View } from "react-native";
import { Type } from "@/components/ui/Type";
import { zuluText } from "@/engine/core/wording";
import { elapsedMs, useDeviceClock } from "@/hooks/useFlightTimer";
import { useNow } from "@/hooks/useNow";
import type { FlightTimer } from "@/schemas/records/logbook";
import type { Tone } from "@/theme/palettes";
import { stopwatchText } from "@/utils/logbookText";
import { spoken } from "@/utils/speech";

/** Not a `Headline`, whose every change a screen reader would announce. */
function Clock({ caption, time, tone }: { caption: string; time: string; tone?: Tone }): ReactElement {
  return (
    <View accessible role="timer" aria-label={spoken(`${caption}: ${time}`)}>
      <Type size="caption">{caption}</Type>
      <Type size="headline" tone={tone} tabular>
        {time}
      </Type>
    </View>
  );
}

export function Clocks({ timer }: { timer: FlightTimer }): ReactElement {
  const flownMs = elapsedMs(timer, useDeviceClock(1000));
  return (
    <>
      <Clock caption="Time" time={zuluText(useNow())} />
      <Clock
        caption={timer.stoppedAt ? "Flight Timer, Stopped" : "Flight Timer"}
        time={stopwatchText(flownMs)}
        tone={timer.startedAt ? "ink" : "muted"}
      />
    </>
  );
}
