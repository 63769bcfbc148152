import { readFileSync } from "node:fs";
import { launchApp, startBackend } from "@/tests/support/phone";

// With an empty cache, Jest first has to compile the whole app and the animation packages.
const COLD_START_MS = 180_000;
jest.setTimeout(COLD_START_MS);

test("check 1: with a fresh install the tiles ask for a place", async () => {
  await startBackend();
  const { screen, press } = await launchApp("/");
  for (const title of ["Go/No-Go", "Station", "Forecast", "Warnings", "NOTAMs"]) {
    expect(await screen.findByLabelText(new RegExp(`^${title}, .*Add an airport or place$`))).toBeTruthy();
  }
  await press(/^Station/);
  expect(await screen.findByText("Add an Airport or Place")).toBeTruthy();
});

test("check 11: a tile that is moved and resized stays so after a relaunch", async () => {
  await startBackend();
  const first = await launchApp("/");
  first.fireEvent(await first.screen.findByLabelText(/^Station, /), "longPress");
  await first.screen.findByLabelText(/^Station, 3 of/, {}, { timeout: COLD_START_MS });
  // Its import would otherwise register clean-up hooks in the middle of a test.
  process.env.RNTL_SKIP_AUTO_CLEANUP = "true";
  const { fireGestureHandler, getByGestureTestId } = require("react-native-gesture-handler/jest-utils");
  await first.act(async () =>
    fireGestureHandler(getByGestureTestId("drag-station"), [{}, { translationX: 0, translationY: -900 }]),
  );
  await first.screen.findByLabelText(/^Station, 1 of/);
  first.fireEvent.press(first.screen.getByLabelText("Move Station later"));
  first.fireEvent.press(first.screen.getByLabelText(/^Resize Station/));

  const { screen, press } = await launchApp("/");
  await press("Edit Board");
  expect(await screen.findByLabelText(/^Station, 2 of/)).toBeTruthy();
  expect(screen.getByLabelText("Resize Station, now 2×1")).toBeTruthy();
});

test("check 5: 5,000 ft, 29.92 and 30 °C are a density altitude of 8,000 ft", async () => {
  await startBackend();
  const { screen, type } = await launchApp("/calculators/density-altitude");
  await type(/^Field Elevation/, "5000");
  await type(/^Altimeter/, "29.92");
  await type(/^Temperature/, "30");
  expect(screen.getByText("8,000 ft")).toBeTruthy();
});

test("a logbook is imported from a file, and a timed flight is added after a relaunch", async () => {
  await startBackend();
  const first = await launchApp("/logbook/import");
  globalThis.deviceFiles.toPick = {
    name: "log.txt",
    bytes: readFileSync("tests/fixtures/logbooks/logbook-logten.txt"),
  };
  await first.press("Choose a File");
  await first.press("Import 3 Flights");
  await first.screen.findByText("Imported 3 flights.");
  first.act(() => first.router.push("/flight/dashboard"));
  await first.press("Start Timer");

  const { screen, press } = await launchApp("/flight/dashboard");
  await press("Stop Timer");
  await press("Log This Flight");
  await press("Save");
  expect(await screen.findByText("Hours in 4 flights")).toBeTruthy();
});
