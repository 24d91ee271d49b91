import { expect, test } from 'vitest';
import { saveRecommendationForm, selectRecommendationForm } from '@/store/drafts';
import { markPlotRead } from '@/store/feed';
import { createPlot, selectPlot } from '@/store/plots';
import { selectProducts } from '@/store/preferences';
import {
  completeTreatment,
  moveRecommendationToDraft,
  postRecommendation,
  withdrawRecommendation,
} from '@/store/recommendation-actions';
import {
  selectRecommendationMessages,
  selectTreatments,
  selectUnsentCompletion,
} from '@/store/recommendations';
import {
  COPPER_PLAN,
  holdTraffic,
  listServerMessages,
  listTexts,
  postPlan,
  registerServerHooks,
  startConversation,
  startPhone,
} from './fixtures';

registerServerHooks();

async function startWithPlan() {
  const conversation = await startConversation();
  const { phone, technician, plotId } = conversation;
  const { id: recommendationId, items } = await postPlan(technician, plotId);
  await phone.catchUp();
  const advisorPhone = await startPhone(technician);
  await advisorPhone.openFeed(plotId);
  return {
    ...conversation,
    advisorPhone,
    recommendationId,
    completeItem: (device, fields?) =>
      device.runThunk(
        completeTreatment({
          plotId,
          treatmentId: items[0].id,
          completedAt: '2025-06-11',
          ...fields,
        }),
      ),
    withdrawPlan: () =>
      advisorPhone.runThunk(withdrawRecommendation({ plotId, recommendationId, reason: 'Rain' })),
    getTreatment: (device) => selectTreatments(device.state, plotId)[0],
  };
}

test('a completion shows at once, and never falls back to planned while it is sent', async () => {
  const { phone, plotId, completeItem, getTreatment } = await startWithPlan();
  phone.setOnline(false);
  await completeItem(phone);
  expect(phone.listFeed(plotId)).toMatchObject([
    { recommendation: { items: [{ status: 'completed', completedAt: '2025-06-11' }] } },
    { kind: 'treatmentUpdate', localStatus: 'queued', event: { product: 'Copper fungicide' } },
  ]);
  const statuses = new Set();
  phone.client.store.subscribe(() => statuses.add(getTreatment(phone).item.status));

  phone.setOnline(true);
  await phone.catchUp();

  expect([...statuses]).toEqual(['completed']);
  expect(phone.listFeed(plotId)).toMatchObject([{}, { localStatus: 'sent' }]);
});

test('a double tap, a reconnect and a foreground together make one plot, completion and card', async () => {
  const { phone, farmer, plotId, completeItem } = await startWithPlan();
  phone.setOnline(false);
  await phone.runThunk(createPlot({ name: 'River plot', crop: 'Beans' }));
  await Promise.all([completeItem(phone), completeItem(phone)]);
  expect(phone.listFeed(plotId)).toHaveLength(2);
  phone.client.setForeground(false);

  phone.setOnline(true);
  phone.client.setForeground(true);
  await phone.client.flushOutbox();

  expect((await farmer.callRoute('listPlots')).plots).toHaveLength(2);
  expect(listTexts(await listServerMessages(farmer, plotId))).toEqual([
    'recommendation',
    'treatmentUpdate',
  ]);
  expect(phone.countRequests(/^POST \/(plots$|treatments)/)).toBe(2);
});

test("a second device's completion ends as done, with the first one's values", async () => {
  const { phone, farmer, plotId, completeItem, getTreatment } = await startWithPlan();
  const firstPhone = await startPhone(farmer);
  phone.setOnline(false);
  await completeItem(phone, { completedNote: 'Second' });
  await completeItem(firstPhone, { completedNote: 'First' });
  await firstPhone.catchUp();

  phone.setOnline(true);
  await phone.catchUp();

  expect(getTreatment(phone).item.completedNote).toBe('First');
  expect(phone.listFeed(plotId)).toMatchObject([{}, { localStatus: 'sent' }]);
});

test('a refused completion returns the item to planned, and a new one replaces it', async () => {
  const { phone, plotId, completeItem, getTreatment } = await startWithPlan();
  await completeItem(phone, { completedAt: '2199-01-01' });
  await phone.catchUp();
  const { item } = getTreatment(phone);
  expect(item.status).toBe('planned');
  expect(selectUnsentCompletion(phone.state, plotId, item.id).failureCode).toBe(
    'completionInFuture',
  );

  await completeItem(phone);
  await phone.catchUp();

  expect(phone.listFeed(plotId)).toMatchObject([{}, { localStatus: 'sent' }]);
});

test.each(['completion', 'withdrawal'])(
  'a completion and a withdrawal both hold when the %s arrives first',
  async (firstWrite) => {
    const { phone, advisorPhone, plotId, completeItem, withdrawPlan, getTreatment } =
      await startWithPlan();
    const devices = firstWrite === 'completion' ? [phone, advisorPhone] : [advisorPhone, phone];
    await phone.runThunk(markPlotRead({ plotId }));
    for (const device of devices) device.setOnline(false);
    await completeItem(phone);
    await withdrawPlan();

    for (const device of devices) {
      device.setOnline(true);
      await device.catchUp();
    }

    for (const device of devices) {
      await device.catchUp();
      expect(getTreatment(device)).toMatchObject({
        item: { status: 'completed' },
        recommendation: { withdrawalReason: 'Rain' },
      });
      expect(selectPlot(device.state, plotId)).toMatchObject({
        lastSequence: 3,
        unreadCount: 1,
        hasFailed: false,
      });
    }
  },
);

test('a correction made offline strikes the original, warns that it was applied, and clears its form', async () => {
  const { phone, advisorPhone, plotId, recommendationId, completeItem } = await startWithPlan();
  await completeItem(phone);
  await phone.catchUp();
  await advisorPhone.catchUp();
  advisorPhone.setOnline(false);
  const correction = { plotId, replacedRecommendationId: recommendationId };
  await advisorPhone.runThunk(saveRecommendationForm({ plotId, form: 'Unrelated' }));
  await advisorPhone.runThunk(saveRecommendationForm({ ...correction, form: 'Correction' }));
  const expectedCards = [
    { recommendation: { withdrawnAt: expect.any(String), withdrawalReason: 'Wrong dose' } },
    { recommendation: { withdrawnAt: null, isOriginalApplied: true } },
  ];

  await advisorPhone.runThunk(
    postRecommendation({ ...correction, ...COPPER_PLAN, withdrawalReason: 'Wrong dose' }),
  );

  expect(selectRecommendationMessages(advisorPhone.state, plotId)).toMatchObject(expectedCards);
  expect(selectRecommendationForm(advisorPhone.state, plotId, recommendationId)).toBeUndefined();
  expect(selectRecommendationForm(advisorPhone.state, plotId)).toBe('Unrelated');
  expect(selectProducts(advisorPhone.state)).toEqual(['Copper fungicide']);
  advisorPhone.setOnline(true);
  await advisorPhone.catchUp();
  await phone.catchUp();
  expect(selectRecommendationMessages(phone.state, plotId)).toMatchObject(expectedCards);
});

test('an unsent recommendation returns to the form only until its delivery starts', async () => {
  const { technician, plotId } = await startConversation();
  const phone = await startPhone(technician);
  async function queueAndEdit(diagnosis) {
    await phone.runThunk(postRecommendation({ plotId, ...COPPER_PLAN, diagnosis }));
    const [{ id: messageId }] = phone.state.outbox[plotId];
    return phone.runThunk(moveRecommendationToDraft({ plotId, messageId, form: { diagnosis } }));
  }

  const releaseTraffic = holdTraffic(phone.link, ({ request }) =>
    request.includes('/recommendations'),
  );
  expect(await queueAndEdit('In flight')).toBe(false);
  expect(selectRecommendationForm(phone.state, plotId)).toBeUndefined();
  releaseTraffic();
  await phone.catchUp();

  phone.setOnline(false);
  expect(await queueAndEdit('Offline')).toBe(true);
  phone.setOnline(true);
  await phone.catchUp();
  expect(selectRecommendationForm(phone.state, plotId)).toEqual({ diagnosis: 'Offline' });
  expect(await listServerMessages(technician, plotId)).toMatchObject([
    { recommendation: { diagnosis: 'In flight' } },
  ]);
});
