import { formatSlotWindow, formatTime, getLocalDate, type Site } from '@tidystamp/domain';
import {
  Card,
  FailureNotice,
  IconTile,
  RowContent,
  Skeleton,
  Text,
  useCurrentTime,
  useDisclosure,
  useLanguage,
  useTimeFormatters,
} from '@tidystamp/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertSlot } from '../../hooks/resources/useAlerts';
import { useIsOffline } from '../../hooks/useConnection';
import { AcknowledgeControl } from './AcknowledgeControl';
import { AcknowledgeSheet } from './AcknowledgeSheet';

interface MissedSlotCardProps {
  site: Site;
  slotId: string;
}

/** The cleaning behind an alert, live: open, acknowledged, or completed by a late scan. */
export function MissedSlotCard({ site, slotId }: MissedSlotCardProps): ReactNode {
  const { t } = useTranslation('manager');
  const language = useLanguage();
  const now = useCurrentTime();
  const { formatDayLabel } = useTimeFormatters();
  const isOffline = useIsOffline();
  const sheet = useDisclosure();
  const { data: slot, failureReason } = useAlertSlot(slotId);

  if (!slot) {
    if (slot === null || isOffline) return null;
    return failureReason ? <FailureNotice error={failureReason} /> : <Skeleton count={1} />;
  }

  const { timeZone } = site;
  const dayLabel = formatDayLabel(
    getLocalDate(slot.dueStart, timeZone),
    getLocalDate(now, timeZone),
  );
  const subtitle = `${dayLabel} · ${formatSlotWindow(slot, timeZone, 'full', language)}`;

  if (slot.scannedAt) {
    const time = formatTime(slot.scannedAt, timeZone, language);
    return (
      <Card>
        <RowContent
          leading={<IconTile icon={CircleCheck} tone="done" />}
          title={t('alerts.completedLate')}
          subtitle={subtitle}
        >
          <Text variant="caption">
            {t('alerts.completedLateDetail', { memberName: slot.scanMemberName, time })}
          </Text>
        </RowContent>
      </Card>
    );
  }
  return (
    <Card>
      <RowContent
        leading={<IconTile icon={CircleX} tone="missed" />}
        title={t('alerts.missedCleaning')}
        subtitle={subtitle}
      />
      <AcknowledgeControl slot={slot} site={site} onPress={sheet.onOpen} />
      <AcknowledgeSheet {...sheet} slot={slot} site={site} />
    </Card>
  );
}
