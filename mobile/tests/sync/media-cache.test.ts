import { createPhoto, createVoiceNote } from '@plotside/dev/testing/sample-media';
import { expect, test } from 'vitest';
import { loadMedia, selectMediaUri } from '@/store/media';
import { selectDraftPhotos } from '@/store/photos';
import { sendVoiceNote } from '@/store/voice';
import { registerServerHooks, startConversation, waitUntil } from './fixtures';

registerServerHooks();

const NOTE_BYTES = 1000;
const createPaddedNote = (byteCount) => Buffer.concat([createVoiceNote()], byteCount);

async function postVoiceNote(account, plotId) {
  const key = await account.uploadFile(createPaddedNote(NOTE_BYTES), 'voice.m4a');
  const { id } = await account.sendMessage({
    plotId,
    kind: 'voice',
    mediaKeys: [key],
    durationSec: 2,
  });
  return { messageId: id, key, variant: 'full' };
}

test('a sent photo keeps its URI over the ack and is never downloaded', async () => {
  const { phone, plotId } = await startConversation();
  const uris = new Set();
  phone.client.store.subscribe(() => {
    for (const { mediaKeys } of phone.listFeed(plotId))
      uris.add(selectMediaUri(phone.state, mediaKeys[0], 'thumbnail'));
  });
  await phone.sendPhoto(plotId);
  await phone.catchUp();
  const [{ id: messageId, mediaKeys }] = phone.listFeed(plotId);

  await phone.restartApp();
  const uri = await phone.runThunk(
    loadMedia({ messageId, key: mediaKeys[0], variant: 'thumbnail' }),
  );

  expect([...uris]).toEqual([uri]);
  expect(phone.files.readFile(uri)).toEqual(await createPhoto());
  expect(phone.countRequests(/^GET \/media/)).toBe(0);
});

test.each([true, false])(
  'unread thumbnails and voice notes are prefetched, and a full photo is not (live: %s)',
  async (isLive) => {
    const { phone, technician, plotId } = await startConversation();
    phone.setOnline(isLive);
    const key = await technician.uploadFile(await createPhoto(), 'leaf.jpg');
    const { id: messageId } = await technician.sendMessage({
      plotId,
      kind: 'photo',
      mediaKeys: [key],
    });
    const note = await postVoiceNote(technician, plotId);
    phone.setOnline(true);
    await phone.waitForState(
      (state) => selectMediaUri(state, key, 'thumbnail') && selectMediaUri(state, note.key, 'full'),
    );
    phone.link.cut();
    await phone.restartApp();

    expect(await phone.runThunk(loadMedia(note))).toMatch(/^file:.*\.m4a$/);
    const thumbnailUri = await phone.runThunk(loadMedia({ messageId, key, variant: 'thumbnail' }));
    expect(phone.files.readFile(thumbnailUri).toString('latin1', 8, 12)).toBe('WEBP');
    const loadPhoto = () => phone.runThunk(loadMedia({ messageId, key, variant: 'full' }));
    await expect(loadPhoto()).rejects.toEqual({ code: 'offline' });

    phone.link.restore();
    await Promise.all([loadPhoto(), loadPhoto()]);
    // A live message's thumbnail arrives on the socket.
    expect(phone.countRequests(/^GET \/media/)).toBe(isLive ? 2 : 3);
  },
);

test('the cache evicts the least recently used file, and never an unsent one', async () => {
  const { phone, farmer, plotId } = await startConversation({
    options: { mediaCacheBytes: 2 * NOTE_BYTES },
  });
  await phone.pickPhoto(plotId, { content: Buffer.concat([await createPhoto()], 5 * NOTE_BYTES) });
  const notes = [];
  for (let index = 0; index < 3; index++) notes.push(await postVoiceNote(farmer, plotId));
  await phone.catchUp();

  for (const index of [0, 1, 0, 2]) {
    phone.clockSkewMs += 120_000;
    await phone.runThunk(loadMedia(notes[index]));
  }

  expect(notes.map(({ key }) => Boolean(selectMediaUri(phone.state, key, 'full')))).toEqual([
    true,
    false,
    true,
  ]);
  await waitUntil(() => phone.files.usedBytes === 7 * NOTE_BYTES);
  expect(phone.files.readFile(selectDraftPhotos(phone.state, plotId)[0].uri)).toBeDefined();
});

test('a full phone evicts cached media for a new note, then refuses and keeps what is queued', async () => {
  const { phone, farmer, plotId } = await startConversation();
  const cachedNote = await postVoiceNote(farmer, plotId);
  await phone.catchUp();
  await phone.runThunk(loadMedia(cachedNote));
  phone.files.capacityBytes = NOTE_BYTES;
  phone.setOnline(false);
  const sendNote = () =>
    phone.runThunk(
      sendVoiceNote({
        ...phone.recordVoice(plotId),
        uri: phone.files.addCacheFile(createPaddedNote(NOTE_BYTES)),
      }),
    );

  await sendNote();
  await expect(sendNote()).rejects.toEqual({ code: 'deviceStorageFull' });

  phone.setOnline(true);
  await phone.catchUp();
  expect(phone.listFeed(plotId)).toMatchObject([{ localStatus: 'sent' }, { localStatus: 'sent' }]);
});

test('an upload and a download that take longer than the request timeout finish on a slow link', async () => {
  const { phone, plotId } = await startConversation({
    speed: { bitsPerSec: 400_000, roundTripMs: 20 },
    options: { requestTimeoutMs: 1500 },
  });
  const content = createPaddedNote(100_000);
  await phone.runThunk(
    sendVoiceNote({ ...phone.recordVoice(plotId), uri: phone.files.addCacheFile(content) }),
  );
  await phone.catchUp();
  phone.files.documentDirectory.clear();

  const [{ id: messageId, mediaKeys }] = phone.listFeed(plotId);
  const uri = await phone.runThunk(loadMedia({ messageId, key: mediaKeys[0], variant: 'full' }));

  expect(phone.files.readFile(uri).equals(content)).toBe(true);
  expect(phone.countRequests(/^POST \/media$/)).toBe(1);
});

test('a file that an app kill left without a row is deleted at the next start', async () => {
  const { phone, plotId } = await startConversation();
  await phone.pickPhoto(plotId);
  const names = await phone.files.listFiles();
  phone.files.documentDirectory.set('interrupted.jpg', Buffer.alloc(10));
  await phone.restartApp();
  expect(await phone.files.listFiles()).toEqual(names);
});
