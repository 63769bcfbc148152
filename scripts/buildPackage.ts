import { join } from "node:path";
import { buildSync } from "esbuild";
import { dependencies } from "@/package.json";
import { buildWebApp } from "./build/webApp";

// Only `dependencies` are installed with the packed command. Whatever else it imports goes into the bundle.
buildSync({
  entryPoints: [join(__dirname, "build/packedCommand.ts")],
  outfile: join(__dirname, "../dist/ga-weather.js"),
  bundle: true,
  platform: "node",
  target: "node20",
  external: Object.keys(dependencies),
  banner: { js: "#!/usr/bin/env node" },
  logLevel: "warning",
});
void buildWebApp();
