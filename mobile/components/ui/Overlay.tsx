import { useId, type ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { acceptPress } from './double-tap';

export interface OverlayProps {
  title: string;
  isOpen: boolean;
  /** Called for the backdrop and for Android's back button. */
  onClose: () => void;
  children?: ReactNode;
}

/** The modal window and backdrop under `Sheet` and `Dialog`. `className` positions the content. */
export function Overlay({
  title,
  isOpen,
  onClose,
  className,
  children,
}: OverlayProps & { className: string }) {
  const { top } = useSafeAreaInsets();
  const backdropId = useId();
  if (!isOpen) return null;
  return (
    // Without an animation, iOS can present a picker or another modal right after this one closes.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className={`flex-1 ${className}`} style={{ paddingTop: top + 24 }}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => acceptPress(backdropId) && onClose()}
            className="absolute inset-0 bg-black/40"
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
