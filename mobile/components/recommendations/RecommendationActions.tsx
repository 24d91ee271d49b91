import { withdrawRecommendationRequestSchema, type Recommendation } from '@plotside/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { ErrorNotice } from '@/components/ui/Notice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useAppDispatch } from '@/hooks/useStore';
import { withdrawRecommendation } from '@/store/recommendation-actions';

const withdrawalFormSchema = withdrawRecommendationRequestSchema.pick({ reason: true });

/** The advisor's Correct and Withdraw buttons for a sent recommendation. */
export function RecommendationActions({ recommendation }: { recommendation: Recommendation }) {
  const { t } = useTranslation('recommendations');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { id, plotId } = recommendation;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { control, handleSubmit } = useSchemaForm(withdrawalFormSchema, { reason: '' });
  const withdrawal = useAsyncAction(
    handleSubmit(async ({ reason }) => {
      await dispatch(withdrawRecommendation({ plotId, recommendationId: id, reason })).unwrap();
      setIsDialogOpen(false);
    }),
  );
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
        onPress={() => setIsDialogOpen(true)}
      />
      <Dialog
        icon="cancel"
        title={t('withdraw.title')}
        description={t('withdraw.description')}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        action={{
          label: t('card.withdraw'),
          variant: 'destructive',
          isPending: withdrawal.isPending,
          onPress: withdrawal.run,
        }}
      >
        <FormTextField control={control} name="reason" label={t('withdraw.reason')} multiline />
        <ErrorNotice message={withdrawal.errorMessage} />
      </Dialog>
    </View>
  );
}
