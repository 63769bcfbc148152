import { gunzipSync, gzipSync } from "node:zlib";
import * as v from "valibot";
import { tripCells, toTripWeather } from "@/engine/weather/area";
import { areaWeather } from "@/schemas/replies/area";
import { feedOf } from "@/schemas/replies/feed";
import { loadAirports } from "@/server/airports";
import { createApi } from "@/server/http/api";
import { backendOnStandIn } from "./modelsBackend";

/** Spares a test the making of the model files. */
export const NO_MODELS = { "/nomads/": "500", "/nbm/": "500" };

/** The whole API on the stand-in. `get` answers with a route's JSON. */
export function relayOn(scenario = {}, options = {}) {
  const rig = backendOnStandIn(scenario, options);
  rig.api = createApi(rig.backend);
  rig.get = async (path) => (await rig.api.request(path)).json();
  /** Far enough that the next read waits for a refresh. */
  rig.wait = (minutes) => (rig.nowMs += minutes * 60_000);
  /** Changes the text of a bulk file on its way to the reader. */
  rig.editFile = (name, edit) =>
    (rig.intercept = async (url, usual) => {
      if (!url.includes(name)) return undefined;
      const text = gunzipSync(await (await usual()).arrayBuffer()).toString();
      return new Response(gzipSync(edit(text)));
    });
  return rig;
}

export const airportsOf = (route) => route.split(" ").map((ident) => loadAirports().find(ident));

/** What the app would judge a trip on, checked against the app's own schema. */
export async function tripWeatherFrom(rig, airports) {
  const [area, ...notams] = await Promise.all([
    rig.get(`/area?cells=${tripCells(airports)}`),
    ...airports.map(({ ident }) => rig.get(`/notams?id=${ident}`)),
  ]);
  const byIdent = Object.fromEntries(airports.map(({ ident }, index) => [ident, notams[index]]));
  return toTripWeather(v.parse(feedOf(areaWeather), area), byIdent);
}
