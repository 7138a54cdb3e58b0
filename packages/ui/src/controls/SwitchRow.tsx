import type { ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../display/Text';
import { Column } from '../layout/Flex';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import { createStylesHook } from '../theme/useAppTheme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** The whole row is the switch, which gives it one large touch target and one spoken element. */
export function SwitchRow({
  title,
  subtitle,
  leading,
  value,
  onChange,
  style,
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed, style]}
    >
      {leading}
      <Column grow>
        <Text variant="strong">{title}</Text>
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
      </Column>
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: palette.outline },
  activeTrack: { alignItems: 'flex-end', backgroundColor: palette.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: palette.surface },
}));
