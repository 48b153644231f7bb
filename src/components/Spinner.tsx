import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorToken } from '../constants/colors';
import { useColors } from '../contexts/ThemeContext';

interface SpinnerProps {
  color?: ColorToken;
}

export function Spinner({ color = 'brand' }: SpinnerProps): ReactNode {
  return <ActivityIndicator aria-label="Working" color={useColors()[color]} />;
}
