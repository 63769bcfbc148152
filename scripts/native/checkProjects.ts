import assert from "node:assert/strict";
import { existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { PBXNativeTarget, XcodeProject } from "@bacons/xcode";
import { adaptForTv, copyProject, PREBUILD, ROOT, runExpo } from "./projectCopy";

const APP = "GAWeather";
const MANIFEST = "android/app/src/main/AndroidManifest.xml";
const APP_GROUPS = "com.apple.security.application-groups";

const scratch = mkdtempSync(path.join(tmpdir(), "ga-weather-native-"));
const folder = path.join(scratch, "project");
const read = (file: string): string => readFileSync(path.join(folder, file), "utf8");
const found = (file: string, pattern: RegExp): string[] =>
  [...read(file).matchAll(pattern)].map((match) => match[1]!).sort();
const plistKeys = (file: string): string[] => found(file, /<key>(.+?)<\/key>/g);
const usageKeys = (): string[] =>
  plistKeys(`ios/${APP}/Info.plist`).filter((key) => /UsageDescription$/.test(key));
const permissions = (): string[] =>
  found(MANIFEST, /<uses-permission(?![^>]*tools:node="remove")[^>]*name="android\.permission\.(\w+)"/g);

function generate({ tv }: { tv: boolean }): void {
  rmSync(folder, { recursive: true, force: true });
  copyProject(folder);
  symlinkSync(path.join(ROOT, "node_modules"), path.join(folder, "node_modules"));
  if (tv) adaptForTv(folder);
  runExpo(folder, PREBUILD, { tv });
}

/** Each Xcode target's SDK, and the targets that it embeds. */
function xcodeTargets(): Record<string, { sdk: unknown; embeds: string[] }> {
  const { rootObject } = XcodeProject.open(path.join(folder, `ios/${APP}.xcodeproj/project.pbxproj`));
  const targets = rootObject.props.targets.filter((target) => PBXNativeTarget.is(target));
  const described = targets.map((target) => {
    const copied = target.props.buildPhases
      .filter(({ props }) => props.isa === "PBXCopyFilesBuildPhase")
      .flatMap(({ props }) =>
        props.files.map((file) => path.parse(file.props.fileRef?.props.path ?? "").name),
      );
    const sdk = target.getDefaultConfiguration().props.buildSettings.SDKROOT ?? "iphoneos";
    return [target.props.name, { sdk, embeds: copied.sort() }];
  });
  return Object.fromEntries(described);
}

function checkPhone(): void {
  generate({ tv: false });
  // The plugin takes its targets in the file system's order, and the wrong one misplaces the complications.
  assert.deepEqual(xcodeTargets(), {
    [APP]: { sdk: "iphoneos", embeds: ["ExpoWidgetsTarget", "Watch"] },
    ExpoWidgetsTarget: { sdk: "iphoneos", embeds: [] },
    Watch: { sdk: "watchos", embeds: ["Complications"] },
    Complications: { sdk: "watchos", embeds: [] },
  });
  assert.deepEqual(plistKeys(`ios/${APP}/${APP}.entitlements`), [
    "aps-environment",
    "com.apple.developer.icloud-container-environment",
    "com.apple.developer.icloud-container-identifiers",
    "com.apple.developer.icloud-services",
    "com.apple.developer.ubiquity-container-identifiers",
    APP_GROUPS,
  ]);
  for (const file of [
    "ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements",
    ".targets/Watch/generated.entitlements",
    ".targets/Complications/generated.entitlements",
  ])
    assert.deepEqual(plistKeys(`ios/${file}`), [APP_GROUPS]);
  assert.deepEqual(usageKeys(), ["NSLocationWhenInUseUsageDescription"]);
  assert.match(read("ios/ExpoWidgetsTarget/Glance.swift"), /\.systemSmall, \.systemMedium, \.systemLarge/);

  assert.deepEqual(permissions(), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "VIBRATE",
  ]);
  assert.deepEqual(found(MANIFEST, /<receiver android:name="\.widget\.(\w+)"/g), [
    "Large",
    "Medium",
    "Small",
  ]);
  assert.match(read(MANIFEST), /screenOrientation="unspecified"/);
  assert.match(read("android/gradle.properties"), /^AsyncStorage_db_size_in_MB=64$/m);
  assert.match(read("android/app/src/main/res/values/colors.xml"), /"splashscreen_background">#000000/);
}

function checkTv(): void {
  generate({ tv: true });
  assert.deepEqual(xcodeTargets(), { [APP]: { sdk: "appletvos", embeds: [] } });
  assert.deepEqual(plistKeys(`ios/${APP}/${APP}.entitlements`), []);
  assert.deepEqual(usageKeys(), []);
  assert.deepEqual(permissions(), ["ACCESS_NETWORK_STATE", "INTERNET"]);
  assert.match(read(MANIFEST), /android\.intent\.category\.LEANBACK_LAUNCHER/);
  assert.doesNotMatch(read(MANIFEST), /APPWIDGET_UPDATE/);
}

/** The bundles catch imports that only the web accepts. */
function checkBundles(): void {
  const output = path.join(scratch, "bundles");
  const platforms = ["--platform", "ios", "--platform", "android"];
  runExpo(ROOT, ["export", ...platforms, "--no-bytecode", "--no-minify", "--output-dir", output]);
  for (const platform of ["ios", "android"])
    assert(existsSync(path.join(output, "_expo/static/js", platform)));
}

try {
  checkPhone();
  checkTv();
  if (!process.argv.includes("--no-bundles")) checkBundles();
  console.log("The native projects are as expected.");
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
