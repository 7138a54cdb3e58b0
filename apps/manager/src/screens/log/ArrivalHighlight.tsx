import { usePalette, type ColorName } from '@tidystamp/ui';
import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const SLIDE_DISTANCE = 48;
const SLIDE_DURATION_MS = 300;
const TINT_DURATION_MS = 4_000;

function getRemainingFraction(startMs: number, durationMs: number): number {
  return Math.max(0, 1 - Math.abs(Date.now() - startMs) / durationMs);
}

/** Falls from 1 at `startMs` to 0. A row that mounts later continues from the elapsed time. */
function useCountdown(
  startMs: number,
  durationMs: number,
  reduceMotion: ReduceMotion,
): SharedValue<number> {
  const fraction = useSharedValue(getRemainingFraction(startMs, durationMs));
  useLayoutEffect(() => {
    const duration = getRemainingFraction(startMs, durationMs) * durationMs;
    fraction.set(withTiming(0, { duration, easing: Easing.linear, reduceMotion }));
  }, [fraction, startMs, durationMs, reduceMotion]);
  return fraction;
}

interface ArrivalAnimationProps extends PropsWithChildren {
  arrivedAtMs: number;
  tint: ColorName;
}

function ArrivalAnimation({ arrivedAtMs, tint, children }: ArrivalAnimationProps): ReactNode {
  const palette = usePalette();
  const slideFraction = useCountdown(arrivedAtMs, SLIDE_DURATION_MS, ReduceMotion.System);
  const tintFraction = useCountdown(arrivedAtMs, TINT_DURATION_MS, ReduceMotion.Never);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -SLIDE_DISTANCE * slideFraction.get() ** 2 }],
  }));
  const tintStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, 2 * tintFraction.get()) }));

  return (
    <View>
      <Animated.View
        testID="arrival-tint"
        style={[StyleSheet.absoluteFill, { backgroundColor: palette[tint] }, tintStyle]}
      />
      <Animated.View style={slideStyle}>{children}</Animated.View>
    </View>
  );
}

interface ArrivalHighlightProps extends Omit<ArrivalAnimationProps, 'arrivedAtMs'> {
  arrivedAtMs: number | undefined;
}

/** Slides a row in under a fading tint. It follows `arrivedAtMs`, so recycling never replays it. */
export function ArrivalHighlight({ arrivedAtMs, ...props }: ArrivalHighlightProps): ReactNode {
  const isRecent =
    arrivedAtMs !== undefined && getRemainingFraction(arrivedAtMs, TINT_DURATION_MS) > 0;
  if (!isRecent) return props.children;
  return <ArrivalAnimation key={arrivedAtMs} arrivedAtMs={arrivedAtMs} {...props} />;
}
