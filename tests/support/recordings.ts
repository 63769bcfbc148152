import { readFileSync } from "node:fs";
import { join } from "node:path";

/** Runs only when RECORDINGS_DIR names the folder of real replies. */
export const describeRecordings = process.env.RECORDINGS_DIR ? describe : describe.skip;

export const recordingPath = (path = "") => join(process.env.RECORDINGS_DIR, path);

export const recorded = (path) => readFileSync(recordingPath(path));
