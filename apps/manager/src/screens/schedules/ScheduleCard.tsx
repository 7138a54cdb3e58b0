import type { Schedule, Zone } from '@tidystamp/domain';
import {
  ActionSheet,
  Card,
  IconButton,
  MIN_TOUCH_SIZE,
  Column,
  Row,
  spacing,
  StatusBadge,
  Text,
  useDisclosure,
  useLanguage,
  usePalette,
} from '@tidystamp/ui';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/account/useAccount';
import { formatScheduleSentence } from './scheduleSentence';
import { useScheduleActions } from './useScheduleActions';

interface ScheduleCardProps {
  schedule: Schedule;
  siteZones: Zone[];
}

export function ScheduleCard({ schedule, siteZones }: ScheduleCardProps): ReactNode {
  const { t } = useTranslation('manager');
  const palette = usePalette();
  const { isManager } = useAccount();
  const menu = useDisclosure();
  const { editAction, menuActions, isPending } = useScheduleActions(schedule);
  const sentence = formatScheduleSentence(schedule, t, useLanguage());
  const zoneNames = siteZones
    .filter(({ id }) => schedule.zoneIds.includes(id))
    .map(({ name }) => name);

  return (
    <View>
      <Card onPress={isManager ? editAction.onPress : undefined}>
        <Column gap="xs" style={isManager && styles.textBesideMenu}>
          <Text variant="strong">{sentence}</Text>
          {zoneNames.length > 0 && (
            <Text variant="caption" numberOfLines={2}>
              {zoneNames.join(', ')}
            </Text>
          )}
        </Column>
        <Row wrap gap="sm">
          {schedule.active ? (
            <StatusBadge icon={CalendarCheck} tone="done" label={t('schedules.active')} />
          ) : (
            <StatusBadge icon={Pause} tone="due" label={t('schedules.paused')} />
          )}
          {schedule.graceMin > 0 && (
            <StatusBadge
              icon={Hourglass}
              tone="neutral"
              label={t('schedules.graceSummary', { minutes: schedule.graceMin })}
            />
          )}
        </Row>
      </Card>
      {/* A sibling of the card: a screen reader cannot reach a button inside another button. */}
      {isManager && (
        <View style={styles.menu}>
          {isPending ? (
            <ActivityIndicator
              aria-label={t('states.loading', { ns: 'common' })}
              color={palette.primary}
            />
          ) : (
            <IconButton
              icon={EllipsisVertical}
              label={t('schedules.options')}
              color="textSecondary"
              onPress={menu.onOpen}
            />
          )}
          <ActionSheet {...menu} title={t('schedules.options')} actions={menuActions} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  textBesideMenu: { marginRight: spacing.xxl },
  menu: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
});
