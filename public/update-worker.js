// A page that has just started asks a waiting version to take over. It does so only when no other
// tab is still running the old version.
self.addEventListener("message", (event) => {
  if (event.data !== "take-over-if-alone") return;
  event.waitUntil(
    self.clients
      .matchAll({ type: "window", includeUncontrolled: true })
      .then((tabs) => (tabs.length === 1 ? self.skipWaiting() : undefined)),
  );
});
