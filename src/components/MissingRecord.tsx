import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { ScreenFrame } from './ScreenFrame';

interface MissingRecordProps {
  noun: 'home' | 'room' | 'device' | 'group';
}

/** Replaces a screen whose record was deleted while it was open. */
export function MissingRecord({ noun }: MissingRecordProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenFrame title="Not found">
      <EmptyState
        icon="help"
        title={`This ${noun} is gone`}
        message="It may have been removed on another phone."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </ScreenFrame>
  );
}
