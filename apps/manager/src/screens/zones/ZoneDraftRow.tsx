import { Icon, IconTile, ListRow, Text, ZONE_TYPE_ICONS } from '@tidystamp/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ZoneDraft } from './useZoneDrafts';

interface ZoneDraftRowProps {
  draft: ZoneDraft;
  onPress: () => void;
}

export function ZoneDraftRow({ draft, onPress }: ZoneDraftRowProps): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  if (draft.error) {
    return (
      <ListRow leading={<IconTile icon={CircleAlert} tone="missed" />} title={draft.name}>
        <Text variant="label" color="missed">
          {t(`zones.list.errors.${draft.error}`)}
        </Text>
      </ListRow>
    );
  }
  return (
    <ListRow
      leading={<IconTile icon={ZONE_TYPE_ICONS[draft.type]} />}
      title={draft.name}
      subtitle={t(`common:zoneTypes.${draft.type}`)}
      trailing={<Icon icon={ChevronDown} />}
      onPress={onPress}
    />
  );
}
