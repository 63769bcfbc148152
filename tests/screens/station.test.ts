import { launchApp, network, startBackend } from "@/tests/support/phone";

const reports = [
  "METAR KDEN 061753Z 27020KT 10SM OVC012 05/02 A2992",
  // Its runways 24 and 33 have true headings of 240 and 330.
  "METAR HEMM 061750Z 27020KT CAVOK 18/09 Q1015",
];

test("check 2: a 1,200 ft overcast with 10 SM is MVFR in blue", async () => {
  await startBackend({ blank: true, reports });
  const { screen } = await launchApp("/station/KDEN");
  const { color } = require("react-native").StyleSheet.flatten((await screen.findByText("MVFR")).props.style);
  expect(["#5AA9FF", "#0B5FD0"]).toContain(color);
  expect(
    screen.getByLabelText(/MVFR\. Wind 270 degrees at 20 knots\. Visibility 10 or more statute miles/),
  ).toBeTruthy();
});

test("check 3: in a wind of 270 at 20 the diagram favors runway 24", async () => {
  await startBackend({ blank: true, reports });
  const { screen } = await launchApp("/station/HEMM/diagram");
  expect(
    await screen.findByLabelText("Runway 24. Headwind 17 knots. Crosswind 10 knots from the right"),
  ).toBeTruthy();
});

test("check 8: offline, a station shows its cached report and that copy's time", async () => {
  await startBackend({ blank: true, reports });
  await (await launchApp("/station/KDEN")).screen.findByText("MVFR");
  network.online = false;
  const { screen } = await launchApp("/station/KDEN");
  expect(await screen.findAllByText(/^Offline\. Cached copy from 18:0\dZ/)).not.toHaveLength(0);
  expect(screen.getByText(reports[0])).toBeTruthy();
});

test("check 9: a PIREP made offline survives a relaunch, is sent on reconnect and is marked submitted", async () => {
  await startBackend();
  const first = await launchApp("/hazards/pireps?ident=KAMW");
  await first.screen.findByText("Sample weather, not for flight");
  network.online = false;
  await first.press("Submit PIREP");
  await first.type("Altitude, MSL, feet", "4500");
  await first.press("Icing", "radio");
  await first.press("Light", "radio");
  await first.press("Submit");
  await first.screen.findByText("Queued");
  const encoded = first.screen.getByText(/^UA \/OV KAMW\/TM 180\d\/FL045\/TP UNKN\/IC LGT$/).props.children;

  const { screen } = await launchApp("/hazards/pireps");
  await screen.findByText("Queued");
  network.online = true;
  expect(await screen.findByText("Submitted to the Sample")).toBeTruthy();
  expect(screen.getByText(encoded)).toBeTruthy();
});
