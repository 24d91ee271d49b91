import { completeTreatmentRequestSchema } from '@plotside/contract';
import { useState } from 'react';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { completeTreatment } from '@/store/recommendation-actions';
import { selectUnsentCompletion } from '@/store/recommendations';

const completionFormSchema = completeTreatmentRequestSchema.pick({ completedNote: true });

export type CompletionForm = ReturnType<typeof useCompletionForm>;

/** The date and note of a completion. It starts from those of a failed completion, if there is one. */
export function useCompletionForm(plotId: string, treatmentId: string, onQueued: () => void) {
  const dispatch = useAppDispatch();
  const today = useToday();
  const event = useAppSelector(
    (state) => selectUnsentCompletion(state, plotId, treatmentId)?.event,
  );
  const previous = event?.type === 'treatmentCompleted' ? event : undefined;
  // `undefined` follows `today` past midnight.
  const [chosenDate, setChosenDate] = useState(previous?.completedAt);
  const completedAt = chosenDate && chosenDate < today ? chosenDate : today;
  const { control, handleSubmit, watch } = useSchemaForm(completionFormSchema, {
    completedNote: previous?.completedNote ?? '',
  });
  const submission = useAsyncAction(
    handleSubmit(async ({ completedNote }) => {
      await dispatch(
        completeTreatment({ plotId, treatmentId, completedAt, completedNote }),
      ).unwrap();
      onQueued();
    }),
  );
  return {
    control,
    today,
    completedAt,
    setChosenDate,
    note: watch('completedNote')?.trim(),
    submission,
  };
}
