import type { ViewStyle } from 'react-native';

export const SOFT_SHADOW: ViewStyle = { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' };
export const FLOATING_SHADOW: ViewStyle = { boxShadow: '0 4px 10px rgba(0, 0, 0, 0.25)' };

/** Reanimated skips the motion when the phone asks to reduce it. */
export const SHORT_SPRING = { duration: 180, dampingRatio: 0.9 };

export const DOUBLE_TAP_MS = 300;
