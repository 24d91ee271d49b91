import storedHeads from '../../model/heads.json' with { type: 'json' };
import { getCropCheckResult } from './crop-check';
import { diagnosePhotos } from './diagnosis';
import { createEmbeddingQueue } from './embedding-queue';
import { type Encoder, loadEncoder } from './encoder';
import { EMBEDDING_SIZE, extractFeatures } from './features';
import { type Heads, headsSchema } from './heads';
import type { PhotoClassifier } from './photo-classifier';
import { computeLogit } from './vector';

export interface OnnxPhotoClassifier extends PhotoClassifier {
  /** Stops the encoder process, which otherwise ends with this process. */
  close(): Promise<void>;
}

export function loadHeads(): Heads {
  return headsSchema.parse(storedHeads);
}

export function createPhotoClassifier(encoder: Encoder, heads: Heads): OnnxPhotoClassifier {
  const embedPhoto = createEmbeddingQueue(encoder);
  return {
    async analyzePhoto({ content, priority }) {
      const embedding = await embedPhoto(content, priority);
      const features = extractFeatures(embedding, heads.standardization);
      return {
        ...getCropCheckResult(computeLogit(heads.cropCheck, features.cropCheck)),
        embedding,
      };
    },
    diagnoseReport(embeddings, cropId) {
      // An embedding of another size was stored by another classifier.
      const photos = embeddings
        .filter((embedding) => embedding.length === EMBEDDING_SIZE)
        .map((embedding) => extractFeatures(embedding, heads.standardization));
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
