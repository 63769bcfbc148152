import type { ReactElement } from "react";
import { Page } from "@/components/common/Page";
import { BackupSection } from "@/components/settings/sync/BackupSection";
import { CloudForm } from "@/components/settings/sync/CloudForm";
import { SyncState } from "@/components/settings/sync/SyncState";
import { useSync } from "@/hooks/shell/useSync";

export default function SyncScreen(): ReactElement {
  const sync = useSync();
  const lacksPassword = sync?.problems.some((problem) => problem === "refused" || problem === "no-password");
  return (
    <Page title="Sync and Backup">
      {sync && sync.cloud !== "off" ? <SyncState sync={sync} /> : null}
      {sync && (sync.cloud === "off" || lacksPassword) ? <CloudForm sync={sync} /> : null}
      <BackupSection />
    </Page>
  );
}
