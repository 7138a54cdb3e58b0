import { useNavigation } from '@react-navigation/native';
import { buildTagUri, getLocalDate, type Site, type Zone } from '@tidystamp/domain';
import {
  Button,
  Card,
  Column,
  FailureNotice,
  spacing,
  StatusBadge,
  Text,
  useTimeFormatters,
} from '@tidystamp/ui';
import Nfc from 'lucide-react-native/icons/nfc';
import Printer from 'lucide-react-native/icons/printer';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QrCode } from '../../components/QrCode';
import { useAccount } from '../../hooks/account/useAccount';
import { useNfcAvailability } from '../../hooks/device/useNfc';
import { useShareLabels } from '../../hooks/documents/useLabels';
import { useOnlineAction } from '../../hooks/useConnection';

const QR_CODE_SIZE = 200;

interface ZoneLabelSectionProps {
  site: Site;
  zone: Zone;
  now: Date;
}

/** The zone's QR code, with the actions that put it on a label or an NFC tag. */
export function ZoneLabelSection({ site, zone, now }: ZoneLabelSectionProps): ReactNode {
  const { t } = useTranslation('manager');
  const { formatShortDate } = useTimeFormatters();
  const navigation = useNavigation();
  const { isManager } = useAccount();
  const requireOnline = useOnlineAction();
  const shareLabels = useShareLabels();
  const nfcAvailability = useNfcAvailability();
  const hasNfc = nfcAvailability === 'enabled' || nfcAvailability === 'disabled';

  function formatWriteDate(writtenAt: Date): string {
    const writeDate = getLocalDate(writtenAt, site.timeZone);
    return formatShortDate(writeDate, getLocalDate(now, site.timeZone));
  }

  return (
    <>
      <Card style={{ alignItems: 'center', gap: spacing.sm }}>
        <QrCode
          value={buildTagUri(zone.tagToken)}
          size={QR_CODE_SIZE}
          label={t('zones.qrCode', { name: zone.name })}
        />
        <Column style={{ alignSelf: 'stretch' }}>
          <Text variant="heading" align="center">
            {zone.name}
          </Text>
          <Text variant="caption" align="center">
            {site.name}
          </Text>
        </Column>
        {zone.nfcWrittenAt && (
          <StatusBadge
            tone="done"
            icon={Nfc}
            label={t('zones.nfcWritten', { date: formatWriteDate(zone.nfcWrittenAt) })}
          />
        )}
      </Card>
      <FailureNotice error={shareLabels.error} />
      <Button
        icon={Printer}
        label={t('zones.printLabel')}
        isLoading={shareLabels.isPending}
        onPress={() => shareLabels.mutate({ site, zones: [zone] })}
      />
      {isManager && hasNfc && (
        <Button
          variant="secondary"
          icon={SmartphoneNfc}
          label={t('zones.writeTag')}
          {...requireOnline(() =>
            navigation.navigate('WriteNfcTag', { siteId: site.id, zoneId: zone.id }),
          )}
        />
      )}
    </>
  );
}
