import { gzipSync } from "node:zlib";
import * as v from "valibot";
import { tripCells } from "@/engine/weather/area";
import { advisoryList } from "@/schemas/replies/advisories";
import { scenarioStartMs } from "@/server/standin/scenario";
import { describeRecordings, recorded, recordingPath } from "@/tests/support/recordings";
import { airportsOf, relayOn, tripWeatherFrom } from "@/tests/support/relay";
import { readBulletins } from "./advisories/bulletins";
import { loadGairmets } from "./advisories/gairmets";
import { readNotams } from "./notams";
import { loadMetars } from "./reports/metars";
import { loadPireps } from "./reports/pireps";
import { loadTafs } from "./reports/tafs";
import { readTfrShapes } from "./tfrs/tfrs";

const JULY = "aviation/awc-api/2026-07-21T0240Z";
const JULY_MS = Date.parse("2026-07-21T02:40Z");

function recordedHour(time, scenario = {}) {
  const recordingDir = recordingPath(`hours/2026-08-22T${time}Z`);
  const rig = relayOn({ recordingDir, ...scenario });
  rig.nowMs = scenarioStartMs({ recordingDir });
  return rig;
}

describeRecordings("real replies", () => {
  test("the national METAR and PIREP files", async () => {
    const { backend } = recordedHour("1356");
    const metars = [...(await loadMetars(backend, null)).byId.values()].flat();
    const countOf = (category) =>
      metars.filter((each) => each.stationId[0] === "K" && each.feedCategory === category).length;
    expect(metars.length).toBeGreaterThan(5_090);
    // The file has 164 and 84; five are field stations that nothing places.
    expect([countOf("IFR"), countOf("LIFR")]).toEqual([162, 81]);
    expect(metars.find(({ stationId }) => stationId === "KBVU")).toMatchObject({
      elevationFt: 2146,
      lat: 35.9489,
    });
    expect(metars.find(({ stationId }) => stationId === "KANW")).toMatchObject({
      lat: expect.closeTo(42.58, 1),
    });
    const pireps = await loadPireps(backend);
    expect(pireps.length).toBeGreaterThan(210);
    expect(pireps.filter(({ raw }) => !/ U?UA /.test(raw))).toEqual([]);
  });

  test("at 17:56Z nearly every US station keeps a TAF in force beside the one to come", async () => {
    const earlier = await loadTafs(recordedHour("1656").backend, null);
    const { backend, nowMs } = recordedHour("1756");
    const inForceCount = ({ byId }) =>
      [...byId].filter(
        ([id, issues]) =>
          id[0] === "K" && issues.some((each) => each.validFromMs <= nowMs && each.validToMs > nowMs),
      ).length;
    expect(inForceCount(await loadTafs(backend, null))).toBeLessThan(100);
    expect(inForceCount(await loadTafs(backend, earlier))).toBeGreaterThan(690);
  });

  test.each(["1156", "1256", "1356", "1456", "1556", "1656", "1756"])(
    "every advisory of %sZ is read",
    async (time) => {
      const rig = recordedHour(time);
      for (const kind of ["SIGMET", "AIRMET"]) {
        const { advisories, unreadCount } = v.parse(
          advisoryList,
          (await rig.get(`/advisories?kind=${kind}`)).data,
        );
        expect(unreadCount).toBe(0);
        expect(advisories.length).toBeGreaterThan(20);
        expect(advisories.filter(({ hazard }) => hazard === "other")).toEqual([]);
      }
    },
  );

  test("SIGMETs in the old JSON shape and in the new, and an empty CWA reply", () => {
    const old = readBulletins("SIGMET", recorded(`${JULY}/airsigmet.json`).toString(), JULY_MS);
    expect(old.unreadRegions).toEqual([]);
    expect(old.advisories[0]).toMatchObject({
      title: "Convective SIGMET 8C",
      validTo: "2026-07-21T03:55:00.000Z",
    });
    const current = readBulletins(
      "SIGMET",
      recorded("aviation/retyped/sigmet-2026-11-09.json").toString(),
      Date.parse("2026-11-09T04:53Z"),
    );
    expect(current.unreadRegions).toEqual([]);
    expect(current.advisories[0]).toMatchObject({ hazard: "turbulence", baseFt: 33_000, topFt: 45_000 });
    expect(current.advisories[2]).toMatchObject({
      hazard: "convective",
      validTo: "2026-11-09T05:55:00.000Z",
    });
    expect(readBulletins("CWA", recorded(`${JULY}/cwa.json`).toString(), JULY_MS).advisories).toEqual([]);
  });

  test("G-AIRMETs from the API", async () => {
    const rig = recordedHour("1356");
    rig.nowMs = JULY_MS;
    rig.intercept = (url) =>
      url.includes("fore=") ? new Response(recorded(`${JULY}/gairmet.json`)) : undefined;
    const held = await loadGairmets(rig.backend);
    expect(held).toMatchObject({ unreadRegions: [], coveredUntil: "2026-07-21T03:00:00.000Z" });
    expect(held.advisories[0]).toMatchObject({ hazard: "freezing-level", baseFt: 4_000, topFt: 4_000 });
  });

  test("TAFs from the API, after a cold start", async () => {
    const [real] = JSON.parse(recorded(`${JULY}/taf.json`));
    const next = `TAF ${real.icaoId} 210240Z 2106/2206 00000KT P6SM SKC`;
    const rig = relayOn({ blank: true, reports: [next] });
    rig.nowMs = JULY_MS;
    rig.intercept = (url) =>
      url.includes("/api/data/taf") ? new Response(recorded(`${JULY}/taf.json`)) : undefined;
    expect((await rig.get(`/taf?ids=${real.icaoId}`)).data.map(({ raw }) => raw)).toEqual([
      real.rawTAF,
      next,
    ]);
  });

  test("the older NOTAM service's records, which are those of NMS", () => {
    const geojson = [1, 2].flatMap(
      (page) => JSON.parse(recorded(`aviation/notam-legacy/okc-page-${page}.json`)).items,
    );
    const notams = readNotams(
      JSON.stringify({ status: "Success", data: { geojson } }),
      "KOKC",
      Date.parse("2025-10-01"),
    );
    expect(notams.length).toBeLessThan(geojson.length);
    expect(notams.filter(({ validFrom }) => validFrom === null)).toEqual([]);
    expect(notams.find(({ id }) => id === "08/081")).toMatchObject({
      estimated: true,
      validTo: "2026-04-30T22:00:00.000Z",
    });
  });

  test("TFR outlines", () => {
    const outlines = readTfrShapes(recorded("aviation/tfr/tfrs-wfs.geojson").toString());
    expect(outlines.get("5/0522")[0][0]).toEqual([-122.3563, 47.5953]);
    expect([...outlines.values()].filter((rings) => rings.length === 0)).toEqual([]);
  });

  test("a recording lacks TFRs, NOTAMs and models, has no CWA, and takes a scenario's reports", async () => {
    const raw = "METAR KAMW 221355Z 00000KT 1/4SM FG VV001 A3000";
    const weather = await tripWeatherFrom(recordedHour("1356", { reports: [raw] }), airportsOf("KAMW KIOW"));
    expect(
      [weather.tfrs, weather.notams.KAMW, weather.winds, weather.guidance].map(({ data }) => data),
    ).toEqual([null, null, null, null]);
    expect(weather.cwas.data.advisories).toEqual([]);
    expect(weather.airmets.data.coveredUntil).toBe("2026-08-22T15:00:00.000Z");
    expect(weather.metars.data.filter(({ stationId }) => stationId === "KAMW")).toMatchObject([{ raw }]);
    expect(weather.metars.data.length).toBeGreaterThan(40);
  });

  test("a coast-to-coast trip's reports and hazards fit in 100 kB", async () => {
    const area = await recordedHour("1356").get(`/area?cells=${tripCells(airportsOf("KSFO KJFK"))}`);
    expect(area.data.metars.data.length).toBeGreaterThan(400);
    expect(gzipSync(JSON.stringify(area)).length).toBeLessThan(100_000);
  });
});
