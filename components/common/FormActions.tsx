import type { ReactElement } from "react";
import { Note } from "@/components/ui/Message";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";

interface FormActionsProps<Checked> {
  form: {
    dirty: boolean;
    hasErrors: boolean;
    submit(save: (checked: Checked) => void): void;
    discard(): void;
  };
  title?: string;
  onSave(checked: Checked): void;
}

export function FormActions<Checked>({
  form,
  title = "Save",
  onSave,
}: FormActionsProps<Checked>): ReactElement {
  return (
    <Section>
      {form.hasErrors ? <Note tone="bad" text="Correct the marked fields above." /> : null}
      {form.dirty && !form.hasErrors ? <Note tone="caution" text="These changes are not saved yet." /> : null}
      <Row>
        <TextAction title={title} onPress={() => form.submit(onSave)} />
        {form.dirty ? <TextAction title="Discard" onPress={form.discard} /> : null}
      </Row>
    </Section>
  );
}
