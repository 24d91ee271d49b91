import { EMPTY_DRAFT, NEW_FORM_KEY } from '@/database/drafts';
import { saveDraft, type DraftChanges } from '@/sync/cache/drafts';
import type { RootState } from './root-reducer';
import { createSessionThunk } from './thunk';

export type { ReplyTarget } from '@/database/drafts';

export interface RecommendationForm {
  plotId: string;
  /** A correction's form is kept apart from the new recommendation's. */
  replacedRecommendationId?: string | null;
  /** Any JSON value; `null` deletes the form. */
  form: unknown;
}

/** The composer's text, its reply target and the photo caption. Available from the first render. */
export const selectDraft = (state: RootState, plotId: string) =>
  state.drafts[plotId] ?? EMPTY_DRAFT;

/** `undefined` when there is none. */
export const selectRecommendationForm = (
  state: RootState,
  plotId: string,
  replacedRecommendationId?: string | null,
): unknown =>
  selectDraft(state, plotId).recommendationForms[replacedRecommendationId ?? NEW_FORM_KEY];

export function replaceRecommendationForm(
  state: RootState,
  { plotId, replacedRecommendationId, form }: RecommendationForm,
): DraftChanges {
  const recommendationForms = { ...selectDraft(state, plotId).recommendationForms };
  const formKey = replacedRecommendationId ?? NEW_FORM_KEY;
  if (form == null) delete recommendationForms[formKey];
  // The store freezes what it holds, so it takes a copy of the form's mutable values.
  else recommendationForms[formKey] = JSON.parse(JSON.stringify(form));
  return { recommendationForms };
}

/** Changes the store synchronously, then SQLite. It may be dispatched on every keystroke. */
export const updateDraft = createSessionThunk(
  'drafts/update',
  (
    { plotId, ...changes }: Omit<DraftChanges, 'recommendationForms'> & { plotId: string },
    context,
  ) => saveDraft(context, plotId, changes),
);

/** It may be dispatched on every change of the form. */
export const saveRecommendationForm = createSessionThunk(
  'drafts/saveRecommendationForm',
  (request: RecommendationForm, context) =>
    saveDraft(context, request.plotId, replaceRecommendationForm(context.getState(), request)),
);
