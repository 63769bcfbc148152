import { useState, type ReactElement } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import { useNow } from "@/hooks/useNow";
import type { RadarItem } from "@/hooks/weather/useRadar";
import { inForceText } from "@/utils/weather/stormText";
import { openAdvisory, OVERLAYS } from "./overlays";

const ROWS_AT_A_TIME = 12;

/** What the map outlines, for those who cannot tap it. */
export function RadarItemList({
  items,
  gaps,
}: {
  items: readonly RadarItem[];
  gaps: readonly string[];
}): ReactElement {
  const nowMs = useNow();
  const [rowCount, setRowCount] = useState(ROWS_AT_A_TIME);
  return (
    <Section caption="On the Map">
      {gaps.map((gap) => (
        <Note key={gap} tone="caution" text={gap} />
      ))}
      {items.length + gaps.length === 0 ? <Note text="Nothing of the kinds switched on is in view." /> : null}
      {items.slice(0, rowCount).map((item) => (
        <ListRow
          key={item.id}
          title={item.title}
          tone={item.kind === "outlook" ? "ink" : OVERLAYS[item.kind].tone}
          readings={[
            inForceText(item, nowMs),
            item.roughRings.length > 0 && "Outline missing: drawn roughly, by county",
          ]}
          onPress={() => openAdvisory(item.id)}
        />
      ))}
      {items.length > rowCount ? (
        <TextAction
          size="body"
          title={`Show More (${items.length - rowCount})`}
          onPress={() => setRowCount(rowCount + ROWS_AT_A_TIME)}
        />
      ) : null}
    </Section>
  );
}
