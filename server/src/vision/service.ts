import { buffer } from 'node:stream/consumers';
import { ApiError, type CropCheckResult } from '@plotside/contract';
import type { Actor } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { consumeRateLimit } from '../database/rate-limit';
import type { PlotRow } from '../database/tables/plots';
import { getStorageName } from '../media/file-names';
import { selectVisibleMedia } from '../media/repository';
import { reviseMessages } from '../messages/repository';
import { changeLockedPlot } from '../plots/changes';
import type { PhotoAnalysis, PhotoInput } from './photo-classifier';
import { buildAnalysisUpdate, findPhoto, lockMessagePlot } from './repository';

/** By media key, so that a retry or a job joins a running analysis instead of repeating it. */
const runningAnalyses = new Map<string, Promise<PhotoAnalysis>>();

function createMediaNotFoundError(): ApiError {
  return new ApiError('mediaNotFound', 'key does not exist or is not visible to the caller');
}

/** Runs `update` under the plot's lock. If it returns a row, the message is revised and published. */
export function updateMessage(
  context: ServerContext,
  messageId: string,
  update: (transaction: Database, plot: PlotRow) => Promise<object | undefined>,
): Promise<void> {
  return changeLockedPlot(
    context,
    (transaction) => lockMessagePlot(transaction, messageId),
    async (transaction, plot) => {
      if (await update(transaction, plot)) await reviseMessages(transaction, plot.id, [messageId]);
    },
  );
}

async function storeAnalysis(
  context: ServerContext,
  key: string,
  analysis: PhotoAnalysis,
): Promise<void> {
  const unattachedPhoto = await buildAnalysisUpdate(context.database, key, analysis)
    .where('messageId', 'is', null)
    .executeTakeFirst();
  if (unattachedPhoto) return;
  const photo = await context.database
    .selectFrom('media')
    .select('messageId')
    .where('key', '=', key)
    .executeTakeFirst();
  if (!photo?.messageId) return;
  await updateMessage(context, photo.messageId, (transaction) =>
    buildAnalysisUpdate(transaction, key, analysis).executeTakeFirst(),
  );
}

async function loadOrComputeAnalysis(
  context: ServerContext,
  key: string,
  priority: PhotoInput['priority'],
): Promise<PhotoAnalysis> {
  const photo = await findPhoto(context.database, key);
  if (photo?.analysis) return photo.analysis;
  const stream =
    photo && (await context.mediaStorage.readFile(getStorageName(key, 'classifier-input')));
  if (!stream) throw createMediaNotFoundError();
  const input = { content: await buffer(stream), fileName: photo.fileName, priority };
  const analysis = await context.photoClassifier.analyzePhoto(input).catch((error: unknown) => {
    context.logger.warn({ err: error, key }, 'Crop check failed');
    throw new ApiError('cropCheckUnavailable', 'The classifier is busy or failed');
  });
  await storeAnalysis(context, key, analysis);
  return analysis;
}

/** Returns the photo's stored analysis, and computes and stores it first if there is none. */
export function getPhotoAnalysis(
  context: ServerContext,
  key: string,
  priority: PhotoInput['priority'],
): Promise<PhotoAnalysis> {
  const analysis =
    runningAnalyses.get(key) ??
    loadOrComputeAnalysis(context, key, priority).finally(() => runningAnalyses.delete(key));
  runningAnalyses.set(key, analysis);
  return analysis;
}

export async function checkCrop(
  context: ServerContext,
  actor: Actor,
  key: string,
): Promise<CropCheckResult> {
  await consumeRateLimit(context.database, 'cropChecksPerUser', actor.id);
  const { kind } = await selectVisibleMedia(context.database, actor, key)
    .select('media.kind')
    .executeTakeFirstOrThrow(createMediaNotFoundError);
  if (kind !== 'photo') throw new ApiError('unsupportedMediaType', 'key names a voice note');
  const { isCrop, confidence } = await getPhotoAnalysis(context, key, 'interactive');
  return { isCrop, confidence };
}
