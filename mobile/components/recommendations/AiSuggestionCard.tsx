import type { AiCandidate } from '@plotside/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { FeedMessage } from '@/store/feed';
import { formatCondition, formatConfidence } from './ai-suggestion';

function CandidateRow({ candidate, isHint }: { candidate: AiCandidate; isHint: boolean }) {
  const { condition, confidence } = candidate;
  const weight = isHint ? 'semibold' : 'regular';
  return (
    <View accessible className="gap-1">
      <View className="flex-row items-end gap-3">
        <Text size="label" weight={weight} className="flex-1">
          {formatCondition(condition)}
        </Text>
        <Text size="label" weight={weight} color="secondary">
          {formatConfidence(confidence)}
        </Text>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-neutral-surface">
        <View
          className="h-full rounded-full bg-secondary"
          style={{ width: `${confidence * 100}%` }}
        />
      </View>
    </View>
  );
}

/**
 * The model's candidates for a photo report; only advisors receive them. Without `aiHint` the
 * confidences are omitted, since a photo unlike the training data can still score high.
 */
export function AiSuggestionCard({ message }: { message: FeedMessage }) {
  const { t } = useTranslation('recommendations');
  const { aiHint, aiCandidates } = message;
  if (!aiCandidates?.length) return null;
  return (
    <View
      role="group"
      aria-label={t('ai.title')}
      className="w-full gap-2 rounded-card border border-dashed border-outline bg-white px-3.5 py-3"
    >
      <View className="flex-row items-center gap-1.5">
        <Icon name="creation" size={18} color="secondary" />
        <Text size="caption" weight="semibold" color="secondary" className="flex-1">
          {t('ai.title')}
        </Text>
      </View>
      {aiHint ? (
        aiCandidates.map((candidate, index) => (
          <CandidateRow key={index} candidate={candidate} isHint={candidate.condition === aiHint} />
        ))
      ) : (
        <View>
          <Text weight="semibold">{t('ai.unsure')}</Text>
          <Text size="label">
            {t('ai.unsureDescription', {
              conditions: aiCandidates
                .map(({ condition }) => formatCondition(condition))
                .join(', '),
            })}
          </Text>
        </View>
      )}
      <Text size="caption" color="secondary">
        {t('ai.limitation')}
      </Text>
    </View>
  );
}
