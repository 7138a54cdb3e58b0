import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { darkTheme } from './themes';

/** Keeps a screen dark whatever the system's setting, as a camera or a photo viewer is. */
export function DarkThemeProvider({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider theme={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeProvider>
  );
}
