import { exactStringField, getFailureReason, newPasswordField } from '@tidystamp/domain';
import {
  PasswordField,
  useDiscardGuard,
  useFormSubmission,
  useSchemaForm,
  useToast,
} from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { NewPasswordField } from '../../components/accountFields';
import { FormScreen } from '../../components/FormScreen';
import { useChangePassword } from '../../hooks/account/usePassword';

const passwordSchema = object({ currentPassword: exactStringField, newPassword: newPasswordField });

export function PasswordFormScreen(): ReactNode {
  const { t } = useTranslation('manager');
  const showToast = useToast();
  const changePassword = useChangePassword();
  const form = useSchemaForm(passwordSchema, () => ({ currentPassword: '', newPassword: '' }));
  const { closeForm } = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, async ({ currentPassword, newPassword }) => {
    try {
      await changePassword(currentPassword, newPassword);
    } catch (error) {
      if (getFailureReason(error) !== 'wrong_credentials') throw error;
      form.setError('currentPassword', { message: t('settings.wrongPassword') });
      return;
    }
    showToast(t('settings.password.success'));
    closeForm();
  });

  return (
    <FormScreen
      title={t('settings.password.title')}
      submitLabel={t('settings.password.submit')}
      submission={submission}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('settings.password.current')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('settings.password.new')}
        returnKeyType="done"
      />
    </FormScreen>
  );
}
