import type { UseQueryResult } from '@tanstack/react-query';
import { Notice } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Without it, slots that failed to load would look like a day with nothing scheduled. */
export function SlotsFailureNotice({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation('manager');
  return query.failureReason && <Notice variant="banner" message={t('zones.todayFailed')} />;
}
