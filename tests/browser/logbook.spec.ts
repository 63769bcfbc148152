import { readFileSync } from "node:fs";
import { expect, expectAccessible, test } from "@/tests/support/browser";
import { inventedLogbook } from "@/tests/support/inventedLogbook";

const press = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" }).click();
const field = (page, caption) => page.getByRole("textbox", { name: new RegExp(`^${caption}(,|$)`) });
const storedCount = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith("r:log:")).length);

async function chooseFile(page, contents) {
  await page.goto("/logbook/import");
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, "Choose a File")]);
  await chooser.setFiles({ name: "logbook.csv", mimeType: "text/csv", buffer: Buffer.from(contents) });
}

test.describe("logbook", { tag: "@pilot-tools" }, () => {
  test("a flight is checked, saved, totaled, edited and deleted", async ({ page }) => {
    await page.goto("/logbook");
    await press(page, "Add a Flight");
    for (const [caption, text] of Object.entries({
      From: "kamw",
      To: "kdbq",
      "Total Time": "1:30",
      PIC: "2",
    })) {
      await field(page, caption).fill(text);
    }
    await press(page, "Save");
    await expect(page.getByText("This cannot exceed the total time.")).toBeVisible();
    await expectAccessible(page);
    await field(page, "PIC").fill("1,5");
    await press(page, "Save");
    await page.getByRole("tab", { name: "30 Days" }).click();
    await expect(page.getByRole("status")).toHaveText("1.5Hours in 1 flight");
    await expectAccessible(page);

    await press(page, /KAMW to KDBQ/);
    await field(page, "Total Time").fill("2");
    await press(page, "Save");
    await expect(page.getByRole("status")).toHaveText("2.0Hours in 1 flight");
    await press(page, /KAMW to KDBQ/);
    await press(page, "Delete");
    await press(page, "Yes, Delete");
    await expect(page.getByText("No flights yet")).toBeVisible();
  });

  test("an import names its refused rows, and neither it nor its export adds a flight twice", async ({
    page,
  }) => {
    await chooseFile(
      page,
      `${readFileSync("tests/fixtures/logbooks/logbook-foreflight.csv")}2026-02-30,N0000X,,,,,,,,,,1\n`,
    );
    await expect(page.getByRole("group", { name: /Row 12, Date "2026-02-30"/ })).toBeVisible();
    await expectAccessible(page);
    await press(page, "Import 3 Flights");
    await press(page, "Open the Logbook");
    await expect(page.getByRole("status")).toHaveText("4.4Hours in 3 flights");

    const [download] = await Promise.all([page.waitForEvent("download"), press(page, "Export")]);
    await chooseFile(page, readFileSync(await download.path()));
    await expect(page.getByRole("status")).toHaveText("0 new flights3 already in the logbook");

    await chooseFile(page, Buffer.from("\uFEFFDate\tTotal\n03/11/26\t1", "utf16le"));
    await press(page, "Day First");
    await expect(page.getByRole("group", { name: /2026-11-03/ })).toBeVisible();
  });

  test("10,000 entries come in whole through full storage and a closed app", async ({ page }) => {
    const file = inventedLogbook(10_000);
    await page.goto("/logbook");
    await page.evaluate(() => localStorage.setItem("filler", "x".repeat(4_800_000)));
    await chooseFile(page, file);
    await press(page, "Import 10,000 Flights");
    await expect(page.getByText(/Storage is full after [\d,]+ of 10,000 flights/)).toBeVisible();
    const beforeFull = await storedCount(page);
    expect(beforeFull).toBeGreaterThan(0);

    await page.evaluate(() => localStorage.removeItem("filler"));
    await chooseFile(page, file);
    await page.evaluate(() => {
      const store = Storage.prototype.setItem;
      let left = 1_050;
      // As if the app were closed in the middle of a batch: nothing after it reaches storage.
      Storage.prototype.setItem = function (...entry) {
        if (left-- > 0) store.apply(this, entry);
      };
    });
    await press(page, /^Import [\d,]+ Flights/);
    await expect.poll(() => storedCount(page)).toBe(beforeFull + 1_050);

    await chooseFile(page, file);
    await press(page, /^Import [\d,]+ Flights/);
    await press(page, "Open the Logbook");
    await page.reload();
    await expect(page.getByRole("status")).toHaveText("15,000.0Hours in 10,000 flights");
    await press(page, "Add a Flight");
    await field(page, "Total Time").fill("1");
    await press(page, "Save");
    await expect(page.getByRole("status")).toHaveText("15,001.0Hours in 10,001 flights");
    expect(await storedCount(page)).toBe(10_001);

    await page.mouse.move(200, 600);
    await expect(async () => {
      await page.mouse.wheel(0, 2_000);
      await expect(page.getByText(/^Lesson 1\d\d:/).first()).toBeAttached({ timeout: 300 });
    }).toPass();
    expect(await page.getByRole("button").count()).toBeLessThan(200);
  });
});
