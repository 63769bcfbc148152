import { expect, seedRecords, test } from "@/tests/support/browser";
import { SWEEP_RECORDS } from "@/tests/support/everyRoute";
import { choose } from "@/tests/support/keys";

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
