import { getPhotoCropCheck } from '@plotside/contract';
import { getCropCheckResult } from '../../src/vision/crop-check';
import { computeSigmoid, computeSum } from '../../src/vision/vector';
import { CROP_PRIOR, type ScoredSample } from '../training/crop-check-head';
import type { DiagnosedSample } from '../training/diagnosis-head';
import { applyPrior } from '../training/linear-models';

const CALIBRATION_BOUNDS = [0, 0.1, 0.3, 0.5, 0.7, 0.9];

export interface Proportion {
  count: number;
  total: number;
}

function countMatches<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): Proportion {
  return { count: items.filter(isMatch).length, total: items.length };
}

export function measureCropCheck(scores: readonly ScoredSample[]) {
  const isPrompted = ({ logit }: ScoredSample) =>
    getPhotoCropCheck(getCropCheckResult(logit)) === 'notCrop';
  return {
    cropsPrompted: countMatches(
      scores.filter(({ sample }) => sample.isCrop),
      isPrompted,
    ),
    othersPrompted: countMatches(
      scores.filter(({ sample }) => !sample.isCrop),
      isPrompted,
    ),
  };
}

export function measureDiagnosis(results: readonly DiagnosedSample[]) {
  const hinted = results.filter(({ hint }) => hint !== null);
  return {
    top1: countMatches(
      results,
      ({ candidates, sample }) => candidates[0]?.condition === sample.condition,
    ),
    top3: countMatches(results, ({ candidates, sample }) =>
      candidates.some(({ condition }) => condition === sample.condition),
    ),
    hintsGiven: { count: hinted.length, total: results.length },
    hintsCorrect: countMatches(hinted, ({ hint, sample }) => hint === sample.condition),
  };
}

/** The stated probability of "not crop" against its frequency, weighted to `CROP_PRIOR`. */
export function measureCalibration(scores: readonly ScoredSample[]) {
  const examples = applyPrior(
    scores.map(({ sample, logit }) => ({
      isPositive: !sample.isCrop,
      weight: 1,
      probability: computeSigmoid(-logit),
    })),
    1 - CROP_PRIOR,
  );
  return CALIBRATION_BOUNDS.map((lowerBound) => {
    const bin = examples.filter(
      ({ probability }) =>
        CALIBRATION_BOUNDS.findLast((bound) => bound <= probability) === lowerBound,
    );
    const totalWeight = computeSum(bin.map(({ weight }) => weight));
    return {
      lowerBound,
      photoCount: bin.length,
      stated: computeSum(bin.map(({ weight, probability }) => weight * probability)) / totalWeight,
      observed:
        computeSum(bin.map(({ weight, isPositive }) => weight * Number(isPositive))) / totalWeight,
    };
  }).filter(({ photoCount }) => photoCount > 0);
}
