import type { Job } from '../database/job-queue';
import type { Diagnosis } from './photo-classifier';
import { getPhotoAnalysis, updateMessage } from './service';

const NO_DIAGNOSIS: Diagnosis = { hint: null, candidates: [] };

/**
 * Checks the photos of a delivered report that are still unchecked, then stores the diagnosis hint.
 * `append_message` enqueues it.
 */
export const analyzeReportJob: Job<{ messageId: string }> = {
  name: 'analyze-report',
  async run(context, { messageId }) {
    const photos = await context.database
      .selectFrom('media')
      .select('key')
      .where('messageId', '=', messageId)
      .orderBy('position')
      .execute();
    const embeddings: Float32Array[] = [];
    for (const { key } of photos) {
      const { isCrop, embedding } = await getPhotoAnalysis(context, key, 'background');
      if (isCrop) embeddings.push(embedding);
    }
    await updateMessage(context, messageId, (transaction, { cropId }) => {
      const { hint, candidates } =
        cropId && embeddings.length > 0
          ? context.photoClassifier.diagnoseReport(embeddings, cropId)
          : NO_DIAGNOSIS;
      return transaction
        .updateTable('messages')
        .set({ aiHint: hint, aiCandidates: JSON.stringify(candidates) })
        .where('id', '=', messageId)
        .where('aiCandidates', 'is', null)
        .where('isRedacted', '=', false)
        .returning('id')
        .executeTakeFirst();
    });
  },
};
