/** A release counts as the distance that the finger would travel in this many more seconds. */
const SWIPE_PROJECTION_SECONDS = 0.15;
const SWIPE_WIDTH_FRACTION = 0.3;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Scales around the viewport's center, then translates by `x` and `y`. */
export type ZoomTransform = Record<'scale' | 'x' | 'y', number>;

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

/** The transform at `scale` that keeps the pixel under the viewport point `focus` in position. */
export function zoomAtPoint(
  transform: ZoomTransform,
  scale: number,
  focus: Point,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const scaleRatio = scale / transform.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return {
    scale,
    x: focusX - (focusX - transform.x) * scaleRatio,
    y: focusY - (focusY - transform.y) * scaleRatio,
  };
}

function clampOffset(offset: number, photoLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = (photoLength - viewportLength) / 2;
  return maxOffset > 0 ? Math.min(Math.max(offset, -maxOffset), maxOffset) : 0;
}

/** Stops the photo's edges at the viewport's, and centers it on an axis where it is smaller. */
export function clampTransform(
  { scale, x, y }: ZoomTransform,
  photo: Size,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const pixelScale = scale * Math.min(viewport.width / photo.width, viewport.height / photo.height);
  return {
    scale,
    x: clampOffset(x, photo.width * pixelScale, viewport.width),
    y: clampOffset(y, photo.height * pixelScale, viewport.height),
  };
}

/** 1 for a swipe to the next photo, -1 for the previous one, and 0 when it was too short. */
export function getSwipeStep(translationX: number, velocityX: number, pageWidth: number): number {
  'worklet';
  const projectedX = translationX + velocityX * SWIPE_PROJECTION_SECONDS;
  return Math.abs(projectedX) > pageWidth * SWIPE_WIDTH_FRACTION ? -Math.sign(projectedX) : 0;
}
