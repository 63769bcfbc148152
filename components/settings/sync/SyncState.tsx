import type { ReactElement } from "react";
import { Headline } from "@/components/ui/Headline";
import { Reading } from "@/components/ui/Reading";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import { ageText, zuluText } from "@/engine/core/wording";
import { useDeviceNow } from "@/hooks/useDeviceNow";
import { disconnectCloud, syncNow, type Sync } from "@/hooks/shell/useSync";
import { SyncProblems } from "./SyncProblems";

function statusWord({ running, problems, lastSyncAt }: Sync): string {
  if (running) return "Syncing";
  return problems.length > 0 || lastSyncAt === null ? "Not Synced" : "Synced";
}

function lastSyncText({ lastSyncAt }: Sync, nowMs: number): string {
  if (lastSyncAt === null) return "No sync yet";
  const syncedMs = Date.parse(lastSyncAt);
  return `Last sync ${zuluText(syncedMs)}, ${ageText(syncedMs, nowMs)}`;
}

export function SyncState({ sync }: { sync: Sync }): ReactElement {
  const nowMs = useDeviceNow();
  return (
    <>
      <Headline size="figure" value={statusWord(sync)} lines={[lastSyncText(sync, nowMs)]} />
      <SyncProblems problems={sync.problems} />
      <Section>
        {sync.cloud === "icloud" ? (
          <Reading caption="Cloud" value="iCloud Drive" />
        ) : (
          <Reading caption="WebDAV" size="row" value={sync.username} detail={sync.address} />
        )}
        <TextAction title="Sync Now" onPress={() => void syncNow()} />
        <TextAction
          title="Turn Off Sync"
          detail="Your records stay here and in your cloud"
          onPress={disconnectCloud}
        />
      </Section>
    </>
  );
}
