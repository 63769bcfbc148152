import { expect, expectAccessible, test } from "@/tests/support/browser";

const TAG = { tag: "@everyday" };
const HOUR_ROWS = { name: /^\d\d:00, .*Precip/ };

test("somebody finds a town and reads its forecast", TAG, async ({ page }) => {
  await page.goto("/search");
  await page.getByRole("textbox").fill("ames, ia");
  const asked = page.waitForRequest(/\/api\/forecast/);
  await page.getByRole("button", { name: "Ames, IA", exact: true }).click();
  expect(new URL((await asked).url()).search).toBe("?lat=42.05&lon=-93.6");

  await expect(
    page.getByRole("status", { name: /^57°\. Clear\. Feels like 57°, low 4\d°, high \d\d°$/ }),
  ).toBeVisible();
  await expect(page.getByRole("group", HOUR_ROWS).first()).toContainText("12:00");
  await expect(page.getByRole("group", { name: /^16:5\d, Sunset$/ })).toBeVisible();
  await expect(page.getByRole("group", { name: /^(Today|[A-Z][a-z]{2}), .*° to \d+°/ })).toHaveCount(10);
  await expect(page.getByRole("group", { name: /Model guidance$/ })).toHaveCount(3);
  for (const reading of [/^Air Quality: 32, Good/, /^UV Index: 4/, /^Humidity: \d\d%/, /^Pressure: 30.05/]) {
    await expect(page.getByRole("group", { name: reading })).toBeVisible();
  }
  await expect(page.getByText(/^High \d\d° on Wed 1\d:00, low/)).toBeVisible();
  await expectAccessible(page);

  for (let press = 0; press < 3; press++) await page.getByRole("button", { name: "More Hours" }).click();
  await expect(page.getByRole("group", HOUR_ROWS)).toHaveCount(48);
});

test("a failing source leaves the others standing, and abroad it says so", TAG, async ({ page, weather }) => {
  weather.faults = { "/forecast/hourly": "500", "/airnow/": "html" };
  await page.goto("/weather/forecast?ident=KAMW");
  await expect(page.getByText(/^Could not check the hourly forecast/)).toBeVisible();
  await expect(page.getByRole("group", { name: "Air Quality: not reported" })).toBeVisible();
  await expect(page.getByRole("group", { name: /^Today, Sunny/ })).toBeVisible();

  await page.goto("/weather/forecast?name=London&lat=51.51&lon=-0.13");
  await expect(page.getByText(/^Forecasts cover the United States/)).toBeVisible();
});
