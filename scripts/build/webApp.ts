import { execSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join, relative } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { buildServiceWorker } from "@/scripts/buildServiceWorker";

const ROOT = join(__dirname, "../..");
const WEB_DIR = join(ROOT, "dist/web");
const STAMP = join(ROOT, "dist/web-built-from");
const SOURCE_FOLDERS =
  "app assets components engine hooks plugins public schemas services stores theme utils widgets";
const SOURCE_FILES =
  "app.json babel.config.js metro.config.js package-lock.json scripts/build/webApp.ts scripts/buildServiceWorker.ts tsconfig.json";
const COMPRESSIBLE = /\.(js|css|html|json|pack|svg|ttf|webmanifest)$/;
/** The last steps up to 11 take many times as long for a few percent. */
const BROTLI_QUALITY = 9;

function filesUnder(path: string): string[] {
  if (!existsSync(path)) return [];
  return statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesUnder(join(path, name)))
    : [path];
}

function sourceFingerprint(): string {
  const hash = createHash("sha256");
  const sources = `${SOURCE_FOLDERS} ${SOURCE_FILES}`
    .split(" ")
    .flatMap((name) => filesUnder(join(ROOT, name)));
  for (const path of sources.filter((source) => !/\.test\.tsx?$/.test(source))) {
    hash.update(relative(ROOT, path)).update(readFileSync(path));
  }
  const builtIn = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
  return hash.update(builtIn.sort().join()).digest("hex");
}

async function precompress(path: string): Promise<void> {
  const plain = readFileSync(path);
  const params = { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY };
  writeFileSync(`${path}.br`, await promisify(brotliCompress)(plain, { params }));
  writeFileSync(`${path}.gz`, await promisify(gzip)(plain, { level: 9 }));
}

export async function precompressAll(webDir: string): Promise<void> {
  await Promise.all(
    filesUnder(webDir)
      .filter((path) => COMPRESSIBLE.test(path))
      .map(precompress),
  );
}

/** Exports the web app, unless it was built from these same sources, and answers with its folder. */
export async function buildWebApp(): Promise<string> {
  const fingerprint = sourceFingerprint();
  const isBuilt = existsSync(STAMP) && existsSync(join(WEB_DIR, "index.html"));
  if (isBuilt && readFileSync(STAMP, "utf8") === fingerprint) return WEB_DIR;

  console.error("Building the web app…");
  rmSync(STAMP, { force: true });
  execSync("npx expo export --platform web --output-dir dist/web", {
    cwd: ROOT,
    stdio: ["ignore", 2, 2],
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  await buildServiceWorker(WEB_DIR);
  await precompressAll(WEB_DIR);
  writeFileSync(STAMP, fingerprint);
  return WEB_DIR;
}
