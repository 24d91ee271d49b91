import { poolPatches } from '../../src/vision/attention-pooling';
import {
  diagnosePhotos,
  HEALTHY,
  isCropCovered,
  OTHER_CROP_LOGIT_OFFSET,
} from '../../src/vision/diagnosis';
import type { DiagnosisHead } from '../../src/vision/heads';
import type { Diagnosis } from '../../src/vision/photo-classifier';
import { computeDotProduct, computeSoftmax } from '../../src/vision/vector';
import { createRandom } from '../random';
import { fitAttentionHead } from './attention-head';
import {
  applyPrior,
  computeCentroid,
  fitLinearUnits,
  fitLogisticRegression,
} from './linear-models';
import { groupByKey, isOriginal, type Sample } from './samples';

const FOLD_COUNT = 5;
/** The share of a class's update that is common to its condition in all crops. */
const CONDITION_SHARING = 0.7;
const HEALTHY_PRIOR = 1 / 3;
/** The share of a class's own training images that count as out of distribution. */
const OUTLIER_SHARE = 0.03;
const BACKGROUND_CATEGORIES = ['canopy', 'field', 'root', 'seedling', 'weed'];
/** Above the 90% that a hint must reach, as a margin for sampling error. */
const HINT_PRECISION = 0.93;
const HINT_THRESHOLDS = [0.7, 0.75, 0.8, 0.85, 0.9, 0.95];
const MINIMUM_HINT_COUNT = 100;

export interface DiagnosedSample extends Diagnosis {
  sample: Sample;
}

export function hasCondition(sample: Sample): boolean {
  return sample.crop !== '' && sample.condition !== '';
}

function fitDistribution(samples: readonly Sample[]) {
  const vectors = samples.map((sample) => sample.features.similarity);
  const centroid = computeCentroid(vectors);
  const similarities = Float32Array.from(vectors, (vector) =>
    computeDotProduct(centroid, vector),
  ).sort();
  return { centroid, minimumSimilarity: similarities[Math.floor(vectors.length * OUTLIER_SHARE)]! };
}

/** Leaves out crops with no healthy photo, or the unit would take their species for a symptom. */
function fitHealthUnit(samples: readonly Sample[]) {
  const crops = new Set(
    samples.filter(({ condition }) => condition === HEALTHY).map(({ crop }) => crop),
  );
  const examples = samples
    .filter(({ crop }) => crops.has(crop))
    .map(({ features, condition }) => ({
      features: features.diagnosis,
      isPositive: condition === HEALTHY,
      weight: 1,
    }));
  return fitLogisticRegression(applyPrior(examples, HEALTHY_PRIOR), {
    regularization: 0.5,
    learningRate: 2,
  });
}

export function fitDiagnosisHead(samples: readonly Sample[], hintThreshold: number): DiagnosisHead {
  const labelled = samples.filter(hasCondition);
  const groups = groupByKey(labelled, ({ crop, condition }) => `${crop}/${condition}`).map(
    ([, group]) => group,
  );
  const labels = groups.map(([first]) => ({ crop: first!.crop, condition: first!.condition }));
  const background = samples.filter(
    (sample) =>
      isOriginal(sample) &&
      !hasCondition(sample) &&
      (!sample.isCrop || BACKGROUND_CATEGORIES.includes(sample.category)),
  );
  const examples = [...groups, background].flatMap((group, classIndex) =>
    group.map(({ features, crop }) => ({ features: features.diagnosis, crop, classIndex })),
  );

  const units = fitLinearUnits(examples, {
    unitCount: labels.length + 1,
    learningRate: 2,
    regularization: 0.15,
    computeGradients({ crop, classIndex }, logits) {
      const errors = computeSoftmax(
        logits.map(
          (logit, index) => logit + (labels[index]?.crop === crop ? 0 : OTHER_CROP_LOGIT_OFFSET),
        ),
      );
      errors[classIndex]! -= 1;
      const conditionErrors = new Map<string | undefined, number>();
      errors.forEach((error, index) => {
        const condition = labels[index]?.condition;
        conditionErrors.set(condition, (conditionErrors.get(condition) ?? 0) + error);
      });
      return errors.map(
        (error, index) =>
          (1 - CONDITION_SHARING) * error +
          CONDITION_SHARING * conditionErrors.get(labels[index]?.condition)!,
      );
    },
  });
  const { pooling, classWeights } = fitAttentionHead(groups);
  return {
    classes: labels.map((label, index) => ({
      ...label,
      ...units[index]!,
      attentionWeights: classWeights[index]!,
      ...fitDistribution(groups[index]!),
    })),
    pooling,
    background: units.at(-1)!,
    health: fitHealthUnit(labelled),
    hintThreshold,
  };
}

/** Diagnoses, one at a time, the labelled photos of the crops that `head` covers. */
export function diagnoseSamples(
  head: DiagnosisHead,
  samples: readonly Sample[],
): DiagnosedSample[] {
  return samples
    .filter(
      (sample) => isOriginal(sample) && hasCondition(sample) && isCropCovered(head, sample.crop),
    )
    .map((sample) => {
      const { pooledPatches } = poolPatches(head.pooling, sample.patches);
      const features = { ...sample.features, pooledPatches };
      return { sample, ...diagnosePhotos(head, [features], sample.crop) };
    });
}

/** The lowest threshold at which the hints reach `HINT_PRECISION`, overall and in each large source. */
function selectHintThreshold(results: readonly DiagnosedSample[]): number {
  const isPrecise = (hints: readonly DiagnosedSample[]) =>
    hints.filter(({ hint, sample }) => hint === sample.condition).length >=
    HINT_PRECISION * hints.length;
  const selected = HINT_THRESHOLDS.find((threshold) => {
    const hints = results.filter(
      ({ hint, candidates }) => hint !== null && candidates[0]!.confidence >= threshold,
    );
    const sources = groupByKey(hints, ({ sample }) => sample.source);
    return (
      isPrecise(hints) &&
      sources.every(([, group]) => group.length < MINIMUM_HINT_COUNT || isPrecise(group))
    );
  });
  return selected ?? 1;
}

/** Trains on the train split. A photo and its augmentations share a cross-validation fold. */
export function trainDiagnosis(samples: readonly Sample[]): {
  head: DiagnosisHead;
  outOfFoldResults: DiagnosedSample[];
} {
  const trainingSamples = samples.filter(({ split }) => split === 'train');
  const folds = groupByKey(trainingSamples, ({ file }) =>
    String(createRandom(file).nextInteger(1, FOLD_COUNT)),
  );
  const results = folds.flatMap(([, heldOut]) => {
    const remaining = folds.flatMap(([, fold]) => (fold === heldOut ? [] : fold));
    return diagnoseSamples(fitDiagnosisHead(remaining, 0), heldOut);
  });
  const hintThreshold = selectHintThreshold(results);
  return {
    head: fitDiagnosisHead(trainingSamples, hintThreshold),
    outOfFoldResults: results.map((result) =>
      result.candidates[0]!.confidence >= hintThreshold ? result : { ...result, hint: null },
    ),
  };
}
