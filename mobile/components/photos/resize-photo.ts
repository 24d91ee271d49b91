import { limits } from '@plotside/contract';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { PHOTO_QUALITY } from './photo-encoding';

const LONG_EDGE_PX = limits.photoLongEdgePx;

/** Writes an upright copy within the long edge limit. It is encoded from pixels, so has no metadata. */
export async function resizePhoto(uri: string): Promise<ImageResult> {
  // A phone subsamples while it decodes here. The manipulator would decode every pixel, which
  // takes 200 MB for a 50-megapixel photo.
  const source = await Image.loadAsync(
    { uri },
    { maxWidth: LONG_EDGE_PX, maxHeight: LONG_EDGE_PX },
  );
  const context = ImageManipulator.manipulate(source);
  try {
    if (Math.max(source.width, source.height) > LONG_EDGE_PX) {
      context.resize(
        source.width > source.height ? { width: LONG_EDGE_PX } : { height: LONG_EDGE_PX },
      );
    }
    const image = await context.renderAsync();
    return await image
      .saveAsync({ format: SaveFormat.WEBP, compress: PHOTO_QUALITY })
      .finally(() => image.release());
  } finally {
    context.release();
    source.release();
    // `loadAsync` always copies the photo to this cache, on iOS with its location metadata.
    await Image.clearDiskCache();
  }
}
