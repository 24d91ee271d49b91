import { randomUUID } from 'node:crypto';
import { limits, plotListSchema } from '@plotside/contract';
import { startTestServer } from '@plotside/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';
import { expectRefusal, fetchPage, fetchPlot, recordEvents } from '../support/conversation';

const server = await startTestServer();
afterAll(() => server.stop());

test('a new plot is open, has an empty feed and reaches the advisor live', async () => {
  const { farmer, technician } = await server.createConversation({ contact: '+254712345678' });
  const recorder = await recordEvents(technician);
  const plot = await farmer.createPlot({ name: ' River ', crop: 'MAÍZ', lat: -1.25, lng: 36.8 });

  expect(plot).toMatchObject({
    name: 'River',
    cropId: 'maize',
    status: 'open',
    lastMessage: null,
    unreadCount: 0,
  });
  expect(await fetchPage(farmer, plot.id)).toEqual({ messages: [], revision: 0, hasMore: false });
  await recorder.waitForEvent('plot:updated', {
    id: plot.id,
    lat: -1.25,
    farmer: { name: farmer.name, phone: farmer.contact, email: null },
  });
});

test('simultaneous creations with one id make one plot, and a late one keeps edits', async () => {
  const farmer = await server.createAccount('farmer');
  const id = randomUUID();
  await Promise.all([farmer.createPlot({ id }), farmer.createPlot({ id })]);
  await farmer.callRoute('updatePlot', { params: { id }, body: { name: 'Renamed' } });
  expect(await farmer.createPlot({ id })).toMatchObject({ name: 'Renamed' });
  expect((await farmer.callRoute('listPlots')).plots).toHaveLength(1);
});

test('an edit changes only the given fields, and a new crop gets a new cropId', async () => {
  const { farmer, plot } = await server.createConversation();
  const updatePlot = (body) => farmer.callRoute('updatePlot', { params: plot, body });
  await updatePlot({ variety: 'H614', lat: 1, lng: 2 });
  expect(await updatePlot({ crop: 'Tomate' })).toMatchObject({
    cropId: 'tomato',
    variety: 'H614',
    areaHa: 1.5,
    lat: 1,
    version: 3,
  });
  expect(await updatePlot({ crop: 'Saffron', variety: ' ', lat: null, lng: null })).toMatchObject({
    cropId: null,
    variety: null,
    lat: null,
  });
});

test('the plot limit holds under simultaneous creations', async () => {
  const farmer = await server.createAccount('farmer');
  const row = { farmerId: farmer.id, name: 'Plot', crop: 'Maize' };
  await server.context.database
    .insertInto('plots')
    .values(Array(limits.plotsPerFarmer - 1).fill(row))
    .execute();
  const results = await Promise.allSettled([1, 2, 3].map(() => farmer.createPlot()));
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
    'plotLimitReached',
    'plotLimitReached',
  ]);
});

test('only a plot without messages can be deleted', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  await technician.sendText(plot.id, 'Hello');
  await expectRefusal(farmer.callRoute('deletePlot', { params: plot }), 'plotHasMessages');

  const recorder = await recordEvents(technician);
  const emptyPlot = await farmer.createPlot();
  await technician.callRoute('markPlotRead', { params: emptyPlot, body: { sequence: 5 } });
  await farmer.callRoute('deletePlot', { params: emptyPlot });
  await recorder.waitForEvent('plot:removed', { plotId: emptyPlot.id });
  expect(await fetchPlot(farmer, emptyPlot.id)).toBeUndefined();
});

test.each(['technician', 'farmer'])(
  "the %s's message restores an archived plot; closing does not",
  async (sender) => {
    const conversation = await server.createConversation();
    const { farmer, technician, plot } = conversation;
    await farmer.callRoute('updatePlot', { params: plot, body: { archived: true } });
    expect(await technician.callRoute('closePlot', { params: plot })).toMatchObject({
      archived: true,
    });
    await conversation[sender].sendText(plot.id, 'One more thing');
    expect(await fetchPlot(farmer, plot.id)).toMatchObject({ archived: false });
  },
);

test('the list is a 304 until a plot, its feed or a read cursor changes', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const fetchList = (entityTag) =>
    farmer.sendRequest('listPlots', { headers: { 'if-none-match': entityTag } });
  const changes = [
    () => farmer.sendText(plot.id, 'Spots'),
    () => technician.callRoute('markPlotRead', { params: plot, body: { sequence: 1 } }),
    () => farmer.callRoute('updatePlot', { params: plot, body: { name: 'Hill' } }),
  ];
  for (const applyChange of changes) {
    const entityTag = (await fetchList('"none"')).headers.get('etag');
    expect((await fetchList(entityTag)).status).toBe(304);
    await applyChange();
    const list = await (await fetchList(entityTag)).json();
    expect(plotListSchema.parse(list)).toEqual(list);
  }
});
