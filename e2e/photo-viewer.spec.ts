import { drawLeaf } from '@plotside/dev/seed/drawings';
import { openFeed } from './support/feed';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { getLoadedImage } from './support/photos';

async function sendReport(farmer, plotId) {
  const mediaKeys = [];
  for (const seed of [1, 2, 3])
    mediaKeys.push(await farmer.uploadFile(await drawLeaf('rust', seed), 'leaf.jpg'));
  await farmer.sendMessage({ plotId, kind: 'photo', mediaKeys });
  return mediaKeys;
}

test('a bubble goes from placeholder to thumbnail, and only the viewer loads the full photo', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  const { page, setOnline } = await openPhone({ account: technician });
  await openFeed(page);
  const downloadedKeys = [];
  page.on('request', (request) =>
    downloadedKeys.push(...(/(?<=\/media\/)[\w-]+$/.exec(request.url()) ?? [])),
  );
  let releaseThumbnails;
  const thumbnailsReleased = new Promise((resolve) => (releaseThumbnails = resolve));
  await page.route(/variant=thumbnail/, (route) => thumbnailsReleased.then(() => route.continue()));
  await setOnline(false);
  const mediaKeys = await sendReport(farmer, plot.id);
  await setOnline(true);

  const tile = page.getByRole('button', { name: 'Photo 1 of 3' });
  await expect(tile.locator('img[src^="data:"]').first()).toBeAttached();
  const { width, height } = await tile.boundingBox();
  releaseThumbnails();
  await expect(getLoadedImage(tile)).toBeAttached();
  expect(await tile.boundingBox()).toMatchObject({ width, height });
  expect(downloadedKeys).toEqual([]);

  const getViewerImage = (number) =>
    getLoadedImage(page.getByRole('img', { name: `Photo ${number} of 3` }));
  await tile.click();
  await expect(getViewerImage(1)).toHaveJSProperty('naturalWidth', 1200);
  expect(downloadedKeys).toEqual([mediaKeys[0]]);

  await test.step('a failed download can be retried', async () => {
    await page.route(
      `**/media/${mediaKeys[1]}`,
      (route) => route.fulfill({ status: 503, headers: { 'access-control-allow-origin': '*' } }),
      { times: 1 },
    );
    await page.getByRole('button', { name: 'Next photo' }).click();
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(getViewerImage(2)).toHaveJSProperty('naturalWidth', 1200);
  });

  await test.step('offline, the full photo waits for the connection', async () => {
    await setOnline(false);
    await page.getByRole('button', { name: 'Next photo' }).click();
    await expect(page.getByText('The full photo will load when you have a signal.')).toBeVisible();
    await setOnline(true);
    await expect(getViewerImage(3)).toHaveJSProperty('naturalWidth', 1200);
  });

  await getButton(page, 'Close').click();
  await expect(tile).toBeInViewport();
});

test('the viewer swipes, and zooms by double tap and pinch', async ({ server, openPhone }) => {
  const { farmer, technician, plot } = await server.createConversation();
  await sendReport(farmer, plot.id);
  const { page } = await openPhone({ account: technician, hasTouch: true });
  await openFeed(page);
  await page.getByRole('button', { name: 'Photo 1 of 3' }).click();
  await expect(getLoadedImage(page.getByRole('img', { name: 'Photo 1 of 3' }))).toHaveJSProperty(
    'naturalWidth',
    1200,
  );

  const session = await page.context().newCDPSession(page);
  /** `getPoints` gives each finger's position for a progress from 0 to 1. */
  async function performGesture(getPoints) {
    for (let step = 0; step <= 10; step++) {
      const touchPoints = getPoints(step / 10).map(([x, y], id) => ({ x, y, id }));
      await session.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints,
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  const getPhotoWidth = async () =>
    (await page.getByRole('img', { name: 'Photo 2 of 3' }).boundingBox()).width;

  const repeatUntilPassed = (step) => expect(step).toPass({ timeout: 40_000 });
  const expectSoon = expect.configure({ timeout: 4000 });

  await performGesture((progress) => [[340 - 320 * progress, 370]]);
  await expect(page.getByRole('heading', { name: 'Photo 2 of 3' })).toBeVisible();

  // A slow machine can part two taps, and the viewer ignores a gesture while it animates.
  await repeatUntilPassed(async () => {
    await Promise.all([page.touchscreen.tap(180, 370), page.touchscreen.tap(180, 370)]);
    await expectSoon.poll(getPhotoWidth).toBe(4 * 360);
  });
  await repeatUntilPassed(async () => {
    await performGesture((progress) => [
      [20 + 150 * progress, 370],
      [340 - 150 * progress, 370],
    ]);
    await expectSoon.poll(getPhotoWidth).toBe(360);
  });
});
