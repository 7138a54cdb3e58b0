import { formatLocalTimeRange, type Language, type Schedule } from '@tidystamp/domain';
import { DAYS_OF_WEEK, formatDaysOfWeek } from '@tidystamp/domain/schedules';
import { upperFirst } from 'es-toolkit/string';
import type { TFunction } from 'i18next';

/** "every 2 hours", "every 45 min" or "once". */
export function formatInterval(intervalMin: number | null, t: TFunction<'manager'>): string {
  if (intervalMin === null) return t('schedules.sentence.once');
  return intervalMin % 60 === 0
    ? t('schedules.sentence.everyHours', { count: intervalMin / 60 })
    : t('schedules.sentence.everyMinutes', { minutes: intervalMin });
}

/** "Mon–Fri, 8 AM–6 PM, every 2 hours, 4 zones", with a line break after the times. */
export function formatScheduleSentence(
  schedule: Schedule,
  t: TFunction<'manager'>,
  language: Language,
): string {
  const { daysOfWeek, windowStart, windowEnd, endsNextDay } = schedule;
  const isDaily = daysOfWeek.length === DAYS_OF_WEEK.length;
  const timeRange = formatLocalTimeRange(windowStart, windowEnd, 'compact', language).replace(
    ' – ',
    '–',
  );
  const days = isDaily ? t('schedules.sentence.everyDay') : formatDaysOfWeek(daysOfWeek, language);
  const times = endsNextDay ? t('schedules.sentence.overnight', { window: timeRange }) : timeRange;
  const interval = formatInterval(schedule.intervalMin, t);
  const zones = t('schedules.sentence.zones', { count: schedule.zoneIds.length });
  return upperFirst(`${days}, ${times},\n${interval}, ${zones}`);
}
