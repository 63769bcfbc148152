import { readNbmBulletin } from "@/server/feeds/models/nbmText";
import { joinedSteps } from "@/server/feeds/models/packGuidance";
import { describeRecordings, recorded } from "@/tests/support/recordings";
import { nearestAirQuality, readReportingAreas } from "./airNow";
import { DAY_ROWS, guidanceDays } from "./guidanceDays";
import { readDays, readHours, readObservations, readPoint, readStations } from "./nwsReplies";
import { sunAround } from "./sunEvents";
import { readUv } from "./uv";

test("UV rows keep the first row's date and end at midnight", () => {
  const rows = ["Apr/09/2026 11 AM", "Apr/09/2026 12 PM", "Apr/08/2026 11 PM", "Apr/09/2026 12 AM"];
  expect(readUv(rows.map((DATE_TIME, ORDER) => ({ ORDER, DATE_TIME, UV_VALUE: ORDER })))).toEqual({
    date: "2026-04-09",
    hours: [11, 12, 23].map((hour, index) => ({ hour, index })),
  });
  expect(() => readUv([])).toThrow("no forecast for this town");
});

test("the hours after midnight are not today's low", () => {
  const periods = [
    ["02", 10],
    ["06", 50],
    ["18", 32],
  ].map(([hour, temperature]) => ({
    startTime: `2027-01-06T${hour}:00:00-06:00`,
    endTime: "2027-01-07T06:00:00-06:00",
    isDaytime: hour === "06",
    temperature,
    temperatureUnit: "F",
  }));
  const reply = { properties: { updateTime: "2027-01-06T07:00:00Z", periods } };
  expect(readDays(reply, Date.parse("2027-01-06T08:00Z"))).toMatchObject([
    { date: "2027-01-06", highC: 10, lowC: 0, precipitationPercent: null, windKt: null, summary: null },
  ]);
});

test("in Guam the high stands under 12Z", () => {
  const steps = [
    ["2027-01-06T12:00Z", 86],
    ["2027-01-07T00:00Z", 77],
  ].map(([time, TXN]) => ({
    ...Object.fromEntries(DAY_ROWS.map((row) => [row, NaN])),
    timeMs: Date.parse(time),
    TXN,
  }));
  expect(guidanceDays(steps, 144.8)).toMatchObject([
    { date: "2027-01-06", highC: 30, lowC: 25, summary: null },
  ]);
});

test("polar night and polar day have no sun events", () => {
  const utqiagvik = { lat: 71.3, lon: -156.75 };
  expect(sunAround(utqiagvik, Date.parse("2026-12-21"))).toEqual({ sunEvents: [], sunUpAtStart: false });
  expect(sunAround(utqiagvik, Date.parse("2026-06-21"))).toEqual({ sunEvents: [], sunUpAtStart: true });
});

describeRecordings("real replies", () => {
  const json = (path) => JSON.parse(recorded(`general/${path}.json`));
  const recordedAtMs = Date.parse("2026-01-20T18:45Z");

  test("a point leads to its own grid, which need not be its office's", () => {
    expect(readPoint(json("nws-points/anchorage"))).toMatchObject({
      forecast: "/gridpoints/AER/143,236/forecast",
      timeZone: "America/Anchorage",
    });
    expect(readPoint(json("nws-points/nyc")).relativeLocation.properties).toEqual({
      city: "Hoboken",
      state: "NJ",
    });
  });

  test("hours", () => {
    expect(readHours(json("nws-forecast/nyc-hourly"), recordedAtMs)[0]).toEqual({
      time: "2026-01-20T18:00:00.000Z",
      summary: "Sunny",
      tempC: -6.1,
      humidityPercent: 52,
      windDirDeg: 270,
      windKt: 15.6,
      precipitationPercent: 0,
    });
  });

  test("days, with a calm and a wet night", () => {
    const days = readDays(json("nws-forecast/anchorage"), recordedAtMs);
    expect(days).toHaveLength(7);
    expect(days[0]).toMatchObject({
      date: "2026-01-20",
      summary: "Mostly sunny",
      highC: -2.8,
      lowC: -11.7,
      windKt: 0,
    });
    expect(readDays(json("nws-forecast/nyc"), recordedAtMs)[4].nightSummary).toBe("Chance light snow");
  });

  test("stations and observations, with missing values", () => {
    expect(readStations(json("nws-observations/nyc-stations"))[0]).toMatchObject({
      id: "KNYC",
      lat: 40.78333,
    });
    const features = [json("nws-observations/PAMR-latest"), json("nws-observations/KNYC-latest")];
    expect(readObservations({ features })).toMatchObject([
      { tempC: -7.2, humidityPercent: null, windKt: 8, windDirDeg: 280, pressureInHg: 30.31 },
      { summary: "Clear", humidityPercent: 92, windKt: 0, windDirDeg: null, pressureInHg: 30.43 },
    ]);
  });

  test("extended guidance, joined across its two bulletins and without its climate columns", async () => {
    const read = (name) => readNbmBulletin([recorded(`general/nbm/${name}.txt`)], DAY_ROWS);
    const days = guidanceDays(joinedSteps([await read("KOKC_nbe"), await read("KOKC_nbx")], "KOKC"), -97.6);
    expect(days.map(({ date }) => Number(date.slice(8)))).toEqual([
      16, 17, 18, 19, 20, 21, 22, 23, 24, 25, 26,
    ]);
    expect(days[0]).toMatchObject({ highC: 13.3, lowC: 2.2, summary: "Clear" });
    expect(days[7]).toMatchObject({
      highC: 14.4,
      lowC: 3.3,
      summary: "Partly cloudy",
      precipitationPercent: 25,
    });
    const farColumnsEmpty = guidanceDays((await read("NBXUSA_int")).stepsOf("K07N"), -75);
    expect(farColumnsEmpty.map(({ highC }) => highC)).toEqual([20, 19.4, 20]);
  });

  test("air quality on a smoky day", () => {
    const text = recorded("general/airnow/reportingarea.dat").toString();
    const areas = readReportingAreas(text, Date.parse("2023-06-08T15:04Z"));
    expect(areas.length).toBeGreaterThan(850);
    expect(nearestAirQuality(areas, { lat: 45.45, lon: -98.5 })).toMatchObject({
      aqi: 63,
      category: "Moderate",
      localTime: "9:00 CDT",
    });
    expect(nearestAirQuality(areas, { lat: 30, lon: -140 })).toBeNull();
    expect(() => readReportingAreas(text, Date.parse("2023-06-09T15:04Z"))).toThrow("no whole, current file");
  });
});
