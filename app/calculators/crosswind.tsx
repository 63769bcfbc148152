import { useState, type ReactElement } from "react";
import { Answer } from "@/components/calculators/Answer";
import { crosswindAnswer } from "@/components/calculators/crosswindAnswer";
import { fieldEnds, suggestedEnd } from "@/components/calculators/fieldRunways";
import { MetarSource, STALE_WARNING } from "@/components/calculators/MetarSource";
import { FieldPairs } from "@/components/common/FieldPairs";
import { Page } from "@/components/common/Page";
import { Choices } from "@/components/ui/Choices";
import { Note } from "@/components/ui/Message";
import { wrap360 } from "@/engine/core/angles";
import { directionText } from "@/engine/core/wording";
import { variationDeg } from "@/engine/navigation/variation";
import { useFocusAirport } from "@/hooks/places/useFocusPlace";
import { useForm } from "@/hooks/useForm";
import { useNow } from "@/hooks/useNow";
import { useChosenUnits } from "@/hooks/shell/useSettings";
import { useStationObservation } from "@/hooks/weather/useStation";
import { crosswindForm, VARIABLE } from "@/schemas/forms/calculators";
import { SPEED_UNITS } from "@/utils/unitText";

type North = "true" | "magnetic";
const NORTHS = [
  { value: "true", title: "True" },
  { value: "magnetic", title: "Magnetic" },
] as const;

export default function CrosswindScreen(): ReactElement {
  const airport = useFocusAirport();
  const observation = useStationObservation(airport);
  const { metar } = observation;
  const { label: unit, perKt } = SPEED_UNITS[useChosenUnits().reportWind];
  const [chosenNorth, setNorth] = useState<North>();
  const [chosenEndId, setEndId] = useState<string>();
  const nowMs = useNow();

  const north = chosenNorth ?? (airport ? "true" : "magnetic");
  const eastDeg = airport ? Math.round(variationDeg(airport, nowMs)) : 0;
  const fromNorth = (trueDeg: number): number => wrap360(trueDeg - (north === "magnetic" ? eastDeg : 0));
  const degrees = (trueDeg: number | null | undefined): string =>
    trueDeg === null || trueDeg === undefined ? "" : directionText(fromNorth(trueDeg)).slice(0, 3);
  const speed = (kt: number | null | undefined): string =>
    kt === null || kt === undefined ? "" : String(Math.round(kt * perKt));

  const ends = fieldEnds(airport);
  const end = ends.find(({ id }) => id === chosenEndId) ?? suggestedEnd(ends, metar);
  const filled = {
    runwayHeadingDeg: degrees(end?.trueHeadingDeg),
    windDirDeg: degrees(metar?.windDirDeg) || (speed(metar?.windKt) && VARIABLE),
    wind: speed(metar?.windKt),
    gust: speed(metar?.gustKt),
  };
  const form = useForm(`crosswind:${airport?.ident}:${unit}`, crosswindForm, filled);
  const { typed, checked } = form;
  const onEnd = typed.runwayHeadingDeg === filled.runwayHeadingDeg;
  const asReported = typed.windDirDeg === filled.windDirDeg;

  const range = asReported ? metar?.windRangeDeg : null;
  const windRangeDeg = range && ([fromNorth(range[0]), fromNorth(range[1])] as const);
  const answer =
    checked &&
    crosswindAnswer(
      { windDirDeg: checked.windDirDeg, windKt: checked.wind, gustKt: checked.gust, windRangeDeg },
      checked.runwayHeadingDeg,
      unit,
    );
  const stale = observation.stale && (asReported || typed.wind === filled.wind);

  function chooseEnd(id: string): void {
    setEndId(id);
    // A typed heading gives way to the runway's, and a typed wind stays.
    form.discard();
    form.change(
      Object.fromEntries(
        (["windDirDeg", "wind", "gust"] as const)
          .filter((name) => typed[name] !== filled[name])
          .map((name) => [name, typed[name]]),
      ),
    );
  }

  return (
    <Page title="Crosswind">
      <Answer
        answer={
          answer && stale ? { ...answer, tone: "caution", lines: [...answer.lines, STALE_WARNING] } : answer
        }
        prompt="Enter the runway's heading and the wind."
      />
      <FieldPairs
        form={form}
        fields={{
          runwayHeadingDeg: { caption: "Runway Heading", unit: `° ${north}` },
          windDirDeg: { caption: "Wind From", unit: `° ${north}`, keypad: "figures" },
          wind: { caption: "Wind Speed", unit },
          gust: { caption: "Gust", unit },
        }}
      />
      {ends.length > 0 ? (
        <Choices
          caption="Runway (Closures Not Checked)"
          options={ends.map(({ id }) => ({ value: id, title: id }))}
          value={onEnd ? end?.id : null}
          onChange={chooseEnd}
        />
      ) : null}
      {onEnd && end?.headingEstimated ? (
        <Note tone="caution" text="This heading comes from the runway's number, and may be 10° out." />
      ) : null}
      <Choices caption="North" options={NORTHS} value={north} onChange={setNorth} />
      <Note
        text={`METAR winds are true. Tower and ATIS winds and runway numbers are magnetic.${
          airport
            ? ` Filled directions are converted with ${Math.abs(eastDeg)}° ${eastDeg < 0 ? "west" : "east"} variation; typed ones stay as typed.`
            : ""
        }`}
      />
      <MetarSource airport={airport} {...observation} form={form} />
    </Page>
  );
}
