import type { ReactElement } from "react";
import { Headline } from "@/components/ui/Headline";
import { Reading } from "@/components/ui/Reading";
import { Row } from "@/components/ui/Row";
import type { AirColumn } from "@/engine/core/models";
import { numberText } from "@/engine/core/wording";
import { useNow } from "@/hooks/useNow";
import { zuluDayText } from "@/utils/weather/hazardText";
import { ModelRunNote } from "./ModelRunNote";

/** The model's terrain is smoothed, so a level this near it is the ground. */
const NEAR_GROUND_FT = 200;
const LATER_TIMES = 3;

export function FreezingLevel({ column: { times, groundFt, runAt } }: { column: AirColumn }): ReactElement {
  const nowMs = useNow();
  const heightText = (heightFt: number): string =>
    heightFt <= groundFt + NEAR_GROUND_FT ? "Surface" : `${numberText(heightFt)} ft`;
  const [present, ...later] = times;
  const frozenBelow = present!.levels.some(
    ({ heightFt, tempC }) => tempC < -1 && heightFt > groundFt && heightFt < present!.freezingLevelFt - 500,
  );
  return (
    <>
      <Headline
        size="figure"
        value={heightText(present!.freezingLevelFt)}
        lines={[
          `Freezing level at ${zuluDayText(present!.time, nowMs)}`,
          frozenBelow && "A lower layer is also below freezing.",
        ]}
      />
      <Row>
        {later.slice(0, LATER_TIMES).map(({ time, freezingLevelFt }) => (
          <Reading
            key={time}
            size="body"
            caption={zuluDayText(time, nowMs)}
            value={heightText(freezingLevelFt)}
          />
        ))}
      </Row>
      <ModelRunNote model="GFS" runAt={runAt} text="Heights are above sea level." />
    </>
  );
}
