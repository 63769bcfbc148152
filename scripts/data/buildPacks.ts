import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const PACKS_DIR = join(__dirname, "../../assets/data");
const STAMP = join(PACKS_DIR, "built-from");

/** What a `*.pack.ts` file in this folder exports: JSON values by file name. */
export type PackBuilder = () => Promise<Record<string, unknown>>;

/** Writes assets/data from the pinned data packages, unless it was built from these same scripts. */
export async function buildPacks(): Promise<void> {
  const sources = readdirSync(__dirname).filter((name) => !name.includes(".test."));
  const hash = createHash("sha256");
  for (const name of sources) hash.update(readFileSync(join(__dirname, name)));
  const fingerprint = hash.digest("hex");
  if (existsSync(STAMP) && readFileSync(STAMP, "utf8") === fingerprint) return;

  console.error("Building the data packs…");
  mkdirSync(PACKS_DIR, { recursive: true });
  for (const name of sources.filter((source) => source.endsWith(".pack.ts"))) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { build } = require(join(__dirname, name)) as { build: PackBuilder };
    for (const [file, value] of Object.entries(await build()))
      writeFileSync(join(PACKS_DIR, file), JSON.stringify(value));
  }
  writeFileSync(STAMP, fingerprint);
}
