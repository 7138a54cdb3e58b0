import { formatTime, type ZoneType } from '@tidystamp/domain';
import { listScanMarkers } from '@tidystamp/domain/scanMarkers';
import {
  Avatar,
  Column,
  Icon,
  IconTile,
  ListRow,
  Row,
  Text,
  useLanguage,
  ZONE_TYPE_ICONS,
} from '@tidystamp/ui';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LogScan } from '../../services/scanLog/logState';
import { ArrivalHighlight } from './ArrivalHighlight';
import { getMethodKey, METHOD_ICONS } from './scanMethods';
import type { ScanSelection } from './ScanSheet';
import { useMarkerLabel } from './useMarkerLabel';

interface ScanRowProps extends ScanSelection {
  scan: LogScan;
  title: string;
  subtitle: string;
  /** What leads the row of a valid scan. */
  icon: ZoneType | 'member' | 'check';
  onPress: (selection: ScanSelection) => void;
}

function LeadingIcon({ scan, icon }: Pick<ScanRowProps, 'scan' | 'icon'>): ReactNode {
  if (!scan.valid) return <IconTile icon={Ban} tone="missed" />;
  if (icon === 'member') return <Avatar name={scan.memberName} />;
  if (icon === 'check') return <IconTile icon={Check} tone="done" />;
  return <IconTile icon={ZONE_TYPE_ICONS[icon]} />;
}

/** The row's one extra line: why the scan did not count, or else its first marker. */
function ExtraLine({ scan, isRapid }: Pick<ScanRowProps, 'scan' | 'isRapid'>): ReactNode {
  const { t } = useTranslation('common');
  const getMarkerLabel = useMarkerLabel();
  if (scan.rejectReason) {
    return (
      <Text variant="caption" color="missed">
        {t(`rejectReasons.${scan.rejectReason}`)}
      </Text>
    );
  }
  const [marker] = listScanMarkers(scan, isRapid);
  return marker && <Text variant="caption">{getMarkerLabel(marker)}</Text>;
}

export const ScanRow = memo(function ScanRow({
  scan,
  isRapid,
  timeZone,
  title,
  subtitle,
  icon,
  onPress,
}: ScanRowProps): ReactNode {
  const { t } = useTranslation('manager');
  const language = useLanguage();
  const methodKey = getMethodKey(scan);
  return (
    <ArrivalHighlight arrivedAtMs={scan.arrivedAtMs} tint={scan.valid ? 'doneTint' : 'missedTint'}>
      <ListRow
        testID="scan-row"
        title={title}
        subtitle={subtitle}
        leading={<LeadingIcon scan={scan} icon={icon} />}
        trailing={
          <Column align="flex-end">
            <Text variant="strong">{formatTime(scan.scannedAt, timeZone, language)}</Text>
            <Row gap="xs">
              <Icon icon={METHOD_ICONS[methodKey]} size={14} />
              <Text variant="caption">{t(`scans.methods.${methodKey}`)}</Text>
            </Row>
          </Column>
        }
        onPress={() => onPress({ scan, isRapid, timeZone })}
      >
        <ExtraLine scan={scan} isRapid={isRapid} />
      </ListRow>
    </ArrivalHighlight>
  );
});
