import { expect, test } from 'vitest';
import { getPhotoRows } from '@/components/photos/photo-layout';

test.each([1, 2, 3, 4, 5])('a grid of %i shows each photo once, in order', (length) => {
  const photos = Array.from({ length }, (_, index) => ({ width: 1600, height: 900 + index }));
  const shownPhotos = getPhotoRows(photos).flatMap(({ startIndex, photoCount }) =>
    photos.slice(startIndex, startIndex + photoCount),
  );
  expect(shownPhotos).toEqual(photos);
});

test.each([
  [1600, 1200, 4 / 3],
  [1600, 10, 2],
  [10, 1600, 0.8],
  [null, null, 1],
])('a single %s by %s photo has the aspect ratio %d', (width, height, aspectRatio) => {
  expect(getPhotoRows([{ width, height }])).toMatchObject([{ aspectRatio }]);
});
