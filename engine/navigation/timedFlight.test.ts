import { stopsAround, timedFigures } from "./timedFlight";

const AMES = { lat: 41.99, lon: -93.62 };
const span = (start, stop) => ({ startMs: Date.parse(start), stopMs: Date.parse(stop) });

test("a flight's time comes from instants, not wall clocks", () => {
  expect(timedFigures(span("2027-01-05T23:10:00-06:00", "2027-01-05T23:40:00-07:00"), null)).toEqual({
    totalHr: 1.5,
    nightHr: 0,
    landingsDay: 1,
    landingsNight: 0,
  });
});

test("the part after civil twilight is night, and so is the landing", () => {
  expect(timedFigures(span("2027-01-06T16:30:00-06:00", "2027-01-06T18:00:00-06:00"), AMES)).toEqual({
    totalHr: 1.5,
    nightHr: 0.5,
    landingsDay: 0,
    landingsNight: 1,
  });
});

test.each([
  [0, "KAMW KALO"],
  [1, "KAMW KALO"],
  [2, "KALO KDBQ"],
  [9, "KALO KDBQ"],
])("leg %d lies between the stops %s", (legIndex, idents) => {
  const { from, to } = stopsAround(
    [{ ident: "KAMW" }, { ident: "TNU" }, { ident: "KALO", stop: true }, { ident: "KDBQ", stop: true }],
    legIndex,
  );
  expect(`${from.ident} ${to.ident}`).toBe(idents);
});
