import { formatWeekday } from '@tidystamp/domain';
import { DAYS_OF_WEEK, type ScheduleRequest } from '@tidystamp/domain/schedules';
import { Field, Row, useLanguage } from '@tidystamp/ui';
import { xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CircleToggle } from './CircleToggle';

export function DaysField({ control }: { control: Control<ScheduleRequest> }): ReactNode {
  const { t } = useTranslation('manager');
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name: 'daysOfWeek' });
  return (
    <Field label={t('schedules.form.days')} error={fieldState.error?.message}>
      <Row justify="center" style={{ marginHorizontal: -3 }}>
        {DAYS_OF_WEEK.map((day) => (
          <CircleToggle
            key={day}
            role="checkbox"
            label={formatWeekday(day, 'weekdayInitial', language).toUpperCase()}
            accessibilityLabel={formatWeekday(day, 'weekdayLong', language)}
            isSelected={field.value.includes(day)}
            onPress={() => field.onChange(xor(field.value, [day]).sort())}
          />
        ))}
      </Row>
    </Field>
  );
}
