import * as yup from "yup";
import type { AircraftProfile } from "@/engine/core/aircraft";
import { routeFields } from "./route";
import { REQUIRED, typedNumber } from "./typedNumber";

/** By position, since a station's name may hold characters that yup reads as a path. */
export const loadEntry = (stationIndex: number): string => `load${stationIndex}`;

export function balanceForm({
  stations,
  usableFuelGal,
}: AircraftProfile): yup.ObjectSchema<Record<string, number | undefined>> {
  const fuelGal = typedNumber(0, usableFuelGal, "gal");
  return yup.object({
    ...Object.fromEntries(stations.map((_, index) => [loadEntry(index), routeFields.loadLb])),
    takeoffFuelGal: fuelGal.required(REQUIRED),
    landingFuelGal: fuelGal.test(
      "burned",
      "Enter no more than at takeoff.",
      (landingGal, { parent }) => !(landingGal! > parent.takeoffFuelGal),
    ),
  });
}
