import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, TONES, type Tone } from '../theme/tokens';
import { usePalette } from '../theme/useAppTheme';
import { Icon } from './Icon';
import { Text } from './Text';

interface StatusBadgeProps {
  icon: LucideIcon;
  label: string;
  tone: Tone;
}

export function StatusBadge({ icon, label, tone }: StatusBadgeProps): ReactNode {
  const palette = usePalette();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: palette[background] }]}>
      <Icon icon={icon} color={foreground} size={16} />
      <Text variant="label" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.card,
  },
});
