import { randomUUID } from 'node:crypto';
import { ApiError } from '@plotside/contract';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { deleteUnsentMessage, retryMessage } from '@/store/outbox';
import { selectPlot } from '@/store/plots';
import {
  listServerMessages,
  listTexts,
  ONE_HOUR_BACKOFF,
  registerServerHooks,
  server,
  startConversation,
  waitUntil,
} from './fixtures';

registerServerHooks();

/** Makes the server answer `message:send` with `error`. */
function failSends(error) {
  const spy = vi.spyOn(server.context.appendQueue, 'appendMessage').mockRejectedValue(error);
  onTestFinished(() => spy.mockRestore());
  return spy;
}

const SERVER_ERROR = new ApiError('internalError', 'Injected');

test('a refused message fails once, with its reason, and does not block the next', async () => {
  const { phone, plotId } = await startConversation();
  phone.setOnline(false);
  await phone.sendText(plotId, 'Refused', { replyToTreatmentId: randomUUID() });
  await phone.sendText(plotId, 'Valid');
  const appends = vi.spyOn(server.context.appendQueue, 'appendMessage');
  onTestFinished(() => appends.mockRestore());

  phone.setOnline(true);
  await phone.catchUp();
  await phone.restartApp();
  await phone.catchUp();
  await phone.openFeed(plotId);

  expect(appends).toHaveBeenCalledTimes(2);
  expect(phone.listFeed(plotId)).toMatchObject([
    { text: 'Valid', localStatus: 'sent' },
    { text: 'Refused', localStatus: 'failed', failureCode: 'notFound' },
  ]);
  await phone.runThunk(deleteUnsentMessage(phone.listFeed(plotId)[1].id));
  expect(selectPlot(phone.state, plotId).hasFailed).toBe(false);
});

test('five errors of a healthy server fail a message, and Retry sends it', async () => {
  const { phone, plotId } = await startConversation();
  const appends = failSends(SERVER_ERROR);
  await phone.sendText(plotId, 'Retry me');

  await phone.waitForState((state) => selectPlot(state, plotId).hasFailed);
  expect(appends).toHaveBeenCalledTimes(5);
  expect(phone.listFeed(plotId)).toMatchObject([{ failureCode: 'internalError' }]);

  appends.mockRestore();
  await phone.runThunk(retryMessage(phone.listFeed(plotId)[0].id));
  await phone.catchUp();
  expect(phone.listFeed(plotId)).toMatchObject([{ localStatus: 'sent', failureCode: null }]);
});

test('errors do not count while the health check fails', async () => {
  const { phone, plotId } = await startConversation({ options: { requestTimeoutMs: 500 } });
  phone.link.setFilter(({ request }) => request !== 'GET /health');
  const appends = failSends(SERVER_ERROR);
  await phone.sendText(plotId, 'Weak signal');

  await waitUntil(() => appends.mock.calls.length > 5);
  appends.mockRestore();
  await phone.catchUp();

  expect(phone.listFeed(plotId)).toMatchObject([{ localStatus: 'sent' }]);
});

test.each([
  ['a reconnect', (phone, isActive) => phone.setOnline(isActive)],
  ['a return to the foreground', (phone, isActive) => phone.client.setForeground(isActive)],
])('%s resets the backoff', async (_, setActive) => {
  const { phone, plotId } = await startConversation({
    options: { retryBackoff: ONE_HOUR_BACKOFF },
  });
  const appends = failSends(SERVER_ERROR);
  await phone.sendText(plotId, 'Soon');
  await waitUntil(
    () => appends.mock.calls.length === 1 && phone.listFeed(plotId)[0].localStatus === 'queued',
  );
  appends.mockRestore();

  setActive(phone, false);
  setActive(phone, true);
  await phone.catchUp();

  expect(phone.listFeed(plotId)).toMatchObject([{ localStatus: 'sent' }]);
});

test('a rate-limited message waits for retryAfterSeconds instead of the backoff', async () => {
  const { phone, farmer, plotId } = await startConversation({
    options: { retryBackoff: ONE_HOUR_BACKOFF },
  });
  const appends = failSends(new ApiError('rateLimited', 'Injected', 0.05));
  await phone.sendText(plotId, 'Later');

  await waitUntil(() => appends.mock.calls.length > 5);
  appends.mockRestore();
  await phone.catchUp();

  expect(listTexts(await listServerMessages(farmer, plotId))).toEqual(['Later']);
});

test('a full media disk leaves the message queued until the upload succeeds', async () => {
  const { phone, plotId } = await startConversation();
  const writes = vi
    .spyOn(server.dependencies.mediaStorage, 'writeFile')
    .mockRejectedValue(new ApiError('storageFull', 'Injected'));
  await phone.sendVoice(plotId);

  await waitUntil(() => writes.mock.calls.length > 6);
  writes.mockRestore();
  await phone.catchUp();

  expect(phone.listFeed(plotId)).toMatchObject([{ kind: 'voice', localStatus: 'sent' }]);
});

test('the app reconnects and stays signed in when the database fails during the handshake', async () => {
  const { phone, farmer, plotId } = await startConversation();
  phone.setOnline(false);
  await phone.sendText(plotId, 'After the outage');
  const logError = vi.spyOn(server.context.logger, 'error').mockReturnValue();
  await sql`alter table sessions rename to unavailable_sessions`.execute(server.context.database);

  phone.setOnline(true);
  await phone.waitForState((state) => state.connection.socketStatus === 'unreachable');
  await sql`alter table unavailable_sessions rename to sessions`.execute(server.context.database);
  await phone.catchUp();
  logError.mockRestore();

  expect(listTexts(await listServerMessages(farmer, plotId))).toEqual(['After the outage']);
});
