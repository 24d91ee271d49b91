import sharp, { type Sharp } from 'sharp';

export const INPUT_SIZE = 224;

function cropToInput(image: Sharp): Sharp {
  return image.resize(INPUT_SIZE, INPUT_SIZE, { fit: 'cover', kernel: 'cubic' });
}

/**
 * The part of `image` that the encoder sees, almost losslessly. It is stored with an upload,
 * because decoding a full-size WebP again would take as long as the encoder.
 */
export function encodeClassifierInput(image: Sharp): Promise<Buffer> {
  return cropToInput(image).jpeg({ quality: 92, chromaSubsampling: '4:4:4' }).toBuffer();
}

/** Decodes a photo to the encoder's input: its central square, as interleaved 8-bit sRGB. */
export function preprocessPhoto(content: Buffer): Promise<Buffer> {
  return cropToInput(sharp(content).autoOrient())
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer();
}
