import { expect, expectAccessible, seedRecords, test } from "@/tests/support/browser";
import { AMES, TRAINER } from "@/tests/support/toolRecords";

const field = (page, caption) => page.getByRole("textbox", { name: new RegExp(`^${caption}(,|$)`) });
const answer = (page) => page.getByRole("status").first();
async function fill(page, figures) {
  for (const [caption, text] of Object.entries(figures)) await field(page, caption).fill(text);
}

test.use({
  scenario: {
    reports: [
      "KAMW 061753Z 27020G28KT 10SM CLR 10/01 A2992",
      "KTIW 061753Z 14016KT 10SM CLR 10/01 A2992",
      "KALO 061453Z 27020KT 10SM CLR 10/01 A2992",
    ],
  },
});

test.describe("calculators", { tag: "@pilot-tools" }, () => {
  test("check 5: 5,000 ft, 29.92 and 30 °C are a density altitude of 8,000 ft", async ({ page }) => {
    await page.goto("/calculators/density-altitude");
    await fill(page, { "Field Elevation": "5000", Altimeter: "29.92", Temperature: "30" });
    await expect(answer(page)).toContainText("8,000 ft");
    await expectAccessible(page);
  });

  test("the units chosen apply to what the METAR fills in", async ({ page }) => {
    await seedRecords(page, { favorites: [AMES] });
    await page.goto("/settings/units");
    await page.getByLabel("Aviation Temperature").selectOption("Fahrenheit");
    await page.getByLabel("Pressure").selectOption("Hectopascals");
    await expectAccessible(page);
    await page.goto("/calculators/density-altitude");
    await expect(field(page, "Temperature")).toHaveValue("50");
    await expect(field(page, "Altimeter")).toHaveValue("1013.2");
    await fill(page, { "Field Elevation": "5000", Temperature: "86" });
    await expect(answer(page)).toContainText(/8,00[01] ft/);
  });

  test("the crosswind is filled from the METAR, is the same from either north, and can be edited", async ({
    page,
  }) => {
    await page.goto("/calculators/crosswind?ident=KTIW");
    await expect(field(page, "Wind From")).toHaveValue("140");
    await expect(answer(page)).toContainText("12 ktCrosswind from the left");
    await page.getByRole("radio", { name: "Magnetic" }).click();
    await expect(field(page, "Wind From")).toHaveValue("125");
    await expect(answer(page)).toContainText("12 kt");
    await fill(page, { "Runway Heading": "240", "Wind From": "270", "Wind Speed": "20", Gust: "30" });
    await expect(answer(page)).toContainText("10 ktCrosswind from the right, 15 kt in gustsHeadwind 17 kt");
    await page.getByRole("radio", { name: "35" }).click();
    await expect(field(page, "Runway Heading")).toHaveValue("352");
    await expect(field(page, "Wind Speed")).toHaveValue("20");
    await expectAccessible(page);

    await page.goto("/calculators/crosswind?ident=KALO");
    await expect(answer(page)).toContainText("From a stale METAR");
  });

  test("the flight computer finds time, fuel, heading, wind and true airspeed", async ({ page }) => {
    await page.goto("/calculators/e6b");
    for (const [mode, figures, expected] of [
      ["Time", { Distance: "210", "Ground Speed": "140" }, "1 h 30 min"],
      ["Fuel", { Burn: "9", Time: "1:30" }, "13.5 gal"],
      [
        "Wind",
        { Course: "090", "True Airspeed": "120", "Wind From": "045", "Wind Speed": "40" },
        /076°.*88 kt/,
      ],
      ["Wind", { "Wind Speed": "200" }, "Cannot be flown"],
      [
        "Actual Wind",
        { Heading: "104", "True Airspeed": "165", Track: "94", "Ground Speed": "146" },
        /33 kt.*154°/,
      ],
      [
        "Airspeed",
        { "Calibrated Airspeed": "110", "Pressure Altitude": "7,000", Temperature: "16" },
        "125 kt",
      ],
    ]) {
      await page.getByLabel(mode, { exact: true }).click();
      await fill(page, figures);
      await expect(answer(page)).toContainText(expected);
    }
    await expectAccessible(page);
  });

  test("a hold's entry is named and drawn for both turn directions", async ({ page }) => {
    await page.goto("/calculators/holding");
    await fill(page, { "Inbound Course": "090", "Heading to the Fix": "240" });
    await expect(page.getByRole("img", { name: /teardrop entry .* right turns. Fly 240°/ })).toBeVisible();
    await page.getByRole("radio", { name: "Left" }).click();
    await expect(answer(page)).toContainText("Parallel");
    await page.getByRole("radio", { name: "Radial" }).click();
    await expect(answer(page)).toContainText("Direct");
    await expectAccessible(page);
  });

  test("the fuel planner keeps the legal reserve and blocks a leg beyond the tanks", async ({ page }) => {
    await seedRecords(page, { aircraft: [TRAINER] });
    await page.goto("/calculators/fuel");
    await fill(page, { Distance: "220", Reserve: "10" });
    await expect(answer(page)).toContainText("26.0 gal");
    await page.getByRole("radio", { name: "Night VFR" }).click();
    await expect(answer(page)).toContainText("28.5 gal");
    await fill(page, { Distance: "440", "Usable on Board": "60" });
    await expect(answer(page)).toContainText("Blocked: 8.5 gal short with 40.0 gal in full tanks");
    await expectAccessible(page);
  });

  test("the takeoff card reads between the handbook's lines, and never beyond them", async ({ page }) => {
    await seedRecords(page, { aircraft: [TRAINER], favorites: [AMES] });
    await page.goto("/calculators/told");
    await expect(page.getByText("No takeoff figures yet")).toBeVisible();
    await page.getByRole("button", { name: "Handbook Figures" }).click();
    for (const [altitude, temperature, roll] of [
      [0, 0, 800],
      [0, 20, 900],
      [2000, 0, 1000],
      [2000, 20, 1200],
    ]) {
      await fill(page, {
        "Pressure Altitude": `${altitude}`,
        Temperature: `${temperature}`,
        "Ground Roll": `${roll}`,
        "Over 50 feet": `${2 * roll}`,
      });
      await page.getByRole("button", { name: "Add Line" }).click();
    }
    await expectAccessible(page);
    await page.getByRole("button", { name: "Back" }).click();
    await fill(page, { "Pressure Altitude": "1000", "Runway Length": "2000" });
    await expect(page.getByRole("group", { name: "Takeoff Roll: 975 feet" })).toBeVisible();
    await fill(page, { "Added Margin": "10" });
    await expect(page.getByText("The runway is 145 ft too short")).toBeVisible();
    await fill(page, { Temperature: "21" });
    await expect(page.getByText("The temperature is outside your table")).toBeVisible();
    await expect(page.getByRole("group", { name: "Takeoff Roll: not reported" })).toBeVisible();
    await expectAccessible(page);
  });
});
