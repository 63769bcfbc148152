import { useState, type ReactElement } from "react";
import { AirspeedMode, HeadingMode, RateMode, WindMode } from "@/components/calculators/FlightComputerModes";
import { Page } from "@/components/common/Page";
import { Choices } from "@/components/ui/Choices";

const MODES = {
  Time: <RateMode key="time" kind="time" />,
  Fuel: <RateMode key="fuel" kind="fuel" />,
  Heading: <HeadingMode />,
  Wind: <WindMode />,
  TAS: <AirspeedMode />,
};
type Mode = keyof typeof MODES;
const OPTIONS = (Object.keys(MODES) as Mode[]).map((mode) => ({ value: mode, title: mode }));

export default function FlightComputerScreen(): ReactElement {
  const [mode, setMode] = useState<Mode>("Time");
  return (
    <Page title="Flight Computer">
      <Choices tabs size="body" caption="What to find" options={OPTIONS} value={mode} onChange={setMode} />
      {MODES[mode]}
    </Page>
  );
}
