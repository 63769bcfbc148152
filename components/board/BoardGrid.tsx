import type { ComponentType, ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { pickNewFavorite } from "@/hooks/places/pickPlace";
import { useFocusPlace } from "@/hooks/places/useFocusPlace";
import { useIsSettled } from "@/hooks/shell/useLaunch";
import { TileFace, type TileProps } from "./TileFace";
import { DashboardTile, LogbookTile } from "./tiles/FlyingTiles";
import { AdvisoriesTile, PirepsTile, WarningsTile } from "./tiles/HazardTiles";
import {
  atFocusAirport,
  CrosswindTile,
  DensityAltitudeTile,
  NotamsTile,
  RunwayTile,
  StationTile,
} from "./tiles/AirportTiles";
import { NearbyTile, WindsAloftTile } from "./tiles/AreaTiles";
import { ForecastTile } from "./tiles/ForecastTile";
import { AdvisorTile, GoNoGoTile, ImsafeTile } from "./tiles/TripTiles";
import { TOOLS, type ToolId } from "./tools";
import { tileFrame, useGrid } from "./useBoard";
import { ADD_A_PLACE, useOpenTool } from "./useOpenTool";

const LIVE_TILES: Partial<Record<ToolId, ComponentType<TileProps>>> = {
  "go-no-go": GoNoGoTile,
  advisor: AdvisorTile,
  imsafe: ImsafeTile,
  station: atFocusAirport(StationTile),
  diagram: atFocusAirport(RunwayTile),
  crosswind: atFocusAirport(CrosswindTile),
  notams: atFocusAirport(NotamsTile),
  "density-altitude": atFocusAirport(DensityAltitudeTile),
  forecast: ForecastTile,
  winds: WindsAloftTile,
  nearby: NearbyTile,
  warnings: WarningsTile,
  advisories: AdvisoriesTile,
  pireps: PirepsTile,
  dashboard: DashboardTile,
  logbook: LogbookTile,
};

export function BoardGrid({ onEdit }: { onEdit(): void }): ReactElement {
  const grid = useGrid();
  const place = useFocusPlace();
  const openTool = useOpenTool();
  const { height } = useWindowDimensions();
  const tiles = useIsSettled() ? grid.tiles : grid.tiles.filter(({ row }) => row * grid.rowStep < height);
  return (
    <View style={{ height: grid.height }}>
      {tiles.map((placed) => {
        const { toolId, size } = placed;
        const tile = {
          tool: TOOLS[toolId],
          size,
          frame: tileFrame(placed, grid),
          onPress: () => openTool(toolId),
          onLongPress: onEdit,
        };
        if (tile.tool.needsPlace && !place) {
          return (
            <TileFace
              key={toolId}
              tile={{ ...tile, onPress: () => void pickNewFavorite() }}
              lines={[ADD_A_PLACE]}
            />
          );
        }
        const Live = LIVE_TILES[toolId];
        return Live ? <Live key={toolId} {...tile} /> : <TileFace key={toolId} tile={tile} />;
      })}
    </View>
  );
}
