import type { ReactElement } from "react";
import type { Pirep } from "@/engine/core/reports";
import { countText } from "@/engine/core/wording";
import type { Near } from "@/engine/weather/nearby";
import { FoldedRows } from "./FoldedRows";
import { PirepRow } from "./PirepRow";

interface PirepListProps {
  pireps: Near<Pirep>[];
  shownAtFirst: number;
}

/** An urgent report is never folded away. */
export function PirepList({ pireps, shownAtFirst }: PirepListProps): ReactElement {
  const unfoldedCount = Math.max(shownAtFirst, pireps.findLastIndex(({ urgent }) => urgent) + 1);
  return (
    <FoldedRows
      key={unfoldedCount}
      items={pireps}
      shownAtFirst={unfoldedCount}
      title={(count) => `Show ${countText(count, "More Report")}`}
    >
      {(pirep) => <PirepRow key={pirep.id} pirep={pirep} />}
    </FoldedRows>
  );
}
