import { StatusBar } from 'expo-status-bar';
import type { i18n } from 'i18next';
import type { PropsWithChildren, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from './overlays/ConfirmProvider';
import { ToastProvider } from './overlays/ToastProvider';
import { darkTheme, lightTheme } from './theme/themes';

/** Provides everything that the shared components need. */
export function UiProvider({ i18n, children }: PropsWithChildren<{ i18n: i18n }>): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.palette.surface }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <PaperProvider theme={theme}>
              <StatusBar style="auto" />
              <ToastProvider>
                <ConfirmProvider>{children}</ConfirmProvider>
              </ToastProvider>
            </PaperProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
