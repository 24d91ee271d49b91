import { describe, expect, it } from 'vitest';
import { findRegressions } from '../../model/evaluation/regressions';
import { createRandom } from '../../model/random';
import { trainCropCheck } from '../../model/training/crop-check-head';
import { diagnoseSamples, trainDiagnosis } from '../../model/training/diagnosis-head';
import { fitLogisticRegression } from '../../model/training/linear-models';
import { computeLogit, computeSigmoid, normalizeVector } from '../../src/vision/vector';

/** 50 samples scattered around one axis of the feature space. */
function createCluster(axis, labels) {
  return Array.from({ length: 50 }, (_, index) => {
    const file = `${labels.source}/${axis}-${index}.jpg`;
    const random = createRandom(`noise:${file}`);
    const vector = normalizeVector(
      new Float32Array(8).map(
        (_, dimension) => Number(dimension === axis) + random.nextFloat(-0.2, 0.2),
      ),
    );
    return {
      file,
      split: index < 40 ? 'train' : 'validation',
      isCrop: true,
      crop: '',
      condition: '',
      recipeName: null,
      sources: [labels.source],
      features: { cropCheck: vector, diagnosis: vector, similarity: vector },
      ...labels,
    };
  });
}

const samples = ['north', 'south'].flatMap((source) => [
  ...createCluster(0, { source, isCrop: false }),
  ...createCluster(1, { source, crop: 'cocoa', condition: 'healthy' }),
  ...createCluster(2, { source, crop: 'cocoa', condition: 'black_pod' }),
]);
const validationSamples = samples.filter(({ split }) => split === 'validation');

describe('training', () => {
  it('fits probabilities that match the frequencies', () => {
    const examples = Array.from({ length: 500 }, (_, index) => ({
      features: Float32Array.of(1),
      isPositive: index < 350,
      weight: 1,
    }));
    const unit = fitLogisticRegression(examples, { regularization: 0, learningRate: 0.05 });
    expect(computeSigmoid(computeLogit(unit, Float32Array.of(1)))).toBeCloseTo(0.7, 1);
  });

  it("learns a cooperative's own crop and conditions", () => {
    const diagnoses = diagnoseSamples(trainDiagnosis(samples).head, validationSamples);
    expect(diagnoses).toHaveLength(40);
    expect(
      diagnoses.filter(({ hint, sample }) => hint === sample.condition).length,
    ).toBeGreaterThan(30);
    expect(findRegressions(trainCropCheck(samples).outOfSourceScores, diagnoses)).toEqual([]);
  });

  it('gives the same heads with and without the validation split', () => {
    const trainingSamples = samples.filter(({ split }) => split === 'train');
    expect(trainCropCheck(trainingSamples).head).toEqual(trainCropCheck(samples).head);
    expect(trainDiagnosis(trainingSamples).head).toEqual(trainDiagnosis(samples).head);
  });

  it('scores a source without its photos or the images derived from them', () => {
    const { outOfSourceScores } = trainCropCheck([
      ...samples,
      ...createCluster(5, { source: 'screens', isCrop: false }),
      ...createCluster(5, {
        source: 'north',
        sources: ['north', 'screens'],
        recipeName: 'held-object',
        isCrop: false,
      }),
    ]);
    const screenScores = outOfSourceScores.filter(({ sample }) => sample.source === 'screens');
    const wallScores = outOfSourceScores.filter(
      ({ sample }) => sample.source === 'south' && !sample.isCrop,
    );
    expect(Math.min(...screenScores.map(({ logit }) => logit))).toBeGreaterThan(
      Math.max(...wallScores.map(({ logit }) => logit)),
    );
  });

  it('refuses to calibrate on a single source', () => {
    expect(() => trainCropCheck(samples.filter(({ source }) => source === 'north'))).toThrow(
      'outside source "north"',
    );
  });

  it('reports a crop check that passes everything as a regression', () => {
    const scores = validationSamples.map((sample) => ({ sample, logit: 5 }));
    expect(findRegressions(scores, [])).toEqual([
      expect.stringContaining('othersPrompted is 0/20'),
    ]);
  });
});
