import { isAllowedEndpoint } from "./webPush";

// The validator alone: nothing here is sent anywhere.
test.each([
  "https://fcm.googleapis.com/fcm/send/abc",
  "https://updates.push.services.mozilla.com/wpush/v2/abc",
  "https://web.push.apple.com/abc",
  "https://wns2-by3p.notify.windows.com/w/?token=abc",
])("allows %s", (endpoint) => expect(isAllowedEndpoint(endpoint)).toBe(true));

test.each([
  "http://fcm.googleapis.com/fcm/send/abc",
  "https://fcm.googleapis.com:8443/fcm/send/abc",
  "https://fcm.googleapis.com.example.org/abc",
  "https://fcm.googleapis.com@example.org/abc",
  "https://user@fcm.googleapis.com/abc",
  "https://example.org/fcm.googleapis.com",
  "https://notpush.apple.com/abc",
  "https://127.0.0.1/abc",
  "blob:https://push.example.org/abc",
  "fcm.googleapis.com",
  "",
])("refuses %j", (endpoint) => expect(isAllowedEndpoint(endpoint, ["https://push.example.org"])).toBe(false));

test("allows an origin that the operator has named, and no other port of it", () => {
  expect(isAllowedEndpoint("https://push.example.org/abc", ["https://push.example.org"])).toBe(true);
  expect(isAllowedEndpoint("https://push.example.org:444/abc", ["https://push.example.org"])).toBe(false);
});
