import type { ReactElement } from "react";
import { Headline } from "@/components/ui/Headline";
import { Type } from "@/components/ui/Type";
import type { AircraftProfile } from "@/engine/core/aircraft";
import type { Balance } from "@/engine/performance/balance";
import { balancePointText, balanceProblemText, isOverweight } from "@/utils/trips/aircraftText";

export interface LoadedFlight {
  takeoff: Balance;
  landing: Balance;
  takeoffFuelGal: number;
  /** Something is on board beside the fuel. */
  loaded: boolean;
}

/** The verdict in a word, then each problem once: at landing only if it was not there at takeoff. */
export function BalanceResult({
  aircraft,
  flight,
}: {
  aircraft: AircraftProfile;
  flight: LoadedFlight;
}): ReactElement {
  const { takeoff, landing, takeoffFuelGal, loaded } = flight;
  const fuel = { gal: takeoffFuelGal, lbPerGal: aircraft.fuelLbPerGal };
  const later = landing.problems.filter(
    ({ kind }) => !takeoff.problems.some((problem) => problem.kind === kind),
  );
  const problems = [...takeoff.problems, ...later];
  const atTakeoff = `Takeoff ${balancePointText(takeoff)}`;

  if (!loaded && !problems.some(isOverweight))
    return <Headline size="figure" value="No Load Yet" lines={["Enter the weight at each station."]} />;
  if (problems.length === 0)
    return takeoff.limits ? (
      <Headline size="figure" tone="good" value="Within Limits" lines={[atTakeoff]} />
    ) : (
      <Headline
        size="figure"
        tone="caution"
        value="CG Not Checked"
        lines={[atTakeoff, "The weight passes. The profile has no envelope."]}
      />
    );
  return (
    <>
      <Headline
        size="figure"
        tone="bad"
        value={problems.some(isOverweight) ? "Overweight" : "Out of Balance"}
        lines={[atTakeoff]}
      />
      {problems.map((problem) => (
        <Type key={problem.kind + problem.station} centered tone="bad">
          {`${later.includes(problem) ? "At landing, " : ""}${balanceProblemText(problem, fuel)}`}
        </Type>
      ))}
    </>
  );
}
