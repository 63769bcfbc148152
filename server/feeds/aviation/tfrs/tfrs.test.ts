import { relayOn } from "@/tests/support/relay";

const rigWith = (part, edit) => {
  const rig = relayOn();
  rig.intercept = async (url, usual) =>
    url.includes(part) ? new Response(edit(await (await usual()).text())) : undefined;
  return rig;
};
const airshowOf = async (rig) => (await rig.get("/tfrs")).data.find(({ state }) => state === "WI");
const scheduled = (day) => (xml) =>
  xml.replace(
    /<ScheduleGroup>.*<\/ScheduleGroup>/,
    `<dayCode>${day}</dayCode><ScheduleGroup><isTimeSeparate>TRUE</isTimeSeparate>
    <dateEffective>2027-01-01T00:00:00</dateEffective><dateExpire>2027-01-08T01:00:00</dateExpire>
    <startTime>2026-06-01T22:00:00</startTime><endTime>2026-07-01T02:00:00</endTime></ScheduleGroup>`,
  );

test("a TFR has its outline, times and heights, and its notice is downloaded once", async () => {
  const rig = relayOn();
  const airshow = await airshowOf(rig);
  expect(airshow).toMatchObject({
    activePeriods: [{ from: "2027-01-06T17:00:00.000Z", to: "2027-01-07T00:00:00.000Z" }],
    heights: { baseFt: 0, topFt: 16000, aboveGround: false },
    text: expect.stringContaining("AERIAL DEMONSTRATION"),
  });
  expect(airshow.polygon[0]).toEqual([expect.closeTo(-88.67, 1), expect.closeTo(43.98, 1)]);
  rig.wait(10);
  await rig.get("/tfrs");
  expect(rig.asked.filter((url) => url.includes("detail_7_0412"))).toHaveLength(1);
});

test.each(["500", "html", "truncated", "reshaped"])(
  "with its notice %s, the map's outline stands with nothing assumed",
  async (fault) => {
    const airshow = await airshowOf(relayOn({ faults: { "/download/": fault } }));
    expect(airshow).toMatchObject({ activePeriods: null, heights: null });
    expect(airshow.polygon.length).toBeGreaterThan(3);
  },
);

test("one without any shape is still listed, by its state", async () => {
  const rig = rigWith("getTfrList", (json) =>
    JSON.stringify([...JSON.parse(json), { notam_id: "7/0001", state: "AZ" }]),
  );
  expect((await rig.get("/tfrs")).data.at(-1)).toMatchObject({
    state: "AZ",
    polygon: [],
    activePeriods: null,
  });
});

test("daily hours cross midnight and end with the notice", async () => {
  const { activePeriods } = await airshowOf(rigWith("/download/", scheduled("Daily")));
  expect(activePeriods.slice(1)).toEqual([
    { from: "2027-01-06T22:00:00.000Z", to: "2027-01-07T02:00:00.000Z" },
    { from: "2027-01-07T22:00:00.000Z", to: "2027-01-08T01:00:00.000Z" },
  ]);
});

test("hours on named weekdays are unknown, not absent", async () => {
  expect((await airshowOf(rigWith("/download/", scheduled("Thursday")))).activePeriods).toBeNull();
});

test("flight levels become feet, and a notice without dates is in force until further notice", async () => {
  const edit = (xml) =>
    xml
      .replace(/<dateE\w+>[^<]*<\/dateE\w+>/g, "")
      .replace(">16000<", ">180<")
      .replace("<uomDistVerUpper>FT", "<uomDistVerUpper>FL");
  expect(await airshowOf(rigWith("/download/", edit))).toMatchObject({
    activePeriods: [{ to: null }],
    heights: { topFt: 18000 },
  });
});

test("an empty list is a failure, since some TFRs are permanent", async () => {
  expect(await rigWith("getTfrList", () => "[]").get("/tfrs")).toMatchObject({
    data: null,
    failure: "unavailable",
  });
});
