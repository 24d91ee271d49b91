import { getPhotoCropCheck } from '@plotside/contract';
import { drawLeaf, drawWall } from '@plotside/dev/seed/drawings';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { processPhoto } from '../../src/media/photo';
import { DEFAULT_MODEL_DIRECTORY } from '../../src/vision/model-download';
import { loadPhotoClassifier } from '../../src/vision/onnx-classifier';
import { computeDotProduct, normalizeVector } from '../../src/vision/vector';

let classifier;

beforeAll(async () => {
  classifier = await loadPhotoClassifier({
    modelDirectory: process.env.MODEL_DIRECTORY || DEFAULT_MODEL_DIRECTORY,
  });
  return () => classifier.close();
}, 60_000);

const analyzePhoto = (content) =>
  classifier.analyzePhoto({ content, fileName: 'photo.jpg', priority: 'interactive' });
const drawFrame = (background) =>
  sharp({ create: { width: 800, height: 600, channels: 3, background } })
    .jpeg()
    .toBuffer();

describe('the real model', () => {
  it.each([
    ['a leaf', 'crop', () => drawLeaf('rust')],
    ['a wall', 'notCrop', drawWall],
    ['a black frame', 'notCrop', () => drawFrame('black')],
    ['a green frame', 'notCrop', () => drawFrame('forestgreen')],
  ])('classifies %s as %s', async (_, expected, drawImage) => {
    const { classifierInput } = await processPhoto(await drawImage());
    expect(getPhotoCropCheck(await analyzePhoto(classifierInput))).toBe(expected);
  });

  it('embeds the stored input like the photo itself', async () => {
    const photo = await drawLeaf('rust');
    const analyses = await Promise.all(
      [photo, (await processPhoto(photo)).classifierInput].map(analyzePhoto),
    );
    expect(
      computeDotProduct(...analyses.map(({ embedding }) => normalizeVector(embedding))),
    ).toBeGreaterThan(0.97);
  });

  it.each(['maize', 'potato', 'grape'])('gives no hint for a wall on a %s plot', async (cropId) => {
    const { embedding } = await analyzePhoto(await drawWall());
    expect(classifier.diagnoseReport([embedding], cropId).hint).toBeNull();
  });
});
