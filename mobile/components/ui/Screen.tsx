import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  /** A tab's bottom inset belongs to the tab bar. */
  isTab?: boolean;
  children: ReactNode;
}

/** The root of every screen. It keeps the content clear of the status bar and the home bar. */
export function Screen({ isTab, children }: ScreenProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-white"
      style={{ paddingTop: top, paddingBottom: isTab ? 0 : bottom }}
    >
      {children}
    </View>
  );
}
