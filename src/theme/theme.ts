// The two themes are constants, so reading one is a context lookup and styles are built once.
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { font } from './fonts';
import { colours, people, radius, shadow, size, space, typeScale } from './tokens';

function buildTheme(scheme: 'light' | 'dark') {
  const pairs = people[scheme];
  return {
    scheme,
    colours: colours[scheme],
    /** The colour pair of the nth person. Indexes wrap around. */
    person: (index: number) => pairs[index % pairs.length] ?? pairs[0],
    space,
    radius,
    size,
    shadow,
    font,
    type: typeScale,
  };
}

export type Theme = ReturnType<typeof buildTheme>;

export const themes = { light: buildTheme('light'), dark: buildTheme('dark') };

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook that gives every caller the same style sheet for the current scheme. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const sheets = new Map<Theme, T>();
  const sheetFor = (theme: Theme): T => {
    let sheet = sheets.get(theme);
    if (!sheet) sheets.set(theme, (sheet = StyleSheet.create(build(theme))));
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
