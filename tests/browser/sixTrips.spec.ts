import { expect, seedRecords, test } from "@/tests/support/browser";
import { MINIMUMS, pilotRecords } from "@/tests/support/pilotRecords";

const button = (page, name) => page.getByRole("button", { name });
const field = (page, name) => page.getByRole("textbox", { name });
const verdict = (page, word) => page.getByRole("status", { name: new RegExp(`^${word}\\. `) });
const finding = (page, words) => button(page, new RegExp(`^${words}`)).first();

const metar = (id, body = "19006KT 10SM CLR 05/M08 A3010") => `METAR ${id} 061753Z ${body}`;
const taf = (id, body = "19006KT P6SM SKC") => `TAF ${id} 061720Z 0618/0718 ${body}`;
const fair = (...ids) => ids.flatMap((id) => [metar(id), taf(id)]);

test.use({ scenario: { blank: true } });

async function seed(page, { minimums = {}, aircraft = {} } = {}) {
  const records = pilotRecords();
  await seedRecords(page, {
    ...records,
    minimums: [{ id: "mine", ...MINIMUMS, ...minimums }],
    aircraft: [{ ...records.aircraft[0], ...aircraft }],
  });
}

async function type(page, fields) {
  for (const [name, text] of Object.entries(fields)) await field(page, name).fill(text);
}

async function pick(page, title, ident) {
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
  await page.getByRole("textbox").fill(ident);
  await button(page, new RegExp(`^${ident}`))
    .first()
    .click();
}

async function planRoute(page, route, plan, rules = "VFR") {
  await page.goto("/routes");
  await field(page, "Route").fill(route);
  await button(page, "Check This Trip").click();
  await button(page, /^Aircraft:/).click();
  await page.getByRole("radio", { name: rules }).click();
  await type(page, { "Front Seats": "340", ...plan });
  await page.goBack();
}

/** `edit` runs on the page of that point, and the advisor is shown again afterwards. */
async function atPoint(page, ident, edit) {
  await button(page, "Edit Route").click();
  await button(page, new RegExp(`^${ident}`))
    .first()
    .click();
  await edit();
  await page.goBack();
  await page.goBack();
}

async function newTrip(page, from, to) {
  await page.goto("/preflight/go-no-go");
  await button(page, "New Trip").click();
  await pick(page, "Departure", from);
  await pick(page, "Destination", to);
}

async function leaveAt(page, time, day = "Today") {
  await button(page, /^Leave:/).click();
  await field(page, "Departure Time").fill(time);
  await page.getByRole("radio", { name: day, exact: true }).click();
  await button(page, "Set Time").click();
}

test("a student's solo is a No-Go on Waterloo's crosswind and on landing after dark", async ({
  page,
  weather,
}) => {
  weather.reports = [
    ...fair("KAMW", "KIOW"),
    metar("KALO", "25016KT 10SM CLR 05/M08 A3010"),
    taf("KALO", "25016KT P6SM SKC"),
    "!ALO 01/002 ALO RWY 06/24 CLSD 2701010000-PERM",
  ];
  await seed(page, { aircraft: { cruiseTasKt: 105 } });
  await planRoute(page, "KAMW KIOW KALO KAMW", {
    "Cruise Altitude": "5500",
    "Fuel on Board": "40",
    "Wind Aloft": "270/20",
  });
  for (const ident of ["KIOW", "KALO"]) await atPoint(page, ident, () => type(page, { "Ground Time": "40" }));
  await leaveAt(page, "14:00");
  await expect(verdict(page, "No-Go")).toContainText("KALO: Crosswind 14 kt on runway 30");
  await expect(finding(page, "Fails: Landing at night")).toContainText("KAMW");
  await expect(finding(page, "Caution: 5,500 feet is not a VFR cruising altitude")).toBeVisible();
});

test("Leadville is a No-Go on terrain, and its arrival is not known", async ({ page, weather }) => {
  weather.reports = [
    ...fair("KBJC"),
    metar("KLXV", "17005KT 10SM CLR 22/M02 A3040"),
    metar("KEGE"),
    taf("KEGE", "19006KT P6SM BKN040"),
  ];
  await seed(page, { minimums: { maxDensityAltitudeFt: 9000 } });
  await planRoute(page, "KBJC KLXV", {
    "Cruise Altitude": "10500",
    "Fuel on Board": "40",
    "Wind Aloft": "270/40",
  });
  await expect(finding(page, "Fails: Density altitude 12,56\\d feet")).toContainText("KLXV");
  await expect(page.getByText(/^Terrain, until you enter/)).toBeVisible();
  await atPoint(page, "KBJC", () => type(page, { "Highest Terrain": "13000" }));
  await leaveAt(page, "13:00");
  await expect(verdict(page, "No-Go")).toContainText("2,500 ft below the highest terrain");
  await expect(finding(page, "Missing: Ceiling not known: no forecast")).toContainText("KLXV");
});

for (const [minimums, word, reason] of [
  [{ maxCrosswindKt: 15 }, "No-Go", "KBHB: Landing at night, which begins at 21:43Z"],
  [{ nightAllowed: true }, "No-Go", "KBHB: Crosswind 11 kt on runway 04"],
  [{ nightAllowed: true, maxCrosswindKt: 12 }, "Caution", "KBHB: Crosswind 11 kt on runway 04"],
]) {
  test(`Bar Harbor after dusk, with ${JSON.stringify(minimums)}, is a ${word}`, async ({ page, weather }) => {
    weather.reports = [...fair("KBED", "KPWM", "KRKD"), metar("KBHB"), taf("KBHB", "33014KT P6SM SKC")];
    await seed(page, { minimums });
    await newTrip(page, "KBED", "KBHB");
    await leaveAt(page, "15:20");
    await expect(verdict(page, word)).toContainText(reason);
    await expect(button(page, /^Leave:/)).toContainText("15:20 EST");
  });
}

test("a winter IFR trip is a No-Go on icing, and its fuel counts the alternate", async ({
  page,
  weather,
}) => {
  weather.reports = ["KDPA", "KBEH", "KGRR", "KLAN"].flatMap((id) => [
    metar(id, "27008KT 6SM OVC012 M02/M08 A3010"),
    taf(id, "27008KT 6SM OVC012"),
  ]);
  weather.advisories = [
    {
      kind: "AIRMET",
      hazard: "icing",
      validFrom: "2027-01-06T15:00:00Z",
      validTo: "2027-01-06T21:00:00Z",
      baseFt: 0,
      topFt: 9000,
      polygon: [
        [-90, 41],
        [-83, 41],
        [-83, 44],
        [-90, 44],
        [-90, 41],
      ],
    },
  ];
  await seed(page, {
    minimums: { ceilingFt: 800, visibilitySm: 2 },
    aircraft: { cruiseTasKt: 120, cruiseBurnGph: 10 },
  });
  const plan = { "Cruise Altitude": "5000", "Fuel on Board": "24", "Taxi Fuel": "1.5", "Wind Aloft": "0/0" };
  await planRoute(page, "KDPA KGRR", plan, "IFR");
  await expect(verdict(page, "No-Go")).toContainText(/icing/i);
  await expect(button(page, "Choose an Alternate for KGRR")).toBeVisible();
  await atPoint(page, "KGRR", async () => {
    await button(page, /^Alternate:/).click();
    await pick(page, "Alternate for KGRR", "KLAN");
    await expect(button(page, /^Alternate:/)).toContainText("KLAN");
  });
  await expect(button(page, "Choose an Alternate for KGRR")).toBeHidden();
  await expect(finding(page, "Caution: Fuel")).toContainText(/11\.\d gal at landing, you need 11 for KLAN/);
});

test("Wednesday's sunshine does not clear Saturday", async ({ page, weather }) => {
  weather.reports = fair("KAMW", "KALO");
  await seed(page);
  await newTrip(page, "KAMW", "KALO");
  await expect(verdict(page, "Go")).toBeVisible();
  await leaveAt(page, "10:00", "Sat");
  await expect(verdict(page, "Caution")).toContainText("Incomplete");
  await expect(finding(page, "Missing: Ceiling not known")).toBeVisible();
});

test("a grass strip with no METAR is incomplete until the pilot enters an observation", async ({ page }) => {
  await seed(page);
  await newTrip(page, "6Y9", "6Y9");
  await expect(verdict(page, "Caution")).toContainText("Incomplete");
  await button(page, "Enter What You See at 6Y9").click();
  await type(page, { "Wind From": "280", "Wind Speed": "6", Visibility: "10" });
  await page.getByRole("switch", { name: "No Ceiling" }).click();
  await button(page, "Save").click();
  await expect(verdict(page, "Go")).toBeVisible();
});
