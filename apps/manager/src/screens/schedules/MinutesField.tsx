import { requestSchemas } from '@tidystamp/domain';
import { parseMinutes, type ScheduleRequest } from '@tidystamp/domain/schedules';
import {
  Button,
  Chip,
  Column,
  Field,
  PickerButton,
  Row,
  Sheet,
  spacing,
  Text,
  TextInput,
  useDisclosure,
} from '@tidystamp/ui';
import { useState, type ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type { ValidationError } from 'yup';

/** Fits the longest preset on one line at the default font size. */
const MIN_FIELD_WIDTH = 156;
/** Keeps the field within a 320-point screen at any font size. */
const MAX_WIDTH_SCALE = 1.8;

type Minutes = number | null;

interface MinutesChoices {
  explanation: string;
  presets: Minutes[];
  formatMinutes: (minutes: Minutes) => string;
}

interface MinutesPickerProps extends MinutesChoices {
  value: Minutes;
  /** Rejects with the schema's error for a value that the form would refuse. */
  validateMinutes: (minutes: number) => Promise<unknown>;
  onSelect: (minutes: Minutes) => void;
}

function MinutesPicker({
  explanation,
  presets,
  formatMinutes,
  value,
  validateMinutes,
  onSelect,
}: MinutesPickerProps): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  const [customText, setCustomText] = useState(presets.includes(value) ? '' : String(value));
  const [errorCode, setErrorCode] = useState<string>();
  const customLabel = t('schedules.form.customMinutes');

  function submitCustomText(): void {
    if (customText.trim() === '') {
      onSelect(value);
      return;
    }
    const minutes = parseMinutes(customText);
    validateMinutes(minutes).then(
      () => onSelect(minutes),
      (error: ValidationError) => setErrorCode(error.message),
    );
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.section}>
        <Text variant="caption">{explanation}</Text>
        <Row wrap role="radiogroup" style={styles.presets}>
          {presets.map((minutes) => (
            <Chip
              key={String(minutes)}
              label={formatMinutes(minutes)}
              isSelected={minutes === value && customText === ''}
              onPress={() => onSelect(minutes)}
            />
          ))}
        </Row>
      </ScrollView>
      <Column style={styles.section}>
        <Field label={customLabel} error={errorCode}>
          <TextInput
            label={customLabel}
            value={customText}
            isInvalid={errorCode !== undefined}
            keyboardType="number-pad"
            onChangeText={(text) => {
              setCustomText(text);
              setErrorCode(undefined);
            }}
            onSubmitEditing={submitCustomText}
          />
        </Field>
        <Button label={t('common:actions.done')} onPress={submitCustomText} />
      </Column>
    </>
  );
}

interface MinutesFieldProps extends MinutesChoices {
  form: UseFormReturn<ScheduleRequest>;
  name: 'intervalMin' | 'graceMin';
  label: string;
}

/** Picks one of the common durations, or takes any number of minutes. */
export function MinutesField({ form, name, label, ...choices }: MinutesFieldProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const sheet = useDisclosure();
  const { fontScale } = useWindowDimensions();
  return (
    <Column grow style={{ minWidth: MIN_FIELD_WIDTH * Math.min(fontScale, MAX_WIDTH_SCALE) }}>
      <PickerButton
        label={label}
        valueText={choices.formatMinutes(field.value)}
        error={fieldState.error?.message}
        onPress={sheet.onOpen}
      />
      <Sheet {...sheet} title={label}>
        <MinutesPicker
          {...choices}
          value={field.value}
          validateMinutes={(minutes) =>
            requestSchemas.saveSchedule.validateAt(name, { ...form.getValues(), [name]: minutes })
          }
          onSelect={(minutes) => {
            sheet.onClose();
            field.onChange(minutes);
          }}
        />
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  presets: { columnGap: spacing.sm },
});
