import type { ReactElement } from "react";
import { FieldPairs } from "@/components/common/FieldPairs";
import { Note } from "@/components/ui/Message";
import { directionText, durationText, numberText } from "@/engine/core/wording";
import { solveRate, trueAirspeedKt, type RateProblem } from "@/engine/navigation/flightComputer";
import { findWind, solveWindTriangle } from "@/engine/navigation/windTriangle";
import { useForm } from "@/hooks/useForm";
import { airspeedForms, burnForm, findWindForm, headingForm, timeForm } from "@/schemas/forms/calculators";
import { Answer, type AnswerText } from "./Answer";
import { useTemperatureField } from "./useTemperatureField";

const FILL_ALL = "Fill in the figures below.";
const ONE_NORTH = "Give every direction from the same north. Forecast winds aloft are true.";
const TAS = { caption: "True Airspeed", unit: "kt" };
const TIME = { caption: "Time", unit: "min", keypad: "figures", hint: "As 90 or 1:30" } as const;

const RATES = {
  time: {
    schema: timeForm,
    fields: {
      amount: { caption: "Distance", unit: "NM" },
      perHour: { caption: "Ground Speed", unit: "kt" },
      durationMin: TIME,
    },
  },
  fuel: {
    schema: burnForm,
    fields: {
      amount: { caption: "Fuel", unit: "gal" },
      perHour: { caption: "Burn", unit: "gph" },
      durationMin: TIME,
    },
  },
};

function rateAnswer(given: Partial<RateProblem>, { fields }: (typeof RATES)["time"]): AnswerText | null {
  const solved = solveRate(given);
  if (!solved) return null;
  if (given.durationMin === undefined)
    return { value: durationText(solved.durationMin), lines: [TIME.caption] };
  const found = given.amount === undefined ? "amount" : "perHour";
  const { caption, unit } = fields[found];
  return { value: `${numberText(solved[found], unit === "kt" ? 0 : 1)} ${unit}`, lines: [caption] };
}

export function RateMode({ kind }: { kind: keyof typeof RATES }): ReactElement {
  const form = useForm(`e6b-${kind}`, RATES[kind].schema, { amount: "", perHour: "", durationMin: "" });
  return (
    <>
      <Answer
        answer={form.checked && rateAnswer(form.checked, RATES[kind])}
        prompt="Fill in two, and leave blank the one to find."
      />
      <FieldPairs form={form} fields={RATES[kind].fields} />
    </>
  );
}

function headingAnswer(given: {
  courseDeg: number;
  tasKt: number;
  windDirDeg: number;
  windKt: number;
}): AnswerText {
  const wind = { dirDeg: given.windDirDeg, kt: given.windKt };
  const solved = solveWindTriangle({ trueCourseDeg: given.courseDeg, tasKt: given.tasKt, wind });
  if (!solved)
    return { value: "Cannot be flown", tone: "bad", lines: ["The wind is too strong for this airspeed."] };
  const correctionDeg = Math.round(Math.abs(solved.windCorrectionDeg));
  const side = solved.windCorrectionDeg > 0 ? "right" : "left";
  return {
    value: directionText(solved.trueHeadingDeg),
    lines: [
      correctionDeg === 0 ? "Heading, with no correction" : `Heading, ${correctionDeg}° ${side} of course`,
      `Ground speed ${numberText(solved.groundSpeedKt)} kt`,
    ],
  };
}

export function HeadingMode(): ReactElement {
  const form = useForm("e6b-heading", headingForm, { courseDeg: "", tasKt: "", windDirDeg: "", windKt: "" });
  return (
    <>
      <Answer answer={form.checked && headingAnswer(form.checked)} prompt={FILL_ALL} />
      <FieldPairs
        form={form}
        fields={{
          courseDeg: { caption: "Course", unit: "°" },
          tasKt: TAS,
          windDirDeg: { caption: "Wind From", unit: "°" },
          windKt: { caption: "Wind Speed", unit: "kt" },
        }}
      />
      <Note text={ONE_NORTH} />
    </>
  );
}

export function WindMode(): ReactElement {
  const form = useForm("e6b-wind", findWindForm, {
    headingDeg: "",
    tasKt: "",
    trackDeg: "",
    groundSpeedKt: "",
  });
  const wind = form.checked && findWind(form.checked);
  const answer = wind && {
    value: wind.kt < 0.5 ? "Calm" : `${numberText(wind.kt)} kt`,
    lines: [wind.kt >= 0.5 && `Wind from ${directionText(wind.dirDeg)}`],
  };
  return (
    <>
      <Answer answer={answer} prompt={FILL_ALL} />
      <FieldPairs
        form={form}
        fields={{
          headingDeg: { caption: "Heading", unit: "°" },
          tasKt: TAS,
          trackDeg: { caption: "Track", unit: "°" },
          groundSpeedKt: { caption: "Ground Speed", unit: "kt" },
        }}
      />
      <Note text={ONE_NORTH} />
    </>
  );
}

export function AirspeedMode(): ReactElement {
  const { unit, look, toCelsius } = useTemperatureField();
  const form = useForm(`e6b-airspeed-${unit}`, airspeedForms[unit], {
    casKt: "",
    pressureAltitudeFt: "",
    temperature: "",
  });
  const tasKt =
    form.checked && trueAirspeedKt({ ...form.checked, tempC: toCelsius(form.checked.temperature) });
  return (
    <>
      <Answer
        answer={tasKt ? { value: `${numberText(tasKt)} kt`, lines: ["True airspeed"] } : null}
        prompt={FILL_ALL}
      />
      <FieldPairs
        form={form}
        fields={{
          casKt: { caption: "Calibrated Airspeed", unit: "kt" },
          pressureAltitudeFt: { caption: "Pressure Altitude", unit: "ft", keypad: "figures" },
          temperature: look,
        }}
      />
    </>
  );
}
