import type { IconName } from "@/components/ui/Icon";
import type { Tile } from "@/engine/records/tiles";

export const TOOL_GROUPS = [
  "Before the Flight",
  "Airport",
  "Hazards",
  "Weather",
  "Calculators",
  "Flying",
] as const;

export interface Tool {
  title: string;
  /** What it is for, in a few words. */
  hint: string;
  icon: IconName;
  group: (typeof TOOL_GROUPS)[number];
  /** `[airport]`, `[route]` and `[aircraft]` stand for the one last used. */
  path: string;
  /** It shows the weather of a place, so its tile asks for one until there is one. */
  needsPlace?: boolean;
}

type Row = [title: string, hint: string, icon: IconName, path: string];

function group<Id extends string>(
  name: Tool["group"],
  rows: Record<Id, Row>,
  needsPlace = false,
): Record<Id, Tool> {
  const tools = Object.entries<Row>(rows).map(([id, [title, hint, icon, path]]) => [
    id,
    { title, hint, icon, path, group: name, needsPlace },
  ]);
  return Object.fromEntries(tools) as Record<Id, Tool>;
}

/** Every tool, for the board and the Tools tab. Saved layouts hold the ids, so they never change. */
export const TOOLS = {
  ...group("Before the Flight", {
    "go-no-go": ["Go/No-Go", "The weather against your minimums", "flight-takeoff", "/preflight/go-no-go"],
    advisor: ["Cross-Country Advisor", "One verdict for a day of flying", "route", "/routes"],
    imsafe: ["IMSAFE", "Are you fit to fly?", "health-and-safety", "/preflight/imsafe"],
    minimums: ["Personal Minimums", "The limits that you fly by", "rule", "/preflight/minimums"],
    observation: [
      "Own Observation",
      "Weather where no station reports",
      "visibility",
      "/preflight/observation",
    ],
    briefing: ["Briefing", "For your latest route", "article", "/routes/[route]/briefing"],
    "nav-log": ["Nav Log", "Headings, times and fuel by leg", "list-alt", "/routes/[route]/nav-log"],
    alternates: ["Alternates", "Airports within the fuel left", "alt-route", "/routes/[route]/alternates"],
    aircraft: ["Aircraft", "Your profiles", "airplanemode-active", "/aircraft"],
    balance: ["Weight and Balance", "A load against the envelope", "balance", "/aircraft/[aircraft]/balance"],
  }),
  ...group(
    "Airport",
    {
      station: ["Station", "METAR, TAF and D-ATIS", "sensors", "/station/[airport]"],
      diagram: ["Airport Diagram", "The wind on each runway", "explore", "/station/[airport]/diagram"],
      notams: ["NOTAMs", "Closures first", "announcement", "/hazards/notams"],
      nearby: ["Nearby Stations", "The weather around you", "near-me", "/weather/nearby"],
    },
    true,
  ),
  ...group(
    "Hazards",
    {
      advisories: ["AIRMETs, SIGMETs", "Those within 100 NM first", "warning-amber", "/hazards/advisories"],
      pireps: ["PIREPs", "Pilot reports, nearest first", "record-voice-over", "/hazards/pireps"],
      winds: ["Winds Aloft", "By pressure level", "air", "/hazards/winds"],
      icing: ["Icing", "With the freezing level", "ac-unit", "/hazards/icing"],
      turbulence: ["Turbulence", "Reports and forecasts", "waves", "/hazards/turbulence"],
    },
    true,
  ),
  ...group("Hazards", {
    graphical: ["Graphical Forecast", "By region and hour", "map", "/hazards/graphical"],
    "submit-pirep": ["Submit PIREP", "Tell others what you found", "campaign", "/hazards/submit"],
  }),
  ...group(
    "Weather",
    {
      forecast: ["Forecast", "48 hours and 10 days", "date-range", "/weather/forecast"],
      radar: ["Radar", "Storms and their motion", "radar", "/weather/radar"],
      warnings: ["Warnings", "And watches, for your places", "crisis-alert", "/weather/warnings"],
    },
    true,
  ),
  ...group(
    "Calculators",
    {
      crosswind: ["Crosswind", "Filled from the METAR", "call-split", "/calculators/crosswind"],
      "density-altitude": [
        "Density Altitude",
        "Filled from the METAR",
        "thermostat",
        "/calculators/density-altitude",
      ],
    },
    true,
  ),
  ...group("Calculators", {
    e6b: ["Flight Computer", "Time, fuel, wind and airspeed", "calculate", "/calculators/e6b"],
    holding: ["Holding Entry", "Direct, parallel or teardrop", "loop", "/calculators/holding"],
    fuel: ["Fuel Planner", "Trip, taxi and reserve", "local-gas-station", "/calculators/fuel"],
    told: ["Takeoff and Landing", "From your handbook's figures", "flight-land", "/calculators/told"],
  }),
  ...group("Flying", {
    dashboard: ["In Flight", "Clock, timer and next leg", "timer", "/flight/dashboard"],
    logbook: ["Logbook", "Flights and totals", "menu-book", "/logbook"],
  }),
};

export type ToolId = keyof typeof TOOLS;

export function isToolId(id: string): id is ToolId {
  return Object.keys(TOOLS).includes(id);
}

export const DEFAULT_TILES: (Tile & { toolId: ToolId })[] = [
  { toolId: "go-no-go", size: "2x2" },
  { toolId: "advisor", size: "2x1" },
  { toolId: "station", size: "1x1" },
  { toolId: "forecast", size: "1x1" },
  { toolId: "advisories", size: "1x1" },
  { toolId: "warnings", size: "1x1" },
  { toolId: "diagram", size: "1x1" },
  { toolId: "density-altitude", size: "1x1" },
  { toolId: "radar", size: "1x1" },
  { toolId: "notams", size: "1x1" },
  { toolId: "pireps", size: "1x1" },
  { toolId: "e6b", size: "1x1" },
  { toolId: "dashboard", size: "1x1" },
  { toolId: "logbook", size: "1x1" },
  { toolId: "imsafe", size: "1x1" },
  { toolId: "balance", size: "1x1" },
];
