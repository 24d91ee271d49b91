import {
  addScaledVector,
  computeLogit,
  computeSigmoid,
  computeSum,
  type LinearUnit,
  normalizeVector,
} from '../../src/vision/vector';
import { shuffleByKey } from '../random';

const EPOCH_COUNT = 8;
const BIAS_RATE_FACTOR = 0.1;
const NEGLIGIBLE_GRADIENT = 3e-3;
/** Weight decay touches every weight, so it is applied once in this many steps. */
const DECAY_INTERVAL = 50;

interface Objective<Example> {
  unitCount: number;
  learningRate: number;
  /** The L2 coefficient, against the sum of the examples' losses. */
  regularization: number;
  /** The derivative of one example's loss by each logit. */
  computeGradients(example: Example, logits: number[]): number[];
}

/** The unit vector along the mean of `vectors`. */
export function computeCentroid(vectors: readonly Float32Array[]): Float32Array {
  const sum = new Float32Array(vectors[0]!.length);
  for (const vector of vectors) addScaledVector(sum, vector, 1);
  return normalizeVector(sum);
}

/** Seeded stochastic gradient descent, with a learning rate that falls linearly to zero. */
export function fitLinearUnits<Example extends { features: Float32Array }>(
  examples: readonly Example[],
  objective: Objective<Example>,
): LinearUnit[] {
  const units = Array.from({ length: objective.unitCount }, () => ({
    weights: new Float32Array(examples[0]?.features.length ?? 1),
    bias: 0,
  }));
  let step = 0;
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const [, example] of shuffleByKey(
      [...examples.entries()],
      ([index]) => `${epoch}:${index}`,
    )) {
      const rate = objective.learningRate * (1 - step++ / (EPOCH_COUNT * examples.length));
      const logits = units.map((unit) => computeLogit(unit, example.features));
      objective.computeGradients(example, logits).forEach((gradient, index) => {
        if (Math.abs(gradient) < NEGLIGIBLE_GRADIENT) return;
        addScaledVector(units[index]!.weights, example.features, -rate * gradient);
        units[index]!.bias -= rate * gradient * BIAS_RATE_FACTOR;
      });
      if (step % DECAY_INTERVAL === 0) {
        const decay = Math.expm1(
          (-rate * objective.regularization * DECAY_INTERVAL) / examples.length,
        );
        for (const { weights } of units) addScaledVector(weights, weights, decay);
      }
    }
  }
  return units;
}

interface WeightedLabel {
  isPositive: boolean;
  weight: number;
}

/** Rescales the weights to a mean of 1, with `positiveShare` of their sum on the positives. */
export function applyPrior<Example extends WeightedLabel>(
  examples: readonly Example[],
  positiveShare: number,
): Example[] {
  const sumWeights = (isPositive: boolean) =>
    computeSum(examples.map((example) => (example.isPositive === isPositive ? example.weight : 0)));
  const positiveScale = (examples.length * positiveShare) / sumWeights(true);
  const negativeScale = (examples.length * (1 - positiveShare)) / sumWeights(false);
  return examples.map((example) => ({
    ...example,
    weight: example.weight * (example.isPositive ? positiveScale : negativeScale),
  }));
}

/** An example's `offset` is a fixed term of its logit, which the returned unit leaves out. */
export function fitLogisticRegression(
  examples: readonly (WeightedLabel & { features: Float32Array; offset?: number })[],
  options: { regularization: number; learningRate: number },
): LinearUnit {
  return fitLinearUnits(examples, {
    ...options,
    unitCount: 1,
    computeGradients: ({ isPositive, weight, offset = 0 }, logits) =>
      logits.map((logit) => weight * (computeSigmoid(logit + offset) - Number(isPositive))),
  })[0]!;
}
