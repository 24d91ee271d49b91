import { once } from 'node:events';
import { limits } from '@plotside/contract';
import { ApiClient } from '@plotside/dev/testing/api-client';
import { startServerProcess } from '@plotside/dev/testing/server-process';
import { startTestServer } from '@plotside/dev/testing/test-server';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, expect, test } from 'vitest';
import { fetchFeed, recordEvents, sendPhotos, waitUntil } from '../support/conversation';

const server = await startTestServer({
  settings: { isClusterMode: true },
  logger: pino({ level: 'silent' }),
});
const { databaseUrl, mediaDirectory } = server;
const secondProcess = await startServerProcess({
  databaseUrl,
  mediaDirectory,
  isClusterMode: true,
  isSilent: true,
});
afterAll(async () => {
  await secondProcess.stop();
  await server.stop();
});

const createRemoteClient = (user) => new ApiClient(secondProcess.url, user.token);

test("messages of every size, and photos, reach the other process's sockets", async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const remoteTechnician = createRemoteClient(technician);
  const recorder = await recordEvents(remoteTechnician);
  for (const text of ['Short', '€'.repeat(limits.textLength)]) {
    await recorder.waitForEvent('message:new', await farmer.sendText(plot.id, text));
  }
  const { id, mediaKeys } = await sendPhotos(farmer, plot.id, ['rust.jpg']);
  await recorder.waitForEvent('message:updated', { id, aiHint: 'rust' });
  await recorder.waitForEvent('media:thumbnail', { key: mediaKeys[0] });
  const download = await remoteTechnician.sendRequest('downloadMedia', {
    params: { key: mediaKeys[0] },
  });
  expect(download.status).toBe(200);
});

test('a burst that is sent through both processes is stored once, in order', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const recorder = await recordEvents(technician);
  const clientIds = Array.from({ length: 30 }, (_, index) => String(index));
  await Promise.all(
    [farmer, createRemoteClient(farmer)].flatMap((device) =>
      clientIds.map((clientId) =>
        device.sendMessage({ plotId: plot.id, kind: 'text', text: 'Text', clientId }),
      ),
    ),
  );
  const feed = await fetchFeed(technician, plot.id);
  expect(feed.map(({ clientId }) => clientId)).toEqual(clientIds);
  await waitUntil(() =>
    expect(
      recorder
        .listPayloads('message:new')
        .sort((first, second) => first.revision - second.revision),
    ).toEqual(feed),
  );
});

test('a reassignment and a sign-out act on the sockets of the other process', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const admin = await server.createAccount('admin', { cooperativeId: technician.cooperativeId });
  const [former, current] = await Promise.all(
    [technician, admin].map(createRemoteClient).map(recordEvents),
  );
  await admin.callRoute('assignFarmer', {
    params: { farmerId: farmer.id },
    body: { advisorId: admin.id },
  });
  await current.waitForEvent('message:new', await farmer.sendText(plot.id, 'Private'));
  await Promise.all([once(former.socket, 'disconnect'), technician.callRoute('signOut')]);
  expect(former.events).toEqual([{ name: 'plot:removed', payload: { plotId: plot.id } }]);
});

test('a process that lost its listening connection makes its clients catch up', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const remoteTechnician = createRemoteClient(technician);
  const sockets = await Promise.all([farmer.connectSocket(), remoteTechnician.connectSocket()]);
  const disconnections = sockets.map((socket) => once(socket, 'disconnect'));
  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query ilike 'listen "socket.io%'`.execute(
    server.context.database,
  );

  for (const [reason] of await Promise.all(disconnections)) expect(reason).toBe('transport close');
  const recorder = await recordEvents(remoteTechnician);
  await recorder.waitForEvent('message:new', await farmer.sendText(plot.id, 'Delivered again'));
});
