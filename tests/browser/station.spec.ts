import { expect, expectAccessible, test } from "@/tests/support/browser";

test.use({
  scenario: {
    reports: [
      "METAR KDEN 061753Z 27020KT 10SM OVC012 05/02 A2992 XYZZY",
      "TAF KDEN 061730Z 0618/0718 27020KT P6SM OVC012 TEMPO 0619/0621 1/2SM SN FM070000 30008KT P6SM SKC",
      "METAR KAMW 061553Z 27005KT 10SM CLR 05/02 A2992",
      "METAR KMSN 061753Z 32015G25KT 10SM CLR 05/02 A2992",
      "!MSN 01/021 MSN RWY 14/32 CLSD 2701060000-2701080000",
      // Its runways 24 and 33 have true headings of 240 and 330.
      "METAR HEMM 061750Z 27020KT CAVOK 18/09 Q1015",
    ],
  },
});

test("check 2: a 1,200 ft overcast with 10 SM is MVFR in blue", async ({ page }) => {
  await page.goto("/station/kden");
  await expect(page.getByRole("status").getByText("MVFR")).toHaveCSS("color", "rgb(90, 169, 255)");
  await expect(
    page.getByRole("group", { name: /Wind 270 degrees at 20 knots.*Overcast 1,200 feet/ }),
  ).toBeVisible();
  await expect(page.getByText("Not decoded: XYZZY")).toBeVisible();
  await expect(page.getByText("At times LIFR")).toBeVisible();
  await expect(page.getByText("TEMPO 0619/0621 1/2SM SN", { exact: true })).toHaveCSS(
    "color",
    "rgb(255, 107, 255)",
  );
  await page.getByRole("button", { name: "Save to Favorites" }).click();
  await expect(page.getByRole("button", { name: "Remove from Favorites" })).toBeVisible();
  await expectAccessible(page);
});

test(
  "check 3: in a wind of 270 at 20 the diagram favors runway 24",
  { tag: "@pilot-tools" },
  async ({ page }) => {
    await page.goto("/station/HEMM");
    await page.getByRole("button", { name: "Airport Diagram" }).click();
    await expect(
      page.getByRole("status", { name: "Runway 24. Headwind 17 knots. Crosswind 10 knots from the right" }),
    ).toBeVisible();
    await expect(
      page.getByRole("group", { name: /^33, Headwind 10 knots, Crosswind 17 knots from the left/ }),
    ).toBeVisible();
    await expectAccessible(page);
  },
);

test(
  "a closed runway is never favored, and gusts are given apart",
  { tag: "@pilot-tools" },
  async ({ page }) => {
    await page.goto("/station/KMSN/diagram");
    await expect(page.getByRole("img", { name: /Runway 36 is favored, Closed: 14, 32/ })).toBeVisible();
    await expect(
      page.getByRole("status", { name: /Gusts: headwind \d+ knots, crosswind \d+ knots/ }),
    ).toBeVisible();
  },
);

test("check 8: offline, a station shows its cached report and that copy's time", async ({ page }) => {
  await page.goto("/station/KDEN");
  await expect(page.getByText(/^Updated 18:0\dZ/)).toHaveCount(2);
  await page.route("**/api/**", (route) => route.abort());
  await page.reload();
  await expect(page.getByText(/^Offline\. Cached copy from 18:0\dZ/)).toHaveCount(2);
  await expect(page.getByText(/^METAR KDEN 061753Z/)).toBeVisible();
});

test("a stale report is not shown as VFR, and leads to the nearest stations", async ({ page }) => {
  await page.goto("/station/KAMW");
  await expect(page.getByRole("status", { name: /^Stale\. It was VFR\. Observed 15:53/ })).toBeVisible();
  await page.getByRole("button", { name: /^KBNW, VFR/ }).click();
  await expect(page).toHaveURL(/station\/KBNW/);
});

test("nearby stations are listed by distance", { tag: "@pilot-tools" }, async ({ page }) => {
  await page.goto("/weather/nearby?ident=KDSM");
  const rows = page.getByRole("button", { name: /^K[A-Z]{3}, / });
  await expect(rows.nth(0)).toContainText("KDSM");
  await expect(rows.nth(1)).toContainText(/KIKV.*10 NM NE/);
  await expectAccessible(page);
});

test(
  "D-ATIS gives the broadcast, or says that the field has none",
  { tag: "@pilot-tools" },
  async ({ page }) => {
    await page.goto("/station/KDEN");
    await page.getByRole("tab", { name: "D-ATIS" }).click();
    await expect(page.getByText(/ADVS YOU HAVE INFO/).first()).toBeVisible();
    await page.goto("/station/KIOW");
    await page.getByRole("tab", { name: "D-ATIS" }).click();
    await expect(page.getByText("KIOW has no D-ATIS.")).toBeVisible();
  },
);
