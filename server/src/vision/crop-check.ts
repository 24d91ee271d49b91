import type { CropCheckResult } from '@plotside/contract';
import { computeSigmoid } from './vector';

/** Converts the calibrated log-odds of "crop" to a verdict and that verdict's probability. */
export function getCropCheckResult(logit: number): CropCheckResult {
  return { isCrop: logit >= 0, confidence: computeSigmoid(Math.abs(logit)) };
}
