import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';
import type { Lifecycle } from '../services/lifecycle';

/** Passes foreground and network changes to the services. */
export function useLifecycleEvents(lifecycle: Lifecycle | undefined): void {
  useEffect(() => {
    if (!lifecycle) return undefined;
    // On iOS, netinfo would probe Google. The realtime socket already shows whether our server answers.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const stopNetworkListener = NetInfo.addEventListener(({ isConnected }) =>
      lifecycle.handleNetworkChange(isConnected !== false),
    );

    const handleAppState = (status: AppStateStatus): void => {
      lifecycle.setInForeground(status !== 'background');
      focusManager.setFocused(status === 'active');
    };
    handleAppState(AppState.currentState);
    const appStateListener = AppState.addEventListener('change', handleAppState);

    return () => {
      stopNetworkListener();
      appStateListener.remove();
      lifecycle.setInForeground(false);
    };
  }, [lifecycle]);
}
