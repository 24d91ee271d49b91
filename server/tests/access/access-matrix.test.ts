import { apiRoutes, errorStatuses, serverEventSchemas } from '@plotside/contract';
import { ApiClient } from '@plotside/dev/testing/api-client';
import { startTestServer } from '@plotside/dev/testing/test-server';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { fetchFeed, recordEvents, sendPhotos, waitUntil } from '../support/conversation';
import { createCooperative, createSampleRequests } from '../support/sample-requests';

const server = await startTestServer();
afterAll(() => server.stop());
const cooperative = await createCooperative(server);
const { farmer, technician, admin, plot } = cooperative;
await waitUntil(async () =>
  expect((await fetchFeed(technician, plot.id))[1]).toHaveProperty('aiCandidates'),
);

/** Each call gets a new caller, since some calls end the caller's own session. */
const outsiders = {
  'a stranger': () => new ApiClient(server.url),
  'another farmer of the same technician': ({ technician }) =>
    server.createAccount('farmer', { advisor: technician }),
  'an unassigned technician': ({ admin }) =>
    server.createAccount('technician', { cooperativeId: admin.cooperativeId }),
  'a panel expert': () => server.createAccount('expert'),
  "another cooperative's admin": () => server.createAccount('admin'),
};

/** The expected status for each outsider, in the order above. */
const accessMatrix = {
  getHealth: [200, 200, 200, 200, 200],
  getAuthOptions: [200, 200, 200, 200, 200],
  checkInvite: [200, 200, 200, 200, 200],
  requestOtp: [204, 204, 204, 204, 204],
  verifyOtp: [400, 400, 400, 400, 400],
  signOut: [401, 204, 204, 204, 204],
  getProfile: [401, 200, 200, 200, 200],
  updateProfile: [401, 200, 200, 200, 200],
  deleteAccount: [401, 204, 204, 204, 204],
  registerDevice: [401, 204, 204, 204, 204],
  listInvites: [401, 403, 200, 403, 200],
  createInvite: [401, 403, 403, 403, 404],
  revokeInvite: [401, 403, 404, 403, 404],
  acceptInvite: [401, 410, 410, 410, 410],
  listMembers: [401, 403, 403, 403, 200],
  removeTechnician: [401, 403, 403, 403, 404],
  assignFarmer: [401, 403, 403, 403, 404],
  listPlots: [401, 200, 200, 200, 200],
  createPlot: [401, 404, 403, 403, 403],
  updatePlot: [401, 404, 404, 404, 404],
  deletePlot: [401, 404, 404, 404, 404],
  closePlot: [401, 404, 404, 404, 404],
  reopenPlot: [401, 404, 404, 404, 404],
  markPlotRead: [401, 404, 404, 404, 404],
  listMessages: [401, 404, 404, 404, 404],
  postRecommendation: [401, 404, 404, 404, 404],
  withdrawRecommendation: [401, 404, 404, 404, 404],
  completeTreatment: [401, 404, 404, 404, 404],
  listProducts: [401, 403, 200, 200, 200],
  uploadMedia: [401, 200, 200, 200, 200],
  downloadMedia: [401, 404, 404, 404, 404],
  checkCrop: [401, 404, 404, 404, 404],
  'message:send': [401, 404, 404, 404, 404],
};

async function sendSample(client, name, target = cooperative) {
  const request = createSampleRequests(target)[name];
  if (name in apiRoutes) {
    const response = await client.sendRequest(name, request);
    return { status: response.status, text: await response.text() };
  }
  const ack = await client.connectSocket().then(
    (socket) => socket.emitWithAck(name, request.body),
    (error) => error.data,
  );
  return { status: errorStatuses[ack.error?.code] ?? 200, text: JSON.stringify(ack) };
}

/** Every row that names one of the cooperative's users or plots, except the push jobs' own state. */
async function readCooperativeRows() {
  const { database } = server.context;
  const idPattern = [farmer, technician, admin, plot].map(({ id }) => id).join('|');
  const tables = (await database.withoutPlugins().introspection.getTables()).filter(
    ({ schema, name }) => schema === 'public' && name !== 'notification_cursors',
  );
  const selections = tables.map(
    ({ name }) => sql`select entry::text from ${sql.table(name)} entry`,
  );
  const { rows } = await sql`select entry from (${sql.join(selections, sql` union all `)}) entries
    where entry ~ ${idPattern} order by entry`.execute(database);
  return rows;
}

test('the matrix has a row and a request for every route and socket event', async () => {
  const { id } = await farmer.connectSocket();
  const serverSocket = server.context.realtime.io.sockets.sockets.get(id);
  const eventNames = serverSocket.eventNames().filter((name) => name !== 'error');
  const expectedNames = [...Object.keys(apiRoutes), ...eventNames].sort();
  expect(Object.keys(accessMatrix).sort()).toEqual(expectedNames);
  expect(Object.keys(createSampleRequests(cooperative)).sort()).toEqual(expectedNames);
});

describe.each(Object.keys(outsiders).map((outsider, column) => [outsider, column]))(
  '%s',
  (outsider, column) => {
    test.each(Object.keys(accessMatrix))('reads and changes nothing through %s', async (name) => {
      const client = await outsiders[outsider](cooperative);
      const rowsBefore = await readCooperativeRows();
      const { status, text } = await sendSample(client, name);

      expect(status).toBe(accessMatrix[name][column]);
      const requestText = JSON.stringify(createSampleRequests(cooperative)[name].params ?? {});
      const { invite, photoKey } = cooperative;
      const secrets = [
        'Private',
        farmer.id,
        farmer.contact,
        plot.id,
        photoKey,
        invite.contact,
      ].filter((secret) => !requestText.includes(secret));
      expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
      expect(await readCooperativeRows()).toEqual(rowsBefore);
    });
  },
);

test.each([
  ['farmer', 403, ['closePlot', 'reopenPlot', 'postRecommendation', 'withdrawRecommendation']],
  ['technician', 403, ['updatePlot', 'deletePlot', 'completeTreatment']],
  [
    'admin',
    404,
    ['listMessages', 'downloadMedia', 'closePlot', 'postRecommendation', 'message:send'],
  ],
])("the plot's own %s gets %i from %j", async (role, expectedStatus, names) => {
  for (const name of names)
    expect((await sendSample(cooperative[role], name)).status).toBe(expectedStatus);
});

test('no server event reaches an outsider', async () => {
  const target = await createCooperative(server);
  const clients = await Promise.all(
    Object.values(outsiders)
      .slice(1)
      .map((createOutsider) => createOutsider(target)),
  );
  const [insider, ...recorders] = await Promise.all(
    [target.technician, target.admin, ...clients].map(recordEvents),
  );

  for (const name of ['message:send', 'completeTreatment', 'markPlotRead', 'deletePlot'])
    await sendSample(target.farmer, name, target);
  await sendPhotos(target.farmer, target.plot.id);
  await sendSample(target.technician, 'closePlot', target);

  for (const name of Object.keys(serverEventSchemas)) await insider.waitForEvent(name);
  for (const recorder of recorders) {
    await recorder.flushEvents();
    expect(recorder.events).toEqual([]);
  }
});
