import type { ReactNode } from 'react';
import { EmptyState } from '../components/EmptyState';
import { ThemeScope } from '../contexts/ThemeContext';

export function StartFailureScreen(): ReactNode {
  return (
    <ThemeScope className="flex-1 justify-center bg-page">
      <EmptyState
        icon="alert"
        title="Sconce can’t open its storage"
        message="Nothing has been changed. Free up some space on this phone, then open the app again."
      />
    </ThemeScope>
  );
}
