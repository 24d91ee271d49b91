import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import { ApiError, limits, rateLimits } from '@plotside/contract';
import { startTestServer } from '@plotside/dev/testing/test-server';
import { afterAll, expect, test, vi } from 'vitest';
import { createLogger } from '../../src/logger';
import { createMp4, expectRefusal, uploadPhoto, waitUntil } from '../support/conversation';

const errorLines = [];
const server = await startTestServer({
  logger: createLogger('error', { write: (line) => errorLines.push(line) }),
});
afterAll(() => server.stop());
const farmer = await server.createAccount('farmer');

const toBytes = (text) => Buffer.from(text, 'latin1');
const WEBM_HEADER = '\x1a\x45\xdf\xa3\x87\x42\x82\x84webm';
const PART_HEADER = '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';

async function listStoredFiles() {
  const entries = await readdir(server.mediaDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ name }) => name)
    .sort();
}

/** Sends the start of an upload and leaves the request open. */
function startUpload(client, headers = {}) {
  const request = http.request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${client.token}`,
      'content-type': 'multipart/form-data; boundary=b',
      ...headers,
    },
  });
  request.on('error', () => undefined).write(PART_HEADER);
  return request;
}

test.each([
  ['an iOS recording', createMp4(), 'audio/mp4'],
  ['an Android recording', createMp4({ brand: 'mp42' }), 'audio/mp4'],
  ['a Chromium recording', toBytes(`${WEBM_HEADER}\x86\x86A_OPUS`), 'audio/webm'],
  ['a Firefox recording', toBytes(`OggS${'\0'.repeat(24)}OpusHead`), 'audio/ogg'],
])('%s is served unchanged, whatever its name', async (_, content, contentType) => {
  const key = await farmer.uploadFile(content, '../../page.html');
  const response = await farmer.sendRequest('downloadMedia', { params: { key } });
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': contentType,
    'cache-control': 'private, max-age=31536000, immutable',
    'x-content-type-options': 'nosniff',
  });
  expect(Buffer.from(await response.arrayBuffer())).toEqual(content);
});

test.each([
  ['an empty file', toBytes('')],
  ['HTML', toBytes('<html><body>Page</body></html>')],
  ['SVG', toBytes('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['an MP4 video', createMp4({ brand: 'mp42', track: 'vide' })],
  ['a WebM video', toBytes(`${WEBM_HEADER}\x86\x85V_VP8`)],
  ['a HEIC photo', createMp4({ brand: 'heic', track: 'pict' })],
])('%s named photo.jpg is refused', (_, content) =>
  expectRefusal(farmer.uploadFile(content, 'photo.jpg'), 'unsupportedMediaType'),
);

test.each([
  ['bytes=0-1', 206, 'bytes 0-1/61', [0, 2]],
  ['bytes=50-', 206, 'bytes 50-60/61', [50]],
  ['bytes=-4', 206, 'bytes 57-60/61', [57]],
  ['bytes=4-999', 206, 'bytes 4-60/61', [4]],
  ['bytes=0-1,9-10', 200, null, [0]],
  ['pages=1', 200, null, [0]],
  ['bytes=61-', 416, 'bytes */61', null],
])('Range: %s is answered with %i', async (range, status, contentRange, bounds) => {
  const key = await farmer.uploadFile(createMp4(), 'note.m4a');
  const response = await farmer.sendRequest('downloadMedia', {
    params: { key },
    headers: { range },
  });
  expect([response.status, response.headers.get('content-range')]).toEqual([status, contentRange]);
  if (bounds)
    expect(Buffer.from(await response.arrayBuffer())).toEqual(createMp4().subarray(...bounds));
});

test('the size limit is exact', async () => {
  const uploadBytes = (byteCount) =>
    farmer.uploadFile(Buffer.concat([createMp4()], byteCount), 'note.m4a');
  await expect(uploadBytes(limits.uploadBytes)).resolves.toBeTypeOf('string');
  await expectRefusal(uploadBytes(limits.uploadBytes + 1), 'payloadTooLarge');
  await expectRefusal(uploadBytes(3 * limits.uploadBytes), 'payloadTooLarge');
});

test.each([
  ['its declared length', { 'content-length': 1e9 }, 0],
  ['the byte that exceeds the limit', {}, limits.uploadBytes + 200_000],
])('an oversized upload is refused at %s, before it ends', async (_, headers, sentBytes) => {
  const request = startUpload(farmer, headers);
  request.write(Buffer.alloc(sentBytes));
  const [response] = await once(request, 'response');
  request.destroy();
  expect(response.statusCode).toBe(413);
});

test("one user's unfinished uploads are bounded, spare other users, and are released on abort", async () => {
  const uploader = await server.createAccount('farmer');
  const requests = Array.from({ length: 7 }, () => startUpload(uploader));
  const [response] = await Promise.any(requests.map((request) => once(request, 'response')));
  expect(response.statusCode).toBe(429);
  await uploadPhoto(farmer);
  for (const request of requests) request.destroy();
  await waitUntil(() =>
    uploader.uploadFile(Buffer.concat([createMp4()], limits.uploadBytes), 'note.m4a'),
  );
});

test.each(['uploadsPerUser', 'uploadBytesPerUser'])('%s is enforced', async (name) => {
  const uploader = await server.createAccount('farmer');
  await uploadPhoto(uploader);
  await server.context.database
    .updateTable('rateLimits')
    .set({ consumed: rateLimits[name].maximum })
    .where('key', '=', `${name}:${uploader.id}`)
    .execute();
  await expectRefusal(uploadPhoto(uploader), 'rateLimited');
});

test('a disk that fills during an upload is logged, and the upload leaves nothing and costs no quota', async () => {
  const { farmer, plot } = await server.createConversation();
  const { mediaStorage, database } = server.context;
  const filesBefore = await listStoredFiles();
  const { writeFile } = mediaStorage;
  const fullDisk = vi
    .spyOn(mediaStorage, 'writeFile')
    .mockImplementationOnce(writeFile)
    .mockRejectedValue(new ApiError('storageFull', 'No space'));

  await expect(uploadPhoto(farmer)).rejects.toMatchObject({ code: 'storageFull', status: 507 });
  expect(await listStoredFiles()).toEqual(filesBefore);
  expect(
    await database.selectFrom('media').select('key').where('uploaderId', '=', farmer.id).execute(),
  ).toEqual([]);
  expect(errorLines).toContainEqual(expect.stringContaining('No space'));
  expect(
    await database
      .selectFrom('rateLimits')
      .select('consumed')
      .where('key', '=', `uploadBytesPerUser:${farmer.id}`)
      .execute(),
  ).toEqual([{ consumed: 0 }]);
  expect(await farmer.sendText(plot.id, 'Text needs no media disk')).toMatchObject({ sequence: 1 });

  fullDisk.mockRestore();
  const key = await uploadPhoto(farmer);
  expect(await listStoredFiles()).toContain(key);
});
