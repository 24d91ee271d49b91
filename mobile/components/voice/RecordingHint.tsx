import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Text } from '@/components/ui/Text';

const HINT_DURATION_MS = 5000;

/** A short message above the microphone, where the user is looking. */
export function RecordingHint({ text, onExpire }: { text: string; onExpire: () => void }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(onExpire, HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [text, onExpire]);

  return (
    <View className="pointer-events-none absolute inset-x-0 bottom-full items-end pb-3">
      <View role="alert" className="max-w-full rounded-card rounded-br-sm bg-primary px-3.5 py-2.5">
        <Text size="label" color="white">
          {text}
        </Text>
      </View>
    </View>
  );
}
