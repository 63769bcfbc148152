import { moveItem } from "@/engine/core/lists";
import { reverseTrip } from "@/engine/navigation/reverseTrip";
import { keepsEveryPoint, loadsOnArrival, reversedRoute, withPointChanged, withWaypoints } from "./editing";

const airport = (ident, lon, more) => ({ ident, kind: "airport", lat: 42, lon, ...more });
const blank = { name: "", waypoints: [] };
const day = withWaypoints(blank, [
  airport("A", -94),
  airport("B", -93),
  airport("C", -92),
  airport("D", -91),
]);
const planned = [
  { cruiseAltFt: 3500, highestTerrainFt: 1100 },
  { cruiseAltFt: 5500, highestTerrainFt: 1200, addFuelGal: 10, loadsLb: { Seats: 170 } },
  { rules: "IFR", highestTerrainFt: 1300 },
].reduce((route, change, index) => withPointChanged(route, index, change), day);
const each = (route, setting) => route.waypoints.map((point) => point[setting]);

test("airports are stops by default, and the name follows the points until the pilot gives one", () => {
  expect(day).toMatchObject({
    name: "A B C D",
    waypoints: [{}, { stop: true, groundMin: 30 }, { stop: true }, {}],
  });
  expect(withPointChanged(withPointChanged(day, 1, { stop: false }), 2, { stop: false }).name).toBe("A to D");
  expect([reversedRoute(day).name, reversedRoute({ ...day, name: "Lunch" }).name]).toEqual([
    "D C B A",
    "Lunch",
  ]);
});

test("one airport, or the same one twice, is an hour's local flight", () => {
  const local = withWaypoints(blank, [airport("A", -94), airport("A", -94)]);
  expect(local).toMatchObject({ name: "A Local", durationMin: 60, waypoints: [{ ident: "A" }] });
  expect(keepsEveryPoint([airport("A", -94), airport("A", -94)])).toBe(false);
});

test("reversed, a leg's settings stay with its ends and a stop's with its airport", () => {
  const reversed = reverseTrip(planned);
  expect(each(reversed, "highestTerrainFt")).toEqual([1300, 1200, 1100, undefined]);
  expect(each(reversed, "rules")).toEqual(["IFR", undefined, undefined, undefined]);
  expect(each(reversed, "addFuelGal")).toEqual([undefined, undefined, 10, undefined]);
  expect(reverseTrip(reversed)).toEqual(planned);
});

test("reordered, a new leg never inherits another's terrain", () => {
  const swapped = withWaypoints(planned, moveItem(planned.waypoints, 1, 2));
  expect(each(swapped, "ident")).toEqual(["A", "C", "B", "D"]);
  expect(each(swapped, "highestTerrainFt")).toEqual([undefined, 1200, undefined, undefined]);
  expect(swapped.waypoints[2].addFuelGal).toBe(10);
});

test("a leg flown twice keeps each of its altitudes", () => {
  const there = (cruiseAltFt) => airport("A", -94, { cruiseAltFt, stop: true });
  const shuttle = { ...blank, waypoints: [there(3500), airport("B", -93), there(5500), airport("B", -93)] };
  expect(each(withWaypoints(shuttle, shuttle.waypoints), "cruiseAltFt")).toEqual([
    3500,
    undefined,
    5500,
    undefined,
  ]);
});

test("a stop that becomes the departure does not override the trip's load", () => {
  expect(withWaypoints(planned, planned.waypoints.slice(1)).waypoints[0].loadsLb).toBeUndefined();
  const trip = { ...planned, loadsLb: { Seats: 340 } };
  expect([1, 2].map((index) => loadsOnArrival(trip, index).Seats)).toEqual([340, 170]);
});
