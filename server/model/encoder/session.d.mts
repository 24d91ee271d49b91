import type { Encoder } from '../../src/vision/encoder';

/** The encoder in the calling thread, whose event loop it blocks during inference. */
export function createEncoderSession(modelDirectory: string, threadCount: number): Promise<Encoder>;
