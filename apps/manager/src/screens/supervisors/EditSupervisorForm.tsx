import { requestSchemas, type Site, type User } from '@tidystamp/domain';
import {
  Avatar,
  Button,
  Card,
  RowContent,
  Text,
  useDiscardGuard,
  useFormSubmission,
  useSchemaForm,
} from '@tidystamp/ui';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { SitesField } from '../../components/SitesField';
import { useCallable } from '../../hooks/queries/useCallable';
import { useInviteMutation } from '../../hooks/resources/useSupervisors';
import { useDestructiveAction } from '../../hooks/useDestructiveAction';

interface EditSupervisorFormProps {
  supervisor: User;
  sites: Site[];
}

export function EditSupervisorForm({ supervisor, sites }: EditSupervisorFormProps): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  const { id: userId, name, email, siteIds } = supervisor;
  const updateSites = useCallable('updateSupervisorSites');
  const removeSupervisor = useInviteMutation('removeSupervisor');
  const form = useSchemaForm(requestSchemas.updateSupervisorSites, () => ({ userId, siteIds }));
  const { closeForm } = useDiscardGuard(form.formState.isDirty);

  const submission = useFormSubmission(form, (request) =>
    updateSites.mutateAsync(request, { onSuccess: closeForm }),
  );

  const removeAction = useDestructiveAction({
    label: t('supervisors.remove.action'),
    title: t('supervisors.remove.question', { name }),
    message: t('supervisors.remove.consequence'),
    onConfirm: () => removeSupervisor.mutateAsync({ userId }, { onSuccess: closeForm }),
  });

  return (
    <FormScreen
      title={t('supervisors.editTitle')}
      submitLabel={t('common:actions.save')}
      submission={submission}
    >
      <Card>
        <RowContent leading={<Avatar name={name} size="large" />} title={name}>
          <Text variant="caption" numberOfLines={1}>
            {email}
          </Text>
        </RowContent>
      </Card>
      <SitesField
        control={form.control}
        name="siteIds"
        sites={sites}
        hint={t('supervisors.sitesHint')}
      />
      <Button variant="destructiveText" icon={UserX} {...removeAction} />
    </FormScreen>
  );
}
