import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

interface PhotoImageProps {
  /** A local file; `undefined` until it is downloaded. */
  uri: string | undefined;
  thumbhash?: string | null;
  /** When it changes, the previous picture is cleared at once. */
  recyclingKey?: string;
  /** Decodes every pixel. By default a phone decodes only as many as the view has. */
  isZoomable?: boolean;
}

/** Fills its parent, which carries the accessibility label. */
export function PhotoImage({ uri, thumbhash, recyclingKey, isZoomable }: PhotoImageProps) {
  const source = useMemo(() => (uri ? { uri } : null), [uri]);
  const placeholder = useMemo(() => (thumbhash ? { thumbhash } : null), [thumbhash]);
  return (
    <Image
      source={source}
      placeholder={placeholder}
      recyclingKey={recyclingKey}
      contentFit="cover"
      allowDownscaling={!isZoomable}
      placeholderContentFit="cover"
      // A copy in expo-image's disk cache would outlive a sign-out or a redaction.
      cachePolicy="memory"
      accessibilityLabel=""
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
