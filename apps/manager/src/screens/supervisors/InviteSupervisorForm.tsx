import { emailField, requestSchemas, type Site, type User } from '@tidystamp/domain';
import {
  EmailField,
  Text,
  useDiscardGuard,
  useFormSubmission,
  useSchemaForm,
  useToast,
} from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { getPreselectedSiteIds, SitesField } from '../../components/SitesField';
import { useAccount } from '../../hooks/account/useAccount';
import { useInviteMutation } from '../../hooks/resources/useSupervisors';

interface InviteSupervisorFormProps {
  supervisors: User[];
  sites: Site[];
}

export function InviteSupervisorForm({ supervisors, sites }: InviteSupervisorFormProps): ReactNode {
  const { t } = useTranslation('manager');
  const { user } = useAccount();
  const showToast = useToast();
  const inviteSupervisor = useInviteMutation('inviteSupervisor');
  const organizationEmails = [user, ...supervisors].map(({ email }) => email);
  const schema = requestSchemas.inviteSupervisor.shape({
    email: emailField.notOneOf(organizationEmails, t('supervisors.invite.alreadyJoined')),
  });
  const form = useSchemaForm(schema, () => ({ email: '', siteIds: getPreselectedSiteIds(sites) }));
  const { closeForm } = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, async (request) => {
    await inviteSupervisor.mutateAsync(request);
    showToast(t('supervisors.invite.success', { email: request.email }));
    closeForm();
  });

  return (
    <FormScreen
      title={t('supervisors.invite.title')}
      submitLabel={t('supervisors.invite.submit')}
      submission={submission}
    >
      <Text color="textSecondary">{t('supervisors.description')}</Text>
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        autoComplete="off"
        returnKeyType="done"
      />
      <SitesField
        control={form.control}
        name="siteIds"
        sites={sites}
        hint={t('supervisors.sitesHint')}
      />
    </FormScreen>
  );
}
