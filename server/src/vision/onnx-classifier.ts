import storedHeads from '../../model/heads.json' with { type: 'json' };
import { poolPatches } from './attention-pooling';
import { computeCropLogit, getCropCheckResult } from './crop-check';
import { diagnosePhotos } from './diagnosis';
import { createEmbeddingQueue } from './embedding-queue';
import { type Encoder, loadEncoder } from './encoder';
import { EMBEDDING_SIZE, extractFeatures, splitEncoderOutput } from './features';
import { type Heads, headsSchema } from './heads';
import type { PhotoClassifier } from './photo-classifier';
import { computeSum, concatenateVectors } from './vector';

export interface OnnxPhotoClassifier extends PhotoClassifier {
  /** Stops the encoder process, which otherwise ends with this process. */
  close(): Promise<void>;
}

export function loadHeads(): Heads {
  return headsSchema.parse(storedHeads);
}

export function createPhotoClassifier(encoder: Encoder, heads: Heads): OnnxPhotoClassifier {
  const embedPhoto = createEmbeddingQueue(encoder);
  const { pooling } = heads.diagnosis;
  // Pooled patches are valid only for the queries that pooled them, so the stored vector ends
  // with a checksum of those.
  const checksum = Float32Array.of(computeSum(pooling.queries.flatMap((query) => [...query])));
  return {
    async analyzePhoto({ content, priority }) {
      const { embedding, patches } = splitEncoderOutput(await embedPhoto(content, priority));
      const features = extractFeatures(embedding, heads.standardization);
      const { pooledPatches } = poolPatches(pooling, patches);
      return {
        ...getCropCheckResult(computeCropLogit(heads.cropCheck, features)),
        embedding: concatenateVectors([embedding, pooledPatches, checksum]),
      };
    },
    diagnoseReport(embeddings, cropId) {
      const photos = embeddings
        .filter((stored) => stored.at(-1) === checksum[0])
        .map((stored) => ({
          ...extractFeatures(stored.subarray(0, EMBEDDING_SIZE), heads.standardization),
          pooledPatches: stored.subarray(EMBEDDING_SIZE, -1),
        }));
      return diagnosePhotos(heads.diagnosis, photos, cropId);
    },
    close: () => encoder.close(),
  };
}

/** Rejects, with a message that says how to get the model, if `modelDirectory` lacks it. */
export async function loadPhotoClassifier(options: {
  modelDirectory: string;
}): Promise<OnnxPhotoClassifier> {
  return createPhotoClassifier(await loadEncoder(options.modelDirectory), loadHeads());
}
