import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import type { Language, LocalDate, LocalTime } from '../records';
import { addLocalDays, convertToDeviceDate, type LocalDateRange } from './localDates';
import { getLocalDate, getLocalTime } from './timeZones';

const LOCALES = { en: enUS, es };

const DATE_PATTERNS = {
  day: { en: 'd', es: 'd' },
  month: { en: 'MMM', es: 'MMM' },
  monthDay: { en: 'MMM d', es: 'd MMM' },
  monthDayYear: { en: 'MMM d, yyyy', es: 'd MMM yyyy' },
  monthYear: { en: 'MMMM yyyy', es: 'MMMM yyyy' },
  weekdayInitial: { en: 'EEEEE', es: 'EEEEE' },
  weekdayShort: { en: 'EEE', es: 'EEE' },
  weekdayLong: { en: 'EEEE', es: 'EEEE' },
  weekdayShortMonthDay: { en: 'EEE, MMM d', es: 'EEE d MMM' },
  weekdayLongMonthDay: { en: 'EEEE, MMM d', es: "EEEE d 'de' MMMM" },
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

const REFERENCE_SUNDAY: LocalDate = '2023-01-01';
const NO_BREAK_SPACE = '\u00a0';

export function formatLocalDate(
  localDate: LocalDate,
  style: DateStyle,
  language: Language,
): string {
  const pattern = DATE_PATTERNS[style][language];
  return format(convertToDeviceDate(localDate), pattern, { locale: LOCALES[language] });
}

/** `dayOfWeek` 0 is Sunday. */
export function formatWeekday(
  dayOfWeek: number,
  style: 'weekdayInitial' | 'weekdayShort' | 'weekdayLong',
  language: Language,
): string {
  return formatLocalDate(addLocalDays(REFERENCE_SUNDAY, dayOfWeek), style, language);
}

/** "Jan 2 – 8, 2027" or "2 – 8 ene 2027". A range across two years always names both. */
export function formatDateRange(
  { startDate, endDate }: LocalDateRange,
  style: 'monthDay' | 'monthDayYear',
  language: Language,
): string {
  const formatEnds = (startStyle: DateStyle, endStyle: DateStyle): string =>
    `${formatLocalDate(startDate, startStyle, language)} – ${formatLocalDate(endDate, endStyle, language)}`;
  const year = endDate.slice(0, 4);

  if (startDate === endDate) return formatLocalDate(startDate, style, language);
  if (!startDate.startsWith(year)) return formatEnds('monthDayYear', 'monthDayYear');
  if (!startDate.startsWith(endDate.slice(0, 7))) return formatEnds('monthDay', style);
  if (language === 'es') return formatEnds('day', style);
  return formatEnds('monthDay', 'day') + (style === 'monthDayYear' ? `, ${year}` : '');
}

/** "2:41 PM" with a no-break space in English, and "14:41" in Spanish. */
export function formatLocalTime(localTime: LocalTime, language: Language): string {
  const hour = Number(localTime.slice(0, 2));
  const minutes = localTime.slice(3, 5);
  if (language === 'es') return `${hour}:${minutes}`;
  return `${hour % 12 || 12}:${minutes}${NO_BREAK_SPACE}${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatTime(instant: Date, timeZone: string, language: Language): string {
  return formatLocalTime(getLocalTime(instant, timeZone), language);
}

/** "Jan 9, 2027, 2:41 PM". */
export function formatDateTime(instant: Date, timeZone: string, language: Language): string {
  const date = formatLocalDate(getLocalDate(instant, timeZone), 'monthDayYear', language);
  return `${date}, ${formatTime(instant, timeZone, language)}`;
}

/** In English, `full` is "12:00 – 2:00 PM" and `compact` is "12 – 2 PM". */
export type TimeRangeStyle = 'full' | 'compact';

export function formatLocalTimeRange(
  startTime: LocalTime,
  endTime: LocalTime,
  style: TimeRangeStyle,
  language: Language,
): string {
  const start = formatLocalTime(startTime, language);
  const end = formatLocalTime(endTime, language);
  if (language === 'es') return `${start} – ${end}`;

  const sharesMeridiem = startTime < endTime && start.slice(-2) === end.slice(-2);
  const range = `${sharesMeridiem ? start.slice(0, -3) : start} – ${end}`;
  return style === 'compact' ? range.replace(/:00/g, '') : range;
}

export function formatSlotWindow(
  slot: { dueStart: Date; dueEnd: Date },
  timeZone: string,
  style: TimeRangeStyle,
  language: Language,
): string {
  const startTime = getLocalTime(slot.dueStart, timeZone);
  return formatLocalTimeRange(startTime, getLocalTime(slot.dueEnd, timeZone), style, language);
}
