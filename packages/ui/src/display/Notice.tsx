import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radii, spacing, TONES, type Tone } from '../theme/tokens';
import { usePalette } from '../theme/useAppTheme';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** `banner` spans the screen under the header; `inline` sits among the content. */
  variant?: 'inline' | 'banner';
}

export function Notice({
  message,
  tone = 'missed',
  icon = CircleAlert,
  variant = 'inline',
}: NoticeProps): ReactNode {
  const palette = usePalette();
  const { foreground, background } = TONES[tone];

  useAnnouncement(message);

  return (
    <View
      accessible
      role="alert"
      style={[styles.notice, styles[variant], { backgroundColor: palette[background] }]}
    >
      <Icon icon={icon} color={foreground} />
      <Text variant="label" color={foreground}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  inline: { borderRadius: radii.control },
  banner: { borderRadius: 0 },
});
