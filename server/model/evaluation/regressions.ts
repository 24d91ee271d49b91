import type { ScoredSample } from '../training/crop-check-head';
import type { DiagnosedSample } from '../training/diagnosis-head';
import { measureCropCheck, measureDiagnosis } from './metrics';

/** Wider than the targets, by the sampling error of 200 photos: they detect a broken pipeline. */
const ACCEPTED_RANGES = [
  ['cropsPrompted', 0, 0.02],
  ['othersPrompted', 0.92, 1],
  ['top1', 0.65, 1],
  ['top3', 0.9, 1],
  ['hintsCorrect', 0.88, 1],
] as const;

/** One message for each overall figure that is outside its accepted range. */
export function findRegressions(
  scores: readonly ScoredSample[],
  diagnoses: readonly DiagnosedSample[],
): string[] {
  const figures = { ...measureCropCheck(scores), ...measureDiagnosis(diagnoses) };
  return ACCEPTED_RANGES.flatMap(([name, minimum, maximum]) => {
    const { count, total } = figures[name];
    const isAccepted = count >= minimum * total && count <= maximum * total;
    return isAccepted ? [] : [`${name} is ${count}/${total}, expected ${minimum} to ${maximum}`];
  });
}
