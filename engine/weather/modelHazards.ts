import type { ModelHazard } from "@/engine/core/models";
import type { PirepIntensity } from "@/engine/core/reports";

/** Each intensity's least value, strongest first. Turbulence is rated for light aircraft. */
const SCALES: Record<ModelHazard, [least: number, intensity: PirepIntensity][]> = {
  turbulence: [
    [0.64, "EXTRM"],
    [0.36, "SEV"],
    [0.16, "MOD"],
    [0.13, "LGT"],
    [0, "NEG"],
  ],
  icing: [
    [4, "SEV"],
    [3, "MOD"],
    [2, "LGT"],
    [1, "TRACE"],
    [0, "NEG"],
  ],
};

/** A value of the DAFS model on the scale that pilots report in. Missing stays missing. */
export function modelIntensity(hazard: ModelHazard, value: number | null): PirepIntensity | null {
  return SCALES[hazard].find(([least]) => value !== null && value >= least)?.[1] ?? null;
}
