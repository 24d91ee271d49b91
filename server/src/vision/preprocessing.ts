import sharp from 'sharp';

export const INPUT_SIZE = 224;

/** Decodes a photo to the encoder's input: its central square, as interleaved 8-bit sRGB. */
export function preprocessPhoto(content: Buffer): Promise<Buffer> {
  return sharp(content)
    .autoOrient()
    .resize(INPUT_SIZE, INPUT_SIZE, { fit: 'cover', kernel: 'cubic' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer();
}
