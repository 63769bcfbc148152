import { once } from "node:events";
import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { createInterface } from "node:readline";
import { parseArgs } from "node:util";
import { createReplay } from "./replay/answer";

async function main(): Promise<void> {
  const { recording } = parseArgs({ options: { recording: { type: "string" } } }).values;
  const recordingDir = recording && resolve(process.env.INIT_CWD ?? "", recording);
  if (recordingDir && !existsSync(recordingDir)) throw new Error(`There is no recording at ${recordingDir}.`);
  const answer = createReplay(recordingDir);
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    if (line.trim() === "") continue;
    if (!process.stdout.write(`${JSON.stringify(await answer(line))}\n`)) await once(process.stdout, "drain");
  }
}

main().catch((error: Error) => {
  console.error(`${error.message}\nUsage: npm run -s replay -- [--recording DIR] < requests.jsonl`);
  process.exitCode = 1;
});
