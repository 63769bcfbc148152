import { relayOn } from "@/tests/support/relay";

const failed = (failure) => ({ data: null, fetchedAt: null, failure });

describe("NOTAMs", () => {
  const signIns = (rig) => rig.asked.filter((url) => url.includes("/auth/")).length;
  const editing = (edit) => {
    const rig = relayOn();
    rig.intercept = async (url, usual) => {
      if (!url.includes("/nmsapi/")) return undefined;
      const reply = await (await usual()).json();
      edit(reply, reply.data.geojson[0].properties.coreNOTAMData);
      return Response.json(reply);
    };
    return rig.get("/notams?id=KMSN");
  };

  test("closures come first, and one token serves every airport until it expires", async () => {
    const rig = relayOn();
    const [madison, iowaCity] = await Promise.all([rig.get("/notams?id=kmsn"), rig.get("/notams?id=KIOW")]);
    expect(madison.data[0]).toMatchObject({ location: "KMSN", text: "RWY 14/32 CLSD" });
    expect(iowaCity.data).toEqual([]);
    expect(signIns(rig)).toBe(1);
    rig.wait(30);
    await rig.get("/notams?id=KMSN");
    expect(signIns(rig)).toBe(2);
  });

  test("without credentials nothing is asked, and wrong ones are a failure", async () => {
    const off = relayOn({}, { settings: { NMS_CLIENT_SECRET: "" } });
    expect(await off.get("/notams?id=KMSN")).toEqual(failed("not-configured"));
    expect(off.asked).toEqual([]);
    const wrong = relayOn({}, { settings: { NMS_CLIENT_SECRET: "wrong" } });
    expect(await wrong.get("/notams?id=KMSN")).toEqual(failed("unavailable"));
  });

  test("a revoked token is replaced", async () => {
    const rig = relayOn();
    rig.intercept = (url) => (url.includes("/nmsapi/") ? new Response("", { status: 401 }) : undefined);
    await rig.get("/notams?id=KMSN");
    rig.intercept = () => undefined;
    expect((await rig.get("/notams?id=KORD")).failure).toBeNull();
    expect(signIns(rig)).toBe(2);
  });

  test("a reply with errors, or with one unreadable notice, is not a whole list", async () => {
    expect(await editing((reply) => (reply.errors = [{ code: "408" }]))).toEqual(failed("unavailable"));
    expect(await editing((_, first) => delete first.notam.text)).toEqual(failed("unavailable"));
  });

  test("a cancelled notice is left out, and one without its full text takes the record's times", async () => {
    const cancelled = await editing((_, first) => (first.notam.cancelationDate = "2027-01-06T12:00:00.000Z"));
    expect(cancelled.data.map(({ id }) => id)).toEqual(["01/017"]);
    const bare = await editing((_, first) => delete first.notamTranslation);
    expect(bare.data[0]).toMatchObject({ text: "RWY 14/32 CLSD", validTo: "2027-01-10T18:00:00.000Z" });
  });

  test("a field that has no id at the FAA is not covered", async () => {
    expect(await relayOn().get("/notams?id=US-0123")).toEqual(failed("not-covered"));
  });
});

test("D-ATIS is there, not offered at this airport, or not switched on", async () => {
  const rig = relayOn();
  expect((await rig.get("/datis?id=KDEN")).data.map(({ kind }) => kind)).toEqual(["arrival", "departure"]);
  expect(await rig.get("/datis?id=KAMW")).toEqual(failed("not-covered"));
  expect(await relayOn({}, { settings: { DATIS_URL: "" } }).get("/datis?id=KDEN")).toEqual(
    failed("not-configured"),
  );
});

test("navaids and fixes are found together, and an unknown id is left out", async () => {
  const { data } = await relayOn().get("/navpoints?ids=gumbo,DSM,NOWHR");
  expect(data.map(({ ident, kind }) => `${kind} ${ident}`)).toEqual(["navaid DSM", "fix GUMBO"]);
});

test("a flood of look-ups leaves the budget that the national files need", async () => {
  const rig = relayOn();
  await Promise.all(Array.from({ length: 200 }, (_, index) => rig.get(`/navpoints?ids=F${1000 + index}`)));
  expect(rig.asked).toHaveLength(40);
  expect((await rig.get("/metar?ids=KAMW")).failure).toBeNull();
});

test("a graphical forecast has its size, and a picture that may be cached under its version", async () => {
  const rig = relayOn();
  const { data } = await rig.get("/charts/clouds/nc/6");
  const picture = await rig.api.request(`/charts/clouds/nc/6/image.png?version=${data.version}`);
  expect(data).toMatchObject({ widthPx: 720, heightPx: 480 });
  expect(picture.headers.get("Content-Type")).toBe("image/png");
  expect(picture.headers.get("Cache-Control")).toContain("immutable");
  expect(rig.asked).toEqual(["http://127.0.0.1/awc/data/products/gfa/F06_gfa_clouds_nc.png"]);
});
