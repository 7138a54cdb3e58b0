import { createStylesHook, MIN_TOUCH_SIZE, radii, Text } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

/** Seven of these fit a 320-point screen, which seven of `MIN_TOUCH_SIZE` do not. */
const MIN_TOGGLE_WIDTH = 44;

interface CircleToggleProps {
  role: 'checkbox' | 'radio';
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** The toggles of a row share its width, and their circles shrink on a narrow phone. */
export function CircleToggle({
  role,
  label,
  accessibilityLabel = label,
  isSelected,
  onPress,
}: CircleToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
    >
      <View style={[styles.circle, isSelected && styles.selectedCircle]}>
        <Text
          variant="strong"
          color={isSelected ? 'onPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={1.5}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((palette) => ({
  touchTarget: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOGGLE_WIDTH,
    minHeight: MIN_TOUCH_SIZE,
    padding: 3,
  },
  pressed: { opacity: 0.7 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: MIN_TOUCH_SIZE,
    maxHeight: MIN_TOUCH_SIZE,
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: palette.neutralTint,
  },
  selectedCircle: { backgroundColor: palette.primary },
}));
