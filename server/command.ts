import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { parseArgs } from "node:util";
import { createBackend } from "./backend";
import { startDemo } from "./demo";
import { runDoctor } from "./doctor";
import { limitSettings, wholeNumberSetting } from "./http/limits";
import { startLive } from "./live";
import { scenarioStartMs } from "./standin/scenario";
import { standInBackend } from "./standin/standIn";

const DEFAULT_PORT = 8080;
const USAGE = `Usage: ga-weather [--demo] [--recording DIR] [--doctor]

Serves the web app and its backend on PORT (${DEFAULT_PORT}), with live weather.

  --demo           Use invented sample weather
  --recording DIR  Use a recorded hour, with the clock set to it
  --doctor         Ask each feed once, report which work, and exit`;

const OPTIONS = {
  demo: { type: "boolean" },
  recording: { type: "string" },
  doctor: { type: "boolean" },
  help: { type: "boolean", short: "h" },
} as const;

function recordingFolder(typed: string): string {
  // npm runs scripts in the package's folder, not in the one where the path was typed.
  const folder = resolve(process.env.INIT_CWD ?? ".", typed);
  if (!existsSync(join(folder, "metars.cache.xml.gz"))) {
    throw new Error(`${folder} is not a recorded hour: it has no metars.cache.xml.gz.`);
  }
  return folder;
}

async function run(args: string[], webDirOf: () => Promise<string>): Promise<void> {
  const { demo, recording, doctor, help } = parseArgs({ args, options: OPTIONS }).values;
  if (help) return console.log(USAGE);
  const settings = process.env;
  const scenario = recording !== undefined ? { recordingDir: recordingFolder(recording) } : demo ? {} : null;
  const startMs = scenario && scenarioStartMs(scenario);

  if (doctor) {
    // With the real alert areas in reach, this backend would send their warnings too.
    const unusedFolder = join(tmpdir(), randomUUID());
    const isWell = await runDoctor((log) =>
      scenario
        ? standInBackend({ scenario, nowMs: () => startMs ?? Date.now() }, { log })
        : createBackend({ settings: { ...settings, DATA_DIR: unusedFolder }, log }),
    );
    process.exit(isWell ? 0 : 1);
  }

  const port = wholeNumberSetting(settings, "PORT", DEFAULT_PORT);
  const address = { port, hostname: settings.HOST || "0.0.0.0", webDir: await webDirOf() };
  const site = await (scenario
    ? startDemo({ ...address, scenario, settings: limitSettings(settings) })
    : startLive({ ...address, settings }));
  const weather = scenario ? `${recording ? "recorded" : "sample"} weather, not for flight` : "live weather";
  console.log(`GA Weather is at ${site.origin.replace("127.0.0.1", "localhost")} with ${weather}.`);
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, () => {
      site.close();
      process.exit();
    });
  }
}

/** `webDirOf` may build the web app, so it is called only once the arguments are known to be good. */
export function runCommand(args: string[], webDirOf: () => Promise<string>): void {
  run(args, webDirOf).catch(({ code, message }: NodeJS.ErrnoException) => {
    if (code === "EADDRINUSE") console.error("That port is in use. Set PORT to another.");
    else console.error(code?.startsWith("ERR_PARSE_ARGS") ? `${message}\n\n${USAGE}` : message);
    process.exit(1);
  });
}
