import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '../theme/useAppTheme';

/** A refetch waits for the network without a limit, so the spinner needs its own. */
const SPINNER_TIMEOUT_MS = 5_000;

export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = (): void => {
    setIsRefreshing(true);
    const timer = setTimeout(() => setIsRefreshing(false), SPINNER_TIMEOUT_MS);
    void onRefresh().finally(() => {
      clearTimeout(timer);
      setIsRefreshing(false);
    });
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[palette.primary]}
      tintColor={palette.primary}
      progressBackgroundColor={palette.surface}
    />
  );
}
