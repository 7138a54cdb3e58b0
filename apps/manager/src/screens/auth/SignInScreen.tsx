import { emailField, exactStringField } from '@tidystamp/domain';
import {
  Button,
  Column,
  EmailField,
  FailureNotice,
  Logo,
  PasswordField,
  Screen,
  ScrollContent,
  spacing,
  Text,
  useFormSubmission,
  useSchemaForm,
} from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object } from 'yup';
import { useSignIn } from '../../hooks/useSession';

const signInSchema = object({ email: emailField, password: exactStringField });

export function SignInScreen(): ReactNode {
  const { t } = useTranslation('manager');
  const form = useSchemaForm(signInSchema, () => ({ email: '', password: '' }));
  const { submitForm, isSubmitting, error } = useFormSubmission(form, useSignIn());

  return (
    <Screen variant="plain">
      <ScrollContent style={styles.content}>
        <Logo size={64} />
        <Column gap="sm" style={styles.headline}>
          <Text role="heading" variant="display">
            {t('auth.headline')}
          </Text>
          <Text color="textSecondary">{t('auth.signInSubtitle')}</Text>
        </Column>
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
          onSubmitEditing={submitForm}
        />
        <FailureNotice error={error} />
        <Button label={t('auth.signIn')} isLoading={isSubmitting} onPress={submitForm} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: 48 },
  headline: { marginVertical: spacing.sm },
});
