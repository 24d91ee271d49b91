import { randomUUID } from 'node:crypto';
import { startTestServer } from '@plotside/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';
import {
  createContact,
  drainJobs,
  dumpTables,
  listPlotIds,
  signIn,
  waitForEvent,
} from '../accounts/support';
import { expectRefusal } from '../support/conversation';
import { MINIMAL_ENVIRONMENT, runProgram } from './support';

const server = await startTestServer();
afterAll(() => server.stop());

function runCommand(...args) {
  const environment = { ...MINIMAL_ENVIRONMENT, DATABASE_URL: server.databaseUrl };
  return runProgram([process.execPath, '--import=tsx', 'server/src/cli.ts', ...args], environment);
}

test("change-contact moves the account and ends the lost phone's access", async () => {
  const { farmer, technician, plot } = await server.createConversation({
    contact: '+254712345678',
  });
  const disconnection = waitForEvent(await farmer.connectSocket(), 'disconnect');
  const plotUpdate = waitForEvent(await technician.connectSocket(), 'plot:updated');

  await runCommand('change-contact', '+254 712 345 678', 'New@Example.com');

  await disconnection;
  await expectRefusal(farmer.callRoute('getProfile'), 'unauthorized');
  expect((await plotUpdate).farmer).toMatchObject({ phone: null, email: 'new@example.com' });
  expect(JSON.stringify(await dumpTables(server))).not.toContain(farmer.contact);
  expect(await listPlotIds(await signIn(server, 'new@example.com'))).toEqual([plot.id]);
  expect(await listPlotIds(await signIn(server, farmer.contact))).toEqual([]);
});

test("an expert sees independent farmers' plots from invite-expert until remove-expert", async () => {
  const plot = await (await server.createAccount('farmer')).createPlot();
  const contact = createContact();
  const output = await runCommand('invite-expert', contact, '--language', 'es');
  await drainJobs(server);
  const inviteCode = server.otpSender.getLatestCode(contact, 'invite');
  expect(output).toContain(inviteCode);
  const expert = await signIn(server, contact, { inviteCode });
  expect(expert.user).toMatchObject({ role: 'technician', isPanelExpert: true, language: 'es' });
  expect(await listPlotIds(expert)).toContain(plot.id);

  const disconnection = waitForEvent(await expert.connectSocket(), 'disconnect');
  await runCommand('remove-expert', contact);
  await disconnection;
  expect(await listPlotIds(await signIn(server, contact))).toEqual([]);
});

test("remove-admin ends an admin's access and passes their farmers to the other admin", async () => {
  const admin = await server.createAccount('admin');
  const successor = await server.createAccount('admin', { cooperativeId: admin.cooperativeId });
  const plot = await (await server.createAccount('farmer', { advisor: admin })).createPlot();
  const disconnection = waitForEvent(await admin.connectSocket(), 'disconnect');
  const plotUpdate = waitForEvent(await successor.connectSocket(), 'plot:updated');

  await runCommand('remove-admin', admin.contact);

  await disconnection;
  expect((await plotUpdate).id).toBe(plot.id);
  const formerAdmin = await signIn(server, admin.contact);
  await expectRefusal(formerAdmin.callRoute('listMembers'), 'forbidden');
  expect(await listPlotIds(formerAdmin)).toEqual([]);

  await runCommand('invite-admin', admin.cooperativeId, admin.contact);
  const { code } = (await formerAdmin.callRoute('getProfile')).pendingInvite;
  expect((await formerAdmin.callRoute('acceptInvite', { body: { code } })).role).toBe('admin');
});

const [first, second] = [
  await server.createAccount('farmer'),
  await server.createAccount('farmer'),
];

test.each([
  ['has an account', ['change-contact', first.contact, second.contact]],
  ['The sms channel is not configured', ['change-contact', first.contact, '+254712345679']],
  ['No cooperative has id', ['invite-admin', randomUUID(), createContact()]],
  ['No admin has the contact', ['remove-admin', first.contact]],
  ['has another role', ['invite-expert', first.contact]],
])('a command fails with "%s"', (message, args) =>
  expect(runCommand(...args)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(message),
  }),
);
