import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MapView } from "@/components/map/MapView";
import { Section } from "@/components/ui/Section";
import { Type } from "@/components/ui/Type";
import type { Advisory } from "@/engine/core/advisories";
import { useNow } from "@/hooks/useNow";
import { SPACE } from "@/theme/sizes";
import { heightsText } from "@/utils/weather/hazardText";
import { inForceText, unwrapped } from "@/utils/weather/stormText";
import { joinReadings } from "@/utils/unitText";
import { OVERLAYS } from "./overlays";

export function AdvisoryText({ advisory }: { advisory: Advisory }): ReactElement {
  const { id, kind, hazard, title, text, polygon } = advisory;
  const nowMs = useNow();
  const tone = kind === "CWA" || kind === "outlook" ? "ink" : OVERLAYS[kind].tone;
  const shape = useMemo(() => {
    const points = polygon.map(([lon, lat]) => ({ lat, lon }));
    const isContour = hazard === "freezing-level";
    return {
      fit: points,
      ...(isContour ? { lines: [{ id, points, tone }] } : { areas: [{ id, polygon, tone }] }),
    };
  }, [hazard, id, polygon, tone]);

  return (
    <View style={styles.advisory}>
      <Type size="action" tone={tone} role="heading" aria-level={2}>
        {title}
      </Type>
      <Type size="caption">{joinReadings(inForceText(advisory, nowMs), heightsText(advisory))}</Type>
      <Section>
        <Type selectable>
          {kind === "warning" || kind === "watch" || kind === "MCD" ? unwrapped(text) : text}
        </Type>
      </Section>
      {polygon.length > 0 ? (
        <Section>
          <MapView {...shape} summary={`The area of this ${title}.`} />
        </Section>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ advisory: { paddingBottom: SPACE.medium } });
