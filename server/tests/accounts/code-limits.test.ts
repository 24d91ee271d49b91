import { createRecordingOtpSender } from '@plotside/dev/stand-ins/otp-sender';
import { ApiClient } from '@plotside/dev/testing/api-client';
import { startTestServer } from '@plotside/dev/testing/test-server';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createServer } from '../../src/app';
import { createLogger } from '../../src/logger';
import { expectRefusal, waitUntil } from '../support/conversation';
import { createContact, drainJobs, runSql } from './support';

const otpSender = createRecordingOtpSender();
const server = await startTestServer({
  otpSender,
  logger: createLogger('silent'),
  settings: {
    isClusterMode: true,
    trustedProxies: ['127.0.0.1'],
    smsCountries: ['KE'],
    smsDailyLimit: 3,
  },
});
const serverWithoutProxy = await createServer({
  ...server.dependencies,
  settings: { ...server.dependencies.settings, trustedProxies: [] },
});
const proxiedClient = server.anonymousClient;
const directClient = new ApiClient(await serverWithoutProxy.listen('127.0.0.1', 0));

afterAll(async () => {
  await serverWithoutProxy.close();
  await server.stop();
});
beforeEach(async () => {
  vi.restoreAllMocks();
  otpSender.channels = ['sms', 'email'];
  await runSql(server, 'truncate rate_limits, one_time_codes');
});

const requestOtp = (contact, client = proxiedClient) =>
  client.callRoute('requestOtp', { body: { contact } });

async function checkInviteFrom(client, address) {
  const request = { body: { code: 'AAAAAAAA' }, headers: { 'x-forwarded-for': address } };
  return (await client.sendRequest('checkInvite', request)).status;
}

async function exhaustAddress(client, address) {
  for (let count = 0; count < 200; count++)
    expect(await checkInviteFrom(client, address)).toBe(410);
}

test('a contact gets five codes an hour across server processes', async () => {
  const contact = createContact();
  const results = await Promise.allSettled(
    Array.from({ length: 8 }, (_, index) =>
      requestOtp(contact, index % 2 ? proxiedClient : directClient),
    ),
  );
  const errors = results.flatMap(({ reason }) => reason ?? []);
  expect(errors.map(({ code }) => code)).toEqual(Array(3).fill('rateLimited'));
  expect(errors[0].retryAfterSeconds).toBeGreaterThan(3000);
});

test('behind a trusted proxy, each client address has its own 200 requests', async () => {
  await exhaustAddress(proxiedClient, '192.0.2.1');
  expect(await checkInviteFrom(proxiedClient, '192.0.2.1')).toBe(429);
  expect(await checkInviteFrom(proxiedClient, '::ffff:192.0.2.1')).toBe(429);
  expect(await checkInviteFrom(proxiedClient, '192.0.2.9, 192.0.2.1')).toBe(429);
  expect(await checkInviteFrom(proxiedClient, '192.0.2.2')).toBe(410);
});

test('the addresses of one IPv6 /64 prefix share a limit', async () => {
  await exhaustAddress(proxiedClient, '2001:db8:0:1::1');
  expect(await checkInviteFrom(proxiedClient, '2001:db8:0:1::2')).toBe(429);
  expect(await checkInviteFrom(proxiedClient, '2001:db8:0:2::1')).toBe(410);
});

test('X-Forwarded-For from an untrusted peer is ignored, and code requests share the limit', async () => {
  await exhaustAddress(directClient, '192.0.2.1');
  expect(await checkInviteFrom(directClient, '192.0.2.2')).toBe(429);
  await expectRefusal(requestOtp(createContact(), directClient), 'rateLimited');
});

test('SMS goes to allowed countries only, up to the daily total, and e-mail continues', async () => {
  await expectRefusal(requestOtp('+51912345678'), 'countryNotAllowed');
  for (const digit of [1, 2, 3]) await requestOtp(`+25471234567${digit}`);
  await expectRefusal(requestOtp('+254712345674'), 'rateLimited');
  await expect(requestOtp(createContact())).resolves.toBeUndefined();
});

test('invites leave part of the SMS total for sign-in, and the rest go out the next day', async () => {
  const technician = await server.createAccount('technician');
  const contacts = [1, 2, 3, 4].map((digit) => `+25471234568${digit}`);
  const listInvited = () =>
    contacts.filter((contact) => otpSender.getLatestCode(contact, 'invite'));
  for (const contact of contacts) await technician.callRoute('createInvite', { body: { contact } });
  await waitUntil(async () => {
    const query = `select from graphile_worker.jobs where run_at > now() + interval '23 hours'`;
    expect(await runSql(server, query)).toHaveLength(2);
    expect(listInvited()).toHaveLength(2);
  });
  await expect(requestOtp(contacts[0])).resolves.toBeUndefined();

  await runSql(server, 'update rate_limits set expires_at = now()');
  await runSql(server, `update invites set expires_at = expires_at - interval '1 day'`);
  await drainJobs(server);
  expect(listInvited()).toEqual(contacts);
  expect(otpSender.messages.at(-1).text).toContain('within 13 days');
});

test('a server with one channel offers and accepts only that one', async () => {
  otpSender.channels = ['sms'];
  expect(await proxiedClient.callRoute('getAuthOptions')).toEqual({
    channels: ['sms'],
    smsCountries: ['KE'],
  });
  await expectRefusal(requestOtp(createContact()), 'channelUnavailable');
});

test('a gateway outage uses up no limit and leaves no code to guess', async () => {
  const sendCode = vi.spyOn(otpSender, 'sendCode').mockRejectedValue(new Error('ECONNREFUSED'));
  for (let count = 0; count < 6; count++)
    await expectRefusal(requestOtp('+254712345678'), 'deliveryFailed');
  expect(await runSql(server, 'select id from one_time_codes')).toEqual([]);
  sendCode.mockRestore();
  await expect(requestOtp('+254712345678')).resolves.toBeUndefined();
});

test('a gateway that never answers gives deliveryFailed', async () => {
  vi.spyOn(otpSender, 'sendCode').mockReturnValue(new Promise(() => {}));
  await expectRefusal(requestOtp(createContact()), 'deliveryFailed');
});
