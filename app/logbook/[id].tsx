import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Page } from "@/components/common/Page";
import { EntryForm } from "@/components/logbook/EntryForm";
import { ConfirmedAction } from "@/components/ui/ConfirmedAction";
import { Message } from "@/components/ui/Message";
import type { LogEntry } from "@/engine/records/logbook/entry";
import { clearTimer, useFlightTimer } from "@/hooks/pilot/useFlightTimer";
import {
  localDate,
  removeLogEntry,
  saveLogEntry,
  useLogEntries,
  useLogEntry,
} from "@/hooks/pilot/useLogbook";

const OPENING = <Message text="Opening the logbook…" />;
const showLogbook = (): void => router.dismissTo("/logbook");

function NewEntry(): ReactElement {
  const latest = useLogEntries()?.reduce<LogEntry | null>(
    (later, entry) => (later && later.date > entry.date ? later : entry),
    null,
  );
  function save(entry: LogEntry): void {
    saveLogEntry(entry);
    showLogbook();
  }
  return (
    <EntryForm
      draftName="new"
      initial={{ date: localDate(), aircraftId: latest?.aircraftId, from: latest?.to }}
      onSave={save}
    />
  );
}

function TimedFlight(): ReactElement {
  const timer = useFlightTimer();
  if (!timer) return OPENING;
  if (!timer.flight) return <Message text="No timed flight is waiting. Start the timer under In Flight." />;
  function save(entry: LogEntry): void {
    // Named after the flight, so that closing the app between these two steps cannot log it twice.
    saveLogEntry(entry, `timed-${Date.parse(timer?.startedAt ?? "")}`);
    clearTimer();
    showLogbook();
  }
  return <EntryForm draftName={`timed:${timer.startedAt}`} initial={timer.flight} onSave={save} />;
}

function SavedEntry({ id }: { id: string }): ReactElement {
  const saved = useLogEntry(id);
  if (saved === undefined) return OPENING;
  if (saved === null) return <Message text="This entry is not in the logbook. It may have been deleted." />;
  function save(entry: LogEntry): void {
    saveLogEntry({ ...saved, ...entry }, id);
    showLogbook();
  }
  function remove(): void {
    removeLogEntry(id);
    showLogbook();
  }
  return (
    <>
      <EntryForm draftName={id} initial={saved} onSave={save} />
      <ConfirmedAction title="Delete" question="Delete this flight from the logbook?" onConfirm={remove} />
    </>
  );
}

export default function LogEntryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Page title="Logbook Entry">
      {id === "new" ? <NewEntry /> : id === "timed" ? <TimedFlight /> : <SavedEntry id={id} />}
    </Page>
  );
}
