import { execFileSync } from "node:child_process";
import { cpSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

export const ROOT = path.join(__dirname, "../..");
const NOT_COPIED = /^(\..*|node_modules|android|ios|dist|var|tests|test-results)$/;
/** The fork must be of the same minor version as the phone's React Native. */
const TV_REACT_NATIVE = "npm:react-native-tvos@0.86.0-2";

const { ABSENT_ON_TV } = createRequire(__filename)("../../plugins/tv/absentModules") as {
  ABSENT_ON_TV: string[];
};

export function copyProject(folder: string): void {
  for (const name of readdirSync(ROOT).filter((entry) => !NOT_COPIED.test(entry)))
    cpSync(path.join(ROOT, name), path.join(folder, name), { recursive: true });
}

/** Swaps in the TV fork of React Native, which replaces the phone's for a whole package, hence the copy. */
export function adaptForTv(folder: string): void {
  const file = path.join(folder, "package.json");
  const manifest = JSON.parse(readFileSync(file, "utf8"));
  const jestPreset = { "@react-native/jest-preset": manifest.devDependencies["react-native"] };
  manifest.devDependencies = { ...manifest.devDependencies, ...jestPreset, "react-native": TV_REACT_NATIVE };
  manifest.overrides = { ...manifest.overrides, ...jestPreset, "react-native": "$react-native" };
  manifest.expo = { autolinking: { exclude: [...ABSENT_ON_TV, "widget-alarm"] } };
  writeFileSync(file, JSON.stringify(manifest, null, 2));
}

export function runExpo(folder: string, command: string[], { tv = false } = {}): void {
  const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_TV: tv ? "1" : "0" };
  execFileSync("npx", ["expo", ...command], { cwd: folder, env, stdio: "inherit" });
}

export const PREBUILD = ["prebuild", "--no-install", "--skip-dependency-update", "react-native,react"];
