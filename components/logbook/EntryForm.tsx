import { useMemo, type ReactElement } from "react";
import { FieldPairs } from "@/components/common/FieldPairs";
import { FormActions } from "@/components/common/FormActions";
import { Field } from "@/components/ui/Field";
import { Note } from "@/components/ui/Message";
import {
  entryDoubt,
  FIELD_TITLES,
  readEntry,
  toTypedEntry,
  type LogEntry,
  type TypedEntry,
} from "@/engine/records/logbook/entry";
import { useForm } from "@/hooks/useForm";
import { localDate } from "@/hooks/pilot/useLogbook";
import { logEntryForm } from "@/schemas/forms/logEntry";

const HOURS = { keypad: "figures", unit: "h" } as const;
const FIELDS = {
  date: { caption: FIELD_TITLES.date, keypad: "figures", placeholder: "YYYY-MM-DD" },
  aircraftId: { caption: FIELD_TITLES.aircraftId, keypad: "code" },
  from: { caption: FIELD_TITLES.from, keypad: "code" },
  to: { caption: FIELD_TITLES.to, keypad: "code" },
  totalHr: { caption: FIELD_TITLES.totalHr, ...HOURS, hint: "As 1.5 or 1:30" },
  picHr: { caption: FIELD_TITLES.picHr, ...HOURS },
  nightHr: { caption: FIELD_TITLES.nightHr, ...HOURS },
  ifrHr: { caption: FIELD_TITLES.ifrHr, ...HOURS, hint: "Actual instrument" },
  landingsDay: { caption: FIELD_TITLES.landingsDay },
  landingsNight: { caption: FIELD_TITLES.landingsNight },
} as const;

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
      <FieldPairs form={form} fields={FIELDS} />
      <Field caption={FIELD_TITLES.remarks} keypad="text" multiline {...form.field("remarks")} />
      {doubt ? <Note tone="caution" text={`Check this entry. ${doubt}`} /> : null}
      <FormActions form={form} onSave={(typed) => onSave(toEntry(typed))} />
    </>
  );
}
