import { briefingHtml, briefingText } from "./documents";
import { section } from "./section";

const leg = {
  from: "KAMW",
  to: "KALO",
  cruiseAltFt: 3000,
  trueCourseDeg: 57.5,
  windCorrectionDeg: -5.6,
  magneticHeadingDeg: 52,
  distanceNm: 64.4,
  groundSpeedKt: 126,
  eteMin: 30.4,
  fuelGal: 4.54,
  windDirDeg: 270,
  windKt: 20,
  windSource: "pilot",
};
const briefing = (sections, legs = [leg, leg]) => ({
  title: "Briefing",
  madeAtMs: 0,
  heading: [],
  sections,
  legs,
});

test("a section that could not be checked never says that nothing was found", () => {
  const text = briefingText(
    briefing([section("Adverse", [], ["SIGMETs could not be checked."], "None found.")]),
  );
  expect(text).toContain("ADVERSE: NOT FILLED\nSIGMETs could not be checked.");
  expect(text).not.toContain("None found");
});

test("the total is the sum of the legs as they are shown", () => {
  expect(briefingText(briefing([]))).toContain("Total • NM 128 • Min 60 • Gal 9.0");
});

test("a leg that cannot be flown leaves the total unknown", () => {
  const unflyable = { ...leg, eteMin: null, fuelGal: null, groundSpeedKt: null };
  expect(briefingText(briefing([], [leg, unflyable]))).toContain("Total • NM 128 • Min – • Gal –");
});

test("names stay text in the printout, which carries the nav log", () => {
  const html = briefingHtml(briefing([section("Verdict", ['Against "<script>R&D"'], [])]));
  expect(html).toContain("&#60;script&#62;R&#38;D");
  expect(html).toContain("<td>KAMW–KALO</td><td>058°</td><td>-6°</td><td>052°</td>");
});
