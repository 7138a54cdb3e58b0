import {
  countRangeDays,
  formatDateRange,
  type LocalDate,
  type LocalDateRange,
} from '@tidystamp/domain';
import {
  Button,
  createStylesHook,
  Notice,
  Sheet,
  spacing,
  Text,
  useLanguage,
  type DisclosureProps,
} from '@tidystamp/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RangeCalendar, type PartialDateRange } from './Calendar';

interface DateRangeSheetProps extends DisclosureProps {
  value: LocalDateRange | null;
  onChange: (range: LocalDateRange) => void;
  latestDate: LocalDate;
  maxDayCount?: number;
  /** Adds a button that removes the current range, for a filter. */
  onClear?: () => void;
}

/** Picks one day with one tap, or a range with two. */
export function DateRangeSheet(props: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation('manager');
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={t('reports.calendar.title')}>
      <DateRangeEditor {...props} />
    </Sheet>
  );
}

function DateRangeEditor({
  value,
  onChange,
  onClose,
  onClear,
  latestDate,
  maxDayCount = Infinity,
}: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation('manager');
  const styles = useStyles();
  const language = useLanguage();
  const [selection, setSelection] = useState<PartialDateRange>(value ?? {});
  const { startDate, endDate } = selection;
  const range = startDate ? { startDate, endDate: endDate ?? startDate } : null;
  const dayCount = range ? countRangeDays(range) : 0;
  const isTooLong = dayCount > maxDayCount;

  function applyRange(): void {
    onClose();
    if (range) onChange(range);
  }

  function clearRange(): void {
    onClose();
    onClear?.();
  }

  return (
    <>
      <Text aria-live="polite" color="textSecondary" style={styles.summary}>
        {range
          ? t('reports.calendar.summary', {
              range: formatDateRange(range, 'monthDayYear', language),
              count: dayCount,
            })
          : t('reports.calendar.hint')}
      </Text>
      <RangeCalendar value={selection} onChange={setSelection} latestDate={latestDate} />
      <View style={styles.footer}>
        {isTooLong && <Notice message={t('reports.calendar.tooLong', { maxDayCount })} />}
        <View style={styles.actions}>
          {onClear && value && (
            <Button
              variant="secondary"
              label={t('reports.calendar.clear')}
              onPress={clearRange}
              style={styles.action}
            />
          )}
          <Button
            label={t('reports.calendar.apply')}
            isDisabled={!range || isTooLong}
            onPress={applyRange}
            style={styles.action}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  summary: { flexShrink: 0, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
  actions: { flexDirection: 'row', gap: spacing.md },
  action: { flex: 1 },
}));
