import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { formatTreatmentSummary } from '@/components/treatments/treatment-text';
import { Icon } from '@/components/ui/Icon';
import { Text, type TextProps } from '@/components/ui/Text';
import { FIXED_TEXT_MAXIMUM_SCALE } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/useClock';
import { useMessage } from '@/hooks/useMessage';
import { useAppSelector } from '@/hooks/useStore';
import type { ReplyTarget } from '@/store/drafts';
import type { FeedMessage } from '@/store/feed';
import { selectTreatment, type Treatment } from '@/store/recommendations';
import { getMessagePreview } from './message-preview';
import { useSenderLabel } from './useSenderLabel';

interface SurfaceProps {
  surfaceClass: string;
}

interface QuoteFrameProps extends SurfaceProps {
  title: string;
  thumbnail?: ReactNode;
  children?: ReactNode;
}

/** At a larger scale, the composer's quote would push its input under the keyboard. */
function QuoteText(props: TextProps) {
  return <Text size="label" maxFontSizeMultiplier={FIXED_TEXT_MAXIMUM_SCALE} {...props} />;
}

function QuoteFrame({ title, thumbnail, surfaceClass, children }: QuoteFrameProps) {
  return (
    <View
      className={`min-h-touch min-w-36 flex-row items-center overflow-hidden rounded-xl ${surfaceClass}`}
    >
      <View className="w-1 self-stretch bg-brand-start" />
      <View className="mr-auto shrink px-2 py-1.5">
        <QuoteText weight="semibold" numberOfLines={2}>
          {title}
        </QuoteText>
        {children}
      </View>
      {!!thumbnail && <View className="p-0.5">{thumbnail}</View>}
    </View>
  );
}

export function MessageQuote({ message, surfaceClass }: SurfaceProps & { message: FeedMessage }) {
  const senderLabel = useSenderLabel(message);
  const { icon, text } = getMessagePreview(message);
  const hasPhoto = message.kind === 'photo' && message.media.length > 0;
  return (
    <QuoteFrame
      title={senderLabel}
      surfaceClass={surfaceClass}
      thumbnail={hasPhoto && <PhotoThumbnail message={message} />}
    >
      <View className="flex-row items-center gap-1">
        {icon && <Icon name={icon} size={16} color="secondary" />}
        <QuoteText color="secondary" numberOfLines={2} className="shrink">
          {text}
        </QuoteText>
      </View>
    </QuoteFrame>
  );
}

/** A withdrawn treatment's dose is not repeated, so that nobody applies it from a quote. */
function TreatmentQuote({
  treatment: { item, recommendation },
  surfaceClass,
}: SurfaceProps & { treatment: Treatment }) {
  const { t } = useTranslation('feed');
  const today = useToday();
  return (
    <QuoteFrame title={item.product} surfaceClass={surfaceClass}>
      <QuoteText color={recommendation.withdrawnAt ? 'error' : 'primary'}>
        {recommendation.withdrawnAt
          ? t('preview.recommendationWithdrawn')
          : formatTreatmentSummary(item, today)}
      </QuoteText>
    </QuoteFrame>
  );
}

interface QuoteProps extends SurfaceProps {
  plotId: string;
  target: ReplyTarget;
  /** Receives the id of the original message. */
  onPress?: (messageId: string) => unknown;
  onLongPress?: () => void;
}

/** The message or treatment that a reply refers to. */
export function Quote({ plotId, target, surfaceClass, onPress, onLongPress }: QuoteProps) {
  const { t } = useTranslation('feed');
  const { replyToMessageId, replyToTreatmentId } = target;
  const message = useMessage(plotId, replyToMessageId);
  const treatment = useAppSelector((state) =>
    replyToTreatmentId ? selectTreatment(state, plotId, replyToTreatmentId) : undefined,
  );
  const original = treatment?.message ?? message;
  if (!original) return <QuoteFrame title={t('quote.unavailable')} surfaceClass={surfaceClass} />;

  const content = treatment ? (
    <TreatmentQuote treatment={treatment} surfaceClass={surfaceClass} />
  ) : (
    <MessageQuote message={original} surfaceClass={surfaceClass} />
  );
  if (!onPress) return content;
  return (
    <Touchable
      accessibilityHint={t('quote.hint')}
      onPress={() => void onPress(original.id)}
      onLongPress={onLongPress}
    >
      {content}
    </Touchable>
  );
}
