import type { Locator } from '@playwright/test';

const TAP_INTERVAL_SEC = 0.2;

/**
 * Taps one spot twice, the second time after `result` has appeared. The events carry their own
 * timestamps, so they are a double tap on a slow machine too. Needs a phone with `hasTouch`.
 */
export async function doubleTap(target: Locator, result: Locator): Promise<void> {
  const session = await target.page().context().newCDPSession(target.page());
  const { x, y, width, height } = await target.evaluate((element) =>
    element.getBoundingClientRect(),
  );
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  const sendTap = async (timestamp: number) => {
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  };
  const startTimeSec = Date.now() / 1000 - TAP_INTERVAL_SEC;
  await sendTap(startTimeSec);
  await result.waitFor();
  await sendTap(startTimeSec + TAP_INTERVAL_SEC);
}
