import { useMemo } from "react";
import type { Airport } from "@/engine/core/airports";
import type { Position } from "@/engine/core/geometry";
import { publicAirports } from "@/stores/packs";
import { usePack } from "./useAirports";

const longestRunwayFt = ({ runways }: Airport): number =>
  Math.max(0, ...runways.map(({ lengthFt }) => lengthFt ?? 0));

/** Public fields around a point, longest runway first. With no radius, the airport list is not even loaded. */
export function useMapAirports({ lat, lon }: Position, radiusNm: number | null): Airport[] {
  const index = usePack(publicAirports, radiusNm !== null);
  return useMemo(
    () =>
      (index?.near({ lat, lon }, radiusNm ?? 0) ?? [])
        .map(({ airport }) => ({ airport, lengthFt: longestRunwayFt(airport) }))
        .sort((a, b) => b.lengthFt - a.lengthFt)
        .map(({ airport }) => airport),
    [index, lat, lon, radiusNm],
  );
}
