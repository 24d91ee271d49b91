import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase, dropDatabase } from '@plotside/dev/databases';
import { ApiClient } from '@plotside/dev/testing/api-client';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { waitForEvent } from '../accounts/support';
import { uploadPhoto, waitUntil } from '../support/conversation';
import { MINIMAL_ENVIRONMENT, ROOT_DIRECTORY, runProgram } from '../operations/support';
import { startHttpGateway, startSmtpServer } from '../providers/support';

const databaseUrl = await createTemporaryDatabase();
const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'plotside-media-'));
afterAll(() => Promise.all([dropDatabase(databaseUrl), rm(mediaDirectory, { recursive: true })]));

async function startBuiltServer(environment) {
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    cwd: ROOT_DIRECTORY,
    env: environment,
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const urlPattern = /listening at (http:[^"]+)"/;
  await waitUntil(() => expect(output).toMatch(urlPattern));
  return { child, url: urlPattern.exec(output)[1], getOutput: () => output };
}

test('the built server goes from create-cooperative to a first delivered report', async () => {
  const smtp = await startSmtpServer();
  const gorush = await startHttpGateway(() => [200, '{"success":"ok","counts":1,"logs":[]}']);
  const environment = {
    ...MINIMAL_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    MODEL_DIRECTORY: process.env.MODEL_DIRECTORY,
    PORT: '0',
    SMTP_URL: `smtp://127.0.0.1:${smtp.port}`,
    PUSH_GATEWAY_URL: `http://${gorush.host}/api/push`,
  };
  const runCommand = (...args) =>
    runProgram([process.execPath, 'server/dist/cli.js', ...args], environment);
  const secrets = ['@example.com', 'Orange spots'];

  async function receiveCode(contact) {
    await waitUntil(() => expect(smtp.mails).toMatchObject([{ recipients: [contact] }]));
    return smtp.mails.pop().text.split(' ')[0];
  }

  async function joinByMail(contact, name) {
    const anonymousClient = new ApiClient(server.url);
    const inviteCode = await receiveCode(contact);
    await anonymousClient.callRoute('requestOtp', { body: { contact, inviteCode } });
    const code = await receiveCode(contact);
    const { token } = await anonymousClient.callRoute('verifyOtp', { body: { contact, code } });
    secrets.push(inviteCode, token);
    const client = new ApiClient(server.url, token);
    await client.callRoute('updateProfile', { body: { name } });
    return client;
  }

  await runProgram([process.execPath, '--import=tsx', 'server/build.ts']);
  const cooperativeId = await runCommand('create-cooperative', 'Demo Cooperative');
  await runCommand('invite-admin', cooperativeId, 'admin@example.com');
  const server = await startBuiltServer(environment);

  const admin = await joinByMail('admin@example.com', 'Demo Admin');
  expect((await admin.callRoute('getAuthOptions')).channels).toEqual(['email']);
  await admin.callRoute('createInvite', {
    body: { contact: 'technician@example.com', role: 'technician' },
  });
  const technician = await joinByMail('technician@example.com', 'Demo Technician');
  await technician.callRoute('registerDevice', {
    body: { pushToken: 'fcm-token', platform: 'android' },
  });
  await technician.callRoute('createInvite', { body: { contact: 'farmer@example.com' } });
  const farmer = await joinByMail('farmer@example.com', 'Demo Farmer');

  const delivery = waitForEvent(await technician.connectSocket(), 'message:new');
  const { id: plotId } = await farmer.createPlot();
  const key = await uploadPhoto(farmer);
  expect((await farmer.callRoute('checkCrop', { body: { key } })).confidence).toBeGreaterThan(0);
  await farmer.sendMessage({ plotId, kind: 'photo', mediaKeys: [key], text: 'Orange spots' });
  expect(await delivery).toMatchObject({
    senderName: 'Demo Farmer',
    text: 'Orange spots',
    mediaKeys: [key],
  });
  expect((await technician.sendRequest('downloadMedia', { params: { key } })).status).toBe(200);
  await waitUntil(() => expect(gorush.requests).toHaveLength(1));
  expect(JSON.parse(gorush.requests[0].body).notifications).toMatchObject([
    {
      tokens: ['fcm-token'],
      message: 'Demo Farmer sent a photo',
      data: { event: 'newMessage', plotId },
    },
  ]);

  server.child.kill('SIGTERM');
  expect(await once(server.child, 'close')).toEqual([0, null]);
  expect(secrets.filter((secret) => server.getOutput().includes(secret))).toEqual([]);
});
