import { readFileSync } from "node:fs";
import { EXAMPLE_AIRCRAFT } from "@/engine/performance/exampleAircraft";
import { expect, expectAccessible, seedRecords, test } from "@/tests/support/browser";

const button = (page, name) => page.getByRole("button", { name });
const field = (page, name) => page.getByRole("textbox", { name });

async function openedRoute(page) {
  await expect(page).toHaveURL(/routes\/[\w-]{36}$/);
  return new URL(page.url()).pathname;
}

async function typeRoute(page, text) {
  await field(page, "Route").fill(text);
  await field(page, "Route").press("Enter");
}

test("a typed day is planned, edited and reversed, and no edit is lost", async ({ page }) => {
  await seedRecords(page, { aircraft: [{ id: "trainer", ...EXAMPLE_AIRCRAFT[1].profile }] });
  await page.goto("/routes");
  await typeRoute(page, "KAMW GUMBO V81 KALO");
  await expect(page.getByText("V81 is an airway")).toBeVisible();
  await expectAccessible(page);
  await typeRoute(page, "kamw, kiow-kalo dct kamw");
  const route = await openedRoute(page);

  await page.goto(`${route}/edit`);
  await button(page, /^KIOW/).click();
  await field(page, "Ground Time").fill("45");
  await field(page, "Fuel Added").fill("12,5");
  await field(page, "Leg Altitude").fill("4,500");
  await expectAccessible(page);
  await page.goBack();
  await expect(button(page, /^KIOW/)).toContainText("Stop 45 min • Add 12.5 gal");

  await button(page, "Aircraft, Fuel and Load").click();
  await field(page, "Fuel on Board").fill("lots");
  await button(page, "Full").click();
  await field(page, "Front Seats").fill("340");
  await field(page, "Wind Aloft").pressSequentially("270 20", { delay: 750 });
  await expectAccessible(page);
  await page.reload();
  await expect(field(page, "Fuel on Board")).toHaveValue("40");
  await expect(field(page, "Front Seats")).toHaveValue("340");
  await expect(field(page, "Wind Aloft")).toHaveValue("270/20");

  await page.goto(`${route}/edit`);
  await typeRoute(page, "KAMW CORNN KIOW KALO KAMW");
  await expect(button(page, /^CORNN/)).toContainText("Fly over the fix");
  await button(page, "Reverse").click();
  await expect(field(page, "Route")).toHaveValue("KAMW KALO KIOW CORNN KAMW");
  await expect(button(page, /^KALO/)).toContainText("to KIOW • 4,500 ft");
  await expect(button(page, /^KIOW/)).toContainText("Add 12.5 gal");
  await expectAccessible(page);
});

test("an id with two meanings shows the choice before the route is made", async ({ page }) => {
  await page.goto("/routes");
  await typeRoute(page, "KAMW IOW KALO");
  await expect(page.getByText(/IOW is taken as the Iowa City navaid.*type KIOW/)).toBeVisible();
  await button(page, "Accept").click();
  await openedRoute(page);
});

test("a UTF-16 flight plan is imported, exported as GPX, duplicated and deleted", async ({ page }) => {
  await page.goto("/routes");
  async function importFile(file) {
    const chooser = page.waitForEvent("filechooser");
    await button(page, "Import FPL or GPX").click();
    await (await chooser).setFiles(file);
  }
  await importFile({ name: "big.gpx", mimeType: "text/xml", buffer: Buffer.alloc(1_000_001) });
  await expect(page.getByText("big.gpx is too large")).toBeVisible();
  await importFile("tests/fixtures/routes/route-garmin-utf16.fpl");

  await page.goto(`${await openedRoute(page)}/edit`);
  await expect(field(page, "Route")).toHaveValue("KAMW ALO LAKE1 KALO ALO");
  const download = page.waitForEvent("download");
  await button(page, "Export GPX").click();
  expect(readFileSync(await (await download).path(), "utf8")).toContain(
    '<rtept lat="42.900000" lon="-92.800000">',
  );

  await button(page, "Duplicate").click();
  await page.goto(`${await openedRoute(page)}/edit`);
  await button(page, "Delete").click();
  await expect(page.getByText("Delete SAMPLE LOOP Copy?")).toBeVisible();
  await button(page, "Yes, Delete").click();
  await expect(button(page, /^SAMPLE LOOP/)).toHaveCount(1);
});
