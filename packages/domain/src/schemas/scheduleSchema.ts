import { array, boolean, number, object } from 'yup';
import { LIMITS } from '../limits';
import { booleanField, idField, localTimeField } from './fields';

export const scheduleSchema = object({
  scheduleId: idField,
  siteId: idField,
  zoneIds: array(idField)
    .strict()
    .required('required')
    .min(1, 'zones_required')
    .max(LIMITS.zonesPerSite),
  daysOfWeek: array(number().strict().required('required').integer().min(0).max(6))
    .strict()
    .required('required')
    .min(1, 'days_required')
    .max(7),
  windowStart: localTimeField,
  windowEnd: localTimeField
    .test(
      'order',
      'window_end_before_start',
      (windowEnd, { parent }) => parent.endsNextDay === true || windowEnd > parent.windowStart,
    )
    .test(
      'duration',
      'window_too_long',
      (windowEnd, { parent }) => parent.endsNextDay !== true || windowEnd <= parent.windowStart,
    ),
  endsNextDay: boolean().strict().nullable(),
  intervalMin: number()
    .strict()
    .typeError('interval_out_of_range')
    .defined('required')
    .nullable()
    .integer('interval_out_of_range')
    .min(LIMITS.minIntervalMinutes, 'interval_out_of_range')
    .max(LIMITS.maxIntervalMinutes, 'interval_out_of_range'),
  graceMin: number()
    .strict()
    .typeError('grace_out_of_range')
    .required('required')
    .integer('grace_out_of_range')
    .min(0, 'grace_out_of_range')
    .max(LIMITS.maxGraceMinutes, 'grace_out_of_range')
    .test(
      'interval',
      'grace_exceeds_interval',
      (graceMin, { parent }) => parent.intervalMin === null || graceMin <= parent.intervalMin,
    ),
  active: booleanField,
});
