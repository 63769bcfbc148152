import type { ReactElement } from "react";
import { FlexWidget, TextWidget, type HexColor } from "react-native-android-widget";
import { spoken } from "@/utils/speech";
import type { Frame, Panel } from "./snapshot";

/** As named in app.json. */
export const ANDROID_WIDGETS = ["Small", "Medium", "Large"];
const FONT_FILE = "PublicSans_400Regular";

function line(text: string, fontSize: number, color: string, maxLines = 1): ReactElement | null {
  if (!text) return null;
  const style = { fontSize, color: color as HexColor, fontFamily: FONT_FILE };
  // Larger text would push the time and the sample label out of the widget.
  return <TextWidget text={text} maxLines={maxLines} truncate="END" allowFontScaling={false} style={style} />;
}

function column(panel: Panel, ink: string, large: boolean): ReactElement {
  const wordSize = (large ? 52 : 36) * (panel.word.length > 7 ? 0.55 : 1);
  return (
    <FlexWidget
      style={{ flex: 1, ...(large ? { height: 0 } : { width: 0 }), marginRight: 6 }}
      clickAction="OPEN_URI"
      clickActionData={{ uri: panel.url }}
      accessibilityLabel={spoken([panel.title, panel.word, panel.detail, panel.time].join(", "))}
    >
      {line(panel.title, 13, ink)}
      {line(panel.word, wordSize, panel.color)}
      {line(panel.detail, large ? 16 : 13, ink, 2)}
      {large ? line(panel.more, 13, ink, 2) : null}
      {line(panel.time, 12, ink)}
    </FlexWidget>
  );
}

export function androidWidget(name: string, shown: Frame): ReactElement {
  const { station, trip, sampleLabel, ink, background } = shown;
  const large = name === "Large";
  const fill = { width: "match_parent", height: "match_parent" } as const;
  return (
    <FlexWidget
      accessibilityLabel={shown.spoken}
      style={{ ...fill, padding: 12, backgroundColor: background as HexColor }}
    >
      {line(sampleLabel, 11, ink)}
      <FlexWidget style={{ ...fill, flexDirection: large ? "column" : "row" }}>
        {column(station, ink, large)}
        {name === "Small" ? null : column(trip, ink, large)}
      </FlexWidget>
    </FlexWidget>
  );
}
