import { LIMITS } from '@tidystamp/domain';
import {
  Button,
  Column,
  List,
  Notice,
  RowGroupItem,
  SectionTitle,
  spacing,
  Text,
  TextField,
  useDiscardGuard,
  useDisclosure,
  useFormSubmission,
  useToast,
} from '@tidystamp/ui';
import { partition } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ManagerScreen } from '../../components/ManagerScreen';
import { SubmitButton } from '../../components/SubmitButton';
import { useCallable } from '../../hooks/queries/useCallable';
import { useOnlineAction } from '../../hooks/useConnection';
import type { StackScreenProps } from '../../navigation/routeParams';
import { useZoneDrafts } from './useZoneDrafts';
import { ZoneDraftRow } from './ZoneDraftRow';
import { ZoneTypeSheet } from './ZoneTypeSheet';

export function ZoneListFormScreen({ route }: StackScreenProps<'ZoneListForm'>): ReactNode {
  const { t } = useTranslation('manager');
  const { siteId } = route.params;
  const requireOnline = useOnlineAction();
  const showToast = useToast();
  const createZones = useCallable('createZones');
  const form = useForm({ defaultValues: { listText: '' } });
  const listText = useWatch({ control: form.control, name: 'listText' });
  const { drafts, resultingZoneCount, setDraftType } = useZoneDrafts(siteId, listText);
  const [validDrafts, invalidDrafts] = partition(drafts, (draft) => draft.error === null);
  const typeSheet = useDisclosure();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedDraft = drafts[selectedIndex];

  function getValidationMessage(): string | null {
    const [draft] = invalidDrafts;
    if (draft?.error) {
      return t('zones.list.invalid', {
        name: draft.name.slice(0, LIMITS.nameLength),
        reason: t(`zones.list.errors.${draft.error}`),
      });
    }
    if (resultingZoneCount > LIMITS.zonesPerSite) {
      return t('zones.list.overLimit', { total: resultingZoneCount });
    }
    return drafts.length === 0 ? t('zones.list.empty') : null;
  }

  const validationMessage = getValidationMessage();
  const { closeForm } = useDiscardGuard(drafts.length > 0);
  const submission = useFormSubmission(form, async () => {
    if (validationMessage) return;
    const zones = drafts.map(({ zoneId, name, type }) => ({ zoneId, name, type }));
    await createZones.mutateAsync({ siteId, zones });
    closeForm();
    showToast(t('zones.list.added', { count: zones.length }));
  });

  const header = (
    <Column gap="md" style={{ marginBottom: spacing.md }}>
      <TextField
        control={form.control}
        name="listText"
        label={t('zones.list.label')}
        hint={t('zones.list.hint')}
        placeholder={t('zones.list.placeholder')}
        multiline
        autoFocus
        autoCapitalize="sentences"
      />
      {drafts.length > 0 && (
        <Column>
          <SectionTitle title={t('sites.zoneCount', { count: drafts.length })} />
          <Text variant="caption">{t('zones.list.previewHint')}</Text>
        </Column>
      )}
      {invalidDrafts.length > 0 && validDrafts.length > 0 && (
        <Button
          variant="secondary"
          label={t('zones.list.removeInvalid', { count: invalidDrafts.length })}
          onPress={() => form.setValue('listText', validDrafts.map(({ name }) => name).join('\n'))}
        />
      )}
    </Column>
  );

  return (
    <ManagerScreen
      title={t('zones.list.title')}
      navigationButton="close"
      footer={
        <>
          {form.formState.isSubmitted && validationMessage !== null && (
            <Notice message={validationMessage} />
          )}
          <SubmitButton
            label={t('zones.list.submit', { count: drafts.length })}
            submission={submission}
            {...requireOnline(submission.submitForm)}
          />
        </>
      }
    >
      <List
        variant="rows"
        data={drafts}
        renderItem={({ item: draft, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === drafts.length - 1}>
            <ZoneDraftRow
              draft={draft}
              onPress={() => {
                setSelectedIndex(index);
                typeSheet.onOpen();
              }}
            />
          </RowGroupItem>
        )}
        ListHeaderComponent={header}
        // The field grows with its text, and must not scroll out of view as it does.
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {selectedDraft && (
        <ZoneTypeSheet
          {...typeSheet}
          title={selectedDraft.name}
          value={selectedDraft.type}
          onChange={(type) => setDraftType(selectedDraft.zoneId, type)}
        />
      )}
    </ManagerScreen>
  );
}
