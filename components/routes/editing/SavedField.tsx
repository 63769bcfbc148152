import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from "react";
import { ValidationError } from "yup";
import type { FieldLook } from "@/components/common/FieldPairs";
import { Field } from "@/components/ui/Field";
import { showNotice } from "@/components/ui/Notices";

/** Each save has the advisor judge the trip again, so it waits for a pause in the typing. */
const PAUSE_MS = 700;

interface SavedFieldProps<Value> extends FieldLook {
  stored: string | number | null | undefined;
  schema: { validateSync(typed: string): Value };
  /** A fault in the stored value. */
  warning?: string | false;
  trailing?: ReactNode;
  onSave(value: Value): void;
}

function storedText(stored: string | number | null | undefined): string {
  return typeof stored === "number" ? String(Number(stored.toFixed(2))) : (stored ?? "");
}

/** A field that saves itself: after a pause, when it is left, and when its page closes. */
export function SavedField<Value>({
  stored,
  schema,
  warning,
  onSave,
  ...look
}: SavedFieldProps<Value>): ReactElement {
  const [draft, setDraft] = useState<{ text: string; saved: boolean; error?: string } | null>(null);
  const [lastStored, setLastStored] = useState(stored);
  if (stored !== lastStored) {
    setLastStored(stored);
    // Changed from outside, as by "Full": what was typed gives way.
    if (draft && !draft.saved) setDraft(null);
  }

  /** The reason, when the text cannot be saved. */
  function save(): string | undefined {
    if (!draft || draft.saved) return undefined;
    try {
      onSave(schema.validateSync(draft.text));
      setDraft({ text: draft.text, saved: true });
      return undefined;
    } catch (error) {
      if (ValidationError.isError(error)) return error.message;
      throw error;
    }
  }

  function leave(): void {
    const error = save();
    setDraft(draft && error ? { ...draft, error } : null);
  }

  const saveAfterPause = useEffectEvent(save);
  const saveOnClosing = useEffectEvent(() => {
    const error = save();
    if (error) showNotice(`${look.caption} is still ${storedText(stored) || "blank"}. ${error}`);
  });
  useEffect(() => {
    if (!draft) return;
    const timer = setTimeout(() => saveAfterPause(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useEffect(() => () => saveOnClosing(), []);

  return (
    <Field
      keypad="number"
      {...look}
      value={draft?.text ?? storedText(stored)}
      error={draft?.error ?? (warning || null)}
      onChange={(text) => setDraft({ text, saved: false })}
      onLeave={leave}
      onSubmit={leave}
    />
  );
}
