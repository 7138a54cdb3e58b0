import { useMutation } from '@tanstack/react-query';
import { Button, Icon, MIN_TOUCH_SIZE, Row, Text, useToast } from '@tidystamp/ui';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OnDemandNfcReader } from '../../device/deviceAdapters';
import { useDependencies } from '../../hooks/useDependencies';
import { useTagRecorder } from '../../hooks/useNfc';

function ReadTagButton({ nfcReader }: { nfcReader: OnDemandNfcReader }): ReactNode {
  const { t } = useTranslation('companion');
  const recordTag = useTagRecorder();
  const showToast = useToast();
  const tagRead = useMutation({
    mutationFn: async () => {
      const payload = await nfcReader.readTag(t('scanner.nfcSheetPrompt'));
      if (payload !== null) await recordTag(payload);
    },
    onError: () => showToast(t('scanner.nfcFailed')),
  });

  return (
    <Button
      variant="secondary"
      icon={SmartphoneNfc}
      label={t('scanner.readTag')}
      isLoading={tagRead.isPending}
      onPress={tagRead.mutate}
    />
  );
}

export function NfcPrompt({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const { t } = useTranslation('companion');
  const { nfcReader } = useDependencies().deviceAdapters;

  if (nfcReader.mode === 'onDemand') return <ReadTagButton nfcReader={nfcReader} />;
  return isEnabled ? (
    <Row gap="md" justify="center" style={{ minHeight: MIN_TOUCH_SIZE }}>
      <Icon icon={SmartphoneNfc} color="primary" size={24} />
      <Text variant="medium">{t('scanner.nfcReady')}</Text>
    </Row>
  ) : (
    <Button
      variant="secondary"
      icon={SmartphoneNfc}
      label={t('scanner.turnNfcOn')}
      onPress={nfcReader.openNfcSettings}
    />
  );
}
