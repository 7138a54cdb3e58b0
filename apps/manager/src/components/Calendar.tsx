import type { LocalDate } from '@tidystamp/domain';
import { xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import type { DaySelection } from './CalendarDay';
import { CalendarMonth, type CalendarBounds } from './CalendarMonth';

interface CalendarProps<Selection> extends CalendarBounds {
  value: Selection;
  onChange: (value: Selection) => void;
}

/** `endDate` is absent between the first and the second tap. */
export interface PartialDateRange {
  startDate?: LocalDate;
  endDate?: LocalDate;
}

/** Two taps select a range, in either order. A third starts a new one. */
export function RangeCalendar({
  value: { startDate, endDate },
  onChange,
  ...bounds
}: CalendarProps<PartialDateRange>): ReactNode {
  function getSelection(localDate: LocalDate): DaySelection {
    if (!startDate || !endDate || startDate === endDate) {
      return localDate === startDate ? 'single' : 'none';
    }
    if (localDate === startDate) return 'start';
    if (localDate === endDate) return 'end';
    return localDate > startDate && localDate < endDate ? 'middle' : 'none';
  }

  function selectDate(localDate: LocalDate): void {
    if (!startDate || endDate) onChange({ startDate: localDate });
    else if (localDate < startDate) onChange({ startDate: localDate, endDate: startDate });
    else onChange({ startDate, endDate: localDate });
  }

  return (
    <CalendarMonth
      {...bounds}
      initialDate={endDate}
      getSelection={getSelection}
      onPressDate={selectDate}
    />
  );
}

/** Each tap toggles one date. */
export function MultiDateCalendar({
  value,
  onChange,
  ...bounds
}: CalendarProps<LocalDate[]>): ReactNode {
  return (
    <CalendarMonth
      {...bounds}
      getSelection={(localDate) => (value.includes(localDate) ? 'single' : 'none')}
      onPressDate={(localDate) => onChange(xor(value, [localDate]).sort())}
    />
  );
}
