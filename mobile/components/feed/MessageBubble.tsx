import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { shadows } from '@/components/ui/theme';
import { VoiceNote } from '@/components/voice/VoiceNote';
import { formatTime } from '@/i18n/dates';
import type { FeedMessage } from '@/store/feed';
import type { MessageRowData } from './feed-rows';
import { LinkedText } from './LinkedText';
import { LongPressArea } from './LongPressArea';
import { useMessageActions } from './MessageActions';
import { MessageFooter } from './MessageFooter';
import { Quote } from './Quote';
import { useOptionsAccessibility } from './useOptionsAccessibility';
import { useSenderLabel } from './useSenderLabel';

const OWN_BUBBLE_CLASS = 'self-end rounded-card rounded-br bg-brand-surface';
const RECEIVED_BUBBLE_CLASS = 'self-start rounded-card rounded-bl bg-white';

/** A text, photo or voice message. */
export function MessageBubble({ row: { message, isOwn, isGroupStart } }: { row: MessageRowData }) {
  const { openOptions, showMessage } = useMessageActions();
  const accessibilityProps = useOptionsAccessibility(message.id);
  const senderLabel = useSenderLabel(message);
  const { id, kind, text } = message;
  // A plot has one farmer, whom the header names.
  const hasSender = isGroupStart && !isOwn && message.senderKind !== 'farmer';
  const footer = <MessageFooter message={message} isOwn={isOwn} />;
  const handleLongPress = () => openOptions(id);

  return (
    <LongPressArea
      messageId={id}
      style={shadows.card}
      className={`gap-1 p-1 ${isOwn ? OWN_BUBBLE_CLASS : RECEIVED_BUBBLE_CLASS} ${kind === 'text' ? 'max-w-[85%]' : 'w-[80%] max-w-80'}`}
    >
      {hasSender && (
        <Text size="label" weight="semibold" color="link" className="-mb-1 px-2 pt-0.5">
          {senderLabel}
        </Text>
      )}
      {!!(message.replyToMessageId ?? message.replyToTreatmentId) && (
        <Quote
          plotId={message.plotId}
          target={message}
          surfaceClass={isOwn ? 'bg-white/70' : 'bg-feed'}
          onPress={showMessage}
          onLongPress={handleLongPress}
        />
      )}
      {kind === 'photo' && <PhotoGrid message={message} onLongPress={handleLongPress} />}
      {kind === 'voice' && (
        <View className="px-1.5 py-0.5">
          <VoiceNote
            message={message}
            footer={text ? null : footer}
            onLongPress={handleLongPress}
          />
        </View>
      )}
      {(kind !== 'voice' || !!text) && (
        <View className="px-2 py-0.5">
          {!!text && (
            <LinkedText text={text} onLinkLongPress={handleLongPress} {...accessibilityProps} />
          )}
          {footer}
        </View>
      )}
    </LongPressArea>
  );
}

/** What remains of a message whose sender deleted their account. */
export function TombstoneBubble({ message }: { message: FeedMessage }) {
  const { t } = useTranslation(['feed', 'common']);
  return (
    <View className={`max-w-[85%] px-3 py-1.5 ${RECEIVED_BUBBLE_CLASS}`} style={shadows.card}>
      <Text size="label" weight="semibold" color="secondary">
        {t('common:deletedUser')}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <Icon name="cancel" size={16} color="secondary" />
        <Text size="label" color="secondary" className="shrink">
          {t('redacted')}
        </Text>
        <Text size="caption" color="secondary" className="self-end">
          {formatTime(message.createdAt)}
        </Text>
      </View>
    </View>
  );
}
