import { convertFromDeviceDate, convertToDeviceDate, type LocalDate } from '@tidystamp/domain';
import { useLanguage } from '@tidystamp/ui';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { Calendar, en, es, registerTranslation } from 'react-native-paper-dates';

registerTranslation('en', en);
registerTranslation('es', es);

interface CalendarBounds {
  earliestDate?: LocalDate;
  latestDate?: LocalDate;
}

interface CalendarProps<Selection> extends CalendarBounds {
  value: Selection;
  onChange: (value: Selection) => void;
}

/** `endDate` is absent between the first and the second tap. */
export interface PartialDateRange {
  startDate?: LocalDate;
  endDate?: LocalDate;
}

function convertOptionalDate(localDate: LocalDate | undefined): Date | undefined {
  return localDate === undefined ? undefined : convertToDeviceDate(localDate);
}

function useCommonProps({
  earliestDate,
  latestDate,
}: CalendarBounds): Pick<ComponentProps<typeof Calendar>, 'locale' | 'validRange'> {
  const validRange = useMemo(
    () => ({
      startDate: convertOptionalDate(earliestDate),
      endDate: convertOptionalDate(latestDate),
    }),
    [earliestDate, latestDate],
  );
  return { locale: useLanguage(), validRange };
}

/** Scrolls through months and fills its parent, which needs a fixed height. */
export function RangeCalendar({
  value,
  onChange,
  ...bounds
}: CalendarProps<PartialDateRange>): ReactNode {
  return (
    <Calendar
      {...useCommonProps(bounds)}
      mode="range"
      startDate={convertOptionalDate(value.startDate)}
      endDate={convertOptionalDate(value.endDate)}
      onChange={({ startDate, endDate }) =>
        onChange({
          startDate: startDate && convertFromDeviceDate(startDate),
          endDate: endDate && convertFromDeviceDate(endDate),
        })
      }
    />
  );
}

/** Toggles single dates. Like `RangeCalendar`, it fills a parent of fixed height. */
export function MultiDateCalendar({
  value,
  onChange,
  ...bounds
}: CalendarProps<LocalDate[]>): ReactNode {
  return (
    <Calendar
      {...useCommonProps(bounds)}
      mode="multiple"
      dates={value.map(convertToDeviceDate)}
      onChange={({ dates }) => onChange((dates ?? []).map(convertFromDeviceDate))}
    />
  );
}
