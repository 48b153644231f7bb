import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_STYLES } from '../constants/tones';
import type { Tone } from '../constants/tones';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function Chip({ label, icon, tone }: ChipProps): ReactNode {
  const { color, surfaceClass } = TONE_STYLES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full border-2 px-2 py-px ${surfaceClass}`}
    >
      <Icon name={icon} size={12} color={color} />
      <Text variant="badge" color={color} maxFontSizeMultiplier={1.4} className="shrink">
        {label}
      </Text>
    </View>
  );
}
