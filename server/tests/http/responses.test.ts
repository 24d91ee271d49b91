import { startTestServer } from '@plotside/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

test('the profile is a 304 until it changes, and no HTTP cache may store it', async () => {
  const farmer = await server.createAccount('farmer');
  const response = await farmer.sendRequest('getProfile');
  expect(response.headers.get('cache-control')).toBe('no-store');
  const headers = { 'if-none-match': response.headers.get('etag') };
  expect((await farmer.sendRequest('getProfile', { headers })).status).toBe(304);
  await farmer.callRoute('updateProfile', { body: { language: 'pt' } });
  expect((await farmer.sendRequest('getProfile', { headers })).status).toBe(200);
});

test('a large JSON response is compressed', async () => {
  const admin = await server.createAccount('admin');
  for (let count = 0; count < 10; count++) await server.createAccount('farmer', { advisor: admin });
  const response = await admin.sendRequest('listMembers');
  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect((await response.json()).members).toHaveLength(11);
});
