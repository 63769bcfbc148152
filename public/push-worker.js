// The service worker's part in push: it shows a warning, and opens its text when it is tapped.

self.addEventListener("push", (event) => {
  const { tag, ...message } = event.data.json();
  event.waitUntil(
    self.registration.showNotification(message.title, {
      body: message.body,
      data: message,
      tag,
      // An upgrade replaces the earlier notification, and has to sound again.
      renotify: true,
      requireInteraction: true,
    }),
  );
});

async function openWarning(message) {
  const [open] = await self.clients.matchAll({ type: "window", includeUncontrolled: true });
  if (!open)
    return self.clients.openWindow(
      `/weather/advisory/${encodeURIComponent(message.id)}${message.sample ? "" : "?live=1"}`,
    );
  open.postMessage({ tappedPush: message });
  return open.focus();
}

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(openWarning(event.notification.data));
});
