// Runs the encoder for `src/vision/encoder.ts`. It is plain JavaScript, so that Node starts it
// unchanged from the sources and from the bundle. A failure ends the process with an exit code.
/* global process */
import { createEncoderSession } from './session.mjs';

const [modelDirectory = '', threadCount] = process.argv.slice(2);
const session = await createEncoderSession(modelDirectory, Number(threadCount));

process.on('message', async (/** @type {Uint8Array} */ pixels) => {
  const embedding = await session.embedPixels(pixels);
  if (process.connected) process.send?.(embedding);
});
process.send?.('ready');
