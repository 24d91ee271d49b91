import type { CropCheckResult } from '@plotside/contract';
import type { Features } from './features';
import type { CropCheckHead } from './heads';
import { computeDotProduct, computeLogit, computeSigmoid } from './vector';

/**
 * The log-odds of "crop". The linear term is arbitrary for a subject that training never saw,
 * so the cosine with the nearest crop prototype counts too.
 */
export function computeCropLogit(head: CropCheckHead, { cropCheck }: Features): number {
  const similarities = head.prototypes.map((prototype) => computeDotProduct(prototype, cropCheck));
  return computeLogit(head, cropCheck) + head.similarityWeight * Math.max(0, ...similarities);
}

/** Converts the calibrated log-odds of "crop" to a verdict and that verdict's probability. */
export function getCropCheckResult(logit: number): CropCheckResult {
  return { isCrop: logit >= 0, confidence: computeSigmoid(Math.abs(logit)) };
}
