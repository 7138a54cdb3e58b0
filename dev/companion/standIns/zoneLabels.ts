import { FUNCTIONS_REGION } from '@tidystamp/domain';
import { getApp } from 'firebase/app';
import { getFunctions, httpsCallable } from 'firebase/functions';
import type { ZoneLabel } from '../../functions/listZoneLabels';

const STORAGE_KEY = 'standIn:zoneLabels';

/** The emulator's current labels. Offline, the last list, since printed labels need no network. */
export async function fetchZoneLabels(): Promise<ZoneLabel[]> {
  const functions = getFunctions(getApp(), FUNCTIONS_REGION);
  const listZoneLabels = httpsCallable<void, { labels: ZoneLabel[] }>(functions, 'listZoneLabels');
  try {
    const { labels } = (await listZoneLabels()).data;
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(labels));
    return labels;
  } catch {
    return JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '[]');
  }
}

export function formatLabelName({ zoneName, siteName }: ZoneLabel): string {
  return `${zoneName} · ${siteName}`;
}
