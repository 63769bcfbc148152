import { decodeMetar } from "@/engine/weather/metar";
import { keepQuietStations } from "@/engine/weather/staleness";
import { decodeTaf } from "@/engine/weather/taf";
import { conditionsText, metarLabel, spokenMetar, visibilityText, weatherText } from "./reportText";
import { periodsAhead, tafLines } from "./tafText";

const NOW = Date.parse("2027-01-06T15:00:00Z");
const metar = (body) => decodeMetar(`METAR KAMW 061453Z ${body}`, NOW);

test.each([
  ["10SM", "10+ SM"],
  ["2 1/2SM", "2.5 SM"],
  ["M1/4SM", "Under 0.25 SM"],
  ["4800", "2.9 SM"],
  ["0400", "0.24 SM"],
  ["0SM", "0 SM"],
])("visibility %s reads %s", (group, text) => expect(visibilityText(metar(group))).toBe(text));

test.each([
  ["-TSRA BR", "Thunderstorm with light rain, mist"],
  ["+SHRASN", "Heavy rain and snow showers"],
  ["VCTS -FZDZ", "Thunderstorm nearby, light freezing drizzle"],
])("%s reads %s", (groups, text) => expect(weatherText(metar(groups))).toBe(text));

test("what was not reported never reads as calm, clear or VFR", () => {
  expect(conditionsText(metar("00000KT 10SM CLR"))).toBe("Calm • 10+ SM • No ceiling");
  expect(conditionsText(metar("AUTO"))).toBe("Wind – • Visibility – • Ceiling –");
  expect(metarLabel(metar("00000KT 10SM"), NOW).word).toBe("Unknown");
  expect(metarLabel(metar("00000KT 2SM BR"), NOW).word).toBe("IFR or worse");
});

test("a station that goes quiet keeps its last report, which is stale", () => {
  const [kept] = keepQuietStations([], [decodeMetar("KAMW 060453Z 00000KT 10SM CLR", NOW)]);
  expect(metarLabel(kept, NOW)).toEqual({ word: "Stale", tone: "caution" });
});

test("a screen reader hears the report decoded", () => {
  const units = { reportTemperature: "C", reportWind: "kt", pressure: "inHg" };
  expect(spokenMetar(metar("27012G20KT 3SM -RA OVC008 05/ A2992"), NOW, units)).toBe(
    "K A M W, observed 14:53 Zulu, 7 minutes ago. IFR. Wind 270 degrees at 12 knots, gusts 20. " +
      "Visibility 3 statute miles. Light rain. Sky Overcast 800 feet. Temperature 5 Celsius. " +
      "Dew point not reported. Altimeter 29.92 inches of mercury.",
  );
});

test("a TAF's text is kept whole, and the fog before a BECMG is listed through its window", () => {
  const taf = decodeTaf(
    "TAF EDDV 061100Z 0612/0712 VRB02KT 0600 FG OVC001 BECMG 0613/0616 9999 NSW SCT030",
    NOW,
  );
  expect(
    tafLines(taf)
      .map(({ text }) => text)
      .join(" "),
  ).toBe(taf.raw);
  expect(tafLines(taf).map(({ tone }) => tone)).toEqual(["ink", "LIFR", "VFR"]);
  expect(periodsAhead(taf, NOW).map(({ category }) => category)).toEqual(["LIFR", "VFR"]);
});
