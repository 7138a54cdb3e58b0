import { formatSlotWindow, formatTime, getLocalDate, type Site } from '@tidystamp/domain';
import {
  Button,
  Card,
  Column,
  Row,
  StatusBadge,
  Text,
  useLanguage,
  useTimeFormatters,
} from '@tidystamp/ui';
import { compact } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SlotWithPhase } from '../../hooks/resources/useCurrentSlots';
import { PHASE_STYLES } from './SlotPhaseBadges';
import { SlotStrip } from './SlotStrip';

const COLLAPSED_SLOT_COUNT = 8;

interface ZoneTodayCardProps {
  site: Site;
  slots: SlotWithPhase[];
  now: Date;
}

function selectSlotsAround(slots: SlotWithPhase[], now: Date): SlotWithPhase[] {
  const endedCount = slots.filter((slot) => slot.dueEnd <= now).length;
  const startIndex = clamp(
    endedCount - COLLAPSED_SLOT_COUNT / 2,
    0,
    slots.length - COLLAPSED_SLOT_COUNT,
  );
  return slots.slice(startIndex, startIndex + COLLAPSED_SLOT_COUNT);
}

export function ZoneTodayCard({ site, slots, now }: ZoneTodayCardProps): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  const language = useLanguage();
  const { formatDayLabel } = useTimeFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && slots.length > COLLAPSED_SLOT_COUNT;
  const today = getLocalDate(now, site.timeZone);

  function formatSlotDetails(slot: SlotWithPhase): string {
    const startDate = getLocalDate(slot.dueStart, site.timeZone);
    return compact([
      startDate !== today && formatDayLabel(startDate, today),
      slot.scanMemberName,
      slot.scannedAt && formatTime(slot.scannedAt, site.timeZone, language),
      slot.missReason && t(`common:missReasons.${slot.missReason}`),
    ]).join(' · ');
  }

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('common:time.today')}
      </Text>
      {isCollapsed && <SlotStrip slots={slots} />}
      {(isCollapsed ? selectSlotsAround(slots, now) : slots).map((slot) => {
        const details = formatSlotDetails(slot);
        return (
          <Row key={slot.id} accessible gap="sm">
            <Column grow>
              <Text variant="medium">
                {formatSlotWindow(slot, site.timeZone, 'compact', language)}
              </Text>
              {details !== '' && <Text variant="caption">{details}</Text>}
            </Column>
            <StatusBadge label={t(`zones.phases.${slot.phase}`)} {...PHASE_STYLES[slot.phase]} />
          </Row>
        );
      })}
      {isCollapsed && (
        <Button
          variant="text"
          label={t('zones.showAll', { total: slots.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
