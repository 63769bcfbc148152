import * as yup from "yup";
import type { CalendarDate } from "@/engine/records/logbook/dates";
import { ENTRY_FIELDS, readEntry, type EntryField, type TypedEntry } from "@/engine/records/logbook/entry";
import { REQUIRED } from "./typedNumber";

/** The rules are those of an imported row, but for one: the total may not be left blank. */
export function logEntryForm(today: CalendarDate): yup.ObjectSchema<TypedEntry> {
  const checked = (field: EntryField): yup.StringSchema<string> =>
    yup
      .string()
      .defined()
      .test((text, { parent, createError }) => {
        if (field === "totalHr" && !text.trim()) return createError({ message: REQUIRED });
        const message = readEntry(parent as TypedEntry, { today, order: null }).problems[field];
        return message ? createError({ message }) : true;
      });
  const fields = Object.fromEntries(ENTRY_FIELDS.map((field) => [field, checked(field)]));
  return yup.object(fields as Record<EntryField, yup.StringSchema<string>>);
}
