import * as v from "valibot";
import { finite } from "@/schemas/common";

export const logEntryRecord = v.object({
  date: v.pipe(v.string(), v.isoDate()),
  aircraftId: v.string(),
  from: v.string(),
  to: v.string(),
  totalHr: finite,
  picHr: finite,
  nightHr: finite,
  ifrHr: finite,
  landingsDay: finite,
  landingsNight: finite,
  remarks: v.string(),
});
