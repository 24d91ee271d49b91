import { limits } from '@plotside/contract';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useToast } from '@/components/ui/Toast';
import { usePlatform } from '@/hooks/usePlatform';
import { useAppStore } from '@/hooks/useStore';
import { translateError } from '@/i18n/errors';
import { selectDraftPhotos } from '@/store/photos';
import { savePreferences } from '@/store/preferences';
import { launchPicker, type PhotoSource } from './launch-picker';
import { importPhotos } from './photo-import';

/** iOS would present the picker on the closing sheet, and dismiss both. */
const MODAL_DISMISSAL_MS = 150;

interface SheetState {
  isCameraDenied?: boolean;
  replacedPhotoId?: string;
}

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;

/** Picks photos into a plot's draft and opens its review. Render `PhotoSourceSheet` with the result. */
export function usePhotoPicker(plotId: string) {
  const { t } = useTranslation('photos');
  const store = useAppStore();
  const platform = usePlatform();
  const navigation = useNavigation();
  const showToast = useToast();
  const isPicking = useRef(false);
  const [sheet, setSheet] = useState<SheetState | null>(null);

  async function pickAssets(source: PhotoSource, replacedPhotoId?: string) {
    const freeCount = limits.photosPerMessage - selectDraftPhotos(store.getState(), plotId).length;
    // Android may kill the app behind the picker; usePendingPhotos then reads these.
    await store.dispatch(
      savePreferences({ pickerPlotId: plotId, pickerReplacedPhotoId: replacedPhotoId ?? null }),
    );
    try {
      return await launchPicker(source, replacedPhotoId ? 1 : Math.max(1, freeCount));
    } finally {
      void store.dispatch(savePreferences({ pickerPlotId: null }));
    }
  }

  async function pickPhotos(source: PhotoSource, replacedPhotoId?: string): Promise<void> {
    if (isPicking.current) return;
    isPicking.current = true;
    setSheet(null);
    try {
      if (Platform.OS === 'ios')
        await new Promise((resolve) => setTimeout(resolve, MODAL_DISMISSAL_MS));
      const assets = await pickAssets(source, replacedPhotoId);
      if (assets === 'cameraDenied') return setSheet({ isCameraDenied: true, replacedPhotoId });
      if (assets.length === 0) return;
      void importPhotos({ store, platform, plotId, replacedPhotoId }, assets);
      navigation.navigate('PhotoReview', { plotId });
    } catch (error) {
      showToast(translateError(error, t(`source.${source}Failed`)));
    } finally {
      isPicking.current = false;
    }
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setSheet({});
  }

  return { sheet, openSheet, closeSheet: () => setSheet(null), pickPhotos };
}
