import type { Media } from '@plotside/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useMediaUri } from '@/hooks/useMediaUri';
import type { FeedMessage } from '@/store/feed';
import { CropFlag } from './CropFlag';
import { getPhotoRows } from './photo-layout';
import { PhotoImage } from './PhotoImage';
import { PhotoMark } from './PhotoMark';
import { UploadProgress } from './UploadProgress';

interface PhotoGridProps {
  message: FeedMessage;
  onLongPress?: () => void;
}

function PhotoTile({
  message,
  photo,
  index,
  onLongPress,
}: PhotoGridProps & { photo: Media; index: number }) {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const { id: messageId, plotId, media } = message;
  const { uri, error, retry } = useMediaUri({ messageId, key: photo.key, variant: 'thumbnail' });
  const isFlagged = message.senderKind === 'farmer' && photo.cropCheck === 'notCrop';

  function openViewer(): void {
    if (error) retry();
    Keyboard.dismiss();
    navigation.navigate('PhotoViewer', { plotId, messageId, index });
  }

  return (
    <Touchable
      aria-label={t('position', { number: index + 1, total: media.length })}
      onPress={openViewer}
      onLongPress={onLongPress}
      className="flex-1 overflow-hidden rounded-xl bg-neutral-surface"
    >
      <PhotoImage
        uri={uri}
        thumbhash={photo.placeholder}
        recyclingKey={`${message.key}:${index}`}
      />
      {error && (
        <View className="m-auto size-10 items-center justify-center rounded-full bg-primary/70">
          <Icon name={error.code === 'offline' ? 'cloud-off-outline' : 'refresh'} color="white" />
        </View>
      )}
      {isFlagged && media.length > 1 && (
        <PhotoMark status="notCrop" className="bottom-1.5 right-1.5" />
      )}
    </Touchable>
  );
}

/** A message's photos, as wide as the parent. */
export function PhotoGrid({ message, onLongPress }: PhotoGridProps) {
  const { media, mediaKeys, localStatus, senderKind, cropCheck } = message;
  return (
    <View className="gap-[3px]">
      <View className="gap-[3px]">
        {getPhotoRows(media).map(({ startIndex, photoCount, aspectRatio }) => (
          <View key={startIndex} className="w-full flex-row gap-[3px]" style={{ aspectRatio }}>
            {media.slice(startIndex, startIndex + photoCount).map((photo, offset) => (
              // A photo's key changes with the acknowledgement, which must not remount its tile.
              <PhotoTile
                key={offset}
                message={message}
                photo={photo}
                index={startIndex + offset}
                onLongPress={onLongPress}
              />
            ))}
          </View>
        ))}
        {(localStatus === 'queued' || localStatus === 'sending') && (
          <UploadProgress mediaKeys={mediaKeys} size={48} />
        )}
      </View>
      {senderKind === 'farmer' && cropCheck === 'notCrop' && <CropFlag message={message} />}
    </View>
  );
}
