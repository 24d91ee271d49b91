import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { diagnosePhotos } from '../../src/vision/diagnosis';

const CLASS_NAMES = [
  'maize/healthy',
  'maize/rust',
  'maize/leaf_blight',
  'maize/streak_virus',
  'potato/early_blight',
  'potato/late_blight',
  'soybean/healthy',
];
const UNIT_NAMES = [...CLASS_NAMES, 'background', 'health'];

/** Each unit reads one feature, so a photo's features are its logits. */
const createUnit = (name) => ({
  weights: Float32Array.from(UNIT_NAMES, (other) => Number(other === name)),
  bias: 0,
});
const head = {
  classes: CLASS_NAMES.map((name) => {
    const [crop, condition] = name.split('/');
    return {
      crop,
      condition,
      ...createUnit(name),
      attentionWeights: createUnit(name).weights,
      centroid: Float32Array.of(1),
      minimumSimilarity: 0.5,
    };
  }),
  background: createUnit('background'),
  health: createUnit('health'),
  hintThreshold: 0.8,
};

function createPhoto(logits, similarity = 1, attentionLogits = logits) {
  return {
    diagnosis: Float32Array.from(UNIT_NAMES, (name) => logits[name] ?? 0),
    similarity: Float32Array.of(similarity),
    pooledPatches: Float32Array.from(UNIT_NAMES, (name) => attentionLogits[name] ?? 0),
  };
}

const rustPhoto = createPhoto({ 'maize/rust': 8, 'maize/leaf_blight': 3, 'maize/healthy': 1 });

describe('the diagnosis', () => {
  it("gives a hint and the three best conditions of the plot's crop", () => {
    const { hint, candidates } = diagnosePhotos(head, [rustPhoto], 'maize');
    expect(hint).toBe('rust');
    expect(candidates).toEqual(
      ['rust', 'leaf_blight', 'healthy'].map((condition) => ({
        condition,
        confidence: expect.any(Number),
      })),
    );
  });

  it.each([
    ['an unknown crop', [rustPhoto], 'quinoa'],
    ['a crop with one known condition', [createPhoto({ 'soybean/healthy': 9 })], 'soybean'],
    ['a report without photos', [], 'maize'],
  ])('gives no candidates for %s', (_, photos, cropId) => {
    expect(diagnosePhotos(head, photos, cropId)).toEqual({ hint: null, candidates: [] });
  });

  it.each(['maize/rust', 'background'])(
    'gains no certainty from the crop when the photo shows %s',
    (name) => {
      const photo = createPhoto({ [name]: 12, 'potato/late_blight': 6, health: -9 });
      const { hint, candidates } = diagnosePhotos(head, [photo], 'potato');
      expect(hint).toBeNull();
      expect(candidates[0].confidence).toBeLessThan(0.1);
    },
  );

  it('is unsure when the linear head and the attention head disagree', () => {
    const photo = createPhoto({ 'maize/rust': 8 }, 1, { 'maize/leaf_blight': 7, 'maize/rust': 2 });
    const { hint, candidates } = diagnosePhotos(head, [photo], 'maize');
    expect(hint).toBeNull();
    expect(candidates[1].confidence).toBeGreaterThan(0.2);
  });

  it('gives no hint that only the attention head is sure of', () => {
    const photo = createPhoto({ 'maize/rust': 8, 'maize/healthy': 7 }, 1, { 'maize/rust': 12 });
    const { hint, candidates } = diagnosePhotos(head, [photo], 'maize');
    expect(hint).toBeNull();
    expect(candidates[0].condition).toBe('rust');
  });

  it('gains no certainty from the attention head when the photo shows another crop', () => {
    const photo = createPhoto({ 'potato/late_blight': 12 }, 1, { 'maize/rust': 30 });
    expect(diagnosePhotos(head, [photo], 'maize').candidates[0].confidence).toBeLessThan(0.1);
  });

  it('is unsure of a photo that is far from the training photos', () => {
    const { hint, candidates } = diagnosePhotos(
      head,
      [createPhoto({ 'maize/rust': 20 }, 0.2)],
      'maize',
    );
    expect(hint).toBeNull();
    expect(candidates[0].confidence).toBeLessThanOrEqual(0.5);
  });

  it('ranks healthy first, without a hint, for a crop that has only diseases', () => {
    const photo = createPhoto({ 'potato/early_blight': 12, health: 4 });
    const { hint, candidates } = diagnosePhotos(head, [photo], 'potato');
    expect(hint).toBeNull();
    expect(candidates[0].condition).toBe('healthy');
  });

  it('ignores a field view beside a close-up', () => {
    const fieldPhoto = createPhoto({ background: 12 }, 0);
    expect(diagnosePhotos(head, [fieldPhoto, rustPhoto], 'maize')).toEqual(
      diagnosePhotos(head, [rustPhoto], 'maize'),
    );
  });

  it('is unsure when photos disagree', () => {
    const blightPhoto = createPhoto({ 'maize/leaf_blight': 9 });
    const { hint, candidates } = diagnosePhotos(head, [rustPhoto, blightPhoto], 'maize');
    expect(hint).toBeNull();
    expect(candidates.slice(0, 2).map(({ condition }) => condition)).toEqual([
      'leaf_blight',
      'rust',
    ]);
  });

  it('gives ordered probabilities, which repeating a photo does not change', () => {
    const logitArbitrary = fc.dictionary(
      fc.constantFrom(...UNIT_NAMES),
      fc.integer({ min: -30, max: 30 }),
    );
    fc.assert(
      fc.property(logitArbitrary, fc.constantFrom('maize', 'potato'), (logits, cropId) => {
        const photo = createPhoto(logits);
        const diagnosis = diagnosePhotos(head, [photo], cropId);
        const [first, second, third] = diagnosis.candidates.map(({ confidence }) => confidence);
        expect(first >= second && second >= third && third >= 0).toBe(true);
        expect(first + second + third).toBeLessThanOrEqual(1 + 1e-9);
        expect(diagnosePhotos(head, [photo, photo], cropId)).toEqual(diagnosis);
      }),
      { seed: 1 },
    );
  });
});
