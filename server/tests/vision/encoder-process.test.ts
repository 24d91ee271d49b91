import { fileURLToPath } from 'node:url';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startEncoderProcess } from '../../src/vision/encoder';

const SCRIPT_PATH = fileURLToPath(new URL('echo-process.mjs', import.meta.url));

async function startEncoder() {
  const encoder = await startEncoderProcess(SCRIPT_PATH, []);
  onTestFinished(() => encoder.close());
  return encoder;
}

describe('the encoder process', () => {
  it('returns an embedding that fills its own buffer', async () => {
    const encoder = await startEncoder();
    const embedding = await encoder.embedPixels(Uint8Array.of(1, 2, 3));
    expect([...new Float32Array(embedding.buffer)]).toEqual([1, 2, 3]);
  });

  it('rejects the photo during which it crashes, and restarts for the next', async () => {
    const encoder = await startEncoder();
    await expect(encoder.embedPixels(new Uint8Array())).rejects.toThrow('ended with 7');
    expect(await encoder.embedPixels(Uint8Array.of(9))).toEqual(Float32Array.of(9));
  });

  it('rejects when the process cannot start', async () => {
    await expect(startEncoderProcess(SCRIPT_PATH, ['fail'])).rejects.toThrow('ended with 3');
  });
});
