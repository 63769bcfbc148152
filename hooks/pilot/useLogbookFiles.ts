import { useState } from "react";
import type { LogbookFile } from "@/engine/records/logbook/csv";
import type { DateOrder } from "@/engine/records/logbook/dates";
import type { LogEntry } from "@/engine/records/logbook/entry";
import type { IdentifiedEntry } from "@/engine/records/logbook/newEntries";
import { inSlices } from "@/services/inSlices";
import { findNewEntries, storeEntries } from "@/stores/logbookImport";
import { bytesToText, pickFile, saveFile } from "@/hooks/files";
import { localDate } from "./useLogbook";

export const MAX_LOGBOOK_MB = 20;

export type ImportPreview = Extract<LogbookFile, { outcome: "read" }> & {
  name: string;
  added: IdentifiedEntry[];
};

export type ImportStep =
  | { step: "choose"; problem?: string }
  | { step: "reading" }
  | { step: "date-order"; example: string; answer(order: DateOrder): void }
  | { step: "preview"; preview: ImportPreview; confirm(): void }
  | { step: "storing" | "done" | "storage-full"; storedCount: number; count: number };

export async function exportLogbook(entries: readonly LogEntry[]): Promise<void> {
  const { writeLogbookFile } = await import("@/engine/records/logbook/csv");
  await saveFile(`logbook-${localDate()}.csv`, await inSlices(writeLogbookFile(entries)), "text/csv");
}

export function useLogbookImport(): { state: ImportStep; chooseFile(): void } {
  const [state, setState] = useState<ImportStep>({ step: "choose" });
  const showProblem = (error: Error): void => setState({ step: "choose", problem: error.message });

  async function store(added: IdentifiedEntry[]): Promise<void> {
    const count = added.length;
    const storedCount = await storeEntries(added, (soFar) =>
      setState({ step: "storing", storedCount: soFar, count }),
    );
    setState({ step: storedCount === count ? "done" : "storage-full", storedCount, count });
  }

  async function read(name: string, text: string, order: DateOrder | null): Promise<void> {
    setState({ step: "reading" });
    const { readLogbookFile } = await import("@/engine/records/logbook/csv");
    const file = await inSlices(readLogbookFile(text, { today: localDate(), order }));
    if (file.outcome === "unreadable") return setState({ step: "choose", problem: file.reason });
    if (file.outcome === "needs-date-order") {
      const answer = (chosen: DateOrder): void => void read(name, text, chosen).catch(showProblem);
      return setState({ step: "date-order", example: file.example, answer });
    }
    const added = await findNewEntries(file.entries);
    setState({ step: "preview", preview: { ...file, name, added }, confirm: () => void store(added) });
  }

  async function choose(): Promise<void> {
    const picked = await pickFile({ maxBytes: MAX_LOGBOOK_MB * 1_000_000 });
    if (picked) await read(picked.name, bytesToText(picked.bytes), null);
  }

  return { state, chooseFile: () => void choose().catch(showProblem) };
}
