import { computeCropLogit } from '../../src/vision/crop-check';
import type { CropCheckHead } from '../../src/vision/heads';
import { computeDotProduct, computeLogit } from '../../src/vision/vector';
import { applyPrior, computeCentroid, fitLogisticRegression } from './linear-models';
import { groupByKey, isOriginal, type Sample } from './samples';

/** The assumed share of crop photos among those that farmers send. Confidence is calibrated to it. */
export const CROP_PRIOR = 0.75;
const MINIMUM_GROUP_SIZE = 30;
const SIMILARITY_WEIGHT = 12;
/** Augmented crop images, such as a pest on a hand, have no prototype, so they weigh more. */
const AUGMENTED_CROP_WEIGHT = 4;
/** Scales the logits to about 1, so that Platt scaling's bias converges as fast as its slope. */
const CALIBRATION_INPUT_SCALE = 0.25;

export interface ScoredSample {
  sample: Sample;
  /** The log-odds of "crop". */
  logit: number;
}

function fitPrototypes(samples: readonly Sample[]) {
  return groupByKey(
    samples.filter((sample) => sample.isCrop && isOriginal(sample)),
    ({ source, category, crop }) => `${source}/${category}/${crop}`,
  ).map(([, group]) => ({
    source: group[0]!.source,
    centroid: computeCentroid(group.map(({ features }) => features.cropCheck)),
  }));
}

function fitUncalibratedHead(samples: readonly Sample[]): CropCheckHead {
  const prototypes = fitPrototypes(samples);
  // A farmer's photo has no prototype from its own source, so a training image gets none either.
  const computeOutOfSourceSimilarity = ({ sources, features }: Sample) =>
    Math.max(
      0,
      ...prototypes
        .filter(({ source }) => !sources.includes(source))
        .map(({ centroid }) => computeDotProduct(centroid, features.cropCheck)),
    );
  const groups = groupByKey(
    samples,
    (sample) => sample.recipeName ?? `${sample.source}/${sample.category}`,
  );
  const examples = groups.flatMap(([, group]) =>
    group.map((sample) => ({
      features: sample.features.cropCheck,
      offset: SIMILARITY_WEIGHT * computeOutOfSourceSimilarity(sample),
      isPositive: sample.isCrop,
      // Large groups count less per image, so that thousands of leaves do not outweigh a few roots.
      weight:
        (sample.isCrop && !isOriginal(sample) ? AUGMENTED_CROP_WEIGHT : 1) /
        Math.sqrt(Math.max(group.length, MINIMUM_GROUP_SIZE)),
    })),
  );
  return {
    ...fitLogisticRegression(applyPrior(examples, 0.5), { regularization: 0.5, learningRate: 2 }),
    prototypes: prototypes.map(({ centroid }) => centroid),
    similarityWeight: SIMILARITY_WEIGHT,
  };
}

/** Scores each photo with a head that saw no pixel of the photo's source. */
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
      const head = fitUncalibratedHead(remaining);
      return heldOut.map((sample) => ({
        sample,
        logit: computeCropLogit(head, sample.features),
      }));
    },
  );
}

/** Trains on the train split, with Platt scaling fitted on its leave-one-source-out scores. */
export function trainCropCheck(samples: readonly Sample[]): {
  head: CropCheckHead;
  outOfSourceScores: ScoredSample[];
} {
  const trainingSamples = samples.filter(
    (sample) => sample.split === 'train' && (isOriginal(sample) || sample.condition === ''),
  );
  const scores = scoreOutOfSource(samples, trainingSamples);
  const calibrationExamples = scores
    .filter(({ sample }) => sample.split === 'train')
    .map(({ sample, logit }) => ({
      features: Float32Array.of(CALIBRATION_INPUT_SCALE * logit),
      isPositive: sample.isCrop,
      weight: 1,
    }));
  const calibration = fitLogisticRegression(applyPrior(calibrationExamples, CROP_PRIOR), {
    regularization: 0.05,
    learningRate: 0.5,
  });
  const calibrateLogit = (logit: number) =>
    computeLogit(calibration, Float32Array.of(CALIBRATION_INPUT_SCALE * logit));
  const slope = CALIBRATION_INPUT_SCALE * calibration.weights[0]!;
  const { weights, bias, prototypes, similarityWeight } = fitUncalibratedHead(trainingSamples);
  return {
    head: {
      weights: weights.map((weight) => weight * slope),
      bias: calibrateLogit(bias),
      prototypes,
      similarityWeight: similarityWeight * slope,
    },
    outOfSourceScores: scores.map(({ sample, logit }) => ({
      sample,
      logit: calibrateLogit(logit),
    })),
  };
}
