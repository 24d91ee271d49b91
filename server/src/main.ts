import { access, constants, mkdir } from 'node:fs/promises';
import closeWithGrace from 'close-with-grace';
import { createServer } from './app';
import { readConfig } from './config';
import { createLogger, describeError } from './logger';
import { createDiskStorage } from './providers/disk-storage';
import { createGorushGateway } from './providers/gorush-gateway';
import { createOtpSender } from './providers/otp-sender';
import { loadPhotoClassifier } from './vision/onnx-classifier';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function prepareMediaDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    await access(directory, constants.W_OK);
  } catch (cause) {
    throw new Error('MEDIA_DIRECTORY is not a writable directory', { cause });
  }
}

async function startServer(): Promise<void> {
  const config = readConfig(process.env);
  const logger = createLogger(config.logLevel);
  await prepareMediaDirectory(config.mediaDirectory);
  const photoClassifier = await loadPhotoClassifier({ modelDirectory: config.modelDirectory });
  const server = await createServer({
    settings: config.settings,
    logger,
    otpSender: createOtpSender(config),
    pushGateway: createGorushGateway(config.pushGateway, logger),
    mediaStorage: createDiskStorage(config.mediaDirectory),
    photoClassifier,
  });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    logger[err ? 'fatal' : 'info']({ err, signal }, 'Shutting down');
    await server.close();
    await photoClassifier.close();
  });
  await server.listen(config.host, config.port).catch((cause: unknown) => {
    throw new Error('Cannot listen on HOST and PORT', { cause });
  });
  const lockError = await server.lockConflict;
  await server.close();
  throw lockError;
}

await startServer().catch((error: unknown) => {
  console.error(describeError(error));
  process.exit(1);
});
