import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/ListRow";
import type { Pirep } from "@/engine/core/reports";
import { ageText, numberText } from "@/engine/core/wording";
import type { Near } from "@/engine/weather/nearby";
import { intensityRank } from "@/engine/weather/pirep";
import { useNow } from "@/hooks/useNow";
import { offsetText, pirepTitle } from "@/utils/weather/hazardText";
import { joinReadings } from "@/utils/unitText";

export function PirepRow({ pirep }: { pirep: Near<Pirep> }): ReactElement {
  const nowMs = useNow();
  const { urgent, intensity, altitudeFt, aircraftType, observedAt, raw } = pirep;
  const notable = intensityRank(intensity) >= intensityRank("MOD");
  return (
    <ListRow
      title={`${urgent ? "Urgent: " : ""}${pirepTitle(pirep)}`}
      tone={urgent ? "bad" : notable ? "caution" : "ink"}
      readings={[
        joinReadings(
          offsetText(pirep),
          altitudeFt === null ? "Altitude unknown" : `${numberText(altitudeFt)} ft`,
          aircraftType,
          ageText(Date.parse(observedAt), nowMs),
        ),
        raw,
      ]}
    />
  );
}
