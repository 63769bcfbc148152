import type { PushDevice, PushPermission } from "./pushChannel";

/** Absent over plain HTTP, and in Safari on a phone until the app is on the home screen. */
const isSupported = (): boolean => "serviceWorker" in navigator && "PushManager" in window;

function toPermission(permission: NotificationPermission): PushPermission {
  return permission === "default" ? "undecided" : permission;
}

function hasKey({ options }: PushSubscription, vapidPublicKey: string | null): boolean {
  const held = btoa(
    String.fromCharCode(...new Uint8Array(options.applicationServerKey ?? new ArrayBuffer(0))),
  );
  return held.replace(/\+/g, "-").replace(/\//g, "_").replace(/=/g, "") === vapidPublicKey;
}

export const pushDevice: PushDevice = {
  platform: "web",
  permission: async () => (isSupported() ? toPermission(Notification.permission) : "unsupported"),
  askPermission: async () =>
    isSupported() ? toPermission(await Notification.requestPermission()) : "unsupported",
  openSettings: null,
  async token(vapidPublicKey) {
    const { pushManager } = await navigator.serviceWorker.ready;
    const held = await pushManager.getSubscription();
    // A browser refuses a second key while it holds a subscription under the first.
    if (held && !hasKey(held, vapidPublicKey)) await held.unsubscribe();
    const subscription = await pushManager.subscribe({
      userVisibleOnly: true,
      applicationServerKey: vapidPublicKey,
    });
    const { endpoint, keys } = subscription.toJSON();
    return JSON.stringify({ endpoint, keys });
  },
  onTap(handler) {
    const listener = ({ data }: MessageEvent<{ tappedPush?: unknown } | null>): void =>
      handler(data?.tappedPush);
    navigator.serviceWorker?.addEventListener("message", listener);
    return () => navigator.serviceWorker?.removeEventListener("message", listener);
  },
};
