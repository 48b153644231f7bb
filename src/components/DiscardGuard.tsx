import { useNavigation } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useBackInterceptor } from '../hooks/useBackInterceptor';
import { QuestionDialog } from './Dialog';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Once true, the screen closes without the question. */
  isSaved?: boolean;
}

/** Asks before a screen with unsaved changes is left. */
export function DiscardGuard({ hasChanges, isSaved = false }: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  useBackInterceptor(hasChanges && !isSaved, setBlockedAction);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  if (!blockedAction) return null;
  return (
    <QuestionDialog
      title="Discard your changes?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
