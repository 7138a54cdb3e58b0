import { requestSchemas } from '@tidystamp/domain';
import {
  BackButton,
  Notice,
  Text,
  useDiscardGuard,
  useFormSubmission,
  useLanguage,
  useSchemaForm,
} from '@tidystamp/ui';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrganizationNameField, UserNameField } from '../../components/accountFields';
import { SubmitButton } from '../../components/SubmitButton';
import { useAuthAccount } from '../../hooks/account/useSession';
import { useCallable } from '../../hooks/queries/useCallable';
import type { AuthScreenProps } from '../../navigation/authStack';
import { AccountExitButtons } from './AccountExitButtons';
import { AppLanguageField } from './AppLanguageField';
import { AuthFormScreen } from './AuthFormScreen';

const namesSchema = requestSchemas.createOrganization.omit(['language']);

export function CreateOrganizationScreen({
  navigation,
}: AuthScreenProps<'CreateOrganization'>): ReactNode {
  const { t } = useTranslation('manager');
  const language = useLanguage();
  const email = useAuthAccount()?.email;
  const createOrganization = useCallable('createOrganization');
  const form = useSchemaForm(namesSchema, () => ({ name: '', organizationName: '' }));
  useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, (names) =>
    createOrganization.mutateAsync({ ...names, language }),
  );

  return (
    <AuthFormScreen
      title={t('auth.organization.title')}
      leading={navigation.canGoBack() && <BackButton />}
      footer={<SubmitButton label={t('auth.organization.submit')} submission={submission} />}
    >
      <Text color="textSecondary">{t('auth.organization.introduction', { email })}</Text>
      <UserNameField
        control={form.control}
        name="name"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('organizationName')}
      />
      <OrganizationNameField control={form.control} name="organizationName" returnKeyType="done" />
      <AppLanguageField />
      <Notice tone="primary" icon={Info} message={t('auth.invitedHint')} />
      <AccountExitButtons onDelete={() => navigation.navigate('DeleteAuthAccount')} />
    </AuthFormScreen>
  );
}
