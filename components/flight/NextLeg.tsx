import type { ReactElement } from "react";
import { Note } from "@/components/ui/Message";
import { Row } from "@/components/ui/Row";
import { TextAction } from "@/components/ui/TextAction";
import { Type } from "@/components/ui/Type";
import type { Leg } from "@/engine/core/assessment";
import { directionText, durationText, numberText } from "@/engine/core/wording";
import { showLeg } from "@/hooks/pilot/useFlightTimer";
import { joinReadings } from "@/utils/unitText";

/** The app does not follow the aircraft, so the pilot steps through the legs. */
export function NextLeg({ legs, index }: { legs: Leg[]; index: number }): ReactElement {
  const leg = legs[index]!;
  return (
    <>
      <Type size="figure">{`${leg.to} ${directionText(leg.magneticHeadingDeg)}`}</Type>
      <Type size="action">
        {joinReadings(
          `${numberText(leg.distanceNm)} NM`,
          durationText(leg.eteMin),
          `${numberText(leg.cruiseAltFt)} ft`,
        )}
      </Type>
      {leg.eteMin === null ? (
        <Note tone="bad" text="The wind makes this leg unflyable." />
      ) : (
        <Note
          text={`Planned magnetic heading from ${leg.from}${leg.windSource === "none" ? ", in still air" : ""}`}
        />
      )}
      {legs.length > 1 ? (
        <Row>
          <TextAction
            title="Previous"
            label="Previous Leg"
            disabled={index === 0}
            onPress={() => showLeg(index - 1)}
          />
          <TextAction
            title="Next"
            label="Next Leg"
            disabled={index === legs.length - 1}
            onPress={() => showLeg(index + 1)}
          />
        </Row>
      ) : null}
    </>
  );
}
