import type { ReactElement } from "react";
import { Page } from "@/components/common/Page";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { ValuePicker } from "@/components/ui/ValuePicker";
import { changeUnits, useChosenUnits } from "@/hooks/shell/useSettings";

const TEMPERATURES = [
  { value: "C", title: "Celsius" },
  { value: "F", title: "Fahrenheit" },
] as const;
const SPEEDS = [
  { value: "kt", title: "Knots" },
  { value: "mph", title: "Miles per Hour" },
  { value: "kmh", title: "Kilometers per Hour" },
] as const;
const PRESSURES = [
  { value: "inHg", title: "Inches of Mercury" },
  { value: "hPa", title: "Hectopascals" },
] as const;

const SETTINGS = [
  { name: "reportTemperature", caption: "Aviation Temperature", options: TEMPERATURES },
  { name: "reportWind", caption: "Aviation Wind", options: SPEEDS },
  { name: "forecastTemperature", caption: "Forecast Temperature", options: TEMPERATURES },
  { name: "forecastWind", caption: "Forecast Wind", options: SPEEDS },
  { name: "pressure", caption: "Pressure", options: PRESSURES },
] as const;

export default function UnitsScreen(): ReactElement {
  const units = useChosenUnits();
  return (
    <Page title="Units">
      {SETTINGS.map(({ name, caption, options }) => (
        <ValuePicker<string>
          key={name}
          caption={caption}
          options={options}
          value={units[name]}
          onChange={(unit) => changeUnits({ [name]: unit })}
        />
      ))}
      <Section>
        <Note text="Minimums, verdicts and flight planning stay in knots, feet and gallons." />
      </Section>
    </Page>
  );
}
