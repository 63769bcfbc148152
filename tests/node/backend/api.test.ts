import { gunzipSync } from "node:zlib";
import { SAMPLE_HEADER } from "@/engine/core/feed";
import { tripCells } from "@/engine/weather/area";
import { SAMPLE_AIRPORTS } from "@/server/standin/sampleAirports";
import { airportsOf, NO_MODELS, relayOn, tripWeatherFrom } from "@/tests/support/relay";

const fromAddress = (remoteAddress) => ({ incoming: { socket: { remoteAddress } } });
const many = (count, make) => Array.from({ length: count }, (_, index) => make(index)).join();

test.each(
  [
    ["/metar", 'Give "ids"'],
    ["/taf?ids=,,", 'Give "ids"'],
    ["/metar?ids=KAMW%26format=raw", 'Give "ids"'],
    [`/metar?ids=${many(501, (index) => `K${index}`)}`, "at most 500"],
    [`/navpoints?ids=${many(101, (index) => `F${index}`)}`, "at most 100"],
    ["/notams?id=KAMW,KIOW", "one airport"],
    ["/datis?id=../all", "one airport"],
    ["/area?cells=41.99_-93.62", 'Give "cells"'],
    ["/area?cells=92_0", 'Give "cells"'],
    ["/area?cells=40_180", 'Give "cells"'],
    [
      `/area?cells=${many(601, (index) => `${2 * (index % 40)}_${2 * Math.floor(index / 40)}`)}`,
      "at most 600",
    ],
    ["/pireps?cell=40_-94&radiusNm=5000", "up to 1000"],
    ["/advisories?kind=warning", "AIRMET, SIGMET or CWA"],
    ["/charts/clouds/us/4", "The hour"],
  ].map(([path, message]) => [path.slice(0, 40), path, message]),
)("%s is refused by name, before any provider is asked", async (_, path, message) => {
  const rig = relayOn();
  const reply = await rig.api.request(path);
  expect(reply.status).toBe(400);
  expect((await reply.json()).error).toContain(message);
  expect(reply.headers.get("Access-Control-Allow-Origin")).toBe("*");
  expect(rig.asked).toEqual([]);
});

test("an oversized body is refused", async () => {
  const reply = await relayOn().api.request("/pireps", { method: "POST", body: "x".repeat(20_000) });
  expect(reply.status).toBe(413);
});

test.each(["/metar?ids=KAMW,KDEN,KSEA", "/advisories?kind=AIRMET"])(
  "%s is compressed, marked as a sample and revalidated",
  async (path) => {
    const rig = relayOn();
    const first = await rig.api.request(path, { headers: { "Accept-Encoding": "gzip, br" } });
    expect(JSON.parse(gunzipSync(await first.arrayBuffer()))).toEqual(await rig.get(path));
    expect(first.headers.get("Vary")).toBe("Accept-Encoding");
    expect(first.headers.get("Cache-Control")).toBe("public, max-age=0, s-maxage=30");
    const again = () => rig.api.request(path, { headers: { "If-None-Match": first.headers.get("ETag") } });
    const unchanged = await again();
    expect(unchanged.status).toBe(304);
    expect(unchanged.headers.get("Access-Control-Expose-Headers")).toBe(SAMPLE_HEADER);
    expect(unchanged.headers.has(SAMPLE_HEADER)).toBe(true);
    rig.wait(10);
    expect((await again()).status).toBe(200);
  },
);

test("no cache may hold a failure", async () => {
  const { api } = relayOn({ faults: { "": "500" } });
  for (const path of ["/metar?ids=KAMW", "/tfrs", "/area?cells=40_-94"]) {
    expect((await api.request(path)).headers.get("Cache-Control")).toBe("no-cache");
  }
});

describe("the rate limit", () => {
  async function statuses(settings, callers) {
    const { api } = relayOn({}, { settings: { REQUESTS_PER_MINUTE: "2", ...settings } });
    const seen = [];
    for (const [address, forwarded = ""] of callers) {
      seen.push(
        (await api.request("/health", { headers: { "X-Forwarded-For": forwarded } }, fromAddress(address)))
          .status,
      );
    }
    return seen;
  }

  test("counts each address, and ignores what a caller says of itself", async () => {
    const callers = [["192.0.2.1", "a"], ["192.0.2.1", "b"], ["192.0.2.1", "c"], ["192.0.2.2"]];
    expect(await statuses({}, callers)).toEqual([200, 200, 429, 200]);
  });

  test("behind a trusted proxy, counts the address that the proxy added", async () => {
    const forwarded = ["a, 192.0.2.1", "b, 192.0.2.1", "c, 192.0.2.1", "192.0.2.2"];
    expect(
      await statuses(
        { TRUSTED_PROXIES: "1" },
        forwarded.map((header) => ["127.0.0.1", header]),
      ),
    ).toEqual([200, 200, 429, 200]);
  });

  test("counts an IPv6 network as one", async () => {
    const callers = [["2001:db8::1"], ["2001:db8::2"], ["2001:db8:0:0:7::"], ["2001:db8:0:1::1"]];
    expect(await statuses({}, callers)).toEqual([200, 200, 429, 200]);
  });

  test("a setting that is not a number stops the start", () => {
    expect(() => relayOn({}, { settings: { TRUSTED_PROXIES: "true" } })).toThrow(
      "TRUSTED_PROXIES must be a whole number",
    );
  });
});

describe("an area", () => {
  test("holds what is near the trip and no more", async () => {
    const weather = await tripWeatherFrom(relayOn({ faults: NO_MODELS }), airportsOf("KICT KOKC"));
    expect(weather.metars.data.map(({ stationId }) => stationId).sort()).toEqual(["KICT", "KOKC"]);
    expect(weather.sigmets.data.advisories.map(({ hazard }) => hazard)).toEqual(["convective"]);
    expect(weather.pireps.data).toMatchObject([{ urgent: true }]);
    expect(weather.tfrs.data).toEqual([]);
  });

  test("has its airports' guidance while the reports are down", async () => {
    const rig = relayOn({ faults: { "/awc/": "500", "/nomads/": "500" } });
    const { guidance } = await tripWeatherFrom(rig, airportsOf("KAMW"));
    expect(guidance.data.stepsFor("KAMW").length).toBeGreaterThan(20);
  });

  test("reaches across the antimeridian", async () => {
    const polygon = [
      [179, 51],
      [-179, 51],
      [-179, 53],
      [179, 53],
      [179, 51],
    ];
    const sigmet = { kind: "SIGMET", hazard: "volcanic-ash", baseFt: 0, topFt: 9000, polygon };
    const advisories = [{ ...sigmet, validFrom: "2027-01-06T17:00Z", validTo: "2027-01-06T21:00Z" }];
    const weather = await tripWeatherFrom(
      relayOn({ blank: true, advisories, faults: NO_MODELS }),
      airportsOf("PADK PASY"),
    );
    expect(weather.sigmets.data.advisories).toMatchObject([sigmet]);
  });

  test("serves 100 waypoints across the whole country in one request, with winds and guidance", async () => {
    const lower48 = SAMPLE_AIRPORTS.filter(({ id }) => id[0] === "K");
    const waypoints = Array.from({ length: 100 }, (_, index) => lower48[(index * 23) % lower48.length]);
    const { data } = await relayOn().get(`/area?cells=${tripCells(waypoints)}`);
    expect(Object.values(data).map(({ failure }) => failure)).toEqual(Array(9).fill(null));
    expect(data.metars.data).toHaveLength(lower48.length);
    expect(Object.keys(data.guidance.data.stations)).toContain("KSEA");
  });
});
