import { getDeviceTimeZone } from '@tidystamp/client';
import { requestSchemas, type Site } from '@tidystamp/domain';
import {
  Button,
  SelectField,
  TextField,
  useDiscardGuard,
  useFormSubmission,
  useLanguage,
  useSchemaForm,
} from '@tidystamp/ui';
import { randomUUID } from 'expo-crypto';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useCallable } from '../../hooks/queries/useCallable';
import { useSites } from '../../hooks/resources/useRecords';
import type { StackScreenProps } from '../../navigation/routeParams';
import { listTimeZoneOptions } from './timeZoneOptions';
import { useSiteDeletion } from './useSiteDeletion';

export function SiteFormScreen({ route }: StackScreenProps<'SiteForm'>): ReactNode {
  const { t } = useTranslation('manager');
  const { siteId } = route.params;
  const sitesQuery = useSites();
  const site = sitesQuery.data?.find(({ id }) => id === siteId);

  if (siteId && !site) {
    return (
      <UnavailableScreen
        title={t('sites.editSite')}
        navigationButton="close"
        queries={[sitesQuery]}
      />
    );
  }
  return <SiteForm site={site} />;
}

function SiteForm({ site }: { site: Site | undefined }): ReactNode {
  const { t } = useTranslation('manager');
  const language = useLanguage();
  const saveSite = useCallable('saveSite');
  const initialTimeZone = site?.timeZone ?? getDeviceTimeZone();
  const timeZoneOptions = useMemo(
    () => listTimeZoneOptions([initialTimeZone, getDeviceTimeZone()], language),
    [initialTimeZone, language],
  );
  const form = useSchemaForm(requestSchemas.saveSite, () => ({
    siteId: site?.id ?? randomUUID(),
    name: site?.name ?? '',
    address: site?.address ?? '',
    timeZone: initialTimeZone,
  }));
  const { closeForm, disableGuard } = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, async (request) => {
    await saveSite.mutateAsync(request);
    closeForm();
  });

  return (
    <FormScreen
      title={t(site ? 'sites.editSite' : 'sites.newSite')}
      submitLabel={t('sites.saveSite')}
      submission={submission}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('sites.name')}
        autoFocus={!site}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <TextField
        control={form.control}
        name="address"
        label={t('sites.address')}
        autoCapitalize="words"
        autoComplete="street-address"
        returnKeyType="done"
      />
      <SelectField
        control={form.control}
        name="timeZone"
        label={t('sites.timeZone')}
        hint={t('sites.timeZoneHint')}
        options={timeZoneOptions}
      />
      {site && <DeleteSiteButton site={site} onDeleted={disableGuard} />}
    </FormScreen>
  );
}

function DeleteSiteButton({ site, onDeleted }: { site: Site; onDeleted: () => void }): ReactNode {
  return <Button variant="destructiveText" icon={Trash2} {...useSiteDeletion(site, onDeleted)} />;
}
