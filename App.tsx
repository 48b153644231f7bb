import './global.css';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './src/config/queryClient';
import { ServicesContext } from './src/contexts/ServicesContext';
import { ThemeProvider } from './src/contexts/ThemeContext';
import { useLifecycleEvents } from './src/hooks/useLifecycleEvents';
import { AppShell } from './src/navigation/AppShell';
import { StartFailureScreen } from './src/screens/StartFailureScreen';
import type { Services } from './src/services';

const FONTS = {
  Montserrat_500Medium,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  /** Resolves once the stored data has loaded. */
  services: Promise<Services>;
}

export function App({ services: servicesPromise }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [services, setServices] = useState<Services | 'failed'>();
  useEffect(() => {
    servicesPromise.then(setServices, () => setServices('failed'));
  }, [servicesPromise]);
  // Links start to open here, while the fonts load and the first screen renders.
  useLifecycleEvents(services === 'failed' ? undefined : services?.lifecycle);

  if (!services || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
      {services === 'failed' ? (
        <StartFailureScreen />
      ) : (
        <SafeAreaProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <ThemeProvider>
                <AppShell />
              </ThemeProvider>
            </QueryClientProvider>
          </ServicesContext>
        </SafeAreaProvider>
      )}
    </GestureHandlerRootView>
  );
}
