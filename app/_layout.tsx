import { PublicSans_400Regular } from "@expo-google-fonts/public-sans/400Regular";
import { loadAsync, useFonts } from "expo-font";
import { DarkTheme, Stack, ThemeProvider, type ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useMemo, useState, type ReactElement } from "react";
import { CrashPage } from "@/components/common/CrashPage";
import { ScreenDistance } from "@/components/common/ScreenDistance";
import { useArrowKeys } from "@/components/ui/focus/useArrowKeys";
import { Notices } from "@/components/ui/Notices";
import { SystemBars } from "@/components/ui/SystemBars";
import { afterLaunch, useLaunch } from "@/hooks/shell/useLaunch";
import { useAppearance } from "@/hooks/shell/useSettings";
import { PALETTES, type PaletteName } from "@/theme/palettes";
import { FONT_FAMILY } from "@/theme/sizes";
import { PaletteChoice } from "@/theme/usePalette";

const RETRY_MS = 5_000;
const FONTS = { [FONT_FAMILY]: PublicSans_400Regular };

void SplashScreen.preventAutoHideAsync();
// Asked for now, the font arrives while the first screen is being built. `useFonts` reports a failure.
loadAsync(FONTS).catch(() => {});

/** Not `lazy`: React holds back what has suspended for 300 ms, and a push in that time would be missed. */
function LaterWork(): ReactElement | null {
  const [work, setWork] = useState<ReactElement | null>(null);
  useEffect(() => {
    // A failed download must not take the board away.
    const load = (): void =>
      void import("@/components/common/BackgroundWork").then(
        ({ BackgroundWork }) => setWork(<BackgroundWork />),
        () => setTimeout(load, RETRY_MS),
      );
    void afterLaunch().then(load);
  }, []);
  return work;
}

function useChosenPalette(): PaletteName {
  const { nightMode, inverted } = useAppearance();
  return nightMode ? "night" : inverted ? "light" : "dark";
}

export function ErrorBoundary(crash: ErrorBoundaryProps): ReactElement {
  return (
    <PaletteChoice value={useChosenPalette()}>
      <SystemBars />
      <CrashPage {...crash} />
    </PaletteChoice>
  );
}

export default function RootLayout(): ReactElement | null {
  const [fontLoaded, fontError] = useFonts(FONTS);
  const ready = useLaunch() && (fontLoaded || fontError !== null);
  const paletteName = useChosenPalette();
  const { background } = PALETTES[paletteName];
  // The navigators paint this behind a screen that is still loading.
  const theme = useMemo(() => ({ ...DarkTheme, colors: { ...DarkTheme.colors, background } }), [background]);
  useArrowKeys();

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <PaletteChoice value={paletteName}>
      <SystemBars />
      <ThemeProvider value={theme}>
        <ScreenDistance>
          <Stack screenOptions={{ headerShown: false, animation: "none" }} />
        </ScreenDistance>
      </ThemeProvider>
      <Notices />
      <LaterWork />
    </PaletteChoice>
  );
}
