import type { ReactElement } from "react";
import { Field } from "@/components/ui/Field";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import { Type } from "@/components/ui/Type";
import { useForm } from "@/hooks/useForm";
import { connectCloud, HAS_ICLOUD, PASSWORD_PLACE, type Sync } from "@/hooks/shell/useSync";
import { webdavForm } from "@/schemas/forms/webdav";
import { SyncProblems } from "./SyncProblems";

export function CloudForm({ sync }: { sync: Sync }): ReactElement {
  const { cloud, address, username, running, problems } = sync;
  const form = useForm("webdav", webdavForm, { address, username, password: "" });

  async function connect(): Promise<void> {
    // Submitting drops the draft, which must outlive a refusal; with errors it only shows them.
    if (form.checked === null) form.submit(() => {});
    else if (!running && (await connectCloud(form.checked))) form.discard();
  }

  return (
    <>
      {cloud === "off" ? (
        <Type>Sync is off. Connect your own cloud to have the same records on all of your devices.</Type>
      ) : null}
      {HAS_ICLOUD ? (
        <Section>
          <TextAction title="Use iCloud Drive" onPress={() => void connectCloud(null)} />
        </Section>
      ) : null}
      <Section caption="WebDAV, Such as Nextcloud">
        <Field caption="Address" keypad="url" placeholder="https://" {...form.field("address")} />
        <Field caption="User Name" {...form.field("username")} />
        <Field
          caption="Password"
          keypad="secret"
          hint={`Use an app password. It is kept ${PASSWORD_PLACE}.`}
          onSubmit={() => void connect()}
          {...form.field("password")}
        />
        {cloud === "off" ? <SyncProblems problems={problems} /> : null}
        <TextAction title={running ? "Connecting…" : "Connect"} onPress={() => void connect()} />
      </Section>
    </>
  );
}
