import { formatSlotWindow } from '@tidystamp/domain';
import { Button, Row, StatusBadge, useLanguage } from '@tidystamp/ui';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAccount } from '../../hooks/account/useAccount';
import { useOnlineAction } from '../../hooks/useConnection';
import type { Alert } from './alertRows';

interface AcknowledgeControlProps extends Alert {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An acknowledged alert's badge, or a manager's button for an open one. */
export function AcknowledgeControl({
  slot,
  site,
  onPress,
  style,
}: AcknowledgeControlProps): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  const language = useLanguage();
  const { isManager } = useAccount();
  const requireOnline = useOnlineAction();

  if (slot.acknowledgedBy !== null) {
    const label = slot.missReason
      ? t('alerts.acknowledgedWithReason', { reason: t(`common:missReasons.${slot.missReason}`) })
      : t('alerts.acknowledged');
    return (
      <Row style={style}>
        <StatusBadge icon={CheckCheck} tone="neutral" label={label} />
      </Row>
    );
  }
  if (!isManager) return null;
  return (
    <Button
      variant="secondary"
      label={t('alerts.acknowledge')}
      accessibilityLabel={t('alerts.acknowledgeSlot', {
        zoneName: slot.zoneName,
        window: formatSlotWindow(slot, site.timeZone, 'full', language),
      })}
      style={style}
      {...requireOnline(onPress)}
    />
  );
}
