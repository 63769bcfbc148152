import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Choices } from "@/components/ui/Choices";
import { useFocusPlace } from "@/hooks/places/useFocusPlace";
import { useNearbyAdvisories } from "@/hooks/weather/useHazards";

const TITLES = {
  pireps: "PIREPs",
  advisories: "Advisories",
  notams: "NOTAMs",
  winds: "Winds",
  icing: "Icing",
  turbulence: "Turbulence",
  graphical: "Charts",
};

export type HazardTab = keyof typeof TITLES;

/** The tabs at the top of every hazard page. The place goes along from page to page. */
export function HazardTabs({ current }: { current: HazardTab }): ReactElement {
  const params = useLocalSearchParams();
  const { data } = useNearbyAdvisories(useFocusPlace());
  const nearbyCount = data?.nearby.length;
  const options = (Object.keys(TITLES) as HazardTab[]).map((value) => ({
    value,
    title: value === "advisories" && nearbyCount ? `${TITLES[value]} (${nearbyCount})` : TITLES[value],
  }));
  return (
    <Choices
      tabs
      caption="Hazards"
      size="body"
      options={options}
      value={current}
      onChange={(tab) => router.replace({ pathname: `/hazards/${tab}`, params })}
    />
  );
}
