import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, TONES, type Tone } from '../theme/tokens';
import { usePalette } from '../theme/useAppTheme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'circle';
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 44,
  shape = 'square',
}: IconTileProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: shape === 'circle' ? radii.pill : radii.control,
        backgroundColor: palette[TONES[tone].background],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} color={TONES[tone].foreground} size={size / 2} />
    </View>
  );
}
