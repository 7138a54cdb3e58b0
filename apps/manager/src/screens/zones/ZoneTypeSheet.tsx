import { ZONE_TYPES, type ZoneType } from '@tidystamp/domain';
import { OptionSheet, ZONE_TYPE_ICONS, type DisclosureProps } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface ZoneTypeSheetProps extends DisclosureProps {
  title: string;
  value: ZoneType;
  onChange: (type: ZoneType) => void;
}

export function ZoneTypeSheet(props: ZoneTypeSheetProps): ReactNode {
  const { t } = useTranslation('common');
  const options = ZONE_TYPES.map((type) => ({
    value: type,
    label: t(`zoneTypes.${type}`),
    icon: ZONE_TYPE_ICONS[type],
  }));
  return <OptionSheet {...props} options={options} />;
}
