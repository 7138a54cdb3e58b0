import { useHasConnection } from '@tidystamp/client';
import type { CompactAssignments } from '@tidystamp/domain/agenda';
import { EmptyState, Skeleton } from '@tidystamp/ui';
import Building2 from 'lucide-react-native/icons/building-2';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface EmptyAgendaProps {
  assignments: CompactAssignments | undefined;
  hasRequestFailed: boolean;
  onRetry: () => void;
}

/** What Today shows while it has no zone to list. Scanning works in each of these states. */
export function EmptyAgenda({
  assignments,
  hasRequestFailed,
  onRetry,
}: EmptyAgendaProps): ReactNode {
  const { t } = useTranslation(['companion', 'common']);
  const hasConnection = useHasConnection();

  if (assignments) {
    const textKey = assignments.sites.length === 0 ? 'noSites' : 'noZones';
    return (
      <EmptyState
        icon={Building2}
        title={t(`today.${textKey}.title`)}
        message={t(`today.${textKey}.message`)}
        action={{ variant: 'secondary', label: t('today.checkAgain'), onPress: onRetry }}
      />
    );
  }
  if (hasConnection && !hasRequestFailed) return <Skeleton variant="rows" />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="due"
      title={t('today.notLoaded.title')}
      message={t('today.notLoaded.message')}
      action={{ variant: 'secondary', label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}
