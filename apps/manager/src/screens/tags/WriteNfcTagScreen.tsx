import { ScrollContent, Skeleton } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ManagerScreen } from '../../components/ManagerScreen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLiveNfcAvailability } from '../../hooks/device/useNfc';
import { useSite, useZones } from '../../hooks/resources/useRecords';
import type { StackScreenProps } from '../../navigation/routeParams';
import { findNextUntaggedZone } from './findNextUntaggedZone';
import { NfcUnavailableState } from './NfcUnavailableState';
import { TagWriter } from './TagWriter';

export function WriteNfcTagScreen({
  navigation,
  route,
}: StackScreenProps<'WriteNfcTag'>): ReactNode {
  const { t } = useTranslation('manager');
  const { siteId, zoneId } = route.params;
  const availability = useLiveNfcAvailability();
  const siteQuery = useSite(siteId);
  const zonesQuery = useZones(siteId);
  const site = siteQuery.data;
  const zones = zonesQuery.data ?? [];
  const zone = zones.find(({ id }) => id === zoneId);
  const headerProps = { title: t('tags.title'), navigationButton: 'close' } as const;

  if (!site || !zone)
    return <UnavailableScreen {...headerProps} queries={[siteQuery, zonesQuery]} />;
  if (availability === undefined) {
    return (
      <ManagerScreen {...headerProps}>
        <ScrollContent>
          <Skeleton variant="rows" count={1} />
        </ScrollContent>
      </ManagerScreen>
    );
  }
  if (availability !== 'enabled')
    return <NfcUnavailableState site={site} zone={zone} availability={availability} />;
  return (
    <TagWriter
      key={zoneId}
      site={site}
      zone={zone}
      nextZone={findNextUntaggedZone(zones, zoneId)}
      onSelectZone={(nextZoneId) => navigation.setParams({ zoneId: nextZoneId })}
    />
  );
}
