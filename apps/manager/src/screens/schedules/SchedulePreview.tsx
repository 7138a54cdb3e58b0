import {
  formatSlotWindow,
  getLocalDate,
  getTimeZoneCity,
  type ScheduleTiming,
  type Site,
} from '@tidystamp/domain';
import { findPreviewWindows } from '@tidystamp/domain/schedules';
import {
  Button,
  Card,
  Column,
  Row,
  StatusBadge,
  Text,
  useCurrentTime,
  useLanguage,
  useTimeFormatters,
} from '@tidystamp/ui';
import { compact } from 'es-toolkit/array';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const COLLAPSED_WINDOW_COUNT = 12;

interface SchedulePreviewProps {
  timing: ScheduleTiming;
  site: Site;
  isNewSchedule: boolean;
}

export function SchedulePreview({ timing, site, isNewSchedule }: SchedulePreviewProps): ReactNode {
  const { t } = useTranslation('manager');
  const { formatDayLabel } = useTimeFormatters();
  const language = useLanguage();
  const now = useCurrentTime();
  const [isExpanded, setIsExpanded] = useState(false);

  const slotWindows = findPreviewWindows(timing, site, now);
  const previewDate = slotWindows[0]?.localDate;
  if (!previewDate) return null;

  const today = getLocalDate(now, site.timeZone);
  const count = slotWindows.length;
  const day =
    previewDate < today ? t('schedules.preview.currentShift') : formatDayLabel(previewDate, today);
  const badges = slotWindows
    .slice(0, isExpanded ? count : COLLAPSED_WINDOW_COUNT)
    .map((slotWindow) => ({
      label: formatSlotWindow(slotWindow, site.timeZone, 'compact', language),
      hasEnded: slotWindow.dueEnd <= now,
    }));
  const notes = compact([
    t('schedules.preview.timeZone', { city: getTimeZoneCity(site.timeZone, language) }),
    previewDate > today &&
      t(`schedules.preview.${site.closedDates.includes(today) ? 'closedNote' : 'dayOffNote'}`),
    badges[0]?.hasEnded && t(`schedules.preview.${isNewSchedule ? 'pastNote' : 'editNote'}`),
  ]);
  const spokenSummary = badges
    .map(({ label, hasEnded }) =>
      hasEnded ? t('schedules.preview.pastWindow', { window: label }) : label,
    )
    .join('; ');

  return (
    <Card>
      <Column>
        <Text variant="strong">{t('schedules.preview.title', { day, count })}</Text>
        <Text variant="caption">{notes.join(' ')}</Text>
      </Column>
      <Row wrap gap="sm" accessible role="img" aria-label={spokenSummary}>
        {badges.map(({ label, hasEnded }, index) => (
          <StatusBadge
            key={index}
            label={label}
            icon={hasEnded ? Minus : Clock}
            tone={hasEnded ? 'neutral' : 'primary'}
          />
        ))}
      </Row>
      {badges.length < count && (
        <Button
          variant="text"
          label={t('schedules.preview.showAll', { count })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
