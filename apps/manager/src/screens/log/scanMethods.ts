import { isScanMethod, type Scan } from '@tidystamp/domain';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Nfc from 'lucide-react-native/icons/nfc';
import QrCode from 'lucide-react-native/icons/qr-code';

export const METHOD_ICONS = { qr: QrCode, nfc: Nfc, manual: Keyboard };

/** The server rejects every method other than QR and NFC as a typed code. */
export function getMethodKey({ method }: Scan): keyof typeof METHOD_ICONS {
  return isScanMethod(method) ? method : 'manual';
}
