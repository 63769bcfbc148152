import { useEffect } from "react";
import { useStore } from "zustand";
import { placeId, placeTitle, type Place } from "@/engine/airports/places";
import type { Saved } from "@/engine/core/records";
import { coarsePosition, SAMPLE_ALERT_PREFIX } from "@/engine/core/storms";
import type { AlertArea } from "@/schemas/records/alerts";
import { connection, isSample } from "@/services/backend/connection";
import { localChannel } from "@/services/push/localChannel";
import type { PushPermission, PushProblem } from "@/services/push/pushChannel";
import { pushDevice } from "@/services/push/pushDevice";
import { alertAreas, changeAlertArea, isRegistered, pushState, settleAlertAreas } from "@/stores/alertAreas";
import { LOCAL_WARNING_ID } from "@/stores/openedPush";
import { useRecords } from "@/hooks/useRecords";
import { useWeatherSource } from "@/hooks/shell/useSettings";

export type { PushProblem };
export type AlertAreaState = Saved<AlertArea> & { registered: boolean };

const DEFAULT_RADIUS_MI = 10;

export const openNotificationSettings = pushDevice.openSettings;
export const retryAlertAreas = settleAlertAreas;

/** The areas of the weather on show: the real ones, or those made under sample weather. */
export function useAlertAreas(): {
  areas: AlertAreaState[];
  permission: PushPermission | null;
  problem: PushProblem | null;
} {
  const { sample } = useWeatherSource();
  const areas = useRecords(alertAreas).filter((area) => area.sample === sample);
  useEffect(() => void settleAlertAreas(), []);
  const { permission, problem } = useStore(pushState);
  const states = areas.map((area) => ({
    ...area,
    registered: isRegistered(area) && permission !== "undecided",
  }));
  return { areas: states, permission, problem };
}

export function changeAlerts(id: string, fields: Partial<Pick<AlertArea, "wanted" | "radiusMi">>): void {
  changeAlertArea(id, fields);
  void settleAlertAreas();
}

export async function askForNotifications(): Promise<boolean> {
  const permission = await pushDevice.askPermission();
  pushState.setState({ permission });
  void settleAlertAreas();
  return permission === "granted";
}

/** Asks for permission first, and adds nothing without it. */
export async function addAlertArea(place: Place): Promise<void> {
  if (pushState.getState().permission !== "granted" && !(await askForNotifications())) return;
  await alertAreas.open();
  const sample = isSample(connection.getState());
  const held = alertAreas.store
    .getState()
    .live.find((area) => area.placeId === placeId(place) && area.sample === sample);
  if (held) return changeAlerts(held.id, { wanted: true });
  alertAreas.save({
    ...coarsePosition(place),
    radiusMi: DEFAULT_RADIUS_MI,
    placeId: placeId(place),
    name: placeTitle(place),
    sample,
    wanted: true,
    pushToken: null,
    registeredAs: null,
  });
  void settleAlertAreas();
}

export function sendSampleWarning(area: AlertArea): void {
  const message = {
    id: LOCAL_WARNING_ID,
    title: `${SAMPLE_ALERT_PREFIX}Tornado Warning`,
    body: `An invented warning for ${area.name}. A real one names the storm, its path and what to do. Nobody is in danger.`,
    sample: true,
  };
  void localChannel.issue(message, area);
}
