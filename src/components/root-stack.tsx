import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useColors, useIsDarkMode } from './theme';

/** Routes in this directory of src/app/ are modal. */
export const FORM_ROUTE_SEGMENT = 'forms';

/** The app's one native stack. Each screen sets its own title and header buttons. */
export function RootStack(): ReactNode {
  const colors = useColors();
  const baseTheme = useIsDarkMode() ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.text,
  };

  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <Stack
        screenOptions={({ route }) => ({
          title: '',
          presentation: route.name.startsWith(FORM_ROUTE_SEGMENT) ? 'modal' : 'card',
          headerTitleAlign: 'center',
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
        })}
      />
    </ThemeProvider>
  );
}
