import { limits } from '@plotside/contract';
import { Mutex } from 'async-mutex';
import type { ImagePickerAsset } from 'expo-image-picker';
import { t } from 'i18next';
import { translateError } from '@/i18n/errors';
import { ObservableState } from '@/services/observable-state';
import type { PlatformServices } from '@/services/platform-services';
import type { AppStore } from '@/store/create-client';
import { addDraftPhoto, selectDraftPhotos } from '@/store/photos';
import { PHOTO_MIME_TYPE } from './photo-encoding';
import { resizePhoto } from './resize-photo';

export interface ImportTarget {
  store: AppStore;
  platform: PlatformServices;
  plotId: string;
  replacedPhotoId?: string;
}

interface ImportProgress {
  /** The picked files that are still to be resized. */
  pendingCount: number;
  /** Why files of the latest pick were left out, in the user's language. */
  errorMessages: readonly string[];
}

/** The largest phone cameras have 200 megapixels. */
const MAXIMUM_SOURCE_PIXELS = 200_000_000;

export const NO_IMPORT: ImportProgress = { pendingCount: 0, errorMessages: [] };

/** By plot id. An import starts in the feed, and goes on whichever screen is open. */
export const photoImports = new ObservableState<Record<string, ImportProgress>>({});

/** One photo is decoded at a time, which bounds memory and keeps the picked order. */
const decoder = new Mutex();

function updateProgress(
  plotId: string,
  getChanges: (progress: ImportProgress) => Partial<ImportProgress>,
) {
  const progress = photoImports.getState()[plotId] ?? NO_IMPORT;
  photoImports.updateState({ [plotId]: { ...progress, ...getChanges(progress) } });
}

export function clearImportErrors(plotId: string): void {
  updateProgress(plotId, () => ({ errorMessages: [] }));
}

/** Resolves to the reason why the file was left out, if it was. */
async function importPhoto(
  { store, platform, plotId, replacedPhotoId }: ImportTarget,
  asset: ImagePickerAsset,
): Promise<string | undefined> {
  const fileName = asset.fileName ?? 'photo.jpg';
  const photos = selectDraftPhotos(store.getState(), plotId);
  if (photos.filter(({ id }) => id !== replacedPhotoId).length >= limits.photosPerMessage) {
    return t('tooManyPhotos', { ns: 'errors' });
  }
  if (asset.width * asset.height > MAXIMUM_SOURCE_PIXELS) {
    return t('tooLarge', { ns: 'photos', fileName });
  }
  try {
    const { uri, width, height } = await resizePhoto(asset.uri);
    const photo = { uri, width, height, fileName, mimeType: PHOTO_MIME_TYPE };
    await store
      .dispatch(addDraftPhoto({ ...photo, plotId, replacedPhotoId }))
      .unwrap()
      .finally(() => platform.deleteTemporaryFile(uri));
  } catch (error) {
    return translateError(error, t('unreadable', { ns: 'photos', fileName }));
  }
}

/** Resizes picked files into the plot's draft. A file that fails does not affect the others. */
export async function importPhotos(
  target: ImportTarget,
  assets: ImagePickerAsset[],
): Promise<void> {
  const { plotId, platform } = target;
  updateProgress(plotId, ({ pendingCount }) => ({
    pendingCount: pendingCount + assets.length,
    errorMessages: [],
  }));
  await decoder.runExclusive(async () => {
    for (const asset of assets) {
      const message = await importPhoto(target, asset);
      updateProgress(plotId, ({ pendingCount, errorMessages }) => ({
        pendingCount: pendingCount - 1,
        errorMessages: message ? [...new Set([...errorMessages, message])] : errorMessages,
      }));
      // The picker's copy still has the original's location metadata.
      platform.deleteTemporaryFile(asset.uri);
    }
  });
}
