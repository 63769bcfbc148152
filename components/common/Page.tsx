import { router, useIsFocused } from "expo-router";
import { use, useEffect, type ReactElement, type ReactNode, type Ref } from "react";
import { KeyboardAvoidingView, Platform, StyleSheet, View, type ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { WithinTab } from "@/components/ui/focus/ScreenFocus";
import { IconButton } from "@/components/ui/Icon";
import { ScrollArea } from "@/components/ui/ScrollArea";
import { Type } from "@/components/ui/Type";
import { MIN_TARGET, SPACE, WIDE_WIDTH } from "@/theme/sizes";
import { usePalette } from "@/theme/usePalette";
import { PageAlerts } from "./PageAlerts";
import { ZuluClock } from "./ZuluClock";

/** Back, or home for a page that was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Apart from the frame, so that a change of focus draws nothing again. */
function WindowTitle({ title }: { title: string }): null {
  const focused = useIsFocused();
  useEffect(() => {
    if (Platform.OS === "web" && focused) document.title = title;
  }, [focused, title]);
  return null;
}

interface PageFrameProps {
  title: string;
  /** An `IconButton` for the title bar's right slot. */
  action?: ReactNode;
  children: ReactNode;
}

/** Every screen's root. Use it directly for a body that scrolls itself, such as a `ScrollList` or a map. */
export function PageFrame({ title, action, children }: PageFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { background } = usePalette();
  const isTab = use(WithinTab);

  const clearOfBars = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <View role="main" style={[styles.fill, clearOfBars, { backgroundColor: background }]}>
      <WindowTitle title={title} />
      <View style={styles.titleBar}>
        <View style={styles.slot}>
          {isTab ? null : <IconButton name="arrow-back-ios-new" label="Back" onPress={goBack} />}
        </View>
        <View style={styles.fill}>
          <Type centered role="heading" aria-level={1} numberOfLines={2}>
            {title}
          </Type>
          <ZuluClock />
        </View>
        <View style={styles.slot}>{action}</View>
      </View>
      <PageAlerts />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A frame around a scrolling column. A wide one lets a desktop window hold columns. */
export function Page({
  wide,
  scrollRef,
  children,
  ...frame
}: PageFrameProps & { wide?: boolean; scrollRef?: Ref<ScrollView> }): ReactElement {
  return (
    <PageFrame {...frame}>
      <ScrollArea ref={scrollRef} maxWidth={wide ? WIDE_WIDTH : undefined}>
        {children}
      </ScrollArea>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  titleBar: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACE.small,
    paddingVertical: SPACE.tight,
    minHeight: MIN_TARGET + SPACE.small,
  },
  slot: { width: MIN_TARGET },
});
