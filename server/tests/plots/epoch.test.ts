import { execFileSync } from 'node:child_process';
import { startTestServer } from '@plotside/dev/testing/test-server';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { fetchFeed, postRecommendation } from '../support/conversation';

const server = await startTestServer();
afterAll(() => server.stop());

const fetchEpoch = async (client) => (await client.callRoute('listPlots')).epoch;

test('the epoch survives simultaneous first reads, a restart and a full vacuum', async () => {
  const farmer = await server.createAccount('farmer');
  const epochs = await Promise.all([1, 2, 3].map(() => fetchEpoch(farmer)));
  await sql`vacuum (full, freeze) database_epoch`.execute(server.context.database);
  await server.restart();
  expect([...new Set(epochs)]).toEqual([await fetchEpoch(farmer)]);
});

test('every restore of a dump brings back its messages under a new epoch', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const card = await postRecommendation(technician, plot.id);
  const epochs = new Set([await fetchEpoch(farmer)]);
  const dump = execFileSync('pg_dump', ['--format=custom', server.databaseUrl]);

  for (const expectedEpochCount of [2, 3]) {
    await postRecommendation(technician, plot.id);
    await server.restart(async () =>
      execFileSync('pg_restore', ['--clean', '--if-exists', '--dbname', server.databaseUrl], {
        input: dump,
      }),
    );
    expect(await fetchFeed(farmer, plot.id)).toEqual([card]);
    expect(epochs.add(await fetchEpoch(farmer)).size).toBe(expectedEpochCount);
  }
});

test('a role without superuser rights can read the epoch', async () => {
  const { rows } = await server.context.database.transaction().execute(async (transaction) => {
    await sql`grant select, update on database_epoch to pg_database_owner`.execute(transaction);
    await sql`set local role pg_database_owner`.execute(transaction);
    return sql`select get_database_epoch() as epoch`.execute(transaction);
  });
  expect(rows).toEqual([{ epoch: await fetchEpoch(await server.createAccount('farmer')) }]);
});
