import { router } from "expo-router";
import type { ReactElement } from "react";
import { Reading } from "@/components/ui/Reading";
import { Column, Row } from "@/components/ui/Row";
import { useActiveMinimums } from "@/hooks/pilot/useMinimums";
import { useNow } from "@/hooks/useNow";
import { useImsafe } from "@/hooks/pilot/usePilotChecks";
import { imsafeSummary } from "@/utils/trips/imsafeText";

export function PilotReadings(): ReactElement {
  const minimums = useActiveMinimums();
  const imsafe = imsafeSummary(useImsafe(), useNow());
  return (
    <Row>
      <Column>
        <Reading
          caption="Minimums"
          size="row"
          value={minimums?.name ?? "Not set"}
          tone={minimums ? "ink" : "caution"}
          onPress={() => router.push("/preflight/minimums")}
        />
      </Column>
      <Column>
        <Reading
          caption="IMSAFE"
          size="row"
          value={imsafe.text}
          tone={imsafe.tone}
          onPress={() => router.push("/preflight/imsafe")}
        />
      </Column>
    </Row>
  );
}
