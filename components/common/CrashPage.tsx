import { reloadAppAsync } from "expo";
import type { ErrorBoundaryProps } from "expo-router";
import { hide } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Headline } from "@/components/ui/Headline";
import { Message, Note } from "@/components/ui/Message";
import { ScrollArea } from "@/components/ui/ScrollArea";
import { TextAction } from "@/components/ui/TextAction";
import { usePalette } from "@/theme/usePalette";

const CLEAR_OF_BARS = 72;

function restart(): void {
  // A reload would open the same page again.
  if (Platform.OS === "web") window.location.assign("/");
  else void reloadAppAsync();
}

export function CrashPage({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { background } = usePalette();
  useEffect(() => hide(), []);
  return (
    <View role="main" style={[styles.page, { backgroundColor: background }]}>
      <ScrollArea>
        <Headline size="figure" value="This Page Failed" />
        <Message text="Your saved records are safe. Check your connection and try again, or restart the app. Get the weather from another source before you fly." />
        <TextAction title="Try Again" onPress={() => void retry()} />
        <TextAction title="Restart" onPress={restart} />
        <Note text={error.message} />
      </ScrollArea>
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, paddingTop: CLEAR_OF_BARS } });
