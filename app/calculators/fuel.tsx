import type { ReactElement } from "react";
import type { InferType } from "yup";
import { AircraftChoice, useChosenAircraft } from "@/components/calculators/AircraftChoice";
import { Answer, type AnswerText } from "@/components/calculators/Answer";
import { FieldPairs } from "@/components/common/FieldPairs";
import { Page } from "@/components/common/Page";
import { Choices } from "@/components/ui/Choices";
import { Note } from "@/components/ui/Message";
import { Column, Row } from "@/components/ui/Row";
import { Reading } from "@/components/ui/Reading";
import { durationText, numberText } from "@/engine/core/wording";
import { legalReserveMin, requiredFuel, type RequiredFuel } from "@/engine/navigation/fuel";
import { useForm } from "@/hooks/useForm";
import { fuelPlanForm } from "@/schemas/forms/calculators";

const FLIGHTS = {
  "Day VFR": { rules: "VFR", night: false },
  "Night VFR": { rules: "VFR", night: true },
  IFR: { rules: "IFR", night: false },
} as const;
type Flight = keyof typeof FLIGHTS;
const FLIGHT_OPTIONS = (Object.keys(FLIGHTS) as Flight[]).map((flight) => ({ value: flight, title: flight }));

type Plan = RequiredFuel & { tripMin: number; reserveMin: number };

function planFuel(given: InferType<typeof fuelPlanForm>, legalMin: number): Plan {
  const tripMin = (given.distanceNm / given.groundSpeedKt) * 60;
  const reserveMin = Math.max(legalMin, given.reserveMin ?? 0);
  return {
    tripMin,
    reserveMin,
    ...requiredFuel({ tripMin, reserveMin, taxiGal: given.taxiGal ?? 0, burnGph: given.burnGph }),
  };
}

/** Fuel needed is rounded up, and fuel to spare down. */
const upToTenth = (fuelGal: number): number => Math.ceil(fuelGal * 10 - 1e-6) / 10;
const gallons = (fuelGal: number): string => `${numberText(fuelGal, 1)} gal`;

function fuelAnswer(
  { totalGal }: Plan,
  onBoardGal: number | undefined,
  usableGal: number | undefined,
): AnswerText {
  const value = gallons(upToTenth(totalGal));
  const availableGal = Math.min(onBoardGal ?? Infinity, usableGal ?? Infinity);
  if (availableGal === Infinity) return { value, lines: ["Fuel required"] };
  const available = `${gallons(availableGal)} ${availableGal === onBoardGal ? "on board" : "in full tanks"}`;
  const shortGal = upToTenth(totalGal - availableGal);
  if (shortGal <= 0)
    return { value, lines: ["Fuel required", `${gallons(-shortGal)} to spare with ${available}`] };
  return {
    value,
    tone: "bad",
    lines: [`Blocked: ${gallons(shortGal)} short with ${available}.`, "Add fuel or plan a fuel stop."],
  };
}

export default function FuelPlannerScreen(): ReactElement {
  const aircraft = useChosenAircraft();
  const form = useForm(`fuel:${aircraft?.id}`, fuelPlanForm, {
    flight: "Day VFR" as Flight,
    distanceNm: "",
    groundSpeedKt: String(aircraft?.cruiseTasKt ?? ""),
    burnGph: String(aircraft?.cruiseBurnGph ?? ""),
    onBoardGal: "",
    taxiGal: "1",
    reserveMin: "",
  });
  const { flight } = form.typed;
  const given = form.checked;
  const legalMin = legalReserveMin(FLIGHTS[flight]);
  const plan = given && planFuel(given, legalMin);
  return (
    <Page title="Fuel Planner">
      <Answer
        answer={plan && fuelAnswer(plan, given.onBoardGal, aircraft?.usableFuelGal)}
        prompt="Enter the distance, ground speed and burn."
      />
      <FieldPairs
        form={form}
        fields={{
          distanceNm: {
            caption: "Distance",
            unit: "NM",
            hint: flight === "IFR" ? "With the alternate" : undefined,
          },
          groundSpeedKt: { caption: "Ground Speed", unit: "kt", hint: "Allow for the wind" },
          burnGph: { caption: "Cruise Burn", unit: "gph" },
          onBoardGal: { caption: "Usable on Board", unit: "gal" },
          taxiGal: { caption: "Taxi", unit: "gal" },
          reserveMin: { caption: "Reserve", unit: "min", keypad: "figures", placeholder: String(legalMin) },
        }}
      />
      {given?.reserveMin !== undefined && given.reserveMin < legalMin ? (
        <Note tone="caution" text={`The legal reserve of ${legalMin} min is used, since yours is less.`} />
      ) : null}
      <Choices
        caption="Flight"
        options={FLIGHT_OPTIONS}
        value={flight}
        onChange={(value) => form.change({ flight: value })}
      />
      {plan ? (
        <Row>
          <Column>
            <Reading caption="Trip" value={gallons(plan.tripGal)} detail={durationText(plan.tripMin)} />
          </Column>
          <Column>
            <Reading
              caption="Reserve Fuel"
              value={gallons(plan.reserveGal)}
              detail={durationText(plan.reserveMin)}
            />
          </Column>
        </Row>
      ) : null}
      <AircraftChoice />
      <Note text="The climb's extra fuel is not counted. For winds and stops, plan the route in the Cross-Country Advisor." />
    </Page>
  );
}
