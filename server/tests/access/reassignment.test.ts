import { startTestServer } from '@plotside/dev/testing/test-server';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import {
  expectRefusal,
  fetchFeed,
  fetchPlot,
  postRecommendation,
  recordEvents,
  sendPhotos,
  waitUntil,
} from '../support/conversation';

const server = await startTestServer();
afterAll(() => server.stop());

test('after a reassignment no event, page or photo reaches the former technician', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const admin = await server.createAccount('admin', { cooperativeId: technician.cooperativeId });
  const { mediaKeys, clientId } = await sendPhotos(technician, plot.id);
  const [former, current] = await Promise.all([technician, admin].map(recordEvents));

  await admin.callRoute('assignFarmer', {
    params: { farmerId: farmer.id },
    body: { advisorId: admin.id },
  });

  await current.waitForEvent('plot:updated', { id: plot.id, version: plot.version + 1 });
  await current.waitForEvent('message:new', await farmer.sendText(plot.id, 'Private'));
  await expectRefusal(
    technician.sendMessage({ plotId: plot.id, kind: 'photo', mediaKeys, clientId }),
    'notFound',
  );
  await expectRefusal(fetchFeed(technician, plot.id), 'notFound');
  await expectRefusal(
    technician.callRoute('downloadMedia', { params: { key: mediaKeys[0] } }),
    'notFound',
  );
  expect(former.events).toEqual([{ name: 'plot:removed', payload: { plotId: plot.id } }]);
});

test('writes that overlap a reassignment take effect after it', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const successor = await server.createAccount('technician', {
    cooperativeId: technician.cooperativeId,
  });
  const { database } = server.context;
  const reassignment = await database.startTransaction().execute();
  await reassignment
    .updateTable('assignments')
    .set({ technicianId: successor.id })
    .where('farmerId', '=', farmer.id)
    .execute();

  const writes = Promise.all([
    farmer.createPlot(),
    expectRefusal(technician.sendText(plot.id, 'Too late'), 'notFound'),
    expectRefusal(postRecommendation(technician, plot.id), 'notFound'),
  ]);
  await waitUntil(async () => {
    const { rows } = await sql`select pid from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`.execute(database);
    expect(rows).toHaveLength(3);
  });
  await reassignment.commit().execute();

  const [newPlot] = await writes;
  expect(await fetchPlot(successor, newPlot.id)).toBeDefined();
  expect((await technician.callRoute('listPlots')).plots).toEqual([]);
});
