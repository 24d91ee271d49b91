import { readFile } from 'node:fs/promises';
import process from 'node:process';
import { URL } from 'node:url';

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
  const [{ shape }] = session.inputMetadata;
  return {
    async embedPixels(pixels) {
      const { embedding } = await session.run({ pixels: new Tensor('uint8', pixels, shape) });
      return embedding.data;
    },
    close: () => session.release(),
  };
}
