import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { FieldLook } from "@/components/common/FieldPairs";
import { Field } from "@/components/ui/Field";
import { IconButton } from "@/components/ui/Icon";
import { Note } from "@/components/ui/Message";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import type { Form } from "@/hooks/useForm";
import {
  cellName,
  MAX_ROWS,
  rowsOf,
  withRowAdded,
  withRowRemoved,
  type AircraftEntries,
  type Table,
} from "@/schemas/forms/aircraft";
import { SPACE } from "@/theme/sizes";

const TABLES: Record<
  Table,
  { caption: string; row: string; note: string; columns: Record<string, FieldLook> }
> = {
  stations: {
    caption: "Stations",
    row: "Station",
    note: "Each row of seats and each baggage area. The maximum is optional.",
    columns: {
      name: { caption: "Station", keypad: "text" },
      armIn: { caption: "Arm", unit: "in", keypad: "figures" },
      maxLb: { caption: "Maximum", unit: "lb", keypad: "number" },
    },
  },
  envelope: {
    caption: "CG Envelope",
    row: "Weight",
    note: "The limits at each weight where the envelope bends, up to its heaviest.",
    columns: {
      weightLb: { caption: "Weight", unit: "lb", keypad: "number" },
      fwdCgIn: { caption: "Forward", unit: "in", keypad: "figures" },
      aftCgIn: { caption: "Aft", unit: "in", keypad: "figures" },
    },
  },
};

export function ProfileTable({
  form,
  table,
}: {
  form: Form<AircraftEntries, unknown>;
  table: Table;
}): ReactElement {
  const { caption, row: rowName, note, columns } = TABLES[table];
  const rows = rowsOf(form.typed, table);
  return (
    <Section caption={caption}>
      <Note text={note} />
      {rows.map((row, index) => (
        <Row key={row} role="group" aria-label={`${rowName} ${index + 1}`} style={styles.row}>
          {Object.entries(columns).map(([column, look], place) => (
            <View key={column} style={place === 0 ? styles.lead : styles.cell}>
              <Field
                {...look}
                {...form.field(cellName(table, row, column))}
                caption={place === 0 ? `${look.caption} ${index + 1}` : look.caption}
                trailing={
                  place === 0 ? (
                    <IconButton
                      name="close"
                      label={`Remove ${rowName} ${index + 1}`}
                      onPress={() => form.change(withRowRemoved(form.typed, table, row))}
                    />
                  ) : null
                }
              />
            </View>
          ))}
        </Row>
      ))}
      {rows.length < MAX_ROWS ? (
        <TextAction
          size="row"
          title={`Add a ${rowName}`}
          onPress={() => form.change(withRowAdded(form.typed, table))}
        />
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACE.medium },
  lead: { flexGrow: 2, flexBasis: 240 },
  cell: { flexGrow: 1, flexBasis: 110 },
});
