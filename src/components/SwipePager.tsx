import { useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { SHORT_SPRING } from '../constants/layout';
import { SliderDragContext } from '../contexts/SliderDragContext';

const ACTIVATION_DISTANCE = 24;
const SCROLL_DISTANCE = 14;
const PAGE_CHANGE_DISTANCE = 50;
const ENTRY_OFFSET = 80;

interface SwipePagerProps extends PropsWithChildren {
  /** Absent at the first page. */
  onPrevious?(): void;
  /** Absent at the last page. */
  onNext?(): void;
}

/** Turns a sideways swipe into a page change. A drag that starts on a slider is left to the slider. */
export function SwipePager({ onPrevious, onNext, children }: SwipePagerProps): ReactNode {
  const [isSliderDragged, setIsSliderDragged] = useState(false);
  const offset = useSharedValue(0);
  const pageStyle = useAnimatedStyle(() => ({
    flex: 1,
    transform: [{ translateX: offset.get() }],
  }));

  const swipe = Gesture.Pan()
    .enabled(!isSliderDragged)
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onUpdate(({ translationX }) => {
      const hasPage = (translationX < 0 ? onNext : onPrevious) !== undefined;
      offset.set(hasPage ? translationX : translationX / 4);
    })
    .onEnd(({ translationX }, isCompleted) => {
      const changePage = translationX < 0 ? onNext : onPrevious;
      const settleAnimation = withSpring(0, SHORT_SPRING);
      if (!isCompleted || !changePage || Math.abs(translationX) < PAGE_CHANGE_DISTANCE)
        return offset.set(settleAnimation);
      changePage();
      offset.set(
        withSequence(
          withTiming(-Math.sign(translationX) * ENTRY_OFFSET, { duration: 0 }),
          settleAnimation,
        ),
      );
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={pageStyle}>
        <SliderDragContext value={setIsSliderDragged}>{children}</SliderDragContext>
      </Animated.View>
    </GestureDetector>
  );
}
