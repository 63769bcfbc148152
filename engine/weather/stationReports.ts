import type { Located, Metar, StationReport, Taf } from "@/engine/core/reports";
import { decodeMetar } from "./metar";
import { decodeTaf } from "./taf";

function locate<T extends object>(
  decoded: T,
  { stationId, lat, lon, elevationFt }: StationReport,
): Located<T> {
  return Object.assign(decoded, { stationId, lat, lon, elevationFt });
}

export function locateMetar(report: StationReport): Located<Metar> {
  return locate(decodeMetar(report.raw, Date.parse(report.reportedAt), report.feedCategory), report);
}

export function locateTaf(report: StationReport): Located<Taf> {
  return locate(decodeTaf(report.raw, Date.parse(report.reportedAt)), report);
}
