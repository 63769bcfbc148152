import { distanceToRingNm } from "@/engine/core/polygons";
import { relayOn } from "@/tests/support/relay";
import { readBulletins } from "./bulletins";
import { listFor, US_REGIONS } from "./heldAdvisories";

const NOW_MS = Date.parse("2027-01-06T18:00:00Z");
const ring = (lon) =>
  [
    [lon, 40],
    [lon + 1, 40],
    [lon + 1, 41],
    [lon, 40],
  ].map(([lon, lat]) => ({ lon, lat }));
const record = (fields) => ({
  firId: "KMKC",
  seriesId: "7C",
  hazard: "CONV",
  validTimeFrom: NOW_MS / 1000 - 300,
  validTimeTo: NOW_MS / 1000 + 3300,
  geom: "AREA",
  coords: ring(-95),
  ...fields,
});
const read = (kind, ...records) => readBulletins(kind, JSON.stringify(records), NOW_MS);

describe("bulletins", () => {
  test("a convective SIGMET lasts as long as its text says, and tops above a level are unlimited", () => {
    const rawSigmet = "CONVECTIVE SIGMET 7C\nVALID UNTIL 1955Z\nAREA TS. TOPS ABV FL450.";
    expect(read("SIGMET", record({ rawSigmet, top: 45000 })).advisories).toEqual([
      expect.objectContaining({
        title: "Convective SIGMET 7C",
        validTo: "2027-01-06T19:55:00.000Z",
        topFt: null,
      }),
    ]);
  });

  test("several areas give an advisory each, duplicates merge, and longitudes wrap", () => {
    const twoAreas = record({ geom: "AREAS", coords: [ring(-95), ring(185)] });
    expect(read("SIGMET", twoAreas, twoAreas).advisories.map(({ polygon }) => polygon[0][0])).toEqual([
      -95, -175,
    ]);
  });

  test("a record that cannot be placed makes the list incomplete only where it was issued", () => {
    const held = read("SIGMET", record(), record({ firId: "SBBS", coords: null }));
    expect(listFor(held, US_REGIONS).unreadCount).toBe(0);
    expect(listFor(held, ["S"]).unreadCount).toBe(1);
    expect(listFor(read("SIGMET", record(), record({ validTimeTo: null })), US_REGIONS).unreadCount).toBe(1);
  });

  test("the worldwide list is never empty, but there may be no CWA", () => {
    expect(() => read("SIGMET")).toThrow("empty");
    expect(readBulletins("CWA", "", NOW_MS).advisories).toEqual([]);
  });

  test("a CWA takes its hazard from its text, and a line or a cell gets its stated width", () => {
    const cwa = (coords, rawText) => record({ hazard: null, geom: "LINE", coords, rawText });
    const [line, cell] = read(
      "CWA",
      cwa(
        [
          { lat: "40", lon: "-95" },
          { lat: "40", lon: "-94" },
        ],
        "LINE TS 30NM WIDE MOV FROM 22030KT",
      ),
      cwa([{ lat: "30", lon: "-88" }], "ISOL TS...DIAM 24NM...MOV LTL"),
      cwa([{ lat: "30", lon: "-93" }], "CANCEL ZHU CWA 203. CONDS HAVE IMPRD."),
    ).advisories;
    expect([line.hazard, cell.hazard]).toEqual(["convective", "convective"]);
    expect(distanceToRingNm({ lat: 40 + 20 / 60, lon: -94.5 }, line.polygon)).toBeCloseTo(5, 0);
    expect(distanceToRingNm({ lat: 30 + 20 / 60, lon: -88 }, cell.polygon)).toBeCloseTo(8, 0);
  });
});

describe("G-AIRMETs", () => {
  const PATH = "/advisories?kind=AIRMET";

  test("each snapshot reaches 3 hours either side, with heights and a text, up to the last one held", async () => {
    const { data } = await relayOn().get(PATH);
    const icing = data.advisories.filter(({ hazard }) => hazard === "icing");
    expect(data.coveredUntil).toBe("2027-01-07T03:00:00.000Z");
    expect(icing).toHaveLength(5);
    expect(icing[1]).toMatchObject({
      validFrom: "2027-01-06T15:00:00.000Z",
      validTo: "2027-01-06T21:00:00.000Z",
      baseFt: 2000,
      topFt: 14000,
      text: "Icing, moderate, from 2,000 ft to 14,000 ft. Due to ICE. G-AIRMET ZULU, forecast for 18:00Z.",
    });
  });

  test("a product still on its previous issue shortens what is covered", async () => {
    const rig = relayOn();
    const sixHoursBack = (time) => new Date(Date.parse(time) - 6 * 3_600_000).toISOString();
    rig.editFile("gairmets", (xml) =>
      xml.replace(/(<product>TANGO.*?<valid_time>)([^<]+)/g, (_, head, time) => head + sixHoursBack(time)),
    );
    expect((await rig.get(PATH)).data.coveredUntil).toBe("2027-01-06T21:00:00.000Z");
  });

  test("an unreadable record is counted", async () => {
    const rig = relayOn();
    rig.editFile("gairmets", (xml) => xml.replace("<latitude>", "<latitude>north "));
    expect((await rig.get(PATH)).data.unreadCount).toBe(1);
  });
});
