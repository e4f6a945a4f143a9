// One photo, to pinch, drag and double-tap. At its own size, a swipe to either side turns to its neighbour.
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const largestScale = 5;
const doubleTapScale = 2.5;
const swipePoints = 80;

interface Props {
  uri: string | undefined;
  label: string;
  /** Width over height. */
  aspect: number;
  onSwipe: (step: 1 | -1) => void;
}

export function ZoomableImage({ uri, label, aspect, onSwipe }: Props) {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  /** Brings the photo's edges back to the frame's. */
  function settle(toScale: number, toX: number, toY: number) {
    "worklet";
    const slackX = Math.max(0, (Math.min(width, height * aspect) * toScale - width) / 2);
    const slackY = Math.max(0, (Math.min(height, width / aspect) * toScale - height) / 2);
    scale.set(withTiming(toScale));
    x.set(withTiming(clamp(toX, -slackX, slackX)));
    y.set(withTiming(clamp(toY, -slackY, slackY)));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const growth = clamp(scale.get() * scaleChange, 1, largestScale) / scale.get();
      scale.set(scale.get() * growth);
      // The point between the fingers stays between them.
      x.set(x.get() * growth + (focalX - width / 2) * (1 - growth));
      y.set(y.get() * growth + (focalY - height / 2) * (1 - growth));
    })
    .onEnd(() => settle(scale.get(), x.get(), y.get()));

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      x.set(x.get() + changeX);
      if (scale.get() > 1) y.set(y.get() + changeY);
    })
    .onEnd(() => {
      if (scale.get() === 1 && Math.abs(x.get()) > swipePoints) scheduleOnRN(onSwipe, x.get() < 0 ? 1 : -1);
      settle(scale.get(), x.get(), y.get());
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd((tap) => {
      const toScale = scale.get() > 1 ? 1 : doubleTapScale;
      settle(toScale, (tap.x - width / 2) * (1 - toScale), (tap.y - height / 2) * (1 - toScale));
    });

  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        <Animated.View style={[styles.fill, moved]}>
          {uri ? (
            <Image
              source={uri}
              accessible
              accessibilityLabel={label}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              draggable={false}
              style={styles.fill}
            />
          ) : null}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  fill: { flex: 1 },
});
