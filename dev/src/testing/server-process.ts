import { execaNode } from 'execa';

export interface ServerProcessOptions {
  databaseUrl: string;
  mediaDirectory: string;
  /** The default is a free port. */
  port?: number;
  isClusterMode?: boolean;
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

const ENTRY_URL = new URL('server-process-main.ts', import.meta.url);

/** Starts the real server, with stand-in providers, as a child process on loopback. */
export async function startServerProcess(options: ServerProcessOptions) {
  const child = execaNode(ENTRY_URL, [JSON.stringify(options)], {
    nodeOptions: ['--import', 'tsx'],
    stdout: 'inherit',
    stderr: 'inherit',
    reject: false,
  });
  const url = (await child.getOneMessage()) as string;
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
