import type { TouchableOpacityProps } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { useMessageActions } from './MessageActions';

/** A touch that starts a scroll ends within this time, and so does not dim the message. */
const PRESS_DELAY_MS = 120;
const LONG_PRESS_DELAY_MS = 280;

/**
 * Opens a message's options on a long press. It is not an accessibility element, which would hide
 * the controls inside it; screen readers reach the options through `useOptionsAccessibility`.
 */
export function LongPressArea({
  messageId,
  ...props
}: TouchableOpacityProps & { messageId: string }) {
  const { openOptions } = useMessageActions();
  return (
    <Touchable
      role="none"
      accessible={false}
      focusable={false}
      delayPressIn={PRESS_DELAY_MS}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={() => openOptions(messageId)}
      {...props}
    />
  );
}
