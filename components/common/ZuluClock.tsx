import type { ReactElement } from "react";
import { Type } from "@/components/ui/Type";
import { zuluText } from "@/engine/core/wording";
import { useNow } from "@/hooks/useNow";
import { spoken } from "@/utils/speech";

export function ZuluClock(): ReactElement {
  const time = zuluText(useNow());
  return (
    <Type size="caption" tone="muted" centered tabular role="timer" aria-label={spoken(time)}>
      {time}
    </Type>
  );
}
