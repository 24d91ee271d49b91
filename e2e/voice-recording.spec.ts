import { limits } from '@plotside/contract';
import { getDeliveryMark, goBack, openFeed, sendText } from './support/feed';
import { expect, test } from './support/fixtures';
import { waitForMessages } from './support/photos';
import { holdTouch } from './support/touch';
import { holdRecordButton, sendVoiceNote, waitForRecordedDuration } from './support/voice';

test('with the microphone denied, holding record leads to Settings and sends nothing', async ({
  server,
  openPhone,
}) => {
  const { farmer, plot } = await server.createConversation();
  const { page } = await openPhone({ account: farmer, permissions: [], hasTouch: true });
  const prompt = page.getByRole('heading', { name: 'Allow the microphone' });
  await openFeed(page);
  await holdTouch(page.getByRole('button', { name: 'Record voice note' }), prompt);

  const settingsOpened = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await page.getByRole('button', { name: 'Open Settings' }).click();
  await settingsOpened;
  await sendText(page, 'I will write instead');
  expect(await waitForMessages(farmer, plot.id, 1)).toMatchObject([{ kind: 'text' }]);
});

test("a note recorded offline survives a restart and plays on the technician's side", async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  const phone = await openPhone({ account: farmer, permissions: ['microphone'] });
  await openFeed(phone.page);
  await phone.setOnline(false);
  await sendVoiceNote(phone.page, 3);
  await expect(getDeliveryMark(phone.page, 'Waiting to send')).toBeVisible();
  await phone.restartApp();
  await openFeed(phone.page);
  await phone.setOnline(true);
  const [note] = await waitForMessages(technician, plot.id, 1);
  expect(note.durationSec).toBeGreaterThanOrEqual(3);
  expect(note.media[0].waveform).toHaveLength(limits.waveformSamples);

  const { page } = await openPhone({ account: technician });
  await openFeed(page);
  await page.evaluate(() => {
    const { play } = HTMLAudioElement.prototype;
    HTMLAudioElement.prototype.play = function () {
      this.addEventListener(
        'timeupdate',
        () => (window.playedSec = Math.max(window.playedSec ?? 0, this.currentTime)),
      );
      return play.call(this);
    };
  });
  await page.getByRole('button', { name: 'Play voice note' }).click();
  await expect.poll(() => page.evaluate(() => window.playedSec)).toBeGreaterThan(1.5);
  await expect(page.getByRole('button', { name: 'Play voice note' })).toBeVisible();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '0');
});

test('a tap gives a hint, a slide left cancels, and a slide up locks', async ({
  server,
  openPhone,
}) => {
  const { farmer, plot } = await server.createConversation();
  const { page } = await openPhone({ account: farmer, permissions: ['microphone'] });
  await openFeed(page);
  await page.getByRole('button', { name: 'Record voice note' }).click();
  await expect(page.getByText('Hold to record, release to send')).toBeVisible();

  let slidePointer = await holdRecordButton(page);
  await waitForRecordedDuration(page, 1);
  await expect(page.getByText('Slide to cancel')).toBeVisible();
  await slidePointer(-150, 0);
  await expect(page.getByRole('timer')).toBeHidden();
  await page.mouse.up();
  await sendText(page, 'Nothing was sent before this');

  slidePointer = await holdRecordButton(page);
  await slidePointer(0, -90);
  await page.mouse.up();
  await waitForRecordedDuration(page, 2);
  await page.getByRole('button', { name: 'Send voice note' }).click();
  expect(await waitForMessages(farmer, plot.id, 2)).toMatchObject([
    { kind: 'text' },
    { kind: 'voice' },
  ]);
});

test('a recording started without holding is kept on leaving, until it is deleted', async ({
  server,
  openPhone,
}) => {
  const { farmer, plot } = await server.createConversation();
  const { page, restartApp } = await openPhone({ account: farmer, permissions: ['microphone'] });
  await openFeed(page);
  await page.getByRole('button', { name: 'Record voice note' }).press('Enter');
  await waitForRecordedDuration(page, 2);
  await goBack(page);
  await openFeed(page);
  const draft = page.getByRole('group', { name: 'Unsent voice note' });
  await expect(draft).toBeVisible();

  await restartApp();
  await openFeed(page);
  await draft.getByRole('button', { name: 'Delete recording' }).click();
  await sendText(page, 'Never mind');
  expect(await waitForMessages(farmer, plot.id, 1)).toMatchObject([{ kind: 'text' }]);
});

test('a button held past 120 s stops the recording, and the server accepts the note', async ({
  server,
  openPhone,
}) => {
  const { farmer, plot } = await server.createConversation();
  const { page } = await openPhone({ account: farmer, permissions: ['microphone'] });
  await openFeed(page);
  await holdRecordButton(page);
  await waitForRecordedDuration(page, 1);
  // The browser's recorder measures its duration with `Date.now`.
  await page.evaluate(() => {
    const { now } = Date;
    Date.now = () => now() + 118_000;
  });
  await expect(page.getByText('A voice note can last 2 minutes.')).toBeVisible();
  await page.mouse.up();

  await page
    .getByRole('group', { name: 'Unsent voice note' })
    .getByRole('button', { name: 'Send' })
    .click();
  const [{ durationSec }] = await waitForMessages(farmer, plot.id, 1);
  expect(durationSec).toBeGreaterThanOrEqual(limits.voiceMaximumSec);
});
