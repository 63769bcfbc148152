import { decodePirep } from "@/engine/weather/pirep";
import { encodePirep } from "@/engine/weather/pirepEncoding";
import { pirepContentRules, pirepFormRules } from "./pirep";

const AT = "2027-01-06T17:40:00.000Z";
const TYPED = {
  location: "kamw ",
  altitudeFt: "5,500 ft",
  aircraftType: "c-172",
  minutesAgo: "",
  type: "turbulence",
  intensity: "MOD",
  skyCover: "",
  cloudBaseFt: "",
  visibilitySm: "",
  tempC: "",
  remarks: "",
};

test.each([
  [{}, "UA /OV KAMW/TM 1740/FL055/TP C172/TB MOD"],
  [{ location: "dsm 90/20 nm", intensity: "SEV" }, "UUA /OV DSM090020/TM 1740/FL055/TP C172/TB SEV"],
  [{ location: "4158n 08753w" }, "UA /OV 4158N08753W/TM 1740/FL055/TP C172/TB MOD"],
  [
    { type: "icing", tempC: "−4", visibilitySm: "junk", skyCover: "BKN" },
    "UA /OV KAMW/TM 1740/FL055/TP C172/TA M04/IC MOD",
  ],
  [
    { type: "other", skyCover: "BKN", cloudBaseFt: "6000", visibilitySm: "4 1/2" },
    "UA /OV KAMW/TM 1740/FL055/TP C172/SK BKN060/WX FV04SM",
  ],
  [{ type: "other", tempC: "0" }, "UA /OV KAMW/TM 1740/FL055/TP C172/TA 00"],
  [{ remarks: "llws +/-15kt\n/IC SEV" }, "UUA /OV KAMW/TM 1740/FL055/TP C172/TB MOD/RM LLWS +/-15KT IC SEV"],
])("%j", (changes, encoded) => {
  const { minutesAgo, ...content } = pirepFormRules.validateSync({ ...TYPED, ...changes });
  expect([minutesAgo, encodePirep(content, AT)]).toEqual([0, encoded]);
  expect(pirepContentRules.validateSync(JSON.parse(JSON.stringify(content)))).toEqual(content);
  expect(decodePirep(encoded, Date.parse(AT))).toMatchObject({
    type: content.type,
    altitudeFt: 5500,
    observedAt: AT,
  });
});

test.each([
  [{ location: "" }, "location"],
  [{ location: "DSM 400 20" }, "location"],
  [{ altitudeFt: "055" }, "altitudeFt"],
  [{ type: "" }, "type"],
  [{ intensity: "TRACE" }, "intensity"],
  [{ type: "other" }, "skyCover"],
  [{ minutesAgo: "90" }, "minutesAgo"],
  [{ remarks: "<b>" }, "remarks"],
])("%j is refused", (changes, path) => {
  expect(() => pirepFormRules.validateSync({ ...TYPED, ...changes })).toThrow(
    expect.objectContaining({ path }),
  );
});
