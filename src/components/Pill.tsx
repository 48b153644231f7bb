import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { SOFT_SHADOW } from '../constants/layout';

export function Pill({ children }: PropsWithChildren): ReactNode {
  return (
    <View
      style={SOFT_SHADOW}
      className="min-h-14 flex-row items-center gap-2 rounded-[28px] border-2 border-outline bg-card p-1 pr-3"
    >
      {children}
    </View>
  );
}
