import { LIMITS } from '@tidystamp/domain';
import { PasswordField, TextField } from '@tidystamp/ui';
import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

type FieldProps<Values extends FieldValues> = ComponentProps<typeof TextField<Values>>;
type LabeledFieldProps<Values extends FieldValues> = Omit<FieldProps<Values>, 'label'>;

export function UserNameField<Values extends FieldValues>(
  props: LabeledFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation('manager');
  return <TextField label={t('auth.name')} autoComplete="name" autoCapitalize="words" {...props} />;
}

export function OrganizationNameField<Values extends FieldValues>(
  props: LabeledFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation('manager');
  return (
    <TextField
      label={t('auth.organizationName')}
      textContentType="organizationName"
      autoCapitalize="words"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation('manager');
  return (
    <PasswordField
      hint={t('auth.passwordHint', { minLength: LIMITS.minPasswordLength })}
      autoComplete="new-password"
      {...props}
    />
  );
}
