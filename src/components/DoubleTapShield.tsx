import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DOUBLE_TAP_MS } from '../constants/layout';
import { useHasElapsed } from '../hooks/useHasElapsed';

/** Takes the second tap of a double tap, which would land on a screen that the user has not seen. */
export function DoubleTapShield(): ReactNode {
  const hasElapsed = useHasElapsed(DOUBLE_TAP_MS);
  return hasElapsed ? null : <View collapsable={false} className="absolute inset-0" />;
}
