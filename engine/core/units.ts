export const FT_PER_M = 1 / 0.3048;
export const M_PER_SM = 1609.344;
export const M_PER_NM = 1852;
export const SM_PER_NM = M_PER_NM / M_PER_SM;
export const KT_PER_MPS = 3600 / M_PER_NM;
export const HPA_PER_INHG = 33.86389;

export const celsiusToFahrenheit = (tempC: number): number => tempC * 1.8 + 32;
export const fahrenheitToCelsius = (tempF: number): number => (tempF - 32) / 1.8;
