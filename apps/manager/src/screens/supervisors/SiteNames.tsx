import type { Site } from '@tidystamp/domain';
import { Text } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function SiteNames({ siteIds, sites }: { siteIds: string[]; sites: Site[] }): ReactNode {
  const { t } = useTranslation('manager');
  const names = sites.filter((site) => siteIds.includes(site.id)).map((site) => site.name);
  if (names.length === 0) {
    return (
      <Text variant="caption" color="due">
        {t('supervisors.noSites')}
      </Text>
    );
  }
  return (
    <Text variant="caption" numberOfLines={2}>
      {names.join(', ')}
    </Text>
  );
}
