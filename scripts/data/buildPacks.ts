import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";

const ROOT = join(__dirname, "../..");
const PACKS_DIR = join(ROOT, "assets/data");
const STAMP = join(PACKS_DIR, "built-from");

/** What a `*.pack.ts` file in this folder exports: JSON values by file name. */
export type PackBuilder = () => Promise<Record<string, unknown>>;

/** Adds a script to `found`, with the engine modules that it reaches: they define the packs' formats. */
function gatherSources(file: string, found: Map<string, string>): void {
  if (found.has(file)) return;
  const text = readFileSync(file, "utf8");
  found.set(file, text);
  for (const [, start, name] of text.matchAll(/^(?!import type)[^\n]* from "([@.])\/(.+)";$/gm))
    gatherSources(join(start === "@" ? ROOT : dirname(file), `${name}.ts`), found);
}

/** Writes assets/data from the pinned data packages, unless it was built from this same code. */
export async function buildPacks(): Promise<void> {
  const builders = readdirSync(__dirname).filter((name) => name.endsWith(".pack.ts"));
  const sources = new Map<string, string>();
  for (const name of builders) gatherSources(join(__dirname, name), sources);
  const fingerprint = createHash("sha256")
    .update([...sources.values()].join())
    .digest("hex");
  if (existsSync(STAMP) && readFileSync(STAMP, "utf8") === fingerprint) return;

  console.error("Building the data packs…");
  mkdirSync(PACKS_DIR, { recursive: true });
  for (const name of builders) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { build } = require(join(__dirname, name)) as { build: PackBuilder };
    for (const [file, value] of Object.entries(await build()))
      writeFileSync(join(PACKS_DIR, file), JSON.stringify(value));
  }
  writeFileSync(STAMP, fingerprint);
}
