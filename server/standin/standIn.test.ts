import { HAZARDS } from "@/engine/core/advisories";
import { distanceNm } from "@/engine/core/geometry";
import { loadAirports } from "@/server/airports";
import { airportsOf, NO_MODELS, relayOn, tripWeatherFrom } from "@/tests/support/relay";
import { SAMPLE_AIRPORTS } from "./sampleAirports";
import { feedsDown, scenarioStartMs } from "./scenario";

const IDS = SAMPLE_AIRPORTS.map(({ id }) => id);

test("the sample's airports are where the airport data has them", () => {
  expect(
    SAMPLE_AIRPORTS.filter((airport) => distanceNm(airport, loadAirports().find(airport.id)) > 1),
  ).toEqual([]);
});

test.each(["2027-01-06T18:00Z", "2027-02-28T23:59Z", "2027-03-01T00:01Z"])(
  "at %s the sample is fresh, readable and of all four categories",
  async (time) => {
    const rig = relayOn();
    rig.nowMs = Date.parse(time);
    const metars = (await rig.get(`/metar?ids=${IDS}`)).data;
    const tafs = (await rig.get(`/taf?ids=${IDS}`)).data;
    expect([metars.length, tafs.length]).toEqual([IDS.length, IDS.length]);
    expect(new Set(metars.map(({ category }) => category))).toEqual(new Set(["VFR", "MVFR", "IFR", "LIFR"]));
    expect([...metars, ...tafs].flatMap(({ unreadGroups }) => unreadGroups)).toEqual([]);
    expect(rig.nowMs - Date.parse(metars[0].observedAt)).toBeLessThan(15 * 60_000);
    expect(Date.parse(tafs[0].validTo) - rig.nowMs).toBeGreaterThan(24 * 3_600_000);
  },
);

test("a scenario's reports replace the sample's of that kind and station", async () => {
  const reports = [
    "KAMW 061753Z 18025KT 10SM CLR A3000",
    "A0123/27 NOTAMN Q) KZAU/QFALC A) KMSN B) 2701060000 C) 2701080000 E) AD CLSD",
  ];
  const weather = await tripWeatherFrom(relayOn({ reports, faults: NO_MODELS }), airportsOf("KAMW KMSN"));
  expect(weather.metars.data.filter(({ stationId }) => stationId === "KAMW")).toMatchObject([{ windKt: 25 }]);
  expect(weather.tafs.data.some(({ stationId }) => stationId === "KAMW")).toBe(true);
  expect(weather.notams.KMSN.data).toMatchObject([{ text: "AD CLSD" }]);
});

test("a blank scenario's feeds all work and are empty, with G-AIRMETs for 12 hours", async () => {
  const weather = await tripWeatherFrom(
    relayOn({ blank: true, faults: NO_MODELS }),
    airportsOf("KDEN KICT KMSN"),
  );
  const { metars, tafs, pireps, tfrs, notams, sigmets, airmets, cwas } = weather;
  expect([metars, tafs, pireps, tfrs, notams.KMSN].flatMap(({ data }) => data)).toEqual([]);
  expect([sigmets, airmets, cwas].flatMap(({ data }) => data.advisories)).toEqual([]);
  expect(airmets.data.coveredUntil).toBe("2027-01-07T06:00:00.000Z");
});

test.each(["SIGMET", "AIRMET", "CWA"])(
  "a scenario's %s arrives with its own hazard, times and heights",
  async (kind) => {
    const advisories = HAZARDS.map((hazard, index) => ({
      kind,
      hazard,
      validFrom: "2027-01-06T17:10:00.000Z",
      validTo: "2027-01-06T19:25:00.000Z",
      baseFt: index % 2 ? 0 : null,
      topFt: 1_000 * index || null,
      polygon: [
        [-93.1, 42],
        [-92.9, 42],
        [-92.9, 42.6],
        [-93.1, 42],
      ],
    }));
    const { data } = await relayOn({ blank: true, advisories }).get(`/advisories?kind=${kind}`);
    expect(data.advisories.slice(-HAZARDS.length)).toMatchObject(advisories);
  },
);

test("feedsDown fails the feeds named and no others", async () => {
  const failedParts = async (name) => {
    const rig = relayOn({ blank: true, faults: { ...NO_MODELS, ...feedsDown([name]) } });
    const { notams, winds: _, guidance: __, ...parts } = await tripWeatherFrom(rig, airportsOf("KAMW"));
    return Object.entries({ ...parts, notams: notams.KAMW }).flatMap(([part, { failure }]) =>
      failure ? part : [],
    );
  };
  expect(await Promise.all(["metar", "taf", "advisories", "notams"].map(failedParts))).toEqual([
    ["metars"],
    ["tafs"],
    ["sigmets", "airmets", "cwas"],
    ["notams"],
  ]);
});

test("a recording's clock comes from its folder's name", () => {
  expect(scenarioStartMs({ recordingDir: "hours/2026-08-22T1356Z/" })).toBe(Date.parse("2026-08-22T13:56Z"));
  expect(() => scenarioStartMs({ recordingDir: "hours" })).toThrow("named for its time");
});
