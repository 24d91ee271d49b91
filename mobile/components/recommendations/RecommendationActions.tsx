import type { Recommendation } from '@plotside/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';

/** The advisor's Correct and Withdraw buttons for a sent recommendation. */
export function RecommendationActions({ recommendation }: { recommendation: Recommendation }) {
  const { t } = useTranslation('recommendations');
  const navigation = useNavigation();
  const { id, plotId } = recommendation;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        isCompact
        variant="secondary"
        icon="pencil-outline"
        label={t('card.correct')}
        className="max-w-full grow"
        onPress={() =>
          navigation.navigate('WriteRecommendation', { plotId, replacedRecommendationId: id })
        }
      />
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
    </View>
  );
}
