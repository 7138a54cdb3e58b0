import { createStylesHook, IconTile, radii } from '@tidystamp/ui';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const ICON_SIZE = 112;
const RING_SIZE = 168;
const RING_DURATION_MS = 1_600;

/** A phone icon inside a ring that expands and fades. */
export function WaitingIndicator(): ReactNode {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const ringStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [ICON_SIZE / RING_SIZE, 1]) }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: RING_DURATION_MS }), -1));
  }, [progress]);

  return (
    <View style={styles.container}>
      <Animated.View style={[styles.ring, ringStyle]} />
      <IconTile icon={SmartphoneNfc} shape="circle" size={ICON_SIZE} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    width: RING_SIZE,
    height: RING_SIZE,
  },
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: palette.primary,
  },
}));
