import type { Recommendation } from '@plotside/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { getLanguage } from '@/i18n';
import { selectRecommendationForm } from '@/store/drafts';
import { moveRecommendationToDraft } from '@/store/recommendation-actions';
import { selectRecommendationEntry } from '@/store/recommendations';
import { createFormValues } from './recommendation-form';

/** Moves a recommendation from the outbox back into the form. */
export function EditUnsentButton({ recommendation }: { recommendation: Recommendation }) {
  const { t } = useTranslation('recommendations');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { plotId, messageId, replacedRecommendationId: originalId } = recommendation;
  const hasDraft = useAppSelector((state) => !!selectRecommendationForm(state, plotId, originalId));
  const withdrawalReason = useAppSelector(
    (state) => selectRecommendationEntry(state, plotId, messageId)?.input.withdrawalReason ?? '',
  );

  const editing = useAsyncAction(async () => {
    setIsDialogOpen(false);
    const params = { plotId, replacedRecommendationId: originalId ?? undefined };
    const form = { ...createFormValues(recommendation, getLanguage()), withdrawalReason };
    const isMoved = await dispatch(
      moveRecommendationToDraft({ ...params, messageId, form }),
    ).unwrap();
    if (isMoved) navigation.navigate('WriteRecommendation', params);
    else showToast(t('card.alreadySending'));
  }, showToast);

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="pencil-outline"
        label={t('card.edit')}
        onPress={hasDraft ? () => setIsDialogOpen(true) : editing.run}
      />
      <Dialog
        icon="pencil-outline"
        title={t('replaceDraft.title')}
        description={t('replaceDraft.description')}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        action={{ label: t('replaceDraft.confirm'), variant: 'destructive', onPress: editing.run }}
      />
    </>
  );
}
