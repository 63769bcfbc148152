import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { createWidget } from "expo-widgets";
import { Platform } from "react-native";
import { updateApplicationContext } from "react-native-watch-connectivity";
import { AppleWidget } from "@/widgets/AppleWidget";
import type { Snapshot } from "@/widgets/snapshot";
import { refreshedSnapshot } from "./currentSnapshot";

const REFRESH_TASK = "refresh-glance";
const REFRESH_MIN = 30;

/** Named as in app.json. */
const widget = createWidget("Glance", AppleWidget);

/** The system steps through the frames by itself, on the phone and on the watch. */
export async function showSnapshot(snapshot: Snapshot): Promise<void> {
  widget.updateTimeline(snapshot.map((frame) => ({ date: new Date(frame.fromMs), props: frame })));
  updateApplicationContext({ snapshot: JSON.stringify(snapshot) });
}

export function registerGlanceTasks(): void {
  if (Platform.isTV) return;
  defineTask(REFRESH_TASK, async () => {
    await showSnapshot(await refreshedSnapshot());
    return BackgroundTaskResult.Success;
  });
  // With Background App Refresh off, the widgets just turn stale.
  registerTaskAsync(REFRESH_TASK, { minimumInterval: REFRESH_MIN }).catch(() => {});
}
