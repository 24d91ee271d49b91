import { useRef, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Leaves room for a focused field's error text above the keyboard. */
const KEYBOARD_CLEARANCE_PX = 56;
/** The largest part of the height above the keyboard that a pinned footer may take. */
const MAXIMUM_FOOTER_RATIO = 0.36;

interface ScrollContentProps {
  /**
   * The screen's buttons. They stay in view, above the keyboard too, unless they would crowd out
   * the content; then they follow it. That move remounts them, so keep their state in the screen.
   */
  footer?: ReactNode;
  children: ReactNode;
}

/** The scrolling body of a form or a detail screen. It keeps the focused field above the keyboard. */
export function ScrollContent({ footer, children }: ScrollContentProps) {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const [frameHeight, setFrameHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const shouldRevealFooter = useRef(false);
  const maximumFooterHeight = (frameHeight - keyboardHeight) * MAXIMUM_FOOTER_RATIO;
  const isPinned = !!footer && footerHeight <= maximumFooterHeight;
  const isOverflowing = contentHeight + footerHeight > frameHeight + 1;

  function measureFooter({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (shouldRevealFooter.current) scrollView.current?.scrollToEnd({ animated: false });
    // An error message that makes the footer too high to stay pinned must still be seen.
    shouldRevealFooter.current =
      isPinned && footerHeight > 0 && layout.height > maximumFooterHeight;
    setFooterHeight(layout.height);
  }

  const footerView = !!footer && (
    <View
      className={`gap-3 border-t bg-white px-4 py-3 ${isPinned && isOverflowing ? 'border-divider' : 'border-white'}`}
      onLayout={measureFooter}
    >
      {footer}
    </View>
  );
  return (
    <View className="flex-1" onLayout={(event) => setFrameHeight(event.nativeEvent.layout.height)}>
      <KeyboardAwareScrollView
        ref={scrollView}
        bottomOffset={KEYBOARD_CLEARANCE_PX + (isPinned ? footerHeight : 0)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <View className="grow gap-4 px-4 pb-4 pt-2">{children}</View>
        {!isPinned && footerView}
      </KeyboardAwareScrollView>
      {isPinned && (
        <KeyboardStickyView offset={{ opened: bottom }}>{footerView}</KeyboardStickyView>
      )}
    </View>
  );
}
