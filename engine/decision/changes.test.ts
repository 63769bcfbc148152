import { changesBetween } from "./changes";

const concern = (item, status, text, value = null) => ({
  key: `0|KALO|${item}|`,
  at: "KALO",
  status,
  text,
  value,
});
const kinds = (before, now) => changesBetween(before, now).map(({ kind, text }) => `${kind}: ${text}`);

test("new, worse and cleared findings are told apart, and the same one is left out", () => {
  const before = [
    concern("ceiling", "caution", "2,100 ft", 2100),
    concern("gust", "fail", "28 kt", 28),
    concern("night", "fail", "Night"),
  ];
  const now = [
    concern("ceiling", "fail", "800 ft", 800),
    concern("weather", "fail", "Thunderstorm"),
    concern("night", "fail", "Night"),
  ];
  expect(kinds(before, now)).toEqual(["changed: 800 ft", "new: Thunderstorm", "cleared: 28 kt"]);
});

test("a SIGMET has not cleared when its feed has failed", () => {
  const sigmet = {
    ...concern("advisory", "fail", "Convective SIGMET"),
    key: "2|KAMW-KALO|advisory|SIGMET 41C",
  };
  expect(kinds([sigmet], [concern("advisory", "unknown", "SIGMETs could not be fetched")])).toEqual([
    "new: SIGMETs could not be fetched",
  ]);
});
