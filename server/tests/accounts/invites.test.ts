import { inviteSchema } from '@plotside/contract';
import { startTestServer } from '@plotside/dev/testing/test-server';
import { afterAll, expect, test, vi } from 'vitest';
import { expireInvitesJob } from '../../src/invites/jobs';
import { createLogger } from '../../src/logger';
import { expectRefusal } from '../support/conversation';
import {
  createContact,
  createCooperative,
  drainJobs,
  listPlotIds,
  requestCode,
  runSql,
  signIn,
  verifyCode,
  waitForEvent,
} from './support';

const server = await startTestServer({ logger: createLogger('silent') });
afterAll(() => server.stop());
const { cooperativeId, admin, technician, colleague, farmer } = await createCooperative(server);

const createInvite = (inviter, fields = {}) =>
  inviter.callRoute('createInvite', { body: { contact: createContact(), ...fields } });
const checkInvite = (code) => server.anonymousClient.callRoute('checkInvite', { body: { code } });
const acceptInvite = (client, { code }) => client.callRoute('acceptInvite', { body: { code } });
const signInWithInvite = ({ contact, code }) => signIn(server, contact, { inviteCode: code });
const findInvite = async (client, { code }) =>
  (await client.callRoute('listInvites')).invites.find((invite) => invite.code === code);

test('an invited farmer joins their technician, and the code is then used up', async () => {
  const invite = inviteSchema
    .strict()
    .parse(await createInvite(technician, { contact: '+254 712 345 678' }));
  const typedCode = `${invite.code.slice(0, 4)} ${invite.code.slice(4)}`.toLowerCase();
  expect(await checkInvite(typedCode)).toEqual({
    inviterName: 'Demo Technician',
    cooperativeName: 'Demo Cooperative',
    role: 'farmer',
    maskedContact: '+254•••678',
  });
  const member = await signInWithInvite({ ...invite, code: typedCode });
  expect(member.user).toMatchObject({
    farmerType: 'cooperative',
    cooperativeId,
    pendingInvite: null,
  });
  const plot = await member.createPlot();
  expect(await listPlotIds(technician)).toContain(plot.id);
  expect((await findInvite(technician, invite)).status).toBe('accepted');
  await expectRefusal(checkInvite(invite.code), 'inviteInvalid');
});

test('an invitation is sent in its language, with names as typed, once the gateway is back', async () => {
  await drainJobs(server);
  const name = 'Demo <b>&$& $t(otpText) {{link}}';
  const inviter = await server.createAccount('technician', { cooperativeId, name, language: 'pt' });
  vi.spyOn(server.otpSender, 'sendCode').mockRejectedValueOnce(new Error('ECONNREFUSED'));
  const { code } = await createInvite(inviter);
  await drainJobs(server);
  expect(
    server.otpSender.messages.filter((message) => message.code === code).map(({ text }) => text),
  ).toEqual([
    `${code} é seu código de convite para o Plotside. ` +
      `${name} (Demo Cooperative) convida você a receber orientação sobre sua lavoura. ` +
      `Digite o código no app em até 14 dias, ou abra plotside://invite/${code}`,
  ]);
});

test('inviting a contact again resends the same code', async () => {
  const invite = await createInvite(technician);
  expect((await createInvite(technician, { contact: invite.contact })).code).toBe(invite.code);
  await drainJobs(server);
  expect(server.otpSender.messages.filter(({ code }) => code === invite.code)).toHaveLength(2);
});

test('an invite is valid only for its contact', async () => {
  const invite = await createInvite(technician);
  await expectRefusal(
    requestCode(server, createContact(), { inviteCode: invite.code }),
    'inviteInvalid',
  );
  await expectRefusal(acceptInvite(await server.createAccount('farmer'), invite), 'inviteInvalid');
});

test('an invite expires after 14 days, and its contact is purged 30 days later', async () => {
  const invite = await createInvite(technician);
  const advanceDays = (days) =>
    runSql(
      server,
      `update invites set expires_at = expires_at - interval '${days} days' where code = '${invite.code}'`,
    );
  await advanceDays(13.9);
  await checkInvite(invite.code);
  await advanceDays(0.2);
  await expectRefusal(checkInvite(invite.code), 'inviteInvalid');
  await expireInvitesJob.run(server.context, {});
  expect((await findInvite(technician, invite)).status).toBe('expired');
  await advanceDays(30);
  await expireInvitesJob.run(server.context, {});
  expect(await findInvite(technician, invite)).toBeUndefined();
});

test('only its technician and the admin see or revoke an invite', async () => {
  const invite = await createInvite(admin, { technicianId: technician.id });
  const params = { code: invite.code };
  for (const outsider of [colleague, await server.createAccount('admin')]) {
    expect(await findInvite(outsider, invite)).toBeUndefined();
    await expectRefusal(outsider.callRoute('revokeInvite', { params }), 'notFound');
  }
  expect(await findInvite(admin, invite)).toEqual(invite);

  const code = await requestCode(server, invite.contact, { inviteCode: invite.code });
  await technician.callRoute('revokeInvite', { params });
  await expectRefusal(verifyCode(server, invite.contact, code), 'inviteInvalid');
});

test('each role invites only whom it may', async () => {
  await expectRefusal(createInvite(farmer), 'forbidden');
  await expectRefusal(createInvite(await server.createAccount('expert')), 'forbidden');
  await expectRefusal(createInvite(technician, { role: 'technician' }), 'forbidden');
  await expectRefusal(createInvite(technician, { technicianId: colleague.id }), 'forbidden');
  await expectRefusal(createInvite(admin, { role: 'admin' }), 'forbidden');
  await expectRefusal(createInvite(admin, { role: 'expert' }), 'forbidden');
  for (const { id } of [farmer, await server.createAccount('technician')]) {
    await expectRefusal(createInvite(admin, { technicianId: id }), 'notFound');
  }
  const { user } = await signInWithInvite(await createInvite(admin, { role: 'technician' }));
  expect(user).toMatchObject({
    role: 'technician',
    cooperativeId,
    advisor: null,
    farmerType: null,
  });
});

test('signing up without the code offers the pending invite, whatever its role', async () => {
  const invite = await createInvite(admin, { role: 'technician' });
  const newcomer = await signIn(server, invite.contact);
  expect(newcomer.user).toMatchObject({
    cooperativeId: null,
    pendingInvite: { code: invite.code, role: 'technician' },
  });
  expect(await acceptInvite(newcomer, invite)).toMatchObject({
    role: 'technician',
    cooperativeId,
    pendingInvite: null,
  });
});

test('an independent farmer who accepts keeps every plot, and the panel loses them', async () => {
  const expert = await server.createAccount('expert');
  const independent = await server.createAccount('farmer');
  const plot = await independent.createPlot();
  const removal = waitForEvent(await expert.connectSocket(), 'plot:removed');
  await acceptInvite(independent, await createInvite(colleague, { contact: independent.contact }));
  expect(await removal).toEqual({ plotId: plot.id });
  expect(await listPlotIds(independent)).toEqual([plot.id]);
  expect(await listPlotIds(colleague)).toEqual([plot.id]);
  expect(await listPlotIds(expert)).toEqual([]);
});

test.each([
  ['farmer', 'technician', () => server.createAccount('farmer')],
  ['expert', 'technician', () => server.createAccount('expert')],
  ["other cooperative's admin", 'farmer', () => server.createAccount('admin', { name: '' })],
  ["other cooperative's technician", 'technician', () => server.createAccount('technician')],
  ["other cooperative's farmer", 'farmer', async () => (await server.createConversation()).farmer],
])(
  'an existing %s cannot accept a %s invite, and is not offered it',
  async (_, role, createAccount) => {
    const account = await createAccount();
    const profile = await account.callRoute('getProfile');
    const invite = await createInvite(admin, { role, contact: account.contact });
    await expectRefusal(acceptInvite(account, invite), 'inviteConflict');
    await expectRefusal(signInWithInvite(invite), 'inviteConflict');
    expect(await account.callRoute('getProfile')).toEqual(profile);
  },
);

test("a technician cannot take a colleague's farmer by inviting them", () =>
  expectRefusal(createInvite(colleague, { contact: farmer.contact }), 'inviteConflict'));

test('a user sends at most 300 invites a day', async () => {
  const inviter = await server.createAccount('technician');
  await createInvite(inviter);
  await runSql(server, `update rate_limits set consumed = 299 where key like '%${inviter.id}'`);
  await createInvite(inviter);
  await expectRefusal(createInvite(inviter), 'rateLimited');
});
