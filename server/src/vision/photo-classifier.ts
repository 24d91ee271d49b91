import type { AiCandidate, CropCheckResult } from '@plotside/contract';

export interface PhotoAnalysis extends CropCheckResult {
  /** The encoder's pooled output. It is stored with the photo, so that each is embedded once. */
  embedding: Float32Array;
}

export interface Diagnosis {
  /** The most probable condition, or `null` when the model is unsure. */
  hint: string | null;
  /** At most three, best first. Empty for a crop that the model does not cover. */
  candidates: AiCandidate[];
}

export interface PhotoInput {
  /** An encoded image of any size. The server passes the output of `encodeClassifierInput`. */
  content: Buffer;
  /** The name that the file was uploaded with. */
  fileName: string;
  /** `interactive` requests, for which a farmer waits, run before `background` ones. */
  priority: 'interactive' | 'background';
}

export interface PhotoClassifier {
  /** Rejects when the queue is full or inference fails; the photo then stays unchecked. */
  analyzePhoto(photo: PhotoInput): Promise<PhotoAnalysis>;
  /** Combines the embeddings of one report's crop photos. */
  diagnoseReport(embeddings: readonly Float32Array[], cropId: string): Diagnosis;
}
