import { LIMITS, type LocalDate, type LocalDateRange } from '@tidystamp/domain';
import { getPresetRange, type RangePreset } from '@tidystamp/domain/reports';
import { Chip, ChipRow, useDisclosure } from '@tidystamp/ui';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRangeSheet } from '../../components/DateRangeSheet';

const LISTED_PRESETS = ['last7Days', 'thisMonth', 'lastMonth'] as const;

/** A preset follows the current date, and a custom range is fixed. */
export type ReportPeriod = RangePreset | LocalDateRange;

export function getPeriodRange(period: ReportPeriod, today: LocalDate): LocalDateRange {
  return typeof period === 'string' ? getPresetRange(period, today) : period;
}

interface RangeChipsProps {
  period: ReportPeriod;
  today: LocalDate;
  onChange: (period: ReportPeriod) => void;
}

export function RangeChips({ period, today, onChange }: RangeChipsProps): ReactNode {
  const { t } = useTranslation('manager');
  const sheet = useDisclosure();
  const isCustom = LISTED_PRESETS.every((preset) => preset !== period);
  return (
    <>
      <ChipRow>
        {LISTED_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`reports.presets.${preset}`)}
            isSelected={preset === period}
            onPress={() => onChange(preset)}
          />
        ))}
        <Chip
          label={t('reports.customRange')}
          trailingIcon={CalendarIcon}
          isSelected={isCustom}
          onPress={sheet.onOpen}
        />
      </ChipRow>
      <DateRangeSheet
        {...sheet}
        value={isCustom ? getPeriodRange(period, today) : null}
        onChange={onChange}
        latestDate={today}
        maxDayCount={LIMITS.reportDays}
      />
    </>
  );
}
