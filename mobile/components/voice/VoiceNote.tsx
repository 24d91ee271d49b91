import { formatDecimal } from '@plotside/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { FIXED_TEXT_MAXIMUM_SCALE } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useLanguage } from '@/hooks/useLanguage';
import { useObservableState } from '@/hooks/useObservableState';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { formatDuration } from '@/i18n/dates';
import type { AppStore } from '@/store/create-client';
import { selectFeed, type FeedMessage } from '@/store/feed';
import { loadMedia } from '@/store/media';
import { selectUser } from '@/store/session';
import { PlayButton } from './PlayButton';
import { SeekBar } from './SeekBar';
import { useNotePlayback } from './useNotePlayback';
import { voicePlayer } from './voice-player';

interface VoiceNoteProps {
  message: FeedMessage;
  /** The message's time and delivery mark. */
  footer: ReactNode;
  onLongPress?: () => void;
}

/** Plays `message`, and then each note of the same sender that directly follows it. */
async function playConsecutiveNotes(store: AppStore, message: FeedMessage): Promise<void> {
  const {
    id: messageId,
    plotId,
    mediaKeys: [key],
  } = message;
  if (!key) return;
  const hasFinished = await voicePlayer.playNote({
    id: message.key,
    plotId,
    loadUri: () => store.dispatch(loadMedia({ messageId, key, variant: 'full' })).unwrap(),
  });
  const nextMessage = selectFeed(store.getState(), plotId)?.messages.find(
    (_, index, messages) => messages[index - 1]?.key === message.key,
  );
  if (hasFinished && nextMessage?.kind === 'voice' && nextMessage.senderId === message.senderId) {
    await playConsecutiveNotes(store, nextMessage);
  }
}

function RateButton({ isOwn }: { isOwn: boolean }) {
  const { t } = useTranslation('voice');
  const language = useLanguage();
  const rate = useObservableState(voicePlayer, (state) => state.rate);
  const rateText = `${formatDecimal(rate, language)}×`;
  return (
    <Touchable
      aria-label={t('rate', { rate: rateText })}
      onPress={() => voicePlayer.cycleRate()}
      className="min-h-touch min-w-touch items-center justify-center"
    >
      <View
        className={`min-w-9 items-center rounded-full px-1.5 py-1 ${isOwn ? 'bg-white' : 'bg-neutral-surface'}`}
      >
        <Text
          size="caption"
          weight="semibold"
          color="secondary"
          maxFontSizeMultiplier={FIXED_TEXT_MAXIMUM_SCALE}
        >
          {rateText}
        </Text>
      </View>
    </Touchable>
  );
}

export function VoiceNote({ message, footer, onLongPress }: VoiceNoteProps) {
  const store = useAppStore();
  const isOwn = useAppSelector((state) => selectUser(state)?.id === message.senderId);
  const { status, positionSec, togglePlayback, seekTo } = useNotePlayback(message.key, () =>
    playConsecutiveNotes(store, message),
  );
  const durationSec = message.durationSec ?? 0;
  return (
    <View>
      <View className="flex-row items-center gap-1">
        <PlayButton status={status} onPress={togglePlayback} onLongPress={onLongPress} />
        <SeekBar
          waveform={message.media[0]?.waveform ?? null}
          positionSec={positionSec}
          durationSec={durationSec}
          onSeek={seekTo}
        />
        <RateButton isOwn={isOwn} />
      </View>
      <View className="flex-row flex-wrap items-center justify-end gap-x-2 pl-[52px]">
        <Text size="caption" color="secondary" className="grow">
          {formatDuration(status === 'playing' || positionSec > 0 ? positionSec : durationSec)}
        </Text>
        {footer}
      </View>
    </View>
  );
}
