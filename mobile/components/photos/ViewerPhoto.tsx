import type { Media } from '@plotside/contract';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { useMediaUri } from '@/hooks/useMediaUri';
import { useAppSelector } from '@/hooks/useStore';
import { translateError } from '@/i18n/errors';
import { selectIsOffline } from '@/store/connection';
import { selectMediaUri } from '@/store/media';
import { getAspectRatio } from './photo-layout';
import { PhotoImage } from './PhotoImage';

interface ViewerPhotoProps {
  messageId: string;
  photo: Media;
}

/** One page of the viewer: the best variant that is on the device, fitted to the window. */
export function ViewerPhoto({ messageId, photo, label }: ViewerPhotoProps & { label: string }) {
  const windowSize = useWindowDimensions();
  const thumbnail = useMediaUri({ messageId, key: photo.key, variant: 'thumbnail' });
  const fullUri = useAppSelector((state) => selectMediaUri(state, photo.key, 'full'));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={fitContainer(getAspectRatio(photo), windowSize)}
    >
      <PhotoImage isZoomable uri={fullUri ?? thumbnail.uri} thumbhash={photo.placeholder} />
    </View>
  );
}

/** Downloads the full photo, and shows the state of that download until it ends. */
export function FullPhotoLoader({ messageId, photo }: ViewerPhotoProps) {
  const { t } = useTranslation(['photos', 'common']);
  const isOffline = useAppSelector(selectIsOffline);
  const { uri, error, retry } = useMediaUri({ messageId, key: photo.key, variant: 'full' });
  if (uri) return null;
  const errorMessage = error && (isOffline ? t('viewer.offline') : translateError(error));
  return (
    <View
      role="status"
      aria-live="polite"
      className="m-4 gap-3 self-center rounded-card bg-primary px-4 py-3"
    >
      <View className="flex-row items-center gap-3">
        {error ? (
          <Icon name={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'} color="white" />
        ) : (
          <ActivityIndicator color={colors.white} />
        )}
        <Text size="label" color="white" className="shrink">
          {errorMessage ?? t('viewer.loading')}
        </Text>
      </View>
      {error && !isOffline && (
        <Button isCompact variant="secondary" label={t('common:retry')} onPress={retry} />
      )}
    </View>
  );
}
