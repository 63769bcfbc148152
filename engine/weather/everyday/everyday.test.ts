import { celsiusToFahrenheit, fahrenheitToCelsius, SM_PER_NM } from "@/engine/core/units";
import { feelsLikeC, presentWeather, pressureTrend } from "./present";
import { tenDays } from "./tenDays";

const at = (clock) => `2027-01-06T${clock}:00.000Z`;
const feed = (data) => ({ data });

test.each([
  [0, 15, 50, -19],
  [30, 20, 50, 17],
  [40, 2, 50, 40],
  [65, 20, 90, 65],
  [90, 5, 70, 106],
  [100, 5, 40, 109],
])(
  "%d °F with %d mph and %d percent feels like %d, as in the NWS charts",
  (tempF, mph, humidityPercent, felt) => {
    const moment = { tempC: fahrenheitToCelsius(tempF), windKt: mph / SM_PER_NM, humidityPercent };
    expect(Math.round(celsiusToFahrenheit(feelsLikeC(moment)))).toBe(felt);
  },
);

test("cold air with no wind reading has no feels-like", () => {
  expect(feelsLikeC({ tempC: -10, windKt: null, humidityPercent: 50 })).toBeNull();
});

test("the present is the observation, then the hour's forecast, then nothing", () => {
  const parts = {
    observed: feed({ stationName: "Ames", latest: { time: at("17:53"), tempC: 4, summary: null } }),
    hours: feed(
      ["18:00", "19:00"].map((clock, hour) => ({ time: at(clock), tempC: 5 + hour, summary: "Rain" })),
    ),
  };
  expect(
    ["18:10", "19:30", "20:00"].map((clock) => presentWeather(parts, Date.parse(at(clock)))),
  ).toMatchObject([
    { tempC: 4, stationName: "Ames", summary: "Rain" },
    { tempC: 6, stationName: null },
    null,
  ]);
});

test("a pressure trend needs a reading from about three hours before", () => {
  const trendFrom = (clock, inHg) =>
    pressureTrend([
      { time: at(clock), inHg },
      { time: at("18:00"), inHg: 30 },
    ]);
  expect([trendFrom("15:00", 30.02), trendFrom("15:00", 29.99), trendFrom("09:00", 29.5)]).toEqual([
    "Falling",
    "Steady",
    null,
  ]);
  expect(pressureTrend([])).toBeNull();
});

test("ten days are joined by date, and a day that no source has stays empty", () => {
  const day = (date, lowC) => ({ date: `2027-${date}`, lowC });
  const parts = {
    days: feed([day("01-29", 1), day("01-30", 2), day("01-31", null)]),
    guidanceDays: feed([day("01-30", 7), day("01-31", 8), day("02-02", 9)]),
  };
  const days = tenDays(parts, "2027-01-30");
  expect(days).toHaveLength(10);
  expect(days.slice(0, 4).map(({ forecast, guidance }) => [forecast?.lowC, guidance])).toEqual([
    [2, false],
    [8, true],
    [undefined, false],
    [9, true],
  ]);
});
