import { router } from "expo-router";
import type { ReactElement } from "react";
import { AircraftChoice, useChosenAircraft } from "@/components/calculators/AircraftChoice";
import { DistanceCard } from "@/components/calculators/DistanceCard";
import { fieldEnds, suggestedEnd } from "@/components/calculators/fieldRunways";
import { MetarSource, STALE_WARNING } from "@/components/calculators/MetarSource";
import { useTemperatureField } from "@/components/calculators/useTemperatureField";
import { FieldPairs } from "@/components/common/FieldPairs";
import { Page } from "@/components/common/Page";
import { Message, Note } from "@/components/ui/Message";
import { TextAction } from "@/components/ui/TextAction";
import type { AircraftProfile, HandbookFigure } from "@/engine/core/aircraft";
import type { Saved } from "@/engine/core/records";
import { pressureAltitudeFt } from "@/engine/performance/densityAltitude";
import { handbookDistances } from "@/engine/performance/handbook";
import { useFocusAirport } from "@/hooks/places/useFocusPlace";
import { useForm } from "@/hooks/useForm";
import { useStationObservation } from "@/hooks/weather/useStation";
import { toldForms } from "@/schemas/forms/calculators";

const heaviest = (figures: HandbookFigure[]): string =>
  figures.length > 0 ? String(Math.max(...figures.map(({ weightLb }) => weightLb))) : "";

function Card({ aircraft }: { aircraft: Saved<AircraftProfile> }): ReactElement {
  const airport = useFocusAirport();
  const observation = useStationObservation(airport);
  const { unit, look, toCelsius, toText } = useTemperatureField();
  const end = suggestedEnd(fieldEnds(airport), observation.metar);
  const elevationFt = airport?.elevationFt ?? null;
  const altimeterInHg = observation.metar?.altimeterInHg;
  const filled = {
    pressureAltitudeFt:
      elevationFt !== null && altimeterInHg
        ? String(Math.round(pressureAltitudeFt({ elevationFt, altimeterInHg })))
        : "",
    temperature: toText(observation.metar?.tempC),
    takeoffWeightLb: heaviest(aircraft.takeoffFigures),
    landingWeightLb: heaviest(aircraft.landingFigures),
    runwayFt: String(end?.lengthFt ?? ""),
    marginPercent: "",
  };
  const form = useForm(`told:${aircraft.id}:${airport?.ident}:${unit}`, toldForms[unit], filled);
  const { typed, checked } = form;
  const stale =
    observation.stale &&
    (typed.temperature === filled.temperature || typed.pressureAltitudeFt === filled.pressureAltitudeFt);

  function read(
    figures: HandbookFigure[],
    weightLb: number | undefined,
  ): ReturnType<typeof handbookDistances> | undefined {
    if (!checked || !weightLb) return figures.length > 0 ? undefined : null;
    return handbookDistances(figures, {
      weightLb,
      pressureAltitudeFt: checked.pressureAltitudeFt,
      tempC: toCelsius(checked.temperature),
    });
  }
  const runway = { runwayFt: checked?.runwayFt, marginPercent: checked?.marginPercent };

  return (
    <>
      <DistanceCard
        movement="Takeoff"
        reading={read(aircraft.takeoffFigures, checked?.takeoffWeightLb)}
        {...runway}
      />
      <DistanceCard
        movement="Landing"
        reading={read(aircraft.landingFigures, checked?.landingWeightLb)}
        {...runway}
      />
      {stale ? <Note tone="caution" text={STALE_WARNING} /> : null}
      <FieldPairs
        form={form}
        fields={{
          pressureAltitudeFt: { caption: "Pressure Altitude", unit: "ft", keypad: "figures" },
          temperature: look,
          takeoffWeightLb: { caption: "Takeoff Weight", unit: "lb" },
          landingWeightLb: { caption: "Landing Weight", unit: "lb" },
          runwayFt: {
            caption: "Runway Length",
            unit: "ft",
            hint: end && typed.runwayFt === filled.runwayFt ? `Runway ${end.id}, if open` : undefined,
          },
          marginPercent: { caption: "Added Margin", unit: "%", placeholder: "0" },
        }}
      />
      <Note text="Read between the handbook lines that you entered, never beyond them. Wind, slope and surface are not counted: apply the handbook's notes as a margin." />
      <TextAction title="Handbook Figures" onPress={() => router.push(`/aircraft/${aircraft.id}/handbook`)} />
      <AircraftChoice />
      <MetarSource airport={airport} {...observation} form={form} />
    </>
  );
}

export default function TakeoffAndLandingScreen(): ReactElement {
  const aircraft = useChosenAircraft();
  return (
    <Page title="Takeoff and Landing">
      {aircraft ? (
        <Card aircraft={aircraft} />
      ) : (
        <>
          <Message text="The card reads your own handbook's figures. Add an aircraft first." />
          <TextAction title="Add an Aircraft" onPress={() => router.push("/aircraft")} />
        </>
      )}
    </Page>
  );
}
