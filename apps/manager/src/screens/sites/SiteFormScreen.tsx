import { requestSchemas } from '@tidystamp/domain';
import { TextField, useDiscardGuard, useFormSubmission, useSchemaForm } from '@tidystamp/ui';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { getDeviceTimeZone } from '../../device/deviceTimeZone';
import { useCallable } from '../../hooks/useCallable';
import type { StackScreenProps } from '../../navigation/routeParams';

export function SiteFormScreen({ navigation }: StackScreenProps<'SiteForm'>): ReactNode {
  const { t } = useTranslation('manager');
  const saveSite = useCallable('saveSite');
  const form = useSchemaForm(requestSchemas.saveSite, () => ({
    siteId: randomUUID(),
    name: '',
    address: '',
    timeZone: getDeviceTimeZone(),
  }));
  const { disableGuard } = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, async (request) => {
    await saveSite.mutateAsync(request);
    disableGuard();
    navigation.goBack();
  });

  return (
    <FormScreen
      title={t('sites.newSite')}
      submitLabel={t('sites.saveSite')}
      submission={submission}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('sites.name')}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <TextField
        control={form.control}
        name="address"
        label={t('sites.address')}
        autoComplete="street-address"
        returnKeyType="done"
      />
    </FormScreen>
  );
}
