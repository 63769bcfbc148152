import { expect, expectAccessible, seedRecords, test } from "@/tests/support/browser";
import { pilotRecords, routeThrough } from "@/tests/support/pilotRecords";

const button = (page, name) => page.getByRole("button", { name });
const field = (page, name) => page.getByRole("textbox", { name });
const verdict = (page, word) => page.getByRole("status", { name: new RegExp(`^${word}\\. `) });

async function pick(page, title, ident) {
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
  await page.getByRole("textbox").fill(ident.toLowerCase());
  await button(page, new RegExp(`^${ident}`))
    .first()
    .click();
}

async function newTrip(page, from, to) {
  await button(page, "New Trip").click();
  await pick(page, "Departure", from);
  await pick(page, "Destination", to);
}

async function setMinimums(page) {
  await button(page, "Set Your Minimums").click();
  await button(page, "Blank").click();
  await button(page, "Save").click();
  await expect(page.getByText("Fill this in.")).toHaveCount(4);
  await field(page, /^Ceiling/).fill("2,000");
  await field(page, /^Visibility/).fill("5");
  await field(page, /^Crosswind/).fill("10 kt");
  await field(page, /^Peak Gust/).fill("25");
  await expectAccessible(page);
  await button(page, "Save").click();
}

async function answerImsafe(page) {
  await button(page, "Answer IMSAFE").click();
  await button(page, "No to All Six").click();
}

async function openTrip(page, idents) {
  await seedRecords(page, pilotRecords({ "go-no-go": routeThrough(idents) }));
  await page.goto("/preflight/go-no-go");
}

test("a fresh install reaches an explained Go, and remembers the trip", async ({ page }) => {
  await page.goto("/");
  await button(page, /^Go\/No-Go/).click();
  await newTrip(page, "KAMW", "KALO");
  await setMinimums(page);
  await expect(verdict(page, "Caution")).toContainText("Incomplete · missing IMSAFE");
  await answerImsafe(page);
  await expect(verdict(page, "Go")).toContainText("Within your minimums for the items checked");
  await expect(page.getByRole("heading", { name: "Not Checked" })).toBeVisible();
  await expectAccessible(page);

  await page.goto("/");
  await expect(button(page, /^Go\/No-Go/)).toContainText("Within your minimums");
});

test("check 4: a 15 kt crosswind against a limit of 10 is a No-Go that names the crosswind", async ({
  page,
}) => {
  await openTrip(page, "KTIW");
  await expect(verdict(page, "No-Go")).toContainText("Crosswind 15 kt on runway");
  await button(page, /^Fails: Crosswind 15 knots on runway \d+, your limit is 10/)
    .first()
    .click();
  await expect(page.getByText(/METAR KTIW \d{6}Z.* 28015KT/)).toBeVisible();
  await expectAccessible(page);
});

test("a time typed in Zulu is shown in both clocks, and judged", async ({ page }) => {
  await openTrip(page, "KAMW KALO");
  await button(page, /^Leave: Now/).click();
  await field(page, "Departure Time").fill("0100z");
  await field(page, "Departure Time").press("Enter");
  await expect(button(page, /^Leave:/)).toContainText("19:00 CST (01:00Z)");
  await expect(verdict(page, "No-Go")).toContainText(/night/i);
});

test("any yes in IMSAFE is a No-Go", async ({ page }) => {
  await openTrip(page, "KAMW KALO");
  await button(page, /^IMSAFE: Fit/).click();
  await page.getByRole("radio", { name: "Fatigue: Yes" }).click();
  await button(page, "Done").click();
  await expect(verdict(page, "No-Go")).toContainText("yes to fatigue");
});

test("NOTAMs that are down keep a Go away until the pilot has checked them elsewhere", async ({
  page,
  weather,
}) => {
  weather.faults = { "/nms/": "500" };
  await openTrip(page, "KAMW KALO");
  await expect(verdict(page, "Caution")).toContainText("Incomplete · missing NOTAMs");
  await button(page, "I Checked NOTAMs and TFRs Elsewhere").click();
  await expect(verdict(page, "Go")).toBeVisible();
});

test("a Go left on screen without a connection turns into a Caution by itself", async ({ page, context }) => {
  await page.clock.install();
  await openTrip(page, "KAMW KALO");
  await expect(verdict(page, "Go")).toBeVisible();
  await context.setOffline(true);
  await page.clock.fastForward("32:00");
  await expect(verdict(page, "Caution")).toContainText("Incomplete");
  await expect(page.getByText(/Offline\. Cached copy from/)).toBeVisible();
});

test.describe("on a recorded hour", () => {
  const recordingDir = `${process.env.RECORDINGS_DIR}/hours/2026-08-22T1356Z`;
  test.skip(!process.env.RECORDINGS_DIR, "RECORDINGS_DIR is not set");
  test.use({ scenario: { recordingDir, at: undefined } });

  test("a fresh install sees each of the three verdicts", async ({ page }) => {
    await page.goto("/preflight/go-no-go");
    await newTrip(page, "KAMW", "KALO");
    await setMinimums(page);
    await answerImsafe(page);
    await expect(verdict(page, "Caution")).toContainText("NOTAMs");
    await button(page, "I Checked NOTAMs and TFRs Elsewhere").click();
    await expect(verdict(page, "Go")).toBeVisible();
    await newTrip(page, "KSBA", "KSMX");
    await expect(verdict(page, "No-Go")).toContainText("Ceiling");
    await expect(page.getByText("Sample weather, not for flight")).toBeVisible();
  });
});

test("the pilot's own observation counts where a field has no report", async ({ page, weather }) => {
  Object.assign(weather, { blank: true });
  await openTrip(page, "KAMW");
  await expect(verdict(page, "Caution")).toContainText("missing ceiling");
  await button(page, "Enter What You See at KAMW").click();
  await field(page, /^Ceiling/).fill("900");
  await button(page, "Save").click();
  await expect(verdict(page, "No-Go")).toContainText("Ceiling 900 ft");
});
