import { limits } from '@plotside/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { selectIsOffline } from '@/store/connection';
import { markPlotRead } from '@/store/feed';
import { discardPlotEntries, moveUnsentMessages, retryPlotEntries } from '@/store/outbox';
import {
  closePlot,
  createPlot,
  deletePlot,
  refreshPlots,
  reopenPlot,
  selectHasLoadedPlots,
  selectPlot,
  selectPlotListError,
  selectPlots,
  updatePlot,
} from '@/store/plots';
import {
  holdTraffic,
  listServerMessages,
  listTexts,
  registerServerHooks,
  server,
  startConversation,
  startPhone,
  waitUntil,
} from './fixtures';

registerServerHooks();

const RIVER_PLOT = { name: 'River plot', crop: 'Beans' };
const listNames = (plots) => plots.map(({ name }) => name);

test('plots are listed unread first, then by last activity, unsent messages included', async () => {
  const { phone, farmer, technician, plotId } = await startConversation();
  await technician.sendText(plotId, 'Unread');
  const activePlot = await farmer.createPlot({ name: 'Active' });
  await farmer.createPlot({ name: 'Quiet' });
  await phone.catchUp();
  phone.setOnline(false);

  await phone.sendText(activePlot.id, 'Queued');

  expect(listNames(selectPlots(phone.state))).toEqual(['North field', 'Active', 'Quiet']);
});

test('the first load shows no offline banner while connecting, and an error once it fails', async () => {
  const { farmer } = await server.createConversation();
  const phone = await startPhone();
  holdTraffic(phone.link, () => true);
  await phone.signIn(farmer);
  expect([selectIsOffline(phone.state), selectPlotListError(phone.state)]).toEqual([false, null]);

  phone.link.cut();
  expect(await phone.waitForState(selectPlotListError)).toEqual({ code: 'offline' });
  await expect(phone.runThunk(refreshPlots())).rejects.toEqual({ code: 'offline' });

  phone.link.restore();
  await phone.waitForState(selectHasLoadedPlots);
  expect(listNames(selectPlots(phone.state))).toEqual(['North field']);
});

test('a plot is edited, archived and deleted online, and says so offline', async () => {
  const { phone, farmer, plotId } = await startConversation();
  await phone.runThunk(updatePlot({ plotId, changes: { name: 'Renamed', archived: true } }));
  expect(selectPlot(phone.state, plotId)).toMatchObject({ name: 'Renamed', archived: true });

  phone.link.cut();
  await phone.waitForState(selectIsOffline);
  await expect(phone.runThunk(deletePlot(plotId))).rejects.toEqual({ code: 'offline' });
  phone.link.restore();
  await phone.runThunk(deletePlot(plotId));

  await phone.waitForState((state) => selectPlots(state).length === 0);
  expect((await farmer.callRoute('listPlots')).plots).toEqual([]);
});

test('an edit of an unsent plot arrives, even if an earlier attempt created the plot', async () => {
  const { phone, farmer } = await startConversation();
  phone.link.dropResponses();
  const plotId = await phone.runThunk(createPlot(RIVER_PLOT));
  await waitUntil(async () => (await farmer.callRoute('listPlots')).plots.length === 2);
  phone.link.cut();

  await phone.runThunk(updatePlot({ plotId, changes: { name: 'Edited' } }));
  phone.link.restore();
  await phone.catchUp();

  expect(listNames((await farmer.callRoute('listPlots')).plots)).toEqual(['North field', 'Edited']);
});

test('a refused plot shows its reason, blocks its messages, and sends them on Retry', async () => {
  const { phone, farmer, plotId: firstPlotId } = await startConversation();
  await sql`insert into plots (id, farmer_id, advisor_id, name, crop)
    select gen_random_uuid(), farmer_id, advisor_id, name, crop
    from plots, generate_series(2, ${limits.plotsPerFarmer}::integer) where id = ${firstPlotId}`.execute(
    server.context.database,
  );
  const plotId = await phone.runThunk(createPlot(RIVER_PLOT));
  await phone.sendText(plotId, 'Waiting');
  await phone.waitUntilSynchronized();
  expect(selectPlot(phone.state, plotId)).toMatchObject({
    syncStatus: 'refused',
    failureCode: 'plotLimitReached',
    lastMessage: { localStatus: 'queued' },
  });

  await phone.runThunk(deletePlot(firstPlotId));
  await phone.runThunk(retryPlotEntries(plotId));
  await phone.waitUntilSynchronized();

  expect(listTexts(await listServerMessages(farmer, plotId))).toEqual(['Waiting']);
});

async function startWithRemovedPlot() {
  const conversation = await startConversation();
  const { phone, farmer, plotId } = conversation;
  phone.setOnline(false);
  await phone.sendPhoto(plotId);
  await phone.sendText(plotId, 'Orphan');
  await farmer.callRoute('deletePlot', { params: { id: plotId } });
  phone.setOnline(true);
  await phone.catchUp();
  return conversation;
}

test('unsent messages of a plot deleted elsewhere are kept, and can move to another plot', async () => {
  const { phone, farmer, plotId } = await startWithRemovedPlot();
  expect(selectPlots(phone.state)).toMatchObject([
    { name: 'North field', syncStatus: 'removed', hasFailed: true },
  ]);

  const targetPlotId = await phone.runThunk(createPlot(RIVER_PLOT));
  await phone.runThunk(moveUnsentMessages({ sourcePlotId: plotId, targetPlotId }));
  await phone.catchUp();

  expect(listTexts(await listServerMessages(farmer, targetPlotId))).toEqual(['photo', 'Orphan']);
  expect(listNames(selectPlots(phone.state))).toEqual(['River plot']);
});

test('discarding the unsent messages of a removed plot removes the plot and its files', async () => {
  const { phone, plotId } = await startWithRemovedPlot();
  await phone.runThunk(discardPlotEntries(plotId));
  await waitUntil(() => phone.files.usedBytes === 0);
  expect(selectPlots(phone.state)).toEqual([]);
});

test('a plot that arrived as an event and was deleted while the device was away leaves the cache', async () => {
  const { phone, farmer } = await startConversation();
  const { id } = await farmer.createPlot(RIVER_PLOT);
  await phone.catchUp();
  phone.setOnline(false);
  await farmer.callRoute('deletePlot', { params: { id } });

  phone.setOnline(true);
  await phone.catchUp();

  expect(listNames(selectPlots(phone.state))).toEqual(['North field']);
});

test('an advisor closes a plot only after reading its last report', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  await farmer.sendText(plot.id, 'Report');
  const phone = await startPhone(technician);
  await expect(phone.runThunk(closePlot(plot.id))).rejects.toEqual({ code: 'unseenReport' });

  await phone.runThunk(markPlotRead({ plotId: plot.id }));
  await phone.runThunk(closePlot(plot.id));
  expect(selectPlot(phone.state, plot.id).status).toBe('closed');

  await phone.runThunk(reopenPlot(plot.id));
  await phone.catchUp();
  expect(listTexts(phone.listCachedMessages(plot.id))).toEqual(['Report', 'system', 'system']);
});
