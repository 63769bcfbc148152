import { expect, expectAccessible, seedRecords, test } from "@/tests/support/browser";
import { LAST_TRIP } from "@/tests/support/toolRecords";

const press = (page, name) => page.getByRole("button", { name }).click();

test.use({ scenario: { reports: ["KIOW 061753Z 27012KT 10SM OVC012 10/01 A2992"] } });

test(
  "the dashboard times a flight through a relaunch, and offers its logbook entry",
  { tag: "@pilot-tools" },
  async ({ page }) => {
    await seedRecords(page, LAST_TRIP);
    await page.goto("/flight/dashboard");
    await expect(page.getByText("KIOW MVFR")).toBeVisible();
    await expect(page.getByText(/^KIOW \d{3}°$/)).toBeVisible();
    await press(page, "Start Timer");
    await press(page, "Next Leg");
    await expect(page.getByText(/^KALO \d{3}°$/)).toBeVisible();
    await expectAccessible(page);

    await page.clock.install({ time: Date.now() + 91 * 60_000 });
    await page.reload();
    await expect(page.getByRole("timer", { name: /^Flight Timer: 1:3[01]:/ })).toBeVisible();
    await press(page, "Stop Timer");
    await press(page, "Log This Flight");
    await press(page, "Save");
    await expect(
      page.getByRole("button", { name: /^1.5 hours, KAMW to KALO, [\d-]+, N0000X, 1 landing/ }),
    ).toBeVisible();

    await page.goto("/flight/dashboard");
    await expect(page.getByRole("button", { name: "Start Timer" })).toBeVisible();
  },
);
