import PQueue from 'p-queue';
import type { Encoder } from './encoder';
import type { PhotoInput } from './photo-classifier';
import { preprocessPhoto } from './preprocessing';

type Priority = PhotoInput['priority'];

/** Separate bounds keep a backlog of jobs from refusing a waiting farmer. */
export const QUEUE_CAPACITY: Record<Priority, number> = { interactive: 32, background: 16 };

/** Returns a function that embeds photos by priority, decoding one while another is encoded. */
export function createEmbeddingQueue(encoder: Pick<Encoder, 'embedPixels'>) {
  const decodingQueue = new PQueue({ concurrency: 1 });
  const encodingQueue = new PQueue({ concurrency: 1 });
  const pendingCounts: Record<Priority, number> = { interactive: 0, background: 0 };

  return async function embedPhoto(content: Buffer, priority: Priority): Promise<Float32Array> {
    if (pendingCounts[priority] >= QUEUE_CAPACITY[priority]) {
      throw new Error(`The inference queue is full: ${pendingCounts[priority]} ${priority} photos`);
    }
    const options = { priority: priority === 'interactive' ? 1 : 0, throwOnTimeout: true } as const;
    pendingCounts[priority]++;
    try {
      const pixels = await decodingQueue.add(() => preprocessPhoto(content), options);
      return await encodingQueue.add(() => encoder.embedPixels(pixels), options);
    } finally {
      pendingCounts[priority]--;
    }
  };
}
