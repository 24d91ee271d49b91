import { fileNameClassifier } from '@plotside/dev/stand-ins/photo-classifier';
import { startTestServer } from '@plotside/dev/testing/test-server';
import { pino } from 'pino';
import { afterAll, expect, test, vi } from 'vitest';
import {
  createMp4,
  expectRefusal,
  fetchFeed,
  fetchPage,
  recordEvents,
  sendPhotos,
  uploadPhoto,
  waitUntil,
} from '../support/conversation';

const analyzePhoto = vi.fn(fileNameClassifier.analyzePhoto);
const server = await startTestServer({
  photoClassifier: { ...fileNameClassifier, analyzePhoto },
  logger: pino({ level: 'silent' }),
});
afterAll(() => server.stop());

const checkCrop = (client, key) => client.callRoute('checkCrop', { body: { key } });
const listPriorities = (fileName) =>
  analyzePhoto.mock.calls
    .filter(([photo]) => photo.fileName === fileName)
    .map(([photo]) => photo.priority);

function waitForDiagnosis(advisor, plotId) {
  return waitUntil(async () => {
    const [message] = await fetchFeed(advisor, plotId);
    expect(message.aiCandidates).toBeDefined();
    return message;
  });
}

/** Blocks the next analysis; returns the function that lets it continue. */
function blockNextAnalysis() {
  let unblock;
  const barrier = new Promise((resolve) => (unblock = resolve));
  analyzePhoto.mockImplementationOnce((photo) =>
    barrier.then(() => fileNameClassifier.analyzePhoto(photo)),
  );
  return unblock;
}

test("the stored result wins over the client's, and one non-crop photo flags the message", async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const mediaKeys = [
    await uploadPhoto(farmer, 'leaf.jpg'),
    await uploadPhoto(farmer, 'rust-on-wall.jpg'),
  ];
  expect(await Promise.all(mediaKeys.map((key) => checkCrop(farmer, key)))).toEqual([
    { isCrop: true, confidence: 0.95 },
    { isCrop: false, confidence: 0.95 },
  ]);
  expect(
    await farmer.sendMessage({ plotId: plot.id, kind: 'photo', mediaKeys, cropCheck: 'crop' }),
  ).toMatchObject({
    cropCheck: 'notCrop',
    media: [{ cropCheck: 'crop' }, { cropCheck: 'notCrop' }],
  });
  expect(await waitForDiagnosis(technician, plot.id)).not.toHaveProperty('aiHint');
});

test.each([
  [0.69, 'crop'],
  [0.7, 'notCrop'],
])('"not crop" at confidence %d counts as %s', async (confidence, cropCheck) => {
  const { farmer, technician, plot } = await server.createConversation();
  analyzePhoto.mockResolvedValueOnce({ isCrop: false, confidence, embedding: new Float32Array(3) });
  await sendPhotos(farmer, plot.id);
  expect(await waitForDiagnosis(technician, plot.id)).toMatchObject({ cropCheck });
});

test('an unchecked photo is delivered first and flagged later', async () => {
  const { farmer, plot } = await server.createConversation();
  const recorder = await recordEvents(farmer);
  const unblock = blockNextAnalysis();
  const { id, cropCheck } = await sendPhotos(farmer, plot.id, ['late-wall.jpg'], {
    cropCheck: 'crop',
  });
  expect(cropCheck).toBe('unchecked');
  unblock();
  await recorder.waitForEvent('message:updated', { id, revision: 2, cropCheck: 'notCrop' });
  expect(listPriorities('late-wall.jpg')).toEqual(['background']);
});

test('a photo is embedded once, through retries and a send during its check', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const key = await uploadPhoto(farmer, 'slow-rust.jpg');
  const unblock = blockNextAnalysis();
  const checks = [checkCrop(farmer, key), checkCrop(farmer, key)];
  await waitUntil(() => expect(listPriorities('slow-rust.jpg')).toHaveLength(1));
  await farmer.sendMessage({ plotId: plot.id, kind: 'photo', mediaKeys: [key] });
  unblock();
  await Promise.all(checks);
  expect(await waitForDiagnosis(technician, plot.id)).toMatchObject({
    cropCheck: 'crop',
    aiHint: 'rust',
  });
  await checkCrop(farmer, key);
  expect(listPriorities('slow-rust.jpg')).toEqual(['interactive']);
});

test('a failing classifier refuses the check, and the late check is retried', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const key = await uploadPhoto(farmer);
  analyzePhoto
    .mockRejectedValueOnce(new Error('Queue is full'))
    .mockRejectedValueOnce(new Error('Queue is full'));
  await expectRefusal(checkCrop(farmer, key), 'cropCheckUnavailable');
  await farmer.sendMessage({ plotId: plot.id, kind: 'photo', mediaKeys: [key] });
  expect(await waitForDiagnosis(technician, plot.id)).toMatchObject({ cropCheck: 'crop' });
});

test('the hint reaches the advisor live and is in nothing that the farmer receives', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const [farmerRecorder, advisorRecorder] = await Promise.all(
    [farmer, technician].map(recordEvents),
  );
  const { clientId, mediaKeys } = await sendPhotos(farmer, plot.id, ['leaf.jpg', 'blight.jpg']);
  await advisorRecorder.waitForEvent('message:updated', { aiHint: 'leaf_blight' });
  const { revision, aiCandidates } = await waitForDiagnosis(technician, plot.id);
  expect(aiCandidates).toHaveLength(3);
  await farmerRecorder.waitForEvent('message:updated', { revision });

  const farmerPayloads = [
    await farmer.sendMessage({ plotId: plot.id, kind: 'photo', clientId, mediaKeys }),
    await fetchPage(farmer, plot.id),
    await fetchPage(farmer, plot.id, { since: 0 }),
    await farmer.callRoute('listPlots'),
    await farmer.createPlot({ id: plot.id }),
    await farmer.callRoute('updatePlot', { params: plot, body: {} }),
    farmerRecorder.events,
  ];
  expect(JSON.stringify(farmerPayloads)).not.toMatch(/aiHint|aiCandidates|blight/);
});

test('a crop that is not on the crop list gets no candidates', async () => {
  const { farmer, technician } = await server.createConversation();
  const plot = await farmer.createPlot({ crop: 'Saffron' });
  await sendPhotos(farmer, plot.id, ['rust.jpg']);
  expect((await waitForDiagnosis(technician, plot.id)).aiCandidates).toEqual([]);
});

test("an advisor's photo and a voice note have no crop check", async () => {
  const { technician, plot } = await server.createConversation();
  expect(await sendPhotos(technician, plot.id, ['paper.jpg'])).toMatchObject({ cropCheck: null });
  const key = await technician.uploadFile(createMp4(), 'note.m4a');
  await expectRefusal(checkCrop(technician, key), 'unsupportedMediaType');
});
