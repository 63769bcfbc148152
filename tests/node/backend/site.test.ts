import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { Hono } from "hono";
import { SAMPLE_HEADER } from "@/engine/core/feed";
import { runDoctor } from "@/server/doctor";
import { listen } from "@/server/http/listen";
import { startLive } from "@/server/live";
import { standInSettings } from "@/server/standin/standIn";
import { UPSTREAMS } from "@/server/upstreams";
import { backendOnStandIn } from "@/tests/support/modelsBackend";

const SCRIPT = `/_expo/entry-${"a".repeat(32)}.js`;
const webDir = mkdtempSync(join(tmpdir(), "ga-weather-site-"));
let brokenProviders, site;
const get = (path, headers) => fetch(site.origin + path, { headers });

beforeAll(async () => {
  mkdirSync(join(webDir, "_expo"));
  writeFileSync(
    join(webDir, "index.html"),
    `<html><script>start()</script><script src="${SCRIPT}"></script></html>`,
  );
  writeFileSync(join(webDir, SCRIPT), "plain()");
  writeFileSync(join(webDir, `${SCRIPT}.gz`), gzipSync("packed()"));
  jest.spyOn(console, "error").mockImplementation(() => {});
  brokenProviders = await listen(new Hono());
  site = await startLive({
    settings: { ...standInSettings(brokenProviders.origin), DATA_DIR: webDir },
    webDir,
  });
});

afterAll(() => {
  site.close();
  brokenProviders.close();
  rmSync(webDir, { recursive: true });
});

test("when the live feeds fail, the API says so, and the sample is only at its own address", async () => {
  const live = await get("/api/metar?ids=KDEN");
  expect(await live.json()).toEqual({ data: null, fetchedAt: null, failure: "unavailable" });
  expect(live.headers.has(SAMPLE_HEADER)).toBe(false);
  const sample = await get("/sample/api/metar?ids=KDEN");
  expect((await sample.json()).data).toMatchObject([{ category: "MVFR" }]);
  expect(sample.headers.get(SAMPLE_HEADER)).toBe("0");
  expect((await (await get("/api/metar?ids=KDEN")).json()).data).toBeNull();
});

test("a deep link gets the page, which is revalidated and may run only its own scripts", async () => {
  const page = await get("/weather/advisory/urn:oid:2.49.0.1");
  expect(await page.text()).toContain("start()");
  expect(page.headers.get("Cache-Control")).toBe("no-cache");
  expect(page.headers.get("Content-Security-Policy")).toMatch(/script-src 'self' 'sha256-[^']+';/);
  expect((await get("/", { "If-None-Match": page.headers.get("ETag") })).status).toBe(304);
});

test("a file named by its content goes out precompressed, to be kept", async () => {
  const script = await get(SCRIPT, { "Accept-Encoding": "gzip" });
  expect(await script.text()).toBe("packed()");
  expect(script.headers.get("Cache-Control")).toContain("immutable");
});

test.each([SCRIPT.replace("aaaa", "bbbb"), "/api/nothing", "/sample/api/nothing", "/..%2f..%2fpackage.json"])(
  "%s is not found, and is not kept",
  async (path) => {
    const reply = await get(path);
    expect(reply.status).toBe(404);
    expect(reply.headers.get("Cache-Control")).toMatch(/^no-/);
  },
);

test("the doctor asks each address once and names what is broken, what is off and why", async () => {
  const lines = [];
  let rig;
  const backendWith = (log) =>
    (rig = backendOnStandIn({ faults: { "tafs.cache": "html" } }, { log, settings: { DATIS_URL: "" } }))
      .backend;
  expect(await runDoctor(backendWith, (line) => lines.push(line.replace(/ +/g, " ")))).toBe(false);
  expect(lines).toContain("works METARs");
  expect(lines).toContain("off D-ATIS not-configured");
  expect(lines.filter((line) => line.startsWith("FAILED"))).toEqual([
    "FAILED TAFs the reply is not a whole gzip file of a usual size",
  ]);
  expect(rig.asked.filter((url) => url.includes("/awc/")).length).toBe(
    new Set(rig.asked.filter((url) => url.includes("/awc/"))).size,
  );
  const unasked = Object.keys(UPSTREAMS).filter(
    (name) => !rig.asked.some((url) => url.includes(`/${name}/`)),
  );
  // Flight Service can be tried only by filing a report.
  expect(unasked).toEqual(["datis", "flightService"]);
});
