import { extractFeatures, type Features, type Standardization } from '../../src/vision/features';
import { computeSum } from '../../src/vision/vector';
import type { EmbeddedView } from '../embedding-cache';

export interface Sample extends EmbeddedView {
  features: Features;
}

export function isOriginal(view: EmbeddedView): boolean {
  return view.recipeName === null;
}

export function fitStandardization(vectors: readonly Float32Array[]): Standardization {
  const computeMean = (getValue: (vector: Float32Array) => number) =>
    computeSum(vectors.map(getValue)) / vectors.length;
  const mean = new Float32Array(vectors[0]?.length ?? 1).map((_, index) =>
    computeMean((vector) => vector[index]!),
  );
  const deviation = mean.map(
    (center, index) => Math.sqrt(computeMean((vector) => (vector[index]! - center) ** 2)) || 1,
  );
  return { mean, deviation };
}

export function createSamples(
  views: readonly EmbeddedView[],
  standardization: Standardization,
): Sample[] {
  return views.map((view) => ({
    ...view,
    features: extractFeatures(view.embedding, standardization),
  }));
}

/** Groups `items`, in the order of their keys. */
export function groupByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): [string, Item[]][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(item);
  }
  return [...groups].sort(([first], [second]) => (first < second ? -1 : 1));
}
