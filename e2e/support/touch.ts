import type { Locator } from '@playwright/test';

const TAP_INTERVAL_SEC = 0.2;

/** Resolves to a function that sends touch events to the center of `target`. Needs `hasTouch`. */
async function createTouchSender(target: Locator) {
  const session = await target.page().context().newCDPSession(target.page());
  const { x, y, width, height } = await target.evaluate((element) =>
    element.getBoundingClientRect(),
  );
  const point = { x: x + width / 2, y: y + height / 2 };
  return (type: 'touchStart' | 'touchEnd', timestamp?: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchStart' ? [point] : [],
      timestamp,
    });
}

/** Keeps a finger on `target` until `result` has appeared. */
export async function holdTouch(target: Locator, result: Locator): Promise<void> {
  const sendTouch = await createTouchSender(target);
  await sendTouch('touchStart');
  await result.waitFor();
  await sendTouch('touchEnd');
}

/**
 * Taps one spot twice, the second time after `result` has appeared. The events carry their own
 * timestamps, so they are a double tap on a slow machine too.
 */
export async function doubleTap(target: Locator, result: Locator): Promise<void> {
  const sendTouch = await createTouchSender(target);
  const startTimeSec = Date.now() / 1000 - TAP_INTERVAL_SEC;
  await sendTouch('touchStart', startTimeSec);
  await sendTouch('touchEnd', startTimeSec);
  await result.waitFor();
  await sendTouch('touchStart', startTimeSec + TAP_INTERVAL_SEC);
  await sendTouch('touchEnd', startTimeSec + TAP_INTERVAL_SEC);
}
