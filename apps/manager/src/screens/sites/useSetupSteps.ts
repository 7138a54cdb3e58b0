import { useNavigation } from '@react-navigation/native';
import type { Site, Zone } from '@tidystamp/domain';
import { useSiteMembers } from '../../hooks/resources/useRecords';
import { useSchedules } from '../../hooks/resources/useSchedules';
import { useSetupFlags } from '../../hooks/resources/useSetupFlags';
import { useOnlineAction } from '../../hooks/useConnection';

export interface SetupStep {
  name: 'zones' | 'labels' | 'cleaner' | 'schedule' | 'scan';
  isDone: boolean;
  onPress: () => void;
}

/** Undefined until the site's members and schedules have loaded. */
export function useSetupSteps(site: Site, zones: Zone[]): SetupStep[] | undefined {
  const navigation = useNavigation();
  const requireOnline = useOnlineAction();
  const { hasSharedLabels = false } = useSetupFlags(site.id);
  const members = useSiteMembers(site.id).data;
  const schedules = useSchedules(site.id).data;
  if (!members || !schedules) return undefined;

  const params = { siteId: site.id };
  const hasZones = zones.length > 0;
  const hasScans = zones.some((zone) => zone.lastScanAt);
  const addZones = requireOnline(() => navigation.navigate('ZoneListForm', params)).onPress;
  const addSchedule = requireOnline(() => navigation.navigate('ScheduleForm', params)).onPress;

  return [
    { name: 'zones', isDone: hasZones, onPress: addZones },
    {
      name: 'labels',
      isDone: hasSharedLabels || hasScans,
      onPress: hasZones ? () => navigation.navigate('PrintLabels', params) : addZones,
    },
    {
      name: 'cleaner',
      isDone: members.some(({ status }) => status !== 'disabled'),
      onPress: requireOnline(() => navigation.navigate('MemberForm', params)).onPress,
    },
    { name: 'schedule', isDone: schedules.length > 0, onPress: hasZones ? addSchedule : addZones },
    {
      name: 'scan',
      isDone: hasScans,
      onPress: () => navigation.navigate('SiteDetail', { ...params, tab: 'log' }),
    },
  ];
}
