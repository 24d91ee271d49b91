import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useErrorAnnouncement } from '@/hooks/useErrorAnnouncement';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './theme';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  description?: string;
  children?: ReactNode;
}

/** A tinted box inside a screen's content. */
export function Notice({ tone, icon, title, description, children }: NoticeProps) {
  const { surfaceClass, color } = tones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      className={`flex-row gap-2.5 rounded-card p-3.5 ${surfaceClass}`}
    >
      <Icon name={icon} color={color} />
      <View className="flex-1 gap-1">
        <Text weight="semibold" color={color}>
          {title}
        </Text>
        {!!description && (
          <Text size="label" color={color}>
            {description}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

/** Shows a failed action's message, or nothing while `message` is `null`. */
export function ErrorNotice({ message }: { message: string | null }) {
  useErrorAnnouncement(message);
  return message ? <Notice tone="error" icon="alert-circle-outline" title={message} /> : null;
}
