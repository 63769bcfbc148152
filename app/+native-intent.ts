import { Platform } from "react-native";

/** A TV opens on its own layout. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  const isHome = /^(\w+:)?\/*$/.test(path);
  return Platform.isTV && initial && isHome ? "/tv" : path;
}
