import { startTestServer } from '@plotside/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';
import {
  completeFirstItem,
  expectRefusal,
  fetchFeed,
  fetchPage,
  postRecommendation,
  recordEvents,
  sendPhotos,
  withdrawRecommendation,
} from '../support/conversation';

const server = await startTestServer();
afterAll(() => server.stop());

test("a deleted farmer's messages become tombstones with new revisions on a read-only plot", async () => {
  const { farmer, technician } = await server.createConversation({ name: 'Private name' });
  const plot = await farmer.createPlot({
    name: 'Private',
    crop: 'Private',
    variety: 'Private',
    lat: 1,
    lng: 2,
  });
  await farmer.sendText(plot.id, 'Private text');
  const card = await postRecommendation(technician, plot.id);
  await completeFirstItem(farmer, card, { completedNote: 'Private note' });
  const { revision } = await fetchPage(technician, plot.id);
  const recorder = await recordEvents(technician);

  await farmer.callRoute('deleteAccount');
  await recorder.flushEvents();

  const { messages } = await fetchPage(technician, plot.id, { since: revision });
  expect(messages).toMatchObject([
    { isRedacted: true, senderName: null },
    { recommendation: { diagnosis: 'Leaf blight', items: [{ status: 'completed' }] } },
    { isRedacted: true, event: null },
  ]);
  expect(recorder.listPayloads('message:updated')).toEqual(messages);
  const { plots } = await technician.callRoute('listPlots');
  expect(plots).toMatchObject([{ id: plot.id, farmer: null, lat: null, status: 'closed' }]);
  expect(JSON.stringify([plots, messages, recorder.events])).not.toContain('Private');

  await expectRefusal(technician.sendText(plot.id, 'Hello'), 'plotReadOnly');
  await expectRefusal(technician.callRoute('reopenPlot', { params: plot }), 'plotReadOnly');
  await expectRefusal(withdrawRecommendation(technician, card), 'plotReadOnly');
});

test("a deleted advisor's text and captions stay without the name, and their photos go", async () => {
  const { farmer, technician, plot } = await server.createConversation();
  await technician.sendText(plot.id, 'Spray at dusk');
  await sendPhotos(technician, plot.id, ['label.jpg'], { text: 'This bottle' });
  const { revision, mediaKeys } = await sendPhotos(technician, plot.id);

  await technician.callRoute('deleteAccount');

  expect((await fetchPage(farmer, plot.id, { since: revision })).messages).toMatchObject([
    { senderName: null, text: 'Spray at dusk', isRedacted: false },
    { senderName: null, text: 'This bottle', kind: 'text', media: [] },
    { senderName: null, isRedacted: true, media: [] },
  ]);
  await expectRefusal(
    farmer.callRoute('downloadMedia', { params: { key: mediaKeys[0] } }),
    'notFound',
  );
});

test('no message that is sent during the deletion survives it', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  await farmer.sendText(plot.id, 'Private');
  const sends = Array.from({ length: 100 }, () => farmer.sendText(plot.id, 'Private'));
  await Promise.all([Promise.allSettled(sends), farmer.callRoute('deleteAccount')]);
  expect(JSON.stringify(await fetchFeed(technician, plot.id))).not.toContain('Private');
});
