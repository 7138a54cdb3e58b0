import { Column, createStylesHook, Row } from '@tidystamp/ui';
import { range } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHART_HEIGHT } from './CompletionChart';

const BAR_COUNT = 7;

/** As tall as the loaded preview, so that the controls under it do not move. */
export function PreviewSkeleton(): ReactNode {
  const { t } = useTranslation('common');
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('states.loading')} gap="md">
      <View style={[styles.block, styles.rate]} />
      <View style={[styles.block, styles.summary]} />
      <Row gap="sm">
        {range(BAR_COUNT).map((index) => (
          <View key={index} style={[styles.block, styles.bar]} />
        ))}
      </Row>
      <View style={styles.block} />
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  block: { height: 13, borderRadius: 5, backgroundColor: palette.neutralTint },
  rate: { width: 72, height: 32 },
  summary: { width: '60%' },
  bar: { flex: 1, height: CHART_HEIGHT },
}));
