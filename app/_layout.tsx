import { PublicSans_400Regular } from "@expo-google-fonts/public-sans/400Regular";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { lazy, Suspense, useEffect, type ReactElement } from "react";
import { Notices } from "@/components/ui/Notices";
import { SystemBars } from "@/components/ui/SystemBars";
import { useLaunch } from "@/hooks/useLaunch";
import { useAppearance } from "@/hooks/useSettings";
import { PALETTES } from "@/theme/palettes";
import { FONT_FAMILY } from "@/theme/sizes";
import { PaletteChoice } from "@/theme/usePalette";

const BackgroundWork = lazy(async () => ({
  default: (await import("@/components/common/BackgroundWork")).BackgroundWork,
}));

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const [fontLoaded, fontError] = useFonts({ [FONT_FAMILY]: PublicSans_400Regular });
  const ready = useLaunch() && (fontLoaded || fontError !== null);
  const { nightMode, inverted } = useAppearance();
  const paletteName = nightMode ? "night" : inverted ? "light" : "dark";

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <PaletteChoice value={paletteName}>
      <SystemBars />
      <Stack
        screenOptions={{
          headerShown: false,
          animation: "none",
          contentStyle: { backgroundColor: PALETTES[paletteName].background },
        }}
      />
      <Notices />
      <Suspense>
        <BackgroundWork />
      </Suspense>
    </PaletteChoice>
  );
}
