import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Announcement } from './Announcement';
import { Spinner } from './Spinner';

interface WaitingLineProps {
  text: string;
}

export function WaitingLine({ text }: WaitingLineProps): ReactNode {
  return (
    <View className="min-h-8 flex-row items-center gap-2.5">
      <Spinner />
      <Announcement color="muted" className="flex-1">
        {text}
      </Announcement>
    </View>
  );
}
