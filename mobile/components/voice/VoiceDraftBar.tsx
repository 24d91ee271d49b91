import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { FIXED_TEXT_MAXIMUM_SCALE } from '@/components/ui/theme';
import { useToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/hooks/useStore';
import { formatDuration } from '@/i18n/dates';
import { loadMedia, removeDraftAttachments } from '@/store/media';
import { sendVoiceDraft, type VoiceDraft } from '@/store/voice';
import { PlayButton } from './PlayButton';
import { SeekBar } from './SeekBar';
import { useNotePlayback } from './useNotePlayback';
import { voicePlayer } from './voice-player';

/** A kept recording, to listen to and then send or delete. */
export function VoiceDraftBar({ plotId, draft }: { plotId: string; draft: VoiceDraft }) {
  const { t } = useTranslation('voice');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { id, durationSec, waveform } = draft;
  const { status, positionSec, togglePlayback, seekTo } = useNotePlayback(id, () =>
    voicePlayer.playNote({
      id,
      plotId,
      loadUri: () => dispatch(loadMedia({ messageId: id, key: id, variant: 'full' })).unwrap(),
    }),
  );
  const closeDraft = useAsyncAction(async (action: 'send' | 'delete') => {
    if (status !== 'paused') voicePlayer.pauseNote();
    if (action === 'send') await dispatch(sendVoiceDraft({ plotId })).unwrap();
    else await dispatch(removeDraftAttachments([id])).unwrap();
  }, showToast);

  return (
    <View role="group" aria-label={t('draft')} className="flex-row items-center">
      <IconButton
        variant="plain"
        icon="trash-can-outline"
        color="error"
        label={t('delete')}
        onPress={() => closeDraft.run('delete')}
      />
      <View className="mr-2 min-h-touch flex-1 flex-row items-center gap-1 rounded-control bg-field pr-3">
        <PlayButton status={status} onPress={togglePlayback} />
        <SeekBar
          waveform={waveform}
          positionSec={positionSec}
          durationSec={durationSec}
          onSeek={seekTo}
        />
        <Text
          size="caption"
          color="secondary"
          maxFontSizeMultiplier={FIXED_TEXT_MAXIMUM_SCALE}
          className="min-w-7 text-right"
        >
          {formatDuration(positionSec || durationSec)}
        </Text>
      </View>
      <IconButton
        variant="primary"
        icon="send"
        label={t('send')}
        onPress={() => closeDraft.run('send')}
      />
    </View>
  );
}
