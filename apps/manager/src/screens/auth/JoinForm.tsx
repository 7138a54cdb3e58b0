import { useNavigation } from '@react-navigation/native';
import { LIMITS, nameField, newPasswordField, getFailureReason } from '@tidystamp/domain';
import {
  Button,
  Card,
  Logo,
  Row,
  Text,
  useConfirmation,
  useFormSubmission,
  useLanguage,
  useSchemaForm,
} from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { NewPasswordField, UserNameField } from '../../components/accountFields';
import { SubmitButton } from '../../components/SubmitButton';
import type { InviteDetails } from '../../hooks/account/useOpenedInvite';
import { useAuthAccount, useSignUp } from '../../hooks/account/useSession';
import { useCallable } from '../../hooks/queries/useCallable';
import type { AuthScreenProps } from '../../navigation/authStack';
import { AppLanguageField } from './AppLanguageField';
import { JoinFrame } from './JoinFrame';

const signedOutSchema = object({ name: nameField, password: newPasswordField });
const signedInSchema = object({ name: nameField, password: string().defined() });

interface JoinFormProps {
  inviteCode: string;
  invite: InviteDetails;
  onClose: () => void;
}

/** For someone who is signed out, or signed in with the invite's email. */
export function JoinForm({ inviteCode, invite, onClose }: JoinFormProps): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  const { email, organizationName } = invite;
  const navigation = useNavigation<AuthScreenProps<'Join'>['navigation']>();
  const language = useLanguage();
  const isSignedIn = Boolean(useAuthAccount());
  const requestConfirmation = useConfirmation();
  const signUp = useSignUp();
  const acceptInvite = useCallable('acceptSupervisorInvite');
  const form = useSchemaForm(isSignedIn ? signedInSchema : signedOutSchema, () => ({
    name: '',
    password: '',
  }));
  const submission = useFormSubmission(form, async ({ name, password }) => {
    const createUserRecord = (): Promise<unknown> =>
      acceptInvite.mutateAsync({ inviteCode, name, language });
    await (isSignedIn ? createUserRecord() : signUp({ email, password }, createUserRecord));
    onClose();
  });

  const { isDirty } = form.formState;

  // Closing unmounts the navigator, which useDiscardGuard cannot intercept.
  async function confirmClose(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('common:discard.title'),
      message: t('auth.join.discardMessage'),
      confirmLabel: t('common:discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) onClose();
  }

  return (
    <JoinFrame
      onClose={isDirty ? confirmClose : onClose}
      footer={
        <SubmitButton
          label={t('auth.join.submit')}
          submission={submission}
          failureMessages={{ email_in_use: t('auth.join.wrongPassword') }}
        />
      }
    >
      <Card>
        <Row gap="md">
          <Logo size={48} />
          <Text role="heading" variant="heading">
            {t('auth.join.heading', { organizationName })}
          </Text>
        </Row>
        <Text variant="caption">{t('auth.join.introduction', { email })}</Text>
      </Card>
      <UserNameField
        control={form.control}
        name="name"
        returnKeyType={isSignedIn ? 'done' : 'next'}
        onSubmitEditing={() => form.setFocus('password')}
      />
      {!isSignedIn && (
        <NewPasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          hint={t('auth.join.passwordHint', { minLength: LIMITS.minPasswordLength })}
          returnKeyType="done"
        />
      )}
      {getFailureReason(submission.error) === 'email_in_use' && (
        <Button
          variant="text"
          label={t('auth.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', { email })}
        />
      )}
      <AppLanguageField />
    </JoinFrame>
  );
}
