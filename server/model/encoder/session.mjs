import assert from 'node:assert';
import { readFile } from 'node:fs/promises';
import process from 'node:process';
import { URL } from 'node:url';

/**
 * Loads the encoder in the calling thread, whose event loop it blocks during inference.
 * @param {string} modelDirectory
 * @param {number} threadCount
 * @returns {Promise<import('../../src/vision/encoder').Encoder>}
 */
export async function createEncoderSession(modelDirectory, threadCount) {
  // The native library reads this variable when it loads.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  const graph = await readFile(new URL('graph.onnx', import.meta.url));
  const session = await InferenceSession.create(graph, {
    intraOpNumThreads: threadCount,
    extra: {
      session: {
        model_external_initializers_file_folder_path: modelDirectory,
        // Spinning threads would take the cores from the API and from image decoding.
        intra_op: { allow_spinning: '0' },
      },
    },
  });
  const [input] = session.inputMetadata;
  assert(input?.isTensor, 'Expected graph.onnx to have a tensor input');
  return {
    async embedPixels(pixels) {
      const { embedding } = await session.run({
        pixels: new Tensor('uint8', pixels, input.shape.map(Number)),
      });
      assert(embedding?.data instanceof Float32Array, 'Expected the float32 output "embedding"');
      return embedding.data;
    },
    close: () => session.release(),
  };
}
