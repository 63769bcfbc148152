import { startLiveBackend } from "@/tests/support/liveBackend";
import { launchApp, network, quitApp, startBackend } from "@/tests/support/phone";
import { startPushReceivers } from "@/tests/support/pushReceivers";

const AMES = { kind: "place", icao: null, name: "Ames, IA", lat: 41.9921, lon: -93.6218, order: 0 };
const saveAmes = ({ favorites }) => favorites.save(AMES, "41.99_-93.62");
const cleanups = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0)) await cleanup();
  resetPhonePush();
});

async function startRealPush(warnings) {
  const receivers = await startPushReceivers();
  const backend = await startLiveBackend({ blank: true, warnings }, receivers.settings);
  cleanups.push(backend.kill, receivers.close);
  await require("@/stores/launch").openStores();
  require("@/services/backend/connection").connection.setState({ address: backend.origin });
  phonePush.token = receivers.newToken(require("react-native").Platform.OS);
  return receivers;
}

test("check 10: through the local channel, a warning in an alert area opens its text", async () => {
  await startBackend();
  const { screen, press, act } = await launchApp("/weather/warnings", saveAmes);
  await screen.findByText("No warnings or watches");
  await press("Notify Me of Warnings");
  await press("Ames, IA", "switch");
  await screen.findByText("Active");

  const elsewhere = { id: "elsewhere", title: "Flood Warning", body: "", sample: true };
  const { localChannel } = require("@/services/push/localChannel");
  await act(async () => expect(await localChannel.issue(elsewhere, { lat: 41.3, lon: -95.9 })).toBe(false));
  await press("Send a Sample Warning");
  await screen.findByText("Sample, not real: Tornado Warning");
  expect(screen.getByText(/An invented warning for Ames, IA/)).toBeTruthy();
  expect(network.requested.filter((url) => url.includes("/push"))).toEqual([]);
});

test("check 10: an area left pending is registered at the next launch, and a tap on its push opens the text from cold", async () => {
  const receivers = await startRealPush(["ames-tornado"]);
  network.online = false;
  const first = await launchApp("/settings/alerts", saveAmes);
  await first.press("Ames, IA", "switch");
  await first.screen.findByText("The server could not be reached.");
  expect(first.screen.getByText(/^Pending/)).toBeTruthy();

  network.online = true;
  const { waitFor } = await launchApp("/settings");
  await waitFor(() => expect(receivers.received).toMatchObject([{ token: phonePush.token }]));

  await quitApp();
  phonePush.tap(receivers.received[0].message);
  const { screen, router, act, press, waitFor: eventually } = await launchApp("/settings");
  await screen.findByText(/capable of producing a tornado is near Ames/);

  act(() => router.push("/settings/alerts"));
  await screen.findByText("Active");
  await press("Ames, IA", "switch");
  await screen.findByRole("switch", { name: "Ames, IA", checked: false });
  await eventually(() => expect(screen.queryByText(/^Pending/)).toBeNull());
  expect(network.requested.filter((url) => url.endsWith("/removal"))).toHaveLength(1);
});

test("with notifications refused, the switches are disabled beside a link to Settings", async () => {
  await startBackend();
  phonePush.answer = "denied";
  const { screen, press } = await launchApp("/settings/alerts", saveAmes);
  await press("Ames, IA", "switch");
  await screen.findByRole("switch", { name: "Ames, IA", disabled: true, checked: false });
  await press("Open Settings", "link");
  expect(require("react-native").Linking.openSettings).toHaveBeenCalled();
});
