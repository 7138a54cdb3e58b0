import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii } from '../theme/tokens';
import { createStylesHook } from '../theme/useAppTheme';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  tone?: 'missed' | 'due';
}

/** Renders nothing for 0. The control around the badge names the count for screen readers. */
export function CountBadge({ count, tone = 'missed' }: CountBadgeProps): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, styles[tone]]}>
      <Text variant="label" color="surface" numberOfLines={1} allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 22,
    height: 22,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
  missed: { backgroundColor: palette.missed },
  due: { backgroundColor: palette.due },
}));
