import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../brand/palettes';
import { CountBadge } from '../display/CountBadge';
import { Icon } from '../display/Icon';
import { MIN_TOUCH_SIZE, radii } from '../theme/tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  badgeCount?: number;
  /** Looks disabled but still calls `onPress`, which can then explain why. */
  isDimmed?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  badgeCount = 0,
  isDimmed = false,
}: IconButtonProps): ReactNode {
  return (
    <View>
      <Touchable aria-label={label} onPress={onPress} style={styles.button}>
        <Icon icon={icon} color={isDimmed ? 'outline' : color} size={24} />
      </Touchable>
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
  },
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
