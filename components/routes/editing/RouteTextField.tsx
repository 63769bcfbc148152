import type { ReactElement } from "react";
import { Field } from "@/components/ui/Field";
import { Note } from "@/components/ui/Message";
import { Row } from "@/components/ui/Row";
import { TextAction } from "@/components/ui/TextAction";
import { MAX_ROUTE_CHARS } from "@/engine/navigation/routes/routeText";
import type { RouteEntry } from "@/hooks/trips/useRouteEntry";

interface RouteTextFieldProps {
  entry: RouteEntry;
  hint: string;
  submitTitle: string;
}

export function RouteTextField({ entry, hint, submitTitle }: RouteTextFieldProps): ReactElement {
  const title = entry.busy ? "Looking Up…" : entry.choices.length > 0 ? "Accept" : submitTitle;
  return (
    <>
      <Field
        caption="Route"
        keypad="code"
        placeholder="KAMW KIOW KALO KAMW"
        returnKeyType="go"
        // One over, so that a longer paste is refused instead of being cut short.
        maxLength={MAX_ROUTE_CHARS + 1}
        value={entry.text}
        hint={hint}
        error={entry.problem}
        onChange={entry.change}
        onSubmit={entry.submit}
      />
      {entry.choices.map((choice) => (
        <Note key={choice} tone="caution" text={choice} />
      ))}
      {entry.dirty ? (
        <Row>
          <TextAction size="row" title={title} disabled={entry.busy} onPress={entry.submit} />
          <TextAction size="row" title="Discard" onPress={entry.discard} />
        </Row>
      ) : null}
    </>
  );
}
