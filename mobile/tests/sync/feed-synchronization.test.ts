import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { selectClockOffsetMs } from '@/store/connection';
import { markPlotRead } from '@/store/feed';
import { selectIsHistoryComplete } from '@/store/history';
import { selectPlot } from '@/store/plots';
import {
  getUnreadCount,
  holdTraffic,
  listServerMessages,
  listTexts,
  registerServerHooks,
  sendTexts,
  server,
  startConversation,
  startPhone,
  waitUntil,
} from './fixtures';

registerServerHooks();

test('a reconnect fetches only the feeds whose revision moved', async () => {
  const { phone, farmer, technician, plotId } = await startConversation();
  await farmer.sendText((await farmer.createPlot()).id, 'Unchanged');
  await phone.catchUp();
  phone.setOnline(false);
  await technician.sendText(plotId, 'While away');
  await phone.restartApp();
  phone.link.requests.length = 0;

  phone.setOnline(true);
  await phone.catchUp();

  expect(phone.link.requests.filter((request) => request.includes('/messages'))).toEqual([
    `GET /plots/${plotId}/messages?since=0&limit=200`,
  ]);
});

test.each(['GET /plots', 'GET /plots/:id/messages'])(
  'a message posted while the response to %s is in flight appears once',
  async (route) => {
    const { phone, technician, plotId } = await startConversation();
    phone.setOnline(false);
    await technician.sendText(plotId, 'Before');
    const isHeld = vi.fn(
      ({ request, direction }) =>
        direction === 'toDevice' && request.split('?')[0] === route.replace(':id', plotId),
    );
    const releaseResponse = holdTraffic(phone.link, isHeld);
    phone.setOnline(true);
    await waitUntil(() => isHeld.mock.results.some(({ value }) => value));

    await technician.sendText(plotId, 'Between');
    releaseResponse();
    await phone.catchUp();

    expect(listTexts(phone.listFeed(plotId))).toEqual(['Before', 'Between']);
    expect(getUnreadCount(phone, plotId)).toBe(2);
  },
);

test('a missed event is fetched when the next one reveals the gap, and is not marked read unseen', async () => {
  const { phone, technician, plotId } = await startConversation();
  const releaseFetch = holdTraffic(phone.link, ({ request }) => request.includes('/messages'));
  const publish = vi.spyOn(server.context.realtime, 'publishMessage').mockReturnValue();
  await technician.sendText(plotId, 'Missed');
  publish.mockRestore();
  await technician.sendText(plotId, 'Received');
  await waitUntil(() => phone.listFeed(plotId).length === 1);

  await phone.runThunk(markPlotRead({ plotId }));
  releaseFetch();
  await phone.catchUp();

  expect(listTexts(phone.listFeed(plotId))).toEqual(['Missed', 'Received']);
  expect(getUnreadCount(phone, plotId)).toBe(2);
});

test('a missed last event is fetched by the periodic refresh', async () => {
  const { phone, technician, plotId } = await startConversation({
    options: { refreshIntervalMs: 200 },
  });
  const publish = vi.spyOn(server.context.realtime, 'publishMessage').mockReturnValue();
  await technician.sendText(plotId, 'Missed');
  publish.mockRestore();
  await phone.catchUp();
  expect(listTexts(phone.listFeed(plotId))).toEqual(['Missed']);
});

test('a reconnect costs at most 2 KB when the device has followed every event', async () => {
  const { phone, farmer, technician, plotId } = await startConversation();
  await farmer.createPlot();
  await phone.sendText(plotId, 'Report');
  await phone.catchUp();
  await technician.sendText(plotId, 'Reply');
  await phone.catchUp();
  await phone.runThunk(markPlotRead({ plotId }));
  await phone.catchUp();
  await phone.waitForState((state) => state.settings.userEtag);
  phone.setOnline(false);
  const priorByteCount = phone.link.byteCount;

  phone.setOnline(true);
  await phone.catchUp();

  expect(phone.link.byteCount - priorByteCount).toBeLessThanOrEqual(2000);
});

test('a text sent while 500 messages are being stored makes 501 rows', async () => {
  const { phone, technician, plotId } = await startConversation();
  phone.setOnline(false);
  await sendTexts(technician, plotId, 500);

  phone.setOnline(true);
  await phone.waitForState((state) => state.plots[plotId].syncedRevision > 0);
  await phone.sendText(plotId, 'Meanwhile');
  await phone.catchUp();

  expect(phone.listCachedMessages(plotId).map(({ sequence }) => sequence)).toEqual(
    Array.from({ length: 501 }, (_, index) => index + 1),
  );
});

test("a farmer's new device backfills by itself, and an advisor's once the plot is opened", async () => {
  const { farmer, technician, plot } = await server.createConversation();
  await sendTexts(farmer, plot.id, 70);
  const [farmerPhone, advisorPhone] = [await startPhone(farmer), await startPhone(technician)];

  await farmerPhone.waitForState((state) => selectIsHistoryComplete(state, plot.id));
  expect(farmerPhone.listCachedMessages(plot.id)).toHaveLength(70);
  expect(advisorPhone.listCachedMessages(plot.id)).toHaveLength(50);
  expect(getUnreadCount(advisorPhone, plot.id)).toBe(70);

  await advisorPhone.openFeed(plot.id);
  await advisorPhone.waitForState((state) => selectIsHistoryComplete(state, plot.id));
  expect(advisorPhone.listFeed(plot.id)[0].text).toBe('Text 1');
});

test('a feed that a notification opens before its plot is cached fills completely', async () => {
  const { farmer, technician } = await server.createConversation();
  const phone = await startPhone(technician);
  phone.setOnline(false);
  const { id } = await farmer.createPlot();
  await sendTexts(farmer, id, 60);

  await phone.openFeed(id);
  phone.setOnline(true);

  await phone.waitForState((state) => state.plots[id]?.backfillSequence === 1);
  expect(phone.listFeed(id)).toHaveLength(60);
});

test.each([
  ['two years behind', -2 * 365 * 86_400_000],
  ['ten minutes ahead', 600_000],
])('order, preview and season follow the server when the clock is %s', async (_, clockSkewMs) => {
  const { phone, technician, plotId } = await startConversation({ clockSkewMs });
  await phone.waitForState(selectClockOffsetMs);
  const { season } = await technician.sendText(plotId, 'Question');
  await phone.catchUp();
  phone.setOnline(false);
  await phone.sendText(plotId, 'Answer');
  expect(phone.listFeed(plotId)[1]).toMatchObject({ text: 'Answer', season });

  phone.setOnline(true);
  await phone.catchUp();
  await technician.sendText(plotId, 'Last');
  await phone.catchUp();

  const [, { composedAt, createdAt }] = await listServerMessages(technician, plotId);
  expect(Math.abs(Date.parse(composedAt) - Date.parse(createdAt))).toBeLessThan(120_000);
  expect(listTexts(phone.listFeed(plotId))).toEqual(['Question', 'Answer', 'Last']);
  expect(selectPlot(phone.state, plotId).lastMessage.text).toBe('Last');
});

test('text with quotes, SQL, JSON and emoji is cached unchanged', async () => {
  const { phone, technician, plotId } = await startConversation();
  const text = `'); drop table messages; -- "\\u0041" {"id": "${randomUUID()}"} 🌽\nñ ?1 $x`;
  await phone.sendText(plotId, text);
  await phone.catchUp();
  expect(listTexts(phone.listCachedMessages(plotId))).toEqual([text]);
  expect(listTexts(await listServerMessages(technician, plotId))).toEqual([text]);
});
