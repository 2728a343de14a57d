import { Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Portal, ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { refreshLanguage } from '@/shared/i18n';
import { useOnForeground } from '@/shared/lib';
import { buildNavigationTheme, buildPaperTheme, useTheme } from '@/shared/theme';
import { OverlayBackground, ToastHost } from '@/shared/ui';

import { AccountEffects } from './AccountEffects';
import { OrderEffects } from './OrderEffects';

/** They slide up as cards, because a native modal would cover dialogs and toasts. */
const SLIDE_UP_ROUTES = ['filters', 'order-form', 'sign-in'];

export function RootLayout(): ReactElement {
  const theme = useTheme();
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const isMotionReduced = useReducedMotion();
  useEffect(() => hideSplashScreen(), []);
  useOnForeground(() => void refreshLanguage());

  function selectAnimation(routeName: string): 'fade' | 'slide_from_bottom' | 'default' {
    if (isMotionReduced) return 'fade';
    return SLIDE_UP_ROUTES.includes(routeName) ? 'slide_from_bottom' : 'default';
  }

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PaperThemeProvider theme={paperTheme}>
          <ThemeProvider value={navigationTheme}>
            <StatusBar style="auto" />
            <Portal.Host>
              <OverlayBackground>
                <Stack
                  screenOptions={({ route }) => ({
                    headerShown: false,
                    animation: selectAnimation(route.name),
                  })}
                />
              </OverlayBackground>
              <AccountEffects />
              <OrderEffects />
            </Portal.Host>
            <ToastHost />
          </ThemeProvider>
        </PaperThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
