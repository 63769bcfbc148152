import type { FieldLook } from "@/components/common/FieldPairs";
import type { Units } from "@/engine/core/records";
import { celsiusToFahrenheit, fahrenheitToCelsius } from "@/engine/core/units";
import { useChosenUnits } from "@/hooks/shell/useSettings";

interface TemperatureField {
  unit: Units["reportTemperature"];
  look: FieldLook;
  toCelsius(typed: number): number;
  /** To a tenth of a degree, for filling the field; empty for a missing one. */
  toText(tempC: number | null | undefined): string;
}

/** A temperature typed in the pilot's own unit. Name the form's draft after `unit`, so that 86 °F never becomes 86 °C. */
export function useTemperatureField(): TemperatureField {
  const unit = useChosenUnits().reportTemperature;
  return {
    unit,
    look: { caption: "Temperature", unit: `°${unit}`, keypad: "figures" },
    toCelsius: (typed) => (unit === "F" ? fahrenheitToCelsius(typed) : typed),
    toText: (tempC) =>
      tempC === null || tempC === undefined
        ? ""
        : String(Math.round(10 * (unit === "F" ? celsiusToFahrenheit(tempC) : tempC)) / 10),
  };
}
