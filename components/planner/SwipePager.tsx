import type { ReactElement, ReactNode } from 'react';
import { PanResponder, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MIN_DRAG_DISTANCE = 12;
const MIN_PAGING_DISTANCE = 48;

interface SwipePagerProps {
  /** Receives 1 for the next page and -1 for the previous one. */
  onPage: (pageOffset: number) => void;
  children: ReactNode;
}

/** Renders only the current page, which slides back in from the other side after a swipe. */
export function SwipePager({ onPage, children }: SwipePagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
      Math.abs(dx) > Math.max(MIN_DRAG_DISTANCE, Math.abs(dy)),
    onPanResponderTerminationRequest: () => false,
    onPanResponderMove: (_event, { dx }) => offsetX.set(dx),
    onPanResponderTerminate: () => offsetX.set(withTiming(0)),
    onPanResponderRelease: (_event, { dx }) => {
      if (Math.abs(dx) >= MIN_PAGING_DISTANCE) {
        const pageOffset = dx < 0 ? 1 : -1;
        onPage(pageOffset);
        offsetX.set(pageOffset * width + dx);
      }
      offsetX.set(withTiming(0));
    },
  });

  return (
    <Animated.View style={animatedStyle} {...panHandlers}>
      {children}
    </Animated.View>
  );
}
