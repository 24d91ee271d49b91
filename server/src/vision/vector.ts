/** The dot product over the length of `first`, which `second` may exceed. */
export function computeDotProduct(first: Float32Array, second: Float32Array): number {
  let sum = 0;
  let index = 0;
  // Unrolling halves the time of this loop, which dominates training.
  for (const end = first.length - 3; index < end; index += 4) {
    sum +=
      first[index]! * second[index]! +
      first[index + 1]! * second[index + 1]! +
      (first[index + 2]! * second[index + 2]! + first[index + 3]! * second[index + 3]!);
  }
  for (; index < first.length; index++) sum += first[index]! * second[index]!;
  return sum;
}

export function addScaledVector(target: Float32Array, source: Float32Array, scale: number): void {
  for (let index = 0; index < target.length; index++) target[index]! += scale * source[index]!;
}

export function concatenateVectors(vectors: readonly Float32Array[]): Float32Array {
  const result = new Float32Array(computeSum(vectors.map(({ length }) => length)));
  let offset = 0;
  for (const vector of vectors) {
    result.set(vector, offset);
    offset += vector.length;
  }
  return result;
}

export function normalizeVector(vector: Float32Array): Float32Array {
  const norm = Math.sqrt(computeDotProduct(vector, vector)) || 1;
  return vector.map((value) => value / norm);
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

export function computeSoftmax(logits: readonly number[]): number[] {
  const maximum = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maximum));
  const sum = computeSum(exponentials);
  return exponentials.map((value) => value / sum);
}

export interface LinearUnit {
  weights: Float32Array;
  bias: number;
}

export function computeLogit({ weights, bias }: LinearUnit, features: Float32Array): number {
  return computeDotProduct(weights, features) + bias;
}
