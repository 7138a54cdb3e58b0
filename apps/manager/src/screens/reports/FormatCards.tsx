import {
  Column,
  createStylesHook,
  Icon,
  IconTile,
  radii,
  RowContent,
  Touchable,
} from '@tidystamp/ui';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import SheetIcon from 'lucide-react-native/icons/sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportFormat } from '../../services/reportGeneration';

const FORMATS = [
  { format: 'pdf', icon: FileText },
  { format: 'xlsx', icon: SheetIcon },
] as const;

interface FormatCardsProps {
  value: ReportFormat;
  onChange: (format: ReportFormat) => void;
}

export function FormatCards({ value, onChange }: FormatCardsProps): ReactNode {
  const { t } = useTranslation('manager');
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={t('reports.format')} gap="sm">
      {FORMATS.map(({ format, icon }) => {
        const isSelected = format === value;
        return (
          <Touchable
            key={format}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(format)}
            style={[styles.card, isSelected && styles.selected]}
          >
            <RowContent
              leading={<IconTile icon={icon} />}
              title={t(`reports.formats.${format}.title`)}
              subtitle={t(`reports.formats.${format}.description`)}
              trailing={
                <Icon
                  icon={isSelected ? CircleCheck : Circle}
                  color={isSelected ? 'primary' : 'outline'}
                  size={26}
                />
              }
            />
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: palette.surface,
    backgroundColor: palette.surface,
    boxShadow: `0 2px 8px ${palette.shadow}`,
  },
  selected: { borderColor: palette.primary },
}));
