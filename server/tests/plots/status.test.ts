import { startTestServer } from '@plotside/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';
import {
  completeFirstItem,
  expectRefusal,
  fetchFeed,
  fetchPlot,
  postRecommendation,
  recordEvents,
  waitUntil,
  withdrawRecommendation,
} from '../support/conversation';

const server = await startTestServer();
afterAll(() => server.stop());

test('closing twice posts one system message and notifies the farmer', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const recorder = await recordEvents(farmer);
  await Promise.all([1, 2].map(() => technician.callRoute('closePlot', { params: plot })));
  await recorder.flushEvents();

  expect(recorder.listPayloads('plot:status')).toEqual([{ plotId: plot.id, status: 'closed' }]);
  expect(await fetchFeed(farmer, plot.id)).toMatchObject([
    { kind: 'system', text: null, event: { type: 'plotClosed' } },
  ]);
  const expectedPush = expect.objectContaining({
    event: 'plotClosed',
    userId: farmer.id,
    plotId: plot.id,
  });
  await waitUntil(() => expect(server.pushGateway.notifications).toContainEqual(expectedPush));
});

test('a report reopens a closed plot without a system message', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  await technician.callRoute('closePlot', { params: plot });
  const recorder = await recordEvents(technician);
  const report = await farmer.sendText(plot.id, 'It is back');

  expect(report.sequence).toBe(2);
  await recorder.waitForEvent('plot:status', { status: 'open' });
  await recorder.waitForEvent('plot:updated', {
    closedAt: null,
    awaitingReplySince: report.createdAt,
  });
});

test("a completion, an advisor's message and a repeated report leave the plot closed", async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const report = { plotId: plot.id, kind: 'text', text: 'Spots', clientId: 'report' };
  await farmer.sendMessage(report);
  const card = await postRecommendation(technician, plot.id);
  const { closedAt } = await technician.callRoute('closePlot', { params: plot });

  await farmer.sendMessage(report);
  await technician.sendText(plot.id, 'Good luck');
  await completeFirstItem(farmer, card);
  expect(await fetchPlot(farmer, plot.id)).toMatchObject({
    status: 'closed',
    closedAt,
    awaitingReplySince: null,
  });
});

test('an advisor reopens a plot once', async () => {
  const { technician, plot } = await server.createConversation();
  await technician.callRoute('closePlot', { params: plot });
  await technician.callRoute('reopenPlot', { params: plot });
  expect(await technician.callRoute('reopenPlot', { params: plot })).toMatchObject({
    status: 'open',
    lastMessage: { sequence: 2, event: { type: 'plotReopened' } },
  });
});

test('closing past an unseen report is refused, but past a completion it is not', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const closePlot = ({ sequence }) =>
    technician.callRoute('closePlot', { params: plot, body: { lastSeenSequence: sequence } });
  const card = await postRecommendation(technician, plot.id);
  const report = await farmer.sendText(plot.id, 'It got worse');
  await completeFirstItem(farmer, card);
  await expectRefusal(closePlot(card), 'unseenReport');
  expect(await closePlot(report)).toMatchObject({ status: 'closed', awaitingReplySince: null });
});

test('a request waits from its oldest report until a reply, whatever is read or withdrawn', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const card = await postRecommendation(technician, plot.id);
  const { createdAt } = await farmer.sendText(plot.id, 'First');
  const { sequence } = await farmer.sendText(plot.id, 'Second');
  await technician.callRoute('markPlotRead', { params: plot, body: { sequence } });
  await withdrawRecommendation(technician, card);
  expect((await fetchPlot(technician, plot.id)).awaitingReplySince).toBe(createdAt);
  await technician.sendText(plot.id, 'On my way');
  expect((await fetchPlot(technician, plot.id)).awaitingReplySince).toBeNull();
});
