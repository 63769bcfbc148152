import { PNG } from "pngjs";
import { ECHO_LEVELS } from "@/engine/weather/radar";
import { expect, expectAccessible, seedRecords, test } from "@/tests/support/browser";

const place = (name, lat, lon, order = 0) => ({
  id: `${lat}_${lon}`,
  kind: "place",
  icao: null,
  name,
  lat,
  lon,
  order,
});
const OKLAHOMA_CITY = place("Oklahoma City, OK", 35.47, -97.52);
const button = (page, name) => page.getByRole("button", { name });

async function openRadar(page, records = {}) {
  await seedRecords(page, { favorites: [OKLAHOMA_CITY], ...records });
  await page.goto("/weather/radar");
}

const frameShown = (page) => expect(page.getByText(/^(\d+ min ago|just now)$/)).toBeVisible();

test("play the radar and open a polygon @everyday", async ({ page }) => {
  await openRadar(page);
  const time = page.getByTestId("radar-time");
  await expect(time).toHaveText(/^17:[0-4]\dZ$/);
  await button(page, "Pause").click();
  const paused = await time.textContent();
  await button(page, "Later Frame").click();
  await expect(time).not.toHaveText(paused);
  await expect(
    page.getByText(/storms tracked in view, the fastest moving toward 060° at 24 kt/),
  ).toBeVisible();

  await expect(button(page, /^Convective SIGMET/)).toBeVisible();
  await page.getByRole("switch", { name: "SIGMETs" }).click();
  await expect(button(page, /^Convective SIGMET/)).toBeHidden();
  await page.getByRole("switch", { name: "Outlooks" }).click();
  await expect(button(page, /^Day 1 Outlook: Slight Risk/)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("application").click();
  await expect(page.getByRole("heading", { name: "Severe Thunderstorm Warning" })).toBeVisible();
  await expect(page.getByText(/60 mph wind gusts/)).toBeVisible();
  await expectAccessible(page);
});

test("the map moves by mouse, wheel, keys and two fingers, and stays still under reduced motion", async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openRadar(page);
  await frameShown(page);
  await expect(button(page, "Play")).toBeVisible();

  const map = page.getByRole("application");
  const { x, y, width, height } = await map.boundingBox();
  const [middleX, middleY] = [x + width / 2, y + height / 2];
  const label = map.getByText(OKLAHOMA_CITY.name).first();
  const home = (await label.boundingBox()).x;
  const expectShift = (shiftPt) =>
    expect.poll(async () => (await label.boundingBox())?.x - home).toBeCloseTo(shiftPt, -0.5);

  await page.mouse.move(middleX, middleY);
  await page.mouse.down();
  await page.mouse.move(middleX + 40, middleY, { steps: 4 });
  await page.mouse.up();
  await expectShift(40);
  await page.keyboard.press("ArrowRight");
  await expectShift(-40);
  await page.keyboard.press("+");
  await expectShift(-80);
  await page.mouse.move(middleX, middleY);
  await page.mouse.wheel(0, 240);
  await expectShift(-40);

  const touch = await page.context().newCDPSession(page);
  const fingers = (spreadPt) => [-1, 1].map((side, id) => ({ id, x: middleX, y: middleY + side * spreadPt }));
  await touch.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: fingers(30) });
  await touch.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: fingers(90) });
  await touch.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await expectShift(-120);

  await button(page, "Recenter the Map").click();
  await expectShift(0);
});

test("at night the radar is red and black, with every level still apart", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openRadar(page, { appearance: [{ id: "only", inverted: null, nightMode: true }] });
  await frameShown(page);
  await button(page, "Zoom In").click();
  await frameShown(page);
  await expect(async () => {
    const { data } = PNG.sync.read(await page.getByRole("application").screenshot());
    const counts = new Map();
    for (let offset = 0; offset < data.length; offset += 4) {
      const color = data.readUIntBE(offset, 3);
      counts.set(color, (counts.get(color) ?? 0) + 1);
    }
    expect([...counts.keys()].filter((color) => color & 0xffff)).toEqual([]);
    for (const { nightRed } of ECHO_LEVELS.slice(0, 4))
      expect(counts.get(nightRed << 16)).toBeGreaterThan(200);
  }).toPass();
});

test("a failed frame and a place without radar never look like clear sky", async ({ page, weather }) => {
  weather.faults = { GetMap: "html" };
  await openRadar(page);
  await expect(page.getByText("Frame failed to load")).toBeVisible();
  await expect(page.getByTestId("radar-missing")).toBeVisible();
  await page.goto("/weather/radar?name=London&lat=51.5&lon=-0.1");
  await expect(page.getByText("There is no radar coverage here.")).toBeVisible();
});

test("warnings for saved places, with a zone whose outline is missing @everyday", async ({
  page,
  weather,
}) => {
  weather.faults = { MNZ037: "500" };
  const favorites = [
    OKLAHOMA_CITY,
    place("Duluth, MN", 46.78, -92.11, 1),
    place("Ames, IA", 42.03, -93.62, 2),
    place("Toronto", 43.7, -79.42, 3),
  ];
  await seedRecords(page, { favorites });
  await page.goto("/weather/warnings");
  await expect(button(page, /^Winter Storm Warning.*May apply here/)).toBeVisible();
  await expect(page.getByText("No warnings or watches")).toHaveCount(1);
  await expect(page.getByText(/does not cover this place/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Tornado Watch/).click();
  await expect(page.getByText(/Conditions favor tornadoes/)).toBeVisible();
});

test("check 10: set an alert area, and a warning for it opens its text @everyday", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["notifications"]);
  await page.goto("/settings/alerts");
  await button(page, "Add an airport or place").click();
  await page.getByRole("textbox").fill("Ames");
  await button(page, /^Ames, IA/).click();
  await page.getByRole("radio", { name: "25 mi" }).click();
  await expect(page.getByText("Active", { exact: true })).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByRole("radio", { name: "25 mi" })).toBeChecked();
  await button(page, "Send a Sample Warning").click();
  await expect(page.getByRole("heading", { name: "Sample, not real: Tornado Warning" })).toBeVisible();
  await expect(page.getByText(/An invented warning for Ames, IA/)).toBeVisible();
});

test.describe("with the service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test("check 10: a Web Push message is shown, and a tap on it opens the warning", async ({
    page,
    context,
    baseURL,
  }) => {
    await context.grantPermissions(["notifications"]);
    const devtools = await context.newCDPSession(page);
    const registered = new Promise((resolve) =>
      devtools.on(
        "ServiceWorker.workerRegistrationUpdated",
        ({ registrations: [first] }) => first && resolve(first.registrationId),
      ),
    );
    await devtools.send("ServiceWorker.enable");
    await page.goto("/settings/alerts");
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => null));

    const { data } = await (await page.request.get("/api/storms/alerts")).json();
    const { id, title } = data.alerts.find((alert) => alert.title === "Tornado Warning");
    await devtools.send("ServiceWorker.deliverPushMessage", {
      origin: baseURL,
      registrationId: await registered,
      data: JSON.stringify({ id, title, body: "Take shelter.", sample: true, tag: "tulsa" }),
    });
    const [worker] = context.serviceWorkers();
    await expect
      .poll(() =>
        worker.evaluate(async () => (await self.registration.getNotifications()).map((shown) => shown.title)),
      )
      .toEqual([title]);

    await worker.evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      self.dispatchEvent(new NotificationEvent("notificationclick", { notification }));
    });
    await expect(page.getByText(/capable of producing a tornado is near Tulsa/)).toBeVisible();
  });
});
