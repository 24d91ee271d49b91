import { useEffect, useState } from 'react';
import { useToast } from '@/components/ui/Toast';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useAppDispatch, useAppSelector, useAppStore } from '@/hooks/useStore';
import { translateError } from '@/i18n/errors';
import { saveRecommendationForm, selectRecommendationForm } from '@/store/drafts';
import { recommendationFormSchema, type RecommendationFormValues } from './recommendation-form';

/**
 * A form that starts from the plot's stored draft, or else from `createInitialValues`, and stores
 * every change. A correction has a draft of its own. An unchanged form leaves no draft.
 */
export function useRecommendationDraft(
  plotId: string,
  replacedRecommendationId: string | undefined,
  createInitialValues: () => RecommendationFormValues,
) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const showToast = useToast();
  const hasDraft = useAppSelector(
    (state) => !!selectRecommendationForm(state, plotId, replacedRecommendationId),
  );
  const [initialValues] = useState(createInitialValues);
  const [storedValues] = useState(() =>
    selectRecommendationForm(store.getState(), plotId, replacedRecommendationId),
  );
  const form = useSchemaForm(recommendationFormSchema, storedValues ?? initialValues);
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const isChanged = JSON.stringify(values) !== JSON.stringify(initialValues);
          dispatch(
            saveRecommendationForm({
              plotId,
              replacedRecommendationId,
              form: isChanged ? values : null,
            }),
          )
            .unwrap()
            .catch((error) => showToast(translateError(error)));
        },
      }),
    [subscribe, dispatch, showToast, plotId, replacedRecommendationId, initialValues],
  );

  const deleteDraft = () =>
    dispatch(saveRecommendationForm({ plotId, replacedRecommendationId, form: null })).unwrap();

  return { form, hasDraft, deleteDraft };
}
