import type { AgendaEntry } from '@tidystamp/domain/agenda';
import {
  createStylesHook,
  IconTile,
  radii,
  RowContent,
  spacing,
  ZONE_TYPE_ICONS,
} from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAgendaDescription } from '../../hooks/useAgendaDescription';

interface NextZoneCardProps {
  entry: AgendaEntry;
  timeZone: string;
  now: Date;
}

export function NextZoneCard({ entry, timeZone, now }: NextZoneCardProps): ReactNode {
  const { t } = useTranslation('companion');
  const styles = useStyles();
  const description = useAgendaDescription(entry, timeZone, now);
  return (
    <View style={styles.card}>
      <RowContent
        leading={<IconTile icon={ZONE_TYPE_ICONS[entry.zone.type]} tone="due" />}
        title={t('result.nextZone', { zone: entry.zone.name })}
        subtitle={description}
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: palette.background },
}));
