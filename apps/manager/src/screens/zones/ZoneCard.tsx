import { useNavigation } from '@react-navigation/native';
import { getFirstName, type Zone } from '@tidystamp/domain';
import { Card, IconTile, StatusBadge, useTimeFormatters, ZONE_TYPE_ICONS } from '@tidystamp/ui';
import Nfc from 'lucide-react-native/icons/nfc';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardHeader } from '../../components/CardHeader';
import type { SlotWithPhase } from '../../hooks/resources/useCurrentSlots';
import { SlotStrip } from './SlotStrip';

interface ZoneCardProps {
  zone: Zone;
  slots: SlotWithPhase[] | undefined;
  now: Date;
}

export function ZoneCard({ zone, slots, now }: ZoneCardProps): ReactNode {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  const { formatTimeAgo } = useTimeFormatters();
  const hasTag = zone.nfcWrittenAt !== null;
  const lastCleaned = zone.lastScanAt
    ? t('zones.cleaned', {
        timeAgo: formatTimeAgo(zone.lastScanAt, now),
        member: getFirstName(zone.lastScanMemberName ?? ''),
      })
    : t('zones.neverCleaned');

  return (
    <Card
      onPress={() => navigation.navigate('ZoneDetail', { siteId: zone.siteId, zoneId: zone.id })}
    >
      <CardHeader
        leading={<IconTile icon={ZONE_TYPE_ICONS[zone.type]} />}
        title={zone.name}
        subtitle={lastCleaned}
        badge={
          <StatusBadge
            tone="neutral"
            icon={hasTag ? Nfc : QrCode}
            label={t(hasTag ? 'zones.tagStatuses.nfc' : 'zones.tagStatuses.qr')}
          />
        }
      />
      {slots && <SlotStrip slots={slots} />}
    </Card>
  );
}
