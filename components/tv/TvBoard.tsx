import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Press } from "@/components/ui/Press";
import { Type } from "@/components/ui/Type";
import type { Favorite } from "@/engine/core/records";
import { DASH } from "@/engine/core/wording";
import { useAirport } from "@/hooks/places/useAirports";
import { useFavorites } from "@/hooks/places/useFavorites";
import { useNow } from "@/hooks/useNow";
import { useChosenUnits } from "@/hooks/shell/useSettings";
import { useStationObservation } from "@/hooks/weather/useStation";
import { RULE_WIDTH, SPACE } from "@/theme/sizes";
import { usePalette } from "@/theme/usePalette";
import { feedProblemText } from "@/utils/feedText";
import { metarLabel, observedText, windText } from "@/utils/weather/reportText";

function FavoriteTile({ favorite, onPress }: { favorite: Favorite; onPress(): void }): ReactElement {
  const { metar, metarFeed } = useStationObservation(useAirport(favorite.icao));
  const nowMs = useNow();
  const { reportWind } = useChosenUnits();
  const { ink } = usePalette();
  const title = favorite.icao ?? favorite.name;
  const { word, tone } = metar
    ? metarLabel(metar, nowMs)
    : { word: favorite.icao ? DASH : "Forecast", tone: "ink" as const };
  const absence = metarFeed.data ? "No report" : feedProblemText(metarFeed, "the METAR");
  const lines = metar
    ? [windText(metar, reportWind), observedText(metar, nowMs)]
    : favorite.icao
      ? [absence]
      : [];
  return (
    <Press
      label={[title, word, ...lines].join(", ")}
      onPress={onPress}
      style={[styles.tile, { borderColor: ink }]}
    >
      <Type>{title}</Type>
      <Type size="figure" tone={tone}>
        {word}
      </Type>
      {lines.map((line) => (
        <Type key={line}>{line}</Type>
      ))}
    </Press>
  );
}

/** One tile for each Favorite. */
export function TvBoard({ onOpen }: { onOpen(favorite: Favorite): void }): ReactElement {
  return (
    <View style={styles.tiles}>
      {useFavorites().map((favorite) => (
        <FavoriteTile key={favorite.id} favorite={favorite} onPress={() => onOpen(favorite)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.medium },
  tile: {
    flexGrow: 1,
    flexBasis: 210,
    maxWidth: 290,
    justifyContent: "flex-start",
    borderWidth: RULE_WIDTH,
    padding: SPACE.medium,
  },
});
