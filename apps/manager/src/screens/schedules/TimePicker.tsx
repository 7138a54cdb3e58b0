import { formatLocalTime, type LocalTime } from '@tidystamp/domain';
import { Button, Chip, Column, Field, Row, spacing, Text, useLanguage } from '@tidystamp/ui';
import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { CircleToggle } from './CircleToggle';

const COLUMN_COUNT = 6;
const MINUTE_STEP = 5;
const MERIDIEM_START_HOURS = { AM: 0, PM: 12 };

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

interface NumberGridProps {
  label: string;
  options: number[];
  formatOption: (option: number) => string;
  value: number;
  onChange: (value: number) => void;
}

function NumberGrid({ label, options, formatOption, value, onChange }: NumberGridProps): ReactNode {
  return (
    <Field label={label}>
      <Column role="radiogroup" aria-label={label}>
        {chunk(options, COLUMN_COUNT).map((rowOptions, rowIndex) => (
          <Row key={rowIndex}>
            {rowOptions.map((option) => (
              <CircleToggle
                key={option}
                role="radio"
                label={formatOption(option)}
                accessibilityLabel={`${label} ${formatOption(option)}`}
                isSelected={option === value}
                onPress={() => onChange(option)}
              />
            ))}
          </Row>
        ))}
      </Column>
    </Field>
  );
}

interface TimePickerProps {
  initialTime: LocalTime;
  onConfirm: (time: LocalTime) => void;
}

/** Grids of hours and minutes: unlike a clock dial, they fit 320 points and suit a screen reader. */
export function TimePicker({ initialTime, onConfirm }: TimePickerProps): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  const language = useLanguage();
  const [hour, setHour] = useState(Number(initialTime.slice(0, 2)));
  const [minute, setMinute] = useState(Number(initialTime.slice(3)));
  const time = `${formatTwoDigits(hour)}:${formatTwoDigits(minute)}`;
  const hasMeridiem = language === 'en';
  const meridiemStartHour = hour - (hour % 12);

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <Row wrap justify="space-between">
          <Text aria-live="polite" variant="display" color="primary">
            {formatLocalTime(time, language)}
          </Text>
          {hasMeridiem && (
            <Row role="radiogroup" gap="sm">
              {Object.entries(MERIDIEM_START_HOURS).map(([label, startHour]) => (
                <Chip
                  key={label}
                  label={label}
                  isSelected={startHour === meridiemStartHour}
                  onPress={() => setHour(startHour + (hour % 12))}
                />
              ))}
            </Row>
          )}
        </Row>
        <NumberGrid
          label={t('schedules.form.hour')}
          options={hasMeridiem ? range(meridiemStartHour, meridiemStartHour + 12) : range(24)}
          formatOption={(option) => String(hasMeridiem ? option % 12 || 12 : option)}
          value={hour}
          onChange={setHour}
        />
        <NumberGrid
          label={t('schedules.form.minute')}
          options={range(0, 60, MINUTE_STEP)}
          formatOption={formatTwoDigits}
          value={minute}
          onChange={setMinute}
        />
      </ScrollView>
      <Button
        label={t('common:actions.done')}
        onPress={() => onConfirm(time)}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  button: { margin: spacing.lg, marginBottom: spacing.sm },
});
