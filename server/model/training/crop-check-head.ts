import { computeLogit, type LinearUnit } from '../../src/vision/vector';
import { applyPrior, fitLogisticRegression } from './linear-models';
import { groupByKey, isOriginal, type Sample } from './samples';

/** The assumed share of crop photos among those that farmers send. Confidence is calibrated to it. */
export const CROP_PRIOR = 0.75;
const MINIMUM_GROUP_SIZE = 30;

export interface ScoredSample {
  sample: Sample;
  /** The log-odds of "crop". */
  logit: number;
}

/** Large groups count less per image, so that thousands of leaves do not outweigh a few roots. */
function fitUncalibratedUnit(samples: readonly Sample[]): LinearUnit {
  const groups = groupByKey(
    samples,
    (sample) => sample.recipeName ?? `${sample.source}/${sample.category}`,
  );
  const examples = groups.flatMap(([, group]) =>
    group.map((sample) => ({
      features: sample.features.cropCheck,
      isPositive: sample.isCrop,
      weight: 1 / Math.sqrt(Math.max(group.length, MINIMUM_GROUP_SIZE)),
    })),
  );
  return fitLogisticRegression(applyPrior(examples, 0.5), { regularization: 0.2, learningRate: 2 });
}

/** Scores each photo with a unit that saw no pixel of the photo's source. */
function scoreOutOfSource(
  samples: readonly Sample[],
  trainingSamples: readonly Sample[],
): ScoredSample[] {
  return groupByKey(samples.filter(isOriginal), (sample) => sample.source).flatMap(
    ([source, heldOut]) => {
      const remaining = trainingSamples.filter((sample) => !sample.sources.includes(source));
      if (new Set(remaining.map((sample) => sample.isCrop)).size < 2) {
        throw new Error(
          `Calibration needs is_crop=0 and is_crop=1 rows in the train split outside source "${source}". ` +
            'Give each farm or camera its own source.',
        );
      }
      const unit = fitUncalibratedUnit(remaining);
      return heldOut.map((sample) => ({
        sample,
        logit: computeLogit(unit, sample.features.cropCheck),
      }));
    },
  );
}

/** Trains on the train split, with Platt scaling fitted on its leave-one-source-out scores. */
export function trainCropCheck(samples: readonly Sample[]): {
  head: LinearUnit;
  outOfSourceScores: ScoredSample[];
} {
  const trainingSamples = samples.filter(
    (sample) => sample.split === 'train' && (isOriginal(sample) || sample.condition === ''),
  );
  const scores = scoreOutOfSource(samples, trainingSamples);
  const calibrationExamples = scores
    .filter(({ sample }) => sample.split === 'train')
    .map(({ sample, logit }) => ({
      features: Float32Array.of(logit),
      isPositive: sample.isCrop,
      weight: 1,
    }));
  const calibration = fitLogisticRegression(applyPrior(calibrationExamples, CROP_PRIOR), {
    regularization: 1,
    learningRate: 0.05,
  });
  const calibrateLogit = (logit: number) => computeLogit(calibration, Float32Array.of(logit));
  const { weights, bias } = fitUncalibratedUnit(trainingSamples);
  return {
    head: {
      weights: weights.map((weight) => weight * calibration.weights[0]!),
      bias: calibrateLogit(bias),
    },
    outOfSourceScores: scores.map(({ sample, logit }) => ({
      sample,
      logit: calibrateLogit(logit),
    })),
  };
}
