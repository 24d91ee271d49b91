import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { DEFAULT_MODEL_DIRECTORY } from '@plotside/server/vision/model-download';
import { loadPhotoClassifier } from '@plotside/server/vision/onnx-classifier';
import { getMessageRow, openFeed } from '../support/feed';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { pickPhotos, RETAKE_PROMPT, waitForMessages } from '../support/photos';

const {
  CROP_PHOTO_DIRECTORY = '../shared/data/crop-photos',
  MODEL_DIRECTORY = DEFAULT_MODEL_DIRECTORY,
} = process.env;

test.use({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from it.
  serverOverrides: async ({}, use) => {
    await use({ photoClassifier: await loadPhotoClassifier({ modelDirectory: MODEL_DIRECTORY }) });
  },
});

/** Every sample has the same name, so that only its pixels can decide. */
async function readSample(fileName) {
  return {
    name: 'photo.jpg',
    buffer: await readFile(path.join(CROP_PHOTO_DIRECTORY, 'samples', fileName)),
  };
}

test('the model flags a wall, accepts a maize leaf, and suggests its disease to the technician', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  const { page } = await openPhone({ account: farmer });
  await openFeed(page);

  await pickPhotos(page, [await readSample('wall_plain.jpg')]);
  await expect(page.getByText(RETAKE_PROMPT)).toBeVisible();
  await page.getByRole('textbox', { name: 'Caption' }).fill('First report');
  await page.getByRole('button', { name: 'Send anyway' }).click();
  await expect(getMessageRow(page, 'First report')).toBeVisible();

  await pickPhotos(page, [await readSample('maize_rust.jpg')]);
  await expect(page.getByRole('button', { name: 'Photo 1: Shows a crop' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Caption' }).fill('Second report');
  await getButton(page, 'Send').click();
  expect(await waitForMessages(technician, plot.id, 2)).toMatchObject([
    { cropCheck: 'notCrop' },
    { cropCheck: 'crop' },
  ]);

  const advisor = await openPhone({ account: technician });
  await openFeed(advisor.page);
  await expect(getMessageRow(advisor.page, 'Second report')).toContainText(/AI suggestion.*rust/i);
  await expect(getMessageRow(advisor.page, 'First report')).toContainText('May not show the crop');
  await expect(advisor.page.getByText('AI suggestion')).toHaveCount(1);
  await expect(page.getByText('AI suggestion')).toHaveCount(0);
});
