import { expect, seedRecords, test } from "@/tests/support/browser";
import { SWEEP_RECORDS } from "@/tests/support/everyRoute";
import { choose, reach } from "@/tests/support/keys";

const tag = { tag: "@devices" };
test.use({ viewport: { width: 1920, height: 1080 } });

test("Space works tabs and switches, and a hidden tab takes no focus", tag, async ({ page }) => {
  await page.goto("/");
  await choose(page.getByRole("tab", { name: "Settings" }), "Tab", "Space");
  const night = page.getByRole("switch", { name: "Night Mode" });
  await choose(night, "Tab", "Space");
  await expect(night).toBeChecked();
  for (let presses = 0; presses < 25; presses++) {
    await page.keyboard.press("Tab");
    expect(await page.evaluate(() => document.activeElement.closest('[aria-hidden="true"]'))).toBeNull();
  }
});

test(
  "the TV layout shows its four views to arrow keys, with the focus in plain sight",
  tag,
  async ({ page }) => {
    await seedRecords(page, SWEEP_RECORDS);
    await page.goto("/tv");
    const tile = page.getByRole("button", { name: /^KDSM, (M?VFR|L?IFR), / });
    await choose(tile, "Arrows");
    await expect(page.getByText(/^Observed /)).toBeVisible();
    await expect(page.getByRole("heading", { level: 1 })).toHaveText("KDSM");
    expect((await page.getByText("Altimeter").boundingBox()).height).toBeGreaterThan(30);

    await choose(page.getByRole("tab", { name: "Forecast" }), "Arrows");
    await expect(page.getByText(/^Feels like/)).toBeVisible();
    const radar = page.getByRole("tab", { name: "Radar" });
    await choose(radar, "Arrows");
    await expect(radar).toHaveCSS("outline-style", "solid");
    await choose(page.getByRole("button", { name: "Pause" }), "Arrows");
    await expect(page.getByRole("button", { name: "Play" })).toBeFocused();
  },
);

test.describe("the core job", () => {
  test.use({ scenario: { reports: ["KDSM 061754Z 31005KT 10SM OVC012 10/02 A3001"] } });

  for (const keys of ["Tab", "Arrows"]) {
    test(`minimums, IMSAFE, airports and the verdict, by ${keys} alone`, tag, async ({ page }) => {
      const screen = page.getByRole("main");
      const press = (name) => choose(screen.getByRole("button", { name }), keys);
      async function type(field, text) {
        await reach(field, keys);
        await page.keyboard.type(text);
      }

      await page.goto("/preflight/go-no-go");
      await press(/^Minimums/);
      await press("Blank");
      const limits = { Ceiling: "2000", Visibility: "5", Crosswind: "10", "Peak Gust": "20" };
      for (const [name, value] of Object.entries(limits))
        await type(screen.getByRole("textbox", { name: new RegExp(`^${name},`) }), value);
      await press("Save");

      await press(/^IMSAFE/);
      for (const item of ["Illness", "Medication", "Stress", "Alcohol", "Fatigue", "Emotion"])
        await choose(screen.getByRole("radio", { name: `${item}: No` }), keys, "Space");
      await expect(screen.getByRole("radio", { checked: true })).toHaveCount(6);
      await press("Done");

      await press("New Trip");
      for (const ident of ["KDSM", "KAMW"]) {
        await type(screen.getByRole("textbox"), ident);
        await press(new RegExp(`^${ident}`));
        await expect(screen.getByRole("textbox").and(page.locator(`[value="${ident}"]`))).toHaveCount(0);
      }
      await expect(screen.getByRole("status").first()).toHaveAccessibleName(/^No-Go.*KDSM.*ceiling/i);
    });
  }
});
