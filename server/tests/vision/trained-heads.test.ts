import { readFile } from 'node:fs/promises';
import { crops, getPhotoCropCheck } from '@plotside/contract';
import { drawWall } from '@plotside/dev/seed/drawings';
import { describe, expect, it } from 'vitest';
import { getCropCheckResult } from '../../src/vision/crop-check';
import { isCropCovered } from '../../src/vision/diagnosis';
import { EMBEDDING_SIZE, extractFeatures } from '../../src/vision/features';
import { headsSchema } from '../../src/vision/heads';
import { createPhotoClassifier, loadHeads } from '../../src/vision/onnx-classifier';
import { normalizeVector } from '../../src/vision/vector';

const heads = loadHeads();
const coveredClasses = heads.diagnosis.classes.filter(({ crop }) =>
  isCropCovered(heads.diagnosis, crop),
);

describe('the trained heads', () => {
  it('match the sizes of the features', () => {
    const features = extractFeatures(new Float32Array(EMBEDDING_SIZE), heads.standardization);
    expect(heads.cropCheck.weights).toHaveLength(features.cropCheck.length);
    for (const { weights, centroid } of heads.diagnosis.classes) {
      expect(weights).toHaveLength(features.diagnosis.length);
      expect(centroid).toHaveLength(features.similarity.length);
    }
  });

  it('keep their values when stored and read', () => {
    const cropCheck = { ...heads.cropCheck, weights: Float32Array.of(-2, 0, 0.123) };
    const { weights } = headsSchema.parse(headsSchema.encode({ ...heads, cropCheck })).cropCheck;
    expect([...weights]).toEqual([-2, 0, expect.closeTo(0.123, 4)]);
  });

  it('cover only crops that a plot can have', () => {
    const cropIds = crops.map(({ id }) => id);
    expect(cropIds).toEqual(expect.arrayContaining(coveredClasses.map(({ crop }) => crop)));
  });

  it.each(['en', 'es', 'pt'])('have a name in %s for each condition', async (language) => {
    const url = new URL(`../../../mobile/i18n/${language}/conditions.json`, import.meta.url);
    expect(Object.keys(JSON.parse(await readFile(url, 'utf8')))).toEqual(
      expect.arrayContaining(coveredClasses.map(({ condition }) => condition)),
    );
  });

  it('give no diagnosis from embeddings that another classifier stored', () => {
    const classifier = createPhotoClassifier({}, heads);
    expect(classifier.diagnoseReport([Float32Array.of(1)], 'maize')).toEqual({
      hint: null,
      candidates: [],
    });
  });

  it('give no diagnosis from embeddings that were stored before a retraining', async () => {
    const { pooling } = heads.diagnosis;
    const outputSize = EMBEDDING_SIZE + pooling.queries[0].length;
    const encoder = { embedPixels: async () => new Float32Array(outputSize) };
    const classifier = createPhotoClassifier(encoder, heads);
    const retrainedClassifier = createPhotoClassifier(encoder, {
      ...heads,
      diagnosis: {
        ...heads.diagnosis,
        pooling: { ...pooling, queries: pooling.queries.map(normalizeVector) },
      },
    });
    const { embedding } = await classifier.analyzePhoto({
      content: await drawWall(),
      priority: 'interactive',
    });
    expect(classifier.diagnoseReport([embedding], 'maize').candidates).toHaveLength(3);
    expect(retrainedClassifier.diagnoseReport([embedding], 'maize').candidates).toEqual([]);
  });
});

describe('the crop check result', () => {
  it.each([
    [0.9, true, 0.9, 'crop'],
    [0.35, false, 0.65, 'crop'],
    [0.25, false, 0.75, 'notCrop'],
  ])(
    'states the probability of its verdict when P(crop) is %d',
    (probability, isCrop, confidence, expected) => {
      const result = getCropCheckResult(Math.log(probability / (1 - probability)));
      expect(result).toEqual({ isCrop, confidence: expect.closeTo(confidence) });
      expect(getPhotoCropCheck(result)).toBe(expected);
    },
  );
});
