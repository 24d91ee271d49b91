import { useNavigation } from '@react-navigation/native';
import { getPendingResultAsync } from 'expo-image-picker';
import { useEffect } from 'react';
import { useToast } from '@/components/ui/Toast';
import { usePlatform } from '@/hooks/usePlatform';
import { useAppStore } from '@/hooks/useStore';
import { translateError } from '@/i18n/errors';
import { selectPlot } from '@/store/plots';
import {
  savePreferences,
  selectPickerPlotId,
  selectPickerReplacedPhotoId,
} from '@/store/preferences';
import { importPhotos } from './photo-import';

/** Returns to the plot, with the photo that was taken, after Android killed the app behind the picker. */
export function usePendingPhotos(): void {
  const store = useAppStore();
  const platform = usePlatform();
  const navigation = useNavigation();
  const showToast = useToast();

  useEffect(() => {
    async function restorePick(): Promise<void> {
      const state = store.getState();
      const plotId = selectPickerPlotId(state);
      if (!plotId) return;
      await store.dispatch(savePreferences({ pickerPlotId: null }));
      if (!selectPlot(state, plotId)) return;
      navigation.navigate('Feed', { plotId });

      const result = await getPendingResultAsync();
      if (!result || !('assets' in result) || !result.assets) return;
      const replacedPhotoId = selectPickerReplacedPhotoId(state) ?? undefined;
      void importPhotos({ store, platform, plotId, replacedPhotoId }, result.assets);
      navigation.navigate('PhotoReview', { plotId });
    }
    restorePick().catch((error: unknown) => showToast(translateError(error)));
  }, [navigation, platform, showToast, store]);
}
