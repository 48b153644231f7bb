import type { SliderProps } from '@react-native-community/slider';
import { use, useEffect, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';
import { SliderDragContext } from '../contexts/SliderDragContext';

/** Below the distance at which a scroll view takes over a touch. */
const DIRECTION_THRESHOLD = 5;

interface Drag {
  startPosition: number;
  position: number;
}

interface SliderDrag {
  drag: Drag | null;
  touchHandlers: Pick<ViewProps, 'onTouchStart' | 'onTouchMove' | 'onTouchCancel'>;
  sliderHandlers: Pick<SliderProps, 'onSlidingStart' | 'onValueChange' | 'onSlidingComplete'>;
}

/** Reports positions from a tap or a sideways drag. A touch that starts vertically is a scroll. */
export function useSliderDrag(
  restingPosition: number,
  onMove: (position: number) => void,
): SliderDrag {
  const notifyScreen = use(SliderDragContext);
  const [drag, setDrag] = useState<Drag | null>(null);
  const isDraggingRef = useRef(false);
  const touchRef = useRef<{ pageX: number; pageY: number; direction?: 'horizontal' | 'vertical' }>(
    null,
  );

  useEffect(
    // A slider can unmount during a drag, when its outlet goes offline.
    () => () => {
      if (isDraggingRef.current) notifyScreen(false);
    },
    [notifyScreen],
  );

  function setDragging(isDragging: boolean): void {
    isDraggingRef.current = isDragging;
    setDrag(isDragging ? { startPosition: restingPosition, position: restingPosition } : null);
    notifyScreen(isDragging);
  }

  return {
    drag,
    touchHandlers: {
      onTouchStart: ({ nativeEvent: { touches } }) => {
        const [touch] = touches;
        touchRef.current = touch ? { pageX: touch.pageX, pageY: touch.pageY } : null;
      },
      onTouchMove: ({ nativeEvent: { touches } }) => {
        const start = touchRef.current;
        const [touch] = touches;
        if (!start || start.direction || !touch) return;
        const distanceX = Math.abs(touch.pageX - start.pageX);
        const distanceY = Math.abs(touch.pageY - start.pageY);
        if (Math.max(distanceX, distanceY) < DIRECTION_THRESHOLD) return;
        start.direction = distanceX > distanceY ? 'horizontal' : 'vertical';
      },
      onTouchCancel: () => {
        if (touchRef.current?.direction === 'vertical') setDragging(false);
        touchRef.current = null;
      },
    },
    sliderHandlers: {
      onSlidingStart: () => setDragging(true),
      onValueChange: (position) => {
        const touch = touchRef.current;
        if (!isDraggingRef.current || (touch && touch.direction !== 'horizontal')) return;
        onMove(position);
        setDrag((currentDrag) => currentDrag && { ...currentDrag, position });
      },
      onSlidingComplete: (position) => {
        if (isDraggingRef.current && touchRef.current?.direction !== 'vertical') onMove(position);
        touchRef.current = null;
        setDragging(false);
      },
    },
  };
}
