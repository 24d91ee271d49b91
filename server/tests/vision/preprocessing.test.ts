import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { INPUT_SIZE, preprocessPhoto } from '../../src/vision/preprocessing';

const createImage = (width, height, background = 'green') =>
  sharp({ create: { width, height, channels: 4, background } });

describe('preprocessing', () => {
  it.each([
    ['a WebP', createImage(400, 300).webp()],
    ['a greyscale JPEG', createImage(300, 400).toColourspace('b-w').jpeg()],
    ['a CMYK JPEG', createImage(300, 400).toColourspace('cmyk').jpeg()],
    ['a 16-bit transparent PNG', createImage(64, 64, '#0000').toColourspace('rgb16').png()],
    ['a single pixel', createImage(1, 1).png()],
    ['a one-pixel strip', createImage(400, 1).webp()],
  ])('turns %s into three 8-bit channels', async (_, image) => {
    expect(await preprocessPhoto(await image.toBuffer())).toHaveLength(INPUT_SIZE ** 2 * 3);
  });

  it('applies the EXIF orientation', async () => {
    const upsideDown = createImage(64, 32, 'black')
      .extend({ bottom: 32, background: 'white' })
      .withMetadata({ orientation: 3 });
    const pixels = await preprocessPhoto(await upsideDown.jpeg().toBuffer());
    expect([pixels.at(0), pixels.at(-1)]).toEqual([255, 0]);
  });

  it('rejects content that is no image', async () => {
    await expect(preprocessPhoto(Buffer.from('text'))).rejects.toThrow('unsupported image format');
  });
});
