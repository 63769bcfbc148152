import { HStack, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";
import type { Frame, Panel } from "./snapshot";

/** The directive turns it into text that the widget runs alone, so it can use nothing from outside itself. */
export function AppleWidget(shown: Frame, { widgetFamily }: WidgetEnvironment): ReactElement {
  "widget";
  const large = widgetFamily === "systemLarge";
  const ink = shown.ink ?? "#FFFFFF";
  const line = (text: string, size: number, color = ink, lines = 1): ReactElement => (
    <Text modifiers={[font({ size }), foregroundStyle(color), lineLimit(lines), minimumScaleFactor(0.5)]}>
      {text}
    </Text>
  );
  const column = (panel: Panel): ReactElement => (
    <VStack alignment="leading" spacing={2} modifiers={[frame({ maxWidth: 1000, alignment: "leading" })]}>
      {line(panel.title, 14)}
      {line(panel.word, large ? 56 : 40, panel.color)}
      {line(panel.detail, large ? 17 : 14, ink, 2)}
      {large && panel.more ? line(panel.more, 14, ink, 2) : null}
      {line(panel.time, 13)}
    </VStack>
  );
  const background = containerBackground(shown.background ?? "#000000", "widget");

  // The widget gallery draws it with no frame at all.
  if (!shown.station) return <VStack modifiers={[background]}>{line("GA Weather", 17)}</VStack>;
  return (
    <VStack alignment="leading" spacing={4} modifiers={[background, widgetURL(shown.station.url)]}>
      <HStack alignment="top" spacing={12}>
        {column(shown.station)}
        {widgetFamily === "systemMedium" ? column(shown.trip) : null}
      </HStack>
      {large ? <Spacer /> : null}
      {large ? column(shown.trip) : null}
      {shown.sampleLabel ? line(shown.sampleLabel, 11) : null}
    </VStack>
  );
}
