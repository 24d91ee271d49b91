import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { Illustration } from '@/components/ui/Illustration';
import { colors } from '@/components/ui/theme';
import type { DraftPhoto } from '@/store/photos';
import { getAspectRatio } from './photo-layout';
import { PhotoImage } from './PhotoImage';

/** The selected draft photo, uncropped, in the height that the review screen has left. */
export function DraftPreview({ photo, isPreparing }: { photo?: DraftPhoto; isPreparing: boolean }) {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  return (
    <View
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      className="min-h-32 grow items-center justify-center"
    >
      {photo && (
        <View
          className="absolute overflow-hidden rounded-card bg-neutral-surface"
          style={fitContainer(getAspectRatio(photo), frame)}
        >
          <PhotoImage uri={photo.uri} recyclingKey={photo.id} />
        </View>
      )}
      {!photo && isPreparing && (
        <ActivityIndicator aria-hidden size="large" color={colors.secondary} />
      )}
      {!photo && !isPreparing && <Illustration icon="camera-outline" />}
    </View>
  );
}
