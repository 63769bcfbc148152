import fc from "fast-check";
import * as v from "valibot";
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from "@/engine/core/time";
import { metar as metarReply, taf as tafReply } from "@/schemas/replies/reports";
import cases from "@/tests/fixtures/cases/decoders.json";
import { decodeMetar } from "./metar";
import { notamEffectAt, readNotam } from "./notam";
import { decodePirep } from "./pirep";
import { isStale } from "./staleness";
import { locateMetar, locateTaf } from "./stationReports";
import { decodeTaf } from "./taf";
import { forecastAt, worstForecastCategory } from "./tafTimeline";

const NOW = Date.parse("2027-01-06T15:00:00Z");
const metar = (body, feedCategory?) => decodeMetar(`METAR KAMW 061453Z ${body}`, NOW, feedCategory);
const taf = (body) => decodeTaf(`TAF KAMW 061130Z 0612/0712 ${body}`, NOW);
const at = (body, hour) => forecastAt(taf(body), Date.parse("2027-01-06T00:00:00Z") + hour * HOUR_MS);

describe("METAR", () => {
  test.each([
    ["27010KT M1SM BR SCT050", { category: "LIFR" }],
    ["27010KT 4800 BR SCT050", { category: "IFR" }],
    ["27010KT 10SM BKN070 BKN012", { ceilingFt: 1200, category: "MVFR" }],
    ["27010KT 10 SM BKN 008", { visibilitySm: 10, ceilingFt: 800, unreadGroups: [] }],
    ["27010KT 10SM 0VC003", { ceilingFt: 300, category: "LIFR" }],
    ["27010KT 10SM FEW020 BKN03", { category: null, missing: ["sky"], unreadGroups: ["BKN03"] }],
    ["27010KT 9999 VV///", { category: null, missing: ["sky"] }],
    ["27010KT 9999 //////CB", { category: null, missing: ["sky"] }],
    ["27010KT 9999 FEW040 ///CB", { category: "VFR", clouds: [{ type: null }, { type: "CB" }] }],
    ["27010KT 7000-TSRA/RA SCT020CB", { weather: ["-TSRA", "RA"], category: "MVFR", unreadGroups: [] }],
    ["3006KT 10SM CLR", { windKt: null, visibilitySm: 10, unreadGroups: ["3006KT"] }],
    ["45010KT 10SM CLR", { missing: ["wind"] }],
    ["00000KT 10SM CLR", { windKt: 0, windDirDeg: null, missing: [] }],
    ["270115G130KT 280V350 10SM CLR", { windKt: 115, gustKt: 130, windRangeDeg: [280, 350] }],
    ["27010KT //// // ////// 13/11 Q1015", { tempC: 13, missing: ["visibility", "sky"], unreadGroups: [] }],
    ["27010KT 9999 SCT030 08/06 Q1010 REDZ WS ALL RWY", { windShear: true, weather: [], unreadGroups: [] }],
    ["27010KT 1/0SM CLR", { visibilitySm: null, category: null }],
    ["27010KT 10SM CLR A1998 RMK AO2 T10061017", { altimeterInHg: null, tempC: -0.6, dewpointC: -1.7 }],
    ["27010KT 10SM RMK SCT020 VIS 2SM", { missing: ["sky"], visibilitySm: 10 }],
    ["27010KT 9999 SCT030 BLU 27025KT 2000 BKN004", { windKt: 10, category: "VFR" }],
  ])("%s", (body, expected) => expect(metar(body)).toMatchObject(expected));

  test("case, line breaks and an end mark change nothing", () => {
    const { raw: _raw, ...clean } = metar("27010G18KT 1 1/2SM -RA OVC008 05/04 A2992");
    const untidy = " metar kamw 061453z\r\n  27010g18kt\t1 1/2sm -ra ovc008 05/04 a2992 =\n";
    expect(decodeMetar(untidy, NOW)).toMatchObject(clean);
  });

  test("what the provider's JSON gives as 10+, VRB and hectopascals is read from the text instead", () => {
    expect(metar("VRB04KT 10SM CLR Q1013.2")).toMatchObject({
      visibilitySm: 10,
      visibilityBound: "at-least",
      windDirDeg: null,
      windKt: 4,
      altimeterInHg: expect.closeTo(29.92, 1.5),
    });
  });

  test("the worse of our category and the provider's stands, and unknown stays unknown", () => {
    expect(metar("27010KT 10SM CLR", "IFR").category).toBe("IFR");
    expect(metar("27010KT 4SM BKN000", "MVFR").category).toBe("LIFR");
    expect(metar("27010KT 10SM", "VFR").category).toBeNull();
  });

  test("it is stale after 90 minutes, without a time, or dated far ahead", () => {
    const report = { observedAt: toIso(NOW) };
    const stale = [90, 91, -10, -120].map((ageMin) => isStale(report, NOW + ageMin * MINUTE_MS));
    expect(stale).toEqual([false, true, false, true]);
    expect(isStale(decodeMetar("KAMW 27010KT 10SM CLR", NOW), NOW)).toBe(true);
  });

  test("a report from the evening before is dated rightly on every day of two years", () => {
    for (let nowMs = Date.UTC(2027, 0, 1, 0, 5); nowMs < Date.UTC(2029, 0, 2); nowMs += DAY_MS) {
      const observedAt = toIso(nowMs - 12 * MINUTE_MS);
      expect(decodeMetar(`KAMW ${observedAt.slice(8, 10)}2353Z`, nowMs).observedAt).toBe(observedAt);
    }
  });
});

describe("TAF", () => {
  const FINE = "27010KT P6SM SCT050";

  test("a TEMPO inherits from whichever period prevails at the time", () => {
    const body = `${FINE} TEMPO 0614/0622 4SM -RA FM061800 18020KT P6SM OVC008`;
    expect(at(body, 15).alsoPossible).toMatchObject([{ windKt: 10, ceilingFt: null, category: "MVFR" }]);
    expect(at(body, 19).alsoPossible).toMatchObject([{ windKt: 20, ceilingFt: 800, category: "IFR" }]);
  });

  test("both sides of a BECMG hold in its window, and the worse prevails", () => {
    const body = "27010KT 0800 FG BKN002 BECMG 0612/0615 9999 NSW SCT030";
    expect(at(body, 14)).toMatchObject({
      prevailing: { category: "LIFR" },
      alsoPossible: [{ category: "VFR" }],
    });
    expect(at(body, 15)).toMatchObject({ prevailing: { category: "VFR", weather: [] }, alsoPossible: [] });
  });

  test("FM inherits nothing, and the validity excludes its end", () => {
    expect(at(`${FINE} WS020/24045KT FM061800 P6SM`, 18).prevailing).toMatchObject({
      missing: ["wind", "sky"],
      windShear: false,
      category: null,
    });
    expect([at(FINE, 11.99), at(FINE, 36)]).toEqual([null, null]);
  });

  test.each([
    ["an unreadable FM time", "FM0618 00000KT 1/2SM FG VV002"],
    ["a mistyped change word", "TENPO 0619/0622 1/2SM FG"],
    ["a span that ends before it starts", "TEMPO 0622/0619 1/2SM FG"],
    ["a mistyped day", "BECMG 0614/0615 18005KT BECMG 0607/0609 1/2SM FG"],
  ])("fog behind %s is not lost", (_name, change) => {
    expect(worstForecastCategory(at(`${FINE} ${change}`, 20))).toBe("LIFR");
    expect(taf(`${FINE} ${change}`).unreadGroups).not.toEqual([]);
  });

  test("a garbled ceiling in a change group does not inherit the better sky", () => {
    expect(worstForecastCategory(at(`${FINE} TEMPO 0619/0622 BKM004`, 20))).toBeNull();
  });

  describe("a military remark", () => {
    const LINE = "20008KT 9999 SCT040 QNH2985INS";

    test("changes the wind from the hour that it names until the next line", () => {
      const body = `${LINE} WND 27020G30KT AFT 0618 BECMG 0622/0623 31005KT TX05/0620Z`;
      expect([17.9, 18, 23].map((hour) => at(body, hour).prevailing.windKt)).toEqual([8, 20, 5]);
      expect(at(body, 18)).toMatchObject({ prevailing: { gustKt: 30, category: "VFR" }, alsoPossible: [] });
      expect(taf(body).unreadGroups).toEqual([]);
    });

    test("gives the range of its line's wind", () => {
      expect(at(`${LINE} WND 170V260`, 13).prevailing).toMatchObject({ windKt: 8, windRangeDeg: [170, 260] });
    });

    test.each(["TS OMTNS NE TIL 0620", "TS OMTNS 0614-0620"])("%s is near the field, not at it", (remark) => {
      const body = `${LINE} ${remark}`;
      expect(at(body, 15)).toMatchObject({
        prevailing: { weather: [] },
        alsoPossible: [{ weather: ["VCTS"] }],
      });
      expect([at(body, 20).alsoPossible, taf(body).unreadGroups]).toEqual([[], []]);
    });

    test.each([
      ["WND 27030KT OCNLY", ""],
      ["WND 27005KT AFT 0623", "FM062000 27030KT 9999 SKC"],
    ])("%s is unread, and changes nothing", (remark, later) => {
      const body = `${LINE} ${remark} ${later}`;
      expect([taf(body).unreadGroups, at(body, 23).prevailing.windKt]).toEqual([[remark], later ? 30 : 8]);
    });
  });

  test("a TEMPO that passed before an amendment holds at no time", () => {
    expect(at(`${FINE} TEMPO 0607/0610 1/2SM FG`, 13).alsoPossible).toEqual([]);
  });
});

describe("PIREP", () => {
  test.each([
    ["DSM UA /OV DSM/TM 1440/FL80/TP C172/TBMOD", { altitudeFt: 8000, turbulence: "MOD" }],
    ["DSM UA /OV DSM/TM 1440/FLDURD/TP C172/RM LGT-MOD CHOP", { altitudeFt: null, intensity: "MOD" }],
    ["DSM UA /OV DSM/TM 1440/FL050/TP C172/TB LGT/RM NO SEV TURB", { intensity: "LGT" }],
    ["DSM UUA /OV DSM/TM 1440/FL005/TP C172/TB NEG/RM LLWS -15KT", { urgent: true, intensity: "NEG" }],
    ["DSM UA /OV DSM/TM 1440/FL050/TP C172/SK BKN020/OVC040", { type: "other", intensity: null }],
  ])("%s", (raw, expected) => expect(decodePirep(raw, NOW)).toMatchObject(expected));
});

describe("any text at all", () => {
  const groups = [...new Set(cases.flatMap(({ input }) => input.split(/\s+/)))];
  const word = fc.oneof({ weight: 9, arbitrary: fc.constantFrom(...groups) }, fc.string({ unit: "binary" }));
  const damaged = fc
    .tuple(
      fc.constantFrom(...cases.map(({ input }) => input)),
      fc.nat(120),
      fc.nat(12),
      fc.array(word, { maxLength: 6 }),
    )
    .map(
      ([text, start, length, words]) => text.slice(0, start) + words.join(" ") + text.slice(start + length),
    );
  const seeded = { seed: 20270106, numRuns: 2000 };

  test("never throws, whatever the reference time", () => {
    fc.assert(
      fc.property(damaged, fc.oneof(fc.constant(NOW), fc.double()), (raw, referenceMs) => {
        expect(decodeMetar(raw, referenceMs).raw).toBe(raw);
        expect(decodePirep(raw, referenceMs).raw).toBe(raw);
        expect(forecastAt(decodeTaf(raw, referenceMs), NOW)).toBeDefined();
        expect(notamEffectAt(readNotam(raw, "KAMW"), referenceMs).inEffect).toBeDefined();
      }),
      seeded,
    );
  });

  test("gives records that the app accepts, and no category but LIFR with an element missing", () => {
    fc.assert(
      fc.property(fc.oneof(damaged, fc.constant("LFPG 061430Z FEW040 ///CB")), (raw) => {
        const report = {
          stationId: "KAMW",
          lat: 42,
          lon: -93,
          elevationFt: 900,
          raw,
          reportedAt: toIso(NOW),
          feedCategory: null,
        };
        const observation = v.parse(metarReply, locateMetar(report));
        for (const { missing, category } of [observation, ...v.parse(tafReply, locateTaf(report)).periods])
          if (missing.some((element) => element !== "wind")) expect([null, "LIFR"]).toContain(category);
      }),
      seeded,
    );
  });
});
