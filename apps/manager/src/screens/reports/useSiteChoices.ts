import type { Site } from '@tidystamp/domain';
import type { Option } from '@tidystamp/ui';
import { compact, partition } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';

// A site's id cannot contain "/", so these values never equal one.
export const EVERY_SITE = '/every';
const ACTIVE_SITES = '/active';

export interface SiteChoice extends Option<string> {
  sites: Site[];
}

/** "All sites" and each active site, then the deleted sites in a group of their own. */
export function useSiteChoices(sites: Site[]): SiteChoice[] {
  const { t } = useTranslation('manager');
  const [deletedSites, activeSites] = partition(sites, (site) => site.archived);
  const hasDeletedSites = deletedSites.length > 0;
  const group = t('reports.deletedSites');
  const buildChoice = (site: Site): SiteChoice => ({
    value: site.id,
    label: site.name,
    description: site.address ?? undefined,
    sites: [site],
  });

  return compact([
    activeSites.length > 0 && {
      value: hasDeletedSites ? ACTIVE_SITES : EVERY_SITE,
      label: t('shell.allSites'),
      sites: activeSites,
    },
    ...activeSites.map(buildChoice),
    ...deletedSites.map((site) => ({ ...buildChoice(site), group })),
    hasDeletedSites && {
      value: EVERY_SITE,
      label: t('reports.allSitesIncludingDeleted'),
      group,
      sites,
    },
  ]);
}
