import path from 'node:path';
import { createServer } from '@plotside/server/app';
import { DEFAULT_MODEL_DIRECTORY, downloadModel } from '@plotside/server/vision/model-download';
import { loadPhotoClassifier } from '@plotside/server/vision/onnx-classifier';
import type { PhotoClassifier } from '@plotside/server/vision/photo-classifier';
import closeWithGrace from 'close-with-grace';
import { createDatabaseIfMissing, DATABASE_URL } from './databases';
import { seedEmptyDatabase } from './seed';
import { fileNameClassifier } from './stand-ins/photo-classifier';
import { createStandInDependencies } from './stand-ins/server-dependencies';
import { testLogins } from './test-logins';

async function loadClassifierOrStandIn(): Promise<PhotoClassifier> {
  const modelDirectory = process.env.MODEL_DIRECTORY || DEFAULT_MODEL_DIRECTORY;
  try {
    await downloadModel(modelDirectory);
    return await loadPhotoClassifier({ modelDirectory });
  } catch (error) {
    console.log(`No model (${String(error)}): the crop check reads file names instead.`);
    return fileNameClassifier;
  }
}

/** Starts the real server with stand-in providers, on a database that is created and seeded once. */
export async function startDevServer(defaultHost = '127.0.0.1') {
  await createDatabaseIfMissing(DATABASE_URL);
  const storage = {
    databaseUrl: DATABASE_URL,
    mediaDirectory: path.resolve(process.env.MEDIA_DIRECTORY ?? '.data/media'),
  };
  await seedEmptyDatabase(createStandInDependencies(storage));

  const standIns = createStandInDependencies({ ...storage, writeLine: console.log });
  const server = await createServer({
    ...standIns,
    photoClassifier: await loadClassifierOrStandIn(),
  });
  const apiUrl = await server.listen(
    process.env.HOST ?? defaultHost,
    Number(process.env.PORT ?? 3000),
  );
  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    await server.close();
  });

  console.log(`API: ${apiUrl}\nTest logins (each code is printed here once it is requested):`);
  for (const { contact, description } of Object.values(testLogins)) {
    console.log(`  ${contact.padEnd(26)}${description}`);
  }
  return { apiUrl, otpSender: standIns.otpSender, pushGateway: standIns.pushGateway };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

/** Ends an entry point with the error's message alone. */
export function exitWithMessage(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
