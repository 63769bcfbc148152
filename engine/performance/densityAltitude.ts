export const STANDARD_INHG = 29.92;

export function pressureAltitudeFt(field: { elevationFt: number; altimeterInHg: number }): number {
  return field.elevationFt + (STANDARD_INHG - field.altimeterInHg) * 1000;
}

export interface DensityAltitude {
  pressureAltitudeFt: number;
  standardTempC: number;
  densityAltitudeFt: number;
}

/** The pilot's rule of 120 ft a degree, which reads a little above the standard atmosphere on a hot day. */
export function densityAltitude(field: {
  elevationFt: number;
  altimeterInHg: number;
  tempC: number;
}): DensityAltitude {
  const pressureFt = pressureAltitudeFt(field);
  const standardTempC = 15 - (2 * pressureFt) / 1000;
  return {
    pressureAltitudeFt: pressureFt,
    standardTempC,
    densityAltitudeFt: pressureFt + 120 * (field.tempC - standardTempC),
  };
}
