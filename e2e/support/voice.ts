import { expect, type Page } from '@playwright/test';

/** Presses the microphone and keeps it pressed. Resolves to a function that slides the pointer. */
export async function holdRecordButton(page: Page, buttonName = 'Record voice note') {
  const button = page.getByRole('button', { name: buttonName });
  await button.hover();
  const { x, y, width, height } = await button.evaluate((element) =>
    element.getBoundingClientRect(),
  );
  await page.mouse.down();
  return (offsetX: number, offsetY: number) =>
    page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 4 });
}

export async function waitForRecordedDuration(page: Page, durationSec: number): Promise<void> {
  const readTimer = async () => {
    const [minutes = 0, seconds = 0] = (await page.getByRole('timer').innerText())
      .split(':')
      .map(Number);
    return minutes * 60 + seconds;
  };
  await expect.poll(readTimer, { intervals: [200] }).toBeGreaterThanOrEqual(durationSec);
}

/** Needs a phone opened with `permissions: ['microphone']`. */
export async function sendVoiceNote(page: Page, durationSec = 1): Promise<void> {
  await holdRecordButton(page);
  await waitForRecordedDuration(page, durationSec);
  await page.mouse.up();
  await expect(page.getByRole('timer')).toBeHidden();
}
