import { expect, test } from 'vitest';
import { markPlotRead } from '@/store/feed';
import {
  getUnreadCount,
  registerServerHooks,
  sendTexts,
  startConversation,
  startPhone,
} from './fixtures';

registerServerHooks();

test('a plot that is read and answered offline stays read after the reconnect', async () => {
  const { phone, farmer, technician, plotId } = await startConversation();
  await sendTexts(technician, plotId, 2);
  await phone.catchUp();
  phone.setOnline(false);
  await phone.runThunk(markPlotRead({ plotId }));
  await phone.sendText(plotId, 'Thanks');
  await phone.restartApp();
  const unreadCounts = new Set();
  phone.client.store.subscribe(() => unreadCounts.add(getUnreadCount(phone, plotId)));

  phone.setOnline(true);
  await phone.catchUp();

  expect([...unreadCounts]).toEqual([0]);
  expect((await farmer.callRoute('listPlots')).plots).toMatchObject([
    { unreadCount: 0, readSequence: 2 },
  ]);
});

test("reading on one device updates the user's other device and the sender's seen mark", async () => {
  const { phone, farmer, technician, plotId } = await startConversation();
  const [secondPhone, advisorPhone] = [await startPhone(farmer), await startPhone(technician)];
  await technician.sendText(plotId, 'First');
  await farmer.sendText(plotId, 'Own');
  await technician.sendText(plotId, 'Second');
  await Promise.all([phone.catchUp(), secondPhone.catchUp()]);
  expect(getUnreadCount(secondPhone, plotId)).toBe(2);

  await phone.runThunk(markPlotRead({ plotId, sequence: 1 }));

  await secondPhone.waitForState((state) => state.plots[plotId].readSequence === 1);
  await advisorPhone.waitForState((state) => state.plots[plotId].counterpartReadSequence === 1);
  expect([getUnreadCount(phone, plotId), getUnreadCount(secondPhone, plotId)]).toEqual([1, 1]);
});

test('nothing is marked read while the app is in the background', async () => {
  const { phone, technician, plotId } = await startConversation();
  await technician.sendText(plotId, 'Unseen');
  await phone.catchUp();
  phone.client.setForeground(false);
  await phone.runThunk(markPlotRead({ plotId }));
  expect(getUnreadCount(phone, plotId)).toBe(1);
});
