import { expect, expectAccessible, seedRecords, test } from "@/tests/support/browser";
import { IN_THE_TRAINER, pilotRecords, routeThrough } from "@/tests/support/pilotRecords";

const button = (page, name) => page.getByRole("button", { name });
const verdict = (page, word) => page.getByRole("status", { name: new RegExp(`^${word}\\. `) });

async function open(page, idents, subpage = "", changes = {}) {
  await seedRecords(page, pilotRecords({ day: routeThrough(idents, { ...IN_THE_TRAINER, ...changes }) }));
  await page.goto(`/routes/day${subpage}`);
}

test("a typed day gets one verdict, a timeline and 48 hours, and an hour re-plans it", async ({ page }) => {
  await seedRecords(page, pilotRecords());
  await page.goto("/routes");
  await page.getByRole("textbox", { name: "Route" }).fill("kamw kiow kalo kamw");
  await page.keyboard.press("Enter");
  await expect(verdict(page, "(Go|Caution)")).toBeVisible();
  await expect(button(page, /Land K/)).toHaveCount(3);
  await expect(page.getByRole("radio", { name: /^Leave / })).toHaveCount(48);
  await expect(page.getByText(/stations along the way, when passed/)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("radio", { name: "Leave Wed 19:00: No-Go" }).click();
  await expect(verdict(page, "No-Go")).toContainText(/night/i);
  await expect(verdict(page, "No-Go")).toBeInViewport();
  await button(page, "Undo the Change").click();
  await expect(button(page, /^Leave: Now/)).toBeVisible();
});

test("a fix is applied in one tap and gives the verdict that it promised", async ({ page }) => {
  await open(page, "KAMW KIOW KALO KAMW", "", { fuelOnBoardGal: 18 });
  await expect(verdict(page, "No-Go")).toContainText("Fuel");
  await button(page, /^Go, .*gal/)
    .first()
    .click();
  await expect(verdict(page, "Go")).toBeVisible();
});

test("the advisor says what changed since the last look", async ({ page }) => {
  await open(page, "KAMW KALO");
  await expect(verdict(page, "Go")).toBeVisible();
  await expect(page.getByRole("radio", { name: /^Leave / })).toHaveCount(48);
  await page.route("**/api/area*", async (request) => {
    const response = await request.fetch();
    const body = (await response.text()).replace(
      /(METAR KALO \d{6}Z )[^"]*/,
      "$119006KT 10SM OVC008 05/M08 A3010",
    );
    await request.fulfill({ response, body });
  });
  await page.reload();
  await expect(page.getByText("It was Go.")).toBeVisible();
  await expect(page.getByRole("group", { name: /^New, KALO: Ceiling 800/ })).toBeVisible();
});

test("check 7: three waypoints give two legs, whose sum is the total", async ({ page }) => {
  await open(page, "KAMW KIOW KALO", "/nav-log");
  const rows = page.getByRole("group", { name: /Time en route/ });
  await expect(rows).toHaveCount(3);
  const labels = await rows.evaluateAll((all) => all.map((row) => row.getAttribute("aria-label")));
  for (const figure of [/minutes (\d+)/, /gallons (\d+\.\d)/, /miles (\d+)/]) {
    const [first, second, total] = labels.map((label) => Number(figure.exec(label)[1]));
    expect(Math.min(first, second)).toBeGreaterThan(0);
    expect(total).toBeCloseTo(first + second, 6);
  }
  await expectAccessible(page);
});

test("a leg beyond the fuel is blocked", async ({ page }) => {
  await open(page, "KAMW KIOW KALO", "/fuel", { fuelOnBoardGal: 15 });
  await expect(page.getByRole("heading", { name: "KIOW–KALO: Blocked" })).toBeVisible();
  await expect(page.getByRole("heading", { name: "KAMW–KIOW", exact: true })).toBeVisible();
});

test("alternates lie within the range on the fuel left, and one can be named", async ({ page }) => {
  await open(page, "KAMW KALO", "/alternates", { fuelOnBoardGal: 14 });
  const range = Number(/(\d+) NM/.exec(await button(page, /^Range From KALO/).innerText())[1]);
  const distances = (await button(page, /nautical miles, \d{3}°/).allInnerTexts()).map((text) =>
    Number(/(\d+) NM/.exec(text)[1]),
  );
  expect(distances.length).toBeGreaterThan(2);
  expect(Math.max(...distances)).toBeLessThanOrEqual(range + 1);
  await page.getByRole("checkbox", { name: "Make KVTI the alternate" }).click();
  await expect(page.getByRole("checkbox", { name: "Make KVTI the alternate" })).toBeChecked();
});

test("check 8: a briefing is made online, and disabled offline", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await open(page, "KAMW KIOW", "/briefing");
  await button(page, /^Full Briefing/).click();
  await expect(page.getByRole("heading", { level: 3 }).first()).toHaveText(/^Adverse Conditions/);
  await expect(page.getByRole("heading", { name: "Synopsis: Not Filled" })).toBeVisible();
  await expectAccessible(page);
  await button(page, "Share").click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/not for flight[^]*supplementary, not an official briefing[^]*METAR KAMW[^]*NAV LOG/);

  await page.route("**/api/**", (request) => request.abort());
  await page.reload();
  await expect(page.getByText(/Offline\. Cached copy from \d\d:\d\dZ/)).toBeVisible();
  await expect(button(page, /^Route Briefing/)).toBeDisabled();
  await expect(button(page, /^Full Briefing/)).toBeDisabled();
});

test("terrain is not checked until it is entered, one press from the verdict", async ({ page }) => {
  await open(page, "KAMW KALO");
  await button(page, "Enter the Terrain for KAMW–KALO").click();
  await page.getByRole("textbox", { name: /Terrain|Elevation/ }).fill("3,200");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(verdict(page, "No-Go")).toContainText("200 ft below the highest terrain");
});
