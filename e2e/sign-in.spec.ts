import { createRecordingOtpSender } from '@plotside/dev/stand-ins/otp-sender';
import {
  chooseLanguage,
  enterLatestCode,
  submitSignIn,
} from '@plotside/dev/testing/browser-sign-in';
import { completeProfile, confirmAction, openTab } from './support/account';
import { getDeliveryMark, getMessageRow, openFeed, sendText } from './support/feed';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { getPlotCard } from './support/plots';

test('signing up without an invite creates an independent farmer', async ({
  server,
  openPhone,
}) => {
  const { page, restartApp } = await openPhone({ account: { contact: 'new@example.com' } });
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a name');
  await completeProfile(page, 'Demo Farmer');
  await expect(page.getByText('No expert is on the panel right now.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Add your first plot' })).toBeVisible();
  await expect(page.getByText(/your technician/i)).toHaveCount(0);

  await server.createAccount('expert');
  await restartApp();
  await expect(page.getByText('Expert panel', { exact: true })).toBeVisible();
  await expect(page.getByText('No expert is on the panel right now.')).toBeHidden();
});

test('a national number and a padded address reach the existing accounts', async ({
  server,
  openPhone,
}) => {
  await server.createConversation({ contact: '+254712345678' });
  await server.createAccount('technician', { contact: 'name@example.com' });
  const { page } = await openPhone({ locale: 'pt-BR' });
  await chooseLanguage(page);
  await getButton(page, 'Country: Brazil (+55)').click();
  await page.getByLabel('Name or calling code').fill('ken');
  await getButton(page, 'Kenya (+254)').click();
  await getField(page, 'Phone number').fill('0712');
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('alert')).toHaveText('Check the country and the number');
  await getField(page, 'Phone number').fill('0712 345 678');
  await getButton(page, 'Send code').click();
  await enterLatestCode(page, server.otpSender, '+254712345678');
  await expect(getPlotCard(page)).toBeVisible();

  await openTab(page, 'Settings');
  await confirmAction(page, 'Sign out');
  await page.getByRole('radio', { name: 'E-mail' }).click();
  await getField(page, 'E-mail address').fill(' Name@Example.com ');
  await getButton(page, 'Send code').click();
  await enterLatestCode(page, server.otpSender, 'name@example.com');
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('a timed-out request is retried, and a wrong code is replaced by a resent one', async ({
  server,
  openPhone,
}) => {
  await server.createConversation({ contact: '+254712345678' });
  const { page } = await openPhone();
  await chooseLanguage(page);
  await page.clock.install();
  await page.route('**/auth/otp/request', () => page.clock.fastForward('00:10'), { times: 1 });
  await getField(page, 'Phone number').fill('0712345678');
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('The connection is too slow');
  await getButton(page, 'Retry').click();

  const codeField = getField(page, '6-digit code');
  await expect(codeField).toHaveAttribute('autocomplete', 'one-time-code');
  await codeField.fill(server.otpSender.messages[0].code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('The code is wrong');
  await expect(page.getByText('You can ask for a new code in')).toBeVisible();
  await page.clock.fastForward('01:00');
  await getButton(page, 'Send a new code').click();
  await expect(page.getByText('You can ask for a new code in')).toBeVisible();
  await codeField.fill(server.otpSender.messages[1].text);
  await expect(getPlotCard(page)).toBeVisible();
});

test('a network error keeps the session; a refused token ends it and keeps unsent messages', async ({
  server,
  openPhone,
}) => {
  const { farmer } = await server.createConversation();
  const { page, setOnline, restartApp } = await openPhone({ account: farmer });
  await expect(getPlotCard(page)).toBeVisible();
  await server.restart(async () => {
    await restartApp();
    await expect(page.getByRole('status')).toContainText('No connection');
    await openFeed(page);
    await setOnline(false);
  });
  await sendText(page, 'Holes in the leaves');
  await server.context.database.deleteFrom('sessions').where('userId', '=', farmer.id).execute();
  await setOnline(true);
  await expect(page.getByText('You were signed out')).toBeVisible();

  await submitSignIn(page, server.otpSender, farmer.contact);
  await openFeed(page);
  await expect(getDeliveryMark(getMessageRow(page, 'Holes in the leaves'), 'Sent')).toBeVisible();
});

test.describe('on a server that sends SMS to two countries only', () => {
  test.use({
    serverOverrides: {
      otpSender: { ...createRecordingOtpSender(), channels: ['sms'] },
      settings: { smsCountries: ['PE', 'BR'] },
    },
  });

  test('sign-in offers nothing else, and loads once the connection returns', async ({
    openPhone,
  }) => {
    const { page, setOnline } = await openPhone();
    await getButton(page, 'Español').waitFor();
    await setOnline(false);
    await chooseLanguage(page, 'es');
    await expect(getButton(page, 'Enviar código')).toBeDisabled();
    await expect(page.getByRole('alert')).toBeVisible();
    await setOnline(true);
    await getButton(page, 'País: Elija un país').click();
    await expect(page.getByRole('button', { name: /\(\+/ })).toHaveText([
      'Brasil (+55)',
      'Perú (+51)',
    ]);
    await expect(page.getByRole('radio')).toHaveCount(0);
  });
});
