import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { i18n } from 'i18next';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorBoundary } from './states/ErrorBoundary';
import { UiProvider } from './UiProvider';

void SplashScreen.preventAutoHideAsync();

interface AppShellProps extends PropsWithChildren {
  i18n: i18n;
  /** The splash screen stays until this is true and the fonts have loaded. */
  isReady: boolean;
  onError: (error: Error) => void;
}

/** The root of each app: fonts, splash screen, providers and the error boundary. */
export function AppShell({ i18n, isReady, onError, children }: AppShellProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    DMSans_400Regular,
    DMSans_500Medium,
    DMSans_700Bold,
  });
  const isVisible = isReady && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isVisible) SplashScreen.hide();
  }, [isVisible]);

  if (!isVisible) return null;
  return (
    <UiProvider i18n={i18n}>
      <ErrorBoundary onError={onError}>{children}</ErrorBoundary>
    </UiProvider>
  );
}
