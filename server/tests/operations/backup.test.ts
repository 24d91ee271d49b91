import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDatabaseIfMissing, dropDatabase } from '@plotside/dev/databases';
import { startTestServer } from '@plotside/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';
import { createContact, drainJobs, dumpTables } from '../accounts/support';
import { completeFirstItem, postRecommendation, uploadPhoto } from '../support/conversation';
import { ROOT_DIRECTORY, runProgram } from './support';

const server = await startTestServer();
const backupDirectory = await mkdtemp(path.join(tmpdir(), 'plotside-backup-'));
afterAll(() => Promise.all([server.stop(), rm(backupDirectory, { recursive: true })]));

/** Runs the first shell block under `heading` in the deployment guide. */
async function runGuideCommands(heading) {
  const guide = await readFile(path.join(ROOT_DIRECTORY, 'docs/deployment.md'), 'utf8');
  const [, commands] = /```sh\n(.*?)```/s.exec(guide.split(`\n${heading}\n`)[1]);
  await runProgram(['sh', '-euc', commands], {
    DATABASE_URL: server.databaseUrl,
    MEDIA_DIRECTORY: server.mediaDirectory,
    BACKUP_DIRECTORY: path.join(backupDirectory, 'today'),
  });
}

async function captureState(client, key) {
  const tables = Object.entries(await dumpTables(server)).filter(([name]) =>
    /^public\.(?!database_epoch|rate_limits)/.test(name),
  );
  const files = [];
  for (const query of [{}, { variant: 'thumbnail' }]) {
    const response = await client.sendRequest('downloadMedia', { params: { key }, query });
    expect(response.status).toBe(200);
    files.push(Buffer.from(await response.arrayBuffer()));
  }
  return { tables, files, ...(await client.callRoute('listPlots')) };
}

test('a backup made as the guide says restores every row and file, under a new epoch', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const key = await uploadPhoto(farmer);
  await farmer.sendMessage({ plotId: plot.id, kind: 'photo', mediaKeys: [key], text: 'Maíz 🌽' });
  await completeFirstItem(farmer, await postRecommendation(technician, plot.id), {
    completedNote: 'Done at dawn',
  });
  await technician.callRoute('createInvite', { body: { contact: createContact() } });
  await drainJobs(server);
  const { epoch, ...state } = await captureState(technician, key);

  await runGuideCommands('## Backup');
  await farmer.sendText(plot.id, 'Sent after the backup');
  await server.restart(async () => {
    await dropDatabase(server.databaseUrl);
    await rm(server.mediaDirectory, { recursive: true });
    await createDatabaseIfMissing(server.databaseUrl);
    await runGuideCommands('## Restore');
  });

  const { epoch: restoredEpoch, ...restoredState } = await captureState(technician, key);
  expect(restoredState).toEqual(state);
  expect(restoredEpoch).not.toBe(epoch);
  await technician.callRoute('closePlot', { params: { id: plot.id } });
  await drainJobs(server);
  expect(server.pushGateway.notifications.at(-1).event).toBe('plotClosed');
});
