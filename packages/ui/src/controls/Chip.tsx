import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import { createStylesHook } from '../theme/useAppTheme';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` for one of several exclusive choices; `button` for a chip that opens a picker. */
  role?: 'radio' | 'checkbox' | 'button';
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  trailingIcon,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
      </View>
    </Pressable>
  );
}

/** One line of chips that scrolls sideways, out to the edges of the screen. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((palette) => ({
  touchTarget: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, maxWidth: 260 },
  pressed: { opacity: 0.7 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
