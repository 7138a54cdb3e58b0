import { reportError } from '@tidystamp/client';
import { formatTime } from '@tidystamp/domain';
import {
  Button,
  IconTile,
  Text,
  useConfirmation,
  useLanguage,
  ZONE_TYPE_ICONS,
} from '@tidystamp/ui';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import QrCode from 'lucide-react-native/icons/qr-code';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadRow } from '../../components/UploadRow';
import { useRefusalMessage } from '../../hooks/useRefusalMessage';
import { useUploadQueue } from '../../hooks/useUploads';
import type { UploadItem, ZoneSummary } from '../../services/uploads/uploadItems';

export interface HistoryEntry {
  item: UploadItem;
  zone: ZoneSummary | null;
  timeZone: string;
}

function DeleteButton({ item }: { item: UploadItem }): ReactNode {
  const { t } = useTranslation('companion');
  const queue = useUploadQueue();
  const requestConfirmation = useConfirmation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('history.deleteTitle'),
      message: t('history.deleteMessage'),
      confirmLabel: t('history.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await queue.deleteItem(item).catch(reportError);
  }

  return (
    <Button
      variant="destructiveText"
      icon={Trash2}
      label={t('history.delete')}
      onPress={confirmDeletion}
      style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
    />
  );
}

export const HistoryRow = memo(function HistoryRow({
  item,
  zone,
  timeZone,
}: HistoryEntry): ReactNode {
  const { t } = useTranslation('companion');
  const language = useLanguage();
  const refusalMessage = useRefusalMessage(item);
  const scanIcon = zone ? ZONE_TYPE_ICONS[zone.type] : QrCode;
  const time = formatTime(new Date(item.createdAtMs), timeZone, language);

  return (
    <UploadRow
      testID="history-row"
      leading={
        <IconTile
          icon={item.kind === 'scan' ? scanIcon : MessageSquareWarning}
          tone={refusalMessage === null ? 'primary' : 'missed'}
        />
      }
      title={zone?.name ?? t('history.unknownZone')}
      subtitle={zone ? `${time} · ${zone.siteName}` : time}
      status={item.status}
    >
      {item.kind === 'issue' && <Text numberOfLines={3}>{item.text}</Text>}
      {item.kind === 'issue' && item.photoNames.length > 0 && (
        <Text variant="caption">{t('history.photoCount', { count: item.photoNames.length })}</Text>
      )}
      {refusalMessage !== null && (
        <Text variant="label" color="missed">
          {refusalMessage}
        </Text>
      )}
      {item.status === 'failed' && <DeleteButton item={item} />}
    </UploadRow>
  );
});
