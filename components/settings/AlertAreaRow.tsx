import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Choices } from "@/components/ui/Choices";
import { Note } from "@/components/ui/Message";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { MAX_ALERT_RADIUS_MI } from "@/engine/core/storms";
import { changeAlerts, type AlertAreaState } from "@/hooks/weather/useAlertAreas";
import { SPACE } from "@/theme/sizes";

const RADII = [1, 10, 25, MAX_ALERT_RADIUS_MI].map((radiusMi) => ({
  value: radiusMi,
  title: `${radiusMi} mi`,
}));

interface AlertAreaRowProps {
  name: string;
  /** Undefined for a Favorite without alerts. */
  area: AlertAreaState | undefined;
  blocked: boolean;
  onSwitchOn(): void;
}

export function AlertAreaRow({ name, area, blocked, onSwitchOn }: AlertAreaRowProps): ReactElement {
  return (
    <View>
      <SwitchRow
        size="row"
        title={name}
        on={area?.wanted ?? false}
        disabled={blocked}
        onChange={() => (area?.wanted ? changeAlerts(area.id, { wanted: false }) : onSwitchOn())}
      />
      {area && !area.wanted ? (
        <Note tone="caution" text="Pending: alerts may still come until the server has been told." />
      ) : null}
      {area?.wanted && !blocked ? (
        <View style={styles.details}>
          <Note
            tone={area.registered ? "good" : "caution"}
            text={area.registered ? "Active" : "Pending: do not count on alerts here yet."}
          />
          <Choices
            caption="Warnings Within"
            size="body"
            options={RADII}
            value={area.radiusMi}
            onChange={(radiusMi) => changeAlerts(area.id, { radiusMi })}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingLeft: SPACE.section + SPACE.medium, paddingBottom: SPACE.small },
});
