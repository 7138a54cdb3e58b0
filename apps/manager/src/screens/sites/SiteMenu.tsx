import { useNavigation } from '@react-navigation/native';
import type { Site } from '@tidystamp/domain';
import { OverflowMenu, type MenuAction } from '@tidystamp/ui';
import { compact } from 'es-toolkit/array';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/account/useAccount';
import { useZones } from '../../hooks/resources/useRecords';
import { useOnlineAction } from '../../hooks/useConnection';
import { useSiteDeletion } from './useSiteDeletion';

export function SiteMenu({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  const { isManager } = useAccount();
  const requireOnline = useOnlineAction();
  const deletion = useSiteDeletion(site);
  const hasZones = Boolean(useZones(site.id).data?.length);
  const params = { siteId: site.id };

  const actions = compact<MenuAction | false>([
    isManager && {
      label: t('sites.editSite'),
      description: site.address ?? undefined,
      icon: Pencil,
      ...requireOnline(() => navigation.navigate('SiteForm', params)),
    },
    isManager && {
      label: t('sites.closedDates'),
      icon: CalendarOff,
      ...requireOnline(() => navigation.navigate('ClosedDates', params)),
    },
    isManager && {
      label: t('zones.list.title'),
      icon: ListPlus,
      ...requireOnline(() => navigation.navigate('ZoneListForm', params)),
    },
    hasZones && {
      label: t('sites.printAllLabels'),
      icon: Printer,
      onPress: () => navigation.navigate('PrintLabels', params),
    },
    isManager && { ...deletion, icon: Trash2, isDestructive: true },
  ]);
  return actions.length > 0 && <OverflowMenu title={site.name} actions={actions} />;
}
