import type {
  NfcAvailability,
  NfcWriter,
  NfcWriteResult,
} from '@tidystamp/manager/device/nfcWriter';
import { showStandInDialog } from '../../apps/showStandInDialog';

const AVAILABILITY_KEY = 'standIn:nfcAvailability';

const RESULTS_BY_CHOICE: Record<string, NfcWriteResult> = {
  'Blank tag': 'written',
  'Read-only tag': 'read_only',
  'Small tag': 'too_small',
  'Bank card': 'unsupported_tag',
  'Move away': 'connection_lost',
  Cancel: 'cancelled',
};

export const browserNfcWriter: NfcWriter = {
  async getAvailability() {
    return (localStorage.getItem(AVAILABILITY_KEY) ?? 'enabled') as NfcAvailability;
  },

  subscribeToAvailability(onChange) {
    window.addEventListener(AVAILABILITY_KEY, onChange);
    return () => window.removeEventListener(AVAILABILITY_KEY, onChange);
  },

  async openSettings() {
    const choice = await showStandInDialog({
      title: 'NFC settings',
      message: 'NFC is off.',
      choices: ['Turn on', 'Leave off'],
    });
    if (choice !== 'Turn on') return;
    localStorage.setItem(AVAILABILITY_KEY, 'enabled');
    window.dispatchEvent(new Event(AVAILABILITY_KEY));
  },

  async writeUri(uri, { signal }) {
    const choice = await showStandInDialog({
      title: 'NFC antenna',
      message: `Writes ${uri} to:`,
      choices: Object.keys(RESULTS_BY_CHOICE),
      signal,
    });
    return RESULTS_BY_CHOICE[choice ?? 'Cancel'] ?? 'cancelled';
  },
};
