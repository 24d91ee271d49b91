import { expect, test } from 'vitest';
import { createSmtpSender } from '../../src/providers/smtp-sender';
import { startHttpGateway, startSmtpServer } from './support';

const TEXT = '123456 é seu código. Demo <b>\r\nBcc: other@example.com\r\n.\r\nQUIT';

// A loopback address that the sender treats like a remote host, since it is not in its list.
const UNLISTED_LOOPBACK_HOST = '[::ffff:127.0.0.1]';

function sendMail(url, timeoutMs = 30_000) {
  const contact = { channel: 'email', address: 'farmer@example.com' };
  const sender = createSmtpSender({ url, fromAddress: 'codes@example.com' }, timeoutMs);
  return sender.sendCode({ contact, subject: 'Your code', text: TEXT });
}

test('a code is sent as plain text to its one recipient, with the credentials of the URL', async () => {
  const { port, mails } = await startSmtpServer({
    onAuth: ({ username, password }, _, callback) =>
      callback(null, { user: `${username} ${password}` }),
  });
  await sendMail(`smtp://app:p%40ss@127.0.0.1:${port}`);
  expect(mails).toMatchObject([
    { user: 'app p@ss', recipients: ['farmer@example.com'], text: TEXT },
  ]);
  expect(mails[0].headers).toMatch(/^From: Plotside <codes@example.com>/m);
  expect(mails[0].headers).toMatch(/^Content-Type: text\/plain; charset=utf-8/m);
});

test.each([
  ['offers no STARTTLS', { disabledCommands: ['STARTTLS'] }, /ETLS/],
  ['has an untrusted certificate', { disabledCommands: [] }, /certificate/],
])('nothing is sent to a remote server that %s', async (_, options, expectedMessage) => {
  const { port, mails } = await startSmtpServer(options);
  await expect(sendMail(`smtp://${UNLISTED_LOOPBACK_HOST}:${port}`)).rejects.toThrow(
    expectedMessage,
  );
  expect(mails).toEqual([]);
  await sendMail(`smtp://127.0.0.1:${port}`);
  expect(mails).toHaveLength(1);
});

test("a refusal is reported without the server's reply, which quotes the recipient", async () => {
  const { port } = await startSmtpServer({
    onRcptTo: ({ address }, _, callback) => callback(new Error(`${address} is unknown`)),
  });
  await expect(sendMail(`smtp://127.0.0.1:${port}`)).rejects.toThrow(
    /^SMTP EENVELOPE: RCPT TO answered 550$/,
  );
});

test.each(['onConnect', 'onData'])('a server that hangs at %s times out', async (stage) => {
  const { port } = await startSmtpServer({ [stage]: () => {} });
  await expect(sendMail(`smtp://127.0.0.1:${port}`, 500)).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

test('a server that is down is an error', async () => {
  const { host, stop } = await startHttpGateway();
  await stop();
  await expect(sendMail(`smtp://${host}`)).rejects.toThrow('ECONNREFUSED');
});
