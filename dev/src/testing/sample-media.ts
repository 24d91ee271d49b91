import sharp from 'sharp';

/** A plain green JPEG of 64 by 48 pixels. */
export function createPhoto(): Promise<Buffer> {
  return sharp({ create: { width: 64, height: 48, channels: 3, background: 'green' } })
    .jpeg()
    .toBuffer();
}

/** The `ftyp` box that identifies an M4A file, without samples. */
export function createVoiceNote(): Buffer {
  return Buffer.from('\0\0\0\x14ftypM4A \0\0\0\0isom', 'latin1');
}
