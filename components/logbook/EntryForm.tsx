import { useMemo, type ReactElement } from "react";
import { FormActions } from "@/components/common/FormActions";
import { Field } from "@/components/ui/Field";
import { Note } from "@/components/ui/Message";
import { Column, Row } from "@/components/ui/Row";
import {
  entryDoubt,
  FIELD_TITLES,
  readEntry,
  toTypedEntry,
  type EntryField,
  type LogEntry,
  type TypedEntry,
} from "@/engine/records/logbook/entry";
import { useForm } from "@/hooks/useForm";
import { localDate } from "@/hooks/useLogbook";
import { logEntryForm } from "@/schemas/forms/logEntry";

type Look = Pick<Parameters<typeof Field>[0], "keypad" | "unit" | "hint" | "placeholder">;

const HOURS: Look = { keypad: "figures", unit: "h" };
const FIELD_ROWS: Partial<Record<EntryField, Look>>[] = [
  { date: { keypad: "figures", placeholder: "YYYY-MM-DD" }, aircraftId: { keypad: "code" } },
  { from: { keypad: "code" }, to: { keypad: "code" } },
  { totalHr: { ...HOURS, hint: "As 1.5 or 1:30" }, picHr: HOURS },
  { nightHr: HOURS, ifrHr: { ...HOURS, hint: "Actual instrument" } },
  { landingsDay: { keypad: "number" }, landingsNight: { keypad: "number" } },
];

interface EntryFormProps {
  draftName: string;
  initial: Partial<LogEntry>;
  onSave(entry: LogEntry): void;
}

export function EntryForm({ draftName, initial, onSave }: EntryFormProps): ReactElement {
  const today = localDate();
  const schema = useMemo(() => logEntryForm(today), [today]);
  const form = useForm(`log-entry:${draftName}`, schema, toTypedEntry(initial));
  const toEntry = (typed: TypedEntry): LogEntry => readEntry(typed, { today, order: null }).entry;
  const doubt = form.checked && entryDoubt(toEntry(form.checked), today);
  return (
    <>
      {FIELD_ROWS.map((fields, index) => (
        <Row key={index}>
          {(Object.keys(fields) as EntryField[]).map((name) => (
            <Column key={name}>
              <Field caption={FIELD_TITLES[name]} {...fields[name]} {...form.field(name)} />
            </Column>
          ))}
        </Row>
      ))}
      <Field caption={FIELD_TITLES.remarks} keypad="text" multiline {...form.field("remarks")} />
      {doubt ? <Note tone="caution" text={`Check this entry. ${doubt}`} /> : null}
      <FormActions form={form} onSave={(typed) => onSave(toEntry(typed))} />
    </>
  );
}
