import { useNavigation } from '@react-navigation/native';
import type { Site, Zone } from '@tidystamp/domain';
import {
  Button,
  Notice,
  OverflowMenu,
  ScrollContent,
  useCurrentTime,
  useToast,
} from '@tidystamp/ui';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ManagerScreen } from '../../components/ManagerScreen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useAccount } from '../../hooks/account/useAccount';
import { useCallable } from '../../hooks/queries/useCallable';
import { useCurrentSlots } from '../../hooks/resources/useCurrentSlots';
import { useSite, useZone } from '../../hooks/resources/useRecords';
import { useOnlineAction } from '../../hooks/useConnection';
import { useDestructiveAction } from '../../hooks/useDestructiveAction';
import type { StackScreenProps } from '../../navigation/routeParams';
import { MissedSlotCard } from '../alerts/MissedSlotCard';
import { ZoneIssuesRow } from '../issues/ZoneIssuesRow';
import { RecentZoneScans } from '../log/RecentZoneScans';
import { SlotsFailureNotice } from './SlotsFailureNotice';
import { useZoneArchival } from './useZoneArchival';
import { ZoneLabelSection } from './ZoneLabelSection';
import { ZoneTodayCard } from './ZoneTodayCard';

export function ZoneDetailScreen({ route }: StackScreenProps<'ZoneDetail'>): ReactNode {
  const { t } = useTranslation('manager');
  const { siteId, zoneId, missedSlotId } = route.params;
  const siteQuery = useSite(siteId);
  const zoneQuery = useZone(siteId, zoneId);

  if (!siteQuery.data || !zoneQuery.data) {
    return (
      <UnavailableScreen
        title={t('zones.zone')}
        navigationButton="back"
        queries={[siteQuery, zoneQuery]}
      />
    );
  }
  return (
    <ZoneDetail
      key={zoneId}
      site={siteQuery.data}
      zone={zoneQuery.data}
      missedSlotId={missedSlotId}
    />
  );
}

interface ZoneDetailProps {
  site: Site;
  zone: Zone;
  missedSlotId: string | undefined;
}

/** An archived zone, which an old alert or issue can open, shows only its history. */
function ZoneDetail({ site, zone, missedSlotId }: ZoneDetailProps): ReactNode {
  const { t } = useTranslation('manager');
  const { isManager } = useAccount();
  const now = useCurrentTime();
  const { query: slotsQuery, slots } = useCurrentSlots(site, now);
  const zoneSlots = slots.filter((slot) => slot.zoneId === zone.id);
  const isEditable = isManager && !zone.archived;

  return (
    <ManagerScreen
      title={zone.name}
      navigationButton="back"
      actions={isEditable && <ZoneMenu zone={zone} />}
    >
      <SlotsFailureNotice query={slotsQuery} />
      <ScrollContent onRefresh={slotsQuery.refetch}>
        {missedSlotId && <MissedSlotCard site={site} slotId={missedSlotId} />}
        {zone.archived && (
          <Notice tone="neutral" icon={Archive} message={t('zones.archivedNotice')} />
        )}
        {zoneSlots.length > 0 && <ZoneTodayCard site={site} slots={zoneSlots} now={now} />}
        <ZoneIssuesRow zone={zone} />
        {!zone.archived && <ZoneLabelSection site={site} zone={zone} now={now} />}
        <RecentZoneScans site={site} zone={zone} />
        {isEditable && <RegenerateCodeButton zone={zone} />}
      </ScrollContent>
    </ManagerScreen>
  );
}

function ZoneMenu({ zone }: { zone: Zone }): ReactNode {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  const requireOnline = useOnlineAction();
  const actions = [
    {
      label: t('zones.editZone'),
      icon: Pencil,
      ...requireOnline(() =>
        navigation.navigate('ZoneForm', { siteId: zone.siteId, zoneId: zone.id }),
      ),
    },
    { ...useZoneArchival(zone), icon: Archive, isDestructive: true },
  ];
  return <OverflowMenu title={zone.name} actions={actions} />;
}

function RegenerateCodeButton({ zone }: { zone: Zone }): ReactNode {
  const { t } = useTranslation('manager');
  const showToast = useToast();
  const regenerateZoneCode = useCallable('regenerateZoneCode');
  const regeneration = useDestructiveAction({
    label: t('zones.regenerate'),
    title: t('zones.regenerateTitle', { name: zone.name }),
    message: t('zones.regenerateMessage'),
    onConfirm: async () => {
      await regenerateZoneCode.mutateAsync({ zoneId: zone.id });
      showToast(t('zones.regenerated'));
    },
  });
  return <Button variant="destructiveText" icon={RefreshCw} {...regeneration} />;
}
