import { useState, type ReactElement } from "react";
import { AirspeedMode, HeadingMode, RateMode, WindMode } from "@/components/calculators/FlightComputerModes";
import { Page } from "@/components/common/Page";
import { Choices, type Choice } from "@/components/ui/Choices";

const optionsOf = (titles: string[]): Choice<string>[] => titles.map((title) => ({ value: title, title }));

function WindModes(): ReactElement {
  const [sought, setSought] = useState("Heading");
  return (
    <>
      {sought === "Heading" ? <HeadingMode /> : <WindMode />}
      <Choices
        caption="Find"
        options={optionsOf(["Heading", "Actual Wind"])}
        value={sought}
        onChange={setSought}
      />
    </>
  );
}

const MODES: Record<string, ReactElement> = {
  Time: <RateMode key="time" kind="time" />,
  Fuel: <RateMode key="fuel" kind="fuel" />,
  Wind: <WindModes />,
  Airspeed: <AirspeedMode />,
};

export default function FlightComputerScreen(): ReactElement {
  const [mode, setMode] = useState("Time");
  return (
    <Page title="Flight Computer">
      <Choices
        tabs
        caption="Problem"
        options={optionsOf(Object.keys(MODES))}
        value={mode}
        onChange={setMode}
      />
      {MODES[mode]}
    </Page>
  );
}
