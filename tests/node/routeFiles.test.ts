import { readFileSync } from "node:fs";
import fc from "fast-check";
import { readRouteFile } from "@/engine/navigation/routes/readRouteFile";
import { writeFlightPlan, writeGpx } from "@/engine/navigation/routes/writeRouteFile";
import { loadAirports } from "@/server/airports";

const sample = (name) => readFileSync(`tests/fixtures/routes/${name}`, "utf8");
const [garmin, foreFlight, gpx] = ["route-garmin.fpl", "route-foreflight.fpl", "route.gpx"].map(sample);
const read = (text) => readRouteFile(text, loadAirports());
const each = (text, field) => read(text).routes[0].waypoints.map((point) => point[field]);

test("a Garmin plan is read in flying order, matching id, type and country, at the file's coordinates", () => {
  expect(each(garmin, "ident")).toEqual(["KAMW", "ALO", "LAKE1", "KALO", "ALO"]);
  expect(each(garmin, "lat")).toEqual([41.992, 42.5565, 42.9, 42.5571, 42.5565]);
  expect(each(garmin, "kind")).toEqual(["airport", "navaid", "coordinates", "airport", "navaid"]);
});

test("ForeFlight's plan also gives the time, altitude and aircraft", () => {
  expect(read(foreFlight).routes).toMatchObject([
    {
      name: "KAMW TO KALO",
      departureTime: "2027-01-07T16:30:00.000Z",
      cruiseAltFt: 5500,
      tailNumber: "N0000X",
    },
  ]);
  expect(each(foreFlight, "ident")).toEqual(["KAMW", "ALO", "LAKE1", "KALO"]);
});

test("GPX gives each of its routes, without the loose points", () => {
  expect(each(gpx, "ident")).toEqual(["KAMW", "4254N09248W", "KALO"]);
  const twice = gpx.replace(/<rte>.*<\/rte>/s, (route) => route + route.replace("Lake", "&#201;tang"));
  expect(read(twice).routes.map(({ name }) => name)).toEqual(["Lake & back", "Étang & back"]);
});

test("a point named for an airport elsewhere is not given that airport's id", () => {
  expect(read(gpx.replace("KALO", "KDEN")).routes[0].waypoints[2]).toMatchObject({
    ident: "4233N09224W",
    name: "KDEN",
  });
});

test("an id that looks like a number stays as written", () => {
  expect(each(garmin.replaceAll("LAKE1", "01E5"), "ident")[2]).toBe("01E5");
});

test.each([
  ["KAMW KALO", "not a Garmin .fpl or GPX file"],
  [garmin.slice(0, -200), "damaged or cut short"],
  [garmin.replace("<identifier>LAKE1", "<identifier>POND"), "LAKE1 is missing"],
  [garmin.replace("<lat>42.9</lat>", "<lat></lat>"), "LAKE1 has no valid latitude"],
  [
    garmin.replace("<type>NDB</type><country-code>LI", "<type>VOR</type><country-code>K3"),
    "ALO has several positions",
  ],
  [gpx.replace('lat="42.9"', 'lat="142.9"'), "Point 2 has no valid"],
  [gpx.replaceAll("rte>", "trk>"), "a track or loose points"],
  [gpx.replace("</rte>", `${'<rtept lat="1" lon="1"/>'.repeat(98)}</rte>`), "up to 100 points"],
  [gpx.replace("<gpx", '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx'), "DOCTYPE"],
  ["<gpx/>", "holds no route"],
])("refusal %#", (text, problem) => expect(read(text).problem).toContain(problem));

test.each([writeFlightPlan, writeGpx])("%p writes what reads back as the same route", (write) => {
  const [route] = read(garmin).routes;
  expect(read(write(route)).routes).toEqual([route]);
});

test("an export keeps a name as text, and two places of one id apart", () => {
  const waypoints = [1, 2].map((lat) => ({ ident: "ALO", kind: "navaid", lat, lon: 0 }));
  const route = { name: "</name><b> & Étang", waypoints };
  expect(read(writeGpx(route)).routes[0].name).toBe(route.name);
  expect(each(writeFlightPlan(route), "lat")).toEqual([1, 2]);
});

test("a damaged file gives points on the earth or a problem", () => {
  const insertion = fc.oneof(
    fc.string({ maxLength: 4 }),
    fc.constantFrom("<a>", "</lat>", "<__proto__/>", "<![CDATA[", "&#x0;", "&#x110000;"),
  );
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(40), insertion), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(fc.constantFrom(garmin, foreFlight, gpx), edits, (file, changes) => {
      const text = changes.reduce(
        (soFar, [at, cut, put]) =>
          soFar.slice(0, at % file.length) + put + soFar.slice((at % file.length) + cut),
        file,
      );
      const { problem, routes } = read(text);
      return (
        Boolean(problem) ||
        routes
          .flatMap(({ waypoints }) => waypoints)
          .every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180)
      );
    }),
    { seed: 5, numRuns: 1500 },
  );
});
