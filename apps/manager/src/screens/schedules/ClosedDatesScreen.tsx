import { getLocalDate, requestSchemas, type Site } from '@tidystamp/domain';
import {
  createStylesHook,
  Notice,
  spacing,
  Text,
  useCurrentTime,
  useDiscardGuard,
  useFormSubmission,
  useSchemaForm,
  useToast,
} from '@tidystamp/ui';
import { partition } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MultiDateCalendar } from '../../components/Calendar';
import { ManagerScreen } from '../../components/ManagerScreen';
import { SubmitButton } from '../../components/SubmitButton';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useCallable } from '../../hooks/queries/useCallable';
import { useSite } from '../../hooks/resources/useRecords';
import { useOnlineAction } from '../../hooks/useConnection';
import type { StackScreenProps } from '../../navigation/routeParams';
import { useClosedDatesSummary } from './useClosedDatesSummary';

const closedDatesSchema = requestSchemas.saveSite.pick(['closedDates']);

export function ClosedDatesScreen({ route }: StackScreenProps<'ClosedDates'>): ReactNode {
  const { t } = useTranslation('manager');
  const siteQuery = useSite(route.params.siteId);
  const site = siteQuery.data;
  if (site && !site.archived) return <ClosedDatesForm site={site} />;
  return (
    <UnavailableScreen
      title={t('schedules.closedDates.title')}
      navigationButton="close"
      queries={[siteQuery]}
    />
  );
}

/** Edits the dates from the site's today on. Earlier ones are history, and are saved unchanged. */
function ClosedDatesForm({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  const styles = useStyles();
  const showToast = useToast();
  const requireOnline = useOnlineAction();
  const saveSite = useCallable('saveSite');
  const { siteId, name, address, timeZone } = site;
  const today = getLocalDate(useCurrentTime(), timeZone);

  const form = useSchemaForm(closedDatesSchema, () => ({ closedDates: site.closedDates }));
  const { field, fieldState } = useController({ control: form.control, name: 'closedDates' });
  const { closeForm } = useDiscardGuard(form.formState.isDirty);
  const [pastDates, upcomingDates] = partition(field.value ?? [], (date) => date < today);
  const { count, dates } = useClosedDatesSummary({ closedDates: upcomingDates, timeZone });

  const submission = useFormSubmission(form, async ({ closedDates }) => {
    await saveSite.mutateAsync({ siteId, name, address, timeZone, closedDates });
    closeForm();
    showToast(t('schedules.closedDates.savedToast'));
  });

  return (
    <ManagerScreen
      title={t('schedules.closedDates.title')}
      navigationButton="close"
      footer={
        <>
          <Text aria-live="polite" variant="label" numberOfLines={2}>
            {t('schedules.closedDates.summary', { count, dates })}
          </Text>
          {fieldState.invalid && <Notice message={t('common:validation.too_many_closed_dates')} />}
          <SubmitButton
            label={t('schedules.closedDates.save')}
            submission={submission}
            {...requireOnline(submission.submitForm)}
          />
        </>
      }
    >
      <Text variant="caption" style={styles.explanation}>
        {t('schedules.closedDates.explanation', { siteName: name })}
      </Text>
      <View style={styles.calendar}>
        <MultiDateCalendar
          earliestDate={today}
          value={upcomingDates}
          onChange={(selectedDates) => field.onChange([...pastDates, ...selectedDates].sort())}
        />
      </View>
    </ManagerScreen>
  );
}

const useStyles = createStylesHook((palette) => ({
  explanation: { flexShrink: 0, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  calendar: { flex: 1, backgroundColor: palette.surface },
}));
