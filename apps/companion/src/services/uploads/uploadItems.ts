import {
  ZONE_TYPES,
  type ErrorReason,
  type RejectReason,
  type ScanMethod,
} from '@tidystamp/domain';
import { array, number, object, string, type InferType } from 'yup';

const requiredString = string().required();

/** The zone as the phone knew it when the item was created. */
const zoneSummarySchema = object({
  id: requiredString,
  name: requiredString,
  type: requiredString.oneOf(ZONE_TYPES),
  siteId: requiredString,
  siteName: requiredString,
  timeZone: requiredString,
});

const commonFields = {
  id: requiredString,
  memberId: requiredString,
  createdAtMs: number().required(),
  /** `sent` and `rejected` are the server's verdicts. A `failed` item was refused and not stored. */
  status: requiredString.oneOf(['waiting', 'sent', 'rejected', 'failed'] as const),
  statusChangedAtMs: number().required(),
  failureReason: string<ErrorReason>().defined().nullable(),
};

export const scanItemSchema = object({
  ...commonFields,
  kind: requiredString.oneOf(['scan'] as const),
  zone: zoneSummarySchema.defined().nullable(),
  tagToken: requiredString,
  tagTokenHash: requiredString,
  method: string<ScanMethod>().required(),
  rejectReason: string<RejectReason>().defined().nullable(),
}).required();

export const issueItemSchema = object({
  ...commonFields,
  kind: requiredString.oneOf(['issue'] as const),
  zone: zoneSummarySchema.required(),
  text: requiredString,
  photoNames: array(requiredString).required(),
}).required();

export type ZoneSummary = InferType<typeof zoneSummarySchema>;
export type ScanItem = InferType<typeof scanItemSchema>;
export type IssueItem = InferType<typeof issueItemSchema>;
export type UploadItem = ScanItem | IssueItem;
export type UploadStatus = UploadItem['status'];
