/** WebP quality. At 0.8 lesions look as in a JPEG of quality 80; at 0.75 they lose texture. */
export const PHOTO_QUALITY = 0.8;
export const PHOTO_MIME_TYPE = 'image/webp';
