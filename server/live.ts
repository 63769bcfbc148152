import type { Hono } from "hono";
import { createBackend, type Backend, type Settings } from "./backend";
import { createApi } from "./http/api";
import { limitSettings } from "./http/limits";
import { listen, type Listening } from "./http/listen";
import { createSite } from "./http/site";
import { standInBackend } from "./standin/standIn";

interface LiveOptions {
  settings: Settings;
  port?: number;
  hostname?: string;
  webDir?: string;
}

/** The live feeds at /api, and at /sample/api a backend of its own for users who ask for sample weather. */
export async function startLive({ settings, port, hostname, webDir }: LiveOptions): Promise<Listening> {
  const backends: Backend[] = [createBackend({ settings })];
  let sample: Hono | undefined;

  function startSample(): Hono {
    const stage = { scenario: {}, nowMs: Date.now };
    const backend = standInBackend(stage, {
      sample: { clockOffsetMs: 0 },
      settings: limitSettings(settings),
    });
    backends.push(backend);
    return createApi(backend);
  }

  const parts = { api: createApi(backends[0]!), sampleApi: () => (sample ??= startSample()), webDir };
  const site = await listen(createSite(parts), port, hostname);
  return { origin: site.origin, close: () => [site, ...backends].forEach((part) => part.close()) };
}
