import { emailField, newPasswordField, requestSchemas } from '@tidystamp/domain';
import {
  EmailField,
  Notice,
  useDiscardGuard,
  useFormSubmission,
  useLanguage,
  useSchemaForm,
} from '@tidystamp/ui';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  NewPasswordField,
  OrganizationNameField,
  UserNameField,
} from '../../components/accountFields';
import { SubmitButton } from '../../components/SubmitButton';
import { useSignUp } from '../../hooks/account/useSession';
import { useCallable } from '../../hooks/queries/useCallable';
import type { AuthScreenProps } from '../../navigation/authStack';
import { AppLanguageField } from './AppLanguageField';
import { AuthFormScreen } from './AuthFormScreen';

const accountSchema = requestSchemas.createOrganization
  .omit(['language'])
  .shape({ email: emailField, password: newPasswordField });

export function CreateAccountScreen({ route }: AuthScreenProps<'CreateAccount'>): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  const language = useLanguage();
  const signUp = useSignUp();
  const createOrganization = useCallable('createOrganization');
  const form = useSchemaForm(accountSchema, () => ({
    name: '',
    organizationName: '',
    email: route.params.email,
    password: '',
  }));
  useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, ({ email, password, ...names }) =>
    signUp({ email, password }, () => createOrganization.mutateAsync({ ...names, language })),
  );

  return (
    <AuthFormScreen
      title={t('auth.createAccount')}
      footer={
        <SubmitButton
          label={t('auth.createAccount')}
          submission={submission}
          failureMessages={{ already_in_organization: t('common:failures.email_in_use') }}
        />
      }
    >
      <Notice tone="primary" icon={Info} message={t('auth.invitedHint')} />
      <UserNameField
        control={form.control}
        name="name"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('organizationName')}
      />
      <OrganizationNameField
        control={form.control}
        name="organizationName"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        returnKeyType="done"
      />
      <AppLanguageField />
    </AuthFormScreen>
  );
}
