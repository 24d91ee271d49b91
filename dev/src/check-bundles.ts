import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { projectDirectories, runExpo } from './expo-cli';

const OUTPUT_DIRECTORY = path.join(projectDirectories.mobile, 'dist');
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|server|e2e|bench|mobile\/tests)\/|\/react-native-web\//;

const platformFilesSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string() })),
});
const metadataSchema = z.object({
  fileMetadata: z.object({ android: platformFilesSchema, ios: platformFilesSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function readOutputJson(fileName: string): Promise<unknown> {
  return JSON.parse(await readFile(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

async function formatTotalSize(fileNames: string[]): Promise<string> {
  const stats = await Promise.all(
    [...new Set(fileNames)].map((name) => stat(path.join(OUTPUT_DIRECTORY, name))),
  );
  return `${(stats.reduce((total, { size }) => total + size, 0) / 1e6).toFixed(2)} MB`;
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeArgs =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
await runExpo(
  'mobile',
  ['export', '-p', 'android', '-p', 'ios', '--source-maps', ...bytecodeArgs],
  {
    API_URL: 'https://plotside.example.org',
  },
);

const { fileMetadata } = metadataSchema.parse(await readOutputJson('metadata.json'));
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = sourceMapSchema.parse(await readOutputJson(`${bundle}.map`));
  assert(
    sources.includes('/mobile/app/App.tsx'),
    `The ${platform} source map lacks /mobile/app/App.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  const bundleSize = await formatTotalSize([bundle]);
  const assetSize = await formatTotalSize(assets.map((asset) => asset.path));
  console.log(`${platform}: bundle ${bundleSize}, assets ${assetSize}, nothing from dev/`);
}
