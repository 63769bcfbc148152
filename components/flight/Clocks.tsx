import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { Type } from "@/components/ui/Type";
import { zuluText } from "@/engine/core/wording";
import { elapsedMs, useDeviceClock } from "@/hooks/pilot/useFlightTimer";
import { useNow } from "@/hooks/useNow";
import type { FlightTimer } from "@/schemas/records/logbook";
import type { Tone } from "@/theme/palettes";
import { SPACE } from "@/theme/sizes";
import { stopwatchText } from "@/utils/logbookText";
import { spoken } from "@/utils/speech";

const HEADLINE_DIGIT_WIDTH = 43;

/** Not a `Headline`, whose every change a screen reader would announce. */
function Clock({ caption, time, tone }: { caption: string; time: string; tone?: Tone }): ReactElement {
  const fits = time.length * HEADLINE_DIGIT_WIDTH <= useWindowDimensions().width - 2 * SPACE.gutter;
  return (
    <View accessible role="timer" aria-label={spoken(`${caption}: ${time}`)}>
      <Type size="caption">{caption}</Type>
      <Type size={fits ? "headline" : "figure"} tone={tone} tabular>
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
