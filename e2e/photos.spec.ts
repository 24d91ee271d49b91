import { drawLeaf, drawWall } from '@plotside/dev/seed/drawings';
import sharp from 'sharp';
import { getDeliveryMark, getMessageRow, goBack, openFeed } from './support/feed';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import {
  chooseFiles,
  getLoadedImage,
  pickPhotos,
  RETAKE_PROMPT,
  sendPhotos,
  waitForMessages,
} from './support/photos';

const createLeaf = async (seed = 1) => ({
  name: `leaf-${seed}.jpg`,
  buffer: await drawLeaf('blight', seed),
});
const createWall = async () => ({ name: 'wall.jpg', buffer: await drawWall() });
const createImage = (width, height, background) =>
  sharp({ create: { width, height, channels: 3, background } });

test('a wall gets the retake prompt, and Send anyway posts it flagged', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  const { page } = await openPhone({ account: farmer });
  await openFeed(page);
  await pickPhotos(page, [await createWall()]);
  await expect(page.getByText(RETAKE_PROMPT)).toBeVisible();
  await page.getByRole('button', { name: 'Send anyway' }).click();
  expect(await waitForMessages(technician, plot.id, 1)).toMatchObject([
    { kind: 'photo', cropCheck: 'notCrop' },
  ]);
  await expect(getMessageRow(page, 'May not show the crop')).toBeVisible();

  const advisor = await openPhone({ account: technician });
  await openFeed(advisor.page);
  await expect(advisor.page.getByText('May not show the crop')).toBeVisible();

  await test.step("an advisor's photo is never flagged", async () => {
    await sendPhotos(advisor.page, [await createWall()], 'This is the label');
    await expect(getLoadedImage(getMessageRow(page, 'This is the label'))).toBeAttached();
    await expect(advisor.page.getByText(RETAKE_PROMPT)).toBeHidden();
    await expect(advisor.page.getByText('May not show the crop')).toHaveCount(1);
  });
});

test('a check that ends after Send still prompts, and Retake replaces only that photo', async ({
  server,
  openPhone,
}) => {
  const { farmer, plot } = await server.createConversation();
  const { page } = await openPhone({ account: farmer });
  await openFeed(page);
  let releaseChecks;
  const checksReleased = new Promise((resolve) => (releaseChecks = resolve));
  const wallCheck = page.waitForRequest('**/crop-check');
  await page.route('**/crop-check', (route) => checksReleased.then(() => route.continue()));
  // With the clock paused, neither the check nor the wait after Send times out.
  await page.clock.install();
  await page.getByRole('button', { name: 'Add photo' }).click();
  await page.clock.pauseAt(Date.now() + 8000);
  await chooseFiles(page, 'Gallery', [await createWall(), await createLeaf(1)]);
  await wallCheck;
  await page.getByRole('textbox', { name: 'Caption' }).fill('Brown spots');
  await getButton(page, 'Send').click();
  releaseChecks();
  await expect(page.getByText(RETAKE_PROMPT)).toBeVisible();
  await page.clock.resume();

  await chooseFiles(page, 'Retake', [await createLeaf(2)]);
  await expect(page.getByRole('button', { name: 'Shows a crop' })).toHaveCount(2);
  await getButton(page, 'Send').click();
  expect(await waitForMessages(farmer, plot.id, 1)).toMatchObject([
    { text: 'Brown spots', media: [{ cropCheck: 'crop' }, { cropCheck: 'crop' }] },
  ]);
});

test('a check that hangs does not block the report, and a late verdict prompts on its bubble', async ({
  server,
  openPhone,
}) => {
  const { farmer, plot } = await server.createConversation();
  const { page } = await openPhone({ account: farmer });
  await openFeed(page);
  await page.route('**/crop-check', () => undefined, { times: 1 });
  await sendPhotos(page, [await createWall()], 'First try');

  const firstReport = getMessageRow(page, 'First try');
  await expect(firstReport).toContainText(RETAKE_PROMPT);
  await chooseFiles(page, 'Retake', [await createLeaf()]);
  await getButton(page, 'Send').click();
  await waitForMessages(farmer, plot.id, 2);
  await expect(firstReport).not.toContainText(RETAKE_PROMPT);
});

test('photos leave the phone upright, within 1600 px, not enlarged and without metadata', async ({
  server,
  openPhone,
}) => {
  const { farmer, plot } = await server.createConversation();
  const { page } = await openPhone({ account: farmer });
  await openFeed(page);
  // Orientation 6 turns the red left half into the top half.
  const sidewaysPhoto = await createImage(1000, 1500, 'red')
    .extend({ right: 1000, background: 'blue' })
    .jpeg()
    .toBuffer()
    .then((content) =>
      sharp(content)
        .withExif({
          IFD0: { Make: 'Demo Camera' },
          IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '1/1 17/1 0/1' },
        })
        .withMetadata({ orientation: 6 })
        .toBuffer(),
    );
  expect(await sharp(sidewaysPhoto).metadata()).toMatchObject({
    orientation: 6,
    exif: expect.anything(),
  });
  await pickPhotos(page, [
    { name: 'sideways.jpg', buffer: sidewaysPhoto },
    {
      name: 'small.png',
      mimeType: 'image/png',
      buffer: await createImage(300, 200, 'green').png().toBuffer(),
    },
  ]);

  const storedBytes = await getLoadedImage(page.getByRole('button', { name: 'Photo 1:' })).evaluate(
    async (image: HTMLImageElement) => [
      ...new Uint8Array(await (await fetch(image.src)).arrayBuffer()),
    ],
  );
  const storedPhoto = sharp(Buffer.from(storedBytes));
  const { format, width, height, exif, xmp } = await storedPhoto.metadata();
  expect({ format, width, height, exif, xmp }).toEqual({
    format: 'webp',
    width: 1200,
    height: 1600,
  });
  const [red] = await storedPhoto
    .extract({ left: 1100, top: 100, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red).toBeGreaterThan(240);

  await getButton(page, 'Send').click();
  const [{ media }] = await waitForMessages(farmer, plot.id, 1);
  expect(media).toMatchObject([
    { width: 1200, height: 1600 },
    { width: 300, height: 200 },
  ]);
});

test('bad, oversized and sixth files are named, and the other photos stay', async ({
  server,
  openPhone,
}) => {
  const { farmer, plot } = await server.createConversation();
  const { page } = await openPhone({ account: farmer });
  await openFeed(page);
  const leaves = await Promise.all([1, 2, 3, 4, 5, 6].map(createLeaf));
  const hugeImage = '<svg xmlns="http://www.w3.org/2000/svg" width="20000" height="20000"/>';
  await pickPhotos(page, [
    { name: 'broken.jpg', buffer: Buffer.from('not a picture') },
    leaves[0],
    { name: 'huge.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(hugeImage) },
  ]);
  await expect(page.getByText('broken.jpg is not a photo that we can open.')).toBeVisible();
  await expect(page.getByText('huge.svg is too large.')).toBeVisible();
  await pickPhotos(page, [
    { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('text') },
  ]);
  await expect(page.getByText('Choose photos only.')).toBeVisible();
  await expect(page.getByText('1 of 5')).toBeVisible();

  await pickPhotos(page, leaves.slice(1));
  await expect(page.getByText('A message can have up to 5 photos.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Photo \d:/ })).toHaveCount(5);
  await expect(page.getByRole('button', { name: 'Add photo' })).toBeHidden();

  await page.getByRole('button', { name: 'Remove photo' }).click();
  await expect(page.getByText('4 of 5')).toBeVisible();
  await getButton(page, 'Send').click();
  const [{ media }] = await waitForMessages(farmer, plot.id, 1);
  expect(media).toHaveLength(4);
});

test('offline, draft and queued photos survive restarts and arrive on reconnect', async ({
  server,
  openPhone,
}) => {
  const { farmer, plot } = await server.createConversation();
  const { page, setOnline, restartApp } = await openPhone({ account: farmer });
  await openFeed(page);
  await setOnline(false);
  await pickPhotos(page, [await createLeaf(1), await createLeaf(2)]);
  await page.getByRole('textbox', { name: 'Caption' }).fill('No signal here');
  await expect(page.getByRole('button', { name: 'Waiting for a signal' })).toHaveCount(2);
  await goBack(page);

  await restartApp();
  await openFeed(page);
  await page.getByRole('button', { name: 'Review 2 unsent photos' }).click();
  await getButton(page, 'Send').click();
  const report = getMessageRow(page, 'No signal here');
  await expect(getDeliveryMark(report, 'Waiting to send')).toBeVisible();

  await restartApp();
  await openFeed(page);
  await expect(getLoadedImage(report)).toHaveJSProperty('naturalWidth', 1200);
  await expect(report.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '0');
  await setOnline(true);
  await expect(getDeliveryMark(report, 'Sent')).toBeVisible();
  await expect(report.getByRole('progressbar')).toBeHidden();
  expect(await waitForMessages(farmer, plot.id, 1)).toMatchObject([{ media: [{}, {}] }]);
});
