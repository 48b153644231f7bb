import type { LightColor } from '@sconce/core/model';
import { range } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { FLOATING_SHADOW } from '../../constants/layout';
import { convertToHex, createGradient } from '../../utils/lightColors';

const RADIUS = 108;
const SIZE = { width: RADIUS * 2, height: RADIUS * 2 };
const THUMB_RADIUS = 15;
const SPOKE_DEGREES = 3;
const SPOKE_WIDTH = Math.ceil((2 * Math.PI * RADIUS * SPOKE_DEGREES) / 360) + 1;

/** Red is at the top, and hue increases clockwise. */
function getColorAt(x: number, y: number): LightColor {
  const degrees = (Math.atan2(x - RADIUS, RADIUS - y) * 180) / Math.PI;
  const distance = Math.hypot(x - RADIUS, y - RADIUS);
  return {
    hue: Math.round(degrees + 360) % 360,
    sat: Math.min(100, Math.round((distance / RADIUS) * 100)),
  };
}

/** React Native has no conic gradient, so the disc is a fan of linear ones. */
const Spokes = memo(function Spokes(): ReactNode {
  return range(0, 360, SPOKE_DEGREES).map((hue) => (
    <LinearGradient
      key={hue}
      colors={createGradient([
        { hue, sat: 100 },
        { hue, sat: 0 },
      ])}
      style={{
        position: 'absolute',
        left: RADIUS - SPOKE_WIDTH / 2,
        top: RADIUS / 2,
        width: SPOKE_WIDTH,
        height: RADIUS,
        transform: [{ rotate: `${hue}deg` }, { translateY: -RADIUS / 2 }],
      }}
    />
  ));
});

export interface ColorControlProps {
  color: LightColor;
  isDisabled?: boolean;
  onChange(color: LightColor): void;
}

export function HueWheel({ color, isDisabled, onChange }: ColorControlProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const gesture = Gesture.Pan()
    .enabled(!isDisabled)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x, y }) => {
      // The gesture covers a square, and a touch in its blank corners must not change the light.
      if (Math.hypot(x - RADIUS, y - RADIUS) > RADIUS + THUMB_RADIUS) return;
      setIsPicking(true);
      onChange(getColorAt(x, y));
    })
    .onUpdate(({ x, y }) => {
      if (isPicking) onChange(getColorAt(x, y));
    })
    .onFinalize(() => setIsPicking(false));
  const radians = (color.hue * Math.PI) / 180;
  const distance = (color.sat / 100) * RADIUS;
  const thumbStyle = {
    left: RADIUS - THUMB_RADIUS + Math.sin(radians) * distance,
    top: RADIUS - THUMB_RADIUS - Math.cos(radians) * distance,
    width: THUMB_RADIUS * 2,
    height: THUMB_RADIUS * 2,
    backgroundColor: convertToHex(color),
  };
  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        testID="hue-wheel"
        collapsable={false}
        style={SIZE}
        className={`my-2 self-center ${isDisabled ? 'opacity-40' : ''}`}
      >
        <View style={SIZE} className="overflow-hidden rounded-full">
          <Spokes />
        </View>
        <View className="absolute inset-0 rounded-full border-2 border-outline" />
        <View
          style={[FLOATING_SHADOW, thumbStyle]}
          className="absolute rounded-full border-2 border-on-bright"
        >
          <View className="flex-1 rounded-full border-[3px] border-white" />
        </View>
      </View>
    </GestureDetector>
  );
}
