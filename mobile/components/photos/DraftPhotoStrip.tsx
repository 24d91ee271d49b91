import { limits } from '@plotside/contract';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useAppSelector } from '@/hooks/useStore';
import type { DraftPhoto } from '@/store/photos';
import { selectIsAdvisor } from '@/store/session';
import { PhotoImage } from './PhotoImage';
import { PhotoMark } from './PhotoMark';
import { UploadProgress } from './UploadProgress';

const SLOT_CLASS = 'aspect-square w-1/5 max-w-20 rounded-card border-2 p-0.5';
const TILE_CLASS = 'flex-1 items-center justify-center overflow-hidden rounded-xl';

interface DraftPhotoStripProps {
  photos: DraftPhoto[];
  /** The picked files that are still being resized. */
  pendingCount: number;
  selectedId: string | undefined;
  onSelect: (photoId: string) => void;
  /** Omitted while no photo may be added. */
  onAdd?: () => void;
}

function getTileStatus({ status, cropCheck }: DraftPhoto, isAdvisor: boolean) {
  if (status !== 'checked') return status;
  return isAdvisor || !cropCheck || cropCheck === 'unchecked' ? 'ready' : cropCheck;
}

function StatusOverlay({
  photoId,
  status,
}: {
  photoId: string;
  status: ReturnType<typeof getTileStatus>;
}) {
  if (status === 'uploading') return <UploadProgress mediaKeys={[photoId]} size={32} />;
  if (status !== 'checking') return <PhotoMark status={status} className="-bottom-1 -right-1" />;
  return (
    <View className="absolute inset-0 items-center justify-center">
      <View className="size-8 items-center justify-center rounded-full bg-primary/70">
        <ActivityIndicator color={colors.white} />
      </View>
    </View>
  );
}

/** The draft's photos, each with its upload and check state, and a tile that adds another. */
export function DraftPhotoStrip({
  photos,
  pendingCount,
  selectedId,
  onSelect,
  onAdd,
}: DraftPhotoStripProps) {
  const { t } = useTranslation('photos');
  const isAdvisor = useAppSelector(selectIsAdvisor);
  const freeCount = limits.photosPerMessage - photos.length;
  return (
    <View className="-mx-1 -my-2 flex-row items-start">
      {photos.map((photo, index) => {
        const status = getTileStatus(photo, isAdvisor);
        const isSelected = photo.id === selectedId;
        return (
          <Touchable
            key={photo.id}
            aria-label={t('draftPhoto', { number: index + 1, status: t(`status.${status}`) })}
            aria-selected={isSelected}
            onPress={() => onSelect(photo.id)}
            className={`${SLOT_CLASS} ${isSelected ? 'border-brand-start' : 'border-transparent'}`}
          >
            <View className={`${TILE_CLASS} bg-neutral-surface`}>
              <PhotoImage uri={photo.uri} />
            </View>
            <StatusOverlay photoId={photo.id} status={status} />
          </Touchable>
        );
      })}
      {Array.from({ length: Math.min(pendingCount, freeCount) }, (_, index) => (
        <View key={index} className={`${SLOT_CLASS} border-transparent`}>
          <View className={`${TILE_CLASS} bg-neutral-surface`}>
            <ActivityIndicator aria-label={t('status.preparing')} color={colors.secondary} />
          </View>
        </View>
      ))}
      {onAdd && pendingCount < freeCount && (
        <Touchable
          aria-label={t('add')}
          onPress={onAdd}
          className={`${SLOT_CLASS} border-transparent`}
        >
          <View className={`${TILE_CLASS} border border-dashed border-outline`}>
            <Icon name="plus" size={24} color="secondary" />
          </View>
        </Touchable>
      )}
    </View>
  );
}
