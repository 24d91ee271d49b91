import { startTestServer } from '@plotside/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

test('the health check answers before and after a restart', async () => {
  expect(await server.anonymousClient.callRoute('getHealth')).toEqual({ status: 'ok' });
  await server.restart();
  expect(await server.anonymousClient.callRoute('getHealth')).toEqual({ status: 'ok' });
});

test('an unknown path is a 404 in the error format', async () => {
  const response = await fetch(`${server.url}/unknown`);
  expect(response.status).toBe(404);
  expect(await response.json()).toMatchObject({ error: { code: 'notFound' } });
});
