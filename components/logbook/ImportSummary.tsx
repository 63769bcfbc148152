import type { ReactElement } from "react";
import { Headline } from "@/components/ui/Headline";
import { ListRow } from "@/components/ui/ListRow";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import { countText, numberText } from "@/engine/core/wording";
import type { RowNote } from "@/engine/records/logbook/csv";
import { logTotals } from "@/engine/records/logbook/totals";
import { localDate } from "@/hooks/pilot/useLogbook";
import type { ImportPreview } from "@/hooks/pilot/useLogbookFiles";
import type { Tone } from "@/theme/palettes";
import { hoursText } from "@/utils/logbookText";
import { joinReadings } from "@/utils/unitText";
import { EntryRow } from "./EntryRow";

const FLIGHTS_SHOWN = 5;
const NOTES_SHOWN = 30;
const ROW_NUMBERS_SHOWN = 300;

function RowNotes({
  caption,
  notes,
  tone,
}: {
  caption: string;
  notes: RowNote[];
  tone: Tone;
}): ReactElement | null {
  if (notes.length === 0) return null;
  const further = notes.slice(NOTES_SHOWN, NOTES_SHOWN + ROW_NUMBERS_SHOWN).map(({ row }) => row);
  const unnamedCount = notes.length - NOTES_SHOWN - further.length;
  return (
    <Section caption={caption}>
      {notes.slice(0, NOTES_SHOWN).map(({ row, text }) => (
        <ListRow key={row} size="body" tone={tone} title={`Row ${row}`} readings={[text]} />
      ))}
      {further.length > 0 ? (
        <Note
          text={`Also rows ${further.join(", ")}${unnamedCount > 0 ? ` and ${numberText(unnamedCount)} more` : ""}.`}
        />
      ) : null}
    </Section>
  );
}

/** What an import would do, shown before anything is stored. */
export function ImportSummary({
  preview,
  onConfirm,
}: {
  preview: ImportPreview;
  onConfirm(): void;
}): ReactElement {
  const { name, entries, added, refused, doubts, absentFields } = preview;
  const totals = logTotals(added, localDate(), null);
  const knownCount = entries.length - added.length;
  return (
    <>
      <Headline
        size="figure"
        value={countText(added.length, "new flight")}
        lines={[
          added.length > 0 &&
            joinReadings(
              `${hoursText(totals.totalHr)} h`,
              countText(totals.landingsDay + totals.landingsNight, "landing"),
            ),
          knownCount > 0 && `${numberText(knownCount)} already in the logbook`,
          refused.length > 0 && `${countText(refused.length, "row")} refused`,
        ]}
      />
      <Note text={name} />
      {absentFields.length > 0 ? (
        <Note
          tone="caution"
          text={`The file has no column for ${absentFields.join(", ")}. These stay empty.`}
        />
      ) : null}
      {added.length > 0 ? (
        <TextAction title={`Import ${countText(added.length, "Flight")}`} onPress={onConfirm} />
      ) : null}
      <RowNotes caption="Refused: Correct These and Import the File Again" notes={refused} tone="bad" />
      <RowNotes caption="Accepted, but Worth a Look" notes={doubts} tone="caution" />
      {added.length > 0 ? (
        <Section caption={added.length > FLIGHTS_SHOWN ? `The First ${FLIGHTS_SHOWN}` : "Flights"}>
          {added.slice(0, FLIGHTS_SHOWN).map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
        </Section>
      ) : null}
    </>
  );
}
