import type { ReactElement } from "react";
import { View } from "react-native";
import { Reading } from "@/components/ui/Reading";
import { Column, Row } from "@/components/ui/Row";
import type { Metar } from "@/engine/core/reports";
import { DASH, directionText } from "@/engine/core/wording";
import { useNow } from "@/hooks/useNow";
import { useChosenUnits } from "@/hooks/shell/useSettings";
import {
  ceilingText,
  metarLabel,
  skyText,
  spokenMetar,
  visibilityText,
  weatherText,
  windText,
} from "@/utils/weather/reportText";
import { joinReadings, pressureText, speedText, temperatureText } from "@/utils/unitText";
import { RawReport } from "./RawReport";

export function MetarReadings({ metar }: { metar: Metar }): ReactElement {
  const nowMs = useNow();
  const units = useChosenUnits();
  const { gustKt, windRangeDeg, windShear, tempC, dewpointC } = metar;
  const degrees = (valueC: number | null): string =>
    valueC === null ? DASH : temperatureText(valueC, units.reportTemperature) + units.reportTemperature;
  const windDetail = joinReadings(
    windRangeDeg && `Varying ${windRangeDeg.map(directionText).join(" to ")}`,
    windShear && "Wind shear",
  );
  const readings = [
    [
      { caption: "Wind", value: windText({ ...metar, gustKt: null }, units.reportWind), detail: windDetail },
      {
        caption: "Gusts",
        value: gustKt || metar.windKt === null ? speedText(gustKt, units.reportWind) : "None",
      },
    ],
    [
      { caption: "Visibility", value: visibilityText(metar), detail: weatherText(metar) },
      {
        caption: "Ceiling",
        value: ceilingText(metar),
        detail: skyText(metar).replace(DASH, ""),
      },
    ],
    [
      { caption: "Temperature", value: degrees(tempC), detail: `Dew point ${degrees(dewpointC)}` },
      { caption: "Altimeter", value: pressureText(metar.altimeterInHg, units.pressure) },
    ],
  ];
  return (
    <>
      <View accessible role="group" aria-label={spokenMetar(metar, nowMs, units)}>
        {readings.map((pair, index) => (
          <Row key={index} aria-hidden>
            {pair.map((reading) => (
              <Column key={reading.caption}>
                <Reading size="row" {...reading} />
              </Column>
            ))}
          </Row>
        ))}
      </View>
      <RawReport tone={metarLabel(metar, nowMs).tone} unreadGroups={metar.unreadGroups}>
        {metar.raw}
      </RawReport>
    </>
  );
}
