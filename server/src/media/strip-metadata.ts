/**
 * Lossless metadata removal. Each function copies an allowlist of the parts that hold pixels, and
 * returns `null` for a file that it cannot prove clean; the caller then re-encodes that file.
 */

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;

/** Keeps only the lossy bitstream of a still, opaque WebP file. */
export function stripWebpMetadata(content: Buffer): Buffer | null {
  let offset = RIFF_HEADER_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= content.length) {
    const payloadBytes = content.readUInt32LE(offset + 4);
    const end = offset + CHUNK_HEADER_BYTES + payloadBytes + (payloadBytes % 2);
    if (content.toString('latin1', offset, offset + 4) === 'VP8 ' && end <= content.length) {
      const header = content.subarray(0, RIFF_HEADER_BYTES);
      const stripped = Buffer.concat([header, content.subarray(offset, end)]);
      stripped.writeUInt32LE(stripped.length - CHUNK_HEADER_BYTES, 4);
      return stripped;
    }
    offset = end;
  }
  return null;
}

const MARKER_PREFIX = 0xff;
const MARKER_BYTES = 2;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const ADOBE_APP14 = 0xee;
const COMMENT = 0xfe;
/** SOF0, SOF1, SOF2, DHT, DQT, DRI and SOS. */
const IMAGE_MARKERS = new Set([0xc0, 0xc1, 0xc2, 0xc4, 0xdb, 0xdd, START_OF_SCAN]);
/** A progressive file has about 25 segments. */
const MAXIMUM_SEGMENTS = 200;

/** APPn and COM. APP14 selects the color transform, so it cannot be dropped. */
function isMetadataMarker(marker: number): boolean {
  return marker === COMMENT || (marker >= 0xe0 && marker <= 0xef && marker !== ADOBE_APP14);
}

/** Returns the offset of the first marker after entropy-coded data, or the file's length. */
function findScanEnd(content: Buffer, start: number): number {
  let offset = content.indexOf(MARKER_PREFIX, start);
  while (offset !== -1) {
    const code = content[offset + 1] ?? 0;
    const isStuffingOrRestart = code === 0 || (code >= 0xd0 && code <= 0xd7);
    if (!isStuffingOrRestart) return offset;
    offset = content.indexOf(MARKER_PREFIX, offset + MARKER_BYTES);
  }
  return content.length;
}

/** Drops every application segment and comment of a JPEG file, and whatever follows its end. */
export function stripJpegMetadata(content: Buffer): Buffer | null {
  const segments = [content.subarray(0, MARKER_BYTES)];
  let offset = MARKER_BYTES;
  while (content[offset] === MARKER_PREFIX && segments.length < MAXIMUM_SEGMENTS) {
    const marker = content[offset + 1] ?? 0;
    const lengthOffset = offset + MARKER_BYTES;
    if (marker === END_OF_IMAGE) {
      return Buffer.concat([...segments, content.subarray(offset, lengthOffset)]);
    }
    if (lengthOffset + 2 > content.length) return null;
    const headerEnd = lengthOffset + content.readUInt16BE(lengthOffset);
    const end = marker === START_OF_SCAN ? findScanEnd(content, headerEnd) : headerEnd;
    if (IMAGE_MARKERS.has(marker)) segments.push(content.subarray(offset, end));
    else if (!isMetadataMarker(marker)) return null;
    offset = end;
  }
  return null;
}
