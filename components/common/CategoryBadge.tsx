import type { ReactElement } from "react";
import { Type } from "@/components/ui/Type";
import type { Metar } from "@/engine/core/reports";
import { useNow } from "@/hooks/useNow";
import type { TypeSize } from "@/theme/sizes";
import { metarLabel } from "@/utils/reportText";

interface CategoryBadgeProps {
  metar: Metar | null;
  size?: TypeSize;
}

/** A report's category as its word in its color. It turns to "Stale" by itself. */
export function CategoryBadge({ metar, size = "row" }: CategoryBadgeProps): ReactElement {
  const nowMs = useNow();
  const { word, tone } = metar ? metarLabel(metar, nowMs) : ({ word: "No report", tone: "muted" } as const);
  return (
    <Type size={size} tone={tone}>
      {word}
    </Type>
  );
}
