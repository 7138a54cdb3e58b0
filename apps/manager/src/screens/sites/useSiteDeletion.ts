import { StackActions, useNavigation } from '@react-navigation/native';
import type { Site } from '@tidystamp/domain';
import { useToast } from '@tidystamp/ui';
import { useTranslation } from 'react-i18next';
import { useCallable } from '../../hooks/queries/useCallable';
import {
  useDestructiveAction,
  type DestructiveActionProps,
} from '../../hooks/useDestructiveAction';

/** Deletes the site after confirmation, then returns to Sites. */
export function useSiteDeletion(site: Site, onDeleted?: () => void): DestructiveActionProps {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  const showToast = useToast();
  const archiveSite = useCallable('archiveSite');
  return useDestructiveAction({
    label: t('sites.deleteSite'),
    title: t('sites.deleteTitle', { name: site.name }),
    message: t('sites.deleteMessage'),
    onConfirm: async () => {
      await archiveSite.mutateAsync({ siteId: site.id });
      onDeleted?.();
      navigation.dispatch(StackActions.popToTop());
      showToast(t('sites.deleted'));
    },
  });
}
