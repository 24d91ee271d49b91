import { afterAll, expect, test } from 'vitest';
import { createDatabaseIfMissing } from '../src/databases';
import { seedEmptyDatabase } from '../src/seed';
import { testLogins } from '../src/test-logins';
import { ApiClient } from '../src/testing/api-client';
import { startTestServer } from '../src/testing/test-server';

const server = await startTestServer();
afterAll(() => server.stop());

async function signIn({ contact }) {
  await server.anonymousClient.callRoute('requestOtp', { body: { contact } });
  const code = server.otpSender.getLatestCode(contact);
  const { token } = await server.anonymousClient.callRoute('verifyOtp', {
    body: { contact, code },
  });
  return new ApiClient(server.url, token);
}

test('the seed runs once, and gives each test login its plots', async () => {
  await server.restart(() => seedEmptyDatabase(server.dependencies));
  await server.restart(() => seedEmptyDatabase(server.dependencies));

  const plotCounts = {};
  for (const [name, login] of Object.entries(testLogins)) {
    plotCounts[name] = (await (await signIn(login)).callRoute('listPlots')).plots.length;
  }
  expect(plotCounts).toEqual({ farmer: 3, technician: 4, independent: 2, expert: 2, admin: 0 });

  const farmer = await signIn(testLogins.farmer);
  const { plots } = await farmer.callRoute('listPlots');
  const { id } = plots.find((plot) => plot.name === 'North field');
  const { messages } = await farmer.callRoute('listMessages', { params: { id }, query: {} });
  expect(plots.map((plot) => plot.status).sort()).toEqual(['closed', 'open', 'open']);
  expect(messages[0].season).not.toBe(messages.at(-1).season);
  expect(new Set(messages.map((message) => message.kind))).toEqual(
    new Set(['text', 'photo', 'recommendation', 'treatmentUpdate']),
  );
});

test('an unreachable PostgreSQL gives one message with the address and the variable', async () => {
  await expect(
    createDatabaseIfMissing('postgres://postgres:secret@127.0.0.1:1/plotside'),
  ).rejects.toThrow(
    /^Cannot connect to PostgreSQL at 127\.0\.0\.1:1 \(.+\)\. Start it, or set DATABASE_URL to its address\.$/,
  );
});
