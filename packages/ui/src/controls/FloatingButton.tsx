import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../theme/tokens';
import { createStylesHook } from '../theme/useAppTheme';
import { Button, type ButtonProps } from './Button';

export const FLOATING_BUTTON_HEIGHT = 56;

/** The screen's add button. Pass `hasFloatingButton` to the list under it. */
export function FloatingButton(props: ButtonProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { bottom: insets.bottom + spacing.lg }]}>
      <Button icon={Plus} {...props} style={styles.button} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: {
    position: 'absolute',
    right: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: palette.background,
    boxShadow: `0 4px 12px ${palette.black}33`,
  },
  button: { minHeight: FLOATING_BUTTON_HEIGHT, paddingHorizontal: 20, borderRadius: radii.card },
}));
