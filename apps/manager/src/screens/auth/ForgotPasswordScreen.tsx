import { emailField } from '@tidystamp/domain';
import { EmailField, EmptyState, Text, useFormSubmission, useSchemaForm } from '@tidystamp/ui';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { SubmitButton } from '../../components/SubmitButton';
import { useRequestPasswordReset } from '../../hooks/account/usePassword';
import type { AuthScreenProps } from '../../navigation/authStack';
import { AuthFormScreen } from './AuthFormScreen';

const resetSchema = object({ email: emailField });

export function ForgotPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  const requestPasswordReset = useRequestPasswordReset();
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  const form = useSchemaForm(resetSchema, () => ({ email: route.params.email }));
  const submission = useFormSubmission(form, async ({ email }) => {
    await requestPasswordReset(email);
    setRecipientEmail(email);
  });

  if (recipientEmail !== null) {
    return (
      <AuthFormScreen title={t('auth.forgotPassword')}>
        <EmptyState
          icon={MailCheck}
          tone="done"
          title={t('auth.reset.sentTitle')}
          message={t('auth.reset.sentMessage', { email: recipientEmail })}
          action={{ label: t('common:actions.done'), onPress: navigation.goBack }}
        />
      </AuthFormScreen>
    );
  }
  return (
    <AuthFormScreen
      title={t('auth.forgotPassword')}
      footer={<SubmitButton label={t('auth.reset.submit')} submission={submission} />}
    >
      <Text color="textSecondary">{t('auth.reset.introduction')}</Text>
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
      />
    </AuthFormScreen>
  );
}
