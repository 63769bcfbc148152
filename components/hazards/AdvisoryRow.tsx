import { router } from "expo-router";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { numberText } from "@/engine/core/wording";
import type { NearAdvisory } from "@/engine/weather/nearby";
import { useNow } from "@/hooks/useNow";
import { HAZARD_TITLES, heightsText, zuluDayText } from "@/utils/weather/hazardText";
import { joinReadings } from "@/utils/unitText";

/** Opens the advisory's text. */
export function AdvisoryRow({ advisory, distanceNm }: NearAdvisory): ReactElement {
  const nowMs = useNow();
  const { id, kind, hazard, title, validFrom, validTo } = advisory;
  const until = zuluDayText(validTo, nowMs);
  return (
    <ListRow
      title={HAZARD_TITLES[hazard]}
      tone={kind === "SIGMET" ? "bad" : "ink"}
      readings={[
        joinReadings(title, distanceNm === 0 ? "Overhead" : `${numberText(Math.max(1, distanceNm))} NM away`),
        joinReadings(
          heightsText(advisory),
          Date.parse(validFrom) > nowMs ? `${zuluDayText(validFrom, nowMs)} to ${until}` : `Until ${until}`,
        ),
      ]}
      onPress={() => router.push({ pathname: "/weather/advisory/[id]", params: { id } })}
    />
  );
}
