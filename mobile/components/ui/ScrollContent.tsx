import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Leaves room for a focused field's error text above the keyboard. */
const KEYBOARD_CLEARANCE_PX = 72;

interface ScrollContentProps {
  /** The screen's buttons. They stand at the bottom edge, or after content that is longer. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The scrolling body of a form or a detail screen. It keeps the focused field above the keyboard. */
export function ScrollContent({ footer, children }: ScrollContentProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE_PX}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className="grow gap-4 px-4 pb-4 pt-2">{children}</View>
      {footer && <View className="gap-3 px-4 pb-4">{footer}</View>}
    </KeyboardAwareScrollView>
  );
}
