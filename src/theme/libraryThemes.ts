// Paper's and React Navigation's themes, derived from the tokens.
import type { Theme as NavigationTheme } from '@react-navigation/native';
// Paper's Babel plugin cannot single out MD3LightTheme or MD3DarkTheme: importing either one
// bundles the whole library. DefaultTheme is the same light theme, and both schemes recolour it.
import { configureFonts, DefaultTheme } from 'react-native-paper';

import { themes, useTheme, type Theme } from './theme';

function forPaper({ scheme, colours, font }: Theme): typeof DefaultTheme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    fonts: configureFonts({ config: { ...font.regular, letterSpacing: 0 } }),
    colors: {
      ...DefaultTheme.colors,
      primary: colours.primary,
      onPrimary: colours.onPrimary,
      primaryContainer: colours.primaryTint,
      onPrimaryContainer: colours.primary,
      secondaryContainer: colours.primaryTint,
      onSecondaryContainer: colours.primary,
      background: colours.page,
      onBackground: colours.text,
      surface: colours.card,
      onSurface: colours.text,
      surfaceVariant: colours.well,
      onSurfaceVariant: colours.secondary,
      outline: colours.ring,
      outlineVariant: colours.hairline,
      error: colours.alert,
      errorContainer: colours.alertCard,
      onErrorContainer: colours.alert,
      backdrop: colours.scrim,
    },
  };
}

function forNavigation({ scheme, colours, font }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    colors: {
      primary: colours.primary,
      background: colours.page,
      card: colours.card,
      text: colours.text,
      border: colours.hairline,
      notification: colours.alert,
    },
    fonts: { ...font, heavy: font.bold },
  };
}

export const paperThemes = { light: forPaper(themes.light), dark: forPaper(themes.dark) };

const navigationThemes = { light: forNavigation(themes.light), dark: forNavigation(themes.dark) };

export function useNavigationTheme(): NavigationTheme {
  return navigationThemes[useTheme().scheme];
}
