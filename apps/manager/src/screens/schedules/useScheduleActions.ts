import { useNavigation } from '@react-navigation/native';
import type { Schedule } from '@tidystamp/domain';
import { buildScheduleRequest } from '@tidystamp/domain/schedules';
import { useConfirmation, useFailureMessage, useToast, type MenuAction } from '@tidystamp/ui';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useCallable } from '../../hooks/useCallable';
import { useOnlineAction } from '../../hooks/useConnection';

interface ScheduleActions {
  editAction: MenuAction;
  menuActions: MenuAction[];
  isPending: boolean;
}

export function useScheduleActions(schedule: Schedule): ScheduleActions {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  const showToast = useToast();
  const getFailureMessage = useFailureMessage();
  const requestConfirmation = useConfirmation();
  const requireOnline = useOnlineAction();
  const saveSchedule = useCallable('saveSchedule');
  const deleteSchedule = useCallable('deleteSchedule');
  const { id: scheduleId, siteId, active } = schedule;

  async function showOutcome(request: Promise<void>, successMessage: string): Promise<void> {
    showToast(await request.then(() => successMessage, getFailureMessage));
  }

  function toggleActive(): Promise<void> {
    return showOutcome(
      saveSchedule.mutateAsync({ ...buildScheduleRequest(schedule), active: !active }),
      t(active ? 'schedules.pausedToast' : 'schedules.resumedToast'),
    );
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('schedules.deleteTitle'),
      message: t('schedules.deleteMessage'),
      confirmLabel: t('schedules.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await showOutcome(deleteSchedule.mutateAsync({ scheduleId }), t('schedules.deletedToast'));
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
  const deleteAction = {
    label: t('schedules.delete'),
    icon: Trash,
    isDestructive: true,
    ...requireOnline(confirmDeletion),
  };

  return {
    editAction,
    // A schedule whose last zone was archived cannot resume until an edit gives it another.
    menuActions:
      schedule.zoneIds.length > 0
        ? [editAction, toggleAction, deleteAction]
        : [editAction, deleteAction],
    isPending: saveSchedule.isPending || deleteSchedule.isPending,
  };
}
