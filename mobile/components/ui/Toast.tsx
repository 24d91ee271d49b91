import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { shadows } from './theme';

const TOAST_DURATION_MS = 4000;

const ToastContext = createContext<(message: string) => void>(() => undefined);

/** Returns a function that shows a short message above every screen. */
export function useToast() {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  // An object, so that repeating a message restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        // Under the header, where the keyboard cannot cover it.
        <View className="pointer-events-none absolute inset-x-4 mt-20 items-center" style={{ top }}>
          <View
            role="alert"
            className="max-w-full rounded-card border-2 border-white bg-primary px-4 py-3"
            style={shadows.raised}
          >
            <Text color="white">{toast.message}</Text>
          </View>
        </View>
      )}
    </ToastContext>
  );
}
