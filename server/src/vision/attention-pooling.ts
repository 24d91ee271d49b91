import { standardizeVector } from './features';
import type { AttentionPooling } from './heads';
import { addScaledVector, computeDotProduct, computeSoftmax, concatenateVectors } from './vector';

/** The mean of `patches`, weighted by the softmax of their dot products with `query`. */
function applyAttention(query: Float32Array, patches: readonly Float32Array[]) {
  const patchWeights = computeSoftmax(patches.map((patch) => computeDotProduct(query, patch)));
  const weightedMean = new Float32Array(query.length);
  patches.forEach((patch, index) => addScaledVector(weightedMean, patch, patchWeights[index]!));
  return { patchWeights, weightedMean };
}

/** One standardized mean per query, concatenated. A plain mean would dilute a small lesion. */
export function poolPatches(
  { queries, standardization }: AttentionPooling,
  patches: readonly Float32Array[],
) {
  const attentions = queries.map((query) => applyAttention(query, patches));
  const pooledPatches = concatenateVectors(
    attentions.map(({ weightedMean }) => standardizeVector(weightedMean, standardization)),
  );
  return { attentions, pooledPatches };
}
