import { readFileSync } from 'node:fs';
import { apiRoutes, errorStatuses, serverEventSchemas } from '@plotside/contract';
import { expect, test } from 'vitest';
import { buildOpenApiDocument } from '../../openapi/document';

const readDocument = (name) =>
  readFileSync(new URL(`../../../docs/${name}`, import.meta.url), 'utf8');

test('docs/openapi.json is current (run `npm run docs:openapi` to update it)', () => {
  expect(JSON.parse(readDocument('openapi.json'))).toEqual(
    JSON.parse(JSON.stringify(buildOpenApiDocument())),
  );
});

test('every reference in the OpenAPI document resolves', () => {
  const document = buildOpenApiDocument();
  const references = [...JSON.stringify(document).matchAll(/"\$ref":"#\/([^"]+)"/g)].map(
    ([, pointer]) => pointer,
  );
  expect(references).toContain('components/schemas/Message');
  expect(
    references.filter(
      (pointer) => !pointer.split('/').reduce((node, key) => node?.[key], document),
    ),
  ).toEqual([]);
});

test('docs/api.md names every route, socket event and error code', () => {
  const guide = readDocument('api.md');
  const names = [
    ...Object.values(apiRoutes).map(({ method, path }) => `${method} ${path}`),
    ...Object.keys(serverEventSchemas),
    ...Object.keys(errorStatuses),
  ];
  expect(names.filter((name) => !guide.includes(`\`${name}\``))).toEqual([]);
});
