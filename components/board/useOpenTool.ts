import { router } from "expo-router";
import { useChosenAircraft } from "@/components/calculators/AircraftChoice";
import { pickNewFavorite } from "@/hooks/places/pickPlace";
import { useFocusAirport, useFocusPlace } from "@/hooks/places/useFocusPlace";
import { useRoutes } from "@/hooks/trips/useRoutes";
import { TOOLS, type ToolId } from "./tools";

export const ADD_A_PLACE = "Add an airport or place";

/** A tool that works on one route or aircraft opens their list while there is none. */
export function useOpenTool(): (toolId: ToolId) => void {
  const place = useFocusPlace();
  const ident = useFocusAirport()?.ident ?? place?.icao;
  const routeId = useRoutes()[0]?.id;
  const aircraftId = useChosenAircraft()?.id;

  async function open(toolId: ToolId): Promise<void> {
    const { path } = TOOLS[toolId];
    const [list = path, subject, page] = path.split(/\/\[(\w+)\]/);
    if (!subject) return router.push(path);
    const id =
      subject === "airport"
        ? (ident ?? (await pickNewFavorite(true))?.icao)
        : subject === "route"
          ? routeId
          : aircraftId;
    if (id) router.push(`${list}/${encodeURIComponent(id)}${page}`);
    else if (subject !== "airport") router.push(list);
  }
  return (toolId) => void open(toolId);
}
