import type { CropCheck, CropCheckResult } from '../schemas/media';

export const NOT_CROP_CONFIDENCE = 0.7;

export function getPhotoCropCheck({ isCrop, confidence }: CropCheckResult): 'crop' | 'notCrop' {
  return !isCrop && confidence >= NOT_CROP_CONFIDENCE ? 'notCrop' : 'crop';
}

/** A message is `notCrop` if any photo is, else `unchecked` if any photo is, else `crop`. */
export function combineCropChecks(photoChecks: readonly CropCheck[]): CropCheck {
  if (photoChecks.includes('notCrop')) return 'notCrop';
  return photoChecks.includes('unchecked') ? 'unchecked' : 'crop';
}
