import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { usePalette } from '../theme/useAppTheme';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** A pressable surface with the theme's press feedback, clipped to its border radius. */
export function Touchable({ children, onPress, ...props }: TouchableProps): ReactNode {
  const palette = usePalette();
  return (
    <TouchableRipple
      borderless
      role="button"
      rippleColor={palette.ripple}
      onPress={() => onPress()}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
