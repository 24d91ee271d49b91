import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { useAppSelector } from '@/hooks/useStore';
import { selectDraftPhotos } from '@/store/photos';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { usePhotoPicker } from './usePhotoPicker';

/** The composer's camera button. While draft photos wait, it counts them and leads to their review. */
export function AddPhotoButton({ plotId }: { plotId: string }) {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const picker = usePhotoPicker(plotId);
  const count = useAppSelector((state) => selectDraftPhotos(state, plotId).length);
  const label = count > 0 ? t('reviewDraft', { count }) : t('add');
  const openReview = () => navigation.navigate('PhotoReview', { plotId });
  return (
    <View>
      <IconButton
        variant="plain"
        icon="camera-outline"
        label={label}
        onPress={count > 0 ? openReview : picker.openSheet}
      />
      {count > 0 && (
        <View aria-hidden className="pointer-events-none absolute -top-1 right-0">
          <CountBadge count={count} label={label} />
        </View>
      )}
      <PhotoSourceSheet picker={picker} />
    </View>
  );
}
