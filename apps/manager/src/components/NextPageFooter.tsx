import { Button, Column, Skeleton, spacing, Text } from '@tidystamp/ui';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../hooks/useConnection';

interface NextPageFooterProps {
  hasFailed: boolean;
  onRetry: () => void;
}

/** The state of the next page, under the last loaded row. */
export function NextPageFooter({ hasFailed, onRetry }: NextPageFooterProps): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  const isOffline = useIsOffline();
  return (
    <Column gap="xs" style={{ paddingTop: spacing.lg }}>
      {isOffline || hasFailed ? (
        <Text variant="caption" align="center">
          {t(isOffline ? 'scans.nextPageOffline' : 'scans.nextPageFailed')}
        </Text>
      ) : (
        <Skeleton variant="rows" count={1} />
      )}
      {hasFailed && !isOffline && (
        <Button
          variant="text"
          icon={RefreshCw}
          label={t('common:actions.retry')}
          onPress={onRetry}
        />
      )}
    </Column>
  );
}
