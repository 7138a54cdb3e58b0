import { getFailureReason, type CallFunction, type ErrorReason } from '@tidystamp/domain';
import type { PhotoStore } from '../../device/deviceAdapters';
import type { Clock } from './clock';
import type { IssueItem, ScanItem, UploadItem } from './uploadItems';

/** Refusals of the item itself. Any other error is about the network, the server or the session. */
const ITEM_REFUSAL_REASONS: ErrorReason[] = [
  'invalid_request',
  'photo_too_large',
  'photo_not_jpeg',
  'record_not_found',
  'site_not_assigned',
];

export interface SubmissionDependencies {
  callFunction: CallFunction;
  photoStore: PhotoStore;
  clock: Clock;
}

async function submitScan(
  scan: ScanItem,
  { callFunction, clock }: SubmissionDependencies,
): Promise<ScanItem> {
  const { valid, rejectReason } = await callFunction('submitScan', {
    clientScanId: scan.id,
    memberId: scan.memberId,
    tokenScanned: scan.tagToken,
    method: scan.method,
    scannedAt: new Date(scan.createdAtMs).toISOString(),
    sentAt: new Date(clock.getTimeMs()).toISOString(),
  });
  return { ...scan, status: valid ? 'sent' : 'rejected', rejectReason };
}

async function submitIssue(
  issue: IssueItem,
  { callFunction, photoStore }: SubmissionDependencies,
): Promise<IssueItem> {
  const photos = await Promise.all(issue.photoNames.map((name) => photoStore.readPhoto(name)));
  await callFunction('submitIssue', {
    issueId: issue.id,
    memberId: issue.memberId,
    zoneId: issue.zone.id,
    text: issue.text,
    createdAt: new Date(issue.createdAtMs).toISOString(),
    // A file that no longer exists must not withhold the text and the other photos.
    photos: photos.filter((photo) => photo !== null),
  });
  return { ...issue, status: 'sent' };
}

/** Resolves to the item with its new status, or to null when the attempt must be repeated. */
export async function submitItem(
  item: UploadItem,
  dependencies: SubmissionDependencies,
): Promise<UploadItem | null> {
  try {
    return item.kind === 'scan'
      ? await submitScan(item, dependencies)
      : await submitIssue(item, dependencies);
  } catch (error) {
    const failureReason = ITEM_REFUSAL_REASONS.find((reason) => reason === getFailureReason(error));
    return failureReason ? { ...item, status: 'failed', failureReason } : null;
  }
}
