import { limits } from '@plotside/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Quote } from '@/components/feed/Quote';
import { AddPhotoButton } from '@/components/photos/AddPhotoButton';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { VoiceComposer } from '@/components/voice/VoiceComposer';
import { useTextDraft } from './useTextDraft';

/** The counter appears when this many characters remain. */
const COUNTER_THRESHOLD = 200;

function LengthCounter({ remainingCount }: { remainingCount: number }) {
  const { t } = useTranslation('feed');
  return remainingCount < 0 ? (
    <Text role="alert" aria-live="polite" size="label" color="error" className="px-2">
      {t('composer.tooLong', { count: -remainingCount })}
    </Text>
  ) : (
    <Text size="caption" color="secondary" className="px-2">
      {t('composer.remaining', { count: remainingCount })}
    </Text>
  );
}

export function Composer({ plotId }: { plotId: string }) {
  const { t } = useTranslation('feed');
  const inputRef = useRef<TextInput>(null);
  const isFocused = useIsFocused();
  const { draft, setText, cancelReply, sendDraft } = useTextDraft(plotId);
  const replyTargetId = draft.replyToTreatmentId ?? draft.replyToMessageId;
  const textLength = draft.text.trim().length;
  const remainingCount = limits.textLength - textLength;

  useEffect(() => {
    // The feed stays mounted under its plot's other screens, which must not inherit the keyboard.
    if (!isFocused) return inputRef.current?.blur();
    if (!replyTargetId) return;
    // The options sheet holds the focus until it has closed.
    const frameId = requestAnimationFrame(() => inputRef.current?.focus());
    return () => cancelAnimationFrame(frameId);
  }, [isFocused, replyTargetId]);

  const sendButton =
    textLength > 0 ? (
      <IconButton
        variant="primary"
        icon="send"
        label={t('composer.send')}
        isDisabled={remainingCount < 0}
        onPress={sendDraft}
      />
    ) : null;

  return (
    <View className="gap-2">
      {!!replyTargetId && (
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Quote plotId={plotId} target={draft} surfaceClass="bg-feed" />
          </View>
          <IconButton
            variant="plain"
            icon="close"
            label={t('composer.cancelReply')}
            onPress={cancelReply}
          />
        </View>
      )}
      {remainingCount <= COUNTER_THRESHOLD && <LengthCounter remainingCount={remainingCount} />}
      <VoiceComposer plotId={plotId} sendButton={sendButton}>
        <View className="flex-row items-end rounded-control bg-field pr-1">
          {/* No `maxLength`: it would cut pasted text without a word. */}
          <TextInput
            ref={inputRef}
            multiline
            aria-label={t('composer.placeholder')}
            placeholder={t('composer.placeholder')}
            placeholderTextColor={colors.secondary}
            textAlignVertical="center"
            value={draft.text}
            onChangeText={setText}
            className="max-h-32 min-h-touch min-w-0 flex-1 py-[13px] pl-4 font-inter text-body text-primary outline-none web:[field-sizing:content]"
          />
          <AddPhotoButton plotId={plotId} />
        </View>
      </VoiceComposer>
    </View>
  );
}
