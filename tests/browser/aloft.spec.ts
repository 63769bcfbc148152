import { expect, expectAccessible, test } from "@/tests/support/browser";

const TAG = { tag: "@pilot-tools" };

test("winds aloft follow the pressure level picked, each with its height", TAG, async ({ page }) => {
  await page.goto("/hazards/winds?ident=KAMW");
  const headline = page.getByRole("status", { name: /knots/ });
  await expect(headline).toHaveText(/^27\d° 20 kt\d+°C at 4,\d\d0 ft/);

  await page.getByLabel("Pressure Level").selectOption("500");
  await expect(headline).toHaveText(/^27\d° 4\d kt-\d+°C at 18,\d\d0 ft/);
  await expect(page.getByRole("heading", { name: "Later at 500 hPa" })).toBeVisible();
  await expectAccessible(page);

  await page.goto("/hazards/winds?ident=KDEN");
  await expect(page.getByRole("option").first()).toHaveText(/^800 hPa/);
});

test("icing shows the freezing level, the model, advisories and pilots' reports", TAG, async ({ page }) => {
  await page.goto("/hazards/icing?ident=KDLH");
  await expect(page.getByRole("status", { name: /^Surface\. Freezing level/ })).toBeVisible();
  await expect(page.getByRole("group", { name: "6,000 feet, Moderate" })).toBeVisible();
  await expect(page.getByRole("button", { name: /Icing G-AIRMET/ }).first()).toBeVisible();
  await expect(page.getByRole("group", { name: /^Moderate icing/ })).toBeVisible();
  await expectAccessible(page);
});

test("turbulence never reads a missing level or a failed model as smooth", TAG, async ({ page, weather }) => {
  await page.goto("/hazards/turbulence?ident=KDEN");
  await expect(page.getByRole("group", { name: "9,000 feet, Moderate" })).toBeVisible();
  await expect(page.getByRole("group", { name: "3,000 feet, No data" })).toBeVisible();
  await expect(page.getByRole("group", { name: /^Moderate turbulence/ })).toBeVisible();
  await expectAccessible(page);

  weather.faults = { "/dafs/": "html" };
  await page.getByRole("radio", { name: "+3 hours" }).click();
  await expect(page.getByText(/^Could not check the turbulence model/)).toBeVisible();
  await expect(page.getByText("None forecast")).toHaveCount(0);
});
