import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/useStore';
import { selectUploadProgress } from '@/store/media';

/** A circle of radius 20, drawn clockwise from its top. */
const RING_PATH = 'M24 4a20 20 0 0 1 0 40a20 20 0 0 1 0-40';
const RING_LENGTH = 2 * Math.PI * 20;

/** A ring, centered over its parent, that fills as the files with `mediaKeys` upload. */
export function UploadProgress({
  mediaKeys,
  size,
}: {
  mediaKeys: readonly string[];
  size: number;
}) {
  const { t } = useTranslation('photos');
  const percent = useAppSelector((state) =>
    Math.round(100 * selectUploadProgress(state, mediaKeys)),
  );
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <View
        accessible
        role="progressbar"
        aria-label={t('status.uploading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="rounded-full bg-primary/70"
      >
        <Svg width={size} height={size} viewBox="0 0 48 48">
          <Path
            d={RING_PATH}
            fill="none"
            stroke={colors.white}
            strokeWidth={3}
            strokeDasharray={[RING_LENGTH, RING_LENGTH]}
            strokeDashoffset={RING_LENGTH * (1 - percent / 100)}
          />
        </Svg>
        <View className="absolute inset-0 items-center justify-center">
          <Icon name="arrow-up" size={size / 2} color="white" />
        </View>
      </View>
    </View>
  );
}
