import { formatDateRange, formatLocalDate, type DateStyle } from '@tidystamp/domain';
import type { ChartUnit } from '@tidystamp/domain/reports';
import { Column, createStylesHook, Row, Text, useLanguage } from '@tidystamp/ui';
import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChartBar } from '../../services/reportPreview';

export const CHART_HEIGHT = 104;
/** Keeps one missed cleaning among hundreds visible. */
const MIN_SEGMENT_HEIGHT = 3;

/** How many bars can each have a label on a 320-point screen, and that label's style. */
const BAR_LABELS: Record<ChartUnit, { maxCount: number; style: DateStyle }> = {
  day: { maxCount: 7, style: 'weekdayShort' },
  week: { maxCount: 5, style: 'monthDay' },
  month: { maxCount: 7, style: 'month' },
};

interface CompletionChartProps {
  bars: ChartBar[];
  unit: ChartUnit;
}

export function CompletionChart({ bars, unit }: CompletionChartProps): ReactNode {
  const { t } = useTranslation('manager');
  const styles = useStyles();
  const language = useLanguage();
  const largestTotal = Math.max(...bars.map((bar) => bar.doneCount + bar.missedCount));
  const getHeight = (count: number): number =>
    Math.max(MIN_SEGMENT_HEIGHT, (count / largestTotal) * CHART_HEIGHT);
  const barSummaries = bars.map(({ range, doneCount, missedCount }) =>
    t('reports.preview.summary', {
      doneCount,
      totalCount: doneCount + missedCount,
      range: formatDateRange(range, 'monthDay', language),
    }),
  );

  return (
    <Column
      accessible
      role="img"
      aria-label={[t(`reports.preview.units.${unit}`), ...barSummaries].join('. ')}
      gap="xs"
    >
      <Row align="flex-end">
        {bars.map(({ range, doneCount, missedCount }) => (
          <Column key={range.startDate} grow align="center">
            <View style={styles.bar}>
              {missedCount > 0 && (
                <View style={[styles.missed, { height: getHeight(missedCount) }]} />
              )}
              {doneCount > 0 && <View style={[styles.done, { height: getHeight(doneCount) }]} />}
              {doneCount + missedCount === 0 && <View style={styles.empty} />}
            </View>
          </Column>
        ))}
      </Row>
      <ChartAxis bars={bars} unit={unit} />
    </Column>
  );
}

/** A label under each bar when they fit; otherwise the first date, the unit and the last date. */
function ChartAxis({ bars, unit }: CompletionChartProps): ReactNode {
  const { t } = useTranslation('manager');
  const styles = useStyles();
  const language = useLanguage();
  const { maxCount, style } = BAR_LABELS[unit];

  if (bars.length > maxCount) {
    const [startLabel, endLabel] = compact([
      bars[0]?.range.startDate,
      bars[bars.length - 1]?.range.endDate,
    ]).map((localDate) => formatLocalDate(localDate, 'monthDay', language));
    return (
      <Row justify="space-between" gap="sm">
        <Text variant="caption">{startLabel}</Text>
        <Text variant="caption">{t(`reports.preview.units.${unit}`)}</Text>
        <Text variant="caption">{endLabel}</Text>
      </Row>
    );
  }
  return (
    <Row>
      {bars.map(({ range: { startDate } }) => (
        <Text
          key={startDate}
          variant="caption"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.barLabel}
        >
          {formatLocalDate(startDate, style, language)}
        </Text>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { gap: 2, width: '80%', maxWidth: 56, overflow: 'hidden', borderRadius: 5 },
  done: { backgroundColor: palette.chartDone },
  missed: { backgroundColor: palette.chartMissed },
  empty: { height: MIN_SEGMENT_HEIGHT, backgroundColor: palette.divider },
  barLabel: { flex: 1 },
}));
