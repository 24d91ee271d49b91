import { startTestServer } from '@plotside/dev/testing/test-server';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createLogger } from '../../src/logger';
import { createContact, drainJobs, signIn } from '../accounts/support';
import { waitUntil } from '../support/conversation';

const sendNotification = vi.fn(async () => ({ invalidTokens: [] }));
const server = await startTestServer({
  pushGateway: { sendNotification },
  logger: createLogger('silent'),
});
afterAll(() => server.stop());
beforeEach(() => void sendNotification.mockReset());

const registerDevice = (client, pushToken) =>
  client.callRoute('registerDevice', { body: { pushToken, platform: 'android' } });
const listCalls = (field) =>
  sendNotification.mock.calls.map(([notification]) => notification[field]);

/** Closes a new plot of `farmer`, and returns the tokens to which the push was addressed. */
async function listNotifiedTokens({ farmer, technician }) {
  await technician.callRoute('closePlot', { params: { id: (await farmer.createPlot()).id } });
  await drainJobs(server);
  return listCalls('devices')
    .at(-1)
    .map(({ pushToken }) => pushToken)
    .sort();
}

test('a phone on which another farmer has signed in gets no push for the earlier one', async () => {
  const [first, second] = [await server.createConversation(), await server.createConversation()];
  await registerDevice(first.farmer, 'shared-phone');
  expect(await listNotifiedTokens(first)).toEqual(['shared-phone']);
  await registerDevice(second.farmer, 'shared-phone');
  expect(await listNotifiedTokens(first)).toEqual([]);

  await first.farmer.callRoute('signOut');
  expect(await listNotifiedTokens(second)).toEqual(['shared-phone']);
});

test('replaced, dead and signed-out tokens are dropped', async () => {
  const conversation = await server.createConversation();
  const { farmer } = conversation;
  const borrowedPhone = await signIn(server, farmer.contact);
  await registerDevice(farmer, 'replaced');
  await registerDevice(farmer, 'current');
  await registerDevice(borrowedPhone, 'borrowed');
  await registerDevice(await signIn(server, farmer.contact), 'dead');

  sendNotification.mockResolvedValueOnce({ invalidTokens: ['dead'] });
  expect(await listNotifiedTokens(conversation)).toEqual(['borrowed', 'current', 'dead']);
  await borrowedPhone.callRoute('signOut');
  expect(await listNotifiedTokens(conversation)).toEqual(['current']);
});

test('a failed push is retried until it succeeds, across a restart', async () => {
  const { technician, plot } = await server.createConversation();
  sendNotification.mockRejectedValue(new Error('ECONNREFUSED'));
  await technician.callRoute('closePlot', { params: { id: plot.id } });
  await waitUntil(() => expect(sendNotification).toHaveBeenCalled());
  await server.restart(async () => void sendNotification.mockReset());
  await drainJobs(server);
  expect(listCalls('event')).toEqual(['plotClosed']);
});

test('a retry does not announce the closing of a plot that is open again', async () => {
  const { technician, plot } = await server.createConversation();
  const params = { id: plot.id };
  sendNotification.mockImplementationOnce(async () => {
    await technician.callRoute('reopenPlot', { params });
    throw new Error('ECONNREFUSED');
  });
  await technician.callRoute('closePlot', { params });
  await drainJobs(server);
  expect(sendNotification).toHaveBeenCalledOnce();
});

test('only the expert whose push failed is tried again', async () => {
  await Promise.all([server.createAccount('expert'), server.createAccount('expert')]);
  const farmer = await server.createAccount('farmer');
  sendNotification.mockRejectedValueOnce(new Error('ECONNREFUSED'));
  await farmer.sendText((await farmer.createPlot()).id, 'Yellow leaves');
  await drainJobs(server);
  const [failedId, succeededId, ...retriedIds] = listCalls('userId');
  expect(succeededId).not.toBe(failedId);
  expect(retriedIds).toEqual([failedId]);
});

test('a push does not wait for a backlog of invites to a hanging gateway', async () => {
  const { technician, plot } = await server.createConversation();
  const hangingCalls = [];
  const sendCode = vi
    .spyOn(server.otpSender, 'sendCode')
    .mockImplementation(() => new Promise((resolve) => hangingCalls.push(resolve)));
  const inviteCount = 24;
  await Promise.all(
    Array.from({ length: inviteCount }, () =>
      technician.callRoute('createInvite', { body: { contact: createContact() } }),
    ),
  );
  await technician.callRoute('closePlot', { params: { id: plot.id } });
  for (const finishCall of hangingCalls) finishCall();
  await waitUntil(() => expect(listCalls('event')).toEqual(['plotClosed']));
  expect(hangingCalls.length).toBeLessThan(inviteCount);
  sendCode.mockRestore();
  for (const finishCall of hangingCalls) finishCall();
});
