import Constants from "expo-constants";
import { Platform } from "react-native";
import { createStore } from "zustand/vanilla";
import type { Connection } from "@/schemas/records/settings";

const DEFAULT_PORT = 8080;

export const connection = createStore<Connection>(() => ({
  address: "",
  sampleChosen: false,
  sampleClockOffsetMs: null,
}));

/** The build's own backend: the page's origin on the web, the developer's machine under Expo's server. */
function defaultAddress(): string {
  if (process.env.EXPO_PUBLIC_BACKEND_URL) return process.env.EXPO_PUBLIC_BACKEND_URL;
  if (Platform.OS === "web") return "";
  return `http://${Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost"}:${DEFAULT_PORT}`;
}

export function apiUrl(path: string): string {
  const { address, sampleChosen } = connection.getState();
  return `${address || defaultAddress()}${sampleChosen ? "/sample" : ""}/api${path}`;
}

export function isSample({ sampleChosen, sampleClockOffsetMs }: Connection): boolean {
  return sampleChosen || sampleClockOffsetMs !== null;
}

/** Names the weather now on show, so that samples never share a cache with live weather or each other. */
export function sourceName(state: Connection = connection.getState()): string {
  return isSample(state) ? `sample${state.sampleClockOffsetMs}` : "live";
}

/** The time that the weather is judged at: the device's, or that of the recording being served. */
export function weatherNowMs(): number {
  return Date.now() + (connection.getState().sampleClockOffsetMs ?? 0);
}
