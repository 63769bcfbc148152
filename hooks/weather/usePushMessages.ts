import { router } from "expo-router";
import { useEffect } from "react";
import { AppState } from "react-native";
import type { PushMessage } from "@/engine/core/storms";
import { connection } from "@/services/backend/connection";
import { localChannel } from "@/services/push/localChannel";
import { backendChannel, settleAlertAreas } from "@/stores/alertAreas";
import { openedPush } from "@/stores/openedPush";

function openWarning(message: PushMessage): void {
  openedPush.setState({ message });
  router.push(`/weather/advisory/${message.id}${message.sample ? "" : "?live=1"}`);
}

/** Opens a tapped warning, and retries pending areas at launch, on return to the app and on a change of source. */
export function usePushMessages(): void {
  useEffect(() => {
    const settle = (): void => void settleAlertAreas();
    settle();
    const foreground = AppState.addEventListener("change", (state) => state === "active" && settle());
    const stops = [
      localChannel.onMessage(openWarning),
      backendChannel.onMessage(openWarning),
      connection.subscribe(settle),
    ];
    return () => {
      foreground.remove();
      for (const stop of stops) stop();
    };
  }, []);
}
