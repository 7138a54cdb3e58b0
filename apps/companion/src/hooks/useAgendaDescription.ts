import { formatSlotWindow, formatTime } from '@tidystamp/domain';
import type { AgendaEntry } from '@tidystamp/domain/agenda';
import { useLanguage, useTimeFormatters } from '@tidystamp/ui';
import { useTranslation } from 'react-i18next';

/** The line under a zone's name: when it is due, or when it was cleaned. */
export function useAgendaDescription(entry: AgendaEntry, timeZone: string, now: Date): string {
  const { t } = useTranslation('companion');
  const language = useLanguage();
  const { formatTimeAgo } = useTimeFormatters();
  const { group, slot, lastCleanedAt } = entry;

  function formatSentence(key: 'today.dueBy' | 'today.againAt', instant: Date): string {
    const time = formatTime(instant, timeZone, language);
    // The hour selects the Spanish article: "la 1:00", "las 2:00".
    return t(key, { time, count: parseInt(time, 10) });
  }

  switch (group) {
    case 'due':
      return formatSentence('today.dueBy', now <= slot.dueEnd ? slot.dueEnd : slot.graceEnd);
    case 'later':
    case 'missed':
      return formatSlotWindow(slot, timeZone, 'full', language);
    case 'done':
      return [
        lastCleanedAt && formatTime(lastCleanedAt, timeZone, language),
        slot && formatSentence('today.againAt', slot.dueStart),
      ]
        .filter(Boolean)
        .join(' · ');
    case 'unscheduled':
      return lastCleanedAt
        ? t('today.lastCleaned', { timeAgo: formatTimeAgo(lastCleanedAt, now) })
        : t('today.neverCleaned');
  }
}
