import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ToastHost } from '../components/ToastHost';
import { OpenHomeContext } from '../contexts/OpenHomeContext';
import { useColors } from '../contexts/ThemeContext';
import { useAppStore } from '../hooks/useAppStore';
import { useScreenAwake } from '../hooks/useScreenAwake';
import { selectOpenHome } from '../stores/recordsStore';
import { selectIsRoutineRunning } from '../stores/runsStore';
import { StackNavigator } from './StackNavigator';

/** A phone that locks suspends the app, which would stop its bridge or a running routine. */
function ScreenWakeLock(): null {
  const isBridge = useAppStore('phoneBridge', ({ homeId }) => homeId !== null);
  const isRoutineRunning = useAppStore('runs', selectIsRoutineRunning);
  useScreenAwake(isBridge || isRoutineRunning);
  return null;
}

export function AppShell(): ReactNode {
  const { page, card, ink, outline, brand } = useColors();
  const openHomeId = useAppStore('preferences', (preferences) => preferences.openHomeId);
  const openHome = useAppStore('records', (records) => selectOpenHome(records, openHomeId));

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {
        ...DefaultTheme.colors,
        background: page,
        card,
        text: ink,
        border: outline,
        primary: brand,
      },
    }),
    [page, card, ink, outline, brand],
  );

  return (
    <View className="w-full max-w-column flex-1 self-center">
      <OpenHomeContext value={openHome}>
        <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
          <StackNavigator openHomeId={openHome?.home.id} />
        </NavigationContainer>
      </OpenHomeContext>
      <ToastHost />
      <ScreenWakeLock />
    </View>
  );
}
