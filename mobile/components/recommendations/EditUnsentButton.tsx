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
import { saveRecommendationForm, selectRecommendationForm } from '@/store/drafts';
import { deleteUnsentMessage } from '@/store/outbox';
import type { RootState } from '@/store/root-reducer';
import { createFormValues } from './recommendation-form';

function selectQueuedReason(state: RootState, { id, plotId }: Recommendation): string {
  const entry = state.outbox[plotId]?.find((candidate) => candidate.id === id);
  return (entry?.type === 'postRecommendation' && entry.input.withdrawalReason) || '';
}

/** Moves a queued or failed recommendation from the outbox back into the form. */
export function EditUnsentButton({ recommendation }: { recommendation: Recommendation }) {
  const { t } = useTranslation('recommendations');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { plotId, messageId, replacedRecommendationId: originalId } = recommendation;
  const hasDraft = useAppSelector((state) => !!selectRecommendationForm(state, plotId, originalId));
  const withdrawalReason = useAppSelector((state) => selectQueuedReason(state, recommendation));

  const editing = useAsyncAction(async () => {
    setIsDialogOpen(false);
    const params = { plotId, replacedRecommendationId: originalId ?? undefined };
    const form = { ...createFormValues(recommendation, getLanguage()), withdrawalReason };
    await dispatch(saveRecommendationForm({ ...params, form })).unwrap();
    await dispatch(deleteUnsentMessage(messageId)).unwrap();
    navigation.navigate('WriteRecommendation', params);
  }, useToast());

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
