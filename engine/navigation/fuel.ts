import type { FlightRules } from "@/engine/core/trips";

/** 14 CFR 91.151 and 91.167. */
export function legalReserveMin(flight: { rules: FlightRules; night: boolean }): number {
  return flight.rules === "IFR" || flight.night ? 45 : 30;
}

export function fuelBurnedGal(durationMin: number, burnGph: number): number {
  return (durationMin / 60) * burnGph;
}

export function enduranceMin(fuelGal: number, burnGph: number): number {
  return (fuelGal / burnGph) * 60;
}

export interface RequiredFuel {
  tripGal: number;
  taxiGal: number;
  reserveGal: number;
  totalGal: number;
}

/** Trip, taxi and reserve, with the reserve flown at the cruise burn. */
export function requiredFuel(plan: {
  tripMin: number;
  reserveMin: number;
  taxiGal: number;
  burnGph: number;
}): RequiredFuel {
  const tripGal = fuelBurnedGal(plan.tripMin, plan.burnGph);
  const reserveGal = fuelBurnedGal(plan.reserveMin, plan.burnGph);
  return { tripGal, taxiGal: plan.taxiGal, reserveGal, totalGal: tripGal + plan.taxiGal + reserveGal };
}

/** How far the fuel above the reserve goes; 0 when there is none. */
export function alternateRangeNm(state: {
  fuelGal: number;
  reserveMin: number;
  burnGph: number;
  groundSpeedKt: number;
}): number {
  const spareMin = enduranceMin(state.fuelGal, state.burnGph) - state.reserveMin;
  return Math.max(0, (spareMin / 60) * state.groundSpeedKt);
}
