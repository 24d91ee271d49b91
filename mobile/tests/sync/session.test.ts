import { expect, test } from 'vitest';
import { selectIsOffline } from '@/store/connection';
import { updateDraft } from '@/store/drafts';
import { selectUnsentCount } from '@/store/outbox';
import { selectPlots } from '@/store/plots';
import {
  checkInvite,
  deleteAccount,
  registerPushDevice,
  requestOtp,
  selectLanguage,
  selectUser,
  selectWasTokenRefused,
  setLanguage,
  signOut,
  updateProfile,
  verifyOtp,
} from '@/store/session';
import {
  holdTraffic,
  listServerMessages,
  listTexts,
  registerServerHooks,
  server,
  startConversation,
  startPhone,
  waitUntil,
} from './fixtures';

registerServerHooks();

async function signInWithCode(phone, contact) {
  await phone.runThunk(requestOtp({ contact }));
  await phone.runThunk(verifyOtp({ contact, code: server.otpSender.getLatestCode(contact) }));
  await phone.waitUntilSynchronized();
}

const isRevoked = async (account) => (await account.sendRequest('getProfile')).status === 401;

const findDevice = (pushToken) =>
  server.context.database
    .selectFrom('devices')
    .selectAll()
    .where('pushToken', '=', pushToken)
    .executeTakeFirst();

/** A phone whose token was revoked while it was offline with a queued photo and text. */
async function startWithRefusedToken() {
  const conversation = await startConversation();
  const { phone, farmer, plotId } = conversation;
  phone.setOnline(false);
  await phone.sendPhoto(plotId);
  await phone.sendText(plotId, 'Queued');
  await farmer.callRoute('signOut');
  phone.setOnline(true);
  await phone.waitForState(selectWasTokenRefused);
  await phone.restartApp();
  return conversation;
}

test('a new user signs in with a code, and the server gets their language and time zone', async () => {
  const phone = await startPhone(undefined, { timeZone: 'America/Lima' });
  await phone.runThunk(setLanguage('es'));
  await signInWithCode(phone, 'new-farmer@example.com');
  await phone.runThunk(updateProfile({ name: 'Demo Farmer' }));

  phone.setOnline(false);
  await phone.runThunk(setLanguage('pt'));
  await phone.restartApp();
  expect(selectUser(phone.state)).toMatchObject({
    name: 'Demo Farmer',
    language: 'es',
    timeZone: 'America/Lima',
  });

  phone.setOnline(true);
  await phone.waitForState((state) => selectUser(state).language === 'pt');
  await phone.runThunk(signOut());
  expect([selectUser(phone.state), selectLanguage(phone.state)]).toEqual([null, 'pt']);
});

test('thunks reject with a serializable code', async () => {
  const phone = await startPhone();
  const contact = 'limited@example.com';
  await expect(phone.runThunk(checkInvite('WRONG'))).rejects.toEqual({ code: 'inviteInvalid' });
  for (let count = 0; count < 5; count++) await phone.runThunk(requestOtp({ contact }));
  await expect(phone.runThunk(requestOtp({ contact }))).rejects.toEqual({
    code: 'rateLimited',
    retryAfterSeconds: expect.any(Number),
  });

  const slowPhone = await startPhone(undefined, { options: { requestTimeoutMs: 50 } });
  slowPhone.link.discardTraffic();
  await expect(slowPhone.runThunk(checkInvite('WRONG'))).rejects.toEqual({ code: 'timeout' });
});

test('the next user of a phone sees and sends nothing of the user who signed out', async () => {
  const { phone, technician, plotId } = await startConversation();
  await technician.sendText(plotId, 'Private advice');
  await phone.catchUp();
  phone.setOnline(false);
  await phone.sendPhoto(plotId);
  await phone.sendText(plotId, 'Private report');
  await phone.runThunk(updateDraft({ plotId, text: 'Private draft' }));
  expect(selectUnsentCount(phone.state)).toBe(2);

  await phone.runThunk(signOut());
  expect(Buffer.from(phone.database.export()).toString('latin1')).not.toMatch(
    /Private|North field/,
  );
  expect(JSON.stringify(phone.state)).not.toMatch(/Private|North field/);
  expect(phone.files.usedBytes).toBe(0);
  phone.setOnline(true);
  await signInWithCode(phone, 'next-user@example.com');

  expect(selectPlots(phone.state)).toEqual([]);
  expect(listTexts(await listServerMessages(technician, plotId))).toEqual(['Private advice']);
});

test('after an offline sign-out, the next connection ends the pushes to that phone', async () => {
  const { phone, farmer, technician, plotId } = await startConversation();
  phone.setOnline(false);
  await phone.runThunk(registerPushDevice({ pushToken: 'shared-phone', platform: 'android' }));
  phone.setOnline(true);
  await waitUntil(() => findDevice('shared-phone'));
  phone.setOnline(false);
  await phone.runThunk(signOut());
  await phone.restartApp();

  phone.setOnline(true);
  await signInWithCode(phone, 'second-farmer@example.com');
  await waitUntil(() => isRevoked(farmer));
  await technician.callRoute('closePlot', { params: { id: plotId } });

  const push = await waitUntil(() =>
    server.pushGateway.notifications.find((notification) => notification.plotId === plotId),
  );
  expect(push).toMatchObject({ event: 'plotClosed', devices: [] });
});

test('a response that arrives after the sign-out stores nothing', async () => {
  const { farmer } = await server.createConversation();
  const phone = await startPhone();
  const releaseList = holdTraffic(
    phone.link,
    ({ request, direction }) => request === 'GET /plots' && direction === 'toDevice',
  );
  await phone.signIn(farmer);
  await waitUntil(() => phone.countRequests(/^GET \/plots$/));

  await phone.runThunk(signOut());
  releaseList();
  await signInWithCode(phone, 'later-user@example.com');

  expect(selectPlots(phone.state)).toEqual([]);
});

test('a refused token signs out, and the same user resumes the outbox', async () => {
  const { phone, farmer, technician, plotId } = await startWithRefusedToken();
  expect([selectUser(phone.state), phone.state.plots]).toEqual([null, {}]);
  await signInWithCode(phone, farmer.contact);
  expect(listTexts(await listServerMessages(technician, plotId))).toEqual(['photo', 'Queued']);
});

test("after a refused token, another user's sign-in clears the outbox", async () => {
  const { phone, technician, plotId } = await startWithRefusedToken();
  await signInWithCode(phone, technician.contact);
  expect([selectUnsentCount(phone.state), phone.files.usedBytes]).toEqual([0, 0]);
  expect(await listServerMessages(technician, plotId)).toEqual([]);
});

test('a token that is revoked during a connection signs out at once', async () => {
  const { phone, farmer } = await startConversation();
  await farmer.callRoute('signOut');
  await phone.waitForState(selectWasTokenRefused);
  await waitUntil(() => phone.secureItems.size === 0);
  expect(selectPlots(phone.state)).toEqual([]);
});

test('a token without a database is discarded and revoked', async () => {
  const { phone, farmer } = await startConversation();
  phone.killApp();
  const reinstalledPhone = await startPhone();
  for (const [key, value] of phone.secureItems) reinstalledPhone.secureItems.set(key, value);

  await reinstalledPhone.restartApp();

  expect(selectUser(reinstalledPhone.state)).toBeNull();
  await waitUntil(() => reinstalledPhone.secureItems.size === 0);
  expect(await isRevoked(farmer)).toBe(true);
});

test('deleting the account needs a connection, and then clears the device', async () => {
  const { phone, farmer } = await startConversation();
  phone.link.cut();
  await phone.waitForState(selectIsOffline);
  await expect(phone.runThunk(deleteAccount())).rejects.toEqual({ code: 'offline' });
  expect(selectUser(phone.state).id).toBe(farmer.id);

  phone.link.restore();
  await phone.catchUp();
  await phone.runThunk(deleteAccount());

  expect([selectUser(phone.state), selectWasTokenRefused(phone.state)]).toEqual([null, false]);
  expect(await isRevoked(farmer)).toBe(true);
});

test('a code whose response was lost works again, on that phone alone and until it signs in', async () => {
  const { contact } = await server.createAccount('farmer');
  const phone = await startPhone(undefined, { options: { requestTimeoutMs: 4000 } });
  await phone.runThunk(requestOtp({ contact }));
  const body = { contact, code: server.otpSender.getLatestCode(contact) };
  phone.link.setFilter(({ direction }) => direction === 'toServer');
  await expect(phone.runThunk(verifyOtp(body))).rejects.toEqual({ code: 'timeout' });
  phone.link.setFilter(() => true);

  for (const clientId of [undefined, 'another-client']) {
    const attempt = server.anonymousClient.callRoute('verifyOtp', { body: { ...body, clientId } });
    await expect(attempt).rejects.toMatchObject({ code: 'invalidOtp' });
  }
  expect(await phone.runThunk(verifyOtp(body))).toMatchObject({ email: contact });
  await phone.runThunk(signOut());
  await expect(phone.runThunk(verifyOtp(body))).rejects.toEqual({ code: 'invalidOtp' });
});
