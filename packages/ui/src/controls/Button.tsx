import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../brand/palettes';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import { createStylesHook, usePalette } from '../theme/useAppTheme';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  text: 'primary',
  destructive: 'surface',
  destructiveText: 'missed',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'large';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Looks disabled but still calls `onPress`, which can then explain why. */
  isDimmed?: boolean;
  /** Truncates a label that contains a user's text, such as a zone name. */
  numberOfLines?: number;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  isDimmed = false,
  numberOfLines,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const isInactive = isDisabled || isDimmed;
  const hasBackground = variant !== 'text' && variant !== 'destructiveText';
  const color = isInactive ? 'textSecondary' : LABEL_COLORS[variant];
  const isLarge = size === 'large';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        isLarge && styles.large,
        pressed && styles.pressed,
        isInactive && hasBackground && styles.inactive,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[color]} />}
      {!isLoading && icon && <Icon icon={icon} color={color} size={isLarge ? 24 : 20} />}
      <Text
        variant={isLarge ? 'title' : 'strong'}
        color={color}
        align="center"
        numberOfLines={numberOfLines}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: {
    backgroundColor: palette.primary,
    borderBottomWidth: 2,
    borderColor: palette.primaryEdge,
  },
  secondary: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.primary },
  destructive: { backgroundColor: palette.missed },
  text: {},
  destructiveText: {},
  large: { minHeight: 64, borderRadius: radii.card },
  pressed: { opacity: 0.75 },
  inactive: { backgroundColor: palette.neutralTint, borderColor: palette.divider },
}));
