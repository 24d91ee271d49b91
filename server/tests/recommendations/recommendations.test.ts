import { messageSchema } from '@plotside/contract';
import { startTestServer } from '@plotside/dev/testing/test-server';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import {
  completeFirstItem,
  COPPER,
  expectRefusal,
  fetchFeed,
  fetchPage,
  fetchPlot,
  postRecommendation,
  recordEvents,
  withdrawRecommendation,
} from '../support/conversation';

const server = await startTestServer();
afterAll(() => server.stop());

const postCorrection = (advisor, card, fields = {}) =>
  postRecommendation(advisor, card.plotId, {
    replacedRecommendationId: card.recommendation.id,
    ...fields,
  });

test('a recommendation reaches the farmer live with its values and answers the request', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  await farmer.sendText(plot.id, 'Spots');
  const recorder = await recordEvents(farmer);
  const detailed = {
    product: 'Neem',
    dose: 2.5,
    unit: 'mL/L',
    waterVolumeLPerHa: 200,
    harvestIntervalDays: 0,
    reentryIntervalHours: 12,
    notes: 'At dusk',
  };
  const card = await postRecommendation(technician, plot.id, {
    items: [COPPER, detailed],
    treatedAreaHa: 0.5,
  });

  expect(messageSchema.parse(card)).toEqual(card);
  expect(card.recommendation.items).toMatchObject([
    { ...COPPER, status: 'planned', waterVolumeLPerHa: null, harvestIntervalDays: null },
    detailed,
  ]);
  await recorder.waitForEvent('message:new', card);
  const editedPlot = await farmer.callRoute('updatePlot', { params: plot, body: { areaHa: 9 } });
  expect(editedPlot).toMatchObject({
    awaitingReplySince: null,
    lastMessage: { recommendation: { treatedAreaHa: 0.5 } },
  });
});

test('any valid dose is returned exactly as it was sent', async () => {
  const { technician, plot } = await server.createConversation();
  const dose = fc.bigInt({ min: 1n, max: 10n ** 11n }).map((units) => Number(`${units}e-6`));
  const property = fc.asyncProperty(fc.array(dose, { maxLength: 10 }), async (doses) => {
    const items = doses.map((dose) => ({ ...COPPER, dose }));
    const { recommendation } = await postRecommendation(technician, plot.id, { items });
    expect(recommendation.items.map(({ dose }) => dose)).toEqual(doses);
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});

test.each([{ dose: 0 }, { unit: 'L' }, { timingEnd: '2025-06-09' }, { product: ' ' }])(
  'an item with %o posts nothing',
  async (fields) => {
    const { technician, plot } = await server.createConversation();
    const items = [{ ...COPPER, ...fields }];
    await expectRefusal(postRecommendation(technician, plot.id, { items }), 'invalidRequest');
    expect(await fetchFeed(technician, plot.id)).toEqual([]);
  },
);

test('simultaneous retries of a recommendation, a correction and a withdrawal each post once', async () => {
  const { technician, plot } = await server.createConversation();
  async function repeatCall(call) {
    const [first, ...others] = await Promise.all([call(), call(), call()]);
    expect(others).toEqual([first, first]);
    return first;
  }
  const card = await repeatCall(() => postRecommendation(technician, plot.id, { clientId: 'a' }));
  const correction = await repeatCall(() => postCorrection(technician, card, { clientId: 'b' }));
  await repeatCall(() => withdrawRecommendation(technician, correction, { clientId: 'c' }));
  const feed = await fetchFeed(technician, plot.id);
  expect(feed.map(({ clientId }) => clientId)).toEqual(['a', null, 'b', 'c']);
});

test('a withdrawal revises the card, posts a system message and cannot be repeated', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const card = await postRecommendation(technician, plot.id);
  const recorder = await recordEvents(farmer);
  const withdrawn = await withdrawRecommendation(technician, card);

  expect(withdrawn.recommendation).toMatchObject({
    withdrawnAt: expect.any(String),
    withdrawalReason: 'Wrong product',
  });
  await recorder.waitForEvent('message:updated', withdrawn);
  await recorder.waitForEvent('plot:updated', { correctionSequence: 2 });
  expect((await fetchPage(farmer, plot.id, { since: card.revision })).messages).toMatchObject([
    { id: card.id, sequence: 1, revision: 2 },
    { kind: 'system', revision: 3, event: { products: [COPPER.product], isCorrection: false } },
  ]);
  await expectRefusal(withdrawRecommendation(technician, card), 'alreadyWithdrawn');
  await expectRefusal(postCorrection(technician, card), 'alreadyWithdrawn');
});

test('of two simultaneous corrections one wins', async () => {
  const { technician, plot } = await server.createConversation();
  const card = await postRecommendation(technician, plot.id);
  const results = await Promise.allSettled([
    postCorrection(technician, card),
    postCorrection(technician, card),
  ]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await fetchPlot(technician, plot.id)).toMatchObject({
    correctionSequence: 3,
    lastMessage: { sequence: 3 },
  });
});

test('a correction that fails after the withdrawal leaves the original in force', async () => {
  const { technician, plot } = await server.createConversation();
  const card = await postRecommendation(technician, plot.id);
  await server.context.database
    .updateTable('rateLimits')
    .set({ consumed: 599 })
    .where('key', '=', `messagesPerUser:${technician.id}`)
    .execute();
  await expectRefusal(postCorrection(technician, card), 'rateLimited');
  expect(await fetchFeed(technician, plot.id)).toEqual([card]);
});

test('a correction cannot replace a recommendation of another plot', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const card = await postRecommendation(technician, plot.id);
  const otherPlot = await farmer.createPlot();
  await expectRefusal(postCorrection(technician, { ...card, plotId: otherPlot.id }), 'notFound');
});

test('every correction of an applied recommendation carries the warning', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const card = await postRecommendation(technician, plot.id);
  await completeFirstItem(farmer, card);
  const second = await postCorrection(technician, card);
  const third = await postCorrection(technician, second);
  expect(
    [card, second, third].map(({ recommendation }) => recommendation.isOriginalApplied),
  ).toEqual([false, true, true]);
});

test('a late completion of the original revises its whole chain of corrections', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const card = await postRecommendation(technician, plot.id);
  const second = await postCorrection(technician, card);
  const third = await postCorrection(technician, second);
  expect(third.recommendation.isOriginalApplied).toBe(false);

  await completeFirstItem(farmer, card);
  expect((await fetchPage(farmer, plot.id, { since: third.revision })).messages).toMatchObject([
    { id: card.id, recommendation: { isOriginalApplied: false, items: [{ status: 'completed' }] } },
    { id: second.id, recommendation: { isOriginalApplied: true } },
    { id: third.id, recommendation: { isOriginalApplied: true } },
    { kind: 'treatmentUpdate', revision: third.revision + 4, event: { isWithdrawn: true } },
  ]);
});

test("the product list has the advisor's own products once each, latest first", async () => {
  const { technician, plot } = await server.createConversation();
  for (const product of ['neem oil', 'Sulfur', 'Neem  Oil']) {
    await postRecommendation(technician, plot.id, { items: [{ ...COPPER, product }] });
  }
  expect(await technician.callRoute('listProducts')).toEqual({ products: ['Neem  Oil', 'Sulfur'] });
});
