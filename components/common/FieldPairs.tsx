import type { ComponentProps, ReactElement } from "react";
import { Field } from "@/components/ui/Field";
import { Column, Row } from "@/components/ui/Row";

type FieldProps = ComponentProps<typeof Field>;
export type FieldLook = Pick<FieldProps, "caption" | "keypad" | "unit" | "hint" | "placeholder">;

interface FieldPairsProps<Name extends string> {
  form: { field(name: NoInfer<Name>): Pick<FieldProps, "value" | "error" | "onChange" | "onLeave"> };
  fields: Record<Name, FieldLook>;
}

/** A form's short fields, two to a row. They take numbers unless they name another keypad. */
export function FieldPairs<Name extends string>({ form, fields }: FieldPairsProps<Name>): ReactElement {
  const names = Object.keys(fields) as Name[];
  const pairs = names.flatMap((_, index) => (index % 2 === 0 ? [names.slice(index, index + 2)] : []));
  return (
    <>
      {pairs.map((pair) => (
        <Row key={pair[0]}>
          {pair.map((name) => (
            <Column key={name}>
              <Field keypad="number" {...fields[name]} {...form.field(name)} />
            </Column>
          ))}
        </Row>
      ))}
    </>
  );
}
