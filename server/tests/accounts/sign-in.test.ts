import { normalizeContact, userSchema } from '@plotside/contract';
import { startTestServer } from '@plotside/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';
import { purgeCodesJob } from '../../src/auth/jobs';
import { expectRefusal } from '../support/conversation';
import { createContact, requestCode, runSql, signIn, verifyCode, waitForEvent } from './support';

const server = await startTestServer();
afterAll(() => server.stop());

async function guessWrongly(contact, validCodes, attemptCount) {
  const code = ['000000', '111111', '222222'].find((guess) => !validCodes.includes(guess));
  const guesses = Array.from({ length: attemptCount }, () => verifyCode(server, contact, code));
  await Promise.all(guesses.map((guess) => expectRefusal(guess, 'invalidOtp')));
}

test('signing up without an invite makes an independent farmer who waits for the panel', async () => {
  const farmer = await signIn(server, createContact(), { language: 'es' });
  expect(userSchema.strict().parse(farmer.user)).toMatchObject({
    role: 'farmer',
    name: '',
    email: farmer.contact,
    phone: null,
    language: 'es',
    farmerType: 'independent',
    advisor: { kind: 'panel', id: null, name: null, isAvailable: false },
  });
  const { code, text } = server.otpSender.messages.at(-1);
  expect(text).toBe(`${code} es su código de Plotside. Dura 10 minutos. No lo comparta.`);

  await server.createAccount('expert');
  expect((await farmer.callRoute('getProfile')).advisor.isAvailable).toBe(true);
});

test.each([
  [normalizeContact('0712 345 678', 'KE').address, '+254 712-345678'],
  [' Name@Example.com ', 'name@example.com'],
])('%j and %j are one account', async (firstInput, secondInput) => {
  expect((await signIn(server, firstInput)).id).toBe((await signIn(server, secondInput)).id);
});

test.each([
  '0712345678',
  'name@',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
])('the contact %j is refused', (contact) =>
  expectRefusal(requestCode(server, contact), 'invalidContact'),
);

test('responses are the same whether or not the account exists', async () => {
  const { contact: knownContact } = await server.createAccount('farmer');
  const collectResponses = async (contact) => {
    const responses = [];
    for (const name of ['verifyOtp', 'requestOtp']) {
      const response = await server.anonymousClient.sendRequest(name, {
        body: { contact, code: '000000' },
      });
      responses.push([response.status, await response.text()]);
    }
    return responses;
  };
  const responses = await collectResponses(knownContact);
  expect(responses.map(([status]) => status)).toEqual([400, 204]);
  expect(await collectResponses(createContact())).toEqual(responses);
});

test('a code works once, also when it is sent five times at once', async () => {
  const contact = createContact();
  const code = await requestCode(server, contact);
  const results = await Promise.allSettled(
    Array.from({ length: 5 }, () => verifyCode(server, contact, code)),
  );
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('an earlier code that arrives late still works on the fifth attempt', async () => {
  const contact = createContact();
  const codes = [await requestCode(server, contact), await requestCode(server, contact)];
  await guessWrongly(contact, codes, 4);
  const typedCode = `${codes[0].slice(0, 3)} ${codes[0].slice(3)}`;
  expect((await verifyCode(server, contact, typedCode)).user.email).toBe(contact);
});

test('all codes of a contact share five attempts, after which a new code is needed', async () => {
  const contact = createContact();
  const codes = [await requestCode(server, contact)];
  await guessWrongly(contact, codes, 3);
  codes.push(await requestCode(server, contact));
  await guessWrongly(contact, codes, 2);
  for (const code of codes) await expectRefusal(verifyCode(server, contact, code), 'invalidOtp');
  expect((await signIn(server, contact)).user.email).toBe(contact);
});

test('a code expires after 10 minutes and is then purged', async () => {
  const contact = createContact();
  const code = await requestCode(server, contact);
  await runSql(server, `update one_time_codes set expires_at = expires_at - interval '10 minutes'`);
  await expectRefusal(verifyCode(server, contact, code), 'invalidOtp');

  const laterContact = createContact();
  await requestCode(server, laterContact);
  await purgeCodesJob.run(server.context, {});
  expect(await runSql(server, 'select contact from one_time_codes')).toEqual([
    { contact: laterContact },
  ]);
});

test('codes and tokens are stored as hashes', async () => {
  const { token, contact, id } = await signIn(server, createContact());
  const code = await requestCode(server, contact);
  const [codeRow] = await runSql(
    server,
    `select * from one_time_codes where contact = '${contact}'`,
  );
  const [sessionRow] = await runSql(server, `select * from sessions where user_id = '${id}'`);
  expect(Object.values(codeRow).map(String)).not.toContain(code);
  expect(Object.values(sessionRow).map(String)).not.toContain(token);
});

test("signing out revokes that token and its socket, and leaves the user's other phone", async () => {
  const firstPhone = await signIn(server, createContact());
  const secondPhone = await signIn(server, firstPhone.contact);
  const disconnection = waitForEvent(await firstPhone.connectSocket(), 'disconnect');
  const response = await firstPhone.sendRequest('signOut', {
    headers: { 'content-type': 'application/json' },
  });
  expect(response.status).toBe(204);
  await disconnection;
  await expectRefusal(firstPhone.callRoute('getProfile'), 'unauthorized');
  expect((await secondPhone.callRoute('getProfile')).id).toBe(firstPhone.id);
});

test('a profile update changes only the given fields, and a new name reaches the advisor', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  const plotUpdate = waitForEvent(await technician.connectSocket(), 'plot:updated');
  await farmer.callRoute('updateProfile', {
    body: { name: ' Demo Grower ', timeZone: 'Africa/Nairobi' },
  });
  await farmer.callRoute('updateProfile', { body: { notificationSettings: { messages: false } } });
  expect(await farmer.callRoute('updateProfile', { body: {} })).toMatchObject({
    name: 'Demo Grower',
    timeZone: 'Africa/Nairobi',
    farmerType: 'cooperative',
    advisor: { kind: 'technician', id: technician.id, name: 'Demo Technician', isAvailable: true },
    notificationSettings: { messages: false, treatments: true, plotClosed: true },
  });
  expect(await plotUpdate).toMatchObject({
    version: plot.version + 1,
    farmer: { name: 'Demo Grower' },
  });
});

test('a sign-in with a clientId leaves the next code all of its attempts', async () => {
  const contact = createContact();
  for (const clientId of ['first-phone', 'second-phone']) {
    const code = await requestCode(server, contact);
    await guessWrongly(contact, [code], 4);
    const body = { contact, code, clientId };
    const { user } = await server.anonymousClient.callRoute('verifyOtp', { body });
    expect(user.email).toBe(contact);
  }
});
