import type { Site } from '@tidystamp/domain';
import {
  Column,
  ErrorState,
  Sheet,
  Skeleton,
  spacing,
  Text,
  useFailureMessage,
  type DisclosureProps,
} from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenAlertSnapshot } from '../../hooks/resources/useAlerts';
import { AcknowledgeForm } from './AcknowledgeForm';

interface AcknowledgeAllSheetProps extends DisclosureProps {
  /** The site of the list's filter; undefined for all sites. */
  site: Site | undefined;
}

function AcknowledgeAllContent({ site, onClose }: AcknowledgeAllSheetProps): ReactNode {
  const { t } = useTranslation('manager');
  const getFailureMessage = useFailureMessage();
  const { data: snapshot, error, refetch } = useOpenAlertSnapshot(site?.id ?? null);

  if (error) return <ErrorState message={getFailureMessage(error)} onRetry={refetch} />;
  if (!snapshot) {
    return (
      <Column style={{ padding: spacing.lg }}>
        {snapshot === null ? (
          <Text>{t('alerts.empty.open.title')}</Text>
        ) : (
          <Skeleton variant="rows" count={3} />
        )}
      </Column>
    );
  }

  const { count } = snapshot;
  const summary = site
    ? t('alerts.siteSummary', { count, siteName: site.name })
    : t('alerts.allSitesSummary', { count });
  return <AcknowledgeForm target={snapshot} summary={summary} onAcknowledged={onClose} />;
}

/** Acknowledges every alert that was open when the sheet opened, loaded in the list or not. */
export function AcknowledgeAllSheet(props: AcknowledgeAllSheetProps): ReactNode {
  const { t } = useTranslation('manager');
  return (
    <Sheet {...props} title={t('alerts.acknowledgeAll')}>
      <AcknowledgeAllContent {...props} />
    </Sheet>
  );
}
