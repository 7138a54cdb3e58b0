import { exactStringField, getSearchKey } from '@tidystamp/domain';
import {
  PasswordField,
  TextField,
  useFormSubmission,
  useSchemaForm,
  useToast,
} from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { useDeleteAccount } from '../hooks/account/useAccountDeletion';
import { useOnlineAction } from '../hooks/useConnection';
import { SubmitButton } from './SubmitButton';

/** Ignores case, accents, spacing, and the typographic apostrophe that iOS keyboards insert. */
function getComparisonKey(name: string): string {
  return getSearchKey(name).replace(/[‘’]/g, "'");
}

interface DeleteAccountFormProps {
  /** When present, the user must type it to confirm. */
  organizationName?: string;
}

export function DeleteAccountForm({ organizationName = '' }: DeleteAccountFormProps): ReactNode {
  const { t } = useTranslation('manager');
  const requireOnline = useOnlineAction();
  const showToast = useToast();
  const deleteAccount = useDeleteAccount();
  const schema = object({
    typedName: string()
      .defined()
      .test(
        'organizationName',
        t('settings.deletion.nameMismatch'),
        (typedName) => getComparisonKey(typedName) === getComparisonKey(organizationName),
      ),
    password: exactStringField,
  });
  const form = useSchemaForm(schema, () => ({ typedName: '', password: '' }));
  const submission = useFormSubmission(form, async ({ password }) => {
    await deleteAccount(password);
    showToast(t('settings.deletion.success'));
  });

  return (
    <>
      {organizationName !== '' && (
        <TextField
          control={form.control}
          name="typedName"
          label={t('auth.organizationName')}
          hint={t('settings.deletion.nameHint', { organizationName })}
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        returnKeyType="done"
      />
      <SubmitButton
        variant="destructive"
        label={t('settings.deletion.submit')}
        submission={submission}
        failureMessages={{ wrong_credentials: t('settings.wrongPassword') }}
        {...requireOnline(submission.submitForm)}
      />
    </>
  );
}
