import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts a loopback HTTP server. If `getResponse` returns nothing, the request hangs. */
export async function startHttpGateway(getResponse = () => undefined) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await text(request) });
    const [status, body, responseHeaders] = getResponse() ?? [];
    if (status) response.writeHead(status, responseHeaders).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const stop = () => new Promise((resolve) => server.close(resolve).closeAllConnections());
  onTestFinished(stop);
  return { host: `127.0.0.1:${server.address().port}`, requests, stop };
}

function decodeQuotedPrintable(content) {
  return decodeURIComponent(content.replaceAll('=\r\n', '').replace(/=([\dA-F]{2})/g, '%$1'));
}

export async function startSmtpServer(options = {}) {
  const mails = [];
  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 1,
    async onData(stream, { envelope, user }, callback) {
      const [headers, content] = (await text(stream)).split('\r\n\r\n');
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mails.push({ user, recipients, headers, text: decodeQuotedPrintable(content).trim() });
      callback();
    },
    ...options,
  });
  // A client that gives up resets the connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  return { port: server.server.address().port, mails };
}
