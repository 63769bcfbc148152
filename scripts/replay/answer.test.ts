import { cases, defaults } from "@/tests/fixtures/cases/verdicts.json";
import { createReplay } from "./answer";

const answer = createReplay();
const isRecord = (value) => typeof value === "object" && value !== null && !Array.isArray(value);
const overDefaults = (request) => ({
  ...defaults,
  ...Object.fromEntries(
    Object.entries(request).map(([key, value]) => [
      key,
      isRecord(value) ? { ...defaults[key], ...value } : value,
    ]),
  ),
});
const send = (request) => answer(JSON.stringify(overDefaults(request)));
const fits = (got, wanted) =>
  Object.entries(wanted).every(([key, value]) =>
    typeof value === "number"
      ? Math.abs(got[key] - value) <= Math.max(0.15, value * 0.015)
      : got[key] === value,
  );
const TRIP = cases.find(({ id }) => id === "trip-go").request;

test.each(cases.map((each) => [each.id, each]))("%s", async (_, { request, expect: wanted }) => {
  const { findings = [], legs = [], bestFix, ...verdict } = wanted;
  const got = await send(request);
  expect(got).toMatchObject(verdict);
  expect(findings.filter((finding) => !got.findings.some((each) => fits(each, finding)))).toEqual([]);
  expect(legs.filter((leg, index) => !fits(got.legs[index], leg))).toEqual([]);
  if (!bestFix) return;
  expect(got.windows).toHaveLength(48);
  expect(got.fixes[0].verdict).toBe(bestFix);
  for (const { trip, verdict: claimed } of got.fixes)
    expect((await send({ ...request, trip, advice: false })).verdict).toBe(claimed);
});

test("a finding names the airport as the request spelled it", async () => {
  const { verdict, findings } = await send({ trip: { waypoints: [{ ident: "alo" }] } });
  expect([verdict, findings.find(({ item }) => item === "ceiling").at]).toEqual(["go", "alo"]);
});

test("feeds that are empty give no wind and no guidance", async () => {
  const open = async (request) =>
    (await send(request)).findings.filter(({ status }) => status !== "pass").map(({ item }) => item);
  expect(await open({ ...TRIP, trip: { ...TRIP.trip, windAloft: null } })).toEqual(["winds-aloft"]);
  expect(
    await open({ trip: { departureTime: "2027-01-06T20:00:00Z" }, reports: defaults.reports.slice(0, 1) }),
  ).toContain("ceiling");
});

test.each([
  ["AIRMET", "turbulence", {}, "caution"],
  ["AIRMET", "wind-shear", {}, "caution"],
  ["AIRMET", "surface-wind", {}, "caution"],
  ["AIRMET", "ifr", { validFrom: "2027-01-06T19:00:00Z" }, "go"],
  ["AIRMET", "icing", { validTo: "2027-01-06T18:05:00Z" }, "go"],
  ["AIRMET", "ifr", { validFrom: "2027-01-06T21:00:00Z" }, "caution"],
  ["AIRMET", "icing", { baseFt: 6000 }, "go"],
  ["SIGMET", "icing", { baseFt: 2000 }, "no-go"],
  ["SIGMET", "turbulence", { baseFt: 8000 }, "go"],
  ["SIGMET", "convective", { validFrom: "2027-01-06T19:00:00Z" }, "go"],
  ["CWA", "convective", {}, "caution"],
])("a %s for %s, %j, reaches the engine as it was sent", async (kind, hazard, more, verdict) => {
  const [sent] = cases.find(({ id }) => id === "trip-convective").request.advisories;
  expect(
    (await send({ ...TRIP, advisories: [{ ...sent, kind, hazard, topFt: 18_000, ...more }] })).verdict,
  ).toBe(verdict);
});

test("a fix at another airport holds when it is sent again with the same confirmation", async () => {
  const reports = [
    ...TRIP.reports.slice(2),
    "METAR KAMW 061753Z 19035KT 10SM CLR 05/M08 A3010",
    "METAR KBNW 061753Z 19006KT 10SM CLR 05/M08 A3010",
  ];
  const request = {
    ...TRIP,
    reports,
    trip: { ...TRIP.trip, waypoints: [{ ident: "KALO" }, { ident: "KAMW" }] },
    feedsDown: ["notams"],
    notamsConfirmed: true,
  };
  const [fix] = (await send({ ...request, advice: true })).fixes;
  expect([fix.kind, fix.verdict, (await send({ ...request, trip: fix.trip })).verdict]).toEqual([
    "other-airport",
    "go",
    "go",
  ]);
});

test.each([
  ["{", /JSON/],
  ["null", /request/],
  [JSON.stringify(overDefaults({ now: "yesterday" })), /^now/],
  [JSON.stringify(overDefaults({ trip: { waypoints: [{ ident: "ZZZ9" }] } })), /ZZZ9 is not a known airport/],
  [JSON.stringify(overDefaults({ trip: { waypoints: Array(101).fill({ ident: "KALO" }) } })), /at most 100/],
])("a request that cannot be served answers with its fault: %#", async (line, fault) => {
  expect(await answer(line)).toEqual({ error: expect.stringMatching(fault) });
});
