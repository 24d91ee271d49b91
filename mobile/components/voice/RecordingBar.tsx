import { limits } from '@plotside/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useObservableState } from '@/hooks/useObservableState';
import { formatDuration } from '@/i18n/dates';
import { voiceRecorder } from './microphone';
import { Waveform } from './Waveform';

const SILENT_LEVELS = new Array<number>(32).fill(0);
/** The timer turns red this long before the limit. */
const LIMIT_WARNING_SEC = 10;
/** The bar has the height of the input that it covers. */
const MAXIMUM_FONT_SCALE = 1.2;

/** Covers the text input during a recording, with the timer and the live level. */
export function RecordingBar() {
  const { t } = useTranslation('voice');
  const { durationSec, levels, isLocked } = useObservableState(voiceRecorder, (state) => state);
  const isNearLimit = durationSec >= limits.voiceMaximumSec - LIMIT_WARNING_SEC;
  return (
    <View className="absolute inset-0 select-none flex-row items-center gap-2 bg-white">
      {isLocked && (
        <IconButton
          variant="plain"
          icon="trash-can-outline"
          color="error"
          label={t('delete')}
          onPress={() => voiceRecorder.stopRecording('cancel')}
        />
      )}
      <View className={`size-2.5 rounded-full bg-error ${isLocked ? 'ml-0' : 'ml-2'}`} />
      <Text
        role="timer"
        weight="semibold"
        color={isNearLimit ? 'error' : 'primary'}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {formatDuration(durationSec)}
      </Text>
      <Waveform
        levels={[...SILENT_LEVELS, ...levels].slice(-SILENT_LEVELS.length)}
        progress={1}
        className="min-w-6 flex-1 justify-end gap-0.5"
      />
      {isLocked ? (
        <IconButton
          icon="stop"
          color="error"
          label={t('stop')}
          onPress={() => voiceRecorder.stopRecording('keep')}
        />
      ) : (
        <View className="shrink flex-row items-center pr-3">
          <Icon name="chevron-left" size={18} color="secondary" />
          <Text
            size="label"
            color="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
            className="shrink"
          >
            {t('slideToCancel')}
          </Text>
        </View>
      )}
    </View>
  );
}
