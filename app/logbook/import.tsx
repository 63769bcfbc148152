import { router } from "expo-router";
import type { ReactElement } from "react";
import { Page } from "@/components/common/Page";
import { ImportSummary } from "@/components/logbook/ImportSummary";
import { Message } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import { Type } from "@/components/ui/Type";
import { countText, numberText } from "@/engine/core/wording";
import { MAX_LOGBOOK_MB, useLogbookImport, type ImportStep } from "@/hooks/pilot/useLogbookFiles";

function Step({ state }: { state: ImportStep }): ReactElement {
  switch (state.step) {
    case "choose":
      return state.problem ? (
        <Message tone="bad" text={state.problem} />
      ) : (
        <Type>
          Choose a logbook of up to {MAX_LOGBOOK_MB} MB exported from this app, ForeFlight, MyFlightbook,
          LogTen or Garmin Pilot. You will see what it adds before anything is stored.
        </Type>
      );
    case "reading":
      return <Message text="Reading the file…" />;
    case "date-order":
      return (
        <>
          <Type>The file has dates such as {state.example}. Which comes first?</Type>
          <TextAction title="Month First" onPress={() => state.answer("month-first")} />
          <TextAction title="Day First" onPress={() => state.answer("day-first")} />
        </>
      );
    case "preview":
      return <ImportSummary preview={state.preview} onConfirm={state.confirm} />;
    case "storing":
      return <Message text={`Stored ${numberText(state.storedCount)} of ${numberText(state.count)}…`} />;
    case "storage-full":
      return (
        <Message
          tone="bad"
          text={`Storage is full after ${numberText(state.storedCount)} of ${countText(state.count, "flight")}. Free some space and import the same file again: only the rest will be added.`}
        />
      );
    case "done":
      return (
        <>
          <Message text={`Imported ${countText(state.count, "flight")}.`} />
          <TextAction title="Open the Logbook" onPress={() => router.dismissTo("/logbook")} />
        </>
      );
  }
}

export default function LogbookImportScreen(): ReactElement {
  const { state, chooseFile } = useLogbookImport();
  const busy = state.step === "reading" || state.step === "storing";
  return (
    <Page title="Import Logbook">
      <Step state={state} />
      {busy ? null : (
        <Section>
          <TextAction title="Choose a File" onPress={chooseFile} />
        </Section>
      )}
    </Page>
  );
}
