import { exitWithMessage, startDevServer } from './dev-server';

await startDevServer().catch(exitWithMessage);
