import { useNavigation } from '@react-navigation/native';
import { formatSlotWindow } from '@tidystamp/domain';
import { Card, IconTile, ListRow, spacing, Text, useLanguage } from '@tidystamp/ui';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AcknowledgeControl } from './AcknowledgeControl';
import type { Alert } from './alertRows';

interface AlertCardProps extends Alert {
  onAcknowledge: () => void;
}

/** A deleted site's alert stays until it is acknowledged, but has no zone screen to open. */
export function AlertCard({ slot, site, onAcknowledge }: AlertCardProps): ReactNode {
  const { t } = useTranslation('manager');
  const language = useLanguage();
  const navigation = useNavigation();

  function openZone(): void {
    navigation.navigate('ZoneDetail', {
      siteId: site.id,
      zoneId: slot.zoneId,
      missedSlotId: slot.id,
    });
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon={CircleX} tone="missed" />}
        title={slot.zoneName}
        subtitle={site.archived ? t('alerts.deletedSite', { siteName: site.name }) : site.name}
        hasChevron={!site.archived}
        onPress={site.archived ? undefined : openZone}
      >
        <Text variant="caption">
          {t('alerts.expected', {
            window: formatSlotWindow(slot, site.timeZone, 'full', language),
          })}
        </Text>
      </ListRow>
      <AcknowledgeControl slot={slot} site={site} onPress={onAcknowledge} style={styles.control} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  control: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
