import { emailField, exactStringField } from '@tidystamp/domain';
import { Button, EmailField, PasswordField, useFormSubmission, useSchemaForm } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { SubmitButton } from '../../components/SubmitButton';
import { useSignIn } from '../../hooks/account/useSession';
import type { AuthScreenProps } from '../../navigation/authStack';
import { BrandedScreen } from './BrandedScreen';

const signInSchema = object({ email: emailField, password: exactStringField });

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation('manager');
  const form = useSchemaForm(signInSchema, () => ({ email: '', password: '' }));
  const submission = useFormSubmission(form, useSignIn());

  return (
    <BrandedScreen title={t('auth.headline')} subtitle={t('auth.signInSubtitle')}>
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={t('auth.signIn')} submission={submission} />
      <Button
        variant="secondary"
        label={t('auth.createAccount')}
        onPress={() => navigation.navigate('CreateAccount', { email: form.getValues('email') })}
      />
      <Button
        variant="text"
        label={t('auth.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
    </BrandedScreen>
  );
}
