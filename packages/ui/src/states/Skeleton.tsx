import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card, RowGroup } from '../layout/Card';
import { Column, Row } from '../layout/Flex';
import { radii, spacing } from '../theme/tokens';
import { createStylesHook } from '../theme/useAppTheme';

const PULSE_DURATION_MS = 800;

export interface SkeletonProps {
  /** The shape of the content that is loading. */
  variant?: 'cards' | 'rows';
  count?: number;
}

export function Skeleton({ variant = 'cards', count = 4 }: SkeletonProps): ReactNode {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  const indexes = Array.from({ length: count }, (_, index) => index);
  const rowShape = (
    <Row gap="md">
      <View style={[styles.block, styles.tile]} />
      <Column grow gap="sm">
        <View style={[styles.block, styles.title]} />
        <View style={[styles.block, styles.subtitle]} />
      </Column>
    </Row>
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[styles.container, pulseStyle]}
    >
      {variant === 'cards' ? (
        indexes.map((index) => (
          <Card key={index}>
            {rowShape}
            <View style={[styles.block, styles.bar]} />
          </Card>
        ))
      ) : (
        <RowGroup>
          {indexes.map((index) => (
            <View key={index} style={styles.row}>
              {rowShape}
            </View>
          ))}
        </RowGroup>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { gap: spacing.md },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  block: { borderRadius: radii.control, backgroundColor: palette.neutralTint },
  tile: { width: 44, height: 44 },
  title: { width: '50%', height: 14 },
  subtitle: { width: '75%', height: 12 },
  bar: { height: 8 },
}));
