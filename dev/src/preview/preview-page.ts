import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import type { DevServer } from '../dev-server';
import { testLogins } from '../test-logins';

const HOST = 'localhost';
const RECENT_ENTRY_COUNT = 6;

/** Forwards `port` to `targetPort`. Browser SQLite allows one page per origin, so each phone needs its own. */
async function forwardPort(port: number, targetPort: number): Promise<void> {
  const server = net.createServer((client) => {
    pipeline(client, net.connect(targetPort, HOST), client, () => client.destroy());
  });
  await once(server.listen(port, HOST), 'listening');
}

function getPanelState({ otpSender, pushGateway }: DevServer) {
  const logins = Object.values(testLogins);
  const otherMessages = otpSender.messages.filter(
    ({ contact, purpose }) =>
      purpose === 'invite' || !logins.some((login) => login.contact === contact.address),
  );
  return {
    logins: logins.map((login) => ({ ...login, code: otpSender.getLatestCode(login.contact) })),
    otherCodes: otherMessages.slice(-RECENT_ENTRY_COUNT).reverse(),
    pushes: pushGateway.notifications.slice(-RECENT_ENTRY_COUNT).reverse(),
  };
}

/** Serves the page that shows two phones beside the test logins, their codes and recent pushes. */
export async function startPreviewPage(
  devServer: DevServer,
  ports: { page: number; metro: number; secondPhone: number },
): Promise<void> {
  await forwardPort(ports.secondPhone, ports.metro);
  const http = fastify();
  await http.register(fastifyStatic, { root: new URL('public', import.meta.url) });
  http.get('/phones', () =>
    [ports.metro, ports.secondPhone].map((port) => `http://${HOST}:${port}`),
  );
  http.get('/state', () => getPanelState(devServer));
  await http.listen({ host: HOST, port: ports.page });
}
