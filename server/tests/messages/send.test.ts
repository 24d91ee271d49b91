import { getSeason, messageAckSchema, rateLimits } from '@plotside/contract';
import { ApiClient } from '@plotside/dev/testing/api-client';
import { startTestServer } from '@plotside/dev/testing/test-server';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import {
  expectRefusal,
  fetchFeed,
  fetchPage,
  postRecommendation,
  recordEvents,
} from '../support/conversation';

const server = await startTestServer();
afterAll(() => server.stop());

const createText = (plot, fields = {}) => ({
  plotId: plot.id,
  kind: 'text',
  text: 'Spots',
  ...fields,
});
const addDevice = (user) => new ApiClient(server.url, user.token);

test('the ack, the events and the feed carry the same message', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const recorders = await Promise.all([technician, addDevice(farmer)].map(recordEvents));
  const text = `<b>"Hojas"</b> 🌽 \\u0000 '; -- $1\nsecond line`;
  const socket = await farmer.connectSocket();
  const ack = await socket.emitWithAck(
    'message:send',
    createText(plot, { clientId: 'a', text, composedAt: '2020-01-01T10:00:00.123999Z' }),
  );

  const { message } = messageAckSchema.parse(ack);
  expect(message).toMatchObject({
    id: ack.id,
    text,
    sequence: 1,
    revision: 1,
    senderKind: 'farmer',
    senderName: farmer.name,
  });
  expect(message.season).toBe(getSeason(new Date(ack.createdAt), 'UTC'));
  expect(await fetchFeed(technician, plot.id)).toEqual([message]);
  for (const recorder of recorders) await recorder.waitForEvent('message:new', message);
});

test('simultaneous duplicates from several devices are stored and announced once', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const recorder = await recordEvents(technician);
  const clientIds = Array.from({ length: 30 }, (_, index) => String(index));
  const sendAll = (device) =>
    Promise.all(clientIds.map((clientId) => device.sendMessage(createText(plot, { clientId }))));
  const acksByDevice = await Promise.all(
    Array.from({ length: 6 }, () => sendAll(addDevice(farmer))),
  );

  const { messages, revision } = await fetchPage(farmer, plot.id);
  expect(messages.map(({ clientId }) => clientId)).toEqual(clientIds);
  expect(revision).toBe(clientIds.length);
  for (const acks of acksByDevice) expect(acks).toEqual(messages);
  await recorder.flushEvents();
  expect(recorder.listPayloads('message:new')).toHaveLength(clientIds.length);
});

test('a clientId is scoped to its sender and names one request', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const request = createText(plot, { clientId: 'same' });
  await farmer.sendMessage(request);
  expect(await technician.sendMessage(request)).toMatchObject({ sequence: 2 });
  const otherPlot = await farmer.createPlot();
  await expectRefusal(farmer.sendMessage({ ...request, plotId: otherPlot.id }), 'clientIdConflict');
  await expectRefusal(
    postRecommendation(technician, plot.id, { clientId: 'same' }),
    'clientIdConflict',
  );
});

test('a quote must name a message or a treatment of the same plot', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const card = await postRecommendation(technician, plot.id);
  const otherPlot = await farmer.createPlot();
  for (const quote of [
    { replyToMessageId: card.id },
    { replyToTreatmentId: card.recommendation.items[0].id },
  ]) {
    expect(await farmer.sendMessage(createText(plot, quote))).toMatchObject(quote);
    await expectRefusal(farmer.sendMessage(createText(otherPlot, quote)), 'notFound');
  }
});

test('a sender cannot set fields that the server owns', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  await farmer.sendMessage(
    createText(plot, { senderId: technician.id, event: { type: 'plotClosed' } }),
  );
  expect(await fetchFeed(farmer, plot.id)).toMatchObject([{ senderId: farmer.id, event: null }]);
  await expectRefusal(farmer.sendMessage(createText(plot, { kind: 'system' })), 'invalidRequest');
});

test('over the rate limit a new message is refused, and a retry is still acknowledged', async () => {
  const { farmer, plot } = await server.createConversation();
  const sendText = (index) => farmer.sendMessage(createText(plot, { clientId: String(index) }));
  const { maximum } = rateLimits.messagesPerUser;
  await sendText(0);
  await server.context.database
    .updateTable('rateLimits')
    .set({ consumed: maximum - 1 })
    .where('key', '=', `messagesPerUser:${farmer.id}`)
    .execute();
  const lastMessage = await sendText(1);
  await expect(sendText(2)).rejects.toMatchObject({
    code: 'rateLimited',
    retryAfterSeconds: expect.any(Number),
  });
  expect(await sendText(1)).toEqual(lastMessage);
});

test('messages to a locked plot wait for it without blocking other plots', async () => {
  const [locked, ...others] = await Promise.all(
    Array.from({ length: 8 }, () => server.createConversation()),
  );
  const transaction = await server.context.database.startTransaction().execute();
  await transaction
    .selectFrom('plots')
    .select('id')
    .where('id', '=', locked.plot.id)
    .forUpdate()
    .execute();
  const blockedSends = [1, 2, 3, 4].map(() =>
    addDevice(locked.farmer).sendText(locked.plot.id, 'Blocked'),
  );
  await Promise.all(others.map(({ farmer, plot }) => farmer.sendText(plot.id, 'Free')));
  await transaction.commit().execute();
  expect((await Promise.all(blockedSends)).map(({ sequence }) => sequence).sort()).toEqual([
    1, 2, 3, 4,
  ]);
});

test.each([
  ['2025-12-31T10:00:00Z', 'Pacific/Kiritimati', '2026'],
  ['2024-12-31T21:00:00Z', 'Africa/Nairobi', '2025'],
  ['2026-01-01T10:59:59Z', 'Pacific/Pago_Pago', '2025'],
  ['2026-01-01T05:00:00Z', 'America/Lima', '2026'],
  ['2026-06-15T00:00:00Z', 'America/Lima', '2026'],
  ['2026-01-01T00:00:00Z', 'Unknown/Zone', '2026'],
])('the season of %s in %s is %s', async (instant, timeZone, season) => {
  const farmer = await server.createAccount('farmer', { timeZone });
  const { rows } = await sql`select get_season(${instant}, ${farmer.id}) as season`.execute(
    server.context.database,
  );
  expect(rows).toEqual([{ season }]);
});
