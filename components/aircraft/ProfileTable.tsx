import { memo, type ReactElement } from "react";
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

interface ProfileTableProps {
  form: Form<AircraftEntries, unknown>;
  table: Table;
}

interface TableRowProps extends ProfileTableProps {
  row: string;
  ordinal: number;
}

/** All that a row draws from, so that a keystroke redraws its own row and not the whole table. */
function contentsOf({ form, table, row }: TableRowProps): string {
  const cells = Object.keys(TABLES[table].columns).map((column) => form.field(cellName(table, row, column)));
  return JSON.stringify([form.typed[table], cells]);
}

const TableRow = memo(
  function TableRow({ form, table, row, ordinal }: TableRowProps): ReactElement {
    const name = `${TABLES[table].row} ${ordinal}`;
    const remove = (): void => form.change(withRowRemoved(form.typed, table, row));
    return (
      <Row role="group" aria-label={name} style={styles.row}>
        {Object.entries(TABLES[table].columns).map(([column, look], place) => (
          <View key={column} style={place === 0 ? styles.lead : styles.cell}>
            <Field
              {...look}
              {...form.field(cellName(table, row, column))}
              caption={place === 0 ? name : look.caption}
              trailing={
                place === 0 ? <IconButton name="close" label={`Remove ${name}`} onPress={remove} /> : null
              }
            />
          </View>
        ))}
      </Row>
    );
  },
  (before, after) => contentsOf(before) === contentsOf(after),
);

export function ProfileTable({ form, table }: ProfileTableProps): ReactElement {
  const { caption, row: rowName, note } = TABLES[table];
  const rows = rowsOf(form.typed, table);
  return (
    <Section caption={caption}>
      <Note text={note} />
      {rows.map((row, index) => (
        <TableRow key={row} form={form} table={table} row={row} ordinal={index + 1} />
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
