import { join } from "node:path";
import { runCommand } from "@/server/command";

// This file is bundled to dist/ga-weather.js, beside the exported app.
runCommand(process.argv.slice(2), async () => join(__dirname, "web"));
