import { Platform, StyleSheet } from "react-native";
import { everyRoute, SWEEP_RECORDS } from "@/tests/support/everyRoute";
import { launchApp, quitApp, startBackend } from "@/tests/support/phone";

const extras = globalThis.deviceExtras;

async function seed(stores) {
  for (const collection of stores.PORTABLE_COLLECTIONS)
    await collection.saveAll(SWEEP_RECORDS[collection.name] ?? []);
}

const onShow = () =>
  JSON.stringify(Platform.OS === "ios" ? extras.timeline[0]?.props : extras.androidWidgets.Medium) ?? "";

test("the widgets get the first Favorite's weather and the last verdict from the open app, and again when it is woken", async () => {
  await startBackend({ reports: ["KAMW 061753Z 27012KT 10SM OVC012 10/02 A3001"] });
  const { waitFor } = await launchApp("/settings", seed);
  await waitFor(() => expect(onShow()).toMatch(/"MVFR".*270° 12 kt.*"No-Go".*KAMW: Ceiling/i));
  expect(onShow()).toContain("Sample, not for flight");
  if (Platform.OS === "ios")
    expect(JSON.parse(extras.watch.snapshot)).toEqual(extras.timeline.map(({ props }) => props));

  await quitApp();
  extras.timeline = [];
  delete extras.androidWidgets.Medium;
  require("@/hooks/glance/surfaces").registerGlanceTasks();
  await extras.tasks[Platform.OS]();
  expect(onShow()).toMatch(/"MVFR".*270° 12 kt.*"No-Go".*KAMW: Ceiling/i);
});

test("check 12: with night mode on, no screen has a color but red and black", async () => {
  await startBackend();
  const { screen, router, act } = await launchApp("/", async (stores) => {
    await seed(stores);
    stores.appearance.change({ nightMode: true });
  });
  const { processColor } = require("react-native");
  const faults = new Set();
  let colorCount = 0;
  for (const route of everyRoute()) {
    await act(async () => router.replace(route));
    await act(() => new Promise((settled) => setTimeout(settled, 100)));
    for (const { type, props } of screen.UNSAFE_root.findAll((node) => typeof node.type === "string")) {
      // The native stack's own header is switched off.
      if (type.startsWith("RNSScreenStackHeader")) continue;
      for (const [name, value] of Object.entries({ ...props, ...StyleSheet.flatten(props.style) })) {
        const color = /color$|^fill$|^stroke$/i.test(name) && processColor(value?.payload ?? value);
        if (typeof color !== "number") continue;
        colorCount++;
        const drawn = typeof (value.payload ?? value) === "number" ? (value.payload ?? value) : color;
        if (drawn >>> 24 > 0 && (drawn & 0xffff) > 0) faults.add(`${route}: ${type} ${name}`);
      }
    }
  }
  expect([...faults]).toEqual([]);
  expect(colorCount).toBeGreaterThan(1000);
}, 240_000);

test("with the TV's stand-ins in place of the packages it lacks, the app opens and says what it cannot do", async () => {
  await startBackend();
  const { ABSENT_ON_TV } = require("@/plugins/tv/absentModules");
  for (const name of ABSENT_ON_TV) jest.doMock(name, () => require("@/plugins/tv/standIn"));
  const { screen, router, act, press } = await launchApp("/tv", async (stores) => {
    jest.spyOn(require("react-native").Platform, "isTV", "get").mockReturnValue(true);
    await seed(stores);
  });
  await press(/^KDSM, (M?VFR|L?IFR), /);
  await screen.findByText(/^Observed /);
  await act(async () => router.push("/settings/alerts"));
  await act(async () => router.push("/settings/units"));
  await screen.findAllByRole("radio");
  await act(async () => router.push("/settings/sync"));
  await press(/^Save a Backup/);
  await screen.findByText(/Could not save the backup/);
  expect(screen.queryByText("Use iCloud Drive")).toBeNull();
});
