import { expect, expectAccessible, seedRecords, test } from "@/tests/support/browser";
import { AMES } from "@/tests/support/toolRecords";

const button = (page, name) => page.getByRole("button", { name });
const storedKeys = (page, prefix) =>
  page.evaluate((start) => Object.keys(localStorage).filter((key) => key.startsWith(start)), prefix);

async function saveFavorite(page, ident) {
  await page.goto(`/station/${ident}`);
  await button(page, "Save to Favorites").click();
}

/** To the last character that the browser will take. */
function fillStorage(page) {
  return page.evaluate(() => {
    let filler = "";
    for (let step = 2 ** 23; step >= 1; step /= 2) {
      try {
        localStorage.setItem("filler", filler + "x".repeat(step));
        filler += "x".repeat(step);
      } catch {}
    }
  });
}

test("a damaged record is reported and can be exported, a newer one is left, and the rest open", async ({
  page,
}) => {
  const newer = { id: "KALO", formatVersion: 2, where: "in a later shape" };
  await seedRecords(page, { favorites: [AMES, { ...AMES, id: "KDSM", lat: "north" }, newer] });
  await page.goto("/search/favorites");
  await expect(page.getByRole("group")).toHaveText([/KAMW/]);
  const report = button(page, /1 damaged record set aside \(favorites\).*change 1 newer record/);
  await expect(report).toBeVisible();
  await expectAccessible(page);
  await report.click();
  await expect(report).toBeHidden();

  await saveFavorite(page, "KALO");
  expect(await page.evaluate(() => JSON.parse(localStorage["r:favorites:KALO"]))).toMatchObject(newer);

  await page.goto("/settings/about");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, /^Export Damaged/).click(),
  ]);
  expect((await (await download.createReadStream()).toArray()).join("")).toContain("north");
});

test("in full storage the cached weather gives way, and then a failed save is shown and retried", async ({
  page,
}) => {
  await page.goto("/station/KDEN");
  await expect(page.getByText(/^Updated 18:0\dZ/)).toHaveCount(2);
  expect(await storedKeys(page, "cache:")).not.toEqual([]);
  await fillStorage(page);
  await button(page, "Save to Favorites").click();
  await expect.poll(() => storedKeys(page, "r:favorites:")).toHaveLength(1);
  await expect(page.getByText(/^METAR KDEN/)).toBeVisible();

  await page.route("**/api/**", (route) => route.abort());
  await page.goto("/station/KAMW");
  await expect(button(page, "Save to Favorites")).toBeVisible();
  await page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => /^cache:/.test(key) && delete localStorage[key]),
  );
  await fillStorage(page);
  await button(page, "Save to Favorites").click();
  const failure = button(page, /not saved: this device's storage is full/);
  await failure.click();
  await expect(failure).toBeVisible();

  await page.evaluate(() => localStorage.removeItem("filler"));
  await failure.click();
  await expect(failure).toBeHidden();
  await page.goto("/search/favorites");
  await expect(page.getByRole("group")).toHaveText([/KDEN/, /KAMW/]);
});

test("a save outlives a tab that is closed in the same instant", async ({ page }) => {
  await page.goto("/preflight/minimums/new");
  const limits = { Ceiling: "2500", Visibility: "5", Crosswind: "10", "Peak Gust": "20" };
  for (const [name, value] of Object.entries(limits))
    await page.getByRole("textbox", { name: new RegExp(`^${name}`) }).fill(value);
  await button(page, "Save").evaluate(async (save) => {
    save.click();
    // As if the tab were closed: nothing reaches storage once the tap's own turn is over.
    await new Promise((resume) => setTimeout(resume));
    Storage.prototype.setItem = () => {};
  });
  await page.goto("/preflight/minimums");
  await expect(page.getByRole("radio", { name: /^My Minimums.*2,500/ })).toBeChecked();
});

test("two tabs at once see each other's changes and lose none", async ({ page, context }) => {
  const other = await context.newPage();
  await Promise.all([page.goto("/station/KAMW"), other.goto("/station/KDSM")]);
  const watcher = await context.newPage();
  await watcher.goto("/search/favorites");
  await expect(watcher.getByRole("timer")).toBeVisible();
  await Promise.all([page, other].map((tab) => button(tab, "Save to Favorites").click()));
  await expect(watcher.getByRole("group")).toHaveCount(2);

  await button(watcher, "Remove KAMW").click();
  await expect(button(page, "Save to Favorites")).toBeVisible();
  await saveFavorite(page, "KALO");
  await watcher.reload();
  await expect(watcher.getByRole("group")).toHaveText([/KDSM/, /KALO/]);
});
