import { expect, expectAccessible, seedRecords, test } from "@/tests/support/browser";
import { SAMPLE_NOON } from "@/tests/support/sampleTime";

const TAG = { tag: "@pilot-tools" };
const valid = {
  validFrom: "2027-01-06T17:00:00Z",
  validTo: "2027-01-06T19:00:00Z",
  baseFt: null,
  topFt: 40000,
};
const boxFrom = (south) => [
  [-95, south],
  [-92, south],
  [-92, south + 4],
  [-95, south + 4],
];

test.describe("around Ames", () => {
  test.use({
    scenario: {
      blank: true,
      reports: [
        "ALO UUA /OV KALO/TM 1740/FL070/TP C182/IC SEV CLR",
        "DSM UA /OV KDSM/TM 1750/FL055/TP C172/TB LGT",
        "!AMW 01/002 AMW TWY A CLSD 2701060000-2701080000",
        "!AMW 01/001 AMW RWY 13/31 CLSD 2701050000-2701080000",
        "A0001/27 NOTAMN A) KAMW B) 2701050000 C) 2701080000 E) AMW RWY 13/31 CLSD",
      ],
      // Their nearest edges are 90 and 120 NM away.
      advisories: [43.5, 44].map((south) => ({
        kind: "SIGMET",
        hazard: "convective",
        ...valid,
        polygon: boxFrom(south),
      })),
    },
  });

  test("the hazard tabs keep their place, and list what is near first", TAG, async ({ page }) => {
    await page.goto("/hazards/pireps?ident=KAMW");
    await expect(page.getByRole("group", { name: /\/OV/ })).toHaveText([
      /^Light turbulence28 NM S/,
      /^Urgent: Severe icing/,
    ]);
    await expectAccessible(page);

    await page.getByRole("tab", { name: "Advisories (1)" }).click();
    await expect(page.getByRole("button", { name: /^Thunderstorms/ })).toHaveText([/9\d NM away/]);
    await expectAccessible(page);

    await page.getByRole("tab", { name: "NOTAMs" }).click();
    await expect(page.getByText(/RWY 13\/31 CLSD/)).toHaveCount(1);
    await expect(page.getByText("TWY A CLSD")).toBeHidden();
    await page.getByRole("button", { name: "Show 1 More NOTAM" }).click();
    await expect(page.getByText("TWY A CLSD")).toBeVisible();
    await expectAccessible(page);
  });

  test("a feed that is down never reads as all clear", TAG, async ({ page, weather }) => {
    weather.faults = { "/awc/": "500", "/nms/": "html" };
    for (const [route, what] of [
      ["pireps", "PIREPs"],
      ["advisories", "advisories"],
      ["notams", "NOTAMs"],
    ]) {
      await page.goto(`/hazards/${route}?ident=KAMW`);
      await expect(page.getByText(`Could not check ${what}`)).toBeVisible();
    }
  });

  test("abroad, no advisories is not a zero", TAG, async ({ page }) => {
    await page.goto("/hazards/advisories?ident=EGLL");
    await expect(page.getByRole("status", { name: /^Unknown/ })).toBeVisible();
    await expect(page.getByText("Outside the lower 48 states")).toBeVisible();
  });
});

test("the graphical forecast is chosen by region and hour", TAG, async ({ page }) => {
  await page.goto("/hazards/graphical?ident=KSEA");
  await page.getByRole("combobox", { name: "Time" }).selectOption("12");
  const picture = page.getByRole("img", { name: /^Northwest chart.*12 hours/ }).and(page.locator("img"));
  await expect(picture).toHaveAttribute("src", /charts\/clouds\/nw\/12/);
  await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await expectAccessible(page);
});

async function fillReport(page) {
  await page.goto("/hazards/submit");
  await expect(page.getByText("Sample weather, not for flight")).toBeVisible();
  await page.getByRole("button", { name: "Submit", exact: true }).click();
  await expect(page.getByText("Choose what you are reporting.")).toBeVisible();
  await page.getByLabel("Location").fill("dsm 90/20");
  await page.getByLabel("Altitude").fill("5,500");
  await page.getByLabel("Aircraft Type").fill("c-172");
  await page.getByRole("radio", { name: "Turbulence" }).click();
  await page.getByRole("radio", { name: "Moderate" }).click();
  await expect(page.getByText(/^UA \/OV DSM090020\/TM 180\d\/FL055\/TP C172\/TB MOD$/)).toBeVisible();
}

test(
  "check 9: a PIREP made offline is sent on reconnect and marked submitted",
  TAG,
  async ({ page, context }) => {
    await fillReport(page);
    await expectAccessible(page);
    await context.route("**/api/**", (route) => route.abort());
    await page.getByRole("button", { name: "Submit", exact: true }).click();
    await expect(page.getByText("Queued")).toBeVisible();
    await page.reload();
    const otherTab = await context.newPage();
    await otherTab.goto("/hazards/pireps");
    await expect(otherTab.getByText("Queued")).toBeVisible();

    await context.unrouteAll();
    for (const tab of [page, otherTab]) await expect(tab.getByText("Submitted to the Sample")).toHaveCount(1);
  },
);

test(
  "a live report stays queued, and in view, while the backend serves sample weather",
  TAG,
  async ({ page }) => {
    const content = {
      location: "KAMW",
      altitudeFt: 4500,
      aircraftType: "C172",
      type: "icing",
      intensity: "LGT",
    };
    const id = "6f1c2a52-8d0e-4b7a-9c53-2f4e7d1a9b30";
    await seedRecords(page, {
      pireps: [{ id, observedAt: SAMPLE_NOON, sample: false, outcome: null, content }],
    });
    await page.goto("/hazards/pireps?ident=KAMW");
    await expect(page.getByText("it waits until the app is on live weather")).toBeVisible();
  },
);

test.describe("without a Flight Service account", () => {
  test.use({ settings: { FLIGHT_SERVICE_USER: "" } });

  test("a PIREP is not filed, and its words are there to read out", TAG, async ({ page }) => {
    await fillReport(page);
    await page.getByRole("button", { name: "Submit", exact: true }).click();
    await expect(page.getByText("Not Filed")).toBeVisible();
    await expect(
      page.getByText(/^On the DSM 090 radial at 20 miles, .* moderate turbulence\.$/),
    ).toBeVisible();
  });
});

test("a G-AIRMET is listed and counted once, however many snapshots it has", TAG, async ({ page }) => {
  const rows = (title) => page.getByRole("button", { name: new RegExp(`${title} G-AIRMET`) });
  const duluth = {
    id: "KDLH",
    kind: "airport",
    icao: "KDLH",
    name: "Duluth",
    lat: 46.84,
    lon: -92.2,
    order: 0,
  };
  await seedRecords(page, {
    favorites: [duluth],
    tiles: [{ id: "only", tiles: [{ toolId: "advisories", size: "2x1", order: 0 }] }],
  });
  await page.goto("/");
  await expect(page.getByRole("button", { name: /^AIRMETs, SIGMETs, 1,/ })).toBeVisible();
  for (const path of ["/hazards/advisories", "/hazards/icing"]) {
    await page.goto(path);
    await expect(rows("Icing")).toHaveCount(1);
  }
  await page.goto("/hazards/turbulence?ident=KASE");
  await expect(rows("Turbulence")).toHaveCount(1);

  await page.goto("/weather/radar");
  await page.getByRole("switch", { name: "AIRMETs" }).click();
  await expect(rows("Icing")).toHaveCount(1);
});
