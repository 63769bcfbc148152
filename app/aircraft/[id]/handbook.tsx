import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTemperatureField } from "@/components/calculators/useTemperatureField";
import { FieldPairs } from "@/components/common/FieldPairs";
import { Page } from "@/components/common/Page";
import { Choices } from "@/components/ui/Choices";
import { IconButton } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Message, Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import type { AircraftProfile, HandbookFigure } from "@/engine/core/aircraft";
import type { Saved } from "@/engine/core/records";
import { numberText } from "@/engine/core/wording";
import { withFigure } from "@/engine/performance/handbook";
import { saveAircraft, useAircraft } from "@/hooks/trips/useAircraft";
import { useForm } from "@/hooks/useForm";
import { handbookLineForms } from "@/schemas/forms/calculators";
import { joinReadings } from "@/utils/unitText";

const TABLES = [
  { value: "takeoffFigures", title: "Takeoff" },
  { value: "landingFigures", title: "Landing" },
] as const;
type Table = (typeof TABLES)[number]["value"];

function HandbookTable({
  aircraft,
  table,
}: {
  aircraft: Saved<AircraftProfile>;
  table: Table;
}): ReactElement {
  const { unit, look, toCelsius, toText } = useTemperatureField();
  // The next line of a table mostly has the weight and altitude of the one before.
  const [carried, setCarried] = useState({
    weightLb: String(aircraft.maxGrossLb ?? ""),
    pressureAltitudeFt: "",
  });
  const form = useForm(`handbook:${aircraft.id}:${table}:${unit}`, handbookLineForms[unit], {
    ...carried,
    temperature: "",
    groundRollFt: "",
    over50FtFt: "",
  });
  const figures = aircraft[table];
  const store = (changed: HandbookFigure[]): void =>
    void saveAircraft({ ...aircraft, [table]: changed }, aircraft.id);

  function addLine(): void {
    form.submit(({ weightLb, pressureAltitudeFt, temperature, groundRollFt, over50FtFt }) => {
      store(
        withFigure(figures, {
          weightLb,
          pressureAltitudeFt,
          tempC: toCelsius(temperature),
          groundRollFt,
          over50FtFt,
        }),
      );
      setCarried({ weightLb: String(weightLb), pressureAltitudeFt: String(pressureAltitudeFt) });
    });
  }

  return (
    <>
      <FieldPairs
        form={form}
        fields={{
          weightLb: { caption: "Weight", unit: "lb" },
          pressureAltitudeFt: { caption: "Pressure Altitude", unit: "ft", keypad: "figures" },
        }}
      />
      <FieldPairs form={form} fields={{ temperature: look }} />
      <FieldPairs
        form={form}
        fields={{
          groundRollFt: { caption: "Ground Roll", unit: "ft" },
          over50FtFt: { caption: "Over 50 ft", unit: "ft" },
        }}
      />
      <TextAction title="Add Line" onPress={addLine} />
      <Note text="Copy the lines on both sides of the conditions you fly in. A line for the same conditions replaces the old one." />
      <Section caption="Lines">
        {figures.length === 0 ? (
          <Message text="No lines yet. Add them from your aircraft's handbook." />
        ) : null}
        {figures.map((figure) => {
          const conditions = joinReadings(
            `${numberText(figure.weightLb)} lb`,
            `${numberText(figure.pressureAltitudeFt)} ft`,
            `${toText(figure.tempC)} °${unit}`,
          );
          return (
            <View key={conditions} style={styles.line}>
              <View style={styles.figures}>
                <ListRow
                  title={conditions}
                  readings={[
                    joinReadings(
                      `Ground roll ${numberText(figure.groundRollFt)} ft`,
                      `Over 50 ft: ${numberText(figure.over50FtFt)} ft`,
                    ),
                  ]}
                />
              </View>
              <IconButton
                name="close"
                label={`Remove ${conditions}`}
                onPress={() => store(figures.filter((other) => other !== figure))}
              />
            </View>
          );
        })}
      </Section>
    </>
  );
}

export default function HandbookScreen(): ReactElement {
  const aircraft = useAircraft(useLocalSearchParams<{ id: string }>().id);
  const [table, setTable] = useState<Table>("takeoffFigures");
  return (
    <Page title={aircraft ? `${aircraft.tailNumber} Handbook` : "Handbook"}>
      {aircraft ? (
        <>
          <Choices tabs caption="Table" options={TABLES} value={table} onChange={setTable} />
          <HandbookTable key={table} aircraft={aircraft} table={table} />
        </>
      ) : (
        <Message text="This aircraft is not saved. Choose one under Aircraft." />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  figures: { flex: 1 },
});
