import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;

/** Enlarges its content on a pinch or a double tap, and lets it be dragged up to its edges. */
export function Zoomable({ children }: { children: ReactNode }) {
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });

  function dragBy(right: number, down: number) {
    'worklet';
    const { zoom, x, y } = view.get();
    const slackX = (frame.get().width * (zoom - 1)) / 2;
    const slackY = (frame.get().height * (zoom - 1)) / 2;

    view.set({ zoom, x: clamp(x + right, -slackX, slackX), y: clamp(y + down, -slackY, slackY) });
  }

  function zoomTo(wanted: number) {
    'worklet';
    const { zoom: before, x, y } = view.get();
    const zoom = clamp(wanted, 1, MAX_ZOOM);

    view.set({ zoom, x: (x * zoom) / before, y: (y * zoom) / before });
    dragBy(0, 0);
  }

  const pinch = usePinchGesture({
    testID: 'pinch',
    onUpdate: ({ scaleChange }) => zoomTo(view.get().zoom * scaleChange),
  });
  const drag = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => dragBy(changeX, changeY),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => zoomTo(view.get().zoom > 1 ? 1 : DOUBLE_TAP_ZOOM),
  });
  const gestures = useSimultaneousGestures(pinch, drag, doubleTap);

  const enlarged = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  // On Android, a Modal is outside the app's own gesture root.
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gestures}>
        <View
          collapsable={false}
          className="flex-1 overflow-hidden"
          onLayout={({ nativeEvent: { layout } }) =>
            frame.set({ width: layout.width, height: layout.height })
          }
        >
          <Animated.View testID="zoomed" style={[{ flex: 1 }, enlarged]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
