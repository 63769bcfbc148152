import type { Tfr } from "@/engine/core/advisories";
import type { Atis, NavPoint } from "@/engine/core/aviation";
import { mapFeed, type Feed } from "@/engine/core/feed";
import type { Notam, Pirep, StationReport } from "@/engine/core/reports";
import { DAY_MS, MINUTE_MS } from "@/engine/core/time";
import type { Backend } from "@/server/backend";
import { keyedFeed, sharedFeed, type SharedFeed } from "@/server/cache/sharedFeed";
import { loadAlaskaAirmets, loadCwas, loadSigmets } from "./advisories/bulletins";
import { loadGairmets } from "./advisories/gairmets";
import type { HeldAdvisories } from "./advisories/heldAdvisories";
import { loadChart, type HeldChart } from "./charts";
import { loadDatis } from "./datis";
import { loadNavPoints } from "./navPoints";
import { notamLoader } from "./notams";
import { loadMetars } from "./reports/metars";
import { loadPireps } from "./reports/pireps";
import type { StationIndex } from "./reports/stations";
import { loadTafs, type TafIssue } from "./reports/tafs";
import { loadTfrs, type HeldTfrs } from "./tfrs/tfrs";

export interface AviationFeeds {
  metars: SharedFeed<StationIndex<StationReport>>;
  tafs: SharedFeed<StationIndex<TafIssue>>;
  pireps: SharedFeed<Pirep[]>;
  sigmets: SharedFeed<HeldAdvisories>;
  airmets: SharedFeed<HeldAdvisories>;
  cwas: SharedFeed<HeldAdvisories>;
  tfrs: SharedFeed<Tfr[]>;
  notams(ident: string): Promise<Feed<Notam[]>>;
  datis(icao: string): Promise<Feed<Atis[]>>;
  /** By ids joined with commas. */
  navPoints(idents: string): Promise<Feed<NavPoint[]>>;
  /** By `chartFile`. */
  charts(file: string): Promise<Feed<HeldChart>>;
}

export function createAviationFeeds(backend: Backend): AviationFeeds {
  function shared<T>(
    name: string,
    refreshMin: number,
    load: (backend: Backend, lastGood: T | null) => Promise<T>,
  ): SharedFeed<T> {
    return sharedFeed<T>(backend, {
      name,
      refreshMs: refreshMin * MINUTE_MS,
      load: (lastGood) => load(backend, lastGood),
    });
  }

  const gairmets = shared("G-AIRMETs", 2, loadGairmets);
  const alaskaAirmets = shared("Alaska AIRMETs", 2, loadAlaskaAirmets);
  const tfrs = shared<HeldTfrs>("TFRs", 3, loadTfrs);

  return {
    metars: shared("METARs", 1, loadMetars),
    tafs: shared("TAFs", 3, loadTafs),
    pireps: shared("PIREPs", 2, loadPireps),
    sigmets: shared("SIGMETs", 1, loadSigmets),
    cwas: shared("CWAs", 2, loadCwas),
    // Nowhere outside the lower 48 is judged clear of AIRMETs, so Alaska's can add hazards but fail nothing.
    airmets: async () => {
      const [lower48, alaska] = await Promise.all([gairmets(), alaskaAirmets()]);
      return mapFeed(lower48, (held) => ({
        ...held,
        advisories: [...held.advisories, ...(alaska.data?.advisories ?? [])],
      }));
    },
    tfrs: async () => mapFeed(await tfrs(), (held) => held.tfrs),
    notams: keyedFeed(backend, {
      name: "NOTAMs",
      refreshMs: 5 * MINUTE_MS,
      maxKeys: 500,
      load: notamLoader(backend),
    }),
    datis: keyedFeed(backend, {
      name: "D-ATIS",
      refreshMs: MINUTE_MS,
      maxKeys: 300,
      load: (icao) => loadDatis(backend, icao),
    }),
    navPoints: keyedFeed(backend, {
      name: "Navaids and fixes",
      refreshMs: DAY_MS,
      maxKeys: 2_000,
      load: (idents) => loadNavPoints(backend, idents.split(",")),
    }),
    charts: keyedFeed(backend, {
      name: "Graphical forecasts",
      refreshMs: 15 * MINUTE_MS,
      maxKeys: 40,
      load: (file) => loadChart(backend, file),
    }),
  };
}
