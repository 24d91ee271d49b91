import { describe, expect, it } from 'vitest';
import { measureDiagnosis } from '../../model/evaluation/metrics';
import { findRegressions } from '../../model/evaluation/regressions';
import { createRandom } from '../../model/random';
import { trainCropCheck } from '../../model/training/crop-check-head';
import {
  diagnoseSamples,
  fitDiagnosisHead,
  trainDiagnosis,
} from '../../model/training/diagnosis-head';
import { fitLogisticRegression } from '../../model/training/linear-models';
import { computeCropLogit } from '../../src/vision/crop-check';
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
      patches: [vector],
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
    const screens = createCluster(5, { source: 'screens', isCrop: false });
    const derivedImages = createCluster(5, {
      source: 'north',
      sources: ['north', 'screens'],
      recipeName: 'held-object',
      isCrop: false,
    });
    // Platt scaling differs between runs, but keeps the order of the scores.
    const rankScreens = (addedSamples) =>
      trainCropCheck([...samples, ...addedSamples])
        .outOfSourceScores.filter(({ sample }) => sample.source === 'screens')
        .toSorted((first, second) => first.logit - second.logit)
        .map(({ sample }) => sample.file);
    const expected = rankScreens(screens.map((sample) => ({ ...sample, split: 'validation' })));
    expect(expected).toHaveLength(50);
    expect(rankScreens([...screens, ...derivedImages])).toEqual(expected);
  });

  it('learns a condition that shows in one patch of 32', () => {
    const lesionSamples = ['healthy', 'black_pod'].flatMap((condition) =>
      createCluster(1, { source: condition, crop: 'cocoa', condition }).map((sample) => {
        const random = createRandom(`patches:${sample.file}`);
        const patches = Array.from({ length: 32 }, () =>
          new Float32Array(64).map(() => random.nextFloat(-1)),
        );
        if (condition === 'black_pod') random.pickItem(patches).fill(2);
        return { ...sample, patches };
      }),
    );
    const diagnoses = diagnoseSamples(
      fitDiagnosisHead(
        lesionSamples.filter(({ split }) => split === 'train'),
        0,
      ),
      lesionSamples.filter(({ split }) => split === 'validation'),
    );
    expect(measureDiagnosis(diagnoses).top1).toEqual({ count: 20, total: 20 });
  });

  it('adds log-odds only to a photo that resembles a crop prototype', () => {
    const { head } = trainCropCheck(samples);
    const cropPhoto = samples.find(({ isCrop }) => isCrop).features.cropCheck;
    const unseenPhoto = Float32Array.of(0, 0, 0, 0, 0, 0, 0, 1);
    const computeSimilarityTerm = (cropCheck) =>
      computeCropLogit(head, { cropCheck }) - computeLogit(head, cropCheck);
    expect(computeSimilarityTerm(unseenPhoto)).toBeLessThan(computeSimilarityTerm(cropPhoto) / 5);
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
