import type { AiCandidate } from '@plotside/contract';
import type { Features } from './features';
import type { DiagnosisHead } from './heads';
import type { Diagnosis } from './photo-classifier';
import {
  computeDotProduct,
  computeLogit,
  computeSigmoid,
  computeSoftmax,
  computeSum,
} from './vector';

export const HEALTHY = 'healthy';

/**
 * The classes of other crops stay in the softmax with this prior. A photo that resembles none of
 * the plot's conditions loses its probability to them, so the restriction creates no certainty.
 */
export const OTHER_CROP_LOGIT_OFFSET = -2;

/** Out of distribution, a linear head is overconfident. */
const OUT_OF_DISTRIBUTION_DISCOUNT = 0.5;
const CANDIDATE_COUNT = 3;
const LINEAR_LOGIT_WEIGHT = 0.35;
const ATTENTION_LOGIT_WEIGHT = 0.75;
/**
 * The attention head is overconfident on the lesions of an unknown condition, so a hint also needs
 * this confidence from the linear head alone.
 */
const MINIMUM_LINEAR_CONFIDENCE = 0.85;

export interface DiagnosisFeatures extends Features {
  /** From `poolPatches`. */
  pooledPatches: Float32Array;
}

/** With one known condition there is nothing to choose between. */
export function isCropCovered(head: DiagnosisHead, cropId: string): boolean {
  return head.classes.filter(({ crop }) => crop === cropId).length > 1;
}

function rankCandidates<Candidate extends AiCandidate>(candidates: Candidate[]): Candidate[] {
  return candidates.toSorted((first, second) => second.confidence - first.confidence);
}

/** Scores every condition of `cropId`, in an order that does not depend on the photo. */
function scorePhoto(head: DiagnosisHead, features: DiagnosisFeatures, cropId: string) {
  const logits = [...head.classes, { ...head.background, crop: null }].map(
    (unit) =>
      computeLogit(unit, features.diagnosis) + (unit.crop === cropId ? 0 : OTHER_CROP_LOGIT_OFFSET),
  );
  const selectCropItems = <Item>(items: readonly Item[]) =>
    items.filter((_, index) => head.classes[index]?.crop === cropId);
  const linearProbabilities = selectCropItems(computeSoftmax(logits));
  // The attention head only redistributes the probability that the linear head gives the crop.
  const cropProbability = computeSum(linearProbabilities);
  const cropUnits = selectCropItems(head.classes);
  const conditionProbabilities = computeSoftmax(
    selectCropItems(logits).map(
      (logit, index) =>
        LINEAR_LOGIT_WEIGHT * logit +
        ATTENTION_LOGIT_WEIGHT *
          computeDotProduct(cropUnits[index]!.attentionWeights, features.pooledPatches),
    ),
  );
  const cropClasses = cropUnits.map((unit, index) => ({
    ...unit,
    confidence: cropProbability * conditionProbabilities[index]!,
    linearConfidence: linearProbabilities[index]!,
  }));
  const { centroid, minimumSimilarity } = rankCandidates(cropClasses)[0]!;
  const isInDistribution = computeDotProduct(centroid, features.similarity) >= minimumSimilarity;
  if (cropClasses.some(({ condition }) => condition === HEALTHY)) {
    return { candidates: cropClasses, isInDistribution };
  }

  // A crop that was trained on diseased plants alone takes "healthy" from the other crops.
  const healthyProbability = computeSigmoid(computeLogit(head.health, features.diagnosis));
  const candidates = cropClasses.map(({ condition, confidence, linearConfidence }) => ({
    condition,
    confidence: confidence * (1 - healthyProbability),
    linearConfidence: linearConfidence * (1 - healthyProbability),
  }));
  const confidence = cropProbability * healthyProbability;
  candidates.push({ condition: HEALTHY, confidence, linearConfidence: confidence });
  return { candidates, isInDistribution };
}

/**
 * Averages the probabilities of one report's photos, so that repeating a photo adds no certainty.
 * Out-of-distribution photos count only when there is no other, and never give a hint.
 */
export function diagnosePhotos(
  head: DiagnosisHead,
  photos: readonly DiagnosisFeatures[],
  cropId: string,
): Diagnosis {
  if (photos.length === 0 || !isCropCovered(head, cropId)) return { hint: null, candidates: [] };

  const allScores = photos.map((features) => scorePhoto(head, features, cropId));
  const isInDistribution = allScores.some((score) => score.isInDistribution);
  const scores = allScores.filter((score) => score.isInDistribution === isInDistribution);
  const photoWeight = (isInDistribution ? 1 : OUT_OF_DISTRIBUTION_DISCOUNT) / scores.length;
  const computeMean = (index: number, key: 'confidence' | 'linearConfidence') =>
    photoWeight * computeSum(scores.map((score) => score.candidates[index]![key]));
  const ranking = rankCandidates(
    scores[0]!.candidates.map(({ condition }, index) => ({
      condition,
      confidence: computeMean(index, 'confidence'),
      linearConfidence: computeMean(index, 'linearConfidence'),
    })),
  );
  const candidates = ranking
    .slice(0, CANDIDATE_COUNT)
    .map(({ condition, confidence }) => ({ condition, confidence }));

  const best = ranking[0]!;
  const isTrainedClass = head.classes.some(
    ({ crop, condition }) => crop === cropId && condition === best.condition,
  );
  const isConfident =
    isInDistribution &&
    isTrainedClass &&
    best.confidence >= head.hintThreshold &&
    best.linearConfidence >= MINIMUM_LINEAR_CONFIDENCE;
  return { hint: isConfident ? best.condition : null, candidates };
}
