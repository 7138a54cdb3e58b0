import type { NfcAvailability, NfcReader } from '@tidystamp/companion/device/deviceAdapters';
import { showStandInDialog } from '../../apps/showStandInDialog';
import { fetchZoneLabels, formatLabelName } from './zoneLabels';

const BLANK_TAG = 'Blank tag';

/** Reads as an iPhone does. It offers the tags that were written in the manager app. */
export const browserNfcReader: NfcReader = {
  mode: 'onDemand',

  async getAvailability() {
    return (localStorage.getItem('standIn:nfcAvailability') ?? 'enabled') as NfcAvailability;
  },

  async readTag(prompt) {
    const writtenLabels = (await fetchZoneLabels()).filter((label) => label.nfcWritten);
    const choice = await showStandInDialog({
      title: 'NFC reader',
      message: prompt,
      choices: [...writtenLabels.map(formatLabelName), BLANK_TAG, 'Cancel'],
    });
    if (choice === BLANK_TAG) return '';
    return writtenLabels.find((label) => formatLabelName(label) === choice)?.tagUri ?? null;
  },
};
