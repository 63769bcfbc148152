import { spawn } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test as appTest, expect, expectAccessible, seedRecords } from "@/tests/support/browser";

const PASSWORD = "rückenwind ✈";

const test = appTest.extend({
  cloud: async ({ baseURL }, provide) => {
    const root = mkdtempSync(path.join(tmpdir(), "webdav-"));
    const options = [
      "--addr",
      "127.0.0.1:0",
      "--user",
      "pilot",
      "--pass",
      PASSWORD,
      "--allow-origin",
      baseURL,
    ];
    const uncached = ["--dir-cache-time", "0", "--config", ""];
    const rclone = spawn(process.env.RCLONE ?? "rclone", ["serve", "webdav", root, ...options, ...uncached]);
    const address = await new Promise((resolve, reject) => {
      let log = "";
      rclone
        .on("error", reject)
        .on("exit", () => reject(new Error(`An rclone that has --allow-origin is needed: ${log}`)));
      rclone.stderr.on("data", (text) => {
        const [url] = /http:\/\/127\.0\.0\.1:\d+/.exec((log += text)) ?? [];
        if (url) resolve(url);
      });
    });
    await provide({ address, folder: path.join(root, "GA Weather") });
    rclone.kill();
    rmSync(root, { recursive: true, force: true });
  },
  tablet: async ({ browser, baseURL }, provide) => {
    const profile = await browser.newContext({ baseURL, serviceWorkers: "block" });
    await provide(await profile.newPage());
    await profile.close();
  },
});

const flight = (id, remarks) => ({
  ...{ id, remarks, date: "2027-01-02", aircraftId: "N12345", from: id, to: "KDSM", totalHr: 1, picHr: 1 },
  ...{ nightHr: 0, ifrHr: 0, landingsDay: 1, landingsNight: 0 },
});
const press = (page, name) => page.getByRole("button", { name }).click();

async function connect(page, { address }, password = PASSWORD) {
  await page.getByLabel("Address").fill(address);
  await page.getByLabel("User Name").fill("pilot");
  await page.getByLabel("Password").fill(password);
  await press(page, "Connect");
}

async function sync(page, status = "Synced") {
  await page.goto("/settings/sync");
  const started = page.waitForRequest((request) => request.method() === "PROPFIND");
  await press(page, "Sync Now");
  await started;
  await expect(page.getByText(status, { exact: true })).toBeVisible();
}

async function editRemarks(page, id, remarks) {
  await page.goto(`/logbook/${id}`);
  await page.getByLabel("Remarks").fill(remarks);
  await press(page, "Save");
  await expect.poll(() => storedRemarks(page)).toMatchObject({ [id]: remarks });
}

function storedRemarks(page) {
  return page.evaluate(() => {
    const entries = Object.keys(localStorage).filter((key) => key.startsWith("r:log:"));
    const records = entries.map((key) => JSON.parse(localStorage.getItem(key)));
    return Object.fromEntries(
      records.filter(({ deleted }) => !deleted).map(({ id, remarks }) => [id, remarks]),
    );
  });
}

test(
  "two profiles converge through a real WebDAV server",
  { tag: "@devices" },
  async ({ page: phone, tablet, cloud }) => {
    test.slow();
    await seedRecords(phone, { log: ["KAMW", "KBNW", "KPRO"].map((id) => flight(id, "first")) });
    await phone.goto("/settings/sync");
    await connect(phone, cloud, "wrong");
    await expect(phone.getByText(/refused the user name or password/)).toBeVisible();
    await connect(phone, cloud);
    await expect(phone.getByText("Synced", { exact: true })).toBeVisible();
    await expectAccessible(phone);
    await tablet.goto("/settings/sync");
    await connect(tablet, cloud);
    await expect.poll(() => storedRemarks(tablet)).toEqual({ KAMW: "first", KBNW: "first", KPRO: "first" });

    await test.step("offline edits, a conflict and a delete", async () => {
      for (const page of [phone, tablet]) await page.route(`${cloud.address}/**`, (route) => route.abort());
      await editRemarks(phone, "KAMW", "earlier, from the phone");
      await editRemarks(tablet, "KAMW", "later, from the tablet");
      await editRemarks(phone, "KBNW", "only the phone ✈");
      await tablet.goto("/logbook/KPRO");
      await press(tablet, /^Delete/);
      await press(tablet, /^Yes, Delete/);
      await sync(phone, "Not Synced");
      await expect(phone.getByText(/Could not reach your cloud/)).toBeVisible();
    });

    await test.step("a connection cut in the middle of an upload", async () => {
      await phone.route(`${cloud.address}/**`, (route) => {
        const request = route.request();
        if (request.method() !== "PUT") return route.continue();
        writeFileSync(path.join(cloud.folder, path.basename(request.url())), request.postData().slice(0, 99));
        return route.abort();
      });
      await sync(phone, "Not Synced");
      await tablet.unrouteAll();
      await sync(tablet, "Not Synced");
      await expect(tablet.getByText(/damaged and was skipped/)).toBeVisible();
    });

    await phone.unrouteAll();
    await sync(phone);
    await sync(tablet);
    const merged = { KAMW: "later, from the tablet", KBNW: "only the phone ✈" };
    expect([await storedRemarks(phone), await storedRemarks(tablet)]).toEqual([merged, merged]);
    const files = readdirSync(cloud.folder).map((name) =>
      JSON.parse(readFileSync(path.join(cloud.folder, name), "utf8")),
    );
    expect(new Set(files.flatMap(({ collections }) => Object.keys(collections)))).toEqual(new Set(["log"]));
  },
);
