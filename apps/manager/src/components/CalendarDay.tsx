import { formatLocalDate, type LocalDate } from '@tidystamp/domain';
import {
  createStylesHook,
  MIN_TOUCH_SIZE,
  radii,
  Text,
  Touchable,
  useLanguage,
} from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const MARKER_SIZE = 40;

/** A date's part in the selection: alone, or in a range of several dates. */
export type DaySelection = 'none' | 'single' | 'start' | 'middle' | 'end';

interface CalendarDayProps {
  localDate: LocalDate;
  selection: DaySelection;
  isDisabled: boolean;
  onPress: (localDate: LocalDate) => void;
}

export function CalendarDay({
  localDate,
  selection,
  isDisabled,
  onPress,
}: CalendarDayProps): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const hasMarker = selection !== 'none' && selection !== 'middle';
  const hasRangeBand = selection !== 'none' && selection !== 'single';
  const unmarkedColor = isDisabled ? 'outline' : 'text';
  return (
    <View style={styles.cell}>
      {hasRangeBand && <View style={[styles.rangeBand, styles[selection]]} />}
      <Touchable
        role="checkbox"
        aria-checked={selection !== 'none'}
        aria-label={formatLocalDate(localDate, 'weekdayLongMonthDay', language)}
        testID={`calendar-day-${localDate}`}
        disabled={isDisabled}
        onPress={() => onPress(localDate)}
        style={styles.touchTarget}
      >
        {hasMarker && <View style={styles.marker} />}
        <Text
          variant={isDisabled ? 'body' : 'medium'}
          color={hasMarker ? 'onPrimary' : unmarkedColor}
        >
          {formatLocalDate(localDate, 'day', language)}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  cell: { flex: 1, justifyContent: 'center' },
  touchTarget: {
    alignItems: 'center',
    justifyContent: 'center',
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    backgroundColor: palette.primary,
  },
  rangeBand: { position: 'absolute', height: MARKER_SIZE, backgroundColor: palette.primaryTint },
  start: { left: '50%', right: 0 },
  middle: { left: 0, right: 0 },
  end: { left: 0, right: '50%' },
}));
