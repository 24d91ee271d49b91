import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { InviteRole } from '@plotside/contract';
import { createServer } from '@plotside/server/app';
import type { ServerDependencies, ServerSettings } from '@plotside/server/dependencies';
import { createTemporaryDatabase, dropDatabase } from '../databases';
import { createStandInDependencies } from '../stand-ins/server-dependencies';
import { insertAccount, type AccountOptions } from './accounts';
import { ApiClient } from './api-client';

export type TestServerOverrides = Partial<Omit<ServerDependencies, 'settings'>> & {
  settings?: Partial<ServerSettings>;
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

const HOST = '127.0.0.1';

/** Starts the real server with stand-ins, on a free port, a new database and a new media directory. */
export async function startTestServer(overrides: TestServerOverrides = {}) {
  const databaseUrl = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'plotside-media-'));
  const standIns = createStandInDependencies({ databaseUrl, mediaDirectory });
  const dependencies: ServerDependencies = {
    ...standIns,
    ...overrides,
    settings: { ...standIns.settings, ...overrides.settings },
  };
  let server = await createServer(dependencies);
  const url = await server.listen(HOST, 0);

  const createAccount = (role: InviteRole, options?: AccountOptions) =>
    insertAccount(server.context.database, url, role, options);

  return {
    url,
    databaseUrl,
    mediaDirectory,
    dependencies,
    otpSender: standIns.otpSender,
    pushGateway: standIns.pushGateway,
    anonymousClient: new ApiClient(url),
    get context() {
      return server.context;
    },
    createAccount,
    /** Creates a technician, a farmer assigned to them, and the farmer's plot. */
    async createConversation(farmerOptions?: AccountOptions, technicianOptions?: AccountOptions) {
      const technician = await createAccount('technician', technicianOptions);
      const farmer = await createAccount('farmer', { advisor: technician, ...farmerOptions });
      return { technician, farmer, plot: await farmer.createPlot({ areaHa: 1.5 }) };
    },
    /** Stops the server, awaits `whileStopped`, and starts it again on the same port and data. */
    async restart(whileStopped?: () => Promise<unknown>) {
      await server.close();
      await whileStopped?.();
      server = await createServer(dependencies);
      await server.listen(HOST, Number(new URL(url).port));
    },
    async stop() {
      await server.close();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
