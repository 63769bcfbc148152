import { router } from "expo-router";
import { memo, useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { PageFrame } from "@/components/common/Page";
import { EntryRow } from "@/components/logbook/EntryRow";
import { LogTotals } from "@/components/logbook/LogTotals";
import { IconButton } from "@/components/ui/Icon";
import { Message, Note } from "@/components/ui/Message";
import { Row } from "@/components/ui/Row";
import { ScrollList } from "@/components/ui/ScrollArea";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import type { Saved } from "@/engine/core/records";
import type { LogEntry } from "@/engine/records/logbook/entry";
import { newestFirst } from "@/engine/records/logbook/totals";
import { useLogEntries } from "@/hooks/pilot/useLogbook";
import { exportLogbook } from "@/hooks/pilot/useLogbookFiles";

type Entries = Saved<LogEntry>[];

const addEntry = (): void => router.push("/logbook/new");

const OpenableRow = memo(function OpenableRow({ entry }: { entry: Saved<LogEntry> }): ReactElement {
  return (
    <EntryRow
      entry={entry}
      onPress={() => router.push({ pathname: "/logbook/[id]", params: { id: entry.id } })}
    />
  );
});

function Summary({ entries }: { entries: Entries }): ReactElement {
  const [exportProblem, setExportProblem] = useState<string | null>(null);
  function exportAll(): void {
    setExportProblem(null);
    exportLogbook(entries).catch((error: Error) =>
      setExportProblem(`The export was not saved. ${error.message}`),
    );
  }
  return (
    <>
      <LogTotals entries={entries} />
      <Row>
        <TextAction title="Add" label="Add a Flight" onPress={addEntry} />
        <TextAction title="Import" onPress={() => router.push("/logbook/import")} />
        <TextAction title="Export" disabled={entries.length === 0} onPress={exportAll} />
      </Row>
      {exportProblem ? <Note tone="bad" text={exportProblem} /> : null}
      <Section caption="Flights">{null}</Section>
    </>
  );
}

const Flights = memo(function Flights({ entries }: { entries: Entries }): ReactElement {
  const ordered = useMemo(() => newestFirst(entries), [entries]);
  return (
    <ScrollList
      data={ordered}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <OpenableRow entry={item} />}
      ListHeaderComponent={<Summary entries={ordered} />}
      ListEmptyComponent={
        <Message text="No flights yet. Add one, or import your logbook from another app." />
      }
    />
  );
});

export default function LogbookScreen(): ReactElement {
  const entries = useDeferredValue(useLogEntries());
  return (
    <PageFrame title="Logbook" action={<IconButton name="add" label="New Entry" onPress={addEntry} />}>
      {entries ? <Flights entries={entries} /> : <Message text="Opening the logbook…" />}
    </PageFrame>
  );
}
