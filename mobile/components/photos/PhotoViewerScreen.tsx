import type { Media } from '@plotside/contract';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';
import type { ScreenProps } from '@/app/routes';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/hooks/useGoBack';
import { useMessage } from '@/hooks/useMessage';
import { FullPhotoLoader, ViewerPhoto } from './ViewerPhoto';

/** Shows a 1600 px photo at about one pixel per point. A double tap zooms to it. */
const MAXIMUM_SCALE = 4;
const PAGE_GAP_PX = 16;
const DISMISS_DISTANCE_PX = 120;

/** Returns the gallery's worklet that closes the viewer after a pull up or down. */
function usePullToDismiss(onDismiss: () => void) {
  const isDismissed = useSharedValue(false);
  return useCallback(
    ({ translateY, released }: VerticalPullOptions) => {
      'worklet';
      // It runs for each frame of the animation that follows the release.
      if (!released || Math.abs(translateY) < DISMISS_DISTANCE_PX || isDismissed.get()) return;
      isDismissed.set(true);
      scheduleOnRN(onDismiss);
    },
    [isDismissed, onDismiss],
  );
}

/** A message's photos at full size, with swipe, pinch and double-tap zoom. A tap hides the controls. */
export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation(['photos', 'common']);
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(route.params.index);
  const [hasControls, setHasControls] = useState(true);
  const toggleControls = useCallback(() => setHasControls((isVisible) => !isVisible), []);
  const handlePull = usePullToDismiss(goBack);

  const message = useMessage(route.params.plotId, route.params.messageId);
  const messageId = message?.id ?? route.params.messageId;
  const photos = message?.media ?? [];
  const photo = photos[index];
  const renderPhoto = useCallback(
    (item: Media, itemIndex: number) => (
      <ViewerPhoto
        messageId={messageId}
        photo={item}
        label={t('position', { number: itemIndex + 1, total: photos.length })}
      />
    ),
    [messageId, photos.length, t],
  );

  const renderStepButton = (direction: 'previous' | 'next', targetIndex: number) => (
    <IconButton
      variant="plain"
      color="white"
      icon={direction === 'next' ? 'chevron-right' : 'chevron-left'}
      label={t(`viewer.${direction}`)}
      isDisabled={!photos[targetIndex]}
      onPress={() => gallery.current?.setIndex(targetIndex)}
    />
  );

  return (
    <View className="flex-1 bg-black">
      <StatusBar style="light" />
      {photo ? (
        <Gallery
          ref={gallery}
          data={photos}
          renderItem={renderPhoto}
          initialIndex={route.params.index}
          windowSize={3}
          gap={PAGE_GAP_PX}
          maxScale={MAXIMUM_SCALE}
          tapOnEdgeToItem={false}
          onIndexChange={setIndex}
          onTap={toggleControls}
          onVerticalPull={handlePull}
        />
      ) : (
        <Text color="white" className="m-auto p-6 text-center">
          {t('viewer.unavailable')}
        </Text>
      )}
      {(hasControls || !photo) && (
        <View className="absolute inset-x-0 top-0 bg-black/60" style={{ paddingTop: insets.top }}>
          <View className="flex-row items-center gap-1 p-2">
            <IconButton
              variant="plain"
              color="white"
              icon="close"
              label={t('common:close')}
              onPress={goBack}
            />
            <Text
              role="heading"
              aria-live="polite"
              weight="semibold"
              color="white"
              className="flex-1"
            >
              {photo ? t('position', { number: index + 1, total: photos.length }) : t('title')}
            </Text>
            {photos.length > 1 && renderStepButton('previous', index - 1)}
            {photos.length > 1 && renderStepButton('next', index + 1)}
          </View>
        </View>
      )}
      <View className="absolute inset-x-0" style={{ bottom: insets.bottom }}>
        {photo && <FullPhotoLoader messageId={messageId} photo={photo} />}
        {hasControls && !!message?.text && (
          <View className="bg-black/60 px-4 py-3">
            <Text color="white" numberOfLines={4}>
              {message.text}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
