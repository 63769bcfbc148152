import { appendFileSync, cpSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { buildServiceWorker } from "@/scripts/buildServiceWorker";
import { startDemo } from "@/server/demo";
import { expect, seedRecords, test } from "@/tests/support/browser";

const tag = { tag: "@devices" };
const installed = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });

test.describe("with the service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test(
    "the app is installable, and starts with its cached weather when the server is gone",
    tag,
    async ({ page, weather }) => {
      const server = await startDemo({ scenario: weather, webDir: "dist/web" });
      await page.goto(`${server.origin}/station/KDSM`);
      const report = await page
        .getByText(/KDSM \d{6}Z/)
        .first()
        .innerText();
      await installed(page);
      const browser = await page.context().newCDPSession(page);
      const { installabilityErrors } = await browser.send("Page.getInstallabilityErrors");
      expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);

      server.close();
      await page.reload();
      await expect(page.getByText(report)).toBeVisible();
      await expect(page.getByText(/Offline. Cached copy from/).first()).toBeVisible();
      await page.goto(`${server.origin}/calculators/holding`);
      await expect(page.getByRole("heading", { level: 1 })).toHaveText(/Holding/);
      const kept = await page.evaluate(async () =>
        (await (await caches.open((await caches.keys())[0])).keys()).map(({ url }) => url),
      );
      expect(kept.filter((url) => url.includes("/api/"))).toEqual([]);
    },
  );

  test("an update leaves an open tab working, and takes over at the next start", tag, async ({ page }) => {
    const webDir = mkdtempSync(path.join(tmpdir(), "web-"));
    cpSync("dist/web", webDir, { recursive: true, filter: (file) => !/\.(gz|br)$/.test(file) });
    const server = await startDemo({ webDir });
    await page.goto(`${server.origin}/settings`);
    await installed(page);

    const scripts = path.join(webDir, "_expo/static/js/web");
    rmSync(
      path.join(
        scripts,
        readdirSync(scripts).find((name) => name.startsWith("everyScreen-")),
      ),
    );
    appendFileSync(path.join(webDir, "index.html"), '<meta name="version" content="2">');
    await buildServiceWorker(webDir);
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect
      .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
      .toBe(true);

    await page.getByRole("button", { name: "Units" }).click();
    await expect(page.getByRole("heading", { level: 1, name: "Units" })).toBeVisible();
    await page.goto(`${server.origin}/settings`, { waitUntil: "commit" });
    await expect(page.locator('meta[name="version"]')).toBeAttached();
    server.close();
    rmSync(webDir, { recursive: true });
  });
});

test(
  "before any of the app's code has loaded, the night's first frame is red on black",
  tag,
  async ({ page }) => {
    await page.emulateMedia({ colorScheme: "light" });
    await seedRecords(page, { appearance: [{ id: "only", inverted: null, nightMode: true }] });
    await page.route("**/_expo/**", (route) => route.abort());
    await page.goto("/");
    await expect(page.locator("#root")).toHaveCSS("background-color", "rgb(0, 0, 0)");
    await expect(page.locator("#root")).toHaveCSS("color", "rgb(255, 0, 0)");
  },
);

test("a screen that fails to load says what to do", tag, async ({ context }) => {
  const page = await context.newPage();
  await page.route("**/everyScreen-*.js", (route) => route.abort());
  await page.goto("/settings/units");
  await expect(page.getByText(/Your saved records are safe/)).toBeVisible();
  await page.getByRole("button", { name: "Restart" }).click();
  await expect(page.getByRole("heading", { name: "Board" })).toBeVisible();
});
