// The phone's side of push. Like the phone itself, it outlives a relaunch of the app.
const freshPhone = () => ({
  permission: "undecided",
  answer: "granted",
  token: "unset",
  lastResponse: null,
  listeners: new Set(),
  /** Taps a notification. With the app closed, the next launch finds it. */
  tap(data) {
    this.lastResponse = { notification: { request: { content: { data } } } };
    this.listeners.forEach((listener) => listener(this.lastResponse));
  },
});

globalThis.phonePush = freshPhone();
globalThis.resetPhonePush = () => Object.assign(globalThis.phonePush, freshPhone());

jest.mock("expo-notifications", () => {
  const phone = globalThis.phonePush;
  const status = () => ({
    granted: phone.permission === "granted",
    canAskAgain: phone.permission !== "denied",
  });
  return {
    AndroidImportance: { MAX: 7 },
    setNotificationChannelAsync: async () => null,
    setNotificationHandler: () => {},
    getPermissionsAsync: async () => status(),
    async requestPermissionsAsync() {
      if (phone.permission === "undecided") phone.permission = phone.answer;
      return status();
    },
    getDevicePushTokenAsync: async () => ({ data: phone.token }),
    getLastNotificationResponse: () => phone.lastResponse,
    clearLastNotificationResponse: () => (phone.lastResponse = null),
    addNotificationResponseReceivedListener(listener) {
      phone.listeners.add(listener);
      return { remove: () => phone.listeners.delete(listener) };
    },
  };
});
