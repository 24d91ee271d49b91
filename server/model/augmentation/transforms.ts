import sharp, { type Sharp } from 'sharp';
import type { Random } from '../random';

export const CANVAS_SIZE = 256;

/** A file path or an encoded image. */
export type ImageSource = string | Buffer;

export function encodeJpeg(image: Sharp, random: Random): Promise<Buffer> {
  return image.jpeg({ quality: random.nextInteger(60, 92) }).toBuffer();
}

/** A random square whose side is `scale` times the short edge, resized to the canvas. */
export async function cropSquare(
  source: ImageSource,
  scale: number,
  random: Random,
  maximumTop = 1,
) {
  const { width, height } = await sharp(source).metadata();
  const side = Math.floor(Math.min(width, height) * scale);
  return sharp(source)
    .extract({
      left: random.nextInteger(0, width - side),
      top: random.nextInteger(0, Math.floor((height - side) * maximumTop)),
      width: side,
      height: side,
    })
    .resize(CANVAS_SIZE, CANVAS_SIZE)
    .png({ compressionLevel: 0 })
    .toBuffer();
}

/** The same subject from another angle, distance and camera. */
export async function changeViewpoint(source: ImageSource, random: Random): Promise<Sharp> {
  const whiteBalance = [random.nextFloat(0.93, 1.07), 1, random.nextFloat(0.93, 1.07)];
  return sharp(await cropSquare(source, random.nextFloat(0.65, 1), random))
    .removeAlpha()
    .flop(random.nextFloat() < 0.5)
    .rotate(random.pickItem([0, 0, 90, 180, 270]))
    .modulate({ brightness: random.nextFloat(0.8, 1.2), saturation: random.nextFloat(0.8, 1.2) })
    .linear(whiteBalance, [0, 0, 0]);
}

/** Out of focus and badly exposed, but still recognizable. */
export async function degradeCapture(source: ImageSource, random: Random): Promise<Sharp> {
  return sharp(await cropSquare(source, random.nextFloat(0.6, 1), random))
    .rotate(random.pickItem([0, 0, 90, 270]))
    .blur(random.nextFloat(0.5, 3))
    .linear(random.nextFloat(0.3, 1.4), 0);
}

/** Replaces the colours with those of straw or dead leaves. */
export async function dryFoliage(source: ImageSource, random: Random): Promise<Sharp> {
  const strength = random.nextFloat(0.75, 1);
  const mixChannel = (channel: number, gain: number) =>
    [0.3, 0.6, 0.1].map(
      (luma, index) => strength * gain * luma + (index === channel ? 1 - strength : 0),
    ) as [number, number, number];
  return sharp(await cropSquare(source, random.nextFloat(0.7, 1), random)).recomb([
    mixChannel(0, random.nextFloat(1.1, 1.3)),
    mixChannel(1, random.nextFloat(0.85, 1)),
    mixChannel(2, random.nextFloat(0.5, 0.75)),
  ]);
}

/** Paints a surface green or brown, so that colour alone cannot decide the crop check. */
export async function paintSurface(source: ImageSource, random: Random): Promise<Sharp> {
  return sharp(await cropSquare(source, random.nextFloat(0.5, 1), random)).tint(
    `hsl(${random.nextInteger(25, 150)}, ${random.nextInteger(25, 60)}%, 45%)`,
  );
}

/** A pocket, a finger on the lens or a black frame: almost no detail, and sensor noise. */
export async function coverLens(source: ImageSource, random: Random): Promise<Sharp> {
  const gain = random.pickItem([0, 0.03, 0.08, 0.15, 0.3, 0.9]);
  const colorCast = random.pickItem([
    [1, 1, 1],
    [1, 1, 1],
    [2, 0.5, 0.35],
    [1.3, 0.9, 0.7],
  ]);
  const { data, info } = await sharp(await cropSquare(source, random.nextFloat(0.15, 0.7), random))
    .removeAlpha()
    .blur(random.nextFloat(3, 20))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const noiseAmplitude = random.nextFloat(0, 12);
  const noise = Array.from({ length: 1009 }, () => random.nextFloat(-1, 1) * noiseAmplitude);
  const pixels = Uint8ClampedArray.from(
    data,
    (value, index) =>
      value * gain * colorCast[index % 3]! + noise[((index * index) % 196_613) % noise.length]!,
  );
  return sharp(pixels, { raw: info });
}

export function renderSvg(content: string, size = CANVAS_SIZE): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`,
  );
}

/** Lays an irregular cutout of the centre of `subject` on `background`. */
export async function pasteCutout(subject: ImageSource, background: Buffer, random: Random) {
  const size = Math.round(CANVAS_SIZE * random.nextFloat(0.35, 0.7));
  const outline = Array.from({ length: 14 }, (_, index) => {
    const angle = (index / 14) * 2 * Math.PI;
    const radius = random.nextFloat(36, 47);
    return `${50 + radius * Math.cos(angle)},${50 + radius * Math.sin(angle)}`;
  });
  const mask = renderSvg(
    `<filter id="feather"><feGaussianBlur stdDeviation="1.5"/></filter>
     <polygon points="${outline.join(' ')}" filter="url(#feather)"/>`,
    size,
  );
  const cutout = await sharp(subject)
    .resize(size, size)
    .composite([{ input: mask, blend: 'dest-in' }])
    .png({ compressionLevel: 0 })
    .toBuffer();
  const pickOffset = () => Math.round((CANVAS_SIZE - size) * random.nextFloat(0.25, 0.75));
  return sharp(background).composite([{ input: cutout, left: pickOffset(), top: pickOffset() }]);
}
