import { useState, type ReactElement, type ReactNode } from "react";
import { TextAction } from "./TextAction";

interface ShortListProps<Item> {
  items: readonly Item[];
  /** Those shown until the user asks for all. */
  first: readonly Item[];
  /** As in "Show All 12 Altitudes". */
  noun: string;
  children(shown: readonly Item[]): ReactNode;
}

export function ShortList<Item>({ items, first, noun, children }: ShortListProps<Item>): ReactElement {
  const [whole, setWhole] = useState(false);
  // The action would take as much room as one more item.
  const short = !whole && items.length > first.length + 1;
  return (
    <>
      {children(short ? first : items)}
      {short ? (
        <TextAction size="body" title={`Show All ${items.length} ${noun}`} onPress={() => setWhole(true)} />
      ) : null}
    </>
  );
}
