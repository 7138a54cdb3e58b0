import { IconTile, ListRow, usePalette, type Tone } from '@tidystamp/ui';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

interface ActionRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  isTitleSingleLine?: boolean;
  subtitle?: string;
  /** Lines under the subtitle. */
  children?: ReactNode;
  onPress: () => void;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Looks disabled but still calls `onPress`, which can then explain why. */
  isDimmed?: boolean;
}

export function ActionRow({
  icon,
  tone,
  onPress,
  isLoading = false,
  isDimmed = false,
  ...contentProps
}: ActionRowProps): ReactNode {
  const palette = usePalette();
  return (
    <ListRow
      {...contentProps}
      leading={<IconTile icon={icon} tone={isDimmed ? 'neutral' : tone} />}
      trailing={isLoading && <ActivityIndicator aria-hidden color={palette.primary} />}
      hasChevron={!isLoading}
      onPress={isLoading ? undefined : onPress}
    />
  );
}
