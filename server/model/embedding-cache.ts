import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { loadEncoder, resolveEncoderFile } from '../src/vision/encoder';
import { EMBEDDING_SIZE, type EncodedPhoto, splitEncoderOutput } from '../src/vision/features';
import { DEFAULT_MODEL_DIRECTORY, downloadModel } from '../src/vision/model-download';
import { preprocessPhoto } from '../src/vision/preprocessing';
import type { View } from './augmentation/views';

const CACHE_ROOT = '.cache/embeddings';
const PROGRESS_INTERVAL = 500;

/** Patches take 400 kB a photo, so `patches` is empty except for original photos with a condition. */
export type EmbeddedView = View & EncodedPhoto;

function hashContent(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

async function readPixels(view: View): Promise<Buffer> {
  try {
    return await preprocessPhoto(await view.readImage());
  } catch (cause) {
    throw new Error(`Cannot read the image ${view.absolutePath}`, { cause });
  }
}

/** Embeds as the server does. Results are cached on disk by graph and by input pixels. */
export async function embedViews(views: readonly View[]): Promise<EmbeddedView[]> {
  const modelDirectory = process.env.MODEL_DIRECTORY || DEFAULT_MODEL_DIRECTORY;
  await downloadModel(modelDirectory);
  const encoder = await loadEncoder(modelDirectory);
  const graphHash = hashContent(await readFile(resolveEncoderFile('graph.onnx')));
  await mkdir(path.join(CACHE_ROOT, graphHash), { recursive: true });

  const embeddedViews: EmbeddedView[] = [];
  for (const [index, view] of views.entries()) {
    if (index % PROGRESS_INTERVAL === 0)
      console.error(`Embedding images: ${index} of ${views.length}`);
    const pixels = await readPixels(view);
    const hasPatches = view.recipeName === null && view.condition !== '';
    const fileName = hashContent(pixels) + (hasPatches ? '.patches' : '');
    const cachePath = path.join(CACHE_ROOT, graphHash, fileName);
    if (!existsSync(cachePath)) {
      const partialPath = `${cachePath}.${process.pid}.partial`;
      const output = await encoder.embedPixels(pixels);
      await writeFile(partialPath, hasPatches ? output : output.subarray(0, EMBEDDING_SIZE));
      await rename(partialPath, cachePath);
    }
    const cachedOutput = new Float32Array(new Uint8Array(await readFile(cachePath)).buffer);
    embeddedViews.push({ ...view, ...splitEncoderOutput(cachedOutput) });
  }
  await encoder.close();
  return embeddedViews;
}
