import { advisoriesByDistance } from "./nearby";

const at = (hour) => `2027-01-06T${hour}:00:00.000Z`;
const advisory = (id, west, changes) => ({
  id,
  kind: "AIRMET",
  hazard: "icing",
  title: "Icing G-AIRMET",
  validFrom: at(12),
  validTo: at(18),
  baseFt: 4000,
  topFt: 9000,
  polygon: [
    [west, 41],
    [west + 2, 41],
    [west + 2, 43],
    [west, 43],
  ],
  ...changes,
});
const listed = (...advisories) => advisoriesByDistance(advisories, { lat: 42, lon: -93 }, Date.parse(at(15)));

test("the snapshots of a drifting area are one advisory, as near, long and deep as any of them", () => {
  const later = advisory("later", -94, { validFrom: at(15), validTo: at(21), topFt: 12000 });
  expect(listed(advisory("now", -96), later)).toMatchObject([
    { distanceNm: 0, advisory: { id: "later", validFrom: at(12), validTo: at(21), topFt: 12000 } },
  ]);
});

test("other areas stay apart, SIGMETs lead, and contours and ended advisories go", () => {
  const ids = listed(
    advisory("far", -110, { validFrom: at(15) }),
    advisory("beside", -92),
    advisory("over", -94),
    advisory("sigmet", -94, { kind: "SIGMET", title: "SIGMET Oscar 1" }),
    advisory("contour", -94, { hazard: "freezing-level" }),
    advisory("ended", -94, { validTo: at(14) }),
  ).map((near) => near.advisory.id);
  expect(ids).toEqual(["sigmet", "over", "beside", "far"]);
});
