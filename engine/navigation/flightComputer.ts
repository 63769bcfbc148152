const SEA_LEVEL_SOUND_KT = 661.4786;
const SEA_LEVEL_KELVIN = 288.15;
const ZERO_C_KELVIN = 273.15;

/** Miles at a ground speed, or gallons at a burn. */
export interface RateProblem {
  amount: number;
  perHour: number;
  durationMin: number;
}

/** Finds the one figure of the three that is left out. Null unless exactly one is, or when there is no answer. */
export function solveRate({ amount, perHour, durationMin }: Partial<RateProblem>): RateProblem | null {
  if ([amount, perHour, durationMin].filter((figure) => figure === undefined).length !== 1) return null;
  const solved = {
    amount: amount ?? (perHour! * durationMin!) / 60,
    perHour: perHour ?? (amount! / durationMin!) * 60,
    durationMin: durationMin ?? (amount! / perHour!) * 60,
  };
  return Object.values(solved).every(Number.isFinite) ? solved : null;
}

/** With compressibility, for subsonic flight below the tropopause at 36,089 ft. */
export function trueAirspeedKt(air: { casKt: number; pressureAltitudeFt: number; tempC: number }): number {
  const pressureRatio = (1 - 6.87559e-6 * air.pressureAltitudeFt) ** 5.25588;
  const impactRatio = (1 + 0.2 * (air.casKt / SEA_LEVEL_SOUND_KT) ** 2) ** 3.5 - 1;
  const mach = Math.sqrt(5 * ((impactRatio / pressureRatio + 1) ** (2 / 7) - 1));
  return mach * SEA_LEVEL_SOUND_KT * Math.sqrt((air.tempC + ZERO_C_KELVIN) / SEA_LEVEL_KELVIN);
}
