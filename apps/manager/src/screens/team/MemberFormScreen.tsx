import { requestSchemas, type Member, type Site } from '@tidystamp/domain';
import {
  EmailField,
  LanguageField,
  TextField,
  useDiscardGuard,
  useFormSubmission,
  useLanguage,
  useSchemaForm,
} from '@tidystamp/ui';
import { randomUUID } from 'expo-crypto';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormFallbackScreen } from '../../components/FormFallbackScreen';
import { FormScreen } from '../../components/FormScreen';
import { getPreselectedSiteIds, SitesField } from '../../components/SitesField';
import { useCallable } from '../../hooks/queries/useCallable';
import { useMembers, useSites } from '../../hooks/resources/useRecords';
import type { StackScreenProps } from '../../navigation/routeParams';

interface MemberFormProps extends StackScreenProps<'MemberForm'> {
  title: string;
  member: Member | undefined;
  sites: Site[];
}

function MemberForm({ navigation, route, title, member, sites }: MemberFormProps): ReactNode {
  const { t } = useTranslation('manager');
  const language = useLanguage();
  const saveMember = useCallable('saveMember');
  const form = useSchemaForm(requestSchemas.saveMember, () => ({
    memberId: member?.id ?? randomUUID(),
    name: member?.name ?? '',
    phone: member?.phone ?? '',
    email: member?.email ?? '',
    siteIds: member?.siteIds ?? getPreselectedSiteIds(sites, route.params.siteId),
    language: member?.language ?? language,
  }));
  const { isDirty, isSubmitted } = form.formState;
  const { disableGuard } = useDiscardGuard(isDirty);
  const submission = useFormSubmission(form, async (request) => {
    await saveMember.mutateAsync(request);
    disableGuard();
    if (!navigation.isFocused()) return;
    if (member) navigation.goBack();
    else navigation.replace('MemberDetail', { memberId: request.memberId });
  });

  // The schema reports a missing contact on `phone`, and an email also resolves it.
  const email = useWatch({ control: form.control, name: 'email' });
  const { trigger } = form;
  useEffect(() => {
    if (isSubmitted) void trigger('phone');
  }, [email, isSubmitted, trigger]);

  return (
    <FormScreen title={title} submitLabel={t('team.form.submit')} submission={submission}>
      <TextField
        control={form.control}
        name="name"
        label={t('team.form.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('team.form.phone')}
        keyboardType="phone-pad"
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        label={t('team.form.email')}
        hint={t('team.form.contactHint')}
        autoComplete="off"
        returnKeyType="done"
      />
      <SitesField
        control={form.control}
        name="siteIds"
        sites={sites}
        hint={t('team.form.sitesHint')}
      />
      <LanguageField
        control={form.control}
        name="language"
        label={t('team.form.language')}
        hint={t('team.form.languageHint')}
      />
    </FormScreen>
  );
}

export function MemberFormScreen(props: StackScreenProps<'MemberForm'>): ReactNode {
  const { t } = useTranslation('manager');
  const { memberId } = props.route.params;
  const sitesQuery = useSites();
  const membersQuery = useMembers();
  const member = membersQuery.data?.find(({ id }) => id === memberId);
  const title = t(memberId ? 'team.form.editTitle' : 'team.form.newTitle');

  if (!sitesQuery.data || (memberId && !member)) {
    return <FormFallbackScreen title={title} queries={[sitesQuery, membersQuery]} />;
  }
  return <MemberForm {...props} title={title} member={member} sites={sitesQuery.data} />;
}
