import { readRouteFile } from "@/engine/navigation/routes/readRouteFile";
import { writeFlightPlan, writeGpx } from "@/engine/navigation/routes/writeRouteFile";

/** Reached only through `import()`, and by one path, so that the XML library stays out of the first screen. */
export const routeFiles = {
  read: readRouteFile,
  formats: {
    fpl: { write: writeFlightPlan, mimeType: "application/xml" },
    gpx: { write: writeGpx, mimeType: "application/gpx+xml" },
  },
};
