import { distanceNm } from "@/engine/core/geometry";
import { distanceToRingNm } from "@/engine/core/polygons";
import { countyBox } from "@/server/feeds/storms/counties";
import { readDiscussionList, readDiscussionText } from "@/server/feeds/storms/discussions";
import { readNwsAlerts } from "@/server/feeds/storms/nwsAlerts";
import { readOutlook } from "@/server/feeds/storms/outlooks";
import { readStormTracks } from "@/server/feeds/storms/stormTracks";
import { recordedAlertList } from "@/tests/support/recordedAlerts";
import { describeRecordings, recorded, recordingPath } from "@/tests/support/recordings";

const bytes = (name) => recorded(`general/${name}`);
const text = (name) => bytes(name).toString();
const countBy = (alerts, kind) => alerts.filter((alert) => alert.kind === kind).length;

describeRecordings("real replies", () => {
  test("a tornado outbreak: polygons, zones, event keys and motion", () => {
    const { alerts, motions } = readNwsAlerts(
      text("nws-alerts/tornado-2021-12-10.json"),
      Date.parse("2021-12-11T00:00Z"),
    );
    const [storm, watch, tornado] = alerts;
    expect(storm).toMatchObject({
      eventKey: "KSGF.SV.W.0166",
      validTo: "2021-12-11T00:30:00.000Z",
      zoneKeys: [],
    });
    expect(storm.text).toContain("60 mph wind gusts");
    expect(storm.earlierIds).toHaveLength(2);
    expect(watch).toMatchObject({
      kind: "watch",
      eventKey: expect.stringMatching(/^US\.TO\.A\./),
      polygons: [],
    });
    expect(watch.zoneKeys[0]).toMatch(/^county\/[A-Z]{2}C\d{3}$/);
    expect(tornado.rank).toBeGreaterThan(storm.rank);
    // The text says "moving northeast at 60 mph".
    expect(motions[0]).toMatchObject({ lat: 38.01, lon: -92.8, towardDeg: 56, speedKt: 51 });
    expect(motions).toHaveLength(4);
  });

  test.each([
    ["2025-12-15", 259, 51],
    ["2026-07-15", 76, 17],
  ])("the national list of %s, without its advisories and cancellations", (day, warningCount, watchCount) => {
    const nowMs = Date.parse(`${day}T20:00Z`);
    const { alerts, unreadCount } = readNwsAlerts(recordedAlertList(recordingPath(), day, nowMs), nowMs);
    expect([countBy(alerts, "warning"), countBy(alerts, "watch"), unreadCount]).toEqual([
      warningCount,
      watchCount,
      0,
    ]);
    expect(alerts.map(({ title }) => title)).not.toContain("Freeze Watch");
    const onLand = alerts.filter(({ zoneKeys }) =>
      /\/(?!AN|AM|GM|PZ|PK|PH|PM|L[CEHMOS]|SL)/.test(zoneKeys[0] ?? ""),
    );
    expect(onLand.length).toBeGreaterThan(20);
    expect(onLand.filter(({ counties }) => counties.flatMap(countyBox).length === 0)).toEqual([]);
  });

  test("an empty list, and one of lesser alerts only", () => {
    expect(readNwsAlerts(text("nws-alerts/empty-point.json"), Date.now()).alerts).toEqual([]);
    const lesser = readNwsAlerts(
      text("nws-alerts/heat-and-air-quality-2024-07-18.json"),
      Date.parse("2024-07-18T18:00Z"),
    );
    expect(lesser.alerts.map(({ title }) => title)).not.toContain("Air Quality Alert");
    expect(lesser.unreadCount).toBe(0);
  });

  test("outlooks: each place has one risk, and no risk is an empty list", () => {
    const nowMs = Date.parse("2026-05-17T13:00Z");
    for (const day of [1, 2, 3]) {
      const areas = readOutlook(text(`spc-outlook/day${day}otlk_cat.nolyr.geojson`), day, nowMs);
      const riskCounts = new Set();
      for (let lat = 28.13; lat < 48; lat += 1)
        for (let lon = -110.17; lon < -75; lon += 1)
          riskCounts.add(areas.filter(({ polygon }) => distanceToRingNm({ lat, lon }, polygon) === 0).length);
      expect(riskCounts).toEqual(new Set([0, 1]));
    }
    const day1 = text("spc-outlook/day1otlk_cat.nolyr.geojson");
    expect(readOutlook(day1, 1, nowMs).at(-1)).toMatchObject({
      title: "Day 1 Outlook: Enhanced Risk",
      validTo: "2026-05-18T12:00:00.000Z",
    });
    expect(() => readOutlook(day1, 1, Date.parse("2026-05-19"))).toThrow("expired");
    expect(readOutlook(text("spc-outlook/spc-day2-torn.json"), 2, Date.parse("2026-11-21"))).toEqual([]);
  });

  test("the list of discussions, and its stand-in polygon for none", () => {
    const nowMs = Date.parse("2026-05-17T08:30Z");
    expect(readDiscussionList(text("spc-mcd/arcgis_mesoscale_discussion.esri.json"), nowMs)).toMatchObject([
      {
        number: "0746",
        endsAtMs: Date.parse("2026-05-17T09:45Z"),
        polygon: expect.arrayContaining([[-101.13, 41.03]]),
      },
    ]);
    expect(readDiscussionList(text("spc-mcd/arcgis_mesoscale_discussion_noarea.esri.json"), nowMs)).toEqual(
      [],
    );
  });

  test.each([
    ["SWOMCD_301.txt", "0301", "2024-03-25T21:45Z", "southwestern Iowa"],
    ["SWOMCD_301_COR.txt", "0301", "2024-03-25T21:45Z", "CORRECTED FOR GRAPHIC"],
    ["SWOMCDconcerning.txt", "0225", "2020-03-24T10:15Z", "Severe Thunderstorm Watch 60"],
  ])("the text of %s", (file, number, ends, phrase) => {
    const page = text(`spc-mcd/${file}`);
    const read = readDiscussionText(page, { number, endsAtMs: Date.parse(ends) });
    expect(read.text).toContain(phrase);
    expect(read.text).not.toContain("LAT...LON");
    expect(read.validFrom.slice(0, 10)).toBe(ends.slice(0, 10));
    expect(readDiscussionText(page, { number, endsAtMs: Date.parse("2026-04-02T10:00Z") })).toBeNull();
  });

  test("storm tracks: every page of the table, a quiet radar, an old scan and a cut file", () => {
    const nowMs = Date.parse("2026-07-10T05:12Z");
    const oklahoma = bytes("nexrad-storm-tracks/TLX_NST_2026_07_10_05_08_45");
    const cells = readStormTracks(oklahoma, nowMs);
    expect(cells).toHaveLength(4);
    expect(cells[0]).toMatchObject({ towardDeg: 81, speedKt: 36, observedAt: "2026-07-10T05:08:45.000Z" });
    expect(distanceNm(cells[0], { lat: 35.333, lon: -97.278 })).toBeCloseTo(205);

    const wichita = readStormTracks(bytes("nexrad-storm-tracks/ICT_NST_2026_07_10_05_07_19"), nowMs);
    // The radar tracks 38, and its table has room for the strongest 34.
    expect(wichita).toHaveLength(34);
    expect(wichita.some(({ speedKt }) => speedKt === null)).toBe(true);

    expect(
      readStormTracks(
        bytes("nexrad-storm-tracks/JUA_NST_2026_07_09_20_26_30"),
        Date.parse("2026-07-09T20:30Z"),
      ),
    ).toEqual([]);
    expect(() => readStormTracks(oklahoma, Date.parse("2026-07-10T06:00Z"))).toThrow("old");
    expect(() => readStormTracks(oklahoma.subarray(0, 2_000), nowMs)).toThrow("whole");
  });
});
