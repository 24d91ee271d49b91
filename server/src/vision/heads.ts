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

/** The format of `model/heads.json`. `parse` reads it and `encode` produces it. */
export const headsSchema = z.object({
  trainingSources: z.array(z.string()),
  standardization: z.object({ mean: vectorCodec, deviation: vectorCodec }),
  /** The calibrated log-odds that a photo shows a crop. */
  cropCheck: linearUnitSchema,
  diagnosis: z.object({
    classes: z.array(
      z.object({
        crop: z.string(),
        condition: z.string(),
        ...linearUnitSchema.shape,
        centroid: vectorCodec,
        /** A photo whose cosine with `centroid` is lower is out of the class's distribution. */
        minimumSimilarity: z.number(),
      }),
    ),
    /** The class of photos with nothing to diagnose, such as field views and produce. */
    background: linearUnitSchema,
    /** The log-odds that a plant of any crop is healthy. */
    health: linearUnitSchema,
    hintThreshold: z.number(),
  }),
});

export type Heads = z.output<typeof headsSchema>;
export type DiagnosisHead = Heads['diagnosis'];
