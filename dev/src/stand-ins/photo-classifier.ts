import type { PhotoClassifier } from '@plotside/server/vision/photo-classifier';

const NOT_CROP_PATTERN = /wall|room|selfie|person|paper|screenshot|not.?crop/i;

/** Maize conditions, each with the word in a file name that selects it. */
const MAIZE_CONDITIONS = [
  { keyword: 'blight', condition: 'leaf_blight' },
  { keyword: 'spot', condition: 'gray_leaf_spot' },
  { keyword: 'rust', condition: 'rust' },
];
const CANDIDATE_CONFIDENCES = [0.78, 0.16, 0.04];

/** Decides from the file name alone: "wall.jpg" is no crop, and "maize-rust.jpg" shows rust. */
export const fileNameClassifier: PhotoClassifier = {
  analyzePhoto: ({ fileName }) =>
    Promise.resolve({
      isCrop: !NOT_CROP_PATTERN.test(fileName),
      confidence: 0.95,
      embedding: Float32Array.from(MAIZE_CONDITIONS, ({ keyword }) =>
        Number(fileName.toLowerCase().includes(keyword)),
      ),
    }),

  diagnoseReport(embeddings, cropId) {
    const named = MAIZE_CONDITIONS.find((_, index) =>
      embeddings.some((embedding) => embedding[index] === 1),
    );
    if (cropId !== 'maize' || !named) return { hint: null, candidates: [] };
    const ranking = [named, ...MAIZE_CONDITIONS.filter((entry) => entry !== named)];
    return {
      hint: named.condition,
      candidates: ranking.map(({ condition }, index) => ({
        condition,
        confidence: CANDIDATE_CONFIDENCES[index] ?? 0,
      })),
    };
  },
};
