import { getFailureReason, requestSchemas, type Zone, type ZoneType } from '@tidystamp/domain';
import { suggestZoneType } from '@tidystamp/domain/zoneLists';
import {
  Button,
  PickerButton,
  TextField,
  useDiscardGuard,
  useDisclosure,
  useFailureMessage,
  useFormSubmission,
  useSchemaForm,
} from '@tidystamp/ui';
import { randomUUID } from 'expo-crypto';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useCallable } from '../../hooks/queries/useCallable';
import { useZones } from '../../hooks/resources/useRecords';
import type { StackScreenProps } from '../../navigation/routeParams';
import { useZoneArchival } from './useZoneArchival';
import { ZoneTypeSheet } from './ZoneTypeSheet';

const formSchema = requestSchemas.saveZone.omit(['type']);

export function ZoneFormScreen({ route }: StackScreenProps<'ZoneForm'>): ReactNode {
  const { t } = useTranslation('manager');
  const { siteId, zoneId } = route.params;
  const zonesQuery = useZones(siteId);
  const zone = zonesQuery.data?.find(({ id }) => id === zoneId);

  if (zoneId && !zone) {
    return (
      <UnavailableScreen
        title={t('zones.editZone')}
        navigationButton="close"
        queries={[zonesQuery]}
      />
    );
  }
  return <ZoneForm siteId={siteId} zone={zone} />;
}

function ZoneForm({ siteId, zone }: { siteId: string; zone: Zone | undefined }): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  const getFailureMessage = useFailureMessage();
  const saveZone = useCallable('saveZone');
  const typeSheet = useDisclosure();
  const form = useSchemaForm(formSchema, () => ({
    siteId,
    zoneId: zone?.id ?? randomUUID(),
    name: zone?.name ?? '',
  }));
  const name = useWatch({ control: form.control, name: 'name' });
  const [selectedType, setSelectedType] = useState<ZoneType>();
  const type = selectedType ?? zone?.type ?? suggestZoneType(name);

  const isTypeChanged = selectedType !== undefined && selectedType !== zone?.type;
  const { closeForm, disableGuard } = useDiscardGuard(form.formState.isDirty || isTypeChanged);
  const submission = useFormSubmission(form, async (values) => {
    try {
      await saveZone.mutateAsync({ ...values, type });
      closeForm();
    } catch (error) {
      if (getFailureReason(error) !== 'zone_name_taken') throw error;
      form.setError('name', { message: getFailureMessage(error) }, { shouldFocus: true });
    }
  });

  return (
    <FormScreen
      title={t(zone ? 'zones.editZone' : 'zones.newZone')}
      submitLabel={t('zones.saveZone')}
      submission={submission}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('zones.name')}
        autoFocus={!zone}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <PickerButton
        label={t('zones.type')}
        valueText={t(`common:zoneTypes.${type}`)}
        onPress={typeSheet.onOpen}
      />
      <ZoneTypeSheet
        {...typeSheet}
        title={t('zones.type')}
        value={type}
        onChange={setSelectedType}
      />
      {zone && <ArchiveZoneButton zone={zone} onArchived={disableGuard} />}
    </FormScreen>
  );
}

function ArchiveZoneButton({
  zone,
  onArchived,
}: {
  zone: Zone;
  onArchived: () => void;
}): ReactNode {
  return <Button variant="destructiveText" icon={Archive} {...useZoneArchival(zone, onArchived)} />;
}
