import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const identifierSchema = z.string().regex(/^[a-z0-9_]*$/, 'Expected lower snake_case or empty');

const rowSchema = z.object({
  file: z.string().min(1),
  split: z.enum(['train', 'validation']),
  is_crop: z.enum(['0', '1']),
  category: identifierSchema,
  crop: identifierSchema,
  condition: identifierSchema,
  source: z.string().min(1),
});

export interface LabelledPhoto extends Omit<z.infer<typeof rowSchema>, 'is_crop'> {
  isCrop: boolean;
  absolutePath: string;
}

/** Reads `labels.csv` of `directory`. An unknown `crop` or `condition` is the empty string. */
export async function readDataset(directory: string): Promise<LabelledPhoto[]> {
  const labelsPath = path.join(directory, 'labels.csv');
  const rows = parse(await readFile(labelsPath), {
    columns: true,
    bom: true,
    trim: true,
    skip_empty_lines: true,
  });
  return rows.map((row, index) => {
    const result = rowSchema.safeParse(row);
    if (!result.success) {
      throw new Error(
        `Invalid row ${index + 2} of ${labelsPath}:\n${z.prettifyError(result.error)}`,
      );
    }
    const { is_crop, ...labels } = result.data;
    return {
      ...labels,
      isCrop: is_crop === '1',
      absolutePath: path.resolve(directory, labels.file),
    };
  });
}
