import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { createGorushGateway } from '../../src/providers/gorush-gateway';
import { startHttpGateway } from './support';

const plotId = randomUUID();
const notification = {
  event: 'recommendationWithdrawn',
  userId: randomUUID(),
  plotId,
  collapseKey: `${plotId}:${randomUUID()}`,
  title: 'North "field"\n',
  body: 'Su técnico retiró una recomendación.',
  devices: [
    { pushToken: 'fcm-token', platform: 'android' },
    { pushToken: 'apns-token', platform: 'ios' },
  ],
};
const logger = { warn: vi.fn() };

function sendPush({ host }, fields = {}, timeoutMs = 30_000) {
  const options = {
    url: `http://${host}/api/push`,
    token: 'secret',
    iosBundleId: 'org.plotside.app',
  };
  return createGorushGateway(options, logger, timeoutMs).sendNotification({
    ...notification,
    ...fields,
  });
}

/** `errorsById` maps a `notif_id` to the provider's error text. */
function startGorush(errorsById = {}, counts = 2) {
  const logs = Object.entries(errorsById).map(([id, error]) => ({
    notif_id: id,
    type: 'failed-push',
    token: '**s-tok**',
    error,
  }));
  return startHttpGateway(() => [200, JSON.stringify({ success: 'ok', counts, logs })]);
}

test("each device gets one notification in its platform's form", async () => {
  const gateway = await startGorush();
  expect(await sendPush(gateway)).toEqual({ invalidTokens: [] });
  expect(gateway.requests).toMatchObject([
    { method: 'POST', url: '/api/push', headers: { authorization: 'Bearer secret' } },
  ]);
  const { title, body: message, event, collapseKey } = notification;
  const common = { title, message, priority: 'high', sound: 'default', data: { event, plotId } };
  expect(JSON.parse(gateway.requests[0].body).notifications).toEqual([
    {
      ...common,
      notif_id: '0',
      platform: 2,
      tokens: ['fcm-token'],
      android: { priority: 'high', notification: { tag: collapseKey } },
    },
    {
      ...common,
      notif_id: '1',
      platform: 1,
      tokens: ['apns-token'],
      topic: 'org.plotside.app',
      push_type: 'alert',
      collapse_id: collapseKey.slice(0, 64),
      'thread-id': plotId,
    },
  ]);
});

test('a user without devices causes no request, which gorush would refuse', async () => {
  const gateway = await startGorush();
  await sendPush(gateway, { devices: [] });
  expect(gateway.requests).toEqual([]);
});

test.each([
  [{ 0: 'Requested entity was not found.' }, ['fcm-token']],
  [{ 1: 'Unregistered' }, ['apns-token']],
  [{ 0: 'NotRegistered', 1: 'BadDeviceToken' }, ['fcm-token', 'apns-token']],
])('the failures %j invalidate %j', async (errorsById, invalidTokens) => {
  expect(await sendPush(await startGorush(errorsById))).toEqual({ invalidTokens });
});

test("another app's token is retried only if no device was reached, and is never dropped", async () => {
  const errorsById = { 0: 'SenderId mismatch' };
  expect(await sendPush(await startGorush(errorsById))).toEqual({ invalidTokens: [] });
  const gateway = await startGorush({ ...errorsById, 1: 'DeviceTokenNotForTopic' });
  await expect(sendPush(gateway)).rejects.toThrow('SenderId mismatch');
});

test('any other failure inside a 200 is an error, without the device token', async () => {
  const gateway = await startGorush({ 1: 'Post "/3/device/apns-token": i/o timeout' });
  await expect(sendPush(gateway)).rejects.toThrow('Post "/3/device/[token]": i/o timeout');
});

test('a push that gorush drops for a disabled platform is logged', async () => {
  logger.warn.mockClear();
  await sendPush(await startGorush({}, 1));
  expect(logger.warn).toHaveBeenCalledOnce();
});

test('a gateway that refuses, hangs or is down is an error', async () => {
  await expect(sendPush(await startHttpGateway(() => [400, '{"code":400}']))).rejects.toThrow(
    'HTTP 400',
  );
  const gateway = await startHttpGateway();
  await expect(sendPush(gateway, {}, 100)).rejects.toMatchObject({ name: 'TimeoutError' });
  await gateway.stop();
  await expect(sendPush(gateway)).rejects.toThrow('fetch failed');
});
