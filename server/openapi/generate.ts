import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from './document';

const outputUrl = new URL('../../docs/openapi.json', import.meta.url);
await writeFile(outputUrl, `${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`);
