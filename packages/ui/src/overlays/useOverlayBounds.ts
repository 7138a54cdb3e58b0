import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MAX_HEIGHT_FRACTION = 0.92;

interface OverlayBounds {
  width: number;
  maxHeight: number;
}

/**
 * The size of a Paper modal's container, in points. On iOS Paper splits that style between two
 * nested views, where a percentage `maxHeight` clips the content and `maxWidth` does not center it.
 */
export function useOverlayBounds(maxWidth: number, widthFraction = 1): OverlayBounds {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    width: Math.min(maxWidth, width * widthFraction),
    maxHeight: (height - insets.top) * MAX_HEIGHT_FRACTION,
  };
}
