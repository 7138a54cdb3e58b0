import type { UseQueryResult } from '@tanstack/react-query';
import { EmptyState, ScrollContent } from '@tidystamp/ui';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ManagerScreen } from './ManagerScreen';
import { QueryFallback } from './QueryFallback';

interface UnavailableScreenProps {
  title: string;
  navigationButton: 'back' | 'close';
  queries: UseQueryResult[];
}

/** Replaces a screen whose site or zone is still loading, was removed, or is out of the user's scope. */
export function UnavailableScreen({ queries, ...screenProps }: UnavailableScreenProps): ReactNode {
  const { t } = useTranslation('manager');
  const isRecordAbsent = queries.some((query) => query.isSuccess && query.data === undefined);
  const isLoading = !isRecordAbsent && queries.some((query) => query.isPending);
  return (
    <ManagerScreen {...screenProps}>
      {isLoading ? (
        <QueryFallback queries={queries} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon={MapPinOff}
            tone="neutral"
            title={t('sites.unavailableTitle')}
            message={t('sites.unavailableMessage')}
          />
        </ScrollContent>
      )}
    </ManagerScreen>
  );
}
