import { expect, test } from 'vitest';
import { selectIsOffline } from '@/store/connection';
import { deleteUnsentMessage } from '@/store/outbox';
import { createPlot, selectPlot } from '@/store/plots';
import {
  holdTraffic,
  isSocket,
  listServerMessages,
  listTexts,
  ONE_HOUR_BACKOFF,
  registerServerHooks,
  server,
  startConversation,
  waitUntil,
} from './fixtures';

registerServerHooks();

test('a message goes from queued to sending to sent as one row with one key', async () => {
  const { phone, plotId } = await startConversation();
  const rows = new Set();
  phone.client.store.subscribe(() => {
    const row = phone
      .listFeed(plotId)
      .map(({ key, localStatus }) => `${key} ${localStatus}`)
      .join();
    if (row || rows.size > 0) rows.add(row);
  });

  phone.setOnline(false);
  await phone.sendText(plotId, '  Yellow spots ');
  phone.setOnline(true);
  await phone.catchUp();

  const [{ key, text }] = phone.listFeed(plotId);
  expect([...rows]).toEqual([`${key} queued`, `${key} sending`, `${key} sent`]);
  expect(text).toBe('Yellow spots');
});

test('a text sent after a cold start in airplane mode is queued before and after a restart', async () => {
  const { phone, plotId } = await startConversation();
  phone.setOnline(false);
  await phone.restartApp();
  await phone.sendText(plotId, 'No signal');
  const queuedPlot = { hasUnsent: true, lastMessage: { text: 'No signal', localStatus: 'queued' } };
  expect(selectPlot(phone.state, plotId)).toMatchObject(queuedPlot);

  await phone.restartApp();

  expect(selectIsOffline(phone.state)).toBe(true);
  expect(selectPlot(phone.state, plotId)).toMatchObject(queuedPlot);
});

test('a plot with a text, a photo and a voice note made offline arrives in order after a kill', async () => {
  const { phone, technician } = await startConversation();
  phone.setOnline(false);
  const plotId = await phone.runThunk(createPlot({ name: 'River plot', crop: 'Beans' }));
  await phone.sendText(plotId, 'Look');
  await phone.sendPhoto(plotId);
  await phone.sendVoice(plotId, 120.3);
  phone.files.cacheDirectory.clear();
  phone.files.documentDirectoryUri = 'file:///updated-container/';
  await phone.restartApp();

  phone.setOnline(true);
  await phone.catchUp();

  expect(listTexts(await listServerMessages(technician, plotId))).toEqual([
    'Look',
    'photo',
    'voice',
  ]);
  expect(selectPlot(phone.state, plotId)).toMatchObject({ syncStatus: 'synced', hasUnsent: false });
});

test('a message that is sending when the app is killed is queued at the next start and arrives once', async () => {
  const { phone, farmer, plotId } = await startConversation();
  phone.link.discardTraffic();
  await phone.sendText(plotId, 'Once');
  expect(phone.listFeed(plotId)).toMatchObject([{ localStatus: 'sending' }]);

  await phone.restartApp();
  expect(selectPlot(phone.state, plotId).lastMessage.localStatus).toBe('queued');
  phone.link.cut();
  phone.link.restore();
  await phone.catchUp();

  expect(listTexts(await listServerMessages(farmer, plotId))).toEqual(['Once']);
});

test('a message whose ack never arrives is marked sent by the catch-up fetch', async () => {
  const { phone, farmer, plotId } = await startConversation();
  phone.link.setFilter(
    (chunk) =>
      !(isSocket(chunk) && chunk.direction === 'toDevice' && chunk.content.includes('No ack')),
  );
  await phone.sendText(plotId, 'No ack');
  await waitUntil(async () => (await listServerMessages(farmer, plotId)).length === 1);

  phone.setOnline(false);
  phone.setOnline(true);
  await phone.waitUntilSynchronized();

  expect(phone.listFeed(plotId)).toMatchObject([{ text: 'No ack', localStatus: 'sent' }]);
});

test('a socket that discards traffic times out, and the retry has the same clientId', async () => {
  const { phone, farmer, plotId } = await startConversation({
    options: { requestTimeoutMs: 1500 },
  });
  let discardedChunkCount = 0;
  phone.link.setFilter((chunk) => !isSocket(chunk) || discardedChunkCount++ > 0);
  await phone.sendText(plotId, 'Again');
  const [{ clientId }] = phone.listFeed(plotId);

  await phone.catchUp();

  expect(phone.countRequests(/socket\.io/)).toBeGreaterThan(1);
  expect(await listServerMessages(farmer, plotId)).toMatchObject([{ clientId }]);
});

test('messages stay queued through any number of failed connections, and are sent without a tap', async () => {
  const { phone, farmer, plotId } = await startConversation();
  await server.restart(async () => {
    for (const text of ['One', 'Two', 'Three']) await phone.sendText(plotId, text);
    await waitUntil(() => phone.countRequests(/socket\.io/) > 8);
    expect(selectPlot(phone.state, plotId)).toMatchObject({ hasUnsent: true, hasFailed: false });
    expect(selectIsOffline(phone.state)).toBe(true);
  });

  await phone.catchUp();

  expect(listTexts(await listServerMessages(farmer, plotId))).toEqual(['One', 'Two', 'Three']);
  expect(selectIsOffline(phone.state)).toBe(false);
});

test('a text waits for a slow photo on its plot, and not for one on another plot', async () => {
  const { phone, farmer, plotId } = await startConversation();
  const otherPlot = await farmer.createPlot({ name: 'South field' });
  await phone.catchUp();
  const releaseUpload = holdTraffic(phone.link, ({ request }) => request === 'POST /media');

  await phone.sendPhoto(plotId);
  await phone.sendText(plotId, 'After the photo');
  await phone.sendText(otherPlot.id, 'Elsewhere');
  await phone.waitForState((state) => selectPlot(state, otherPlot.id).lastSequence === 1);
  expect(await listServerMessages(farmer, plotId)).toEqual([]);
  releaseUpload();
  await phone.catchUp();

  expect(listTexts(await listServerMessages(farmer, plotId))).toEqual(['photo', 'After the photo']);
});

test('a reply to an unsent message quotes it once both are sent', async () => {
  const { phone, farmer, plotId } = await startConversation();
  phone.setOnline(false);
  await phone.sendText(plotId, 'Original');
  await phone.sendText(plotId, 'Reply', { replyToMessageId: phone.listFeed(plotId)[0].id });

  phone.setOnline(true);
  await phone.catchUp();

  const [original, reply] = await listServerMessages(farmer, plotId);
  expect(reply.replyToMessageId).toBe(original.id);
});

test('deleting a message during its upload removes its file and sends what follows', async () => {
  const { phone, farmer, plotId } = await startConversation({
    options: { retryBackoff: ONE_HOUR_BACKOFF },
  });
  holdTraffic(phone.link, ({ request }) => request === 'POST /media');
  await phone.sendVoice(plotId);
  await phone.sendText(plotId, 'Next');
  await waitUntil(() => phone.countRequests(/POST \/media/) === 1);

  await phone.runThunk(deleteUnsentMessage(phone.listFeed(plotId)[0].id));
  await phone.catchUp();

  expect(listTexts(await listServerMessages(farmer, plotId))).toEqual(['Next']);
  expect(phone.files.usedBytes).toBe(0);
});

test('the background task is scheduled while entries wait, and sends them without a backoff', async () => {
  const { phone, farmer, plotId } = await startConversation({
    options: { reconnectBackoff: ONE_HOUR_BACKOFF },
  });
  phone.link.cut();
  await phone.waitForState((state) => !state.connection.isReconciled);
  await phone.sendText(plotId, 'Sent in the background');
  phone.client.setForeground(false);
  expect(phone.isBackgroundTaskScheduled).toBe(true);
  phone.link.restore();

  expect(await phone.client.flushOutbox()).toBe(true);

  expect(listTexts(await listServerMessages(farmer, plotId))).toEqual(['Sent in the background']);
  expect(phone.isBackgroundTaskScheduled).toBe(false);
});

test('the background task ends at its timeout when the server is unreachable', async () => {
  const { phone, plotId } = await startConversation({ options: { flushTimeoutMs: 100 } });
  phone.link.discardTraffic();
  await phone.sendText(plotId, 'Still here');

  expect(await phone.client.flushOutbox()).toBe(false);
  expect(phone.isBackgroundTaskScheduled).toBe(true);
});
