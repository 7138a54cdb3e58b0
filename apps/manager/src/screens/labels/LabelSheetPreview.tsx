import { buildTagUri, type Zone } from '@tidystamp/domain';
import { Card, Column, createStylesHook, radii, spacing, Text } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QrCode } from '../../components/QrCode';
import { LABELS_PER_PAGE } from '../../documents/labels';

const SINGLE_CODE_SIZE = 180;
const SHEET_CODE_SIZE = 76;

/** The first page of the PDF, on white in both themes. */
export function LabelSheetPreview({ zones }: { zones: Zone[] }): ReactNode {
  const { t } = useTranslation('manager');
  const styles = useStyles();
  const isSingle = zones.length === 1;
  const pageCount = Math.ceil(zones.length / LABELS_PER_PAGE);
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.page}>
        {zones.slice(0, LABELS_PER_PAGE).map((zone) => (
          <View key={zone.id} style={[styles.label, isSingle && styles.singleLabel]}>
            <Text
              variant={isSingle ? 'heading' : 'label'}
              color="black"
              align="center"
              allowFontScaling={false}
              numberOfLines={isSingle ? undefined : 1}
            >
              {zone.name}
            </Text>
            <QrCode
              value={buildTagUri(zone.tagToken)}
              size={isSingle ? SINGLE_CODE_SIZE : SHEET_CODE_SIZE}
              label={zone.name}
            />
          </View>
        ))}
      </View>
      <Column>
        <Text variant="strong" align="center">
          {isSingle ? t('labels.singleLayout') : t('labels.sheetLayout', { count: pageCount })}
        </Text>
        <Text variant="caption" align="center">
          {t('labels.hint')}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { padding: spacing.sm, paddingBottom: spacing.lg },
  page: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: palette.white,
  },
  label: {
    width: '31.3%',
    margin: '1%',
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
    borderRadius: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
  },
  singleLabel: { width: '98%', paddingHorizontal: spacing.md },
}));
