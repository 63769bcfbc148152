import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Page } from "@/components/common/Page";
import { Reading } from "@/components/ui/Reading";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import { Type } from "@/components/ui/Type";
import { countText } from "@/engine/core/wording";
import { useAirportDataDate } from "@/hooks/places/useAirports";
import { useSetAsideRecords } from "@/hooks/shell/useSetAsideRecords";

const TOPICS = {
  Safety:
    "Everything here is supplementary, not an official briefing. Airspace, terrain and obstacles are not checked, and the decision to fly is yours.",
  Privacy:
    "There is no account and no analytics. Your records stay on this device and in your own cloud. The server is asked about stations and coarse areas, and keeps only an alert area with its push token, if you set one.",
  Weather:
    "NOAA's Aviation Weather Center, National Weather Service and Storm Prediction Center, the FAA, the EPA, and AirNow with its reporting agencies. Air quality data is preliminary.",
  Credits:
    "Airports: FAA and OurAirports. Towns: GeoNames (CC BY 4.0). Outlines: US Census Bureau and Natural Earth. Public Sans and Erik Flowers' Weather Icons (SIL OFL 1.1). Material Icons (Apache 2.0). The look follows vandamd/weather.",
};

export default function AboutScreen(): ReactElement {
  const setAside = useSetAsideRecords();
  return (
    <Page title="About">
      <Reading caption="Version" value={Constants.expoConfig?.version ?? ""} />
      <Reading
        caption="Airport Data"
        value={useAirportDataDate()}
        detail="Runways change. Check the current Chart Supplement."
      />
      {setAside.count > 0 ? (
        <TextAction
          title="Export Damaged Records"
          detail={`${countText(setAside.count, "record")} could not be read, and is kept as text`}
          onPress={setAside.exportAll}
        />
      ) : null}
      {Object.entries(TOPICS).map(([caption, text]) => (
        <Section key={caption} caption={caption}>
          <Type>{text}</Type>
        </Section>
      ))}
    </Page>
  );
}
