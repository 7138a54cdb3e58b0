import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton';
import { Field } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

export interface ControlledFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

type TextFieldProps<Values extends FieldValues> = ControlledFieldProps<Values> & TextInputProps;

/** With `returnKeyType="next"`, the keyboard stays open while `onSubmitEditing` moves the focus. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  hint,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={inputProps.label} hint={hint} error={fieldState.error?.message}>
      <TextInput
        submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
        {...inputProps}
        ref={field.ref}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
      />
    </Field>
  );
}

export function EmailField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return (
    <TextField
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation('common');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'actions.hidePassword' : 'actions.showPassword')}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
