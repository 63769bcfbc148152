import type { ReactElement } from "react";
import { View } from "react-native";
import Sunrise from "weather-icons2/svg/wi-sunrise.svg";
import Sunset from "weather-icons2/svg/wi-sunset.svg";
import { ListRow } from "@/components/ui/ListRow";
import type { Forecast } from "@/engine/core/forecast";
import { ICON_SIZES } from "@/theme/sizes";
import { usePalette } from "@/theme/usePalette";
import { clockText } from "@/utils/localTime";
import { capitalized } from "@/utils/weather/reportText";

const DRAWINGS = { sunrise: Sunrise, sunset: Sunset };

export function SunEventRow({
  kind,
  time,
  timeZone,
}: Forecast["sunEvents"][number] & { timeZone: string }): ReactElement {
  const Drawing = DRAWINGS[kind];
  const icon = (
    <View aria-hidden>
      <Drawing width={ICON_SIZES.row} height={ICON_SIZES.row} fill={usePalette().ink} />
    </View>
  );
  return <ListRow lead={clockText(Date.parse(time), timeZone)} icon={icon} title={capitalized(kind)} />;
}
