import { Hono } from "hono";
import { createApi } from "@/server/http/api";
import { listen } from "@/server/http/listen";
import { standInBackend } from "@/server/standin/standIn";

const { scenario, settings } = JSON.parse(process.argv[2]);
const backend = standInBackend({ scenario, nowMs: Date.now }, { settings, sample: undefined });

void listen(new Hono().route("/api", createApi(backend))).then(({ origin }) => process.send(origin));
process.on("disconnect", () => process.exit());
