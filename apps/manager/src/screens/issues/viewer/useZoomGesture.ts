import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import {
  clampTransform,
  getSwipeStep,
  IDENTITY_TRANSFORM,
  zoomAtPoint,
  type Point,
  type Size,
  type ZoomTransform,
} from './viewerGeometry';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

/** Worklets that receive a one-finger drag of a photo that is not zoomed. */
export interface SwipeHandlers {
  onSwipeMove: (translationX: number) => void;
  onSwipeEnd: (pageStep: number) => void;
}

interface ZoomGesture {
  gesture: ComposedGesture;
  transform: SharedValue<ZoomTransform>;
}

export function useZoomGesture(
  photo: Size,
  viewport: Size,
  { onSwipeMove, onSwipeEnd }: SwipeHandlers,
): ZoomGesture {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const isSwiping = useSharedValue(false);

  const getZoomedTransform = (scale: number, focus: Point): ZoomTransform => {
    'worklet';
    return clampTransform(zoomAtPoint(transform.get(), scale, focus, viewport), photo, viewport);
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    if (isSwiping.get()) {
      isSwiping.set(false);
      onSwipeEnd(0);
    }
    const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
    transform.set(getZoomedTransform(scale, { x: focalX, y: focalY }));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => {
      isSwiping.set(numberOfPointers === 1 && transform.get().scale === 1);
    })
    .onChange(({ translationX, changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      if (isSwiping.get()) onSwipeMove(translationX);
      else
        transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, photo, viewport));
    })
    .onEnd(({ translationX, velocityX }) => {
      if (isSwiping.get()) onSwipeEnd(getSwipeStep(translationX, velocityX, viewport.width));
      isSwiping.set(false);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(getZoomedTransform(scale, { x, y })));
    });

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), transform };
}
