import { createStore } from "zustand/vanilla";
import { createQueue } from "@/engine/core/queue";
import type { Saved } from "@/engine/core/records";
import { alertAreaRecord, type AlertArea } from "@/schemas/records/alerts";
import { connection, isSample } from "@/services/backend/connection";
import { createBackendChannel } from "@/services/push/backendChannel";
import { localChannel } from "@/services/push/localChannel";
import { PushError, type PushPermission, type PushProblem } from "@/services/push/pushChannel";
import { pushDevice } from "@/services/push/pushDevice";
import { createCollection } from "./collection";

/** Never synced or backed up: a token belongs to its device. */
export const alertAreas = createCollection("alertAreas", alertAreaRecord);

export const pushState = createStore<{ permission: PushPermission | null; problem: PushProblem | null }>(
  () => ({
    permission: null,
    problem: null,
  }),
);

export function changeAlertArea(id: string, fields: Partial<AlertArea>): void {
  const area = alertAreas.get(id);
  if (area) alertAreas.save({ ...area, ...fields }, id);
}

export const backendChannel = createBackendChannel({
  get: (id) => alertAreas.get(id)?.pushToken ?? null,
  set: (id, pushToken) => changeAlertArea(id, { pushToken, registeredAs: null }),
});

function registration({ sample, radiusMi }: AlertArea): string {
  return `${sample ? "local" : connection.getState().address} ${radiusMi}`;
}

export function isRegistered(area: AlertArea): boolean {
  return area.registeredAs === registration(area);
}

/** Registered again once in each run, in case the token has changed or the backend has lost the area. */
const renewedIds = new Set<string>();

async function settle(area: Saved<AlertArea>): Promise<void> {
  const { id, lat, lon, radiusMi } = area;
  const channel = area.sample ? localChannel : backendChannel;
  if (!area.wanted) {
    changeAlertArea(id, { registeredAs: null });
    await channel.unregister(id);
    if (!alertAreas.get(id)?.wanted) alertAreas.remove(id);
  } else if (pushState.getState().permission === "granted" && !(isRegistered(area) && renewedIds.has(id))) {
    const registeredAs = registration(area);
    const pushToken = await channel.register(id, lat, lon, radiusMi);
    // The reply may be the first sign that this backend serves samples.
    if (area.sample !== isSample(connection.getState())) return;
    changeAlertArea(id, { pushToken, registeredAs });
    renewedIds.add(id);
  }
}

/** An area set before the first reply could not know that this backend serves only samples. */
function adoptIntoDemo(id: string): void {
  const source = connection.getState();
  const area = alertAreas.get(id);
  if (area && !area.sample && area.registeredAs === null && isSample(source) && !source.sampleChosen)
    changeAlertArea(id, { sample: true });
}

async function settleAll(): Promise<void> {
  await alertAreas.open();
  pushState.setState({ permission: await pushDevice.permission() });
  let problem: PushProblem | null = null;
  for (const { id } of alertAreas.store.getState().live) {
    adoptIntoDemo(id);
    const area = alertAreas.get(id);
    // Under sample weather the real areas are left as they are, and keep their real warnings.
    if (!area || area.sample !== isSample(connection.getState())) continue;
    await settle(area).catch((error: unknown) => {
      problem = error instanceof PushError ? error.problem : "refused";
    });
  }
  pushState.setState({ problem });
}

const inTurn = createQueue();

/** Brings the channel into line with the saved areas. What fails stays pending until the next call. */
export function settleAlertAreas(): Promise<void> {
  return inTurn(settleAll);
}
