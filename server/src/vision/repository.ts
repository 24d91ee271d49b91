import type { Database } from '../database/connection';
import type { PlotRow } from '../database/tables/plots';
import type { PhotoAnalysis } from './photo-classifier';

export interface StoredPhoto {
  fileName: string;
  /** `null` until the photo is checked. */
  analysis: PhotoAnalysis | null;
}

export async function findPhoto(database: Database, key: string): Promise<StoredPhoto | undefined> {
  const photo = await database
    .selectFrom('media')
    .select(['fileName', 'isCrop', 'confidence', 'embedding'])
    .where('key', '=', key)
    .executeTakeFirst();
  if (!photo) return undefined;
  const { fileName, isCrop, confidence } = photo;
  if (isCrop === null || confidence === null || !photo.embedding) {
    return { fileName, analysis: null };
  }
  // The copy is aligned to 4 bytes, which a pooled Buffer need not be.
  const embedding = new Float32Array(new Uint8Array(photo.embedding).buffer);
  return { fileName, analysis: { isCrop, confidence, embedding } };
}

/** Builds the update that stores `analysis` unless the photo has one. */
export function buildAnalysisUpdate(
  database: Database,
  key: string,
  { isCrop, confidence, embedding }: PhotoAnalysis,
) {
  const bytes = Buffer.from(embedding.buffer, embedding.byteOffset, embedding.byteLength);
  return database
    .updateTable('media')
    .set({ isCrop, confidence, embedding: bytes })
    .where('key', '=', key)
    .where('isCrop', 'is', null)
    .returning('key');
}

export function lockMessagePlot(transaction: Database, messageId: string): Promise<PlotRow> {
  const plotId = transaction.selectFrom('messages').select('plotId').where('id', '=', messageId);
  return transaction
    .selectFrom('plots')
    .selectAll()
    .where('id', '=', plotId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}
