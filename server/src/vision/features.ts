import { normalizeVector } from './vector';

// An embedding has seven blocks: the class token; the attention-weighted patch means of layers
// 12, 11 and 10; the weighted patch deviations of layers 12 and 10; the patch mean of layer 8.
// The first blocks say what the subject is and the last describe its texture, so each head
// reads a prefix. In the encoder's output, one block per patch token of layer 11 follows.
const BLOCK_SIZE = 384;
const BLOCK_COUNTS = { similarity: 2, cropCheck: 4, diagnosis: 7 };

export const EMBEDDING_SIZE = BLOCK_COUNTS.diagnosis * BLOCK_SIZE;

/** Per-dimension statistics of the training vectors. */
export interface Standardization {
  mean: Float32Array;
  deviation: Float32Array;
}

/** Unit vectors. */
export type Features = Record<keyof typeof BLOCK_COUNTS, Float32Array>;

export interface EncodedPhoto {
  embedding: Float32Array;
  patches: Float32Array[];
}

export function splitEncoderOutput(output: Float32Array): EncodedPhoto {
  const patches = [];
  for (let offset = EMBEDDING_SIZE; offset < output.length; offset += BLOCK_SIZE) {
    patches.push(output.subarray(offset, offset + BLOCK_SIZE));
  }
  return { embedding: output.subarray(0, EMBEDDING_SIZE), patches };
}

export function standardizeVector(
  vector: Float32Array,
  { mean, deviation }: Standardization,
): Float32Array {
  return vector.map((value, index) => (value - mean[index]!) / deviation[index]!);
}

export function extractFeatures(
  embedding: Float32Array,
  standardization: Standardization,
): Features {
  if (embedding.length !== EMBEDDING_SIZE) {
    throw new RangeError(`embedding has ${embedding.length} values, expected ${EMBEDDING_SIZE}`);
  }
  const standardized = standardizeVector(embedding, standardization);
  const takeBlocks = (count: number) =>
    normalizeVector(standardized.subarray(0, count * BLOCK_SIZE));
  return {
    similarity: takeBlocks(BLOCK_COUNTS.similarity),
    cropCheck: takeBlocks(BLOCK_COUNTS.cropCheck),
    diagnosis: takeBlocks(BLOCK_COUNTS.diagnosis),
  };
}
