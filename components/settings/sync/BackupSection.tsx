import { useState, type ReactElement } from "react";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import { Type } from "@/components/ui/Type";
import { countText } from "@/engine/core/wording";
import { bytesToText, pickFile, saveFile } from "@/hooks/files";
import { backupText, bringBack, restoreBackup, type Restored } from "@/hooks/shell/useSync";

const MAX_BACKUP_MB = 64;

const REFUSALS = {
  damaged: "This is not a backup from this app, or it is damaged or cut short. Nothing was changed.",
  newer: "This backup is from a newer version. Update the app, then restore it. Nothing was changed.",
};

function restoredText({ restoredCount, keptCount, damagedCount, newerCount, stored }: Restored): string {
  if (!stored) return "This device's storage is full. Free some space, then restore the backup again.";
  return [
    `Restored ${countText(restoredCount, "record")}.`,
    keptCount > 0 && `Kept ${countText(keptCount, "record")} that this device has the same or newer.`,
    damagedCount > 0 && `Skipped ${countText(damagedCount, "damaged record")}.`,
    newerCount > 0 && `Update the app to restore ${countText(newerCount, "newer record")}.`,
  ]
    .filter(Boolean)
    .join(" ");
}

interface Outcome {
  text: string;
  failed?: boolean;
  restored?: Restored;
}

async function backUp(): Promise<null> {
  const date = new Date().toISOString().slice(0, 10);
  await saveFile(`ga-weather-backup-${date}.json`, await backupText(), "application/json");
  return null;
}

async function restore(): Promise<Outcome | null> {
  const file = await pickFile({ maxBytes: MAX_BACKUP_MB * 1024 * 1024 });
  if (!file) return null;
  const restored = await restoreBackup(bytesToText(file.bytes));
  if (typeof restored === "string") return { text: REFUSALS[restored], failed: true };
  return { text: restoredText(restored), failed: !restored.stored, restored };
}

export function BackupSection(): ReactElement {
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const restored = outcome?.restored;
  const deletedCount = [...(restored?.deleted.values() ?? [])].flat().length;

  function run(work: () => Promise<Outcome | null>, failureText: string): void {
    work().then(setOutcome, () => setOutcome({ text: failureText, failed: true }));
  }

  return (
    <Section caption="Backup">
      <TextAction
        title="Save a Backup"
        detail="All of your records, as one file"
        onPress={() => run(backUp, "Could not save the backup. Restart the app and try again.")}
      />
      <TextAction
        title="Restore a Backup"
        detail="Adds to what is here, and deletes nothing"
        onPress={() =>
          run(restore, `Could not read that file. Choose a backup of up to ${MAX_BACKUP_MB} MB.`)
        }
      />
      {outcome ? (
        <Type role="alert" tone={outcome.failed ? "bad" : "ink"}>
          {outcome.text}
        </Type>
      ) : null}
      {restored && deletedCount > 0 ? (
        <TextAction
          size="row"
          title={`Bring Back ${countText(deletedCount, "Deleted Record")}`}
          detail="Deleted since this backup was saved"
          onPress={() => {
            bringBack(restored);
            setOutcome({ text: `Brought back ${countText(deletedCount, "record")}.` });
          }}
        />
      ) : null}
    </Section>
  );
}
