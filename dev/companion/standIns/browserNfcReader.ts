import type { NfcAvailability, NfcReader } from '@tidystamp/companion/device/deviceAdapters';
import { showStandInDialog } from '../../apps/showStandInDialog';
import { fetchZoneLabels, formatLabelName } from './zoneLabels';

const AVAILABILITY_KEY = 'standIn:nfcAvailability';
const BLANK_TAG = 'Blank tag';

async function getAvailability(): Promise<NfcAvailability> {
  return (localStorage.getItem(AVAILABILITY_KEY) ?? 'enabled') as NfcAvailability;
}

/** Offers the tags that were written in the manager app. */
async function readTag(prompt: string): Promise<string | null> {
  const writtenLabels = (await fetchZoneLabels()).filter((label) => label.nfcWritten);
  const choice = await showStandInDialog({
    title: 'NFC reader',
    message: prompt,
    choices: [...writtenLabels.map(formatLabelName), BLANK_TAG, 'Cancel'],
  });
  if (choice === BLANK_TAG) return '';
  return writtenLabels.find((label) => formatLabelName(label) === choice)?.tagUri ?? null;
}

const iosReader: NfcReader = { mode: 'onDemand', getAvailability, readTag };

/** F2 holds a tag to the phone. */
const androidReader: NfcReader = {
  mode: 'continuous',
  getAvailability,
  subscribeToTags(onPayload) {
    async function handleKeyUp({ key }: KeyboardEvent): Promise<void> {
      const payload = key === 'F2' ? await readTag('Hold a tag to the phone.') : null;
      if (payload !== null) onPayload(payload);
    }
    window.addEventListener('keyup', handleKeyUp);
    return () => window.removeEventListener('keyup', handleKeyUp);
  },
  async openNfcSettings() {
    localStorage.removeItem(AVAILABILITY_KEY);
    location.reload();
  },
};

export const browserNfcReader =
  localStorage.getItem('standIn:nfcMode') === 'continuous' ? androidReader : iosReader;
