import { networkInterfaces } from 'node:os';
import { exitWithMessage, startDevServer } from './dev-server';
import { runExpo } from './expo-cli';

function getLocalNetworkAddress(): string {
  const entry = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!entry) throw new Error('No local network address was found. Set API_URL.');
  return entry.address;
}

async function startPhoneDevelopment(): Promise<void> {
  const { port } = new URL((await startDevServer('0.0.0.0')).apiUrl);
  const apiUrl = process.env.API_URL ?? `http://${getLocalNetworkAddress()}:${port}`;
  console.log(`The phone connects to ${apiUrl}`);
  await runExpo('mobile', ['start', '--dev-client'], { API_URL: apiUrl });
}

await startPhoneDevelopment().catch(exitWithMessage);
