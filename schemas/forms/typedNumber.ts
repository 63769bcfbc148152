import * as yup from "yup";

const THOUSANDS = /^[1-9]\d{0,2}([, ']\d{3})+(\.\d*)?$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(?:(\d+)[ -])?(\d)\/([1-9]\d?)$/;

/** Reads "1,500", "1 500", "1,5", "2 1/2" and "−4", with or without the unit. Anything else is NaN. */
export function readTypedNumber(typed: string, unit = ""): number {
  let text = typed.replace(/\s+/g, " ").trim().toLowerCase();
  if (unit && text.endsWith(unit.toLowerCase())) text = text.slice(0, -unit.length).trim();
  const sign = /^[-−–]/.test(text) ? -1 : 1;
  const digits = text.replace(/^[-−–+] ?/, "");
  const fraction = FRACTION.exec(digits);
  if (fraction) return sign * (Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]));
  if (THOUSANDS.test(digits)) return sign * Number(digits.replace(/[, ']/g, ""));
  return DECIMAL.test(digits) ? sign * Number(digits.replace(",", ".")) : NaN;
}

/** A number as people type it. Blank is undefined; add `.required(REQUIRED)` where that will not do. */
export function typedNumber(min: number, max: number, unit = ""): yup.NumberSchema<number | undefined> {
  const range = `Enter ${min.toLocaleString("en-US")} to ${max.toLocaleString("en-US")}${unit && ` ${unit}`}.`;
  return yup
    .number()
    .transform((value: unknown, typed: unknown) => {
      if (typeof typed !== "string") return value;
      return typed.trim() === "" ? undefined : readTypedNumber(typed, unit);
    })
    .typeError("Enter a number, in digits.")
    .min(min, range)
    .max(max, range);
}

export const REQUIRED = "Fill this in.";
export const WHOLE = "Enter a whole number.";
