import { clampTransform, getSwipeStep, IDENTITY_TRANSFORM, zoomAtPoint } from './viewerGeometry';

const viewport = { width: 400, height: 800 };
const landscapePhoto = { width: 1_600, height: 1_200 };

test('zooming keeps the pixel under the focus in position', () => {
  const transform = zoomAtPoint({ scale: 2, x: 20, y: 0 }, 4, { x: 300, y: 350 }, viewport);

  // The focus is (100, -50) from the center, over the unscaled pixel (40, -25).
  expect(transform).toEqual({ scale: 4, x: 100 - 40 * 4, y: -50 + 25 * 4 });
});

test("a zoomed photo pans until its edge meets the viewport's", () => {
  const transform = clampTransform({ scale: 4, x: 5_000, y: -5_000 }, landscapePhoto, viewport);

  expect(transform).toEqual({ scale: 4, x: 600, y: -200 });
});

test('a photo that fits the viewport stays centered', () => {
  const transform = clampTransform({ scale: 1, x: 50, y: -50 }, landscapePhoto, viewport);

  expect(transform).toEqual(IDENTITY_TRANSFORM);
});

test.each([
  ['a long drag to the left', -200, 0, 1],
  ['a long drag to the right', 200, 0, -1],
  ['a short, slow drag', -40, -100, 0],
  ['a short, fast drag', -40, -1_000, 1],
])('%s gives its page step', (_description, translationX, velocityX, expectedStep) => {
  expect(getSwipeStep(translationX, velocityX, viewport.width)).toBe(expectedStep);
});
