import { useState } from "react";
import { ValidationError, type AnySchema, type InferType } from "yup";
import { create } from "zustand";

type Entries = Record<string, string | boolean>;

/** What was typed and not yet saved, by form, so that leaving a page loses nothing. */
const useDrafts = create<Record<string, Entries | undefined>>(() => ({}));

export interface Form<Typed extends Entries, Checked> {
  typed: Typed;
  /** Null while anything is wrong; calculators show their answer from it as the user types. */
  checked: Checked | null;
  dirty: boolean;
  /** Some error is on show. */
  hasErrors: boolean;
  change(entries: Partial<Typed>): void;
  /** Props for a `Field`. Its error shows once it has been left, or the form submitted. */
  field(name: keyof Typed & string): {
    value: string;
    error: string | null;
    onChange(text: string): void;
    onLeave(): void;
  };
  /** Calls `save` and drops the draft, or shows every error. */
  submit(save: (checked: Checked) => void): void;
  discard(): void;
}

function check(
  schema: AnySchema,
  typed: Entries,
): { checked: unknown; errors: Map<string | undefined, string> } {
  try {
    return { checked: schema.validateSync(typed, { abortEarly: false }), errors: new Map() };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return {
      checked: null,
      errors: new Map(error.inner.map(({ path, message }) => [path, message] as const).reverse()),
    };
  }
}

/** A yup-checked form. `initial` may change, as when a METAR arrives: it fills what the user has not touched. */
export function useForm<Typed extends Entries, Schema extends AnySchema>(
  draftName: string,
  schema: Schema,
  initial: Typed,
): Form<Typed, InferType<Schema>> {
  const draft = useDrafts((drafts) => drafts[draftName]);
  const [left, setLeft] = useState<string[] | "all">([]);
  const typed = { ...initial, ...draft };
  const { checked, errors } = check(schema, typed);
  const shownError = (name: string): string | null =>
    ((left === "all" || left.includes(name)) && errors.get(name)) || null;

  function change(entries: Partial<Entries>): void {
    useDrafts.setState((drafts) => ({ [draftName]: { ...drafts[draftName], ...(entries as Entries) } }));
  }

  function discard(): void {
    useDrafts.setState({ [draftName]: undefined });
    setLeft([]);
  }

  return {
    typed,
    checked: checked as InferType<Schema> | null,
    dirty: Object.keys(draft ?? {}).some((name) => typed[name] !== initial[name]),
    hasErrors: Object.keys(typed).some(shownError),
    change,
    discard,
    field: (name) => ({
      value: String(typed[name] ?? ""),
      error: shownError(name),
      onChange: (text) => change({ [name]: text }),
      onLeave: () => setLeft((names) => (names === "all" ? names : [...names, name])),
    }),
    submit(save) {
      if (checked === null) return setLeft("all");
      save(checked);
      discard();
    },
  };
}
