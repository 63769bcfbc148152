import * as yup from "yup";
import { REQUIRED, typedNumber, WHOLE } from "./typedNumber";

export const observationForm = yup.object({
  minutesAgo: typedNumber(0, 90, "min").integer(WHOLE).required(REQUIRED),
  windDirDeg: typedNumber(0, 360, "°"),
  windKt: typedNumber(0, 150, "kt").test(
    "speed",
    "A direction or a gust needs the wind's speed.",
    (windKt, { parent }) =>
      windKt !== undefined || (parent.windDirDeg === undefined && parent.gustKt === undefined),
  ),
  gustKt: typedNumber(0, 200, "kt").test(
    "peak",
    "A gust is the peak, so it is above the steady wind.",
    (gustKt, { parent }) => gustKt === undefined || !(gustKt <= parent.windKt),
  ),
  visibilitySm: typedNumber(0, 100, "SM"),
  noCeiling: yup.boolean().required(),
  ceilingFt: typedNumber(0, 30_000, "ft"),
});
