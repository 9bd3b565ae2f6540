import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import type { PropsWithChildren } from 'react';
// Not MD3LightTheme or MD3DarkTheme: Paper's Babel plugin would bundle the whole library for them.
import {
  DefaultTheme as PaperDefaultTheme,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';

import { RADIUS, useColors, useIsDark } from './theme';

/** Hands the app's colours to Paper and to the navigators, so neither shows its defaults. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const colors = useColors();
  const isDark = useIsDark();
  const paperBase = { ...PaperDefaultTheme, dark: isDark };
  const navigationBase = isDark ? DarkTheme : DefaultTheme;

  const paperColors = {
    ...paperBase.colors,
    primary: colors.accent,
    onSurface: colors.text,
    surfaceVariant: colors.mutedTint,
    inverseSurface: colors.text,
    inverseOnSurface: colors.surface,
    inversePrimary: colors.accentTint,
  };
  const navigationColors = { ...navigationBase.colors, background: colors.background };

  return (
    <PaperThemeProvider theme={{ ...paperBase, roundness: RADIUS, colors: paperColors }}>
      <NavigationThemeProvider value={{ ...navigationBase, colors: navigationColors }}>
        {children}
      </NavigationThemeProvider>
    </PaperThemeProvider>
  );
}
