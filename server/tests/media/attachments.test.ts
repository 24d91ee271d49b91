import { ApiClient } from '@plotside/dev/testing/api-client';
import { startTestServer } from '@plotside/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';
import { purgeUnattachedMediaJob } from '../../src/media/jobs';
import {
  createMp4,
  expectRefusal,
  fetchFeed,
  recordEvents,
  uploadPhoto,
  waitUntil,
} from '../support/conversation';

const server = await startTestServer();
afterAll(() => server.stop());

const attachPhotos = (client, plot, mediaKeys) =>
  client.sendMessage({ plotId: plot.id, kind: 'photo', mediaKeys });
const getDownloadStatus = async (client, key) =>
  (await client.sendRequest('downloadMedia', { params: { key } })).status;

test("an upload is its uploader's alone until it is attached", async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const key = await uploadPhoto(farmer);
  expect(await getDownloadStatus(technician, key)).toBe(404);
  await expectRefusal(attachPhotos(technician, plot, [key]), 'mediaNotFound');
  await attachPhotos(farmer, plot, [key]);
  expect(await getDownloadStatus(technician, key)).toBe(200);
});

test("a photo message's thumbnails follow it to the other side only", async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const [sender, receiver] = await Promise.all([farmer, technician].map(recordEvents));
  const key = await uploadPhoto(farmer);
  const { id: messageId } = await attachPhotos(farmer, plot, [key]);
  const response = await farmer.sendRequest('downloadMedia', {
    params: { key },
    query: { variant: 'thumbnail' },
  });
  const content = Buffer.from(await response.arrayBuffer());

  await receiver.waitForEvent('media:thumbnail', { messageId, key, content });
  expect(receiver.events[0].name).toBe('message:new');
  await sender.flushEvents();
  expect(sender.listPayloads('media:thumbnail')).toEqual([]);
});

test('five photos keep their order, and a sixth is refused', async () => {
  const { farmer, plot } = await server.createConversation();
  const [sixthKey, ...keys] = await Promise.all(
    Array.from({ length: 6 }, () => uploadPhoto(farmer)),
  );
  await expectRefusal(attachPhotos(farmer, plot, [...keys, sixthKey]), 'invalidRequest');
  expect((await attachPhotos(farmer, plot, keys)).mediaKeys).toEqual(keys);
});

test('an upload joins one message, even when two plots claim it at once', async () => {
  const { farmer, plot } = await server.createConversation();
  const key = await uploadPhoto(farmer);
  const results = await Promise.allSettled(
    [plot, await farmer.createPlot()].map((target) =>
      attachPhotos(new ApiClient(server.url, farmer.token), target, [key]),
    ),
  );
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['mediaAlreadyAttached']);
});

test('a refused message attaches none of its uploads', async () => {
  const { farmer, plot } = await server.createConversation();
  const photoKey = await uploadPhoto(farmer);
  const voiceKey = await farmer.uploadFile(createMp4(), 'note.m4a');
  await expectRefusal(attachPhotos(farmer, plot, [photoKey, voiceKey]), 'unsupportedMediaType');
  expect(await attachPhotos(farmer, plot, [photoKey])).toMatchObject({ sequence: 1 });
});

test('a voice note that ran to 120.3 s is accepted, and its retry returns it', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const mediaKeys = [await farmer.uploadFile(createMp4(), 'note.m4a')];
  const waveform = [0, 0.5, 1];
  const sendVoice = (durationSec) =>
    farmer.sendMessage({
      plotId: plot.id,
      clientId: 'a',
      kind: 'voice',
      mediaKeys,
      durationSec,
      waveform,
    });
  await expectRefusal(sendVoice(0.9), 'invalidRequest');
  await expectRefusal(sendVoice(130), 'invalidRequest');
  const message = await sendVoice(120.3);
  expect(message).toMatchObject({ durationSec: 120.3, cropCheck: null, media: [{ waveform }] });
  expect(await fetchFeed(technician, plot.id)).toEqual([await sendVoice(120.3)]);
});

test('a voice note needs neither a duration nor a waveform', async () => {
  const { farmer, plot } = await server.createConversation();
  const mediaKeys = [await farmer.uploadFile(createMp4(), 'note.m4a')];
  const message = await farmer.sendMessage({ plotId: plot.id, kind: 'voice', mediaKeys });
  expect(message).toMatchObject({ mediaKeys, durationSec: null });
});

test('the purge removes only uploads that have been unattached for 30 days', async () => {
  const { farmer, plot } = await server.createConversation();
  async function uploadAgedPhoto(ageDays) {
    const key = await uploadPhoto(farmer);
    const createdAt = new Date(Date.now() - ageDays * 86_400_000);
    await server.context.database
      .updateTable('media')
      .set({ createdAt })
      .where('key', '=', key)
      .execute();
    return key;
  }
  const [expiredKey, attachedKey, recentKey] = await Promise.all([31, 31, 29].map(uploadAgedPhoto));
  await attachPhotos(farmer, plot, [attachedKey]);

  await purgeUnattachedMediaJob.run(server.context);

  await waitUntil(async () => {
    for (const name of [expiredKey, `${expiredKey}.thumbnail`]) {
      expect((await server.context.mediaStorage.readFile(name))?.destroy()).toBeUndefined();
    }
  });
  await expectRefusal(attachPhotos(farmer, plot, [expiredKey]), 'mediaNotFound');
  for (const key of [attachedKey, recentKey])
    expect(await getDownloadStatus(farmer, key)).toBe(200);
});
