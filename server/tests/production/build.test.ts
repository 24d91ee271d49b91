import { readFile } from 'node:fs/promises';
import { beforeAll, expect, test } from 'vitest';
import { MINIMAL_ENVIRONMENT, ROOT_DIRECTORY, runProgram } from '../operations/support';

beforeAll(() => runProgram([process.execPath, '--import=tsx', 'server/build.ts']));

const startServer = (environment) =>
  runProgram([process.execPath, 'server/dist/main.js'], environment);

test.each(['main', 'cli'])(
  '%s.js holds only the server, the contract and npm packages',
  async (name) => {
    const filePath = `${ROOT_DIRECTORY}/server/dist/${name}.js`;
    const { sources } = JSON.parse(await readFile(`${filePath}.map`, 'utf8'));
    expect(sources).toContain(`../src/${name}.ts`);
    expect(
      sources.filter(
        (source) => !/^\.\.\/(src|model|\.\.\/contract\/src|\.\.\/node_modules)\//.test(source),
      ),
    ).toEqual([]);
    expect(await readFile(filePath, 'utf8')).not.toContain('@plotside/dev');
  },
);

test.each([
  ['DATABASE_URL is required', { DATABASE_URL: '' }],
  ['MEDIA_DIRECTORY is not a writable directory', { MEDIA_DIRECTORY: 'package.json' }],
  ['npm run model:download', { MODEL_DIRECTORY: 'server/tests' }],
])('the built server stops with "%s"', async (message, variables) => {
  const error = await startServer({ ...MINIMAL_ENVIRONMENT, ...variables }).catch((error) => error);
  expect(error.code).toBe(1);
  expect(error.stderr).toContain(message);
  expect(error.stderr).not.toContain('    at ');
});
