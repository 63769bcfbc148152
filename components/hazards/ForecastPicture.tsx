import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Message } from "@/components/ui/Message";
import { TextAction } from "@/components/ui/TextAction";
import type { ChartPicture } from "@/hooks/weather/useGraphicalForecast";
import { usePalette, usePaletteName } from "@/theme/usePalette";

/** The charts are mostly white, which would light up a dark cockpit. */
const NIGHT_OPACITY = 0.55;

/** Give it its address as a key, so that one chart's failure is not taken for the next one's. */
export function ForecastPicture({
  picture,
  summary,
}: {
  picture: ChartPicture;
  summary: string;
}): ReactElement {
  const { ink, background } = usePalette();
  const night = usePaletteName() === "night";
  const [enlarged, setEnlarged] = useState(false);
  const [failed, setFailed] = useState(false);
  const { url, widthPx, heightPx } = picture;
  if (failed) {
    return (
      <>
        <Message tone="caution" text="The picture could not be loaded." />
        <TextAction size="row" title="Try Again" onPress={() => setFailed(false)} />
      </>
    );
  }
  const chart = (
    <View
      style={[
        styles.chart,
        { width: enlarged ? widthPx : "100%", aspectRatio: widthPx / heightPx, backgroundColor: background },
      ]}
    >
      <Image
        accessible
        accessibilityLabel={summary}
        source={url}
        contentFit="contain"
        onError={() => setFailed(true)}
        style={[StyleSheet.absoluteFill, night && styles.dimmed]}
      />
      {night ? <View style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: ink }]} /> : null}
    </View>
  );
  return (
    <>
      {enlarged ? (
        <ScrollView horizontal tabIndex={0}>
          {chart}
        </ScrollView>
      ) : (
        chart
      )}
      <TextAction
        size="row"
        title={enlarged ? "Fit to Screen" : "Enlarge"}
        onPress={() => setEnlarged(!enlarged)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chart: { isolation: "isolate" },
  dimmed: { opacity: NIGHT_OPACITY },
  tint: { mixBlendMode: "multiply" },
});
