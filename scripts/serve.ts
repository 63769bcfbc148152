import { runCommand } from "@/server/command";
import { buildWebApp } from "./build/webApp";

runCommand(process.argv.slice(2), buildWebApp);
