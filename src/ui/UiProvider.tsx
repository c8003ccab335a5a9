// Goes once around the app, outside the navigator: theme, fonts, safe areas, toasts and dialogs.
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { fontFiles, paperThemes, ThemeContext, themes } from '../theme';
import { DialogHost } from './DialogHost';
import { iconFontFile, IconFontReady } from './Icon';
import { ToastHost } from './ToastHost';

/** A font that fails to load leaves the system's in its place. */
function useSettled(files: Parameters<typeof useFonts>[0]): boolean {
  const [loaded, error] = useFonts(files);
  return loaded || error !== null;
}

export function UiProvider({ children }: { children: ReactNode }): ReactElement | null {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const textReady = useSettled(fontFiles);
  const iconsReady = useSettled(iconFontFile);

  useEffect(() => {
    void setBackgroundColorAsync(themes[scheme].colours.page);
    // The browser's own parts: scroll bars, and the date and time pickers.
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
  }, [scheme]);

  // A phone reads its fonts from disk behind the splash screen, and would not redraw text for
  // them. A browser paints at once and swaps them in.
  if (Platform.OS !== 'web' && !(textReady && iconsReady)) return null;

  return (
    <ThemeContext value={themes[scheme]}>
      <IconFontReady value={iconsReady}>
        <PaperProvider theme={paperThemes[scheme]}>
          <StatusBar style="auto" />
          {children}
          <ToastHost />
          <DialogHost />
        </PaperProvider>
      </IconFontReady>
    </ThemeContext>
  );
}
