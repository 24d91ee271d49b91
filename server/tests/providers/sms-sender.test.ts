import { expect, test } from 'vitest';
import { describeError } from '../../src/logger';
import { createSmsSender } from '../../src/providers/sms-sender';
import { startHttpGateway } from './support';

function sendSms({ host }, text, timeoutMs = 30_000) {
  const template = `http://${host}/cgi-bin/sendsms?password=secret&to={to}&text={text}&coding={coding}`;
  const contact = { channel: 'sms', address: '+254712345678' };
  return createSmsSender(template, timeoutMs).sendCode({ contact, text });
}

test.each([
  ['Demo &to=+1555 {to} {coding} $& #100%', '0', '0: Accepted for delivery'],
  ['123456 é seu código\r\nHost: x', '2', '3: Queued for later delivery'],
])('%j arrives as one parameter, with coding %s', async (text, coding, reply) => {
  const gateway = await startHttpGateway(() => [202, reply]);
  await sendSms(gateway, text);
  const [{ method, url }] = gateway.requests;
  expect(method).toBe('GET');
  expect([...new URLSearchParams(url.split('?')[1])]).toEqual(
    Object.entries({ password: 'secret', to: '+254712345678', text, coding }),
  );
});

test.each([
  [403, 'Authorization failed for sendsms'],
  [503, 'Temporal failure, try again later.'],
  [302, ''],
])('HTTP %i is a failure, and no redirect is followed', async (status, reply) => {
  const gateway = await startHttpGateway(() => [status, reply, { location: '/login' }]);
  await expect(sendSms(gateway, '123456')).rejects.toThrow(
    `The SMS gateway answered HTTP ${status}`,
  );
  expect(gateway.requests).toHaveLength(1);
});

test('a gateway that hangs times out, and one that is down fails without revealing the URL', async () => {
  const gateway = await startHttpGateway();
  await expect(sendSms(gateway, '123456', 100)).rejects.toMatchObject({ name: 'TimeoutError' });
  await gateway.stop();
  const description = await sendSms(gateway, '123456').catch(describeError);
  expect(description).toMatch(/^fetch failed: /);
  expect(description).not.toMatch(/secret|123456/);
});
