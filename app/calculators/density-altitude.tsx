import type { ReactElement } from "react";
import { Answer, type AnswerText } from "@/components/calculators/Answer";
import { MetarSource, STALE_WARNING } from "@/components/calculators/MetarSource";
import { useTemperatureField } from "@/components/calculators/useTemperatureField";
import { FieldPairs } from "@/components/common/FieldPairs";
import { Page } from "@/components/common/Page";
import { Note } from "@/components/ui/Message";
import { HPA_PER_INHG } from "@/engine/core/units";
import { numberText } from "@/engine/core/wording";
import { densityAltitude } from "@/engine/performance/densityAltitude";
import { useFocusAirport } from "@/hooks/places/useFocusPlace";
import { useForm } from "@/hooks/useForm";
import { useChosenUnits } from "@/hooks/shell/useSettings";
import { useStationObservation } from "@/hooks/weather/useStation";
import { densityAltitudeForms } from "@/schemas/forms/calculators";

function densityAnswer(field: Parameters<typeof densityAltitude>[0], stale: boolean): AnswerText {
  const { densityAltitudeFt, pressureAltitudeFt } = densityAltitude(field);
  const aboveFieldFt = densityAltitudeFt - field.elevationFt;
  return {
    value: `${numberText(densityAltitudeFt)} ft`,
    tone: stale ? "caution" : "ink",
    lines: [
      `${numberText(Math.abs(aboveFieldFt))} ft ${aboveFieldFt < 0 ? "below" : "above"} the field`,
      `Pressure altitude ${numberText(pressureAltitudeFt)} ft`,
      stale && STALE_WARNING,
    ],
  };
}

export default function DensityAltitudeScreen(): ReactElement {
  const airport = useFocusAirport();
  const observation = useStationObservation(airport);
  const { pressure } = useChosenUnits();
  const { unit, look, toCelsius, toText } = useTemperatureField();
  const settingInHg = observation.metar?.altimeterInHg;
  const filled = {
    elevationFt: String(airport?.elevationFt ?? ""),
    altimeterInHg: !settingInHg
      ? ""
      : pressure === "hPa"
        ? (settingInHg * HPA_PER_INHG).toFixed(1)
        : settingInHg.toFixed(2),
    temperature: toText(observation.metar?.tempC),
  };
  const form = useForm(`density-altitude:${airport?.ident}:${unit}`, densityAltitudeForms[unit], filled);
  const { typed, checked } = form;
  const stale =
    observation.stale &&
    (typed.temperature === filled.temperature || typed.altimeterInHg === filled.altimeterInHg);
  return (
    <Page title="Density Altitude">
      <Answer
        answer={checked && densityAnswer({ ...checked, tempC: toCelsius(checked.temperature) }, stale)}
        prompt="Enter the elevation, altimeter and temperature."
      />
      <FieldPairs
        form={form}
        fields={{
          elevationFt: { caption: "Field Elevation", unit: "ft", keypad: "figures" },
          altimeterInHg: { caption: "Altimeter", unit: pressure },
          temperature: look,
        }}
      />
      <MetarSource airport={airport} {...observation} form={form} />
      <Note text="Pressure altitude plus 120 ft for each °C above standard. Humidity is not counted." />
    </Page>
  );
}
