import {
  requestSchemas,
  type Schedule,
  type ScheduleTiming,
  type Site,
  type Zone,
} from '@tidystamp/domain';
import { buildScheduleRequest, type ScheduleRequest } from '@tidystamp/domain/schedules';
import {
  MultiSelectField,
  Notice,
  Row,
  useDiscardGuard,
  useFormSubmission,
  useSchemaForm,
  useToast,
  ZONE_TYPE_ICONS,
} from '@tidystamp/ui';
import { upperFirst } from 'es-toolkit/string';
import { randomUUID } from 'expo-crypto';
import Pause from 'lucide-react-native/icons/pause';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { useNotificationPrompt } from '../../hooks/device/useNotificationPermission';
import { useCallable } from '../../hooks/queries/useCallable';
import { DaysField } from './DaysField';
import { MinutesField } from './MinutesField';
import { SchedulePreview } from './SchedulePreview';
import { formatInterval } from './scheduleSentence';
import { WindowFields } from './WindowFields';

const INTERVAL_PRESETS = [null, 15, 30, 60, 120, 180, 240, 360];
const GRACE_PRESETS = [0, 5, 10, 15, 30, 60];

const DEFAULT_TIMING: ScheduleTiming = {
  daysOfWeek: [1, 2, 3, 4, 5],
  windowStart: '08:00',
  windowEnd: '18:00',
  endsNextDay: false,
  intervalMin: 120,
  graceMin: 10,
};

interface ScheduleFormProps {
  title: string;
  site: Site;
  zones: Zone[];
  /** Undefined for a new schedule. */
  schedule: Schedule | undefined;
}

function createDefaultValues({ site, zones, schedule }: ScheduleFormProps): ScheduleRequest {
  if (schedule) return buildScheduleRequest(schedule);
  const zoneIds = zones.map((zone) => zone.id);
  return { ...DEFAULT_TIMING, scheduleId: randomUUID(), siteId: site.id, zoneIds, active: true };
}

export function ScheduleForm(props: ScheduleFormProps): ReactNode {
  const { title, site, zones, schedule } = props;
  const { t } = useTranslation('manager');
  const showToast = useToast();
  const showNotificationPrompt = useNotificationPrompt();
  const saveSchedule = useCallable('saveSchedule');
  const form = useSchemaForm(requestSchemas.saveSchedule, () => createDefaultValues(props));
  const { control, formState, trigger } = form;
  const { closeForm } = useDiscardGuard(formState.isDirty);
  const values = form.watch();
  // The live value, so that saving does not undo a pause made on another phone meanwhile.
  const active = schedule?.active ?? true;

  // These rules span two fields each, so their errors follow every change and not only a submit.
  useEffect(() => {
    void trigger(['windowEnd', 'graceMin']);
  }, [
    trigger,
    values.windowStart,
    values.windowEnd,
    values.endsNextDay,
    values.intervalMin,
    values.graceMin,
  ]);

  const submission = useFormSubmission(form, async (request) => {
    await saveSchedule.mutateAsync({ ...request, active });
    closeForm();
    await showNotificationPrompt();
    showToast(t('schedules.form.savedToast'));
  });

  return (
    <FormScreen title={title} submitLabel={t('schedules.form.save')} submission={submission}>
      {!active && <Notice tone="due" icon={Pause} message={t('schedules.form.pausedNotice')} />}
      <MultiSelectField
        control={control}
        name="zoneIds"
        label={t('schedules.form.zones', { siteName: site.name })}
        options={zones.map(({ id, name, type }) => ({
          value: id,
          label: name,
          icon: ZONE_TYPE_ICONS[type],
        }))}
      />
      <DaysField control={control} />
      <WindowFields control={control} />
      <Row wrap gap="md" align="flex-start">
        <MinutesField
          form={form}
          name="intervalMin"
          label={t('schedules.form.repeat')}
          explanation={t('schedules.form.repeatHint')}
          presets={INTERVAL_PRESETS}
          formatMinutes={(minutes) =>
            minutes ? upperFirst(formatInterval(minutes, t)) : t('schedules.form.onceInWindow')
          }
        />
        <MinutesField
          form={form}
          name="graceMin"
          label={t('schedules.form.grace')}
          explanation={t('schedules.form.graceHint')}
          presets={GRACE_PRESETS}
          formatMinutes={(minutes) =>
            minutes ? t('schedules.form.minutes', { minutes }) : t('schedules.form.noGrace')
          }
        />
      </Row>
      {!formState.errors.windowEnd && (
        <SchedulePreview
          timing={{ ...values, endsNextDay: values.endsNextDay ?? false }}
          site={site}
          isNewSchedule={!schedule}
        />
      )}
    </FormScreen>
  );
}
