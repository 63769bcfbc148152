import { expect, expectAccessible, test } from "@/tests/support/browser";

test("the tabs open, under the Zulu clock", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("tab", { name: "Settings" }).click();
  await expect(page.getByRole("timer")).toHaveText(/^\d\d:\d\dZ$/);
  await expectAccessible(page);
});
