import sharp from 'sharp';
import { getMessageRow, goBack, openFeed } from './support/feed';
import { expect, test } from './support/fixtures';
import { getLoadedImage } from './support/photos';

/** The server checks a note's container and stores it without decoding. */
const WEBM_HEADER = Buffer.from(
  '1a45dfa39f4286810142f7810142f2810442f381084282847765626d4287810442858102',
  'hex',
);
const SAMPLES_PER_SEC = 8000;

/** Returns silence as an 8-bit mono WAV file. */
function createSilence(durationSec) {
  const samples = Buffer.alloc(durationSec * SAMPLES_PER_SEC, 128);
  const fields = [
    'RIFF',
    36 + samples.length,
    'WAVEfmt ',
    16,
    0x10001,
    SAMPLES_PER_SEC,
    SAMPLES_PER_SEC,
    0x80001,
    'data',
    samples.length,
  ];
  const header = fields.map((field) =>
    Buffer.from(typeof field === 'string' ? field : Uint32Array.of(field).buffer),
  );
  return Buffer.concat([...header, samples]);
}

async function sendNote(sender, plotId, text, durationSec) {
  const key = await sender.uploadFile(WEBM_HEADER, 'voice.webm');
  return sender.sendMessage({ plotId, kind: 'voice', mediaKeys: [key], durationSec, text });
}

/** Opens the feed with each note's download replaced by silence, which spares recording it. */
async function openFeedWithNotes(openPhone, account, notes) {
  // Unread notes would be downloaded at sign-in.
  const { plotId: id, sequence } = notes.at(-1);
  await account.callRoute('markPlotRead', { params: { id }, body: { sequence } });
  const { page } = await openPhone({ account });
  const findNote = (url) => notes.find(({ mediaKeys }) => String(url).endsWith(mediaKeys[0]));
  await page.route(findNote, (route) =>
    route.fulfill({
      body: createSilence(findNote(route.request().url()).durationSec),
      contentType: 'audio/wav',
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
  await openFeed(page);
  return page;
}

/** Resolves to a function that lists the rate of every audio element that is playing. */
async function observePlayback(page) {
  await page.evaluate(() => {
    const { play } = HTMLAudioElement.prototype;
    window.audioElements = new Set();
    HTMLAudioElement.prototype.play = function () {
      window.audioElements.add(this);
      return play.call(this);
    };
  });
  return () =>
    page.evaluate(() =>
      [...window.audioElements]
        .filter(({ paused, currentTime }) => !paused && currentTime > 0)
        .map(({ playbackRate }) => playbackRate),
    );
}

const getPosition = async (row) =>
  Number(await row.getByRole('slider').getAttribute('aria-valuenow'));

test('one note plays at a time, with seek and speed, until the feed is left', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  const page = await openFeedWithNotes(openPhone, farmer, [
    await sendNote(technician, plot.id, 'Short note', 1),
    await sendNote(technician, plot.id, 'Second note', 120),
    await sendNote(technician, plot.id, 'Third note', 120),
  ]);
  const listPlayingRates = await observePlayback(page);
  const [second, third] = [getMessageRow(page, 'Second note'), getMessageRow(page, 'Third note')];

  await getMessageRow(page, 'Short note').getByRole('button', { name: 'Play' }).click();
  await expect.poll(() => getPosition(second), 'the next note follows').toBeGreaterThan(0);

  await third.getByRole('button', { name: 'Play' }).click();
  await expect(second.getByRole('button', { name: 'Play' })).toBeVisible();
  for (const rate of [1.5, 2, 1]) {
    await third.getByRole('button', { name: 'Speed' }).click();
    await expect.poll(listPlayingRates).toEqual([rate]);
  }

  const { x, y, width } = await third.getByRole('slider').boundingBox();
  await page.mouse.click(x + width / 2, y + 24);
  await expect.poll(() => getPosition(third)).toBeGreaterThan(60);
  await third.getByRole('button', { name: 'Pause' }).click();
  await expect.poll(listPlayingRates).toEqual([]);
  await page.mouse.move(x + 2, y + 24);
  await page.mouse.down();
  await page.mouse.move(x + 0.755 * width, y + 24, { steps: 20 });
  await page.mouse.up();
  await expect.poll(() => getPosition(third)).toBe(90);

  await second.getByRole('button', { name: 'Play' }).click();
  await expect.poll(listPlayingRates).toEqual([1]);
  await goBack(page);
  await expect.poll(listPlayingRates).toEqual([]);
});

test('playback and pictures stay with their messages through 100 recycled rows', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  const notes = [];
  // A photo's width identifies it.
  for (let index = 0; index < 50; index++) {
    const photo = sharp({
      create: { width: 100 + index, height: 50, channels: 3, background: 'green' },
    });
    const key = await technician.uploadFile(await photo.jpeg().toBuffer(), 'leaf.jpg');
    await technician.sendMessage({
      plotId: plot.id,
      kind: 'photo',
      mediaKeys: [key],
      text: `Width ${100 + index}`,
    });
    notes.push(await sendNote(technician, plot.id, `Note ${index}.`, 120));
  }
  const page = await openFeedWithNotes(openPhone, farmer, notes);
  const playingNote = getMessageRow(page, 'Note 49.');
  await playingNote.getByRole('button', { name: 'Play' }).click();
  await expect.poll(() => getPosition(playingNote)).toBeGreaterThan(0);

  const otherRows = page.getByRole('listitem').filter({ hasNotText: 'Note 49.' });
  const listMismatchedRows = () =>
    getMessageRow(page, 'Width').evaluateAll((rows) =>
      rows
        .filter(
          (row) =>
            row.getBoundingClientRect().top > 0 && row.getBoundingClientRect().bottom < innerHeight,
        )
        .map((row) => [row.textContent, row.querySelector('img[src^="blob:"]')?.naturalWidth])
        .filter(([text, width]) => !text.includes(`Width ${width}`)),
    );
  while (!(await getLoadedImage(getMessageRow(page, 'Width 100')).count())) {
    await page.mouse.wheel(0, -1500);
    await expect.poll(listMismatchedRows).toEqual([]);
    expect(await otherRows.getByRole('button', { name: 'Pause' }).count()).toBe(0);
    expect(await otherRows.locator('[role=slider]:not([aria-valuenow="0"])').count()).toBe(0);
  }

  await page.getByRole('button', { name: /latest/i }).click();
  await expect(playingNote.getByRole('button', { name: 'Pause' })).toBeVisible();
});
