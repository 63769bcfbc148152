import { useColorScheme } from "react-native";
import { useStore } from "zustand";
import type { Units } from "@/engine/core/records";
import { connection, isSample } from "@/services/backend/connection";
import { appearance, units } from "@/stores/records";
import { useSingleton } from "@/hooks/useRecords";

export const changeUnits = units.change;
export const changeAppearance = appearance.change;

export function useChosenUnits(): Units {
  return useSingleton(units);
}

export function useAppearance(): { inverted: boolean; followsSystem: boolean; nightMode: boolean } {
  const { inverted, nightMode } = useSingleton(appearance);
  const systemScheme = useColorScheme();
  return { inverted: inverted ?? systemScheme === "light", followsSystem: inverted === null, nightMode };
}

export function useWeatherSource(): { sample: boolean; sampleChosen: boolean; address: string } {
  const state = useStore(connection);
  return { sample: isSample(state), sampleChosen: state.sampleChosen, address: state.address };
}

export function chooseSampleWeather(sampleChosen: boolean): void {
  connection.setState({ sampleChosen, sampleClockOffsetMs: null });
}

export function chooseBackendAddress(address: string): void {
  connection.setState({ address });
}
