import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Press } from "@/components/ui/Press";
import { Type } from "@/components/ui/Type";
import type { Assessment, Finding, Remedy } from "@/engine/core/assessment";
import type { Saved } from "@/engine/core/records";
import type { Route } from "@/engine/core/trips";
import { confirmChecked } from "@/hooks/pilot/usePilotChecks";
import { saveRoute } from "@/hooks/trips/useRoutes";
import { SPACE } from "@/theme/sizes";

interface RemedyActionProps {
  finding: Finding;
  assessment: Assessment;
  route: Saved<Route>;
}

type RemedyStep = [title: string, act: () => void];

/** What settles a finding; null when there is nothing for the pilot to do here. */
export function remedyStep({ finding, assessment, route }: RemedyActionProps): RemedyStep | null {
  const openPlan = (): void => router.push(`/routes/${route.id}/plan`);
  const index = assessment.movements.find(({ findings }) => findings.includes(finding))?.waypointIndex ?? 0;
  const steps: Record<Remedy, RemedyStep> = {
    "answer-imsafe": ["Answer IMSAFE", () => router.push("/preflight/imsafe")],
    "confirm-notams": [
      "I Checked NOTAMs and TFRs Elsewhere",
      () => confirmChecked("notams", route.waypoints, route.id),
    ],
    "confirm-advisories": [
      "I Checked Advisories Elsewhere",
      () => confirmChecked("advisories", route.waypoints, route.id),
    ],
    "enter-observation": [
      `Enter What You See at ${finding.at}`,
      () => router.push({ pathname: "/preflight/observation", params: { ident: finding.at } }),
    ],
    "enter-wind": ["Enter the Wind Aloft", openPlan],
    "enter-fuel": [`${route.fuelOnBoardGal === undefined ? "Enter" : "Change"} the Fuel on Board`, openPlan],
    "enter-loads": ["Enter the Load", openPlan],
    "enter-temperature": [
      `Enter a Temperature for ${finding.at}`,
      () => router.push(`/routes/${route.id}/point?index=${index}`),
    ],
    "choose-time": ["Leave Now", () => saveRoute({ ...route, leaveNow: true }, route.id)],
  };
  if (finding.item === "alternate" && finding.status !== "pass") {
    return [
      `Choose an Alternate for ${finding.at}`,
      () => router.push(`/routes/${route.id}/alternates?index=${index}`),
    ];
  }
  return finding.remedy && finding.status !== "pass" ? steps[finding.remedy] : null;
}

export function RemedyAction({ step: [title, act] }: { step: RemedyStep }): ReactElement {
  return (
    <Press label={title} onPress={act} style={styles.action}>
      <Icon name="subdirectory-arrow-right" tone="muted" />
      <Type size="row">{title}</Type>
    </Press>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: SPACE.small,
    marginBottom: SPACE.small,
  },
});
