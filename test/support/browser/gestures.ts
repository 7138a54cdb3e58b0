const MOVE_STEP_COUNT = 12;

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Sends real touch input. Each of `fingerPaths` is a start and an end x offset from the center. */
async function moveFingers(locator, fingerPaths) {
  const page = locator.page();
  const center = await getCenter(locator);
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= MOVE_STEP_COUNT; stepIndex++) {
    const touchPoints = fingerPaths.map(([startX, endX], id) => ({
      id,
      x: center.x + startX + ((endX - startX) * stepIndex) / MOVE_STEP_COUNT,
      y: center.y,
    }));
    const type = stepIndex === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Moves two fingers from 60 to 280 pixels apart, around the element's center. */
export function pinchElement(locator) {
  return moveFingers(locator, [
    [-30, -140],
    [30, 140],
  ]);
}

/** Drags one finger through the element's center. A negative `distanceX` moves left. */
export function dragElement(locator, distanceX) {
  return moveFingers(locator, [[-distanceX / 2, distanceX / 2]]);
}

/** Queues both taps at once, so that a slow machine cannot separate them. */
export async function doubleTapElement(locator) {
  const { x, y } = await getCenter(locator);
  const { touchscreen } = locator.page();
  await Promise.all([touchscreen.tap(x, y), touchscreen.tap(x, y)]);
}

/** The element's painted width divided by its layout width. */
export function getRenderedScale(locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().width / element.offsetWidth);
}
