import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import {
  Animated,
  Platform,
  StyleSheet,
  View,
  type FlatListProps,
  type LayoutChangeEvent,
  type ScrollView,
  type ViewStyle,
} from "react-native";
import { READABLE_WIDTH, RULE_WIDTH, SPACE } from "@/theme/sizes";
import { usePalette } from "@/theme/usePalette";

const THUMB_WIDTH = 4;
const SHORTEST_THUMB = 20;

/** The props that make a scroll view ours, and the thin indicator that replaces the platform's. */
function useScrolling(maxWidth: number) {
  const { ink } = usePalette();
  const [offset] = useState(() => new Animated.Value(0));
  const [onScroll] = useState(() =>
    Animated.event([{ nativeEvent: { contentOffset: { y: offset } } }], {
      useNativeDriver: Platform.OS !== "web",
    }),
  );
  const [viewHeight, setViewHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const hiddenHeight = contentHeight - viewHeight;
  const thumbHeight = Math.max(SHORTEST_THUMB, (viewHeight * viewHeight) / contentHeight);

  const indicator = viewHeight > 0 && hiddenHeight > 1 && (
    <View style={[styles.track, { backgroundColor: ink }]}>
      <Animated.View
        style={{
          width: THUMB_WIDTH,
          height: thumbHeight,
          backgroundColor: ink,
          transform: [
            {
              translateY: offset.interpolate({
                inputRange: [0, hiddenHeight],
                outputRange: [0, viewHeight - thumbHeight],
                extrapolate: "clamp",
              }),
            },
          ],
        }}
      />
    </View>
  );

  const scrollProps = {
    onScroll,
    scrollEventThrottle: 16,
    showsVerticalScrollIndicator: false,
    overScrollMode: "never",
    keyboardShouldPersistTaps: "handled",
    // Lets a keyboard scroll a page that has nothing to press.
    tabIndex: Platform.OS === "web" ? 0 : undefined,
    // Tells the arrow keys what to scroll.
    dataSet: { scrollArea: true },
    contentContainerStyle: [styles.content, { maxWidth }] as ViewStyle[],
    onLayout: (event: LayoutChangeEvent) => setViewHeight(event.nativeEvent.layout.height),
    onContentSizeChange: (_width: number, height: number) => setContentHeight(height),
  } as const;

  return { indicator, scrollProps };
}

interface ScrollAreaProps {
  maxWidth?: number;
  scrollEnabled?: boolean;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

export function ScrollArea({ maxWidth = READABLE_WIDTH, ...scrollView }: ScrollAreaProps): ReactElement {
  const { indicator, scrollProps } = useScrolling(maxWidth);
  return (
    <View style={styles.area}>
      <Animated.ScrollView {...scrollProps} {...scrollView} />
      {indicator}
    </View>
  );
}

type ScrollListProps<Item> = Pick<
  FlatListProps<Item>,
  | "data"
  | "renderItem"
  | "keyExtractor"
  | "ListHeaderComponent"
  | "ListFooterComponent"
  | "ListEmptyComponent"
  | "extraData"
>;

/** For lists that can be long: only the rows in view are drawn. */
export function ScrollList<Item>(list: ScrollListProps<Item>): ReactElement {
  const { indicator, scrollProps } = useScrolling(READABLE_WIDTH);
  return (
    <View style={styles.area}>
      <Animated.FlatList
        {...scrollProps}
        {...(list as Animated.AnimatedProps<FlatListProps<unknown>>)}
        initialNumToRender={14}
        windowSize={7}
      />
      {indicator}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: {
    width: "100%",
    alignSelf: "center",
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.small,
    paddingBottom: SPACE.section,
  },
  track: {
    position: "absolute",
    top: 0,
    bottom: 0,
    right: 13,
    width: RULE_WIDTH,
    alignItems: "center",
    pointerEvents: "none",
  },
});
