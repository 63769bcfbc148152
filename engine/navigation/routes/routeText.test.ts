import fc from "fast-check";
import { resolveRoute } from "./resolveRoute";
import { routeText, splitRouteText } from "./routeText";

const point = (id, ident, kind, lat, lon, name) => ({ id, waypoint: { ident, kind, lat, lon, name } });
const WORLD = [
  point("KAMW", "KAMW", "airport", 41.99, -93.62),
  point("KIOW", "KIOW", "airport", 41.64, -91.55),
  point("KALO", "KALO", "airport", 42.557, -92.4, "Waterloo Regional"),
  point("ALO", "KALO", "airport", 42.557, -92.4, "Waterloo Regional"),
  point("ALO", "ALO", "navaid", 44.9, 8.6, "Alessandria"),
  point("ALO", "ALO", "navaid", 42.556, -92.399, "Waterloo"),
  point("IOW", "KIOW", "airport", 41.64, -91.55, "Iowa City"),
  point("IOW", "IOW", "navaid", -30, 140),
  point("GUMBO", "GUMBO", "fix", 42, -93),
  point("V52", "V52", "airport", 30, -90),
  point("A15", "A15", "airport", 60, -150),
  point("N42", "N42", "airport", 40, -77),
  point("W92", "W92", "airport", 38, -77),
];
const lookUp = (text) => WORLD.filter(({ id }) => id === text).map(({ waypoint }) => waypoint);

function resolve(typed, more = {}) {
  const split = splitRouteText(typed);
  return split.problem ? split : resolveRoute(split.words, { lookUp, ...more });
}

test.each([
  "KAMW KIOW KALO",
  "  kamw\tkiow\r\nkalo ",
  "KAMW,KIOW, KALO,",
  "KAMW-KIOW - KALO",
  "KAMW–KIOW—KALO",
  "kamw dct kiow direct kalo",
  "KAMW..KIOW..KALO.",
  "KAMW -> KIOW → KALO",
  "\ufeffKAMW\u00a0KIOW;KALO",
])("%j is three airports", (typed) => {
  expect(routeText(resolve(typed).waypoints)).toBe("KAMW KIOW KALO");
});

test.each([
  "42.5/-92.4",
  "42.5, -92.4",
  "42.5 −92.4",
  "42.5°N 92.4°W",
  "N42.5/W92.4",
  "4230N09224W",
  "4230n/09224w",
  "423000N0922400W",
  "N4230.0 W09224.0",
])("%j is a position", (typed) => {
  for (const gap of [" ", "-", ", "])
    expect(resolve(["KAMW", typed, "KALO"].join(gap)).waypoints.slice(1)).toMatchObject([
      { ident: "4230N09224W", kind: "coordinates", lat: 42.5, lon: expect.closeTo(-92.4, 6) },
      { ident: "KALO" },
    ]);
});

test("a minus sign after a gap is a southern latitude, and N42 W92 are airports", () => {
  expect(resolve("KAMW -33.9/151.2").waypoints[1]).toMatchObject({ lat: -33.9, lon: 151.2 });
  expect(routeText(resolve("N42 W92").waypoints)).toBe("N42 W92");
});

test.each([
  ["", "Type the route"],
  ["KAMW XYZZY KQQQ KALO", "called XYZZY, KQQQ"],
  ["KAMW GUMBO V81 ALO KALO", "V81 is an airway"],
  ["KAMW GUMBO V52 KALO", "For the airport, type KV52"],
  ["KAMW GUMBO A15 ALO KALO", "A15 is an airway"],
  ["KAMW 95.0/-92.4", "95.0/-92.4 is not a position"],
  ["KAMW 4275N09224W", "is not a position"],
  ["KAMW KIOW ".repeat(50) + "KALO", "up to 100 points"],
  ["K".repeat(1e6), "up to 100 points"],
])("refusal %#", (typed, problem) => expect(resolve(typed).problem).toContain(problem));

test("an id that could not be looked up is not called unknown", () => {
  expect(resolve("KAMW XYZZY KALO", { incomplete: true }).problem).toContain("Could not look up XYZZY");
});

test("a hundred points are allowed", () => {
  expect(resolve("KAMW DCT KIOW DCT ".repeat(50)).waypoints).toHaveLength(100);
});

test("a shared id is the airport at an end, and the nearest navaid between, which is said", () => {
  expect(resolve("KAMW ALO")).toMatchObject({ waypoints: [{}, { ident: "KALO" }], choices: [] });
  expect(resolve("KAMW ALO KIOW")).toMatchObject({
    waypoints: [{}, { kind: "navaid", name: "Waterloo" }, {}],
    choices: [
      "ALO is taken as the Waterloo navaid, 64 NM from KAMW. To land at Waterloo Regional, type KALO.",
    ],
  });
  expect(resolve("KAMW IOW KALO").waypoints[1].ident).toBe("KIOW");
});

test("points typed again keep their settings, once each", () => {
  const lake = { ident: "LAKE1", kind: "coordinates", lat: 42.9, lon: -92.8, cruiseAltFt: 4500 };
  const { waypoints } = resolve("lake1 KAMW LAKE1", { kept: [lake] });
  expect(waypoints[0]).toBe(lake);
  expect(waypoints[2]).toEqual({ ...lake, cruiseAltFt: undefined });
});

test("any text gives points on the earth or a problem", () => {
  const piece = fc.oneof(
    fc.constantFrom("KAMW", "ALO", "V81", "DCT", " ", "-", "/", ".", ",", "N", "W", "42", "09224", "42.5"),
    fc.string({ unit: "binary", maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
      const { problem, waypoints } = resolve(pieces.join(""));
      return (
        Boolean(problem) || waypoints.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180)
      );
    }),
    { seed: 3, numRuns: 3000 },
  );
});
