import { LIMITS } from '@tidystamp/domain';
import {
  BackButton,
  Button,
  Chip,
  Column,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  SelectField,
  spacing,
  TextField,
  useToast,
  ZONE_TYPE_ICONS,
} from '@tidystamp/ui';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReportPhotos } from '../../hooks/usePhotos';
import { useReportForm } from '../../hooks/useReportForm';
import { useZoneDirectory } from '../../hooks/useZoneDirectory';
import type { StackScreenProps } from '../../navigation/routeParams';
import { PhotoField } from './PhotoField';

const PHRASE_KEYS = ['supplies', 'broken', 'noAccess'] as const;

export function ReportProblemScreen({
  navigation,
  route,
}: StackScreenProps<'ReportProblem'>): ReactNode {
  const { t } = useTranslation('companion');
  const showToast = useToast();
  const { zones } = useZoneDirectory();
  const { form, submission, saveDraft } = useReportForm(route.params, () => {
    showToast(t('report.queued'));
    navigation.goBack();
  });
  const photos = useReportPhotos(form, saveDraft, route.params.draft !== undefined);
  const text = useWatch({ control: form.control, name: 'text' });

  function appendPhrase(phrase: string): void {
    if (text.includes(phrase)) return;
    form.setValue('text', `${text.trim()} ${phrase}. `.trimStart(), { shouldValidate: true });
  }

  const footer = (
    <>
      {submission.error !== null && <Notice message={t('report.notSaved')} />}
      <Button
        icon={Send}
        label={t(photos.isAdding ? 'report.addingPhoto' : 'report.send')}
        isLoading={submission.isSubmitting || photos.isAdding}
        onPress={submission.submitForm}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('report.title')} leading={<BackButton variant="close" />} />}
      footer={footer}
    >
      <ScrollContent style={{ gap: spacing.lg }}>
        <SelectField
          control={form.control}
          name="zoneId"
          label={t('report.zone')}
          options={zones.map((zone) => ({
            value: zone.id,
            label: zone.name,
            icon: ZONE_TYPE_ICONS[zone.type],
            group: zone.siteName,
            keywords: zone.siteName,
          }))}
        />
        <Column>
          <TextField
            control={form.control}
            name="text"
            label={t('report.text')}
            hint={t('report.characterCount', { length: text.length, limit: LIMITS.noteLength })}
            placeholder={t('report.placeholder')}
            multiline
          />
          <Row wrap style={{ columnGap: spacing.sm }}>
            {PHRASE_KEYS.map((key) => t(`report.phrases.${key}`)).map((phrase) => (
              <Chip
                key={phrase}
                role="button"
                label={phrase}
                isSelected={text.includes(phrase)}
                trailingIcon={text.includes(phrase) ? Check : Plus}
                onPress={() => appendPhrase(phrase)}
              />
            ))}
          </Row>
        </Column>
        <PhotoField {...photos} />
      </ScrollContent>
    </Screen>
  );
}
