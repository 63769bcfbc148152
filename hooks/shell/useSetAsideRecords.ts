import { useEffect, useState } from "react";
import { saveFile } from "@/services/files";
import { readSetAside, type StoredText } from "@/services/storage/recordStorage";

/** The text of records that failed their check, so that the user can still get at it. */
export function useSetAsideRecords(): { count: number; exportAll(): void } {
  const [entries, setEntries] = useState<readonly StoredText[]>([]);
  useEffect(() => void readSetAside().then(setEntries), []);
  return {
    count: entries.length,
    exportAll: () =>
      void saveFile(
        "damaged-records.json",
        JSON.stringify(Object.fromEntries(entries), null, 2),
        "application/json",
      ),
  };
}
