import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { assertModelPresent } from './model-download';

export const ENCODER_THREAD_COUNT = Math.min(4, availableParallelism());
const RESPONSE_TIMEOUT_MS = 60_000;

export interface Encoder {
  /** From `preprocessPhoto`'s output to `splitEncoderOutput`'s input. Calls must not overlap. */
  embedPixels(pixels: Uint8Array): Promise<Float32Array>;
  close(): Promise<void>;
}

/** The path of a file of `model/encoder`, from the sources and from the bundle alike. */
export function resolveEncoderFile(fileName: string): string {
  return createRequire(import.meta.url).resolve(`#encoder/${fileName}`);
}

/** Waits for the next message. Only during this wait does `child` keep the parent alive. */
async function receiveMessage(child: ChildProcess): Promise<unknown> {
  const listeners = new AbortController();
  const timeout = setTimeout(() => child.kill('SIGKILL'), RESPONSE_TIMEOUT_MS);
  child.ref();
  try {
    const eventArguments: unknown[] = await Promise.race([
      once(child, 'message', listeners),
      once(child, 'exit', listeners).then(() => {
        throw new Error(`The encoder process ended with ${child.signalCode ?? child.exitCode}`);
      }),
    ]);
    return eventArguments[0];
  } finally {
    listeners.abort();
    clearTimeout(timeout);
    child.unref();
    child.channel?.unref();
  }
}

/**
 * Runs `scriptPath` in a child process, because onnxruntime-node blocks its calling thread and a
 * native crash must not stop the server. After a crash, the next call starts a new process.
 */
export async function startEncoderProcess(scriptPath: string, args: string[]): Promise<Encoder> {
  async function spawnChild(): Promise<ChildProcess> {
    const spawned = fork(scriptPath, args, { execArgv: [], serialization: 'advanced' });
    await receiveMessage(spawned);
    return spawned;
  }

  let child = await spawnChild();
  const isRunning = () => child.connected && child.exitCode === null && child.signalCode === null;
  return {
    async embedPixels(pixels) {
      if (!isRunning()) child = await spawnChild();
      const recipient = child;
      recipient.send(pixels, (error) => error && recipient.kill('SIGKILL'));
      // The received array is a view into the IPC buffer; the copy owns its `buffer`.
      return ((await receiveMessage(recipient)) as Float32Array).slice();
    },
    async close() {
      if (!isRunning()) return;
      child.ref();
      child.kill();
      await once(child, 'exit');
    },
  };
}

export async function loadEncoder(modelDirectory: string): Promise<Encoder> {
  await assertModelPresent(modelDirectory);
  return startEncoderProcess(resolveEncoderFile('process.mjs'), [
    path.resolve(modelDirectory),
    String(ENCODER_THREAD_COUNT),
  ]);
}
