import type { Recommendation } from '@plotside/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useAppSelector } from '@/hooks/useStore';
import { selectRecommendationForm } from '@/store/drafts';

/** Correct and Withdraw, for a sent recommendation. A correction's draft outlasts a withdrawal. */
export function RecommendationActions({ recommendation }: { recommendation: Recommendation }) {
  const { t } = useTranslation('recommendations');
  const navigation = useNavigation();
  const { id, plotId, withdrawnAt } = recommendation;
  const hasDraft = useAppSelector((state) => !!selectRecommendationForm(state, plotId, id));
  if (withdrawnAt && !hasDraft) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        isCompact
        variant="secondary"
        icon="pencil-outline"
        label={t(hasDraft ? 'card.continueCorrection' : 'card.correct')}
        className="max-w-full grow"
        onPress={() =>
          navigation.navigate('WriteRecommendation', { plotId, replacedRecommendationId: id })
        }
      />
      {!withdrawnAt && (
        <Button
          isCompact
          variant="secondary"
          icon="cancel"
          label={t('card.withdraw')}
          className="max-w-full grow"
          onPress={() =>
            navigation.navigate('WithdrawRecommendation', { plotId, recommendationId: id })
          }
        />
      )}
    </View>
  );
}
