import { defineDocumentTable } from './documents';

export interface ReplyTarget {
  replyToMessageId: string | null;
  replyToTreatmentId: string | null;
}

export interface Draft extends ReplyTarget {
  /** The plot's id. */
  id: string;
  text: string;
  photoCaption: string;
  /** Whether the last photos were sent although the crop check had asked for a retake. */
  isRetakeDeclined: boolean;
  /** Form values by the id of the recommendation that they correct, or by `NEW_FORM_KEY`. */
  recommendationForms: Record<string, unknown>;
}

export const NEW_FORM_KEY = 'new';

export const EMPTY_DRAFT: Omit<Draft, 'id'> = {
  text: '',
  photoCaption: '',
  isRetakeDeclined: false,
  replyToMessageId: null,
  replyToTreatmentId: null,
  recommendationForms: {},
};

export const draftsTable = defineDocumentTable<Draft>('drafts');
