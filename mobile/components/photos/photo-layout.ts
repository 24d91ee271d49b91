import type { Media } from '@plotside/contract';

type PhotoSize = Pick<Media, 'width' | 'height'>;

export interface PhotoRow {
  startIndex: number;
  photoCount: number;
  /** The whole row's width over its height. */
  aspectRatio: number;
}

/** The number of photos in each row, by the number of photos in the message. */
const ROW_LENGTHS = [[], [1], [2], [1, 2], [2, 2], [2, 3]];
const TALLEST_ASPECT_RATIO = 4 / 5;
const WIDEST_ASPECT_RATIO = 2;
const ROW_ASPECT_RATIOS: Record<number, number> = { 1: 16 / 9, 2: 2.5, 3: 3 };

export function getAspectRatio({ width, height }: PhotoSize): number {
  return width && height ? width / height : 1;
}

/** Lays a message's photos out from their stored sizes, so that loading them moves nothing. */
export function getPhotoRows(photos: readonly PhotoSize[]): PhotoRow[] {
  if (photos.length === 1) {
    return photos.map((photo) => ({
      startIndex: 0,
      photoCount: 1,
      aspectRatio: Math.min(
        WIDEST_ASPECT_RATIO,
        Math.max(TALLEST_ASPECT_RATIO, getAspectRatio(photo)),
      ),
    }));
  }
  return (ROW_LENGTHS[photos.length] ?? []).map((photoCount, rowIndex) => ({
    startIndex: rowIndex === 0 ? 0 : photos.length - photoCount,
    photoCount,
    aspectRatio: ROW_ASPECT_RATIOS[photoCount] ?? photoCount,
  }));
}
