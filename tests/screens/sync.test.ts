import { Platform } from "react-native";
import { launchApp, quitApp } from "@/tests/support/phone";

const { icloud, secrets } = globalThis.deviceExtras;
const onApple = Platform.OS === "ios" ? test : test.skip;
const place = (id) => ({ id, kind: "place", icao: null, name: id, lat: 42, lon: -93, order: 0 });
const favoriteNames = () =>
  require("@/stores/records")
    .favorites.store.getState()
    .live.map(({ name }) => name);
const storage = () => require("@react-native-async-storage/async-storage");

async function becomeAnotherDevice() {
  await quitApp();
  await storage().clear();
}

async function restore(app, text) {
  globalThis.deviceFiles.toPick = { name: "backup.json", bytes: Buffer.from(text) };
  await app.press(/^Restore a Backup/);
}

async function backUp(app) {
  const { shared } = globalThis.deviceFiles;
  await app.press(/^Save a Backup/);
  await app.waitFor(() => expect(shared).toHaveLength(1));
  return shared.pop().text;
}

onApple("iCloud Drive carries a record to a device that must first download it", async () => {
  const first = await launchApp("/settings/sync", ({ favorites }) => favorites.saveAll([place("Ames")]));
  icloud.signedIn = false;
  await first.press("Use iCloud Drive");
  await first.screen.findByText(/Sign in to iCloud/);
  icloud.signedIn = true;
  await first.press("Use iCloud Drive");
  await first.screen.findByText("Synced");

  await becomeAnotherDevice();
  for (const file of icloud.files.values()) file.downloaded = false;
  const second = await launchApp("/settings/sync");
  await second.press("Use iCloud Drive");
  await second.screen.findByText(/have not arrived yet/);
  await second.press("Sync Now");
  await second.screen.findByText("Synced");
  expect(favoriteNames()).toEqual(["Ames"]);
});

test("the WebDAV password goes to the secure store and nowhere else, and is forgotten with sync", async () => {
  const app = await launchApp("/settings/sync");
  const empty = { list: async () => [] };
  jest.doMock("@/services/sync/webdavFolder", () => ({ webdavFolder: () => empty }));
  await app.type("Address", "cloud.example.org");
  await app.type("User Name", "pilot");
  await app.type("Password", "tailwind-77");
  await app.press("Connect");
  await app.screen.findByText("Synced");

  expect([...secrets.values()]).toEqual(["tailwind-77"]);
  expect(String(await storage().multiGet(await storage().getAllKeys()))).not.toContain("tailwind-77");
  await app.press(/^Turn Off Sync/);
  await app.waitFor(() => expect(secrets.size).toBe(0));
});

test("a backup restores on another device, where a damaged record fails alone", async () => {
  const places = ["Ames", "Boone", "Perry"].map(place);
  const backup = await backUp(
    await launchApp("/settings/sync", ({ favorites }) => favorites.saveAll(places)),
  );

  await becomeAnotherDevice();
  const app = await launchApp("/settings/sync");
  await restore(app, backup.slice(0, -20));
  await app.screen.findByText(/cut short. Nothing was changed/);
  await restore(app, backup.replace('"version":1', '"version":2'));
  await app.screen.findByText(/from a newer version/);
  await restore(app, backup.replace('"name":"Perry"', '"name":7'));
  await app.screen.findByText("Restored 2 records. Skipped 1 damaged record.");

  await launchApp("/settings/sync");
  expect(favoriteNames()).toEqual(["Ames", "Boone"]);
});

test("a restore keeps later edits, and brings back deleted records only when asked", async () => {
  const app = await launchApp("/settings/sync", ({ favorites }) =>
    favorites.saveAll(["Ames", "Boone"].map(place)),
  );
  const backup = await backUp(app);
  const { favorites } = require("@/stores/records");
  await app.act(async () => {
    favorites.save({ ...place("Ames"), name: "Home" }, "Ames");
    favorites.remove("Boone");
  });

  await restore(app, backup);
  await app.screen.findByText(/^Restored 0 records. Kept 1 record/);
  expect(favoriteNames()).toEqual(["Home"]);
  await app.press(/^Bring Back 1 Deleted Record/);
  expect(favoriteNames()).toEqual(["Home", "Boone"]);
});
