import {
  addLocalDays,
  convertFromDeviceDate,
  formatLocalDate,
  formatWeekday,
  getDayOfWeek,
  type LocalDate,
} from '@tidystamp/domain';
import { getMonthStart } from '@tidystamp/domain/reports';
import {
  Column,
  Icon,
  MIN_TOUCH_SIZE,
  radii,
  Row,
  spacing,
  Text,
  Touchable,
  useLanguage,
} from '@tidystamp/ui';
import { daysInWeek } from 'date-fns/constants';
import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { upperFirst } from 'es-toolkit/string';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { CalendarDay, type DaySelection } from './CalendarDay';

/** Every month gets the rows of the longest, so the month buttons stay in one position. */
const WEEK_COUNT = 6;

export interface CalendarBounds {
  earliestDate?: LocalDate;
  latestDate?: LocalDate;
}

interface CalendarMonthProps extends CalendarBounds {
  /** Its month shows first. The default is the month of a bound, then the current month. */
  initialDate?: LocalDate;
  getSelection: (localDate: LocalDate) => DaySelection;
  onPressDate: (localDate: LocalDate) => void;
}

/**
 * One month at a time. The platforms' pickers select one date only, and the calendar of
 * react-native-paper-dates tells a screen reader neither a day's date nor its selection.
 */
export function CalendarMonth({
  initialDate,
  earliestDate,
  latestDate,
  getSelection,
  onPressDate,
}: CalendarMonthProps): ReactNode {
  const language = useLanguage();
  const [monthStart, setMonthStart] = useState(() =>
    getMonthStart(initialDate ?? latestDate ?? earliestDate ?? convertFromDeviceDate(new Date())),
  );
  const nextMonthStart = getMonthStart(monthStart, 1);
  const gridStart = addLocalDays(monthStart, -getDayOfWeek(monthStart));
  const gridDates = range(WEEK_COUNT * daysInWeek).map((index) => addLocalDays(gridStart, index));
  const isOutOfBounds = (localDate: LocalDate): boolean =>
    localDate < (earliestDate ?? localDate) || localDate > (latestDate ?? localDate);

  function renderDay(localDate: LocalDate): ReactNode {
    if (localDate < monthStart || localDate >= nextMonthStart)
      return <Column key={localDate} grow />;
    return (
      <CalendarDay
        key={localDate}
        localDate={localDate}
        selection={getSelection(localDate)}
        isDisabled={isOutOfBounds(localDate)}
        onPress={onPressDate}
      />
    );
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Row justify="space-between">
        <MonthButton
          direction="previous"
          isDisabled={isOutOfBounds(addLocalDays(monthStart, -1))}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <Text role="heading" aria-live="polite" variant="heading">
          {upperFirst(formatLocalDate(monthStart, 'monthYear', language))}
        </Text>
        <MonthButton
          direction="next"
          isDisabled={isOutOfBounds(nextMonthStart)}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </Row>
      <Row aria-hidden>
        {range(daysInWeek).map((dayOfWeek) => (
          <Text key={dayOfWeek} variant="caption" align="center" style={styles.weekday}>
            {formatWeekday(dayOfWeek, 'weekdayInitial', language).toUpperCase()}
          </Text>
        ))}
      </Row>
      {chunk(gridDates, daysInWeek).map((weekDates) => (
        <Row key={weekDates[0]} style={styles.week}>
          {weekDates.map(renderDay)}
        </Row>
      ))}
    </ScrollView>
  );
}

interface MonthButtonProps {
  direction: 'previous' | 'next';
  isDisabled: boolean;
  onPress: () => void;
}

function MonthButton({ direction, isDisabled, onPress }: MonthButtonProps): ReactNode {
  const { t } = useTranslation('manager');
  return (
    <Touchable
      aria-label={t(`reports.calendar.${direction}Month`)}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.monthButton}
    >
      <Icon
        icon={direction === 'previous' ? ChevronLeft : ChevronRight}
        color={isDisabled ? 'divider' : 'primary'}
        size={24}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.xs },
  weekday: { flex: 1, paddingVertical: spacing.xs },
  week: { height: MIN_TOUCH_SIZE },
  monthButton: { padding: spacing.md, borderRadius: radii.pill },
});
