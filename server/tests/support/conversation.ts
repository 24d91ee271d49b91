import { randomUUID } from 'node:crypto';
import { serverEventSchemas } from '@plotside/contract';
import sharp from 'sharp';
import { expect, vi } from 'vitest';

export const COPPER = {
  product: 'Copper fungicide',
  dose: 2,
  unit: 'L/ha',
  timingStart: '2025-06-10',
  timingEnd: '2025-06-15',
};

export function waitUntil(assertion) {
  return vi.waitFor(assertion, { timeout: 40_000, interval: 20 });
}

export function expectRefusal(promise, code) {
  return expect(promise).rejects.toMatchObject({ code });
}

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

export async function uploadPhoto(client, fileName = 'leaf.jpg') {
  return client.uploadFile(await createImage().jpeg().toBuffer(), fileName);
}

function createMp4Box(type, ...parts) {
  const box = Buffer.concat([
    Buffer.alloc(4),
    ...[type, ...parts].map((part) => Buffer.from(part)),
  ]);
  box.writeUInt32BE(box.length);
  return box;
}

/** The boxes that identify an MP4 file and its track, without samples. */
export function createMp4({ brand = 'M4A ', track = 'soun' } = {}) {
  return Buffer.concat([
    createMp4Box('ftyp', brand, Buffer.alloc(4), 'isom'),
    createMp4Box('moov', createMp4Box('hdlr', Buffer.alloc(8), track, Buffer.alloc(13))),
  ]);
}

export async function sendPhotos(client, plotId, fileNames = ['leaf.jpg'], fields = {}) {
  const mediaKeys = await Promise.all(fileNames.map((fileName) => uploadPhoto(client, fileName)));
  return client.sendMessage({ plotId, kind: 'photo', mediaKeys, ...fields });
}

export function postRecommendation(advisor, plotId, fields = {}) {
  return advisor.callRoute('postRecommendation', {
    params: { id: plotId },
    body: { clientId: randomUUID(), diagnosis: 'Leaf blight', items: [COPPER], ...fields },
  });
}

export function withdrawRecommendation(advisor, card, fields = {}) {
  return advisor.callRoute('withdrawRecommendation', {
    params: { id: card.recommendation.id },
    body: { clientId: randomUUID(), reason: 'Wrong product', ...fields },
  });
}

export function completeFirstItem(farmer, card, fields = {}) {
  return farmer.callRoute('completeTreatment', {
    params: { id: card.recommendation.items[0].id },
    body: { clientId: randomUUID(), completedAt: '2025-06-11', ...fields },
  });
}

export async function fetchPlot(client, plotId) {
  return (await client.callRoute('listPlots')).plots.find(({ id }) => id === plotId);
}

export function fetchPage(client, plotId, query = {}) {
  return client.callRoute('listMessages', { params: { id: plotId }, query });
}

export async function fetchFeed(client, plotId) {
  return (await fetchPage(client, plotId, { limit: 200 })).messages;
}

/** Connects the client's socket and records its events. */
export async function recordEvents(client) {
  const socket = await client.connectSocket();
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  const listPayloads = (name) =>
    events
      .filter((event) => event.name === name)
      .map(({ payload }) => serverEventSchemas[name].strict().parse(payload));
  return {
    socket,
    events,
    listPayloads,
    waitForEvent: (name, fields = {}) =>
      waitUntil(() => expect(listPayloads(name)).toContainEqual(expect.objectContaining(fields))),
    /** An ack arrives after every event that the server emitted before it. */
    flushEvents: () => socket.emitWithAck('message:send', null),
  };
}
