import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '@plotside/contract';
import type { MediaStorage } from '../dependencies';

function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

/** Stores each file in a subdirectory named after the first two characters of its name. */
export function createDiskStorage(mediaDirectory: string): MediaStorage {
  const resolvePath = (name: string) => path.join(mediaDirectory, name.slice(0, 2), name);
  return {
    async writeFile(name, content) {
      const filePath = resolvePath(name);
      try {
        await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
        await writeFile(filePath, content, { flush: true, mode: 0o600 });
        await syncDirectory(path.dirname(filePath));
      } catch (error) {
        throw hasErrorCode(error, 'ENOSPC', 'EDQUOT')
          ? new ApiError('storageFull', 'MEDIA_DIRECTORY has no free space')
          : error;
      }
    },
    async readFile(name, range) {
      try {
        return (await open(resolvePath(name))).createReadStream(range);
      } catch (error) {
        if (hasErrorCode(error, 'ENOENT')) return null;
        throw error;
      }
    },
    deleteFile: (name) => rm(resolvePath(name), { force: true }),
  };
}
