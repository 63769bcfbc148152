import { launchApp, network, startBackend } from "@/tests/support/phone";

test("the forecast is in the units chosen, and is still there offline", async () => {
  await startBackend();
  const metric = ({ units }) => units.change({ forecastTemperature: "C", forecastWind: "kmh" });
  const online = await launchApp("/weather/forecast?name=Ames&lat=42.03&lon=-93.62", metric);
  expect(await online.screen.findByLabelText(/^14°\. Clear\. Feels like 14°/)).toBeTruthy();
  expect(online.screen.getByLabelText("Wind: NW 7 km/h")).toBeTruthy();

  network.online = false;
  const { screen } = await launchApp("/weather/forecast?name=Ames&lat=42.03&lon=-93.62");
  expect(await screen.findByText(/^Offline\. Cached copy from/)).toBeTruthy();
  expect(screen.getByLabelText(/^14°\. Clear/)).toBeTruthy();
});

test("the pressure level picker changes the wind shown", async () => {
  await startBackend({ windAloft: { dirDeg: 180, kt: 35 } });
  const { screen, fireEvent } = await launchApp("/hazards/winds?ident=KAMW");
  expect(await screen.findByLabelText(/^180° 35 knots\. .* at 4,\d\d0 feet/)).toBeTruthy();
  fireEvent(screen.getByLabelText("Pressure Level"), "valueChange", 700, 4);
  expect(await screen.findByText("Later at 700 hPa")).toBeTruthy();
});
