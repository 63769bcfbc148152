import { expect, expectAccessible, test } from "@/tests/support/browser";

const button = (page, name) => page.getByRole("button", { name });

test("an airport and a town are found, saved, reordered and removed @everyday", async ({ page }) => {
  await page.goto("/search");
  const field = page.getByLabel("Search for an airport or town");
  await expect(page.getByText("FAA data of 2026-09-03")).toBeVisible();
  await field.fill(" k amw");
  await field.press("Enter");
  await expect(page).toHaveURL(/station\/KAMW/);
  await button(page, "Save to Favorites").click();
  await button(page, "Back").click();

  await field.fill("canon city, co");
  await expect(button(page, /^1V6 Fremont County/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Cañon City, CO/).click();
  await expect(page.getByRole("heading", { name: "Cañon City, CO" })).toBeVisible();
  await button(page, "Save to Favorites").click();
  await button(page, "Back").click();

  await button(page, "Edit Favorites").click();
  await button(page, "Move KAMW down").click();
  await page.reload();
  await expect(page.getByRole("group")).toHaveText([/Cañon City/, /KAMW/]);
  await expectAccessible(page);
  await button(page, "Remove Cañon City, CO").click();
  await expect(page.getByRole("group")).toHaveText([/KAMW/]);
});

test("the current location lists the airports near it, and a picked one returns to its caller", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 41.66, longitude: -91.53 });
  await page.goto("/hazards/pireps?ident=KAMW");
  await button(page, /KAMW Ames Municipal/).click();
  await button(page, "Use Current Location").click();
  await button(page, /^KIOW Iowa City Municipal, 1 nautical/).click();
  await expect(button(page, /: KIOW Iowa City Municipal/)).toBeVisible();

  await page.goto("/search");
  await expect(button(page, /^KIOW/)).toBeVisible();
});
