import { useRef, useState } from 'react';
import { Animated, type GestureResponderHandlers } from 'react-native';
import { isRepeatedTouch } from '@/components/ui/double-tap';
import { voiceRecorder } from './microphone';

const CANCEL_DISTANCE_PX = 110;
const LOCK_DISTANCE_PX = 64;

/** Hold to record, release to send, slide left to cancel, slide up to lock; when locked, tap to send. */
export function useRecordGesture(onHold: () => void) {
  const [offset] = useState(() => new Animated.ValueXY());
  /** Where the current touch began; `null` once that touch has had its effect. */
  const origin = useRef<{ pageX: number; pageY: number } | null>(null);

  function endGesture(): void {
    origin.current = null;
    offset.setValue({ x: 0, y: 0 });
  }

  const handlers: GestureResponderHandlers = {
    // The microphone takes the place of Send, so a double tap on Send ends on it.
    onStartShouldSetResponder: (event) => !isRepeatedTouch(event),
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, pageY } }) {
      origin.current = { pageX, pageY };
      if (voiceRecorder.getState().phase === 'idle') onHold();
    },
    onResponderMove({ nativeEvent: { pageX, pageY } }) {
      if (!origin.current || voiceRecorder.getState().isLocked) return;
      const leftwardPx = Math.max(0, origin.current.pageX - pageX);
      const upwardPx = Math.max(0, origin.current.pageY - pageY);
      if (leftwardPx >= CANCEL_DISTANCE_PX) {
        voiceRecorder.stopRecording('cancel');
        endGesture();
      } else if (upwardPx >= LOCK_DISTANCE_PX) {
        voiceRecorder.lockRecording();
        endGesture();
      } else {
        offset.setValue(leftwardPx > upwardPx ? { x: -leftwardPx, y: 0 } : { x: 0, y: -upwardPx });
      }
    },
    onResponderRelease() {
      if (origin.current) voiceRecorder.stopRecording('send');
      endGesture();
    },
    // The system took the touch, so the user has not decided whether to send.
    onResponderTerminate() {
      if (origin.current) voiceRecorder.stopRecording('keep');
      endGesture();
    },
  };
  return { handlers, offset };
}
