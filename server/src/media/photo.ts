import { ApiError, limits } from '@plotside/contract';
import PQueue from 'p-queue';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { encodeClassifierInput } from '../vision/preprocessing';
import { stripJpegMetadata, stripWebpMetadata } from './strip-metadata';

export interface ProcessedPhoto {
  content: Buffer;
  contentType: string;
  width: number;
  height: number;
  thumbnail: Buffer;
  classifierInput: Buffer;
  placeholder: string;
}

export const THUMBNAIL_CONTENT_TYPE = 'image/webp';
export const THUMBNAIL_LONG_EDGE_PX = 400;
const THUMBNAIL_QUALITY = 45;
const PHOTO_QUALITY = 82;
const PLACEHOLDER_LONG_EDGE_PX = 32;
/** The X coordinate of sRGB's red primary in an ICC profile. Display P3 has 0.515. */
const SRGB_RED_X = 0.436;

/** Bounds the decoded pixels in memory, and leaves threads of libuv's pool free for file access. */
const processingQueue = new PQueue({ concurrency: 2 });

// No photo is opened twice, so libvips's operation cache would only retain uploads.
sharp.cache(false);

function limitLongEdge(image: Sharp, longEdgePx: number): Sharp {
  return image.resize(longEdgePx, longEdgePx, { fit: 'inside', withoutEnlargement: true });
}

function isSrgbProfile(profile: Buffer): boolean {
  const tagOffset = profile.indexOf('rXYZ');
  if (tagOffset === -1 || tagOffset + 8 > profile.length) return false;
  const valueOffset = profile.readUInt32BE(tagOffset + 4) + 8;
  if (valueOffset + 4 > profile.length) return false;
  return Math.abs(profile.readInt32BE(valueOffset) / 0x10000 - SRGB_RED_X) < 0.002;
}

/** Returns the same compressed pixels without metadata, or `null` if the pixels have to change. */
function copyPixels(upload: Buffer, metadata: Metadata): Buffer | null {
  const isReadyForDisplay =
    Math.max(metadata.width, metadata.height) <= limits.photoLongEdgePx &&
    (metadata.orientation ?? 1) === 1 &&
    metadata.channels === 3 &&
    (!metadata.icc || isSrgbProfile(metadata.icc));
  if (!isReadyForDisplay) return null;
  if (metadata.format === 'jpeg') return stripJpegMetadata(upload);
  return metadata.format === 'webp' ? stripWebpMetadata(upload) : null;
}

/** sharp converts to sRGB and writes no metadata. */
function reencodePhoto(upload: Buffer): Promise<Buffer> {
  const image = sharp(upload, { autoOrient: true, failOn: 'error' });
  return limitLongEdge(image, limits.photoLongEdgePx)
    .flatten({ background: 'white' })
    .webp({ quality: PHOTO_QUALITY, effort: 2 })
    .toBuffer();
}

async function createPlaceholder(thumbnail: Buffer): Promise<string> {
  const { data, info } = await limitLongEdge(sharp(thumbnail), PLACEHOLDER_LONG_EDGE_PX)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

async function convertPhoto(upload: Buffer): Promise<ProcessedPhoto> {
  // Reads the header only; the pixel limit is checked here to report it as such.
  const metadata = await sharp(upload, { limitInputPixels: false, failOn: 'error' }).metadata();
  if (metadata.width * metadata.height > limits.uploadPixels) {
    throw new ApiError(
      'payloadTooLarge',
      `The photo has ${metadata.width}x${metadata.height} pixels; the limit is ${limits.uploadPixels}`,
    );
  }
  return processingQueue.add(
    async () => {
      const content = copyPixels(upload, metadata) ?? (await reencodePhoto(upload));
      const image = sharp(content, { failOn: 'error' });
      const { width, height, format } = await image.metadata();
      const { data, info } = await limitLongEdge(image, THUMBNAIL_LONG_EDGE_PX)
        .raw()
        .toBuffer({ resolveWithObject: true });
      const [thumbnail, classifierInput] = await Promise.all([
        sharp(data, { raw: info }).webp({ quality: THUMBNAIL_QUALITY }).toBuffer(),
        encodeClassifierInput(sharp(data, { raw: info })),
      ]);
      const placeholder = await createPlaceholder(thumbnail);
      return {
        content,
        contentType: `image/${format}`,
        width,
        height,
        thumbnail,
        classifierInput,
        placeholder,
      };
    },
    { throwOnTimeout: true },
  );
}

/** Returns the photo upright, within the long edge limit and without metadata, with its previews. */
export function processPhoto(upload: Buffer): Promise<ProcessedPhoto> {
  return convertPhoto(upload).catch((error: Error) => {
    if (error instanceof ApiError) throw error;
    throw new ApiError('unsupportedMediaType', `The photo cannot be decoded: ${error.message}`);
  });
}
