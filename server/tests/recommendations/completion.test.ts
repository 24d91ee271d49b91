import { getCalendarDate } from '@plotside/contract';
import { startTestServer } from '@plotside/dev/testing/test-server';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { getLatestCompletionDate } from '../../src/recommendations/completion';
import {
  completeFirstItem,
  expectRefusal,
  fetchFeed,
  postRecommendation,
  recordEvents,
  withdrawRecommendation,
} from '../support/conversation';

const server = await startTestServer();
afterAll(() => server.stop());

async function createTreatment(farmerOptions) {
  const conversation = await server.createConversation(farmerOptions);
  return {
    ...conversation,
    card: await postRecommendation(conversation.technician, conversation.plot.id),
  };
}

test('the advisor sees a completion live, also one that is earlier than planned', async () => {
  const { farmer, technician, card } = await createTreatment();
  const recorder = await recordEvents(technician);
  const completion = { completedAt: '2025-06-01', completedNote: 'No wind' };
  const item = await completeFirstItem(farmer, card, { ...completion, clientId: 'done' });
  await recorder.flushEvents();

  expect(item).toMatchObject({ ...completion, status: 'completed' });
  expect(recorder.events).toMatchObject([
    { name: 'message:updated', payload: { revision: 2, recommendation: { items: [item] } } },
    {
      name: 'message:new',
      payload: { revision: 3, kind: 'treatmentUpdate', clientId: 'done', event: completion },
    },
    { name: 'treatment:completed', payload: item },
  ]);
});

test('double taps, retries and a second device post exactly one card', async () => {
  const { farmer, plot, card } = await createTreatment();
  const results = await Promise.allSettled(
    ['a', 'a', 'b', 'b'].map((clientId) =>
      completeFirstItem(farmer, card, { clientId, completedNote: clientId }),
    ),
  );
  const [{ recommendation }, ...cards] = await fetchFeed(farmer, plot.id);
  const [item] = recommendation.items;
  expect(cards).toMatchObject([{ clientId: item.completedNote }]);
  expect(results.flatMap(({ value }) => value ?? [])).toEqual([item, item]);
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
    'alreadyCompleted',
    'alreadyCompleted',
  ]);
});

test("a completion's clientId cannot acknowledge another item", async () => {
  const { farmer, technician, plot, card } = await createTreatment();
  await completeFirstItem(farmer, card, { clientId: 'a' });
  const otherCard = await postRecommendation(technician, plot.id);
  await expectRefusal(completeFirstItem(farmer, otherCard, { clientId: 'a' }), 'clientIdConflict');
});

test.each([true, false])(
  'a completion and a withdrawal are both kept (withdrawal first: %s)',
  async (isWithdrawn) => {
    const { farmer, technician, plot, card } = await createTreatment();
    if (isWithdrawn) await withdrawRecommendation(technician, card);
    await completeFirstItem(farmer, card);
    if (!isWithdrawn) await withdrawRecommendation(technician, card);

    const feed = await fetchFeed(technician, plot.id);
    expect(feed[0].recommendation).toMatchObject({
      withdrawnAt: expect.any(String),
      items: [{ status: 'completed' }],
    });
    expect(feed.find(({ kind }) => kind === 'treatmentUpdate').event).toMatchObject({
      isWithdrawn,
    });
  },
);

test.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
  'in %s today is accepted and a later date is not',
  async (timeZone) => {
    const { farmer, card } = await createTreatment({ timeZone });
    const completeAfter = (hours) =>
      completeFirstItem(farmer, card, {
        completedAt: getCalendarDate(new Date(Date.now() + hours * 3_600_000), timeZone),
      });
    await expectRefusal(completeAfter(25), 'completionInFuture');
    expect(await completeAfter(0)).toMatchObject({ status: 'completed' });
  },
);

test('without a reported time zone, no real "today" is in the future', () => {
  const instant = fc.date({
    min: new Date('2025-01-01'),
    max: new Date('2035-01-01'),
    noInvalidDate: true,
  });
  const property = fc.property(
    instant,
    fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
    (now, timeZone) => {
      expect(getCalendarDate(now, timeZone) <= getLatestCompletionDate(now, 'UTC')).toBe(true);
    },
  );
  fc.assert(property, { seed: 3, numRuns: 300 });
});
