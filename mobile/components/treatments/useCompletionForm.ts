import { completeTreatmentRequestSchema } from '@plotside/contract';
import { useState } from 'react';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useAppDispatch } from '@/hooks/useStore';
import { completeTreatment } from '@/store/recommendation-actions';

const completionFormSchema = completeTreatmentRequestSchema.pick({ completedNote: true });

export type CompletionForm = ReturnType<typeof useCompletionForm>;

export function useCompletionForm(plotId: string, treatmentId: string, onQueued: () => void) {
  const dispatch = useAppDispatch();
  const today = useToday();
  // `null` follows `today` past midnight.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const completedAt = chosenDate && chosenDate < today ? chosenDate : today;
  const { control, handleSubmit, formState } = useSchemaForm(completionFormSchema, {
    completedNote: '',
  });
  const submission = useAsyncAction(
    handleSubmit(async ({ completedNote }) => {
      await dispatch(
        completeTreatment({ plotId, treatmentId, completedAt, completedNote }),
      ).unwrap();
      onQueued();
    }),
  );
  return { control, today, completedAt, setChosenDate, hasNote: formState.isDirty, submission };
}
