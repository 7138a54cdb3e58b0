import {
  getFailureReason,
  type CallableRequest,
  type CallFunction,
  type ErrorReason,
  type ScanVerdict,
} from '@tidystamp/domain';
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

function buildScanRequest(scan: ScanItem, clock: Clock): CallableRequest<'submitScan'> {
  return {
    clientScanId: scan.id,
    memberId: scan.memberId,
    tokenScanned: scan.tagToken,
    method: scan.method,
    scannedAt: new Date(scan.createdAtMs).toISOString(),
    sentAt: new Date(clock.getTimeMs()).toISOString(),
  };
}

function applyVerdict(scan: ScanItem, { valid, rejectReason }: ScanVerdict): ScanItem {
  return { ...scan, status: valid ? 'sent' : 'rejected', rejectReason };
}

async function submitScan(
  scan: ScanItem,
  { callFunction, clock }: SubmissionDependencies,
): Promise<ScanItem> {
  return applyVerdict(scan, await callFunction('submitScan', buildScanRequest(scan, clock)));
}

async function submitScans(
  scans: ScanItem[],
  { callFunction, clock }: SubmissionDependencies,
): Promise<ScanItem[]> {
  const requests = scans.map((scan) => buildScanRequest(scan, clock));
  const { verdicts } = await callFunction('submitScans', { scans: requests });
  return scans.map((scan) => {
    const verdict = verdicts.find(({ clientScanId }) => clientScanId === scan.id);
    if (!verdict) throw new Error(`submitScans returned no verdict for clientScanId ${scan.id}`);
    return applyVerdict(scan, verdict);
  });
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

async function submitItem(
  item: UploadItem,
  dependencies: SubmissionDependencies,
): Promise<UploadItem> {
  try {
    return item.kind === 'scan'
      ? await submitScan(item, dependencies)
      : await submitIssue(item, dependencies);
  } catch (error) {
    const failureReason = ITEM_REFUSAL_REASONS.find((reason) => reason === getFailureReason(error));
    if (!failureReason) throw error;
    return { ...item, status: 'failed', failureReason };
  }
}

/**
 * Sends one item, or several scans, in one request. Resolves to the items with their new status,
 * and rejects when the attempt must be repeated.
 */
export async function submitItems(
  items: UploadItem[],
  dependencies: SubmissionDependencies,
): Promise<UploadItem[]> {
  if (items.length > 1 && items.every((item) => item.kind === 'scan')) {
    return submitScans(items, dependencies);
  }
  return Promise.all(items.map((item) => submitItem(item, dependencies)));
}
