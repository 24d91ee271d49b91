import { createServer } from '@plotside/server/app';
import { createStandInDependencies } from '../stand-ins/server-dependencies';
import type { ServerProcessOptions } from './server-process';

const options = JSON.parse(process.argv[2] ?? '') as ServerProcessOptions;
const standIns = createStandInDependencies(options);
if (options.isSilent) standIns.logger.level = 'silent';
const server = await createServer({
  ...standIns,
  settings: { ...standIns.settings, isClusterMode: options.isClusterMode ?? false },
});

const stopServer = () => void server.close().finally(() => process.exit());
// `disconnect` means that the parent process has ended.
process.once('SIGTERM', stopServer).once('disconnect', stopServer);
process.on('message', () => process.send?.(process.memoryUsage.rss()));
process.send?.(await server.listen('127.0.0.1', options.port ?? 0));
