import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraScreen } from '../../components/CameraScreen';
import { useNfcAvailability } from '../../hooks/useNfc';
import { useScanRecorder } from '../../hooks/useScanRecorder';
import { NfcPrompt } from './NfcPrompt';

export function ScannerScreen(): ReactNode {
  const { t } = useTranslation('companion');
  const recordScan = useScanRecorder();
  const nfcAvailability = useNfcAvailability() ?? 'unsupported';

  return (
    <CameraScreen
      title={t('scanner.title')}
      instruction={t('scanner.instruction')}
      rejectionMessage={t('scanner.foreignCode')}
      acceptPayload={(payload) => recordScan(payload, 'qr')}
      footer={
        nfcAvailability !== 'unsupported' && <NfcPrompt isEnabled={nfcAvailability === 'enabled'} />
      }
    />
  );
}
