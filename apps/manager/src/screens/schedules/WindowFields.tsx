import { formatLocalTime, isValidationCode } from '@tidystamp/domain';
import type { ScheduleRequest } from '@tidystamp/domain/schedules';
import {
  Column,
  Notice,
  PickerButton,
  Row,
  Sheet,
  SwitchRow,
  useDisclosure,
  useLanguage,
} from '@tidystamp/ui';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useController, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TimePicker } from './TimePicker';

interface TimeFieldProps {
  control: Control<ScheduleRequest>;
  name: 'windowStart' | 'windowEnd';
  label: string;
}

function TimeField({ control, name, label }: TimeFieldProps): ReactNode {
  const language = useLanguage();
  const sheet = useDisclosure();
  const { field } = useController({ control, name });
  return (
    <Column grow>
      <PickerButton
        label={label}
        icon={Clock}
        valueText={formatLocalTime(field.value, language)}
        onPress={sheet.onOpen}
      />
      <Sheet {...sheet} title={label}>
        <TimePicker
          initialTime={field.value}
          onConfirm={(time) => {
            sheet.onClose();
            field.onChange(time);
          }}
        />
      </Sheet>
    </Column>
  );
}

/** The window's error sits between the times and the switch that it points to. */
export function WindowFields({ control }: { control: Control<ScheduleRequest> }): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  const { field: endsNextDayField } = useController({ control, name: 'endsNextDay' });
  const errorCode = useFormState({ control }).errors.windowEnd?.message ?? '';
  return (
    <>
      <Row gap="md" align="flex-start">
        <TimeField control={control} name="windowStart" label={t('schedules.form.from')} />
        <TimeField control={control} name="windowEnd" label={t('schedules.form.to')} />
      </Row>
      {isValidationCode(errorCode) && <Notice message={t(`common:validation.${errorCode}`)} />}
      <SwitchRow
        title={t('schedules.form.endsNextDay')}
        subtitle={t('schedules.form.endsNextDayHint')}
        value={endsNextDayField.value ?? false}
        onChange={endsNextDayField.onChange}
      />
    </>
  );
}
