import { planHold } from "./holding";

test.each([
  [10, "right", 30, "direct"],
  [10, "right", 119, "direct"],
  [10, "right", 121, "teardrop"],
  [10, "right", 189, "teardrop"],
  [10, "right", 191, "parallel"],
  [10, "right", 299, "parallel"],
  [10, "right", 301, "direct"],
  [90, "right", 240, "teardrop"],
  [90, "right", 340, "parallel"],
  [90, "left", 240, "parallel"],
  [90, "left", 300, "teardrop"],
  [90, "left", 90, "direct"],
])("inbound %d with %s turns, heading %d, is %s", (inboundCourseDeg, turns, headingDeg, entry) => {
  expect(planHold({ inboundCourseDeg, turns }, headingDeg).entry).toBe(entry);
});

test("within 5° of a sector's edge both entries will do", () => {
  const hold = { inboundCourseDeg: 360, turns: "right" };
  expect(planHold(hold, 105)).toMatchObject({ entry: "direct", alsoAllowed: "teardrop" });
  expect(planHold(hold, 104).alsoAllowed).toBeNull();
  expect(planHold(hold, 180)).toMatchObject({ entry: "teardrop", alsoAllowed: "parallel" });
  expect(planHold(hold, 360).alsoAllowed).toBeNull();
});

test("the teardrop heads 30° into the holding side", () => {
  expect(planHold({ inboundCourseDeg: 360, turns: "right" }, 150).teardropHeadingDeg).toBe(150);
  expect(planHold({ inboundCourseDeg: 360, turns: "left" }, 210).teardropHeadingDeg).toBe(210);
});
