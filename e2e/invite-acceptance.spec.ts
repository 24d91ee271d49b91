import { chooseLanguage, enterLatestCode } from '@plotside/dev/testing/browser-sign-in';
import { completeProfile, submitInviteCode } from './support/account';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { getPlotCard } from './support/plots';

const PHONE_NUMBER = '+254712345678';

async function createInvite(server, contact = PHONE_NUMBER) {
  const technician = await server.createAccount('technician');
  return technician.callRoute('createInvite', { body: { contact } });
}

test('an invite code and a one-time code lead a new farmer to the empty plots list', async ({
  server,
  openPhone,
}) => {
  const { code } = await createInvite(server);
  const { page } = await openPhone();
  await chooseLanguage(page);
  await getButton(page, 'I have an invite').click();
  await submitInviteCode(page, `${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase());
  await expect(page.getByText('Demo Technician invites you to Demo Cooperative')).toBeVisible();

  await getField(page, 'Phone number').fill('0712 345 000');
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('alert')).toHaveText('This invite works only with +254•••678');
  await getField(page, 'Phone number').fill('0712 345 678');
  await getButton(page, 'Send code').click();
  await enterLatestCode(page, server.otpSender, PHONE_NUMBER);
  await completeProfile(page, 'Demo Farmer');
  await expect(page.getByRole('heading', { name: 'Add your first plot' })).toBeVisible();
  await expect(page.getByText('Your technician · Demo Technician')).toBeVisible();
});

test('an unknown and an expired invite are not valid', async ({ server, openPhone }) => {
  const { code } = await createInvite(server);
  await server.context.database
    .updateTable('invites')
    .set({ expiresAt: new Date(Date.now() - 60_000) })
    .execute();
  const { page } = await openPhone({ path: '/invite/AAAAAAAA' });
  await chooseLanguage(page);
  await expect(page.getByRole('alert')).toHaveText('Invite not valid, ask your technician');

  await getField(page, 'Invite code').fill(code);
  await expect(page.getByRole('alert')).toBeHidden();
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('Invite not valid, ask your technician');
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('an invite link works before a language is chosen', async ({ server, openPhone }) => {
  const { code, contact } = await createInvite(server, 'invited@example.com');
  const { page } = await openPhone({ path: `/invite/${code}` });
  await chooseLanguage(page, 'pt');
  await getField(page, 'Endereço de e-mail').fill(contact);
  await getButton(page, 'Enviar código').click();
  await expect(page.getByRole('heading', { name: 'Digite o código' })).toBeVisible();
  await getButton(page, 'Voltar').click();
  await expect(getField(page, 'Endereço de e-mail')).toHaveValue(contact);
  await getButton(page, 'Enviar código').click();
  await enterLatestCode(page, server.otpSender, contact, 'pt');
  await page.getByRole('radio', { name: 'English' }).click();
  await completeProfile(page, 'Demo Farmer');
  await expect(page.getByText('Your technician · Demo Technician')).toBeVisible();
});

test('an independent farmer accepts only their own invite, and keeps their plots', async ({
  server,
  openPhone,
}) => {
  const farmer = await server.createAccount('farmer');
  await farmer.createPlot();
  await createInvite(server, farmer.contact);
  const otherInvite = await createInvite(server);
  const { page } = await openPhone({ account: farmer });
  await page.goto('about:blank');
  await page.goto(`/invite/${otherInvite.code}`);
  await getButton(page, 'Accept invite').click();
  await expect(page.getByRole('alert')).toContainText('It was sent to +254•••678');
  await getButton(page, 'Not now').click();

  await getButton(page, 'Demo Technician invites you to Demo Cooperative').click();
  await getButton(page, 'Accept invite').click();
  await expect(getPlotCard(page)).toBeVisible();
  await expect(page.getByText('Your technician · Demo Technician')).toBeVisible();
  await expect(page.getByText('invites you')).toBeHidden();
});

test('an invited technician who signs up without the code is offered the invite first', async ({
  server,
  openPhone,
}) => {
  const admin = await server.createAccount('admin');
  await admin.callRoute('createInvite', { body: { contact: PHONE_NUMBER, role: 'technician' } });
  const { page } = await openPhone({ account: { contact: PHONE_NUMBER } });
  await getButton(page, 'Accept invite').click();
  await completeProfile(page, 'Demo Technician');
  await expect(getButton(page, 'Invite a farmer')).toBeVisible();
});
