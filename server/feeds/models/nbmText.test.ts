import fc from "fast-check";
import { toGuidanceSet } from "@/engine/weather/guidance";
import { FeedError } from "@/server/backend";
import { describeRecordings, recorded } from "@/tests/support/recordings";
import { readNbmBulletin } from "./nbmText";
import { GUIDANCE_ROWS, packGuidance } from "./packGuidance";

const BULLETIN = ` KAAA   NBM  NBH GUIDANCE    1/31/2027  2200 UTC
 UTC  23 00 01 02 
 TMP  32-13 50-99
 WDR   0 27  9-99
 WSP  12  0  5-99
 GST  20  3  5-99
 CIG -88140  0-99
 VIS 100 25  2   
     
 KBBB   NBM  NBH GUIDANCE    1/31/2027  2200 UTC
 UTC  23 00 01 02 
 TMP  41 41 41 41
     
`;

async function stepsIn(texts, stationId) {
  const bulletins = await Promise.all(
    texts.map((text) => readNbmBulletin([Buffer.from(text)], GUIDANCE_ROWS)),
  );
  return toGuidanceSet(packGuidance(bulletins, [stationId], bulletins[0].runAtMs + 3_600_000)).stepsFor(
    stationId,
  );
}

test("touching cells, no ceiling, north, calm and missing are kept apart", async () => {
  expect(await stepsIn([BULLETIN], "KAAA")).toMatchObject([
    {
      ceilingFt: null,
      ceilingKnown: true,
      visibilitySm: 10,
      windDirDeg: 360,
      windKt: 12,
      gustKt: 20,
      tempC: 0,
    },
    { timeMs: Date.parse("2027-02-01T00:00Z"), ceilingFt: 14_000, windDirDeg: null, windKt: 0, tempC: -25 },
    { ceilingFt: 0, ceilingKnown: true, visibilitySm: 0.2, windDirDeg: 90, gustKt: null },
    { ceilingFt: null, ceilingKnown: false, visibilitySm: null, windKt: null, tempC: null },
  ]);
});

test("a row that is left out is missing, and is not taken from another station", async () => {
  const [step] = await stepsIn([BULLETIN], "KBBB");
  expect(step).toMatchObject({ tempC: 5, ceilingKnown: false, visibilitySm: null, windKt: null });
  expect(await stepsIn([BULLETIN], "KCCC")).toEqual([]);
});

test("a bulletin cut inside a row is refused", async () => {
  const cut = BULLETIN.slice(0, BULLETIN.indexOf("VIS 100") + 6);
  await expect(readNbmBulletin([Buffer.from(cut)], GUIDANCE_ROWS)).rejects.toThrow(FeedError);
});

test("a bulletin reads the same wherever its pieces are cut", async () => {
  const whole = Buffer.from(BULLETIN);
  const stationsIn = async (pieces) =>
    ["KAAA", "KBBB"].map((await readNbmBulletin(pieces, GUIDANCE_ROWS)).stepsOf);
  const expected = await stationsIn([whole]);
  for (let cut = 0; cut <= whole.length; cut++) {
    expect(await stationsIn([whole.subarray(0, cut), whole.subarray(cut)])).toEqual(expected);
  }
});

test("a damaged bulletin is read or refused", async () => {
  const edit = fc.tuple(fc.nat(BULLETIN.length), fc.nat(6), fc.stringMatching(/^[-0-9 \nA-Z|]{0,8}$/));
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { maxLength: 6 }), (edits) => {
      const text = edits.reduce(
        (whole, [at, cut, put]) => whole.slice(0, at) + put + whole.slice(at + cut),
        BULLETIN,
      );
      return stepsIn([text], "KAAA").then(
        (steps) => steps.length < 40,
        (error) => error instanceof FeedError,
      );
    }),
    { seed: 4, numRuns: 1000, interruptAfterTimeLimit: 30_000, markInterruptAsFailure: true },
  );
});

describeRecordings("real bulletins", () => {
  const textOf = (path) => recorded(`aviation/${path}.txt`).toString();

  test("hourly steps are followed by three-hourly ones, across both products", async () => {
    const steps = await stepsIn(textOf("retyped/nbm-kpmv-2026-10-24-03z").split(/(?<=\n)\n/), "KPMV");
    expect(steps.map(({ timeMs }) => (timeMs - Date.parse("2026-10-24T03:00Z")) / 3_600_000)).toEqual([
      ...Array.from({ length: 9 }, (_, hour) => hour + 1),
      ...Array.from({ length: 21 }, (_, step) => 12 + 3 * step),
    ]);
    expect(steps[2]).toMatchObject({ ceilingFt: 14_000, windDirDeg: 170, windKt: 9, gustKt: 18, tempC: 18 });
    expect(steps[29]).toMatchObject({ ceilingFt: 7000, visibilitySm: 10, thunderPercent: 5, dewpointC: 8 });
  });

  test("a header without its version", async () => {
    const steps = await stepsIn([textOf("retyped/nbm-kpmv-nbs-2026-11-12-01z")], "KPMV");
    expect(steps[3]).toMatchObject({
      timeMs: Date.parse("2026-11-12T15:00Z"),
      ceilingFt: 3500,
      windDirDeg: 10,
    });
  });

  test("an older block without the leading space", async () => {
    const steps = await stepsIn([textOf("guidance/NBS_15Z")], "KDSM");
    expect(steps[4]).toMatchObject({
      timeMs: Date.parse("2021-04-08T09:00Z"),
      ceilingFt: 600,
      visibilitySm: 5,
    });
  });
});
