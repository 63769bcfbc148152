import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Page } from "@/components/common/Page";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { TextAction } from "@/components/ui/TextAction";
import { changeAppearance, useAppearance } from "@/hooks/shell/useSettings";

export default function SettingsScreen(): ReactElement {
  const { inverted, followsSystem, nightMode } = useAppearance();
  return (
    <Page title={`Settings (v${Constants.expoConfig?.version})`}>
      <SwitchRow title="Night Mode" on={nightMode} onChange={(on) => changeAppearance({ nightMode: on })} />
      <SwitchRow title="Invert Colors" on={inverted} onChange={(on) => changeAppearance({ inverted: on })} />
      {followsSystem ? null : (
        <TextAction
          size="body"
          title="Follow the System's Colors"
          onPress={() => changeAppearance({ inverted: null })}
        />
      )}
      <Section>
        <TextAction title="Units" onPress={() => router.push("/settings/units")} />
        <TextAction title="Weather Alerts" onPress={() => router.push("/settings/alerts")} />
        <TextAction title="Sync and Backup" onPress={() => router.push("/settings/sync")} />
        <TextAction title="Weather Source" onPress={() => router.push("/settings/source")} />
        <TextAction title="About" onPress={() => router.push("/settings/about")} />
      </Section>
    </Page>
  );
}
