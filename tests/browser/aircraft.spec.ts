import { expect, expectAccessible, test } from "@/tests/support/browser";

const button = (page, name) => page.getByRole("button", { name });
const field = (page, name) => page.getByRole("textbox", { name });

test("check 6: a load above the maximum gross weight fails in red @pilot-tools", async ({ page }) => {
  await page.goto("/aircraft");
  await button(page, /^Four-Seat Trainer/).click();
  await field(page, "Tail Number").fill("n123ab");
  await field(page, "Empty Weight").fill("1,500");
  await button(page, "Add a Station").click();
  await field(page, "Station 4").fill("Hat Shelf");
  await button(page, "Save").click();
  await expect(page.getByRole("group", { name: "Station 4" })).toContainText("Fill this in.");
  await button(page, "Remove Station 4").click();
  await expectAccessible(page);
  await button(page, "Save").click();
  await button(page, /^N123AB/).click();

  await field(page, "Front Seats").fill("400");
  await expect(page.getByText("Within Limits")).toBeVisible();
  await field(page, "Rear Seats").fill("370");
  await expect(page.getByText("Overweight")).toHaveCSS("color", "rgb(255, 90, 82)");
  await expect(
    page.getByText("110 lb over the maximum gross weight of 2,400 lb. That is 18.4 gal"),
  ).toBeVisible();
  await expect(page.getByTestId("Takeoff point")).toHaveAttribute("fill", "#FF5A52");
  await expect(page.getByRole("img", { name: /Takeoff, 2,510 pounds.*outside the envelope/ })).toBeVisible();
  await expectAccessible(page);
});
