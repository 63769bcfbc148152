import * as v from "valibot";
import { metar, pirep, taf } from "@/schemas/replies/reports";
import { relayOn } from "@/tests/support/relay";

const OLD_TAF = "TAF KAMW 061720Z 0618/0718 31004KT P6SM SKC";
const NEXT_TAF = "TAF KAMW 061755Z 0620/0720 18010KT 2SM BR OVC006";
const rawsOf = ({ data }) => data.map(({ raw }) => raw);

describe("METARs", () => {
  test("arrive decoded and placed, for ids in any case, and an unknown station is left out", async () => {
    const { data } = await relayOn().get("/metar?ids=kden, ZZZZ");
    expect(v.parse(v.array(metar), data)).toEqual([
      expect.objectContaining({
        stationId: "KDEN",
        windDirDeg: 270,
        windKt: 20,
        visibilitySm: 10,
        ceilingFt: 1200,
        category: "MVFR",
        lat: expect.closeTo(39.86, 1),
        elevationFt: expect.closeTo(5434, -1),
      }),
    ]);
  });

  test("a station listed twice has its newer report", async () => {
    const reports = [
      "SPECI KAMW 061756Z 00000KT 1SM BR OVC003 A3000",
      "METAR KAMW 061753Z 00000KT 10SM CLR A3000",
    ];
    expect(rawsOf(await relayOn({ blank: true, reports }).get("/metar?ids=KAMW"))).toEqual([reports[0]]);
  });

  test("the provider's worse category stands", async () => {
    const rig = relayOn();
    rig.editFile("metars", (xml) => xml.replaceAll(">VFR<", ">IFR<"));
    expect((await rig.get("/metar?ids=KAMW")).data[0].category).toBe("IFR");
  });

  test("a silent station keeps its last report for three hours", async () => {
    const scenario = { blank: true, reports: ["METAR KAMW 061753Z 00000KT 1/4SM FG VV001 A3000"] };
    const rig = relayOn(scenario);
    await rig.get("/metar?ids=KAMW");
    scenario.reports = [];
    rig.wait(120);
    expect((await rig.get("/metar?ids=KAMW")).data[0].observedAt).toBe("2027-01-06T17:53:00.000Z");
    rig.wait(60);
    expect((await rig.get("/metar?ids=KAMW")).data).toEqual([]);
  });

  test.each([
    ["has no records", (xml) => xml.replace(/<data .*<\/data>/, '<data num_results="0"></data>')],
    ["lacks a record that it counts", (xml) => xml.replace(/<METAR>.*?<\/METAR>/, "")],
    ["is cut inside a whole gzip file", (xml) => xml.slice(0, -60)],
    ["was built an hour ago", (xml) => xml.replace(/(?<=<request_index>)\d+/, (builtAtS) => builtAtS - 3600)],
    ["unpacks to far more than any real one", (xml) => xml + " ".repeat(40_000_000)],
  ])("a file that %s is a failure, and the last good copy keeps its time", async (_, edit) => {
    const rig = relayOn();
    const good = await rig.get("/metar?ids=KAMW");
    rig.editFile("metars", edit);
    rig.wait(5);
    expect(await rig.get("/metar?ids=KAMW")).toEqual({ ...good, failure: "unavailable" });
  });
});

describe("TAFs", () => {
  test("the previous issue is kept until the new one starts", async () => {
    const scenario = { blank: true, reports: [OLD_TAF] };
    const rig = relayOn(scenario);
    await rig.get("/taf?ids=KAMW");
    scenario.reports = [NEXT_TAF];
    for (const minutes of [10, 100]) {
      rig.wait(minutes);
      expect(rawsOf(await rig.get("/taf?ids=KAMW"))).toEqual([OLD_TAF, NEXT_TAF]);
    }
    expect(rig.asked.filter((url) => url.includes("/api/"))).toEqual([]);
    rig.wait(10);
    expect(rawsOf(await rig.get("/taf?ids=KAMW"))).toEqual([NEXT_TAF]);
  });

  test("after a cold start the issue in force comes from the API", async () => {
    const { data } = await relayOn({ blank: true, reports: [OLD_TAF, NEXT_TAF] }).get("/taf?ids=KAMW");
    expect(v.parse(v.array(taf), data).map(({ raw }) => raw)).toEqual([OLD_TAF, NEXT_TAF]);
  });

  test("the coming issue is served even when that API is down", async () => {
    const rig = relayOn({ blank: true, reports: [OLD_TAF, NEXT_TAF], faults: { "/api/data/taf": "500" } });
    expect(rawsOf(await rig.get("/taf?ids=KAMW"))).toEqual([NEXT_TAF]);
  });

  test("a cancellation ends the earlier issue", async () => {
    const scenario = { blank: true, reports: [OLD_TAF] };
    const rig = relayOn(scenario);
    await rig.get("/taf?ids=KAMW");
    scenario.reports = ["TAF AMD KAMW 061805Z 0618/0718 CNL"];
    rig.wait(10);
    expect((await rig.get("/taf?ids=KAMW")).data.flatMap(({ periods }) => periods)).toEqual([]);
  });
});

test("PIREPs come by coarse cell, without airline position reports", async () => {
  const rig = relayOn({
    blank: true,
    reports: [
      "DSM UUA /OV KDSM/TM 1750/FLUNKN/TP C172/TB NEG/RM LLWS -15KT",
      "DEN UA /OV KDEN/TM 1750/FL120/TP C182/TB MOD",
    ],
  });
  rig.editFile("aircraftreports", (xml) => xml.replaceAll("-99.99", "41"));
  expect(v.parse(v.array(pirep), (await rig.get("/pireps?cell=40_-94&radiusNm=100")).data)).toEqual([
    expect.objectContaining({
      urgent: true,
      altitudeFt: null,
      turbulence: "NEG",
      lat: expect.closeTo(41.53, 1),
    }),
  ]);
  expect((await rig.get("/pireps?cell=40_40&radiusNm=100")).data).toEqual([]);
});
