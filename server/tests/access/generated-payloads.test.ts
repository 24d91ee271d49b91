import {
  apiRoutes,
  errorResponseSchema,
  errorStatuses,
  messageAckSchema,
} from '@plotside/contract';
import { startTestServer } from '@plotside/dev/testing/test-server';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { createCooperative, createSampleRequests } from '../support/sample-requests';

const server = await startTestServer();
afterAll(() => server.stop());

const BOUNDARY_VALUES = [
  undefined,
  null,
  true,
  [],
  {},
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '%',
  "'",
  '\\',
  '__proto__',
  'x'.repeat(5000),
  0,
  -1,
  0.1,
  1e-7,
  5e-324,
  2 ** 31 - 1,
  2 ** 31,
  1e308,
  '1e3',
  '0000-01-01',
  '2025-02-30',
  '9999-12-31',
  '0000-01-01T00:00:00Z',
  '2025-06-30T23:59:60Z',
  `2025-06-11T10:00:00.${'9'.repeat(200)}Z`,
  '00000000-0000-0000-0000-000000000000',
  '+254712345678',
  'a@b',
  { toString: 1 },
];
const anyValue = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...BOUNDARY_VALUES) },
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.uuid(),
);

const MALFORMED_BODIES = [
  ['application/json', '{"name":'],
  ['application/json', '{"__proto__":{"role":"admin"}}'],
  ['application/json', `${'['.repeat(50_000)}${']'.repeat(50_000)}`],
  ['application/json', JSON.stringify('x'.repeat(300_000))],
  ['text/plain', 'text'],
  ['application/xml', '<a/>'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=b', 'no part'],
  ['multipart/form-data; boundary=b', '--b--\r\n'],
  [
    'multipart/form-data; boundary=b',
    '--b\r\ncontent-disposition: form-data; name="file"\r\n\r\ntext\r\n--b--\r\n',
  ],
  [
    'multipart/form-data; boundary=b',
    '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\ntruncated',
  ],
];

/** These revoke the caller's token, after which every answer would be a 401. */
const REVOKING_ROUTES = ['signOut', 'deleteAccount'];

function listPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceAt(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: replaceAt(value[key], rest, replacement) });
}

function expectClientError(response) {
  expect(errorStatuses[errorResponseSchema.parse(response).error.code]).toBeLessThan(500);
}

async function expectValidResponse(name, response) {
  const text = await response.text();
  expect(response.status, text).toBeLessThan(500);
  if (!response.ok) expectClientError(JSON.parse(text));
  else apiRoutes[name].response?.parse(JSON.parse(text));
}

test.each([...Object.keys(apiRoutes), 'message:send'])(
  '%s answers every generated payload within the contract',
  async (name) => {
    const cooperative = await createCooperative(server);
    await server.context.database.deleteFrom('rateLimits').execute();
    const createRequest = () => ({
      query: { extra: '' },
      ...createSampleRequests(cooperative)[name],
    });
    const paths = listPaths(createRequest()).filter(
      (path) => path.length > 1 || path[0] === 'body',
    );
    const role = fc.constantFrom('farmer', 'technician', 'admin');

    const property = fc.asyncProperty(
      role,
      fc.constantFrom(...paths),
      anyValue,
      async (role, path, value) => {
        const client = REVOKING_ROUTES.includes(name)
          ? await server.createAccount(role)
          : cooperative[role];
        const urlText =
          typeof value === 'string' ? value.toWellFormed() : `${JSON.stringify(value)}`;
        const request = replaceAt(createRequest(), path, path[0] === 'body' ? value : urlText);
        if (name in apiRoutes)
          return expectValidResponse(name, await client.sendRequest(name, request));
        const ack = await (await client.connectSocket()).emitWithAck(name, request.body);
        if (!messageAckSchema.safeParse(ack).success) expectClientError(ack);
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 20 * paths.length });
  },
);

test.each(Object.keys(apiRoutes))(
  '%s answers malformed bodies and ids within the contract',
  async (name) => {
    const { method, path } = apiRoutes[name];
    async function sendRaw(id, contentType, body) {
      const { token } = await server.createAccount('farmer');
      const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
      await expectValidResponse(
        name,
        await fetch(server.url + path.replace(/:\w+/, id), { method, headers, body }),
      );
    }
    for (const id of ['%', '%00', '%ff', 'x'.repeat(500)]) await sendRaw(id, 'application/json');
    if (method === 'GET') return;
    for (const [contentType, body] of MALFORMED_BODIES)
      await sendRaw(crypto.randomUUID(), contentType, body);
  },
);
