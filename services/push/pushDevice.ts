import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import { ANDROID_ALERT_CHANNEL } from "@/engine/core/storms";
import type { PushDevice, PushPermission } from "./pushChannel";

function toPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  return granted ? "granted" : canAskAgain ? "undecided" : "denied";
}

/** Android shows its permission prompt only to an app that has a channel. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(ANDROID_ALERT_CHANNEL, {
    name: "Warnings and watches",
    importance: Notifications.AndroidImportance.MAX,
  });
}

export const pushDevice: PushDevice = {
  platform: Platform.OS === "ios" ? "ios" : "android",
  permission: async () => toPermission(await Notifications.getPermissionsAsync()),
  async askPermission() {
    await createAndroidChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },
  openSettings: () => void Linking.openSettings(),
  async token() {
    await createAndroidChannel();
    // The platform's own token: the Expo push token would involve Expo's service.
    return (await Notifications.getDevicePushTokenAsync()).data as string;
  },
  onTap(handler) {
    // Without this, a warning that arrives while the app is open is not shown.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    function open(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    open(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
