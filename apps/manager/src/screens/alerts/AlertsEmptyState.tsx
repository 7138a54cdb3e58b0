import type { Site } from '@tidystamp/domain';
import { EmptyState, ScrollContent, type ButtonProps } from '@tidystamp/ui';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/account/useAccount';
import { useNotificationPermission } from '../../hooks/device/useNotificationPermission';
import type { AlertStatus } from '../../services/alerts';

interface AlertsEmptyStateProps {
  status: AlertStatus;
  /** The site of the list's filter; undefined for all sites. */
  site: Site | undefined;
  onClearFilters: () => void;
}

export function AlertsEmptyState({
  status,
  site,
  onClearFilters,
}: AlertsEmptyStateProps): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  const { user } = useAccount();
  const { permission, enableNotifications } = useNotificationPermission();

  function getAction(): ButtonProps | undefined {
    if (site)
      return {
        variant: 'secondary',
        label: t('common:actions.clearFilters'),
        onPress: onClearFilters,
      };
    // A supervisor saves no schedule, and so never gets the prompt that follows the first one.
    if (status === 'open' && user.pushEnabled && permission === 'requestable') {
      return {
        variant: 'secondary',
        label: t('alerts.permission.enable'),
        onPress: enableNotifications,
      };
    }
    return undefined;
  }

  return (
    <ScrollContent>
      <EmptyState
        icon={status === 'open' ? Bell : CheckCheck}
        title={t(`alerts.empty.${status}.title`)}
        message={
          site
            ? t('alerts.emptyAtSite', { siteName: site.name })
            : t(`alerts.empty.${status}.message`)
        }
        action={getAction()}
      />
    </ScrollContent>
  );
}
