import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createEmbeddingQueue, QUEUE_CAPACITY } from '../../src/vision/embedding-queue';

// Decoding is replaced, so that the order of inference depends on the queue alone.
vi.mock('../../src/vision/preprocessing', () => ({ preprocessPhoto: async (content) => content }));

describe('the embedding queue', () => {
  let encodedNames, releaseEncoder, embedNamed;

  beforeEach(() => {
    encodedNames = [];
    const released = new Promise((resolve) => (releaseEncoder = resolve));
    const embedPhoto = createEmbeddingQueue({
      async embedPixels(pixels) {
        encodedNames.push(String(pixels));
        await released;
        if (String(pixels) === 'broken') throw new Error('inference failed');
        return Float32Array.of(pixels.length);
      },
    });
    embedNamed = (name, priority) => embedPhoto(Buffer.from(name), priority);
  });

  const fillQueue = (priority) =>
    Array.from({ length: QUEUE_CAPACITY[priority] }, () => embedNamed('queued', priority));

  it('runs one photo at a time, and a waiting farmer before earlier jobs', async () => {
    const pending = ['job 1', 'job 2', 'job 3'].map((name) => embedNamed(name, 'background'));
    await new Promise(setImmediate);
    pending.push(embedNamed('farmer 1', 'interactive'), embedNamed('farmer 2', 'interactive'));
    await new Promise(setImmediate);
    expect(encodedNames).toEqual(['job 1']);
    releaseEncoder();
    await Promise.all(pending);
    expect(encodedNames).toEqual(['job 1', 'farmer 1', 'farmer 2', 'job 2', 'job 3']);
  });

  it('rejects at once when full, and accepts again when drained', async () => {
    const pending = fillQueue('interactive');
    await expect(embedNamed('extra', 'interactive')).rejects.toThrow('queue is full');
    releaseEncoder();
    await Promise.all(pending);
    expect(await embedNamed('extra', 'interactive')).toEqual(Float32Array.of(5));
  });

  it('accepts a farmer while the background queue is full', async () => {
    fillQueue('background');
    await expect(embedNamed('extra', 'background')).rejects.toThrow('queue is full');
    const farmerResult = embedNamed('farmer', 'interactive');
    releaseEncoder();
    expect(await farmerResult).toEqual(Float32Array.of(6));
  });

  it('loses no capacity to failures', async () => {
    releaseEncoder();
    for (let index = 0; index <= QUEUE_CAPACITY.interactive; index++) {
      await expect(embedNamed('broken', 'interactive')).rejects.toThrow('inference failed');
    }
    expect(await embedNamed('leaf', 'interactive')).toEqual(Float32Array.of(4));
  });
});
