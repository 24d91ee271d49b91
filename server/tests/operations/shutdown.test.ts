import { once } from 'node:events';
import http from 'node:http';
import { startTestServer } from '@plotside/dev/testing/test-server';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { createLogger } from '../../src/logger';
import { createContact, runSql } from '../accounts/support';
import { fetchFeed, uploadPhoto, waitUntil } from '../support/conversation';

const errorLines = [];
const server = await startTestServer({
  logger: createLogger('error', { write: (line) => errorLines.push(line) }),
});
afterAll(() => server.stop());
afterEach(() => {
  vi.restoreAllMocks();
  expect(errorLines.splice(0)).toEqual([]);
});

/**
 * Restarts the server in the middle of the next call of `object[method]`. Resolves to the state
 * that the call had when the shutdown ended.
 */
function restartDuringCall(object, method, onCall = () => {}) {
  const callOriginal = object[method].bind(object);
  return new Promise((resolve) => {
    const spy = vi.spyOn(object, method).mockImplementationOnce(async (...args) => {
      onCall();
      let outcome;
      const restart = server.restart(async () => (outcome = spy.mock.settledResults[0].type));
      resolve(restart.then(() => outcome));
      await waitUntil(() =>
        expect(server.anonymousClient.callRoute('getHealth')).rejects.toThrow(),
      );
      // One of these fails if the shutdown ends the pool without waiting for this call.
      for (let count = 0; count < 100; count++) await runSql(server, 'select 1');
      return callOriginal(...args);
    });
  });
}

test('a running request is answered', async () => {
  const outcome = restartDuringCall(server.otpSender, 'sendCode');
  await server.anonymousClient.callRoute('requestOtp', { body: { contact: createContact() } });
  expect(await outcome).toBe('fulfilled');
  expect(await runSql(server, 'select id from one_time_codes')).toHaveLength(1);
});

test('a message that was received before its socket closed is stored', async () => {
  const { farmer, plot } = await server.createConversation();
  const outcome = restartDuringCall(server.context.appendQueue, 'appendMessage');
  const socket = await farmer.connectSocket();
  socket.emit('message:send', { clientId: 'a', plotId: plot.id, kind: 'text', text: 'Rust' });
  expect(await outcome).toBe('fulfilled');
  expect(await fetchFeed(farmer, plot.id)).toMatchObject([{ text: 'Rust' }]);
});

test('the handler of an aborted download finishes, and does not block the shutdown', async () => {
  const farmer = await server.createAccount('farmer');
  const url = `${server.url}/media/${await uploadPhoto(farmer)}`;
  const request = http.get(url, { headers: { authorization: `Bearer ${farmer.token}` } });
  request.on('error', () => undefined);
  const outcome = restartDuringCall(server.context.mediaStorage, 'readFile', () =>
    request.destroy(),
  );
  expect(await outcome).toBe('fulfilled');
});

test('a request whose body never arrives is disconnected', async () => {
  const request = http.request(`${server.url}/auth/otp/request`, {
    method: 'POST',
    agent: false,
    headers: { 'content-type': 'application/json', 'content-length': 99, expect: '100-continue' },
  });
  await once(request, 'continue');
  const [[error]] = await Promise.all([once(request, 'error'), server.restart()]);
  expect(error.code).toBe('ECONNRESET');
});
