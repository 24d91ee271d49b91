import { View } from 'react-native';
import { useMediaUri } from '@/hooks/useMediaUri';
import type { FeedMessage } from '@/store/feed';
import { PhotoImage } from './PhotoImage';

interface PhotoThumbnailProps {
  message: Pick<FeedMessage, 'id' | 'kind' | 'media'>;
  size?: number;
}

/** A message's first photo as a small decorative square; nothing for other messages. */
export function PhotoThumbnail({ message, size = 48 }: PhotoThumbnailProps) {
  const photo = message.kind === 'photo' ? message.media[0] : undefined;
  const { uri } = useMediaUri(
    { messageId: message.id, key: photo?.key ?? '', variant: 'thumbnail' },
    !!photo,
  );
  if (!photo) return null;
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-lg bg-neutral-surface"
      style={{ width: size, height: size }}
    >
      <PhotoImage uri={uri} thumbhash={photo.placeholder} recyclingKey={photo.key} />
    </View>
  );
}
