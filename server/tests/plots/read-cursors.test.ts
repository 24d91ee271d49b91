import { startTestServer } from '@plotside/dev/testing/test-server';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import {
  completeFirstItem,
  fetchPlot,
  postRecommendation,
  recordEvents,
} from '../support/conversation';

const server = await startTestServer();
afterAll(() => server.stop());

const markRead = (client, plot, sequence) =>
  client.callRoute('markPlotRead', { params: plot, body: { sequence } });

test("unreadCount is the number of other users' messages after each reader's cursor", async () => {
  const users = await Promise.all(
    ['farmer', 'expert', 'expert'].map((role) => server.createAccount(role)),
  );
  const step = fc.record({
    userIndex: fc.nat(2),
    readSequence: fc.option(fc.nat(12), { freq: 2 }),
  });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 8, maxLength: 24 }),
    async (steps) => {
      const plot = await users[0].createPlot();
      const senders = [];
      const cursors = [0, 0, 0];
      for (const { userIndex, readSequence } of steps) {
        if (readSequence === null) {
          await users[userIndex].sendText(plot.id, 'Text');
          senders.push(userIndex);
        } else {
          await markRead(users[userIndex], plot, readSequence);
          cursors[userIndex] = Math.max(cursors[userIndex], Math.min(readSequence, senders.length));
        }
      }
      for (const [index, user] of users.entries()) {
        expect(await fetchPlot(user, plot.id)).toMatchObject({
          readSequence: cursors[index],
          unreadCount: senders.slice(cursors[index]).filter((sender) => sender !== index).length,
          counterpartReadSequence: index === 0 ? Math.max(cursors[1], cursors[2]) : cursors[0],
        });
      }
    },
  );
  await fc.assert(property, { seed: 2, numRuns: 15 });
});

test('both sides hear of a cursor that advances, and of no other', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  await farmer.sendText(plot.id, 'First');
  await farmer.sendText(plot.id, 'Second');
  const recorders = await Promise.all([farmer, technician].map(recordEvents));
  for (const sequence of [2, 2, 1]) await markRead(technician, plot, sequence);
  for (const recorder of recorders) {
    await recorder.flushEvents();
    expect(recorder.listPayloads('plot:read')).toEqual([
      { plotId: plot.id, userId: technician.id, sequence: 2 },
    ]);
  }
});

test('an update to a message that was read does not make it unread', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const card = await postRecommendation(technician, plot.id);
  await markRead(farmer, plot, card.sequence);
  await completeFirstItem(farmer, card);
  expect(await fetchPlot(farmer, plot.id)).toMatchObject({ revision: 3, unreadCount: 0 });
});
