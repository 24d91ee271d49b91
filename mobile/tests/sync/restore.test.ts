import { randomUUID } from 'node:crypto';
import { copyDatabase, dropDatabase } from '@plotside/dev/databases';
import { expect, test } from 'vitest';
import { markPlotRead } from '@/store/feed';
import { retryMessage } from '@/store/outbox';
import { createPlot, selectPlot } from '@/store/plots';
import { completeTreatment, withdrawRecommendation } from '@/store/recommendation-actions';
import { selectTreatments } from '@/store/recommendations';
import {
  listServerMessages,
  listTexts,
  postPlan,
  registerServerHooks,
  sendTexts,
  server,
  startConversation,
  startPhone,
} from './fixtures';

registerServerHooks();

/** Backs up the database, and returns the function that restores it. */
async function backUpServer() {
  const backupUrl = `${server.databaseUrl}_${randomUUID().slice(0, 8)}`;
  await server.restart(() => copyDatabase(server.databaseUrl, backupUrl));
  return () =>
    server.restart(async () => {
      await dropDatabase(server.databaseUrl);
      await copyDatabase(backupUrl, server.databaseUrl);
      await dropDatabase(backupUrl);
    });
}

test.each([1, 60])(
  "after a restore, the farmer's lost reports are sent again and %i new replies are unread",
  async (replyCount) => {
    const { phone, technician, plotId } = await startConversation();
    await phone.sendText(plotId, 'In the backup');
    await phone.catchUp();
    const restoreServer = await backUpServer();
    await sendTexts(technician, plotId, 3);
    await phone.sendText(plotId, 'Lost report');
    await phone.sendPhoto(plotId);
    const lostPlotId = await phone.runThunk(createPlot({ name: 'Lost plot', crop: 'Beans' }));
    await phone.sendVoice(lostPlotId);
    await phone.catchUp();
    await phone.runThunk(markPlotRead({ plotId }));
    phone.setOnline(false);
    await phone.sendText(plotId, 'Still queued');

    await restoreServer();
    const replies = await sendTexts(technician, plotId, replyCount);
    phone.setOnline(true);
    await phone.catchUp();
    await phone.waitForState((state) => state.plots[plotId].backfillSequence === 1);

    const expectedTexts = [
      'In the backup',
      ...listTexts(replies),
      'Lost report',
      'photo',
      'Still queued',
    ];
    expect(listTexts(await listServerMessages(technician, plotId))).toEqual(expectedTexts);
    expect(listTexts(phone.listFeed(plotId))).toEqual(expectedTexts);
    expect(selectPlot(phone.state, plotId).unreadCount).toBe(replyCount);
    expect(listTexts(await listServerMessages(technician, lostPlotId))).toEqual(['voice']);
  },
);

test('a lost completion and withdrawal are sent again, and a lost plan waits for its author', async () => {
  const { phone, technician, plotId } = await startConversation();
  const { id: recommendationId, items } = await postPlan(technician, plotId);
  const restoreServer = await backUpServer();
  const advisorPhone = await startPhone(technician);
  await advisorPhone.openFeed(plotId);
  const catchUpBoth = async () => {
    for (const device of [phone, advisorPhone, phone]) await device.catchUp();
  };
  await catchUpBoth();
  await phone.runThunk(
    completeTreatment({ plotId, treatmentId: items[0].id, completedAt: '2025-06-11' }),
  );
  await advisorPhone.runThunk(withdrawRecommendation({ plotId, recommendationId, reason: 'Rain' }));
  await postPlan(technician, plotId);
  await catchUpBoth();

  await restoreServer();
  await catchUpBoth();

  expect(selectTreatments(phone.state, plotId)).toMatchObject([
    { item: { status: 'completed' }, recommendation: { withdrawalReason: 'Rain' } },
  ]);
  const lostPlan = advisorPhone.listFeed(plotId).at(-1);
  expect(lostPlan).toMatchObject({ kind: 'recommendation', failureCode: 'lostInRestore' });
  await advisorPhone.runThunk(retryMessage(lostPlan.id));
  await catchUpBoth();
  expect(selectTreatments(phone.state, plotId)).toHaveLength(2);
});

test('a lost correction withdraws the wrong plan again by itself', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const original = await postPlan(technician, plot.id);
  const restoreServer = await backUpServer();
  await postPlan(technician, plot.id, { replacedRecommendationId: original.id });
  const advisorPhone = await startPhone(technician);

  await restoreServer();
  await advisorPhone.catchUp();

  expect(await listServerMessages(farmer, plot.id)).toMatchObject([
    { recommendation: { withdrawnAt: expect.any(String) } },
    { event: { type: 'recommendationWithdrawn' } },
  ]);
  await advisorPhone.runThunk(retryMessage(selectPlot(advisorPhone.state, plot.id).lastMessage.id));
  await advisorPhone.catchUp();
  expect(listTexts(await listServerMessages(farmer, plot.id))).toEqual([
    'recommendation',
    'system',
    'recommendation',
  ]);
});

test('a cursor that is ahead of the server resets the cache, even with the same epoch', async () => {
  const { phone, technician, plotId } = await startConversation();
  await sendTexts(technician, plotId, 3);
  await phone.catchUp();
  phone.setOnline(false);
  await phone.runThunk(markPlotRead({ plotId }));
  const { database } = server.context;
  await database.deleteFrom('messages').where('plotId', '=', plotId).execute();
  await database
    .updateTable('plots')
    .set({ revision: 0, lastSequence: 0 })
    .where('id', '=', plotId)
    .execute();
  await technician.sendText(plotId, 'New');

  phone.setOnline(true);
  await phone.catchUp();

  expect(listTexts(phone.listFeed(plotId))).toEqual(['New']);
  expect(selectPlot(phone.state, plotId).unreadCount).toBe(1);
});
