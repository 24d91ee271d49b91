import { startTestServer } from '@plotside/dev/testing/test-server';
import fc from 'fast-check';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { afterAll, expect, test } from 'vitest';
import { processPhoto, THUMBNAIL_LONG_EDGE_PX } from '../../src/media/photo';
import { createImage, expectRefusal } from '../support/conversation';

const server = await startTestServer();
afterAll(() => server.stop());
const { farmer, plot } = await server.createConversation();

const SECRET = 'SECRET-LOCATION';
const EXIF = {
  IFD0: { ImageDescription: SECRET },
  IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '1/1 17/1 0/1' },
};
const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/">${SECRET}</x:xmpmeta>`;

function createTexture(width, height) {
  const pixels = Uint8Array.from(
    { length: width * height * 3 },
    (_, index) => (index * index) % 251,
  );
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

async function downloadFile(key, query = {}) {
  const response = await farmer.sendRequest('downloadMedia', { params: { key }, query });
  return Buffer.from(await response.arrayBuffer());
}

const storePhoto = async (content) => downloadFile(await farmer.uploadFile(content, 'photo'));

test.each([
  ['jpeg', 300],
  ['jpeg', 2000],
  ['webp', 300],
  ['webp', 2000],
  ['png', 300],
])('a %s photo %i px wide keeps no metadata and no trailing data', async (format, width) => {
  const image = await createImage(width, 200)
    .withExif(EXIF)
    .withXmp(XMP)
    .withIccProfile('srgb')
    .toFormat(format)
    .toBuffer();
  expect(image.includes(SECRET)).toBe(true);
  const stored = await storePhoto(Buffer.concat([image, Buffer.from(SECRET)]));
  const { exif, xmp, icc, iptc } = await sharp(stored).metadata();
  expect(exif ?? xmp ?? icc ?? iptc).toBeUndefined();
  expect(stored.includes(SECRET)).toBe(false);
});

test.each([
  ['jpeg', {}],
  ['jpeg', { progressive: true }],
  ['webp', {}],
])('a resized %s %o photo is not compressed a second time', async (format, options) => {
  const upload = await createTexture(320, 240)
    .withExif(EXIF)
    .withIccProfile('srgb')
    .toFormat(format, options)
    .toBuffer();
  const decodePixels = (content) => sharp(content, { ignoreIcc: true }).raw().toBuffer();
  const storedPixels = await decodePixels(await storePhoto(upload));
  expect(storedPixels.equals(await decodePixels(upload))).toBe(true);
});

test.each([
  ['a Display P3 photo', createImage().withIccProfile('p3').jpeg()],
  ['a GIF', createImage().gif()],
])('%s keeps its colors', async (_, image) => {
  const stored = await storePhoto(await image.toBuffer());
  const [red, green] = await sharp(stored).raw().toBuffer();
  expect(red).toBeLessThan(15);
  expect(Math.abs(green - 128)).toBeLessThan(5);
});

test.each([
  [[4000, 3000], 1, [1600, 1200]],
  [[4000, 3000], 6, [1200, 1600]],
  [[640, 480], 8, [480, 640]],
  [[640, 480], 1, [640, 480]],
  [[3200, 1], 1, [1600, 1]],
  [[1, 1], 1, [1, 1]],
])('%j px with orientation %i is stored as %j', async (size, orientation, [width, height]) => {
  const upload = await createImage(...size)
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  const key = await farmer.uploadFile(upload, 'photo.jpg');
  const { media } = await farmer.sendMessage({ plotId: plot.id, kind: 'photo', mediaKeys: [key] });

  expect(media).toMatchObject([{ key, width, height }]);
  expect(await sharp(await downloadFile(key)).metadata()).toMatchObject({ width, height });
  const thumbnail = await sharp(await downloadFile(key, { variant: 'thumbnail' })).metadata();
  expect(thumbnail.format).toBe('webp');
  expect(Math.max(thumbnail.width, thumbnail.height)).toBe(
    Math.min(THUMBNAIL_LONG_EDGE_PX, Math.max(width, height)),
  );
  expect(thumbHashToAverageRGBA(Buffer.from(media[0].placeholder, 'base64')).g).toBeCloseTo(0.5, 1);
});

test('a photo over the pixel limit is refused from its header', async () => {
  const upload = await createImage().jpeg().toBuffer();
  const frameHeaderOffset = upload.indexOf(Buffer.from([0xff, 0xc0]));
  upload.writeUInt16BE(7100, frameHeaderOffset + 5);
  upload.writeUInt16BE(7100, frameHeaderOffset + 7);
  await expectRefusal(storePhoto(upload), 'payloadTooLarge');
});

test.each(['jpeg', 'webp', 'png'])('a truncated %s photo is refused', async (format) => {
  const upload = await createTexture(320, 240).toFormat(format).toBuffer();
  await expectRefusal(storePhoto(upload.subarray(0, upload.length / 2)), 'unsupportedMediaType');
});

test.each(['jpeg', 'webp'])(
  'a %s photo with a damaged byte is refused or stored decodable',
  async (format) => {
    const original = await createTexture(16, 16).withExif(EXIF).toFormat(format).toBuffer();
    const property = fc.asyncProperty(
      fc.nat(original.length - 1),
      fc.nat(255),
      async (offset, value) => {
        const upload = Buffer.from(original).fill(value, offset, offset + 1);
        await processPhoto(upload).then(
          async ({ content, width }) =>
            expect(await sharp(content, { failOn: 'error' }).metadata()).toMatchObject({ width }),
          (error) => expect([413, 415]).toContain(error.status),
        );
      },
    );
    await fc.assert(property, { seed: 4, numRuns: 100 });
  },
);
