import { nameField, type Organization } from '@tidystamp/domain';
import { useDiscardGuard, useFormSubmission, useSchemaForm } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { OrganizationNameField, UserNameField } from '../../components/accountFields';
import { FormFallbackScreen } from '../../components/FormFallbackScreen';
import { FormScreen } from '../../components/FormScreen';
import { useAccount } from '../../hooks/account/useAccount';
import { useRenameOrganization, useUpdateProfile } from '../../hooks/account/useProfile';
import { useOrganization } from '../../hooks/resources/useRecords';

const profileSchema = object({ name: nameField, organizationName: nameField });

function ProfileForm({ organization }: { organization: Organization }): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  const { user } = useAccount();
  const isOwner = organization.ownerUserId === user.id;
  const updateProfile = useUpdateProfile();
  const renameOrganization = useRenameOrganization();
  const form = useSchemaForm(profileSchema, () => ({
    name: user.name,
    organizationName: organization.name,
  }));
  const { closeForm } = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, async ({ name, organizationName }) => {
    await updateProfile.mutateAsync({ name });
    if (isOwner) await renameOrganization.mutateAsync(organizationName);
    closeForm();
  });

  return (
    <FormScreen
      title={t('settings.profile.title')}
      submitLabel={t('common:actions.save')}
      submission={submission}
    >
      <UserNameField
        control={form.control}
        name="name"
        returnKeyType={isOwner ? 'next' : 'done'}
        onSubmitEditing={() => form.setFocus('organizationName')}
      />
      {isOwner && (
        <OrganizationNameField
          control={form.control}
          name="organizationName"
          hint={t('settings.profile.organizationHint')}
          returnKeyType="done"
        />
      )}
    </FormScreen>
  );
}

export function ProfileFormScreen(): ReactNode {
  const { t } = useTranslation('manager');
  const organizationQuery = useOrganization();
  if (!organizationQuery.data) {
    return <FormFallbackScreen title={t('settings.profile.title')} queries={[organizationQuery]} />;
  }
  return <ProfileForm organization={organizationQuery.data} />;
}
