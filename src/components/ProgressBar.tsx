import type { ReactNode } from 'react';
import { View } from 'react-native';

const FILL_CLASSES = { brand: 'bg-brand', success: 'bg-success', danger: 'bg-danger' };

interface ProgressBarProps {
  label: string;
  percent: number;
  tone?: keyof typeof FILL_CLASSES;
}

export function ProgressBar({ label, percent, tone = 'brand' }: ProgressBarProps): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-3.5 overflow-hidden rounded-full border-2 border-outline bg-card"
    >
      <View className={`h-full ${FILL_CLASSES[tone]}`} style={{ width: `${percent}%` }} />
    </View>
  );
}
