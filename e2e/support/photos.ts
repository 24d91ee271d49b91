import { expect, type Locator, type Page } from '@playwright/test';
import type { Message } from '@plotside/contract';
import type { ApiClient } from '@plotside/dev/testing/api-client';
import { getButton } from './locators';

export interface PickedFile {
  name: string;
  buffer: Buffer;
  mimeType?: string;
}

export const RETAKE_PROMPT = "This doesn't look like your crop, please retake";

/** Presses a button that opens the camera or the gallery, and answers it with `files`. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: PickedFile[],
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await chooser.setFiles(files.map((file) => ({ mimeType: 'image/jpeg', ...file })));
}

/** Adds gallery photos, from the feed or from the review screen. */
export async function pickPhotos(page: Page, files: PickedFile[]): Promise<void> {
  await page.getByRole('button', { name: 'Add photo' }).click();
  await chooseFiles(page, 'Gallery', files);
}

export async function sendPhotos(page: Page, files: PickedFile[], caption = ''): Promise<void> {
  await pickPhotos(page, files);
  const captionField = page.getByRole('textbox', { name: 'Caption' });
  await captionField.fill(caption);
  await getButton(page, 'Send').click();
  await expect(captionField).toBeHidden();
}

/** The picture inside `scope` that comes from a file, as opposed to a placeholder. */
export function getLoadedImage(scope: Locator): Locator {
  return scope.locator('img[src^="blob:"]').last();
}

/** Resolves to the plot's messages once the server has exactly `messageCount`. */
export async function waitForMessages(
  account: ApiClient,
  plotId: string,
  messageCount: number,
): Promise<Message[]> {
  const listMessages = async () =>
    (await account.callRoute('listMessages', { params: { id: plotId }, query: {} })).messages;
  await expect.poll(listMessages).toHaveLength(messageCount);
  return listMessages();
}
