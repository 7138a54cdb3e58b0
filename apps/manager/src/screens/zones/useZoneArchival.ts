import { StackActions, useNavigation } from '@react-navigation/native';
import type { Zone } from '@tidystamp/domain';
import { useToast } from '@tidystamp/ui';
import { useTranslation } from 'react-i18next';
import { useCallable } from '../../hooks/queries/useCallable';
import {
  useDestructiveAction,
  type DestructiveActionProps,
} from '../../hooks/useDestructiveAction';

/** Archives the zone after confirmation, then returns to its site. */
export function useZoneArchival(zone: Zone, onArchived?: () => void): DestructiveActionProps {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  const showToast = useToast();
  const archiveZone = useCallable('archiveZone');
  return useDestructiveAction({
    label: t('zones.archiveZone'),
    title: t('zones.archiveTitle', { name: zone.name }),
    message: t('zones.archiveMessage'),
    onConfirm: async () => {
      await archiveZone.mutateAsync({ zoneId: zone.id });
      onArchived?.();
      navigation.dispatch(StackActions.popTo('SiteDetail', { siteId: zone.siteId }));
      showToast(t('zones.archived'));
    },
  });
}
