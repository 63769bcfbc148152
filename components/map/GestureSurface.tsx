import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { panned, shiftBetween, zoomed, type Camera } from "./camera";
import { TAP_TRAVEL_PT, type GestureSurfaceProps } from "./surface";

export function GestureSurface({
  view,
  drawn,
  interactive,
  onRest,
  onTap,
  children,
}: GestureSurfaceProps): ReactElement {
  const { width, height } = view;
  // The outer shift follows the fingers on the UI thread, and the inner one changes in the same commit
  // as the picture. Both are measured from a fixed camera, so a new picture never jumps.
  const [origin] = useState<Camera>(view);
  const live = useSharedValue<Camera>(view);
  const activeGestures = useSharedValue(0);
  const followFingers = useAnimatedStyle(() => ({ transform: shiftBetween(origin, live.get()) }));

  useEffect(() => {
    if (activeGestures.get() === 0) live.set(view);
  }, [activeGestures, live, view]);

  const begin = (): void => {
    "worklet";
    activeGestures.set(activeGestures.get() + 1);
  };
  const end = (): void => {
    "worklet";
    activeGestures.set(activeGestures.get() - 1);
    if (activeGestures.get() === 0) scheduleOnRN(onRest, live.get());
  };
  const pan = Gesture.Pan()
    .withTestId("map-pan")
    .enabled(interactive)
    .minDistance(TAP_TRAVEL_PT / 2)
    .averageTouches(true)
    .onStart(begin)
    .onChange(({ changeX, changeY }) => {
      "worklet";
      live.set(panned(live.get(), changeX, changeY));
    })
    .onEnd(end);
  const pinch = Gesture.Pinch()
    .enabled(interactive)
    .onStart(begin)
    .onChange(({ scaleChange, focalX, focalY }) => {
      "worklet";
      live.set(zoomed(live.get(), scaleChange, focalX - width / 2, focalY - height / 2));
    })
    .onEnd(end);
  const tap = Gesture.Tap()
    .withTestId("map-tap")
    .maxDistance(TAP_TRAVEL_PT)
    .runOnJS(true)
    .onEnd(({ x, y }, recognized) => {
      if (recognized) onTap(x - width / 2, y - height / 2);
    });

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View
          collapsable={false}
          importantForAccessibility="no-hide-descendants"
          accessibilityElementsHidden
          style={StyleSheet.absoluteFill}
        >
          <Animated.View style={[styles.picture, followFingers]}>
            <View style={[styles.picture, { transform: shiftBetween(drawn, origin) }]}>{children}</View>
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ picture: { width: "100%", height: "100%", pointerEvents: "none" } });
