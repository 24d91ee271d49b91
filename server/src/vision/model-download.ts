import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

export const DEFAULT_MODEL_DIRECTORY = path.resolve('.data/model');

export interface PinnedFile {
  url: string;
  sha256: string;
  byteCount: number;
}

/** `model/encoder/graph.onnx` refers to this file by name and by byte offsets. */
const WEIGHTS_FILE_NAME = 'model.safetensors';
const ENCODER_WEIGHTS: PinnedFile = {
  url: 'https://huggingface.co/facebook/dinov2-small/resolve/ed25f3a31f01632728cabb09d1542f84ab7b0056/model.safetensors',
  sha256: 'ae1e99fcefd534ed978cdeb8326f08030c96e28b7a81ffcbc98a857c84d14be1',
  byteCount: 88_249_960,
};

interface DownloadOptions {
  weights?: PinnedFile;
  /** Called once for each tenth of the file. */
  onProgress?: (percentage: number) => void;
}

function printProgress(percentage: number): void {
  const megabytes = Math.round(ENCODER_WEIGHTS.byteCount / 1e6);
  console.log(`Downloading the photo model (${megabytes} MB): ${percentage}%`);
}

async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

export async function assertModelPresent(modelDirectory: string): Promise<void> {
  const weightsPath = path.resolve(modelDirectory, WEIGHTS_FILE_NAME);
  const exists = existsSync(weightsPath);
  if (exists && (await hashFile(weightsPath)) === ENCODER_WEIGHTS.sha256) return;
  throw new Error(
    `The photo model ${weightsPath} ${exists ? 'has the wrong checksum' : 'is missing'}. ` +
      'Run `npm run model:download`, or set MODEL_DIRECTORY to a directory that holds it.',
  );
}

/** Downloads the encoder's weights, unless `modelDirectory` already has a verified copy. */
export async function downloadModel(
  modelDirectory: string,
  { weights = ENCODER_WEIGHTS, onProgress = printProgress }: DownloadOptions = {},
): Promise<void> {
  const weightsPath = path.join(modelDirectory, WEIGHTS_FILE_NAME);
  if (existsSync(weightsPath) && (await hashFile(weightsPath)) === weights.sha256) return;

  async function* trackProgress(chunks: AsyncIterable<Uint8Array>) {
    let receivedByteCount = 0;
    let reportedPercentage = -1;
    for await (const chunk of chunks) {
      receivedByteCount += chunk.length;
      if (receivedByteCount > weights.byteCount) {
        throw new Error(`the response exceeds ${weights.byteCount} bytes`);
      }
      const percentage = Math.floor((receivedByteCount / weights.byteCount) * 10) * 10;
      if (percentage > reportedPercentage) onProgress(percentage);
      reportedPercentage = percentage;
      yield chunk;
    }
  }

  await mkdir(modelDirectory, { recursive: true });
  const partialPath = `${weightsPath}.${randomUUID()}.partial`;
  try {
    const response = await fetch(weights.url);
    if (!response.ok || !response.body) throw new Error(`HTTP status ${response.status}`);
    await pipeline(trackProgress(response.body), createWriteStream(partialPath));
    const sha256 = await hashFile(partialPath);
    if (sha256 !== weights.sha256) {
      throw new Error(`SHA-256 is ${sha256}, expected ${weights.sha256}`);
    }
    await rename(partialPath, weightsPath);
  } catch (cause) {
    throw new Error(`Cannot download ${weights.url}: ${(cause as Error).message}`, { cause });
  } finally {
    await rm(partialPath, { force: true });
  }
}
