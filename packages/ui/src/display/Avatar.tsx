import { getInitials } from '@tidystamp/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii } from '../theme/tokens';
import { createStylesHook } from '../theme/useAppTheme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: 'regular' | 'large';
}

export function Avatar({ name, size = 'regular' }: AvatarProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, styles[size]]}>
      <Text
        variant={size === 'large' ? 'title' : 'strong'}
        color="primary"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.primaryTint,
  },
  regular: { width: 44, height: 44 },
  large: { width: 56, height: 56 },
}));
