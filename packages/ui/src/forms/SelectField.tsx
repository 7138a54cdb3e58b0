import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { LanguageChips } from '../controls/LanguageChips';
import { useDisclosure } from '../hooks/useDisclosure';
import { MultiOptionSheet, OptionSheet, type Option } from '../overlays/OptionSheet';
import { Field } from './Field';
import { PickerButton } from './PickerButton';
import type { ControlledFieldProps } from './TextField';

const MAX_LISTED_LABELS = 2;

interface SelectFieldProps<Values extends FieldValues, Value> extends ControlledFieldProps<Values> {
  options: Option<Value>[];
}

export function SelectField<Values extends FieldValues, Value>({
  control,
  name,
  options,
  ...fieldProps
}: SelectFieldProps<Values, Value>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const sheet = useDisclosure();
  return (
    <>
      <PickerButton
        {...fieldProps}
        error={fieldState.error?.message}
        valueText={options.find((option) => option.value === field.value)?.label}
        onPress={sheet.onOpen}
      />
      <OptionSheet<Value>
        {...sheet}
        title={fieldProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}

/** "Lobby, Locker room, +2". */
function summarizeLabels(labels: string[]): string | undefined {
  if (labels.length === 0) return undefined;
  const listedLabels = labels.slice(0, MAX_LISTED_LABELS).join(', ');
  const unlistedCount = labels.length - MAX_LISTED_LABELS;
  return unlistedCount > 0 ? `${listedLabels}, +${unlistedCount}` : listedLabels;
}

export function MultiSelectField<Values extends FieldValues, Value>({
  control,
  name,
  options,
  ...fieldProps
}: SelectFieldProps<Values, Value>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const sheet = useDisclosure();
  const selectedValues: Value[] = field.value;
  const selectedOptions = options.filter((option) => selectedValues.includes(option.value));
  return (
    <>
      <PickerButton
        {...fieldProps}
        error={fieldState.error?.message}
        valueText={summarizeLabels(selectedOptions.map((option) => option.label))}
        onPress={sheet.onOpen}
      />
      <MultiOptionSheet
        {...sheet}
        title={fieldProps.label}
        options={options}
        value={selectedValues}
        onChange={field.onChange}
      />
    </>
  );
}

export function LanguageField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: ControlledFieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <Field {...fieldProps}>
      <LanguageChips value={field.value} onChange={field.onChange} />
    </Field>
  );
}
