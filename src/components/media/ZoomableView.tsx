import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

interface ZoomableViewProps {
  /** A sideways drag while not zoomed in. `step` is 1 for the next item and -1 for the previous one. */
  onSwipe(step: number): void;
}

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableView({ onSwipe, children }: PropsWithChildren<ZoomableViewProps>) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const overflow = (scale.get() - 1) / 2;
      offsetX.set(clamp(offsetX.get() + changeX, -width * overflow, width * overflow));
      offsetY.set(clamp(offsetY.get() + changeY, -height * overflow, height * overflow));
    })
    .onEnd(({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });

  // Clamps again, so that zooming out brings a panned photo back to the center.
  const transformStyle = useAnimatedStyle(() => {
    const overflow = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: clamp(offsetX.get(), -width * overflow, width * overflow) },
        { translateY: clamp(offsetY.get(), -height * overflow, height * overflow) },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, doubleTap, pan)}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
