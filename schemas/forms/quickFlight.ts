import * as yup from "yup";
import { typedNumber, WHOLE } from "./typedNumber";

export const quickFlightForm = yup.object({
  rules: yup
    .string()
    .oneOf(["VFR", "IFR"] as const)
    .required(),
  cruiseTasKt: typedNumber(30, 500, "kt"),
  cruiseAltFt: typedNumber(500, 45_000, "ft").integer(WHOLE),
  durationMin: typedNumber(5, 720, "min").integer(WHOLE),
});
