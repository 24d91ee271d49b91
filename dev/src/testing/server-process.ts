import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { execaNode } from 'execa';
import serverManifest from '../../../server/package.json';

export interface ServerProcessOptions {
  databaseUrl: string;
  mediaDirectory: string;
  /** The default is a free port. */
  port?: number;
  isClusterMode?: boolean;
  /** Turns the server's log off. */
  isSilent?: boolean;
}

/** Bundles as the production build does, so that no TypeScript loader adds to time or memory. */
async function buildEntry(): Promise<string> {
  const outfile = path.join(import.meta.dirname, `../../../server/.cache/${randomUUID()}.js`);
  await build({
    entryPoints: [path.join(import.meta.dirname, 'server-process-main.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(serverManifest.dependencies).filter(
      (name) => !name.startsWith('@plotside/'),
    ),
  });
  return outfile;
}

/** Starts the real server, with stand-in providers, as a child process on loopback. */
export async function startServerProcess(options: ServerProcessOptions) {
  const entryPath = await buildEntry();
  const child = execaNode(entryPath, [JSON.stringify(options)], {
    nodeOptions: [],
    ipc: true,
    stdout: 'inherit',
    stderr: 'inherit',
    reject: false,
  });
  const url = (await child.getOneMessage().finally(() => rm(entryPath))) as string;
  return {
    url,
    pid: child.pid,
    async getResidentBytes(): Promise<number> {
      const [residentBytes] = await Promise.all([child.getOneMessage(), child.sendMessage('rss')]);
      return residentBytes as number;
    },
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
      child.kill(signal);
      await child;
    },
  };
}
