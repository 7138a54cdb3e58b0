import { buildTagUri, type Site, type Zone } from '@tidystamp/domain';
import { Button, FailureNotice, useFailureToast } from '@tidystamp/ui';
import Printer from 'lucide-react-native/icons/printer';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QrCode } from '../../components/QrCode';
import { useShareLabels } from '../../hooks/documents/useLabels';
import { useDependencies } from '../../hooks/useDependencies';
import { TagScreenLayout } from './TagScreenLayout';

interface NfcUnavailableStateProps {
  site: Site;
  zone: Zone;
  availability: 'disabled' | 'unsupported';
}

export function NfcUnavailableState({
  site,
  zone,
  availability,
}: NfcUnavailableStateProps): ReactNode {
  const { t } = useTranslation('manager');
  const { nfcWriter } = useDependencies().deviceAdapters;
  const showFailureToast = useFailureToast();
  const shareLabels = useShareLabels();
  const canEnableNfc = availability === 'disabled';
  return (
    <TagScreenLayout
      site={site}
      zone={zone}
      illustration={
        <QrCode
          value={buildTagUri(zone.tagToken)}
          size={160}
          label={t('tags.qrCode', { zoneName: zone.name })}
        />
      }
      title={t(`tags.unavailable.${availability}.title`)}
      message={t(`tags.unavailable.${availability}.message`)}
    >
      <FailureNotice error={shareLabels.error} />
      {canEnableNfc && (
        <Button
          icon={Settings}
          label={t('tags.openSettings')}
          onPress={() => nfcWriter.openSettings().catch(showFailureToast)}
        />
      )}
      <Button
        variant={canEnableNfc ? 'secondary' : 'primary'}
        icon={Printer}
        label={t('tags.useQrCode')}
        isLoading={shareLabels.isPending}
        onPress={() => shareLabels.mutate({ site, zones: [zone] })}
      />
    </TagScreenLayout>
  );
}
