import { runCommand } from "@/server/command";
import { buildWebApp } from "./build/webApp";

runCommand(["--doctor", ...process.argv.slice(2)], buildWebApp);
