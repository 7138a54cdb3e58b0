import { useNavigation } from '@react-navigation/native';
import type { Site } from '@tidystamp/domain';
import {
  EmptyState,
  FloatingButton,
  List,
  ScrollContent,
  spacing,
  useCurrentTime,
} from '@tidystamp/ui';
import { groupBy } from 'es-toolkit/array';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { useAccount } from '../../hooks/account/useAccount';
import { useCurrentSlots } from '../../hooks/resources/useCurrentSlots';
import { useZones } from '../../hooks/resources/useRecords';
import { useOnlineAction } from '../../hooks/useConnection';
import { SetupChecklist, useIsSetupOffered } from '../sites/SetupChecklist';
import { SlotPhaseBadges } from './SlotPhaseBadges';
import { SlotsFailureNotice } from './SlotsFailureNotice';
import { ZoneCard } from './ZoneCard';

export function ZonesTab({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  const { isManager } = useAccount();
  const requireOnline = useOnlineAction();
  const now = useCurrentTime();
  const zonesQuery = useZones(site.id);
  const zones = zonesQuery.data;
  const { query: slotsQuery, slots } = useCurrentSlots(site, now);
  const isSetupOffered = useIsSetupOffered(site, zones ?? [], now);
  const addZoneAction = {
    label: t('zones.addZone'),
    icon: Plus,
    ...requireOnline(() => navigation.navigate('ZoneForm', { siteId: site.id })),
  };

  if (!zones) return <QueryFallback queries={[zonesQuery]} />;
  if (zones.length === 0 && !isSetupOffered) {
    return (
      <ScrollContent>
        <EmptyState
          icon={LayoutGrid}
          title={t('zones.emptyTitle')}
          message={t('zones.emptyMessage')}
          action={isManager ? addZoneAction : undefined}
        />
      </ScrollContent>
    );
  }

  const slotsByZoneId = groupBy(slots, (slot) => slot.zoneId);
  return (
    <>
      <SlotsFailureNotice query={slotsQuery} />
      <List
        data={zones}
        keyExtractor={(zone) => zone.id}
        renderItem={({ item: zone }) => (
          <ZoneCard zone={zone} slots={slotsByZoneId[zone.id]} now={now} />
        )}
        ListHeaderComponent={
          <>
            {isSetupOffered && <SetupChecklist site={site} zones={zones} />}
            <SlotPhaseBadges slots={slots} style={{ marginBottom: spacing.md }} />
          </>
        }
        onRefresh={() => Promise.all([zonesQuery.refetch(), slotsQuery.refetch()])}
        hasFloatingButton={isManager}
      />
      {isManager && <FloatingButton {...addZoneAction} />}
    </>
  );
}
