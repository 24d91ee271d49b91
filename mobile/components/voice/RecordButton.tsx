import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { shadows } from '@/components/ui/theme';
import { useObservableState } from '@/hooks/useObservableState';
import { voiceRecorder } from './microphone';
import { useRecordGesture } from './useRecordGesture';

const HELD_SCALE = 1.25;

/** The microphone. It is also a locked recording's Send button, so a screen reader keeps its focus. */
export function RecordButton({ onStart }: { onStart: (isLocked: boolean) => void }) {
  const { t } = useTranslation('voice');
  const isLocked = useObservableState(voiceRecorder, (state) => state.isLocked);
  const isHeld = useObservableState(voiceRecorder, ({ phase }) => phase !== 'idle') && !isLocked;
  const { handlers, offset } = useRecordGesture(() => onStart(false));

  // Screen readers and keyboards cannot hold a button: they start a locked recording.
  const activateButton = () => (isLocked ? voiceRecorder.stopRecording('send') : onStart(true));
  const activationProps = {
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: activateButton,
    onAccessibilityTap: activateButton,
    onClick({ nativeEvent }: { nativeEvent: object }) {
      const isPointerClick = 'detail' in nativeEvent && nativeEvent.detail !== 0;
      if (!isPointerClick) activateButton();
    },
  };

  return (
    <View
      accessible
      focusable
      role="button"
      aria-label={t(isLocked ? 'send' : 'record')}
      className="size-touch select-none"
      {...activationProps}
      {...handlers}
    >
      {/* A touch is lost with the view that it began on, so no replaceable child may receive it. */}
      <View className="pointer-events-none items-center">
        {isHeld && (
          <View
            className="absolute bottom-20 w-10 items-center rounded-full bg-white py-2"
            style={shadows.raised}
          >
            <Icon name="lock-open-outline" size={20} color="secondary" />
            <Icon name="chevron-up" size={18} color="secondary" />
          </View>
        )}
        <Animated.View
          style={{
            transform: [...offset.getTranslateTransform(), { scale: isHeld ? HELD_SCALE : 1 }],
          }}
        >
          <Gradient className="size-touch items-center justify-center rounded-full">
            <Icon name={isLocked ? 'send' : 'microphone'} size={24} color="white" />
          </Gradient>
        </Animated.View>
      </View>
    </View>
  );
}
