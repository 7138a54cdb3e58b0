import { useNavigation } from '@react-navigation/native';
import type { Schedule } from '@tidystamp/domain';
import { buildScheduleRequest } from '@tidystamp/domain/schedules';
import { useFailureToast, useToast, type MenuAction } from '@tidystamp/ui';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useCallable } from '../../hooks/queries/useCallable';
import { useOnlineAction } from '../../hooks/useConnection';
import { useDestructiveAction } from '../../hooks/useDestructiveAction';

interface ScheduleActions {
  editAction: MenuAction;
  menuActions: MenuAction[];
  isPending: boolean;
}

export function useScheduleActions(schedule: Schedule): ScheduleActions {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  const showToast = useToast();
  const showFailureToast = useFailureToast();
  const requireOnline = useOnlineAction();
  const saveSchedule = useCallable('saveSchedule');
  const deleteSchedule = useCallable('deleteSchedule');
  const { id: scheduleId, siteId, active } = schedule;

  const deletion = useDestructiveAction({
    label: t('schedules.delete'),
    title: t('schedules.deleteTitle'),
    message: t('schedules.deleteMessage'),
    onConfirm: async () => {
      await deleteSchedule.mutateAsync({ scheduleId });
      showToast(t('schedules.deletedToast'));
    },
  });

  function toggleActive(): Promise<void> {
    const successMessage = t(active ? 'schedules.pausedToast' : 'schedules.resumedToast');
    return saveSchedule
      .mutateAsync({ ...buildScheduleRequest(schedule), active: !active })
      .then(() => showToast(successMessage), showFailureToast);
  }

  const editAction = {
    label: t('schedules.edit'),
    icon: Pencil,
    ...requireOnline(() => navigation.navigate('ScheduleForm', { siteId, scheduleId })),
  };
  const toggleAction = {
    label: t(active ? 'schedules.pause' : 'schedules.resume'),
    description: t(active ? 'schedules.pauseDescription' : 'schedules.resumeDescription'),
    icon: active ? Pause : Play,
    ...requireOnline(toggleActive),
  };
  const deleteAction = { ...deletion, icon: Trash, isDestructive: true };

  return {
    editAction,
    // A schedule whose last zone was archived cannot resume until an edit gives it another.
    menuActions:
      schedule.zoneIds.length > 0
        ? [editAction, toggleAction, deleteAction]
        : [editAction, deleteAction],
    isPending: saveSchedule.isPending || deletion.isLoading,
  };
}
