import { useState, type ReactElement } from "react";
import { TextAction } from "@/components/ui/TextAction";

const ROWS_PER_PRESS = 20;

interface FoldedRowsProps<Item> {
  items: Item[];
  /** How many are on show before the first press. */
  shownAtFirst?: number;
  /** The action's title, from the number still folded. */
  title(count: number): string;
  children(item: Item): ReactElement;
}

/** Rows that are one tap away. They come a screenful or two at a time, so that the tap stays quick. */
export function FoldedRows<Item>({
  items,
  shownAtFirst = 0,
  title,
  children,
}: FoldedRowsProps<Item>): ReactElement {
  const [shownCount, setShownCount] = useState(shownAtFirst);
  return (
    <>
      {items.slice(0, shownCount).map((item) => children(item))}
      {items.length > shownCount ? (
        <TextAction
          size="row"
          title={title(items.length - shownCount)}
          onPress={() => setShownCount(shownCount + ROWS_PER_PRESS)}
        />
      ) : null}
    </>
  );
}
