import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { useServices } from '../contexts/ServicesContext';

function GuardedScreen({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  const { crashReporter } = useServices().platform;
  return (
    <ScreenErrorBoundary
      onError={(error) => crashReporter?.reportError(error)}
      onGoBack={() => navigation.canGoBack() && navigation.goBack()}
    >
      {children}
    </ScreenErrorBoundary>
  );
}

/** Gives each screen its own error boundary, so that one that throws leaves the rest usable. */
export function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <GuardedScreen>{children}</GuardedScreen>;
}
