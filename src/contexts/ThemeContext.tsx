import { kebabCase, mapKeys } from 'es-toolkit';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { colorScheme, vars } from 'nativewind';
import { createContext, use, useEffect, useMemo } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { COLORS } from '../constants/colors';
import type { Colors } from '../constants/colors';
import { useAppStore } from '../hooks/useAppStore';
import { useServices } from './ServicesContext';

const ColorsContext = createContext<Colors>(COLORS.dark);

/** For props that take a colour value. Everything else uses the tokens as class names. */
export function useColors(): Colors {
  return use(ColorsContext);
}

/** Defines the colour variables for its children. The app has one, and so has each modal. */
export function ThemeScope(props: Omit<ViewProps, 'style'>): ReactNode {
  const colors = useColors();
  const variables = useMemo(
    () => vars(mapKeys(colors, (_, token) => `--${kebabCase(token)}`)),
    [colors],
  );
  return <View {...props} style={variables} />;
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { systemColors } = useServices().platform;
  const theme = useAppStore('preferences', (preferences) => preferences.theme);
  const appearance = useAppStore('preferences', (preferences) => preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'auto' ? systemScheme : appearance;
  const colors = useMemo(
    () => ({ ...COLORS[scheme], ...(theme === 'system' && systemColors?.[scheme]) }),
    [scheme, theme, systemColors],
  );

  useEffect(() => {
    // Keyboards and system dialogs follow this.
    colorScheme.set(appearance === 'auto' ? 'system' : appearance);
    void SystemUI.setBackgroundColorAsync(colors.page);
  }, [appearance, colors.page]);

  return (
    <ColorsContext value={colors}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope className="flex-1 bg-page">{children}</ThemeScope>
    </ColorsContext>
  );
}
