import { requireOptionalNativeModule } from "expo";
import { Platform } from "react-native";
import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";
import { MINUTE_MS } from "@/engine/core/time";
import { ANDROID_WIDGETS, androidWidget } from "@/widgets/AndroidWidget";
import { frameAt, type Snapshot } from "@/widgets/snapshot";
import { refreshedSnapshot } from "./currentSnapshot";

/** Android may ring an alarm this much late, so each frame is drawn this much early. */
const ALARM_WINDOW_MS = 10 * MINUTE_MS;

/** In modules/widget-alarm. */
const alarm = requireOptionalNativeModule<{ redrawWithin(fromMs: number, windowMs: number): void }>(
  "WidgetAlarm",
);

/** An Android widget is a still picture, so an alarm asks for the next one. */
function draw(name: string, snapshot: Snapshot): ReturnType<typeof androidWidget> {
  const aheadMs = Date.now() + ALARM_WINDOW_MS;
  const next = snapshot.find(({ fromMs }) => fromMs > aheadMs);
  if (next) alarm?.redrawWithin(next.fromMs - ALARM_WINDOW_MS, ALARM_WINDOW_MS);
  return androidWidget(name, frameAt(snapshot, aheadMs));
}

export async function showSnapshot(snapshot: Snapshot): Promise<void> {
  for (const widgetName of ANDROID_WIDGETS)
    await requestWidgetUpdate({ widgetName, renderWidget: () => draw(widgetName, snapshot) });
}

export function registerGlanceTasks(): void {
  if (Platform.isTV) return;
  registerWidgetTaskHandler(async ({ widgetInfo, widgetAction, renderWidget }) => {
    if (widgetAction !== "WIDGET_DELETED")
      renderWidget(draw(widgetInfo.widgetName, await refreshedSnapshot()));
  });
}
