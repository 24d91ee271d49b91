import type { FeedEvent, Message } from '@plotside/contract';
import { t } from 'i18next';
import type { IconName } from '@/components/ui/Icon';
import { formatDuration } from '@/i18n/dates';

export interface MessagePreview {
  /** `null` for a plain text. */
  icon: IconName | null;
  text: string;
}

/** More than the two lines that a preview fills on the widest phone. */
const PREVIEW_PATTERN = /^.{0,200}/u;

const eventIcons: Record<FeedEvent['type'], IconName> = {
  plotClosed: 'lock-outline',
  plotReopened: 'lock-open-variant-outline',
  treatmentCompleted: 'check-circle-outline',
  recommendationWithdrawn: 'cancel',
};

function toSingleLine(text: string | null): string {
  return PREVIEW_PATTERN.exec(text?.replace(/\s+/g, ' ') ?? '')?.[0] ?? '';
}

/** Summarizes any message in one line, for lists and quotes. */
export function getMessagePreview(message: Message): MessagePreview {
  const { kind, event, recommendation } = message;
  if (message.isRedacted) return { icon: 'cancel', text: t('redacted', { ns: 'feed' }) };
  if (event)
    return { icon: eventIcons[event.type], text: t(`preview.${event.type}`, { ns: 'feed' }) };
  if (recommendation)
    return { icon: 'clipboard-text-outline', text: toSingleLine(recommendation.diagnosis) };
  if (kind === 'voice') {
    const duration = formatDuration(message.durationSec ?? 0);
    return { icon: 'microphone', text: t('preview.voice', { ns: 'feed', duration }) };
  }
  const text = toSingleLine(message.text);
  if (kind !== 'photo') return { icon: null, text };
  return {
    icon: 'camera',
    text: text || t('preview.photo', { ns: 'feed', count: message.media.length }),
  };
}
