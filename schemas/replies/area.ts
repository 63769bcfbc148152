import * as v from "valibot";
import type { AreaWeather } from "@/engine/weather/area";
import { advisoryList, tfr } from "./advisories";
import { feedOf } from "./feed";
import { guidancePack, windGrid } from "./models";
import { pirep, stationReport } from "./reports";

export const areaWeather: v.GenericSchema<unknown, AreaWeather> = v.object({
  metars: feedOf(v.array(stationReport)),
  tafs: feedOf(v.array(stationReport)),
  pireps: feedOf(v.array(pirep)),
  sigmets: feedOf(advisoryList),
  airmets: feedOf(advisoryList),
  cwas: feedOf(advisoryList),
  tfrs: feedOf(v.array(tfr)),
  winds: feedOf(windGrid),
  guidance: feedOf(guidancePack),
});
