import * as yup from "yup";
import type { Pirep, PirepIntensity } from "@/engine/core/reports";
import { INTENSITIES_OF, OLDEST_FILED_MIN, PIREP_TYPES, SKY_COVERS } from "@/engine/weather/pirepEncoding";
import { REQUIRED, typedNumber } from "./typedNumber";

const ID = "[A-Z\\d]{3,5}";
const RADIAL = "(?:[0-2]\\d\\d|3[0-5]\\d|360)";
const LOCATION = new RegExp(
  `^(?:${ID}(?:${RADIAL}\\d{3})?|[0-8]\\d[0-5]\\d[NS](?:0\\d|1[0-7])\\d[0-5]\\d[EW])$`,
);
const SPACED_RADIAL = new RegExp(`^(${ID})[ /,-]+(\\d{1,3})°?[ /,@-]+(\\d{1,3}) ?(?:NM)?$`);
const SPACED_WHOLE = /^\w+[ /]\d{6}$|^\d{4}[NS][ /,]+\d{5}[EW]$/;

/** "dsm 90/20" is DSM090020. */
function tidyLocation(typed: string): string {
  const text = typed.trim().toUpperCase().replace(/\s+/g, " ");
  const parts = SPACED_RADIAL.exec(text);
  if (parts) return parts[1] + parts[2]!.padStart(3, "0") + parts[3]!.padStart(3, "0");
  return SPACED_WHOLE.test(text) ? text.replace(/\W/g, "") : text;
}

/** The broadcast has capitals only, and a slash would start another field. */
function tidyRemarks(typed: string): string {
  return typed
    .toUpperCase()
    .replace(/\+\/-/g, "+-")
    .replace(/['‘’°]/g, "")
    .replace(/[\s/]+/g, " ")
    .replace(/\+-/g, "+/-")
    .trim();
}

/** Text in its tidy form. Blank is undefined. */
function typedText<Text extends string>(
  tidy = (typed: string): string => typed,
): yup.StringSchema<Text | undefined> {
  return yup
    .string<Text>()
    .transform((typed: unknown) => (typeof typed === "string" ? tidy(typed) || undefined : typed));
}

/** An entry that belongs to another type of report is dropped, whatever was typed in it. */
const ignored = (): yup.Schema => yup.mixed().transform(() => undefined);
const forOtherOnly = { is: "other", otherwise: ignored };

/** The rules of a report, for the form and for the backend. */
export const pirepContentRules = yup.object({
  location: typedText(tidyLocation)
    .required(REQUIRED)
    .matches(LOCATION, "Enter an airport or navaid, such as DSM, or add a radial and miles: DSM 090 20."),
  altitudeFt: typedNumber(0, 60_000, "ft")
    .required(REQUIRED)
    .test("in-feet", "Enter the altitude in feet, such as 5,500.", (feet) => !(feet > 0 && feet < 100)),
  aircraftType: typedText((typed) => typed.toUpperCase().replace(/[\s-]/g, ""))
    .required(REQUIRED)
    .matches(/^[A-Z][A-Z\d]{1,3}$/, "Enter the type designator, such as C172, or UNKN."),
  type: typedText<Pirep["type"]>().required("Choose what you are reporting.").oneOf(PIREP_TYPES),
  intensity: typedText<PirepIntensity>().when("type", ([type]: Pirep["type"][], intensity) =>
    type === "turbulence" || type === "icing"
      ? intensity
          .required("Choose how strong it was.")
          .oneOf(INTENSITIES_OF[type], "Choose how strong it was.")
      : ignored(),
  ),
  skyCover: typedText<(typeof SKY_COVERS)[number]>()
    .oneOf(SKY_COVERS)
    .test(
      "some-weather",
      "Give the sky, the visibility or the temperature.",
      (cover, { parent }) => (cover ?? parent.visibilitySm ?? parent.tempC) !== undefined,
    )
    .when("type", forOtherOnly),
  cloudBaseFt: typedNumber(0, 60_000, "ft").when("skyCover", {
    is: (cover?: string) => cover !== undefined && cover !== "SKC",
    otherwise: ignored,
  }),
  visibilitySm: typedNumber(0, 99, "SM").when("type", forOtherOnly),
  tempC: typedNumber(-80, 55, "°C"),
  remarks: typedText(tidyRemarks)
    .max(200, "Keep it to 200 characters.")
    .matches(/^[A-Z\d .,:;?()+/-]*$/, "Use plain letters, digits and punctuation."),
});

export const pirepFormRules = pirepContentRules.shape({
  minutesAgo: typedNumber(0, OLDEST_FILED_MIN - 5, "min").default(0),
});

export const pirepFilingRules = yup.object({
  id: yup.string().required().uuid(),
  observedAt: yup
    .string()
    .required()
    .datetime()
    .test((time) => !Number.isNaN(Date.parse(time))),
  sample: yup.boolean().strict().required(),
  content: pirepContentRules.required(),
});
