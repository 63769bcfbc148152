import { listen } from "@/server/http/listen";
import { startLive } from "@/server/live";
import { createStandIn, standInSettings } from "@/server/standin/standIn";
import { expect, seedRecords, test as demoTest } from "@/tests/support/browser";
import { LAST_TRIP } from "@/tests/support/toolRecords";

/** The server of `npm start`, which takes a stand-in on loopback for the live providers. */
const test = demoTest.extend({
  baseURL: async ({ weather }, provide, { outputDir }) => {
    const providers = await listen(createStandIn({ scenario: weather, nowMs: Date.now }));
    const settings = { ...standInSettings(providers.origin), DATA_DIR: outputDir };
    const site = await startLive({ settings, webDir: "dist/web" });
    await provide(site.origin);
    [site, providers].forEach((part) => part.close());
  },
});

const sampleLabel = (page) => page.getByText("Sample weather, not for flight").filter({ visible: true });

test.describe("with every provider down", () => {
  test.use({ scenario: { faults: { "/": "500" } } });

  test("the sample weather is one tap away, is labelled, and leaves nothing in the live cache", async ({
    page,
  }) => {
    await page.goto("/");
    const offer = page.getByRole("button", { name: /^Use Sample Weather.*cannot be reached/ });
    await expect(offer).toBeVisible();
    await expect(sampleLabel(page)).toHaveCount(0);
    await offer.click();
    await expect(sampleLabel(page)).toHaveCount(1);

    await page.goto("/station/KDEN");
    await expect(page.getByText(/^METAR KDEN/)).toBeVisible();
    await expect(sampleLabel(page)).toHaveCount(1);

    await page.goto("/settings/source");
    await page.getByRole("radio", { name: /^Live Weather/ }).click();
    await page.goto("/station/KDEN");
    await expect(offer).toBeVisible();
    await expect(page.getByText(/^METAR KDEN/)).toHaveCount(0);
    await expect(sampleLabel(page)).toHaveCount(0);
  });
});

test("a backend that stops answering gives the cached copy and its time, never the sample", async ({
  page,
}) => {
  await page.goto("/station/KDEN");
  const updated = await page
    .getByText(/^Updated \d\d:\d\dZ/)
    .first()
    .textContent();
  await expect(page.getByText(/^Updated/)).toHaveCount(2);
  await page.route("**/api/**", () => {});
  await page.reload();
  await expect(page.getByText(/^METAR KDEN/)).toBeVisible();
  await expect(
    page.getByText(`Could not update. Cached copy from ${updated.slice(8, 14)}`).first(),
  ).toBeVisible();
  await expect(sampleLabel(page)).toHaveCount(0);
});

// The `page` fixture fails every browser test that asks another host. This one also looks at what is sent.
test("the app talks to no host but its backend, and tells it no record and no exact place", async ({
  page,
  baseURL,
}) => {
  const home = {
    id: "home",
    kind: "place",
    icao: null,
    name: "Home",
    lat: 42.03471,
    lon: -93.61987,
    order: 1,
  };
  await seedRecords(page, { ...LAST_TRIP, favorites: [...LAST_TRIP.favorites, home] });
  const requests = [];
  page.context().on("request", (request) => request.url().startsWith("http") && requests.push(request));
  for (const [path, asked] of [
    ["/routes/day", "/api/area"],
    ["/weather/forecast?favorite=home", "/api/forecast"],
    ["/hazards/pireps?favorite=home", "/api/pireps"],
    ["/hazards/winds?favorite=home", "/api/aloft"],
    ["/weather/radar?favorite=home", "/api/storms"],
  ])
    await Promise.all([page.waitForResponse((reply) => reply.url().includes(asked)), page.goto(path)]);

  expect(new Set(requests.map((request) => `${request.method()} ${new URL(request.url()).origin}`))).toEqual(
    new Set([`GET ${baseURL}`]),
  );
  const toApi = requests.filter((request) => request.url().includes("/api/"));
  const sent = toApi.map((request) => request.url() + JSON.stringify(request.headers()));
  expect(
    sent.filter((text) => /42\.034|93\.619|N0000X|Lunch|Home|favorite=|KAMW.*KIOW.*KALO/.test(text)),
  ).toEqual([]);
  expect(await page.context().cookies()).toEqual([]);
});
