import Slider from '@react-native-community/slider';
import { clamp } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SOFT_SHADOW } from '../constants/layout';
import { useSliderDrag } from '../hooks/useSliderDrag';
import type { GradientColors } from '../utils/lightColors';
import { Text } from './Text';

const POSITION_STEP = 0.25;
const SLIDER_STRETCH = Platform.OS === 'ios' ? 1.1 : 2.2;
const KEY_DIRECTIONS: Partial<Record<string, number>> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  End: Infinity,
  Home: -Infinity,
};

/** Converts between a value and a position along the track, from 0 to 100. */
export interface SliderScale {
  (value: number): number;
  invert(position: number): number;
}

export interface ValueSliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** The change for one arrow key or screen reader swipe. */
  keyStep?: number;
  scale?: SliderScale;
  /** Replaces the filled track. */
  gradient?: GradientColors;
  /** Hides the label and puts the value beside the track. */
  isCompact?: boolean;
  isDisabled?: boolean;
  formatValue(value: number): string;
  /** Called while the finger moves, not only on release. */
  onChange(value: number): void;
}

/** The platform's slider takes the touches. The track and the thumb are drawn in the app's look. */
export function ValueSlider({
  label,
  value,
  min,
  max,
  step = 1,
  keyStep = step,
  scale,
  gradient,
  isCompact,
  isDisabled,
  formatValue,
  onChange,
}: ValueSliderProps): ReactNode {
  const getPosition = (target: number): number =>
    scale?.(target) ?? ((target - min) / (max - min)) * 100;
  const getValue = (position: number): number =>
    Math.round((scale?.invert(position) ?? min + (position / 100) * (max - min)) / step) * step;

  function changeValue(nextValue: number): void {
    if (nextValue !== value && !isDisabled) onChange(nextValue);
  }
  const stepValue = (direction: number): void =>
    changeValue(clamp(value + direction * keyStep, min, max));

  const { drag, touchHandlers, sliderHandlers } = useSliderDrag(getPosition(value), (position) =>
    changeValue(getValue(position)),
  );
  const shownValue = drag ? getValue(drag.position) : value;
  const shownPosition = getPosition(shownValue);
  const valueText = (
    <Text
      aria-hidden
      variant="control"
      color="muted"
      maxFontSizeMultiplier={1.3}
      className="min-w-11 text-right"
    >
      {formatValue(shownValue)}
    </Text>
  );

  return (
    <View className={isCompact ? 'min-w-36 flex-1 flex-row items-center' : ''}>
      {!isCompact && (
        <View className="flex-row justify-between gap-2">
          <Text aria-hidden variant="control" className="shrink">
            {label}
          </Text>
          {valueText}
        </View>
      )}
      <View
        {...touchHandlers}
        accessible
        // VoiceOver can adjust only this role, not `role="slider"`.
        accessibilityRole="adjustable"
        tabIndex={isDisabled ? -1 : 0}
        aria-label={label}
        aria-disabled={isDisabled}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={shownValue}
        aria-valuetext={formatValue(shownValue)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          stepValue(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onKeyDown={(event) => {
          const direction = KEY_DIRECTIONS[event.nativeEvent.key];
          if (!direction) return;
          event.preventDefault();
          stepValue(direction);
        }}
        className={`h-11 justify-center web:touch-pan-y ${isCompact ? 'flex-1' : ''} ${isDisabled ? 'opacity-40' : ''}`}
      >
        <View className="h-4 overflow-hidden rounded-full border-2 border-outline bg-page">
          {gradient ? (
            <LinearGradient
              colors={gradient}
              start={[0, 0]}
              end={[1, 0]}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <View className="h-full bg-brand" style={{ width: `${shownPosition}%` }} />
          )}
        </View>
        <View className="absolute left-0 right-7">
          <View
            className="h-7 w-7 rounded-full border-2 border-outline bg-white"
            style={[SOFT_SHADOW, { left: `${shownPosition}%` }]}
          />
        </View>
        <View aria-hidden className="absolute inset-0 justify-center">
          <Slider
            {...sliderHandlers}
            tapToSeek
            disabled={isDisabled}
            // Changing this prop during a drag would make the platform's thumb jump.
            value={drag?.startPosition ?? shownPosition}
            maximumValue={100}
            step={POSITION_STEP}
            thumbTintColor="transparent"
            minimumTrackTintColor="transparent"
            maximumTrackTintColor="transparent"
            // Android's slider is only as tall as its thumb, so it is stretched to fill the target.
            style={{ transform: [{ scaleY: SLIDER_STRETCH }] }}
          />
        </View>
      </View>
      {isCompact && valueText}
    </View>
  );
}
