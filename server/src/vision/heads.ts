import { z } from 'zod';

const INT16_MAXIMUM = 32_767;

/** A vector, stored as base64 of little-endian 16-bit integers and their common scale. */
const vectorCodec = z.codec(
  z.object({ scale: z.number(), values: z.string() }),
  z.custom<Float32Array>((value) => value instanceof Float32Array),
  {
    decode({ scale, values }) {
      const bytes = Buffer.from(values, 'base64');
      return new Float32Array(bytes.length / 2).map(
        (_, index) => bytes.readInt16LE(index * 2) * scale,
      );
    },
    encode(vector) {
      const scale = Math.max(...vector.map(Math.abs)) / INT16_MAXIMUM || 1;
      const bytes = Buffer.alloc(vector.length * 2);
      vector.forEach((value, index) => bytes.writeInt16LE(Math.round(value / scale), index * 2));
      return { scale, values: bytes.toString('base64') };
    },
  },
);

const linearUnitSchema = z.object({ weights: vectorCodec, bias: z.number() });
const standardizationSchema = z.object({ mean: vectorCodec, deviation: vectorCodec });

/** The format of `model/heads.json`. `parse` reads it and `encode` produces it. */
export const headsSchema = z.object({
  trainingSources: z.array(z.string()),
  standardization: standardizationSchema,
  /** The calibrated log-odds that a photo shows a crop. */
  cropCheck: z.object({
    ...linearUnitSchema.shape,
    /** The centroids of the crop photos, by source, category and crop. */
    prototypes: z.array(vectorCodec),
    similarityWeight: z.number(),
  }),
  diagnosis: z.object({
    classes: z.array(
      z.object({
        crop: z.string(),
        condition: z.string(),
        ...linearUnitSchema.shape,
        /** Weights on the output of `pooling`. They compare only the classes of one crop. */
        attentionWeights: vectorCodec,
        centroid: vectorCodec,
        /** A photo whose cosine with `centroid` is lower is out of the class's distribution. */
        minimumSimilarity: z.number(),
      }),
    ),
    pooling: z.object({ queries: z.array(vectorCodec), standardization: standardizationSchema }),
    /** The class of photos with nothing to diagnose, such as field views and produce. */
    background: linearUnitSchema,
    /** The log-odds that a plant of any crop is healthy. */
    health: linearUnitSchema,
    hintThreshold: z.number(),
  }),
});

export type Heads = z.output<typeof headsSchema>;
export type CropCheckHead = Heads['cropCheck'];
export type DiagnosisHead = Heads['diagnosis'];
export type AttentionPooling = DiagnosisHead['pooling'];
