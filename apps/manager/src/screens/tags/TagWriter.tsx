import { useNavigation } from '@react-navigation/native';
import type { Site, Zone } from '@tidystamp/domain';
import { Button, IconTile, Notice, Text, type Tone } from '@tidystamp/ui';
import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTagWrite, type TagWriteStatus } from '../../hooks/device/useNfc';
import { TagScreenLayout } from './TagScreenLayout';
import { WaitingIndicator } from './WaitingIndicator';

const RESULT_ICONS: Record<Exclude<TagWriteStatus, 'waiting'>, { icon: LucideIcon; tone: Tone }> = {
  written: { icon: Check, tone: 'done' },
  cancelled: { icon: SmartphoneNfc, tone: 'neutral' },
  read_only: { icon: Lock, tone: 'missed' },
  too_small: { icon: Minimize2, tone: 'missed' },
  unsupported_tag: { icon: Ban, tone: 'missed' },
  connection_lost: { icon: TriangleAlert, tone: 'missed' },
  stale_code: { icon: RefreshCw, tone: 'missed' },
};

interface TagWriterProps {
  site: Site;
  zone: Zone;
  /** Undefined when every other zone of the site has a tag. */
  nextZone: Zone | undefined;
  onSelectZone: (zoneId: string) => void;
}

export function TagWriter({ site, zone, nextZone, onSelectZone }: TagWriterProps): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  const { goBack } = useNavigation();
  const { status, restartWrite, isRecording, hasRecordFailed, retryRecord } = useTagWrite(zone);

  function renderActions(): ReactNode {
    if (status === 'waiting') {
      return <Button variant="secondary" label={t('common:actions.cancel')} onPress={goBack} />;
    }
    if (status !== 'written') {
      return <Button icon={RefreshCw} label={t('common:actions.retry')} onPress={restartWrite} />;
    }
    if (isRecording || hasRecordFailed) {
      return (
        <>
          {hasRecordFailed && <Notice tone="due" message={t('tags.notRecorded')} />}
          <Button
            label={t(isRecording ? 'tags.recording' : 'tags.retryRecord')}
            isLoading={isRecording}
            onPress={retryRecord}
          />
        </>
      );
    }
    return (
      <>
        <Text variant="caption" align="center">
          {t(nextZone ? 'tags.nextZoneHint' : 'tags.allTagged')}
        </Text>
        {nextZone && (
          <Button
            icon={ArrowRight}
            label={t('tags.nextZone', { zoneName: nextZone.name })}
            numberOfLines={2}
            onPress={() => onSelectZone(nextZone.id)}
          />
        )}
        <Button
          variant={nextZone ? 'secondary' : 'primary'}
          label={t('common:actions.done')}
          onPress={goBack}
        />
      </>
    );
  }

  return (
    <TagScreenLayout
      site={site}
      zone={zone}
      illustration={
        status === 'waiting' ? (
          <WaitingIndicator />
        ) : (
          <IconTile {...RESULT_ICONS[status]} shape="circle" size={96} />
        )
      }
      title={t(`tags.statuses.${status}.title`)}
      message={t(`tags.statuses.${status}.message`)}
    >
      {renderActions()}
    </TagScreenLayout>
  );
}
