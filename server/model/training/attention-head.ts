import { poolPatches } from '../../src/vision/attention-pooling';
import type { AttentionPooling } from '../../src/vision/heads';
import { addScaledVector, computeDotProduct, computeSoftmax } from '../../src/vision/vector';
import { createRandom, type Random, shuffleByKey } from '../random';
import { fitStandardization, isOriginal, type Sample } from './samples';

const QUERY_COUNT = 4;
const EPOCH_COUNT = 12;
/** Each step sees this many of a photo's patches, which regularizes and saves time. */
const SAMPLED_PATCH_COUNT = 64;
const INITIAL_QUERY_RANGE = 0.02;
const QUERY_LEARNING_RATE = 0.01;
const CLASS_LEARNING_RATE = 0.001;
/** The L2 coefficients, against the sum of the examples' losses. */
const QUERY_REGULARIZATION = 17;
const CLASS_REGULARIZATION = 40;

/** An odd stride repeats no patch, because the patch count is a power of two. */
function samplePatches(patches: readonly Float32Array[], random: Random): Float32Array[] {
  const start = random.nextInteger(0, patches.length - 1);
  const stride = 2 * random.nextInteger(0, patches.length - 1) + 1;
  return Array.from(
    { length: SAMPLED_PATCH_COUNT },
    (_, index) => patches[(start + index * stride) % patches.length]!,
  );
}

/** Backpropagates `pooledGradient`, the loss's derivative by `pooledPatches`, to each query. */
function computeQueryGradients(
  { standardization: { deviation } }: AttentionPooling,
  patches: readonly Float32Array[],
  attentions: ReturnType<typeof poolPatches>['attentions'],
  pooledGradient: Float32Array,
): Float32Array[] {
  return attentions.map(({ patchWeights, weightedMean }, queryIndex) => {
    const meanGradient = deviation.map(
      (value, index) => pooledGradient[queryIndex * deviation.length + index]! / value,
    );
    const baseline = computeDotProduct(meanGradient, weightedMean);
    const gradient = new Float32Array(deviation.length);
    patches.forEach((patch, index) => {
      const difference = computeDotProduct(meanGradient, patch) - baseline;
      addScaledVector(gradient, patch, patchWeights[index]! * difference);
    });
    // Dividing by the variance gives the step that standardized patches would give.
    return gradient.map((value, index) => value / deviation[index]! ** 2);
  });
}

/**
 * Trains the queries, which all crops share, and one weight vector for each of `classGroups`, by
 * seeded stochastic gradient descent on a softmax over the classes of each photo's crop.
 */
export function fitAttentionHead(classGroups: readonly (readonly Sample[])[]): {
  pooling: AttentionPooling;
  classWeights: Float32Array[];
} {
  const random = createRandom('attention');
  const examples = classGroups.flatMap((group, classIndex) =>
    group.filter(isOriginal).map((sample) => ({ ...sample, classIndex })),
  );
  const standardization = fitStandardization(
    examples.map(({ patches }) => random.pickItem(patches)),
  );
  const queries = Array.from({ length: QUERY_COUNT }, () =>
    standardization.deviation.map((value) => (INITIAL_QUERY_RANGE * random.nextFloat(-1)) / value),
  );
  const pooling = { queries, standardization };
  const classes = classGroups.map(([first]) => ({
    crop: first!.crop,
    weights: new Float32Array(QUERY_COUNT * standardization.mean.length),
    decay: CLASS_REGULARIZATION / examples.filter(({ crop }) => crop === first!.crop).length,
  }));

  let step = 0;
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const example of shuffleByKey(examples, ({ file }) => `${epoch}:${file}`)) {
      const rateFactor = 1 - step++ / (EPOCH_COUNT * examples.length);
      const patches = samplePatches(example.patches, random);
      const { attentions, pooledPatches } = poolPatches(pooling, patches);
      const cropClasses = classes.filter(({ crop }) => crop === example.crop);
      const errors = computeSoftmax(
        cropClasses.map(({ weights }) => computeDotProduct(weights, pooledPatches)),
      );
      errors[cropClasses.indexOf(classes[example.classIndex]!)]! -= 1;

      const pooledGradient = new Float32Array(pooledPatches.length);
      const classRate = rateFactor * CLASS_LEARNING_RATE;
      cropClasses.forEach(({ weights, decay }, index) => {
        addScaledVector(pooledGradient, weights, errors[index]!);
        addScaledVector(weights, weights, -classRate * decay);
        addScaledVector(weights, pooledPatches, -classRate * errors[index]!);
      });
      const gradients = computeQueryGradients(pooling, patches, attentions, pooledGradient);
      const queryRate = rateFactor * QUERY_LEARNING_RATE;
      queries.forEach((query, index) => {
        addScaledVector(query, query, (-queryRate * QUERY_REGULARIZATION) / examples.length);
        addScaledVector(query, gradients[index]!, -queryRate);
      });
    }
  }
  return { pooling, classWeights: classes.map(({ weights }) => weights) };
}
