import { useIsFocused } from "expo-router";
import { useState } from "react";
import type { Saved } from "@/engine/core/records";
import { twoDigits } from "@/engine/core/wording";
import type { CalendarDate } from "@/engine/records/logbook/dates";
import type { LogEntry } from "@/engine/records/logbook/entry";
import { logEntries } from "@/stores/records";
import { useIsOpened, useRecord, useRecords } from "@/hooks/useRecords";

export const saveLogEntry = logEntries.save;
export const removeLogEntry = logEntries.remove;

/** By the device's own clock and zone: a logbook does not follow the sample weather's time. */
export function localDate(time = new Date()): CalendarDate {
  return `${time.getFullYear()}-${twoDigits(time.getMonth() + 1)}-${twoDigits(time.getDate())}`;
}

/** Null until the logbook has been read. A covered screen keeps its list, so an import does not re-sort it for every batch. */
export function useLogEntries(): Saved<LogEntry>[] | null {
  const entries = useRecords(logEntries);
  const latest = useIsOpened(logEntries) ? entries : null;
  const [shown, setShown] = useState(latest);
  if (useIsFocused() && shown !== latest) setShown(latest);
  return shown;
}

/** Undefined until the logbook has been read. */
export function useLogEntry(id: string): Saved<LogEntry> | null | undefined {
  const entry = useRecord(logEntries, id);
  return useIsOpened(logEntries) ? entry : undefined;
}
