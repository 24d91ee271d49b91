import { startTestServer } from '@plotside/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';
import {
  completeFirstItem,
  expectRefusal,
  fetchFeed,
  fetchPage,
  postRecommendation,
  withdrawRecommendation,
} from '../support/conversation';

const server = await startTestServer();
afterAll(() => server.stop());

// Sequences 1 to 5 have the revisions 5, 2, 3, 4 and 6.
const { farmer, technician, plot } = await server.createConversation();
const card = await postRecommendation(technician, plot.id);
for (const text of ['One', 'Two', 'Three']) await farmer.sendText(plot.id, text);
await completeFirstItem(farmer, card);

test.each([
  [{}, [1, 2, 3, 4, 5], 6, false],
  [{ limit: 2 }, [4, 5], 6, true],
  [{ before: 4, limit: 2 }, [2, 3], 6, true],
  [{ before: 3, limit: 2 }, [1, 2], 6, false],
  [{ before: 0 }, [], 6, false],
  [{ before: 99, limit: 1 }, [5], 6, true],
  [{ since: 0, limit: 3 }, [2, 3, 4], 4, true],
  [{ since: 4, limit: 2 }, [1, 5], 6, false],
  [{ since: 6 }, [], 6, false],
  [{ since: 99 }, [], 6, false],
])('the page %o has the sequences %j', async (query, sequences, revision, hasMore) => {
  const messages = sequences.map((sequence) => ({ sequence }));
  expect(await fetchPage(farmer, plot.id, query)).toMatchObject({ messages, revision, hasMore });
});

test.each([
  { limit: 201 },
  { limit: 0 },
  { since: -1 },
  { since: 2 ** 31 },
  { since: 1, before: 2 },
])('the query %o is refused', (query) =>
  expectRefusal(fetchPage(farmer, plot.id, query), 'invalidRequest'),
);

test('a reader that follows the cursor during writes misses no change', async () => {
  const { id: plotId } = await farmer.createPlot();
  const cache = [];
  let since = 0;
  async function fetchNextPage() {
    const page = await fetchPage(farmer, plotId, { since, limit: 3 });
    for (const message of page.messages) cache[message.sequence - 1] = message;
    since = page.revision;
    return page.hasMore;
  }
  async function writeTreatment() {
    const card = await postRecommendation(technician, plotId);
    await Promise.all([
      completeFirstItem(farmer, card),
      withdrawRecommendation(technician, card),
      farmer.sendText(plotId, 'Done'),
    ]);
  }
  let isWriting = true;
  const writes = Promise.all(Array.from({ length: 8 }, writeTreatment)).finally(
    () => (isWriting = false),
  );
  while (isWriting) await fetchNextPage();
  await writes;
  while (await fetchNextPage());
  expect(cache).toHaveLength(32);
  expect(cache).toEqual(await fetchFeed(farmer, plotId));
});
