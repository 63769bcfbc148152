import type { ReactElement } from "react";
import { Note } from "@/components/ui/Message";
import { Reading } from "@/components/ui/Reading";
import { Column, Row } from "@/components/ui/Row";
import { numberText } from "@/engine/core/wording";
import type { Distances, OutsideTable } from "@/engine/performance/handbook";
import { useTemperatureField } from "./useTemperatureField";

interface DistanceCardProps {
  movement: "Takeoff" | "Landing";
  /** Null for an empty table, and undefined while a figure is lacking. */
  reading: Distances | OutsideTable | null | undefined;
  marginPercent?: number;
  runwayFt?: number;
}

function useOutsideText(): (reading: OutsideTable) => string {
  const { unit, toText } = useTemperatureField();
  return ({ outside, lowest, highest }) => {
    const [name, text, suffix] = (
      {
        weightLb: ["weight", numberText, "lb"],
        pressureAltitudeFt: ["pressure altitude", numberText, "ft"],
        tempC: ["temperature", toText, `°${unit}`],
      } as const
    )[outside];
    const span = lowest === highest ? `only ${text(lowest)}` : `${text(lowest)} to ${text(highest)}`;
    return `The ${name} is outside your table, which here covers ${span} ${suffix}. Add handbook lines, or type a less favorable figure that it covers.`;
  };
}

export function DistanceCard({
  movement,
  reading,
  marginPercent = 0,
  runwayFt,
}: DistanceCardProps): ReactElement {
  const outsideText = useOutsideText();
  const distances = reading && !("outside" in reading) ? reading : null;
  const withMargin = (distanceFt: number): number => Math.ceil(distanceFt * (1 + marginPercent / 100) - 1e-6);
  const feet = (distanceFt: number | undefined): string =>
    distanceFt ? `${numberText(withMargin(distanceFt))} ft` : numberText(null);
  const spareFt = distances && runwayFt ? runwayFt - withMargin(distances.over50FtFt) : null;
  const tooShort = spareFt !== null && spareFt < 0;
  return (
    <>
      <Row>
        <Column>
          <Reading caption={`${movement} Roll`} value={feet(distances?.groundRollFt)} />
        </Column>
        <Column>
          <Reading
            caption={`${movement} Over 50 ft`}
            value={feet(distances?.over50FtFt)}
            tone={tooShort ? "bad" : "ink"}
            detail={spareFt === null || tooShort ? undefined : `${numberText(spareFt)} ft to spare`}
          />
        </Column>
      </Row>
      {tooShort ? (
        <Note
          tone="bad"
          text={`The runway is ${numberText(-spareFt)} ft too short for this ${movement.toLowerCase()}.`}
        />
      ) : null}
      {reading === null ? (
        <Note
          tone="caution"
          text={`No ${movement.toLowerCase()} figures yet. Enter them under Handbook Figures.`}
        />
      ) : null}
      {reading && "outside" in reading ? <Note tone="caution" text={outsideText(reading)} /> : null}
    </>
  );
}
