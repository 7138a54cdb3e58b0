import { array, number, object, string } from 'yup';
import { LIMITS } from '../limits';
import { MISS_REASONS, ZONE_TYPES } from '../records';
import { isTimeZone } from '../time/timeZones';
import {
  addressField,
  booleanField,
  datetimeField,
  emailField,
  exactStringField,
  idField,
  inviteCodeField,
  languageField,
  localDateField,
  nameField,
  noteField,
  optionalDatetimeField,
  optionalEmailField,
  optionalIdField,
  optionalPhoneField,
  siteIdsField,
} from './fields';
import { scheduleSchema } from './scheduleSchema';

export const MAX_ACKNOWLEDGED_SLOTS_PER_REQUEST = 500;
export const MAX_SCANS_PER_REQUEST = 100;

const emptySchema = object({});
const zoneIdSchema = object({ zoneId: idField });
const memberIdSchema = object({ memberId: idField });
const inviteCodeSchema = object({ inviteCode: inviteCodeField });
const pushTokenSchema = object({
  pushToken: exactStringField.matches(/^(ios|android):[!-~]{1,1000}$/),
});
const zoneSchema = zoneIdSchema.shape({
  name: nameField,
  type: exactStringField.oneOf(ZONE_TYPES),
});
const scanSchema = object({
  clientScanId: idField,
  tokenScanned: exactStringField.max(200),
  method: exactStringField.max(20),
  scannedAt: datetimeField,
  sentAt: optionalDatetimeField,
  memberId: optionalIdField,
});

/** The request schema of each callable. A form validates with the schema of its callable. */
export const requestSchemas = {
  createOrganization: object({
    name: nameField,
    organizationName: nameField,
    language: languageField,
  }),
  deleteAccount: emptySchema,
  registerPushToken: pushTokenSchema,
  unregisterPushToken: pushTokenSchema,

  inviteSupervisor: object({ email: emailField, siteIds: siteIdsField }),
  listSupervisorInvites: emptySchema,
  cancelSupervisorInvite: object({ inviteId: idField }),
  getSupervisorInvite: inviteCodeSchema,
  acceptSupervisorInvite: inviteCodeSchema.shape({ name: nameField, language: languageField }),
  updateSupervisorSites: object({ userId: idField, siteIds: siteIdsField }),
  removeSupervisor: object({ userId: idField }),

  saveSite: object({
    siteId: idField,
    name: nameField,
    address: addressField,
    timeZone: exactStringField.test('timeZone', 'time_zone_invalid', isTimeZone),
    /** When absent, the stored dates are kept. */
    closedDates: array(localDateField)
      .strict()
      .nullable()
      .max(LIMITS.closedDatesPerSite, 'too_many_closed_dates'),
  }),
  archiveSite: object({ siteId: idField }),
  saveZone: zoneSchema.shape({ siteId: idField }),
  createZones: object({
    siteId: idField,
    zones: array(zoneSchema.required('required')).required('required').min(1, 'zones_required'),
  }),
  archiveZone: zoneIdSchema,
  regenerateZoneCode: zoneIdSchema,
  recordNfcWrite: zoneIdSchema.shape({
    tokenVersion: number().strict().required('required').integer().min(1),
  }),

  saveMember: memberIdSchema.shape({
    name: nameField,
    phone: optionalPhoneField.test('contact', 'contact_required', (phone, { parent }) =>
      Boolean(phone || parent.email),
    ),
    email: optionalEmailField,
    siteIds: siteIdsField,
    language: languageField,
  }),
  createMemberInvite: memberIdSchema,
  sendInviteEmail: memberIdSchema,
  revokeMemberAccess: memberIdSchema,
  setMemberDisabled: memberIdSchema.shape({ disabled: booleanField }),
  issueMemberToken: inviteCodeSchema,
  getMemberAssignments: emptySchema,

  submitScan: scanSchema,
  submitScans: object({
    scans: array(scanSchema.required('required'))
      .required('required')
      .min(1)
      .max(MAX_SCANS_PER_REQUEST),
  }),

  saveSchedule: scheduleSchema,
  deleteSchedule: object({ scheduleId: idField }),
  acknowledgeAlerts: object({
    slotIds: array(idField)
      .strict()
      .required('required')
      .min(1)
      .max(MAX_ACKNOWLEDGED_SLOTS_PER_REQUEST),
    missReason: string().strict().oneOf(MISS_REASONS).nullable(),
  }),

  submitIssue: object({
    issueId: idField,
    zoneId: idField,
    text: noteField.required('required'),
    createdAt: datetimeField,
    /** Base64 JPEG data. The handler checks each photo's size and format. */
    photos: array(exactStringField)
      .strict()
      .required('required')
      .max(LIMITS.photosPerIssue, 'too_many_photos'),
    memberId: optionalIdField,
  }),
  getIssuePhotoUrls: object({ issueId: idField }),
  resolveIssue: object({ issueId: idField, resolutionNote: noteField.nullable() }),
};
